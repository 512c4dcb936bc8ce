import { useState } from "react";
import { formatClockTime, formatRaceTime } from "../../timing/format.js";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import Choice from "../common/Choice";
import Dialog from "../common/Dialog";
import StopwatchZero, { StopwatchButton } from "../meet/StopwatchZero";
import StartClipList from "../start/StartClipList";

const KINDS = {
  start: "Start",
  stop: "Stop",
  shot: "Shot",
  frame: "Start frame",
  sound: "Start sound",
  server: "Server",
  stopwatch: "Stopwatch",
};

/** "Shot at 14:03:27.10", and on a second line what choosing it would do. */
function describe({ kind, epochMs, isRecalled }, { nextHeatName, winnerMs }) {
  const effects = [
    isRecalled && "recalled",
    nextHeatName && `starts ${nextHeatName}`,
    winnerMs !== null && `winner ${formatRaceTime(winnerMs)}`,
  ];
  return [`${KINDS[kind]} at ${formatClockTime(epochMs)}`, effects.filter(Boolean).join(", ")].join("\n").trim();
}

export default function TimeZeroDialog({ race, onClose }) {
  const { resumeRace, setTimeZero, previewTimeZero, undoStart } = useApp().races;
  const undo = useAppStore("races", (state) => state.undo);
  const [isZeroing, setIsZeroing] = useState(false);
  const { instants } = race;
  const options = instants.map((instant) => ({
    value: instant,
    label: describe(instant, previewTimeZero(race.id, instant)),
  }));
  const message = instants.length
    ? "Every press and shot is kept. Choose the one that began the race, and all its times follow."
    : "This race has not started. Every Start, Stop and shot will be kept here.";

  function choose(instant) {
    if (setTimeZero(race.id, instant) !== race.id) onClose();
  }
  function takeBack() {
    onClose();
    undoStart();
  }

  if (isZeroing) return <StopwatchZero race={race} onDone={onClose} onCancel={() => setIsZeroing(false)} />;
  return (
    <Dialog
      overCamera
      icon="timer"
      title="Time zero"
      message={message}
      footer={<Button tone="blue" label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Choice
        options={options}
        value={instants.findLast(({ epochMs }) => epochMs === race.startEpochMs)}
        onChange={choose}
      />
      <StartClipList race={race} onOpen={onClose} />
      {race.startEpochMs === null && <StopwatchButton race={race} onPress={() => setIsZeroing(true)} />}
      {[undo?.raceId, undo?.openedId].includes(race.id) && (
        <Button icon="arrow-undo" label={`Undo ${undo.name}`} onPress={takeBack} />
      )}
      {race.state === "stopped" && (
        <Button icon="play" label="Let the clock run on" onPress={() => resumeRace(race.id)} />
      )}
    </Dialog>
  );
}
