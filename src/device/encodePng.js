import { Skia } from "@shopify/react-native-skia";
import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";
import { imageFromRaster } from "../media/png.js";
import { once } from "../utils/once.js";

const runtime = once(() => createWorkletRuntime({ name: "png" }));

function encode(image) {
  "worklet";
  return image.encodeToBytes();
}

/** Encodes on a thread of its own: a fine scan takes hundreds of ms, and key presses are timed on the JS thread. */
export async function encodePng(raster) {
  const image = imageFromRaster(Skia, raster);
  try {
    return await runOnRuntimeAsync(runtime(), encode, image);
  } finally {
    image.dispose();
  }
}
