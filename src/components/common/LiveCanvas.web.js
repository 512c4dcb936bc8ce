import { Skia, SkiaPictureView } from "@shopify/react-native-skia";
import { useEffect, useRef } from "react";
import { useAnimatedReaction } from "react-native-reanimated";

const FILL = { position: "absolute", inset: 0 };

/** In a browser Skia's Canvas never frees its pictures, and the last of them would keep a whole scan in memory. */
export default function LiveCanvas({ draw, input }) {
  const view = useRef(null);
  const shown = useRef(null);

  useAnimatedReaction(
    () => input.get(),
    (value) => {
      if (!view.current) return;
      const recorder = Skia.PictureRecorder();
      draw(recorder.beginRecording(), value);
      shown.current?.dispose();
      shown.current = recorder.finishRecordingAsPicture();
      recorder.dispose();
      view.current.setPicture(shown.current);
    },
  );
  useEffect(() => () => shown.current?.dispose(), []);

  return <SkiaPictureView ref={view} style={FILL} />;
}
