import { useAppStore } from "../components/common/appContext";
import Label from "../components/common/Label";
import Page from "../components/common/Page";
import PictureMaker from "../components/export/PictureMaker";
import { selectCapturesOf } from "../state/captures/createCaptures";

export default function PictureScreen({ route: { params } }) {
  const race = useAppStore("races", ({ races }) => races[params.raceId]);
  const hasCaptures = useAppStore("captures", (state) => selectCapturesOf(race?.id, state).length > 0);
  return (
    <Page dark title="Picture" scrolls={!hasCaptures}>
      {hasCaptures ? (
        <PictureMaker race={race} captureId={params.captureId} intent={params.intent} />
      ) : (
        <Label soft>This finish has been deleted.</Label>
      )}
    </Page>
  );
}
