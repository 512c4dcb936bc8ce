import { useCallback, useMemo, useState } from "react";
import { useAppStore } from "../components/common/appContext";
import Page from "../components/common/Page";
import CaptureGrid from "../components/gallery/CaptureGrid";
import RaceActions from "../components/gallery/RaceActions";
import RaceFilter from "../components/gallery/RaceFilter";
import SelectionBar from "../components/gallery/SelectionBar";
import { useSelection } from "../components/gallery/useSelection";
import { selectCapturesOf } from "../state/captures/createCaptures";
import { newestFirst } from "../utils/records.js";

export default function GalleryScreen({ navigation, route }) {
  const races = useAppStore("races", (state) => state.races);
  const captures = useAppStore("captures", (state) => state.captures);
  const [raceId, setRaceId] = useState(route.params?.raceId);
  const selection = useSelection();
  const race = races[raceId];
  const raceList = useMemo(() => newestFirst(races), [races]);
  const shown = useMemo(() => newestFirst(race ? selectCapturesOf(race.id, { captures }) : captures), [race, captures]);
  const open = useCallback((captureId) => navigation.push("Result", { captureId }), [navigation]);

  function filterBy(id) {
    selection.clear();
    setRaceId(id);
  }

  return (
    <Page title="Gallery" scrolls={false}>
      {raceList.length > 0 && <RaceFilter races={raceList} raceId={race?.id ?? null} onChange={filterBy} />}
      {race && <RaceActions race={race} captureCount={shown.length} />}
      <CaptureGrid
        captures={shown}
        selectedIds={selection.ids}
        onPress={selection.ids.length > 0 ? selection.toggle : open}
        onLongPress={selection.toggle}
      />
      {selection.ids.length > 0 && <SelectionBar ids={selection.ids} onDone={selection.clear} />}
    </Page>
  );
}
