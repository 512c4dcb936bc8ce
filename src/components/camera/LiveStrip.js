import { useIsFocused } from "@react-navigation/native";
import { Canvas, Image, Skia } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { imageFromRaster } from "../../media/png.js";
import { createStrip } from "../../scan/strip.js";
import { useApp, useAppStore } from "../common/appContext";
import Pill from "../common/Pill";

const REDRAW_MS = 100;
/** The canvas draws a little later than React commits, so a replaced image is kept for this long. */
const LINGER_MS = 1000;
const SHARE_OF_SCREEN = 0.065;

function useStripImage(direction) {
  const { ring } = useApp().camera;
  const isFocused = useIsFocused();
  // The ring is emptied when the camera goes off, and the strip must show only what Record can keep.
  const isOn = useAppStore("camera", (state) => state.isOn);
  const [image, setImage] = useState(null);
  useEffect(() => {
    if (!isFocused || !isOn) return;
    const strip = createStrip(direction);
    const timer = setInterval(() => {
      if (strip.advance(ring.since(strip.nextMs()))) setImage(imageFromRaster(Skia, strip.raster));
    }, REDRAW_MS);
    return () => clearInterval(timer);
  }, [ring, direction, isFocused, isOn]);
  useEffect(() => () => void (image && setTimeout(() => image.dispose(), LINGER_MS)), [image]);
  return image;
}

/** What has crossed the guide in the last four seconds. It shows that the slit is working. */
export default function LiveStrip() {
  const direction = useAppStore("settings", (state) => state.direction);
  const image = useStripImage(direction);
  const screen = useWindowDimensions();
  const height = Math.round(screen.height * SHARE_OF_SCREEN);
  return (
    <View
      accessible
      role="img"
      aria-label="Live strip of the last 4 seconds at the guide line"
      className={direction === "ltr" ? "items-end justify-end p-1" : "items-start justify-end p-1"}
      style={{ height }}
    >
      <Canvas style={StyleSheet.absoluteFill}>
        <Image image={image} fit="fill" x={0} y={0} width={screen.width} height={height} />
      </Canvas>
      {image && <Pill className="py-0.5">Last 4 s</Pill>}
    </View>
  );
}
