import { Skia } from "@shopify/react-native-skia";
import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";
import { decodeTiles } from "../media/draw/tiles.js";
import { once } from "../utils/once.js";

const runtime = once(() => createWorkletRuntime({ name: "scan" }));

/** `decodeTiles` on a thread of its own, since the next Record is timed on the JS thread meanwhile. */
export async function decodeScan(png, shape) {
  const data = Skia.Data.fromBytes(png);
  try {
    return await runOnRuntimeAsync(runtime(), decodeTiles, Skia, data, shape);
  } finally {
    data.dispose();
  }
}
