import { useState } from "react";
import { View } from "react-native";
import { labelOf, STATUSES } from "../../meet/entries.js";
import { isSameName } from "../../meet/naming.js";
import { parseWind } from "../../meet/typedResults.js";
import { formatWind } from "../../timing/format.js";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import Field from "../common/Field";
import Label from "../common/Label";
import StopwatchZero, { StopwatchButton } from "./StopwatchZero";
import { useAthletes } from "./useAthletes";

function StatusRow({ label, entry, onChange }) {
  return (
    <View className="flex-row items-center gap-1">
      <Label numberOfLines={2} className="flex-1">
        {label}
      </Label>
      {STATUSES.map((status) => (
        <Button
          key={status}
          stacked
          role="checkbox"
          aria-checked={entry?.status === status}
          label={`${status} for ${label}`}
          text={status}
          tone={entry?.status === status ? "orange" : undefined}
          onPress={() => onChange(entry?.status === status ? null : status)}
        />
      ))}
    </View>
  );
}

function Statuses({ race }) {
  const { setStatus } = useApp().meet;
  const [typed, setTyped] = useState("");
  const { athletes, exact, error } = useAthletes(race, typed);
  const found = exact?.entry ? { ...exact, label: labelOf(exact.entry) } : exact;
  // A status is most often for someone who has no mark.
  const hasMark = ({ entry }) => race.marks.some(({ entryId }) => entryId === entry.id);
  const rows = found
    ? [found, ...athletes.filter(({ label }) => !isSameName(label, found.label))]
    : athletes.filter(({ entry }) => entry).sort((a, b) => hasMark(a) - hasMark(b));
  return (
    <View className="gap-1.5">
      <Field
        label="Find or add an athlete"
        autoCapitalize="words"
        value={typed}
        error={error}
        onChangeText={setTyped}
      />
      {rows.map((athlete, index) => (
        <StatusRow key={index} {...athlete} onChange={(status) => setStatus(race.id, athlete, status)} />
      ))}
    </View>
  );
}

/** A heat's wind, its DNS, DNF and DQ, and a time zero from a stopwatch. */
export default function HeatDialog({ race, onClose }) {
  const { updateRace } = useApp().races;
  const [typedWind, setTypedWind] = useState(race.wind === null ? "" : formatWind(race.wind));
  const [windError, setWindError] = useState();
  const [isZeroing, setIsZeroing] = useState(false);

  function saveWindThen(next) {
    const { value, error } = parseWind(typedWind);
    setWindError(error);
    if (error) return;
    if (value !== race.wind) updateRace(race.id, { wind: value });
    next();
  }
  const finish = () => saveWindThen(onClose);
  const windAndDone = (
    <View className="flex-row items-end gap-3">
      <View className="flex-1">
        <Field
          label="Wind (m/s)"
          placeholder="+1.2"
          keyboardType="numbers-and-punctuation"
          value={typedWind}
          error={windError}
          onChangeText={setTypedWind}
          onSubmitEditing={finish}
        />
      </View>
      <Button tone="blue" label="Done" className="px-8" onPress={finish} />
    </View>
  );

  if (isZeroing) return <StopwatchZero race={race} onDone={onClose} onCancel={() => setIsZeroing(false)} />;
  return (
    <Dialog icon="list" title={race.name} footer={windAndDone} onClose={finish}>
      <Statuses race={race} />
      <StopwatchButton race={race} onPress={() => saveWindThen(() => setIsZeroing(true))} />
    </Dialog>
  );
}
