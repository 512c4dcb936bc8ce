import { FlatList, View } from "react-native";
import { classNames } from "../../utils/classNames.js";

/**
 * A long list of white cards, drawn only near the screen. Each of `groups` is `{ key, head, rows }`, where `head` is a
 * function that draws the card's top, and `renderRow` draws the rest. Other props go to the list.
 */
export default function Sheet({ groups, renderRow, ...props }) {
  const lines = groups.flatMap(({ key, head, rows }) => [
    { key, head, isLast: rows.length === 0 },
    ...rows.map((row, index) => ({ key: `${key} ${index}`, row, isLast: index === rows.length - 1 })),
  ]);
  return (
    <FlatList
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      data={lines}
      initialNumToRender={16}
      windowSize={7}
      contentContainerClassName="w-full max-w-page self-center px-4 pb-4"
      renderItem={({ item: { head, row, isLast } }) => (
        <View
          className={classNames(
            "bg-white px-3 py-2",
            head ? "mt-3 rounded-t-card" : "border-t border-paper",
            isLast && "rounded-b-card",
          )}
        >
          {head ? head() : renderRow(row)}
        </View>
      )}
      {...props}
    />
  );
}
