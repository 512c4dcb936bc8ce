import { useAppStore } from "../common/appContext";
import Pill from "../common/Pill";

function selectHint({ presses, keepRecording }) {
  if (keepRecording) return "Recording until you switch it off";
  if (presses.some(({ isOpen }) => isOpen)) return "Recording: hold still";
  return presses.length > 0 ? "Saving the finish" : null;
}

export default function RecordHint() {
  const hint = useAppStore("recorder", selectHint);
  return (
    hint && (
      <Pill aria-live="polite" tone="red" icon="radio-button-on" className="self-center">
        {hint}
      </Pill>
    )
  );
}
