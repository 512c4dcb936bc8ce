import { View } from "react-native";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import VideoFrame from "../video/VideoFrame";

/** The video frame at the cursor, beside the scan. */
export default function FrameStepper({ capture, times, index, onStep }) {
  return (
    <View className="w-1/2 gap-1 px-1.5 pb-1.5">
      <VideoFrame path={capture.videoPath} times={times} index={index} guideX={capture.guideX} style={{ flex: 1 }} />
      <Label soft size="caption" aria-live="polite" numberOfLines={1} className="text-center">
        {`Frame ${index + 1} of ${times.length}`}
      </Label>
      <View className="flex-row gap-1.5">
        <IconButton
          tone="violet"
          label="Previous frame"
          icon="caret-back"
          disabled={index === 0}
          className="flex-1"
          onPress={() => onStep(-1)}
        />
        <IconButton
          tone="violet"
          label="Next frame"
          icon="caret-forward"
          disabled={index === times.length - 1}
          className="flex-1"
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}
