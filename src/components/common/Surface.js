import { createContext, useContext } from "react";
import { View } from "react-native";
import { colours } from "../../utils/theme.js";

const INKS = {
  light: { strong: colours.ink, soft: colours.body, control: "bg-white border border-line" },
  dark: { strong: colours.white, soft: colours.mist, control: "bg-slate" },
};

const InkContext = createContext(INKS.light);

/** The colours of text (`strong`, `soft`) and the classes of a plain control, on the nearest Surface. */
export const useInks = () => useContext(InkContext);

/** A View that tells the text, icons and buttons within it whether their ground is light or `dark`. */
export default function Surface({ dark = false, children, ...props }) {
  return (
    <InkContext value={dark ? INKS.dark : INKS.light}>
      <View {...props}>{children}</View>
    </InkContext>
  );
}
