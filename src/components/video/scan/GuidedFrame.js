import { View } from "react-native";
import GuideLine from "../../camera/GuideLine";
import { StillPicture } from "../VideoPicture";
import VideoStage from "../VideoStage";

/** The frame at `fileMs` of a `video` (see VideoStage), then `children`, under a guide that can be dragged. */
export default function GuidedFrame({ video, fileMs, oldGuideX, guideX, onMove, children }) {
  const overlay = (box, room) => (
    <GuideLine guideX={guideX} box={box} frameWidth={video.size.width} screenWidth={room.width} onMove={onMove} />
  );
  return (
    <View className="min-h-32 flex-1">
      <VideoStage video={video} style={{ flex: 1 }} overlay={overlay}>
        {(uri) => (
          <>
            <StillPicture uri={uri} fileMs={fileMs} guideX={oldGuideX} />
            {children}
          </>
        )}
      </VideoStage>
    </View>
  );
}
