import { classNames } from "../../utils/classNames.js";
import Icon from "./Icon";
import { TONES } from "./tones";
import Touch from "./Touch";

/** A round button with an icon alone. Without a `tone` it has no fill. */
export default function IconButton({ icon, tone, className, ...props }) {
  return (
    <Touch className={classNames("items-center justify-center rounded-full", TONES[tone]?.fill, className)} {...props}>
      <Icon name={icon} colour={TONES[tone]?.text} />
    </Touch>
  );
}
