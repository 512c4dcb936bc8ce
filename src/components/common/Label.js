import { Text } from "react-native";
import { fonts, textSizes } from "../../utils/theme.js";
import { useInks } from "./Surface";
import { useScale } from "./useScale";

/** All text. `size` is a key of `textSizes`; from "heading" up it is bold. `soft` is for secondary text. */
export default function Label({ size = "body", bold, soft = false, colour, style, ...props }) {
  const inks = useInks();
  const isLarge = textSizes[size] > textSizes.body;
  const look = {
    color: colour ?? (soft ? inks.soft : inks.strong),
    fontFamily: (bold ?? isLarge) ? fonts.bold : fonts.regular,
    fontSize: textSizes[size] * useScale(),
  };
  return <Text maxFontSizeMultiplier={isLarge ? 1.2 : 1.6} style={[look, style]} {...props} />;
}
