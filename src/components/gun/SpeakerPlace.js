import { View } from "react-native";
import { zeroWhenFiring } from "../../timing/sound.js";
import { useApp, useAppStore } from "../common/appContext";
import Icon from "../common/Icon";
import Label from "../common/Label";
import Touch from "../common/Touch";
import DistanceDialog from "./DistanceDialog";

const PLACES = [
  { label: "Beside the start", metres: 0 },
  { label: "At the finish of a 100 m", metres: 100 },
];

function describePlace(metres) {
  if (metres === null) return "Where is the speaker?";
  return metres === 0 ? "Speaker beside the start" : `Speaker ${metres} m away`;
}

function describeZero(metres, gunDelayMs) {
  if (metres === null) return "Say so before you fire.";
  const zero = metres ? `${(zeroWhenFiring(0, metres) / 1000).toFixed(2)} s after the shot` : "the shot";
  return `Time zero is ${zero}.${gunDelayMs ? ` Gun delay ${gunDelayMs} ms.` : ""}`;
}

/** Where the gun's speaker stands, what that does to time zero, and the dialog that asks. */
export default function SpeakerPlace({ race, isAsking, setIsAsking }) {
  const { updateRace } = useApp().races;
  const gunDelayMs = useAppStore("settings", (state) => state.gunDelayMs);
  const isBusy = useAppStore("gun", ({ stage }) => stage !== "ready");
  const metres = race.speakerDistanceM;
  return (
    <>
      <Touch
        label={`${describePlace(metres)}. ${describeZero(metres, gunDelayMs)}`}
        disabled={isBusy}
        className="flex-row items-center gap-3 rounded-control bg-ink px-3 py-2"
        style={isBusy && { opacity: 1 }}
        onPress={() => setIsAsking(true)}
      >
        <Icon name="volume-high" />
        <View className="flex-1">
          <Label bold>{describePlace(metres)}</Label>
          <Label soft size="caption">
            {describeZero(metres, gunDelayMs)}
          </Label>
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touch>
      {isAsking && (
        <DistanceDialog
          title="Where is the speaker?"
          message="Sound takes 0.29 s over 100 m. Time zero is when it reaches the athletes."
          presets={PLACES}
          metres={metres}
          onChoose={(speakerDistanceM) => updateRace(race.id, { speakerDistanceM })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
