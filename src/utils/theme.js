// Colours and sizes live here once. Tailwind and Skia both read them.

export const colours = {
  ink: "#1C1C1E",
  body: "#3C3C43",
  muted: "#8E8E93",
  line: "#D1D1D6",
  paper: "#F2F2F7",
  white: "#FFFFFF",
  black: "#000000",
  // On dark screens: a raised control, secondary text, and the ground of pills over the camera.
  slate: "#3A3A3C",
  mist: "#C7C7CC",
  scrim: "rgba(0, 0, 0, 0.72)",
  blue: "#007AFF",
  green: "#34C759",
  orange: "#FF9500",
  red: "#FF3B30",
  violet: "#5856D6",
  // Deeper shades, for white text on the colour and the colour as text on white, at a contrast of 4.5.
  "blue-deep": "#0066D6",
  "red-deep": "#D70015",
};

/** One per mark, in turn. Each carries ink text at a contrast of 4.5. */
const MARK_COLOURS = ["#FFD60A", "#64D2FF", "#FF8FA3", "#30D158", "#FF9F0A", "#D8A3FF", "#63E6E2", "#C6F432"];
export const markColour = (colourIndex) => MARK_COLOURS[colourIndex % MARK_COLOURS.length];

/** Roboto's digits are all one width, also in Skia, which applies no font features. */
export const fonts = { regular: "Roboto_400Regular", bold: "Roboto_700Bold" };

export const textSizes = { caption: 13, body: 16, heading: 20, title: 28, readout: 36, stopwatch: 60 };
export const radii = { control: 14, card: 20 };
export const sizes = { touch: 44, shutter: 84, icon: 24, dialog: 380, page: 680 };

export const TABLET = { minWidth: 700, scale: 1.2 };
