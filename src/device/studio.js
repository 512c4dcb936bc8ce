import { loadData, Skia } from "@shopify/react-native-skia";
import { fonts } from "../utils/theme.js";
import { fontFiles } from "./fontFiles";
import { createLettering } from "./lettering";

let studio;

const loadTypeface = (name) => loadData(fontFiles[name], (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));

/** Resolves to what `drawPicture` draws with. */
export async function openStudio() {
  if (!studio) {
    const [regular, bold] = await Promise.all([fonts.regular, fonts.bold].map(loadTypeface));
    studio = { Skia, typefaces: { regular, bold }, lettering: createLettering(Skia, { regular, bold }) };
  }
  return studio;
}
