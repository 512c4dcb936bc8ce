import { View } from "react-native";
import { selectIsSaving, selectIsSharing } from "../../state/exports/createExports";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import { videoAction } from "./videoAction";

const LOOK = { stacked: true, className: "flex-1" };

/** The button for what the user came to do, `intent`, is the coloured one. `picture` is undefined until it is made. */
export default function PictureActions({ capture, picture, intent }) {
  const { savePicture, sharePicture, shareVideo } = useApp().exports;
  const { showToast } = useApp().toasts;
  const isSaving = useAppStore("exports", selectIsSaving("image", capture));
  const isSharing = useAppStore("exports", selectIsSharing);
  return (
    <View className="flex-row gap-2">
      <Button
        {...LOOK}
        tone={intent === "save" ? "green" : undefined}
        icon={isSaving ? "hourglass" : "download"}
        label="Save image"
        text={isSaving ? "Saving…" : undefined}
        disabled={!picture || isSaving}
        onPress={() => savePicture(capture, picture)}
      />
      <Button
        {...LOOK}
        tone={intent === "share" ? "blue" : undefined}
        icon="share-social"
        label="Share image"
        disabled={!picture || isSharing}
        onPress={() => sharePicture(picture)}
      />
      <Button
        {...LOOK}
        icon="videocam"
        label="Share video"
        disabled={isSharing}
        onPress={videoAction(capture, shareVideo, showToast)}
      />
    </View>
  );
}
