import { ScrollView } from "react-native";
import { HOW_TO_ALLOW, openPermissionSettings } from "../../device/camera/permission";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import Card from "../common/Card";
import Label from "../common/Label";
import Pill from "../common/Pill";

/** Says why there are no frames, if there are none. The camera is tried again by itself. */
export default function CameraProblem() {
  const { showToast } = useApp().toasts;
  const openSettings = () => openPermissionSettings().catch((error) => showToast(error.message, "warning"));
  const problem = useAppStore("camera", (state) => state.problem);
  if (!problem) return null;
  const { reason, message } = problem;
  if (reason === "stopped" || reason === "interrupted")
    return (
      <Pill role="alert" tone="red" icon="videocam-off">{`The camera has stopped, and is restarting. ${message}`}</Pill>
    );

  const isDenied = reason === "denied";
  return (
    <ScrollView className="w-full max-w-dialog grow-0 self-center">
      <Card title={isDenied ? "Camera access is off" : "No camera"} className="gap-2">
        <Label soft>{isDenied ? `The finish is timed from the camera's picture. ${HOW_TO_ALLOW}` : message}</Label>
        {isDenied && (
          <Button tone="blue" icon="settings" label="Open Settings" text="Settings" onPress={openSettings} />
        )}
      </Card>
    </ScrollView>
  );
}
