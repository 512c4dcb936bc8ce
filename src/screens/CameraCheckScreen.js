import CameraProblem from "../components/camera/CameraProblem";
import CheckFindings from "../components/camera/CheckFindings";
import CheckPreview from "../components/camera/CheckPreview";
import { useCameraCheck } from "../components/camera/useCameraCheck";
import { useCameraSession } from "../components/camera/useCameraSession";
import { useAppStore } from "../components/common/appContext";
import Button from "../components/common/Button";
import Card from "../components/common/Card";
import Label from "../components/common/Label";
import Page from "../components/common/Page";
import Pill from "../components/common/Pill";

function statusOf(secondsLeft, hasFrames) {
  if (secondsLeft !== null) return secondsLeft > 0 ? `Keep waving: ${secondsLeft} s` : "Cutting the video";
  return hasFrames ? "Start the check" : "Waiting for the camera";
}

export default function CameraCheckScreen() {
  useCameraSession({ realCamera: true, steady: true });
  const hasFrames = useAppStore("camera", (state) => state.clockMapping !== null);
  const { start, secondsLeft, findings, error } = useCameraCheck();
  return (
    <Page title="Camera check">
      <CameraProblem />
      {findings && <CheckFindings findings={findings} />}
      <Card>
        <Label soft>
          In ten seconds this measures what the camera really delivers. Stand the phone still, in good light, and wave a
          hand from side to side in front of it. Nothing is kept.
        </Label>
        <CheckPreview />
        {error && <Pill role="alert" tone="red" icon="close-circle">{`${error.message} Try again.`}</Pill>}
        <Button
          tone={findings ? undefined : "blue"}
          label={statusOf(secondsLeft, hasFrames)}
          disabled={!hasFrames || secondsLeft !== null}
          onPress={start}
        />
      </Card>
    </Page>
  );
}
