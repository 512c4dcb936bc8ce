import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { eventUnderName } from "../../meet/wording.js";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import Pill from "../common/Pill";
import StartBadge from "../common/StartBadge";
import Stopwatch from "../common/Stopwatch";
import Surface from "../common/Surface";
import RaceDialog from "./RaceDialog";

const STATES = {
  idle: { icon: "ellipse-outline", text: "idle" },
  running: { icon: "play", text: "running", tone: "blue" },
  stopped: { icon: "stop", text: "stopped" },
};

export default function CurrentRace({ race }) {
  const { updateRace } = useApp().races;
  const navigation = useNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const { text, ...look } = STATES[race.state];
  const event = eventUnderName(race);
  return (
    <Surface dark className="gap-2 rounded-card bg-ink p-4">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Label size="heading">{race.name}</Label>
          {event !== "" && <Label soft>{event}</Label>}
        </View>
        <IconButton label="Rename race" icon="pencil" onPress={() => setIsRenaming(true)} />
      </View>
      <Stopwatch race={race} />
      <View className="mb-2 flex-row flex-wrap gap-2">
        <Pill {...look}>{text}</Pill>
        {race.state !== "idle" && <StartBadge race={race} />}
      </View>
      <Button tone="green" icon="videocam" label="Open Capture" onPress={() => navigation.navigate("Capture")} />
      {isRenaming && (
        <RaceDialog
          race={race}
          onSubmit={(fields) => updateRace(race.id, fields)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Surface>
  );
}
