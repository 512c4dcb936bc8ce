import { useNavigation } from "@react-navigation/native";
import { selectIsSaving } from "../../state/exports/createExports";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import { videoAction } from "./videoAction";

const LOOK = { stacked: true, className: "flex-1 px-0" };

/** Result's buttons for saving and sharing. An image is seen as a preview first. */
export default function ExportActions({ capture }) {
  const { saveVideo } = useApp().exports;
  const { showToast } = useApp().toasts;
  const navigation = useNavigation();
  const isSavingVideo = useAppStore("exports", selectIsSaving("video", capture));
  const preview = (intent) => () => navigation.navigate("Picture", { captureId: capture.id, intent });
  return (
    <>
      <Button {...LOOK} tone="green" icon="image" label="Save image" onPress={preview("save")} />
      <Button
        {...LOOK}
        tone={capture.videoPath && "green"}
        icon={isSavingVideo ? "hourglass" : "download"}
        label="Save video"
        text={isSavingVideo ? "Saving…" : undefined}
        disabled={isSavingVideo}
        onPress={videoAction(capture, saveVideo, showToast)}
      />
      <Button {...LOOK} tone="blue" icon="share-social" label="Share" onPress={preview("share")} />
    </>
  );
}
