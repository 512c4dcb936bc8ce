import { readFileSync } from "node:fs";
import { fonts } from "../../src/utils/theme.js";

/** A bundled font, by its key in `fonts`. */
export const readFontFile = (weight) =>
  new Uint8Array(
    readFileSync(`node_modules/@expo-google-fonts/roboto/${fonts[weight].split("_")[1]}/${fonts[weight]}.ttf`),
  );
