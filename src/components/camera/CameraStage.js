import { useState } from "react";
import { View } from "react-native";
import { placeFrame } from "../../scan/guide.js";
import { useCameraStore } from "../../state/cameraStore";
import GuideLine from "./GuideLine";

/** The camera's picture and all that is drawn on it. It fills its parent, under the other children. */
export default function CameraStage({ race }) {
  const [screen, setScreen] = useState(null);
  const source = useCameraStore((state) => state.source);
  const frameSize = useCameraStore((state) => state.frameSize);
  const box = screen && placeFrame(screen, frameSize, race.guideX);
  return (
    <View
      testID="camera-stage"
      className="absolute inset-0 overflow-hidden"
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setScreen(nativeEvent.layout)}
    >
      {box && source && (
        <>
          <View testID="camera-picture" pointerEvents="none" className="absolute" style={box}>
            <source.Preview />
          </View>
          <GuideLine race={race} box={box} frameWidth={frameSize.width} screenWidth={screen.width} />
        </>
      )}
    </View>
  );
}
