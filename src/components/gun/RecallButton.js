import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";

/** Shows for some seconds after a shot, in that shot's race. */
export default function RecallButton() {
  const { recallStart } = useApp().gun;
  const shotRaceId = useAppStore("gun", ({ lastShot }) => lastShot?.raceId);
  const isOffered = useAppStore("races", ({ currentId }) => currentId === shotRaceId);
  return (
    isOffered && (
      <Button tone="orange" icon="arrow-undo" label="Recall" className="self-center px-8" onPress={recallStart} />
    )
  );
}
