import { WEAK_SYNC_MS } from "../../meet/precision.js";
import { describeStart, isHandStart } from "../../timing/format.js";
import { useAppStore } from "./appContext";
import Pill from "./Pill";

/** What is wrong with the sync that a race's times rest on, if anything. The link matters only to the open race. */
function useSyncDoubt(race) {
  const isOpen = useAppStore("races", ({ currentId }) => currentId === race.id);
  const { role, status, quality } = useAppStore("sync");
  if (race.startSource !== "syncServer" || race.startEpochMs === null) return null;
  if (isOpen && race.state === "running" && (role !== "client" || status !== "synced")) return "sync lost";
  return race.syncErrorMs >= WEAK_SYNC_MS || (isOpen && quality === "poor") ? "weak sync" : null;
}

/** Names the start that a race's times are measured from. It goes wherever times appear. */
export default function StartBadge({ race, className }) {
  const doubt = useSyncDoubt(race);
  const look =
    race.startEpochMs === null || doubt
      ? { tone: "orange", icon: "alert-circle" }
      : { tone: "green", icon: isHandStart(race) ? "hand-left" : "flash" };
  return (
    <Pill {...look} className={className}>
      {doubt ?? describeStart(race)}
    </Pill>
  );
}
