import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { placeFrame } from "../../scan/guide.js";
import { useAppStore } from "../common/appContext";
import FocusArea from "./FocusArea";
import GuideLine from "./GuideLine";

/** The camera's picture and all that is drawn on it. It fills its parent, under the other children. */
export default function CameraStage({ race }) {
  const window = useWindowDimensions();
  const [layout, setLayout] = useState(null);
  const source = useAppStore("camera", (state) => state.source);
  const frameSize = useAppStore("camera", (state) => state.frameSize);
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
