import { useState } from "react";
import { View } from "react-native";
import { useApp, useAppStore } from "../components/common/appContext";
import Header from "../components/common/Header";
import Screen from "../components/common/Screen";
import { useSafePadding } from "../components/common/useSafePadding";
import AutoStartNote from "../components/gun/AutoStartNote";
import FireButton from "../components/gun/FireButton";
import GunControls from "../components/gun/GunControls";
import ScreenFlash from "../components/gun/ScreenFlash";
import SpeakerPlace from "../components/gun/SpeakerPlace";
import { useArmedGun } from "../components/gun/useArmedGun";
import { selectCurrentRace } from "../state/races/createRaceBook";

export default function GunScreen() {
  const { fireGun } = useApp().gun;
  const race = useAppStore("races", selectCurrentRace);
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
      <ScreenFlash />
    </Screen>
  );
}
