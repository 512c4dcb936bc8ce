import { useIsFocused } from "@react-navigation/native";
import { onRaceClock } from "../../state/races/createRaceBook";
import { formatStopwatch } from "../../timing/format.js";
import Label from "./Label";
import { useTicking } from "./useTicking";

// Not a multiple of 10 ms, so that the last digit is seen to run.
const REDRAW_MS = 43;

export default function Stopwatch({ race, size = "stopwatch" }) {
  const isFocused = useIsFocused();
  const nowMs = useTicking(REDRAW_MS, isFocused && race.state === "running");
  const untilMs = race.stopEpochMs ?? onRaceClock(race, nowMs);
  return (
    <Label role="timer" size={size} numberOfLines={1} adjustsFontSizeToFit>
      {formatStopwatch(race.state === "idle" ? 0 : untilMs - race.startEpochMs)}
    </Label>
  );
}
