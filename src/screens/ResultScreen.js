import Page from "../components/common/Page";
import DeletedFinish from "../components/result/DeletedFinish";
import Finish from "../components/result/Finish";
import { useCaptureStore } from "../state/captureStore";
import { useRaceStore } from "../state/raceStore";

export default function ResultScreen({ route }) {
  const capture = useCaptureStore((state) => state.captures[route.params.captureId]);
  const race = useRaceStore((state) => state.races[capture?.raceId]);

  if (!race) return <DeletedFinish />;
  return (
    <Page dark scrolls={false}>
      <Finish capture={capture} race={race} target={route.params} />
    </Page>
  );
}
