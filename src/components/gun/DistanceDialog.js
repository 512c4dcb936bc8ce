import { parseDistance } from "../../timing/sound.js";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import Field from "../common/Field";
import { useTypedAnswer } from "../common/useTypedAnswer";

/**
 * Asks how far a sound travels: one of `presets`, each `{ label, metres }`, or a typed distance.
 * `metres` is the present answer, or null. An answer goes to `onChoose(metres)`, after `onClose`.
 */
export default function DistanceDialog({ title, message, presets, metres, onChoose, onClose }) {
  const isTyped = metres !== null && !presets.some((preset) => preset.metres === metres);
  const firstText = isTyped ? String(metres) : "";
  const { choose, submit, field } = useTypedAnswer(firstText, parseDistance, { onChoose, onClose });

  return (
    <Dialog icon="volume-high" tint="violet" title={title} message={message} onClose={onClose}>
      {presets.map((preset) => (
        <Button
          key={preset.label}
          label={preset.label}
          {...(preset.metres === metres && { tone: "violet", icon: "checkmark" })}
          onPress={() => choose(preset.metres)}
        />
      ))}
      <Field label="Distance in metres" placeholder="In a straight line" inputMode="decimal" {...field} />
      <Button tone="blue" label="Use this distance" onPress={submit} />
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
