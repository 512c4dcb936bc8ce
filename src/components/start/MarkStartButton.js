import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { holdCamera } from "../../state/camera";
import { isRecordingFinish, pressMarkStart } from "../../state/startClipRecorder";
import { useStartClipStore } from "../../state/startClipStore";
import { showToast } from "../../state/toastStore";
import Button from "../common/Button";
import { useTicking } from "../common/useTicking";

export default function MarkStartButton() {
  const navigation = useNavigation();
  const sinceMs = useStartClipStore((state) => state.recordingSinceMs);
  const isRecording = sinceMs !== null;
  const seconds = Math.max(Math.floor((useTicking(250, isRecording) - sinceMs) / 1000), 0);
  useEffect(() => (isRecording ? holdCamera({ steady: true }) : undefined), [isRecording]);

  async function press() {
    const saved = await pressMarkStart();
    if (!saved) return;
    // A clip that ended by itself leaves Capture in front, since the athletes are on their way.
    const isWanted = saved.reason === "press" && navigation.isFocused() && !isRecordingFinish();
    if (isWanted) navigation.navigate("StartFinder", { clipId: saved.clipId });
    else showToast("The start clip is saved. Open it from the badge beside the clock.", "success");
  }

  return (
    <Button
      label="Mark start"
      icon="mic"
      aria-selected={isRecording}
      {...(isRecording && { tone: "red", icon: "stop", text: `End ${seconds} s` })}
      className="gap-1 px-2 py-2"
      onPress={press}
    />
  );
}
