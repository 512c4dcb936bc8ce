import { useMemo, useState } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { firstUnnamed } from "../../meet/naming.js";
import { rankRace } from "../../meet/rankRace.js";
import { colours, markColour } from "../../utils/theme.js";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import Field from "../common/Field";
import IconButton from "../common/IconButton";
import Label from "../common/Label";
import Overlay from "../common/overlay/Overlay";
import Surface from "../common/Surface";
import { useSafePadding } from "../common/useSafePadding";
import NameChips from "./NameChips";
import { useAthletes } from "./useAthletes";

function Question({ mark, children }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="min-w-8 rounded-full px-2 py-1" style={{ backgroundColor: markColour(mark.colourIndex) }}>
        <Label bold colour={colours.ink} className="text-center">
          {mark.placeText}
        </Label>
      </View>
      <View className="flex-1">
        <Label bold role="heading" numberOfLines={1}>
          {mark.label || "Who is this?"}
        </Label>
        <Label soft size="caption" numberOfLines={1}>
          {mark.timeText}
        </Label>
      </View>
      {children}
    </View>
  );
}

/** Rides on the keyboard, and leaves the picture above it clear. */
function Typing({ onClose, children }) {
  const { paddingBottom } = useSafePadding();
  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, justifyContent: "flex-end" }}>
        <Surface className="rounded-t-card bg-paper" style={{ paddingBottom }}>
          <View className="w-full max-w-page gap-2 self-center p-3">{children}</View>
        </Surface>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** Asks who the mark `markId` is. After each answer `onMove` gets the next mark without a name, or null at the end. */
export default function NamingStrip({ race, markId, onMove }) {
  const { nameMark } = useApp().meet;
  const [typed, setTyped] = useState(null);
  const { athletes, exact, error } = useAthletes(race, typed ?? "");
  const { marks } = useMemo(() => rankRace(race), [race]);
  const mark = marks.find(({ id }) => id === markId);
  if (!mark) return null;

  function answer(athlete) {
    if (athlete || mark.label) nameMark(race.id, markId, athlete);
    setTyped((text) => text && "");
    onMove(firstUnnamed(marks, markId)?.id ?? null);
  }
  const submit = () => exact && answer(exact);
  const stopTyping = () => setTyped(null);

  return (
    <Surface dark className="gap-1.5 bg-ink px-3 pb-2 pt-1">
      <Question mark={mark}>
        {athletes.length > 0 && <Button stacked label="New name" className="px-2" onPress={() => setTyped("")} />}
        <Button stacked label={mark.label ? "No name" : "Skip"} className="px-2" onPress={() => answer(null)} />
        <IconButton label="Stop naming" icon="close" onPress={() => onMove(null)} />
      </Question>
      {athletes.length > 0 ? (
        <NameChips athletes={athletes} marks={marks} className="max-h-40" onChoose={answer} />
      ) : (
        <Button tone="blue" icon="create-outline" label="New name" onPress={() => setTyped("")} />
      )}
      {typed !== null && (
        <Typing onClose={stopTyping}>
          <Question mark={mark}>
            <Button tone="blue" label="Save name" disabled={!exact} className="px-3 py-2" onPress={submit} />
            <IconButton label="Stop typing" icon="close" onPress={stopTyping} />
          </Question>
          <Field
            autoFocus
            autoCapitalize="words"
            label="Bib or name"
            returnKeyType="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            value={typed}
            error={error}
            onChangeText={setTyped}
            onSubmitEditing={submit}
          />
          {exact && <NameChips athletes={athletes.slice(0, 3)} marks={marks} onChoose={answer} />}
        </Typing>
      )}
    </Surface>
  );
}
