import { useState } from "react";
import { View } from "react-native";
import { rankMarks } from "../../timing/results.js";
import { MARK_LABEL, readText } from "../../utils/typed.js";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import Field from "../common/Field";
import SwitchRow from "../common/SwitchRow";

const SOURCES = { fine: "the fine scan", slit: "the slit image" };

/** Names the editor's opened mark. However it is left, short of Remove, what was typed is kept. */
export default function MarkDialog({ race, editor }) {
  const { id, isNew } = editor.opened;
  const [mark] = useState(() => rankMarks(race.marks, race).find((row) => row.id === id));
  const [text, setText] = useState(mark.label);
  const [counts, setCounts] = useState(mark.counts);
  const { value: label, error } = readText(text, MARK_LABEL);

  function save() {
    if (error) return;
    if (label !== mark.label || counts !== mark.counts) editor.edit(mark, { label, counts });
    editor.close();
  }
  function move() {
    save();
    editor.startMove(mark);
  }
  function remove() {
    editor.close();
    editor.remove(mark);
  }

  return (
    <Dialog icon="flag" title={mark.timeText} message={`Read from ${SOURCES[mark.readFrom]}.`} onClose={save}>
      <Field
        autoFocus={isNew}
        label="Bib or name (optional)"
        autoCapitalize="words"
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      {!isNew && (
        <SwitchRow label="Counts" hint="Off for a lap or a disqualification." value={counts} onChange={setCounts} />
      )}
      <Button tone="blue" label="Done" disabled={Boolean(error)} onPress={save} />
      <View className="flex-row gap-3">
        {!isNew && (
          <Button label="Move mark" text="Move" disabled={Boolean(error)} className="flex-1 px-2" onPress={move} />
        )}
        <Button label="Remove mark" text="Remove" className="flex-1 px-2" onPress={remove} />
      </View>
    </Dialog>
  );
}
