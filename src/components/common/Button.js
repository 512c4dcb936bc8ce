import { classNames } from "../../utils/classNames.js";
import Icon from "./Icon";
import Label from "./Label";
import { useInks } from "./Surface";
import { TONES } from "./tones";
import Touch from "./Touch";

/**
 * `tone` is a key of TONES; without one the button is plain. `stacked` puts the icon above small text, for a row
 * of actions. `text` is shown in place of `label`, which stays the accessible name. Other props go to Touch.
 */
export default function Button({ label, text = label, icon, tone, stacked = false, className, ...props }) {
  const inks = useInks();
  const { fill, text: colour } = TONES[tone] ?? { fill: inks.control, text: inks.strong };
  const layout = stacked ? "px-1 py-1.5" : "flex-row gap-2 px-4 py-3";
  return (
    <Touch
      label={label}
      className={classNames("items-center justify-center rounded-control", layout, fill, className)}
      {...props}
    >
      {icon && <Icon name={icon} size={20} colour={colour} />}
      <Label bold size={stacked ? "caption" : "body"} colour={colour} className="shrink text-center">
        {text}
      </Label>
    </Touch>
  );
}
