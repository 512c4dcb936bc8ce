import { GUN_DELAY_MS, GUN_SOUNDS } from "../../timing/gunPlan.js";
import { useApp, useAppStore } from "../common/appContext";
import Card from "../common/Card";
import Choice from "../common/Choice";
import Stepper from "../common/Stepper";
import SwitchRow from "../common/SwitchRow";

const SOUND_NAMES = { pistol: "Pistol", tone: "Start tone", horn: "Horn" };
const SOUNDS = GUN_SOUNDS.map((value) => ({ value, label: SOUND_NAMES[value] }));

export default function GunSettings() {
  const { changeSettings } = useApp().settings;
  const { previewSound } = useApp().gun;
  function chooseSound(gunSound) {
    changeSettings({ gunSound });
    previewSound(gunSound);
  }
  const { gunSound, torchFlash, autoStartWithGun, gunDelayMs } = useAppStore("settings");
  return (
    <Card title="Starting gun">
      <Choice
        label="Gun sound"
        hint="Tap one to hear it gently. The gun itself fires at full volume, so take off headphones."
        options={SOUNDS}
        value={gunSound}
        onChange={chooseSound}
      />
      <SwitchRow
        label="Torch flash"
        hint="Lights the torch with the shot."
        value={torchFlash}
        onChange={(isOn) => changeSettings({ torchFlash: isOn })}
      />
      <SwitchRow
        label="Auto start with gun"
        hint="The shot starts the race clock."
        value={autoStartWithGun}
        onChange={(isOn) => changeSettings({ autoStartWithGun: isOn })}
      />
      <Stepper
        label="Gun delay"
        hint="How late a Bluetooth speaker sounds. Measure it with the zero test in the guide; use 0 for the phone's own speaker."
        unit="ms"
        {...GUN_DELAY_MS}
        value={gunDelayMs}
        onChange={(ms) => changeSettings({ gunDelayMs: ms })}
      />
    </Card>
  );
}
