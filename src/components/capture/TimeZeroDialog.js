import { View } from "react-native";
import { formatClockTime } from "../../timing/format.js";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import Choice from "../common/Choice";
import Dialog from "../common/Dialog";
import StartClipList from "../start/StartClipList";

const KINDS = {
  start: "Start",
  stop: "Stop",
  shot: "Shot",
  frame: "Start frame",
  sound: "Start sound",
  server: "Server",
};

export default function TimeZeroDialog({ race, onClose }) {
  const { resumeRace, setTimeZero } = useApp().races;
  const { instants } = race;
  const options = instants.map((instant) => ({
    value: instant,
    label: `${KINDS[instant.kind]} at ${formatClockTime(instant.epochMs)}`,
  }));
  const message = instants.length
    ? "Every press and shot is kept. Choose the one that began the race, and all its times follow."
    : "This race has not started. Every Start, Stop and shot will be kept here.";
  return (
    <Dialog overCamera icon="timer" title="Time zero" message={message} onClose={onClose}>
      <Choice
        options={options}
        value={instants.findLast(({ epochMs }) => epochMs === race.startEpochMs)}
        onChange={(instant) => setTimeZero(race.id, instant)}
      />
      <StartClipList race={race} onOpen={onClose} />
      <View className="mt-2 gap-3">
        {race.state === "stopped" && (
          <Button icon="play" label="Let the clock run on" onPress={() => resumeRace(race.id)} />
        )}
        <Button tone="blue" label="Done" onPress={onClose} />
      </View>
    </Dialog>
  );
}
