import { useAppStore } from "../components/common/appContext";
import Label from "../components/common/Label";
import Page from "../components/common/Page";
import PictureMaker from "../components/export/PictureMaker";
import ShareResultsButton from "../components/export/ShareResultsButton";

export default function PictureScreen({ route: { params } }) {
  const capture = useAppStore("captures", ({ captures }) => captures[params.captureId]);
  const race = useAppStore("races", ({ races }) => races[capture?.raceId]);
  return (
    <Page dark title="Picture" scrolls={!race} actions={race && <ShareResultsButton race={race} />}>
      {race ? (
        <PictureMaker race={race} capture={capture} intent={params.intent} />
      ) : (
        <Label soft>This finish has been deleted.</Label>
      )}
    </Page>
  );
}
