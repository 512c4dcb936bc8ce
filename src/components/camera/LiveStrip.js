import { useIsFocused } from "@react-navigation/native";
import { FilterMode, MipmapMode, Skia } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { imageFromRaster } from "../../media/png.js";
import { createStrip } from "../../scan/strip.js";
import { useApp, useAppStore } from "../common/appContext";
import LiveCanvas from "../common/LiveCanvas";
import Pill from "../common/Pill";

const REDRAW_MS = 100;
const SHARE_OF_SCREEN = 0.065;

const { Linear } = FilterMode;
const { None } = MipmapMode;

function drawStrip(canvas, shown) {
  "worklet";
  if (!shown) return;
  const image = imageFromRaster(Skia, shown.raster);
  canvas.scale(shown.width / shown.raster.width, shown.height / shown.raster.height);
  canvas.drawImageOptions(image, 0, 0, Linear, None);
  image.dispose();
}

/** The picture goes by a shared value: each render of a Canvas would cost the JS thread a collection. */
function useStrip(direction, width, height) {
  const { ring } = useApp().camera;
  const isFocused = useIsFocused();
  // The ring is emptied when the camera goes off, and the strip must show only what Record can keep.
  const isOn = useAppStore("camera", (state) => state.isOn);
  const shown = useSharedValue(null);
  const [hasPicture, setHasPicture] = useState(false);
  useEffect(() => {
    if (!isFocused || !isOn) return;
    const strip = createStrip(direction);
    const timer = setInterval(() => {
      if (!strip.advance(ring.since(strip.nextMs()))) return;
      const { words, pixels, ...size } = strip.raster;
      shown.set({ raster: { ...size, pixels: pixels.slice() }, width, height });
      setHasPicture(true);
    }, REDRAW_MS);
    return () => clearInterval(timer);
  }, [ring, shown, direction, width, height, isFocused, isOn]);
  return { shown, hasPicture };
}

/** What has crossed the guide in the last four seconds. It shows that the slit is working. */
export default function LiveStrip() {
  const direction = useAppStore("settings", (state) => state.direction);
  const screen = useWindowDimensions();
  const height = Math.round(screen.height * SHARE_OF_SCREEN);
  const { shown, hasPicture } = useStrip(direction, screen.width, height);
  return (
    <View
      accessible
      role="img"
      aria-label="Live strip of the last 4 seconds at the guide line"
      className={direction === "ltr" ? "items-end justify-end p-1" : "items-start justify-end p-1"}
      style={{ height }}
    >
      <LiveCanvas draw={drawStrip} input={shown} />
      {hasPicture && <Pill className="py-0.5">Last 4 s</Pill>}
    </View>
  );
}
