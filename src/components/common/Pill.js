import { View } from "react-native";
import { classNames } from "../../utils/classNames.js";
import Icon from "./Icon";
import Label from "./Label";
import { TONES } from "./tones";

/** A hint or a badge. */
export default function Pill({ tone = "scrim", icon, className, children, ...props }) {
  const { fill, text } = TONES[tone];
  return (
    <View
      className={classNames("shrink flex-row items-center gap-1.5 rounded-control px-2.5 py-1", fill, className)}
      {...props}
    >
      {icon && <Icon name={icon} size={15} colour={text} />}
      <Label bold size="caption" colour={text} className="shrink">
        {children}
      </Label>
    </View>
  );
}
