import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { placeFrame } from "../../scan/guide.js";
import { useCameraStore } from "../../state/cameraStore";
import FocusArea from "./FocusArea";
import GuideLine from "./GuideLine";

/** The camera's picture and all that is drawn on it. It fills its parent, under the other children. */
export default function CameraStage({ race }) {
  const window = useWindowDimensions();
  const [layout, setLayout] = useState(null);
  const source = useCameraStore((state) => state.source);
  const frameSize = useCameraStore((state) => state.frameSize);
  const screen = layout?.width ? layout : window;
  const box = placeFrame(screen, frameSize, race.guideX);
  return (
    <View className="absolute inset-0 overflow-hidden" onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {source && (
        <>
          <View testID="camera-picture" pointerEvents="none" className="absolute" style={box}>
            <source.Preview />
          </View>
          <FocusArea source={source} box={box}>
            <GuideLine race={race} box={box} frameWidth={frameSize.width} screenWidth={screen.width} />
          </FocusArea>
        </>
      )}
    </View>
  );
}
