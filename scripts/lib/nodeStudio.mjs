import { createParagraphLettering } from "../../src/media/picture/paragraphLettering.js";
import { readFontFile } from "./fontFile.js";

/** What `drawPicture` draws with, in Node. It has the bundled fonts only: Latin, Greek and Cyrillic. */
export function createNodeStudio(Skia) {
  const load = (weight) => Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(readFontFile(weight)));
  const typefaces = { regular: load("regular"), bold: load("bold") };
  return { Skia, typefaces, lettering: createParagraphLettering(Skia, typefaces) };
}
