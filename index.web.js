import "./global.css";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { registerRootComponent } from "expo";

// Skia binds to CanvasKit as it is imported, so the app is required only once CanvasKit has loaded.
LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(() => registerRootComponent(require("./App").default));
