import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { selectIsSaving } from "../../state/exports/createExports";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import ShareDialog from "./ShareDialog";

const LOOK = { stacked: true, tone: "quiet", className: "flex-1 px-0" };

/** Result's buttons for saving and sharing. `capture` is under the cursor, and `spanInView()` gives the stretch that shows. */
export default function ExportActions({ capture, spanInView }) {
  const { saveVideo } = useApp().exports;
  const navigation = useNavigation();
  const race = useAppStore("races", ({ races }) => races[capture.raceId]);
  const isSavingVideo = useAppStore("exports", selectIsSaving("video", race));
  const [sharedSpan, setSharedSpan] = useState(null);
  const preview = (intent) => navigation.navigate("Picture", { raceId: race.id, captureId: capture.id, intent });
  return (
    <>
      <Button {...LOOK} icon="image-outline" label="Save image" onPress={() => preview("save")} />
      <Button
        {...LOOK}
        icon={isSavingVideo ? "hourglass" : "download-outline"}
        label="Save video"
        text={isSavingVideo ? "Saving…" : undefined}
        disabled={isSavingVideo}
        onPress={() => saveVideo(race, spanInView())}
      />
      <Button {...LOOK} icon="share-social-outline" label="Share" onPress={() => setSharedSpan(spanInView())} />
      {sharedSpan && (
        <ShareDialog
          race={race}
          span={sharedSpan}
          onChoosePage={() => preview("share")}
          onClose={() => setSharedSpan(null)}
        />
      )}
    </>
  );
}
