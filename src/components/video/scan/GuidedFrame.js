import { View } from "react-native";
import GuideLine from "../../camera/GuideLine";
import { StillPicture } from "../VideoPicture";
import VideoStage from "../VideoStage";

/** The frame at `fileMs` of a `video` (see VideoStage), under a guide that can be dragged. It fills the room left. */
export default function GuidedFrame({ video, fileMs, oldGuideX, guideX, onMove }) {
  const overlay = (box, room) => (
    <GuideLine guideX={guideX} box={box} frameWidth={video.size.width} screenWidth={room.width} onMove={onMove} />
  );
  return (
    <View className="min-h-32 flex-1">
      <VideoStage video={video} style={{ flex: 1 }} overlay={overlay}>
        {(uri) => <StillPicture uri={uri} fileMs={fileMs} guideX={oldGuideX} />}
      </VideoStage>
    </View>
  );
}
