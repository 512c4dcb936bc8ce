import { View } from "react-native";
import { labelOf } from "../../meet/entries.js";
import { nameOfHeat } from "../../meet/nextHeat.js";
import Label from "../common/Label";
import Sheet from "./Sheet";
import SheetRow from "./SheetRow";

const renderEntry = (entry) => (
  <SheetRow lead={entry.lane} label={labelOf(entry)} details={[entry.club]} figure={entry.name && entry.bib} />
);

/** A start list's heats. `renderAction(index, name)` may put a control beside each. Other props go to the Sheet. */
export default function HeatsSheet({ heats, renderAction, ...props }) {
  const groups = heats.map((heat, index) => ({
    key: String(index),
    rows: heat.entries,
    head: () => (
      <View className="min-h-9 flex-row items-center gap-2">
        <Label bold role="heading" className="flex-1">
          {nameOfHeat(heat)}
        </Label>
        {renderAction?.(index, nameOfHeat(heat))}
      </View>
    ),
  }));
  return <Sheet groups={groups} renderRow={renderEntry} {...props} />;
}
