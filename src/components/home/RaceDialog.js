import { useState } from "react";
import { EVENT_LABEL, RACE_NAME, readText } from "../../utils/typed.js";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import Field from "../common/Field";

/** Asks for a race's name and event: of a new race, or of `race` to rename it. */
export default function RaceDialog({ race, onSubmit, onClose }) {
  const [name, setName] = useState(race?.name ?? "");
  const [eventLabel, setEventLabel] = useState(race?.eventLabel ?? "");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const readName = readText(name, RACE_NAME);
  const readEvent = readText(eventLabel, EVENT_LABEL);

  function submit() {
    setWasSubmitted(true);
    if (readName.error || readEvent.error) return;
    onClose();
    onSubmit({ name: readName.value, eventLabel: readEvent.value });
  }

  return (
    <Dialog icon="flag" title={race ? "Rename race" : "New race"} onClose={onClose}>
      <Field
        autoFocus
        label="Race name"
        placeholder="Heat 1"
        value={name}
        error={wasSubmitted || name.trim() ? readName.error : undefined}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <Field
        label="Event (optional)"
        placeholder="100 m"
        value={eventLabel}
        error={readEvent.error}
        onChangeText={setEventLabel}
        onSubmitEditing={submit}
      />
      <Button tone="blue" label={race ? "Save name" : "Create race"} onPress={submit} />
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
