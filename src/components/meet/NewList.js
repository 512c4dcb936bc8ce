import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { squadOf } from "../../meet/naming.js";
import { previewStartList } from "../../meet/readStartList.js";
import { counted } from "../../utils/counted.js";
import { colours } from "../../utils/theme.js";
import { useApp, useAppStore } from "../common/appContext";
import Button from "../common/Button";
import Field from "../common/Field";
import Hint from "../common/Hint";
import Label from "../common/Label";
import ColumnChoices from "./ColumnChoices";
import HeatsSheet from "./HeatsSheet";
import RememberedNames from "./RememberedNames";

const FORMATS =
  "Cells copied from a spreadsheet, a CSV or a FinishLynx EVT, with event, heat, lane, bib, name and club as you have them. For a training squad, one name on each line.";

function describeList(heats) {
  const entries = heats.reduce((sum, heat) => sum + heat.entries.length, 0);
  return squadOf(heats)
    ? counted(entries, "name")
    : `${counted(heats.length, "heat")}, ${counted(entries, "entry", "entries")}`;
}

/** Takes a pasted or opened list, and shows how it reads before anything is added. */
export default function NewList({ onDone }) {
  const { pasteList, openListFile, chooseColumns, adoptList } = useApp().meet;
  const draft = useAppStore("meet", (state) => state.draft);
  const read = useDeferredValue(draft);
  const { heats, columns, error } = useMemo(
    () => (read.text === "" ? {} : previewStartList(read.text, read.choice)),
    [read],
  );
  const [wantsColumns, setWantsColumns] = useState(false);
  const problem = draft.error ?? error;
  const showsColumns = columns && Boolean(error || read.choice || wantsColumns);

  function adopt() {
    adoptList(heats);
    onDone();
  }

  const form = (
    <View className="gap-3 pt-2">
      {draft.fileName === null ? (
        <Field
          multiline
          rows={4}
          textAlignVertical="top"
          label="Paste a start list"
          autoCapitalize="words"
          value={draft.text}
          onChangeText={pasteList}
        />
      ) : (
        <Button icon="close" label={`Close ${draft.fileName}`} onPress={() => pasteList("")} />
      )}
      {draft.text === "" && <Hint text={FORMATS} />}
      <Button icon="folder-open-outline" label="Open a file" onPress={openListFile} />
      {problem && (
        <Label role="alert" bold colour={colours["red-deep"]}>
          {problem}
        </Label>
      )}
      {showsColumns && <ColumnChoices columns={columns} onChange={chooseColumns} />}
      {heats && (
        <View className="flex-row items-center gap-2">
          <Label role="heading" size="heading" className="flex-1">
            {describeList(heats)}
          </Label>
          {columns && !showsColumns && (
            <Button label="Columns" className="py-2" onPress={() => setWantsColumns(true)} />
          )}
        </View>
      )}
    </View>
  );
  return (
    <>
      <HeatsSheet
        heats={heats ?? []}
        ListHeaderComponent={form}
        ListFooterComponent={draft.text === "" ? <RememberedNames /> : null}
      />
      {heats && (
        <View className="w-full max-w-page self-center px-4 py-2">
          <Button
            tone="blue"
            label={squadOf(heats) ? "Remember these names" : "Use this list"}
            disabled={read !== draft}
            onPress={adopt}
          />
        </View>
      )}
    </>
  );
}
