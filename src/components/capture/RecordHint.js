import { selectIsTooSlow } from "../../state/camera/createCamera";
import { useAppStore } from "../common/appContext";
import Pill from "../common/Pill";

const FILMING = { tone: "red", icon: "radio-button-on" };
const HINTS = {
  window: { ...FILMING, text: "Recording: hold still" },
  saving: { ...FILMING, text: "Saving the finish" },
  crossing: { ...FILMING, text: "Recording a finish" },
  watching: { tone: "green", icon: "eye", text: "Keeping whatever crosses the line" },
  slow: { tone: "orange", icon: "warning", text: "Still recording, at too few frames a second" },
  paused: { tone: "orange", icon: "pause", text: "Not recording until the camera runs" },
};

function selectStage({ presses, keepRecording }) {
  if (presses.some(({ isOpen }) => isOpen)) return "window";
  if (keepRecording) return presses.length > 0 ? "crossing" : "watching";
  return presses.length > 0 ? "saving" : null;
}

function selectTrouble(camera) {
  if (!camera.source || camera.problem) return "paused";
  return selectIsTooSlow(camera) ? "slow" : null;
}

export default function RecordHint() {
  const stage = useAppStore("recorder", selectStage);
  const trouble = useAppStore("camera", selectTrouble);
  if (!stage) return null;
  const { text, ...look } = HINTS[(stage !== "saving" && trouble) || stage];
  return (
    <Pill aria-live="polite" {...look} className="self-center">
      {text}
    </Pill>
  );
}
