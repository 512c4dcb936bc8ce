import { FlatList, View } from "react-native";
import { classNames } from "../../utils/classNames.js";
import Icon from "../common/Icon";
import Label from "../common/Label";
import RaceName from "../common/RaceName";
import { useInks } from "../common/Surface";
import { TONES } from "../common/tones";
import Touch from "../common/Touch";

const ALL = { id: null, name: "All races" };

function Chip({ name, subtitle, isChosen, onPress }) {
  const inks = useInks();
  const { fill, text: colour } = isChosen ? TONES.blue : { fill: inks.control, text: inks.strong };
  return (
    <Touch
      role="radio"
      aria-checked={isChosen}
      label={subtitle ? `${name} · ${subtitle}` : name}
      className={classNames("max-w-64 flex-row items-center gap-2 rounded-control px-3 py-1", fill)}
      onPress={onPress}
    >
      {isChosen && <Icon name="checkmark" size={20} colour={colour} />}
      <View className="shrink">
        <RaceName bold colour={colour} name={name} />
        {Boolean(subtitle) && (
          <Label size="caption" colour={colour} numberOfLines={2}>
            {subtitle}
          </Label>
        )}
      </View>
    </Touch>
  );
}

/** `subtitles` is from `subtitlesOf`. */
export default function RaceFilter({ races, subtitles, raceId, onChange }) {
  return (
    <FlatList
      horizontal
      data={[ALL, ...races]}
      extraData={raceId}
      keyExtractor={({ id }) => `${id}`}
      initialNumToRender={6}
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-1"
      renderItem={({ item: { id, name } }) => (
        <Chip name={name} subtitle={subtitles[id]} isChosen={id === raceId} onPress={() => onChange(id)} />
      )}
    />
  );
}
