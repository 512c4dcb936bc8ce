import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { haptics } from "../../device/haptics";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import SwitchRow from "../common/SwitchRow";
import MarkStartButton from "../start/MarkStartButton";
import Shutter from "./Shutter";

const START = { label: "Start", icon: "play", tone: "green" };
const STOP = { label: "Stop", icon: "stop", tone: "orange" };

export default function CaptureControls({ race }) {
  const { pressStartStop } = useApp().races;
  function startOrStop(atMs) {
    pressStartStop(atMs);
    haptics.thump();
  }
  const { setKeepRecording } = useApp().recorder;
  const navigation = useNavigation();
  const keepRecording = useAppStore("recorder", (state) => state.keepRecording);
  return (
    <View className="w-full max-w-page gap-2 self-center px-3 py-2">
      <View className="flex-row items-center justify-between gap-2">
        <SwitchRow label="Keep recording" value={keepRecording} onChange={setKeepRecording} className="shrink gap-2" />
        <MarkStartButton />
      </View>
      <View className="flex-row items-center gap-3">
        <Button {...(race.state === "running" ? STOP : START)} className="flex-1 px-1 py-5" onInstant={startOrStop} />
        <Shutter />
        <Button
          tone="violet"
          icon="flash"
          label="Gun"
          className="flex-1 px-1 py-5"
          onPress={() => navigation.navigate("Gun")}
        />
      </View>
    </View>
  );
}
