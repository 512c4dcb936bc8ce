import { FlatList } from "react-native";
import Button from "../common/Button";

const ALL = { id: null, name: "All races", eventLabel: "" };

export default function RaceFilter({ races, raceId, onChange }) {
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
      renderItem={({ item: { id, name, eventLabel } }) => (
        <Button
          role="radio"
          aria-checked={id === raceId}
          label={eventLabel ? `${name} · ${eventLabel}` : name}
          {...(id === raceId && { tone: "blue", icon: "checkmark" })}
          className="py-2"
          onPress={() => onChange(id)}
        />
      )}
    />
  );
}
