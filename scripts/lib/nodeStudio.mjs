import { readFileSync } from "node:fs";
import { createParagraphLettering } from "../../src/media/picture/paragraphLettering.js";
import { fonts } from "../../src/utils/theme.js";

/** A bundled font, by its key in `fonts`. */
export const readFontFile = (weight) =>
  new Uint8Array(
    readFileSync(`node_modules/@expo-google-fonts/roboto/${fonts[weight].split("_")[1]}/${fonts[weight]}.ttf`),
  );

/** What `drawPicture` draws with, in Node. It has the bundled fonts only: Latin, Greek and Cyrillic. */
export function createNodeStudio(Skia) {
  const load = (weight) => Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFontFile(weight)));
  const typefaces = { regular: load("regular"), bold: load("bold") };
  return { Skia, typefaces, lettering: createParagraphLettering(Skia, typefaces) };
}
