import { useState } from "react";
import { rankRace } from "../../meet/rankRace.js";
import { parseStopwatchTime } from "../../meet/typedResults.js";
import { describeStart } from "../../timing/format.js";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import Choice from "../common/Choice";
import Dialog from "../common/Dialog";
import Field from "../common/Field";
import Hint from "../common/Hint";

/** A stopwatch is held on the front of the field. */
const MOST_OFFERED = 12;

export function StopwatchButton({ race, onPress }) {
  const hasFinisher = race.marks.some(({ counts }) => counts);
  return hasFinisher && <Button icon="stopwatch-outline" label="Use a stopwatch time" onPress={onPress} />;
}

/** For a start that was missed: one athlete's typed time gives everyone else's. */
export default function StopwatchZero({ race, onDone, onCancel }) {
  const { zeroFromStopwatch } = useApp().meet;
  const finishes = rankRace(race)
    .marks.filter(({ counts, role }) => counts && role !== "split")
    .slice(0, MOST_OFFERED);
  const [markId, setMarkId] = useState(finishes[0].id);
  const [typed, setTyped] = useState("");
  const [error, setError] = useState();

  function submit() {
    const time = parseStopwatchTime(typed);
    setError(time.error);
    if (time.error) return;
    onDone();
    zeroFromStopwatch(
      race.id,
      finishes.find(({ id }) => id === markId),
      time.value,
    );
  }

  const options = finishes.map(({ id, label }, index) => ({
    value: id,
    label: label ? `${index + 1}. ${label}` : `Place ${index + 1}`,
  }));
  const replaced = race.startEpochMs === null ? "" : ` This replaces the ${describeStart(race)}.`;
  return (
    <Dialog icon="stopwatch" title="Time zero from a stopwatch" onClose={onCancel}>
      <Choice label="Who was timed?" options={options} value={markId} onChange={setMarkId} />
      <Field
        label="Stopwatch time"
        placeholder="12.4 or 2:05.3"
        keyboardType="numbers-and-punctuation"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Hint text={`The others follow from their gaps, as hand times.${replaced}`} />
      <Button tone="blue" label="Set time zero" onPress={submit} />
      <Button label="Cancel" onPress={onCancel} />
    </Dialog>
  );
}
