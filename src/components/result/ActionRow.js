import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { whyNoVideo } from "../../media/viewer/notices.js";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import ExportActions from "../export/ExportActions";
import VideoPlayerDialog from "../video/VideoPlayerDialog";

const BUTTON_WIDTH = 56;

/** The video's and the export's buttons: in one row, or in two where large text needs it. */
export default function ActionRow({ capture, race, scans, showsFrames, onToggleFrames }) {
  const { showToast } = useApp().toasts;
  const [isPlaying, setIsPlaying] = useState(false);
  const { fontScale } = useWindowDimensions();
  const refusal = whyNoVideo(capture, scans);
  const withVideo = (action) => () => (refusal ? showToast(refusal) : action());
  const share = (buttons) => ({ flexGrow: buttons, flexShrink: 1, flexBasis: buttons * BUTTON_WIDTH * fontScale });
  const look = { stacked: true, tone: refusal ? undefined : "violet", className: "flex-1 px-0" };

  return (
    <View className="flex-row flex-wrap gap-1.5 p-2">
      <View className="flex-row gap-1.5" style={share(2)}>
        <Button
          {...look}
          label="Frame step"
          text={showsFrames ? "Hide frame" : "Frame step"}
          icon={showsFrames ? "close" : "film"}
          aria-expanded={showsFrames}
          onPress={showsFrames ? onToggleFrames : withVideo(onToggleFrames)}
        />
        <Button {...look} label="Play video" icon="play" onPress={withVideo(() => setIsPlaying(true))} />
      </View>
      <View className="flex-row gap-1.5" style={share(3)}>
        <ExportActions capture={capture} />
      </View>
      {isPlaying && scans.videoTimes && (
        <VideoPlayerDialog capture={capture} race={race} times={scans.videoTimes} onClose={() => setIsPlaying(false)} />
      )}
    </View>
  );
}
