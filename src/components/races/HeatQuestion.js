import { useMemo } from "react";
import { View } from "react-native";
import { splitHeatName } from "../../meet/nextHeat.js";
import { formatRaceTime } from "../../timing/format.js";
import { capturesBeforeStart, capturesIn, momentOf, onClockOf, rivalHeatsOf } from "../../timing/races/whichHeat.js";
import { counted } from "../../utils/counted.js";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import Label from "../common/Label";

const MOST_RIVALS = 2;

function findQuestion(book, race) {
  const [capture] = capturesIn(book, race.id)
    .filter((each) => rivalHeatsOf(book, each).length > 0)
    .sort((a, b) => a.windowStartMs - b.windowStartMs);
  if (capture) return { capture, heats: [race, ...rivalHeatsOf(book, capture).slice(0, MOST_RIVALS)] };
  return { early: capturesBeforeStart(book, race) };
}

/** Where the `heats` are of one event, the ends of their names are enough to tell them apart. */
function shortNameOf({ name }, heats) {
  const { event } = splitHeatName(name);
  const isOneEvent = heats.every((heat) => splitHeatName(heat.name).event === event);
  return (isOneEvent && name.slice(event.length).replace(/^[\s,:-]+/, "")) || name;
}

/** Until someone in a capture is marked, only the time of its press is known. */
function timeUnder(heat, race, capture) {
  if (heat.startEpochMs === null) return "no start";
  const time = formatRaceTime(Math.round(onClockOf(heat, race, momentOf(capture, race)) - heat.startEpochMs));
  return race.marks.some(({ captureId }) => captureId === capture.id) ? time : `about ${time.slice(0, -3)}`;
}

function Question({ text, answers }) {
  return (
    <View className="gap-1.5 px-2 py-1.5">
      <Label bold role="alert" size="caption">
        {text}
      </Label>
      <View className="flex-row gap-1.5">
        {answers.map(({ key, ...answer }) => (
          <Button key={key} stacked tone="orange" className="flex-1" {...answer} />
        ))}
      </View>
    </View>
  );
}

/** Asks where a finish belongs, wherever the app could only guess. Otherwise it shows nothing. */
export default function HeatQuestion({ race }) {
  const { moveCapture, keepInHeat, splitOffCaptures } = useApp().races;
  const races = useAppStore("races", (state) => state.races);
  const captures = useAppStore("captures", (state) => state.captures);
  const { capture, heats, early } = useMemo(
    () => findQuestion({ races, captures, unstored: [] }, race),
    [races, captures, race],
  );

  if (capture) {
    const answers = heats.map((heat) => ({
      key: heat.id,
      label: `${shortNameOf(heat, heats)}\n${timeUnder(heat, race, capture)}`,
      onPress: () => moveCapture(capture.id, heat.id),
    }));
    return <Question text="Heats may have overlapped. Whose finish is this?" answers={answers} />;
  }
  if (early.length === 0) return null;
  const ids = early.map(({ id }) => id);
  const answers = [
    { key: "keep", label: "Test shots", onPress: () => keepInHeat(ids) },
    { key: "split", label: "A race of their own", onPress: () => splitOffCaptures(race.id, ids) },
  ];
  return (
    <Question
      text={`${counted(ids.length, "finish was", "finishes were")} filmed before the start.`}
      answers={answers}
    />
  );
}
