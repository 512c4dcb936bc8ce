import { describeStart, isHandStart } from "../../timing/format.js";
import Pill from "./Pill";

/** Names the start that a race's times are measured from. It goes wherever times appear. */
export default function StartBadge({ race, className }) {
  const look =
    race.startEpochMs === null
      ? { tone: "orange", icon: "alert-circle" }
      : { tone: "green", icon: isHandStart(race) ? "hand-left" : "flash" };
  return (
    <Pill {...look} className={className}>
      {describeStart(race)}
    </Pill>
  );
}
