import { useNavigation } from "@react-navigation/native";
import { newestFirst } from "../../state/raceStore";
import { useStartClipStore } from "../../state/startClipStore";
import { formatClockTime } from "../../timing/format.js";
import Button from "../common/Button";

/** One button for each of the race's start clips. `onOpen` is called before Start-finder opens. */
export default function StartClipList({ race, onOpen }) {
  const navigation = useNavigation();
  const clips = useStartClipStore((state) => state.clips);

  function open(clipId) {
    onOpen();
    navigation.navigate("StartFinder", { clipId });
  }

  return newestFirst(clips)
    .filter(({ raceId }) => raceId === race.id)
    .map(({ id, fromMs }) => (
      <Button
        key={id}
        tone="violet"
        icon="film"
        label={`Start clip at ${formatClockTime(fromMs)}`}
        onPress={() => open(id)}
      />
    ));
}
