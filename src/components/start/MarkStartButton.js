import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { selectIsRecording } from "../../state/recorder/createRecorder";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import { useTicking } from "../common/useTicking";

export default function MarkStartButton() {
  const { holdCamera } = useApp().camera;
  const { pressMarkStart } = useApp().startClips;
  const { showToast } = useApp().toasts;
  const { recorder } = useApp();
  const navigation = useNavigation();
  const sinceMs = useAppStore("startClips", (state) => state.recordingSinceMs);
  const isRecording = sinceMs !== null;
  const seconds = Math.max(Math.floor((useTicking(250, isRecording) - sinceMs) / 1000), 0);
  useEffect(() => (isRecording ? holdCamera({ steady: true }) : undefined), [holdCamera, isRecording]);

  async function press() {
    const saved = await pressMarkStart();
    if (!saved) return;
    // A clip that ended by itself leaves Capture in front, since the athletes are on their way.
    const isWanted =
      saved.reason === "press" && navigation.isFocused() && !selectIsRecording(recorder.store.getState());
    if (isWanted) navigation.navigate("StartFinder", { clipId: saved.clipId });
    else if (saved.hasShot) showToast("The start clip is saved. Result will offer its shot.", "success");
    else showToast("The start clip caught no shot or flash. Open it from the badge beside the clock.", "warning");
  }

  return (
    <Button
      label="Mark start"
      icon="mic"
      aria-selected={isRecording}
      {...(isRecording && { tone: "red", icon: "stop", text: `End ${seconds} s` })}
      className="gap-1 px-3 py-2"
      onPress={press}
    />
  );
}
