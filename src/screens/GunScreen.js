import { useState } from "react";
import { View } from "react-native";
import { useApp, useAppStore } from "../components/common/appContext";
import Header from "../components/common/Header";
import Pill from "../components/common/Pill";
import Screen from "../components/common/Screen";
import { useSafePadding } from "../components/common/useSafePadding";
import FireButton from "../components/gun/FireButton";
import GunControls from "../components/gun/GunControls";
import RecallButton from "../components/gun/RecallButton";
import SpeakerPlace from "../components/gun/SpeakerPlace";
import { useArmedGun } from "../components/gun/useArmedGun";
import { selectCurrentRace } from "../state/races/createRaceBook";

/** Without Auto start the screen stays after a shot, so it says that no clock runs, and offers Recall itself. */
function AutoStartNote() {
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

export default function GunScreen() {
  const { fireGun } = useApp().gun;
  const race = useAppStore("races", selectCurrentRace);
  const isFlashing = useAppStore("gun", (state) => state.isFlashing);
  const needsDistance = race.speakerDistanceM === null;
  const [isAsking, setIsAsking] = useState(needsDistance);
  useArmedGun();

  return (
    <Screen dark>
      <View className="flex-1" style={useSafePadding()}>
        <Header title="Starting gun" />
        <View className="w-full max-w-page flex-1 gap-3 self-center px-4 pb-3 pt-1">
          <SpeakerPlace race={race} isAsking={isAsking} setIsAsking={setIsAsking} />
          <FireButton onPress={needsDistance ? () => setIsAsking(true) : fireGun} />
          <AutoStartNote />
          <GunControls />
        </View>
      </View>
      {isFlashing && <View testID="screen-flash" className="absolute inset-0 bg-white" />}
    </Screen>
  );
}
