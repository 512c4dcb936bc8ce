import { ScrollView } from "react-native";
import { classNames } from "../../utils/classNames.js";
import Label from "../common/Label";
import { useInks } from "../common/Surface";
import Touch from "../common/Touch";

function NameChip({ label, entry, finish, onPress }) {
  const inks = useInks();
  const facts = [entry?.lane && `Lane ${entry.lane}`, entry?.name && entry.bib, entry?.status];
  const detail = finish ? `✓ ${finish.timeText}` : facts.filter(Boolean).join(" · ");
  return (
    <Touch
      label={[label, ...facts, finish && `has ${finish.timeText}`].filter(Boolean).join(", ")}
      className={classNames(
        "max-w-[32.4%] grow basis-[30%] items-center justify-center rounded-control px-1.5 py-1",
        finish ? "border border-muted" : inks.control,
      )}
      onPress={onPress}
    >
      <Label bold soft={Boolean(finish)} size="caption" numberOfLines={2} className="text-center">
        {label}
      </Label>
      {detail !== "" && (
        <Label soft size="caption" numberOfLines={1}>
          {detail}
        </Label>
      )}
    </Touch>
  );
}

/** A button for each athlete. One who has a mark among `marks` shows its time, and a second mark makes a lap. */
export default function NameChips({ athletes, marks, className, onChoose }) {
  const finishOf = new Map(marks.filter(({ role }) => role === "finish").map((mark) => [mark.entryId, mark]));
  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="always"
      className={classNames("grow-0", className)}
      contentContainerClassName="flex-row flex-wrap gap-1.5"
    >
      {athletes.map((athlete) => (
        <NameChip
          key={athlete.entry?.isTyped === false ? athlete.entry.id : athlete.label}
          {...athlete}
          finish={athlete.entry && finishOf.get(athlete.entry.id)}
          onPress={() => onChoose(athlete)}
        />
      ))}
    </ScrollView>
  );
}
