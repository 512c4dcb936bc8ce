import { View } from "react-native";
import IconButton from "../../common/IconButton";
import Label from "../../common/Label";
import VideoFrame from "../../video/VideoFrame";

/** The video frame at the cursor, beside the scan. `frame` is from `framesAt`; without one, `refusal` says why. */
export default function FrameStepper({ capture, times, frame: { shown, earlier, later }, refusal, onGoTo }) {
  const step = (label, icon, to) => (
    <IconButton
      repeats
      label={label}
      icon={icon}
      disabled={!to}
      className="flex-1 bg-slate"
      onPress={() => onGoTo(to)}
    />
  );
  return (
    <View className="w-1/2 gap-1 px-1.5">
      {shown ? (
        <>
          <VideoFrame
            path={capture.videoPath}
            times={times}
            index={shown.index}
            guideX={capture.guideX}
            isAligned={capture.isVideoAligned}
            style={{ flex: 1 }}
          />
          <Label soft size="caption" aria-live="polite" numberOfLines={1} className="text-center">
            {`Frame ${shown.index + 1} of ${times.length}`}
          </Label>
        </>
      ) : (
        <View className="flex-1 justify-center">
          <Label soft size="caption" className="text-center">
            {refusal}
          </Label>
        </View>
      )}
      <View className="flex-row gap-1.5">
        {step("Previous frame", "caret-back", earlier)}
        {step("Next frame", "caret-forward", later)}
      </View>
    </View>
  );
}
