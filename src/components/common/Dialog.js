import { BlurView } from "expo-blur";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { colours } from "../../utils/theme.js";
import Icon from "./Icon";
import Label from "./Label";
import Overlay from "./overlay/Overlay";
import Surface from "./Surface";
import { useSafePadding } from "./useSafePadding";

/**
 * The one dialog card; mount it to show it. Its children are its fields and full-width buttons. `tint` is a key of
 * `colours`. A touch outside does not close it, so typed text is not lost. `overCamera` leaves out the blur.
 */
export default function Dialog({ icon, tint = "blue", title, message, overCamera = false, onClose, children }) {
  const safePadding = useSafePadding();
  return (
    <Overlay onClose={onClose}>
      <View className={overCamera ? "flex-1 bg-scrim" : "flex-1 bg-black/40"} style={safePadding}>
        {!overCamera && <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />}
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center p-4"
          >
            <Surface className="w-full max-w-dialog gap-3 rounded-card border border-white bg-paper/95 p-5">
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
            </Surface>
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </Overlay>
  );
}
