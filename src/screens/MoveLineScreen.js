import { readVideoTimes } from "../capture/readCapture.js";
import { useApp, useAppStore } from "../components/common/appContext";
import Label from "../components/common/Label";
import Page from "../components/common/Page";
import { useLoaded } from "../components/common/useLoaded";
import LineSetup from "../components/video/scan/LineSetup";

export default function MoveLineScreen({ navigation, route }) {
  const { files } = useApp().devices;
  const capture = useAppStore("captures", ({ captures }) => captures[route.params.captureId]);
  const race = useAppStore("races", ({ races }) => races[capture?.raceId]);
  const { value: times, hasFailed } = useLoaded(capture && `${capture.id} ${capture.shiftMs}`, () =>
    readVideoTimes(files, capture),
  );

  return (
    <Page dark scrolls={false} title="Move the line">
      {race && times ? (
        <LineSetup race={race} capture={capture} times={times} onAccepted={() => navigation.goBack()} />
      ) : (
        <Label soft className="p-4 text-center">
          {hasFailed || !capture ? "This capture's video cannot be read, so its line cannot be moved." : "Opening…"}
        </Label>
      )}
    </Page>
  );
}
