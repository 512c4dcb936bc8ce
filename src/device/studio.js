import { loadData, Skia } from "@shopify/react-native-skia";
import { once } from "../utils/once.js";
import { fonts } from "../utils/theme.js";
import { fontFiles } from "./fontFiles";
import { createLettering } from "./lettering";

const loadTypeface = (name) => loadData(fontFiles[name], (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));

/** Resolves to what `drawPicture` draws with. */
export const openStudio = once(async () => {
  const [regular, bold] = await Promise.all([fonts.regular, fonts.bold].map(loadTypeface));
  return { Skia, typefaces: { regular, bold }, lettering: createLettering(Skia, { regular, bold }) };
});
