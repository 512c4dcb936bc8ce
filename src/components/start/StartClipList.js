import { useNavigation } from "@react-navigation/native";
import { formatClockTime } from "../../timing/format.js";
import { newestFirst } from "../../utils/records.js";
import { useAppStore } from "../common/appContext";
import Button from "../common/Button";

/** One button for each of the race's start clips. `onOpen` is called before Start-finder opens. */
export default function StartClipList({ race, onOpen }) {
  const navigation = useNavigation();
  const clips = useAppStore("startClips", (state) => state.clips);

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
