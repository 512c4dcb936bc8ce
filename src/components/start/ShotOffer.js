import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { readClip } from "../../capture/start/clipFiles.js";
import { firedAt } from "../../capture/start/picks.js";
import { clearStart, clipOfStart, listStarts } from "../../capture/start/starts.js";
import { files } from "../../device/files";
import { isHandStart } from "../../timing/format.js";
import { newestFirst } from "../../utils/records.js";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import Label from "../common/Label";
import Touch from "../common/Touch";
import { useLoaded } from "../common/useLoaded";
import { useTimeZero } from "./useTimeZero";

function describeShot({ previewTimeZero }, { id, startEpochMs }, pick, metres) {
  const sign = pick.kind === "frame" ? "Flash" : `Shot${metres === null ? "" : ` from ${metres} m`}`;
  const epochMs = firedAt(pick, metres ?? 0);
  const { nextHeatName } = previewTimeZero(id, { kind: pick.kind, epochMs, startSource: "startFrame" });
  if (nextHeatName) return `${sign}: it starts ${nextHeatName}`;
  if (startEpochMs === null || (pick.kind === "sound" && metres === null)) return `${sign} in the start clip`;
  const addedMs = startEpochMs - epochMs;
  return `${sign}: times ${addedMs < 0 ? "−" : "+"}${(Math.abs(addedMs) / 1000).toFixed(2)} s`;
}

function Offer({ race, clip, contents }) {
  const { races } = useApp();
  const navigation = useNavigation();
  const zero = useTimeZero(clip, contents);
  const pick = clearStart(clip, contents, race.startEpochMs);
  const doubt = listStarts(contents).length > 0 ? "The start clip has no clear shot" : "The start clip caught no shot";
  const text = pick ? describeShot(races, race, pick, zero.metres) : doubt;
  return (
    <View className="flex-row items-center gap-2 px-3 pt-2">
      <Touch
        label={`${text}. Open the start clip`}
        className="flex-1 justify-center"
        onPress={() => navigation.navigate("StartFinder", { clipId: clip.id })}
      >
        <Label size="caption">{text}</Label>
        <Label soft size="caption" className="underline">
          Open the start clip
        </Label>
      </Touch>
      {pick && <Button label="Use the shot" className="px-3 py-2" onPress={() => zero.apply(pick)} />}
      {zero.dialog}
    </View>
  );
}

/** Offers the shot in a race's start clip as time zero, or says that there is none, while no better start is set. */
export default function ShotOffer({ race }) {
  const isWanted = race.startEpochMs === null || isHandStart(race);
  const clip = useAppStore("startClips", ({ clips }) => {
    const own = newestFirst(clips).filter(({ raceId }) => raceId === race.id);
    return isWanted && clipOfStart(own, race.startEpochMs);
  });
  const { value: contents } = useLoaded(clip?.id, () => readClip(files, clip));
  return contents && <Offer race={race} clip={clip} contents={contents} />;
}
