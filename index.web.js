import "./global.css";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

// Where a browser lacks this symbol, mediabunny would define it after Skia had keyed its classes on `undefined`.
Symbol.dispose ??= Symbol("Symbol.dispose");

// Skia binds to CanvasKit as it is imported, so the app is required only once CanvasKit has loaded.
LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => require("./App").registerApp());
