import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import DistanceDialog from "../gun/DistanceDialog";

const PRESETS = [{ label: "Beside the gun", metres: 0 }];

export default function UseAsZeroButton({ clip, pick }) {
  const { zeroAtFrame, zeroAtSound } = useApp().startClips;
  const { showToast } = useApp().toasts;
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);

  function apply(setZero, metres) {
    setZero(clip, pick.epochMs, metres);
    showToast("Time zero is set. Every time in this race follows it.", "success");
    navigation.goBack();
  }

  return (
    <>
      <Button
        tone="blue"
        icon="timer"
        label="Use as time zero"
        className="flex-1"
        onPress={() => (pick.kind === "sound" ? setIsAsking(true) : apply(zeroAtFrame))}
      />
      {isAsking && (
        <DistanceDialog
          title="How far away was the gun?"
          message="Its sound took 0.29 s for every 100 m to this phone, so the race began that much earlier."
          presets={PRESETS}
          metres={clip.gunDistanceM ?? null}
          onChoose={(metres) => apply(zeroAtSound, metres)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
