import { useCallback, useMemo, useState } from "react";
import { useAppStore } from "../components/common/appContext";
import Page from "../components/common/Page";
import CaptureGrid from "../components/gallery/CaptureGrid";
import RaceActions from "../components/gallery/RaceActions";
import RaceFilter from "../components/gallery/RaceFilter";
import SelectionBar from "../components/gallery/SelectionBar";
import { subtitlesOf, tilesOf } from "../meet/gallery.js";
import { newestFirst } from "../utils/records.js";

export default function GalleryScreen({ navigation, route }) {
  const races = useAppStore("races", (state) => state.races);
  const captures = useAppStore("captures", (state) => state.captures);
  const [raceId, setRaceId] = useState(route.params?.raceId);
  const [selectedIds, setSelectedIds] = useState([]);
  const race = races[raceId];
  const raceList = useMemo(() => newestFirst(races), [races]);
  const subtitles = useMemo(() => subtitlesOf(raceList), [raceList]);
  const allTiles = useMemo(() => tilesOf(Object.values(captures)), [captures]);
  const tiles = allTiles.filter((tile) => (race ? tile.raceId === race.id : races[tile.raceId]));
  // Only what shows can be selected, so a tile that is deleted in any other way leaves the selection.
  const selected = tiles.filter(({ id }) => selectedIds.includes(id));

  const open = useCallback((_, captureId) => navigation.push("Result", { captureId }), [navigation]);
  const toggle = useCallback(
    (id) => setSelectedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
    [],
  );
  function filterBy(id) {
    setSelectedIds([]);
    setRaceId(id);
  }

  return (
    <Page title="Gallery" scrolls={false}>
      {raceList.length > 0 && (
        <RaceFilter races={raceList} subtitles={subtitles} raceId={race?.id ?? null} onChange={filterBy} />
      )}
      {race && <RaceActions race={race} tileCount={tiles.length} />}
      <CaptureGrid
        {...{ tiles, subtitles, selectedIds }}
        onPress={selected.length > 0 ? toggle : open}
        onLongPress={toggle}
      />
      {selected.length > 0 && <SelectionBar tiles={selected} onDone={() => setSelectedIds([])} />}
    </Page>
  );
}
