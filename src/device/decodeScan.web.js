import { Skia } from "@shopify/react-native-skia";
import { decodeTiles } from "../media/draw/tiles.js";

export const decodeScan = async (png, shape) => decodeTiles(Skia, Skia.Data.fromBytes(png), shape);
