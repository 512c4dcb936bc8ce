import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

/** React Native Skia's API in plain Node, on CanvasKit. */
export async function loadSkia() {
  globalThis.CanvasKit ??= await require("canvaskit-wasm/bin/full/canvaskit")();
  return require("@shopify/react-native-skia/lib/commonjs/skia/web").JsiSkApi(globalThis.CanvasKit);
}
