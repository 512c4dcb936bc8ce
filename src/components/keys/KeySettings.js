import { KEYS, KEYS_NOTE } from "../../device/keys/keys";
import { useApp, useAppStore } from "../common/appContext";
import Card from "../common/Card";
import Choice from "../common/Choice";
import Label from "../common/Label";

const ACTIONS = { startStop: "Start/Stop key", record: "Record key" };
const KEY_NAMES = {
  volumeUp: "Volume up",
  volumeDown: "Volume down",
  headset: "Headset button",
  enter: "Enter",
  none: "None",
};
const OPTIONS = [...KEYS, "none"].map((value) => ({ value, label: KEY_NAMES[value] }));

export default function KeySettings() {
  const { assignKey } = useApp().settings;
  const keyMap = useAppStore("settings", (state) => state.keyMap);
  return (
    <Card title="Key mapping">
      {Object.entries(ACTIONS).map(([action, label]) => (
        <Choice
          key={action}
          label={label}
          options={OPTIONS}
          value={keyMap[action]}
          onChange={(key) => assignKey(action, key)}
        />
      ))}
      <Label soft size="caption">
        {`They act whenever the camera runs, also over a result or a dialog. ${KEYS_NOTE}`}
      </Label>
    </Card>
  );
}
