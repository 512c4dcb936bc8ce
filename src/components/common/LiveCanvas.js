import { Canvas, createPicture, Picture } from "@shopify/react-native-skia";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

/** Fills its parent, and runs the worklet `draw(canvas, value)` on the UI thread whenever the shared `input` changes. */
function LiveCanvas({ draw, input }) {
  const picture = useDerivedValue(() => createPicture((canvas) => draw(canvas, input.get())));
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
}

export default memo(LiveCanvas);
