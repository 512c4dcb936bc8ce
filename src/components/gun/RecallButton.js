import { recallStart } from "../../state/gun";
import { useGunStore } from "../../state/gunStore";
import { useRaceStore } from "../../state/raceStore";
import Button from "../common/Button";

/** Shows for some seconds after a shot, in that shot's race. */
export default function RecallButton() {
  const shotRaceId = useGunStore(({ lastShot }) => lastShot?.raceId);
  const isOffered = useRaceStore(({ currentId }) => currentId === shotRaceId);
  return (
    isOffered && (
      <Button tone="orange" icon="arrow-undo" label="Recall" className="self-center px-8" onPress={recallStart} />
    )
  );
}
