// The three ways to read a day's results. Each gives the `groups` and the `renderRow` of a Sheet.
import { View } from "react-native";
import { labelOf } from "../../meet/entries.js";
import { describePrecision } from "../../meet/precision.js";
import { rankRace } from "../../meet/rankRace.js";
import { athletesByRep, racesByEvent, rankAcrossHeats } from "../../meet/standings.js";
import { DEMO_NOTICE } from "../../meet/wording.js";
import { describeStart, formatWind } from "../../timing/format.js";
import { counted } from "../../utils/counted.js";
import Hint from "../common/Hint";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import SheetRow from "./SheetRow";

const timeOf = ({ handText, timeText }) => handText || timeText;
const windOf = ({ wind }) => wind !== null && `wind ${formatWind(wind)}`;

function Head({ title, notes, children }) {
  return (
    <View>
      <View className="min-h-9 flex-row items-center">
        <Label bold role="heading" className="flex-1">
          {title}
        </Label>
        {children}
      </View>
      <Hint text={notes.filter(Boolean).join(" · ") || null} />
    </View>
  );
}

function renderResult(row) {
  const { lane, bib, name, club, splits, race } = row;
  const about = race ? [race.name, windOf(race)] : [lane && `Lane ${lane}`, name && bib, club];
  const laps = splits.length > 0 && `splits ${splits.map(timeOf).join(", ")}`;
  return (
    <SheetRow
      lead={row.placeText}
      label={row.label}
      details={[...about, laps, row.note]}
      figure={timeOf(row)}
      gap={row.handText ? "" : row.gapText}
    />
  );
}

/** Where heats differ in how sure they are, each says so for itself. */
function precisionOf(races, captures) {
  const lines = new Set(races.map((race) => describePrecision(race, captures)));
  return lines.size === 1 ? [...lines][0] : "Precision differs: see each heat";
}

function eachHeat(races, captures, { onPicture, onDetails, onShare }) {
  const groups = races.map((race) => {
    const { rows, waiting, marks } = rankRace(race);
    const first = marks.find(({ place }) => place === 1) ?? marks[0];
    const untimed = waiting.map((entry) => ({ ...entry, label: labelOf(entry), splits: [], note: "no time" }));
    const notes = [describeStart(race), windOf(race), race.isDemo && DEMO_NOTICE];
    const head = () => (
      <Head title={race.name} notes={[...notes, describePrecision(race, captures)]}>
        {first && (
          <IconButton label={`Picture of ${race.name}`} icon="image-outline" onPress={() => onPicture(first)} />
        )}
        <IconButton label={`Details of ${race.name}`} icon="create-outline" onPress={() => onDetails(race)} />
        <IconButton label={`Share ${race.name}`} icon="share-social-outline" onPress={() => onShare(race)} />
      </Head>
    );
    return { key: race.id, head, rows: [...rows, ...untimed] };
  });
  return { groups, renderRow: renderResult };
}

function ranking(races, captures) {
  const groups = racesByEvent(races).flatMap(({ event, races: heats }) =>
    rankAcrossHeats(heats).map(({ isHand, rows }) => {
      const ranked = [...new Set(rows.map(({ race }) => race))];
      const title = isHand ? `${event}, hand times` : event;
      const head = () => <Head title={title} notes={[counted(ranked.length, "heat"), precisionOf(ranked, captures)]} />;
      return { key: title, head, rows };
    }),
  );
  return { groups, renderRow: renderResult };
}

function renderReps({ label, reps }) {
  return (
    <View accessible className="gap-1">
      <Label bold>{label}</Label>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {reps.map(({ rep, row, isBest }) => (
          <View key={row.id}>
            <Hint text={`Rep ${rep}${isBest ? ", best" : ""}`} />
            <Label bold={isBest}>{timeOf(row)}</Label>
          </View>
        ))}
      </View>
    </View>
  );
}

function byAthlete(races, captures) {
  const groups = racesByEvent(races).map(({ event, races: reps }) => ({
    key: event,
    head: () => <Head title={event} notes={[counted(reps.length, "rep"), precisionOf(reps, captures)]} />,
    rows: athletesByRep(reps),
  }));
  return { groups: groups.filter(({ rows }) => rows.length > 0), renderRow: renderReps };
}

export const VIEWS = [
  { label: "Heats", layOut: eachHeat },
  { label: "Ranking", layOut: ranking, ifEmpty: "Only heats with a start can be ranked together." },
  { label: "By athlete", layOut: byAthlete, ifEmpty: "Name the finishers of heats with a start, to follow them here." },
];
