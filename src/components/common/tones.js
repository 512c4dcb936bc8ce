import { colours } from "../../utils/theme.js";

/** The fills of buttons and pills, each with the text colour that reads on it. */
export const TONES = {
  blue: { fill: "bg-blue-deep", text: colours.white },
  green: { fill: "bg-green", text: colours.ink },
  orange: { fill: "bg-orange", text: colours.ink },
  red: { fill: "bg-red-deep", text: colours.white },
  violet: { fill: "bg-violet", text: colours.white },
  /** No fill, for a black screen's lesser actions. */
  quiet: { fill: "", text: colours.mist },
  scrim: { fill: "bg-scrim", text: colours.white },
};
