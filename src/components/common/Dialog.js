import { BlurView } from "expo-blur";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { colours } from "../../utils/theme.js";
import Icon from "./Icon";
import Label from "./Label";
import Overlay from "./overlay/Overlay";
import Surface from "./Surface";
import { useSafePadding } from "./useSafePadding";

/**
 * The one dialog card; mount it to show it. Its children are its fields and full-width buttons, and scroll above a
 * `footer` that stays in view. `tint` is a key of `colours`. A touch outside does not close it, so typed text is not
 * lost. `overCamera` leaves out the blur.
 */
export default function Dialog({ icon, tint = "blue", title, message, overCamera = false, footer, onClose, children }) {
  const safePadding = useSafePadding();
  return (
    <Overlay onClose={onClose}>
      <View className={overCamera ? "flex-1 bg-scrim" : "flex-1 bg-black/40"} style={safePadding}>
        {!overCamera && <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />}
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1 items-center justify-center p-4">
            <Surface className="w-full max-w-dialog shrink overflow-hidden rounded-card border border-white bg-paper/95">
              <ScrollView keyboardShouldPersistTaps="handled" className="grow-0" contentContainerClassName="gap-3 p-5">
                <View className="self-center rounded-full p-3" style={{ backgroundColor: `${colours[tint]}22` }}>
                  <Icon name={icon} size={30} colour={colours[tint]} />
                </View>
                <Label role="heading" size="heading" className="text-center">
                  {title}
                </Label>
                {message && (
                  <Label soft className="text-center">
                    {message}
                  </Label>
                )}
                {children}
              </ScrollView>
              {footer && <View className="border-t border-line px-5 py-3">{footer}</View>}
            </Surface>
          </View>
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}
