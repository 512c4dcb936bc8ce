import { useAppStore } from "../components/common/appContext";
import Page from "../components/common/Page";
import DeletedFinish from "../components/result/DeletedFinish";
import Finish from "../components/result/Finish";

export default function ResultScreen({ route }) {
  const capture = useAppStore("captures", (state) => state.captures[route.params.captureId]);
  const race = useAppStore("races", (state) => state.races[capture?.raceId]);

  if (!race) return <DeletedFinish />;
  return (
    <Page dark scrolls={false}>
      <Finish capture={capture} race={race} target={route.params} />
    </Page>
  );
}
