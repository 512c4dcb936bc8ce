import { View } from "react-native";
import { useAppStore } from "../common/appContext";
import Pill from "../common/Pill";
import RecallButton from "./RecallButton";

/** Without Auto start the screen stays after a shot, so it says that no clock runs, and offers Recall itself. */
export default function AutoStartNote() {
  const autoStartWithGun = useAppStore("settings", (state) => state.autoStartWithGun);
  return (
    !autoStartWithGun && (
      <View className="min-h-12 flex-row items-center justify-center gap-2">
        <Pill icon="alert-circle">Auto start is off</Pill>
        <RecallButton />
      </View>
    )
  );
}
