import { View } from "react-native";
import { useSettingsStore } from "../../state/settingsStore";
import Pill from "../common/Pill";
import RecallButton from "./RecallButton";

/** Without Auto start the screen stays after a shot, so it says that no clock runs, and offers Recall itself. */
export default function AutoStartNote() {
  const autoStartWithGun = useSettingsStore((state) => state.autoStartWithGun);
  return (
    !autoStartWithGun && (
      <View className="min-h-12 flex-row items-center justify-center gap-2">
        <Pill icon="alert-circle">Auto start is off</Pill>
        <RecallButton />
      </View>
    )
  );
}
