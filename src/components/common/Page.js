import { ScrollView } from "react-native";
import Header from "./Header";
import Screen from "./Screen";
import { useSafePadding } from "./useSafePadding";

/** A screen with a header. Its children scroll in a centred column, unless `scrolls` is false. */
export default function Page({ title, actions, dark = false, scrolls = true, children }) {
  return (
    <Screen dark={dark} style={useSafePadding()}>
      {title && <Header title={title}>{actions}</Header>}
      {scrolls ? (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="w-full max-w-page gap-4 self-center p-4"
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </Screen>
  );
}
