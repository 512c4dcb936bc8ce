import { useWindowDimensions, View } from "react-native";
import { placeFrame } from "../../scan/guide.js";
import { selectIsWindowOpen } from "../../state/recorder/createRecorder";
import { useApp, useAppStore } from "../common/appContext";
import { useSize } from "../common/useSize";
import ScenePreview from "../demo/ScenePreview";
import FocusArea from "./FocusArea";
import GuideLine from "./GuideLine";

/** The camera's picture and all that is drawn on it. It fills its parent, under the other children. */
export default function CameraStage({ race }) {
  const [screen, onLayout] = useSize(useWindowDimensions());
  const source = useAppStore("camera", (state) => state.source);
  const frameSize = useAppStore("camera", (state) => state.frameSize);
  const isLocked = useAppStore("recorder", selectIsWindowOpen);
  const { races, recorder } = useApp();
  const box = placeFrame(screen, frameSize, race.guideX);

  function moveGuide(guideX) {
    // Record may have been pressed since the finger landed.
    if (selectIsWindowOpen(recorder.store.getState())) return false;
    races.updateRace(race.id, { guideX });
  }

  return (
    <View className="absolute inset-0 overflow-hidden" onLayout={onLayout}>
      {source && (
        <>
          <View testID="camera-picture" pointerEvents="none" className="absolute" style={box}>
            {source.Preview ? <source.Preview /> : <ScenePreview sceneTime={source.sceneTime} />}
          </View>
          <FocusArea source={source} box={box}>
            <GuideLine
              guideX={race.guideX}
              isLocked={isLocked}
              onMove={moveGuide}
              box={box}
              frameWidth={frameSize.width}
              screenWidth={screen.width}
            />
          </FocusArea>
        </>
      )}
    </View>
  );
}
