import { AFTER_PRESS_MS, BEFORE_PRESS_MS } from "../../capture/window.js";
import { MAX_SLIT_IMAGE_PX, maxSlitSteps } from "../../scan/slit.js";
import { SLIT_WIDTH_PX, TARGET_RATES } from "../../state/settings/createSettings";
import { useApp, useAppStore } from "../common/appContext";
import Card from "../common/Card";
import Choice from "../common/Choice";
import Stepper from "../common/Stepper";

const DIRECTIONS = [
  { value: "ltr", label: "Left to right" },
  { value: "rtl", label: "Right to left" },
];
const RATES = TARGET_RATES.map((value) => ({ value, label: value === null ? "Best" : `${value}` }));

function slitHint(slitWidthPx, fps) {
  const preRollMs = (maxSlitSteps(slitWidthPx) / fps) * 1000 - AFTER_PRESS_MS;
  if (preRollMs >= BEFORE_PRESS_MS) return "Wider suits faster athletes. The fine scan needs no setting.";
  const [limit, seconds] = [MAX_SLIT_IMAGE_PX.toLocaleString("en"), (preRollMs / 1000).toFixed(1)];
  return `At ${fps} fps the ${limit} px cap shortens the slit image's pre-roll to ${seconds} s. The fine scan and video keep all of it.`;
}

export default function ScanSettings() {
  const { changeSettings } = useApp().settings;
  const { slitWidthPx, direction, targetFps } = useAppStore("settings");
  const cameraFps = useAppStore("camera", ({ source }) => source?.fps);
  return (
    <Card title="Photo finish">
      <Stepper
        label="Slit width"
        unit="px"
        {...SLIT_WIDTH_PX}
        value={slitWidthPx}
        hint={slitHint(slitWidthPx, cameraFps ?? targetFps ?? TARGET_RATES.at(-1))}
        onChange={(value) => changeSettings({ slitWidthPx: value })}
      />
      <Choice
        label="Direction"
        hint="The way the athletes run across the screen."
        options={DIRECTIONS}
        value={direction}
        onChange={(value) => changeSettings({ direction: value })}
      />
      <Choice
        label="Target fps"
        hint="The camera runs at its best steady rate up to this."
        options={RATES}
        value={targetFps}
        onChange={(value) => changeSettings({ targetFps: value })}
      />
    </Card>
  );
}
