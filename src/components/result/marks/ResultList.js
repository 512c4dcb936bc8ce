import { useEffect, useRef } from "react";
import { FlatList, View } from "react-native";
import { formatInstant } from "../../../timing/format.js";
import { clamp } from "../../../utils/clamp.js";
import { classNames } from "../../../utils/classNames.js";
import { colours, markColour, sizes } from "../../../utils/theme.js";
import Label from "../../common/Label";
import Touch from "../../common/Touch";
import { useScale } from "../../common/useScale";
import { useSize } from "../../common/useSize";

export const COLUMNS = 2;
const TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 };

function Cell({ label, disc, discStyle, discInk, time, gap, isSoft, name, note, isWarning, isChosen, onPress }) {
  const [, hundredths, thousandths] = time.match(/^(.*?)( \(.*)?$/);
  return (
    <Touch
      label={label}
      aria-selected={isChosen}
      className={classNames("w-1/2 flex-row items-center gap-1.5 rounded-control px-1.5", isChosen && "bg-slate")}
      onPress={onPress}
    >
      <View className="h-8 min-w-8 items-center justify-center rounded-full px-1" style={discStyle}>
        <Label bold {...TEXT} size={disc.length > 2 ? "caption" : "body"} colour={discInk}>
          {disc}
        </Label>
      </View>
      <View className="flex-1">
        <Label bold soft={isSoft} {...TEXT}>
          {hundredths || name}
          <Label soft size="caption" {...TEXT}>
            {thousandths ?? (gap && `  ${gap}`)}
          </Label>
        </Label>
        <View className="flex-row gap-1">
          {Boolean(hundredths && name) && (
            <Label size="caption" {...TEXT} className="shrink">
              {name}
            </Label>
          )}
          <Label soft size="caption" {...TEXT} colour={isWarning ? colours.orange : undefined} className="flex-1">
            {note}
          </Label>
        </View>
      </View>
    </Touch>
  );
}

/** A row of `rankRace`. */
function describeResult({ place, placeText, label, timeText, gapText, note, colourIndex, role }) {
  const placeSaid = place ? `Place ${place}` : placeText === "–" ? "No place" : placeText;
  return {
    label: [placeSaid, label, timeText, gapText, note].filter(Boolean).join(", "),
    disc: placeText,
    discStyle: { backgroundColor: role === "absent" ? colours.mist : markColour(colourIndex) },
    discInk: colours.ink,
    time: timeText,
    gap: label && gapText,
    name: label,
    note: note || (label ? "" : gapText),
    isWarning: Boolean(note),
  };
}

/** An athlete who has no mark yet. */
function describeFinding({ epochMs, isSure }, startEpochMs) {
  const [time, colour] = [formatInstant(epochMs, startEpochMs), isSure ? colours.green : colours.orange];
  const note = isSure ? "suggested" : "to check";
  return {
    label: `${isSure ? "Suggested" : "To check"}, ${time}`,
    disc: isSure ? "" : "?",
    discStyle: { borderWidth: 2, borderColor: colour },
    discInk: colour,
    time,
    isSoft: true,
    note,
    isWarning: !isSure,
  };
}

/** The legend: the race in finish order, with the athletes who have no mark yet. It keeps the one at `cursor` in sight. */
export default function ResultList({ items, startEpochMs, cursor, onChoose }) {
  const list = useRef(null);
  const rowHeight = sizes.touch * useScale();
  const chosen = items.findIndex(({ epochMs, y }) => epochMs === cursor.epochMs && y === cursor.y);
  const [{ height }, onLayout] = useSize({ width: 0, height: Infinity });
  const offset = useRef(0);
  useEffect(() => {
    if (chosen < 0) return;
    const top = Math.floor(chosen / COLUMNS) * rowHeight;
    const wholeRows = Math.max(Math.floor(height / rowHeight + 0.1), 1);
    const nearest = clamp(offset.current, top - (wholeRows - 1) * rowHeight, top);
    if (nearest !== offset.current) list.current.scrollToOffset({ offset: nearest, animated: false });
  }, [chosen, height, rowHeight]);

  return (
    <FlatList
      ref={list}
      aria-label="Results"
      indicatorStyle="white"
      contentContainerClassName="px-1"
      data={items}
      extraData={chosen}
      numColumns={COLUMNS}
      windowSize={5}
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
      keyExtractor={(item) => item.id ?? `${item.epochMs} ${item.y}`}
      renderItem={({ item, index }) => (
        <Cell
          {...(item.id ? describeResult(item) : describeFinding(item, startEpochMs))}
          isChosen={index === chosen}
          onPress={() => item.role !== "absent" && onChoose(item)}
        />
      )}
    />
  );
}
