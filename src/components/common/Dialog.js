import { BlurView } from "expo-blur";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { classNames } from "../../utils/classNames.js";
import { colours } from "../../utils/theme.js";
import Icon from "./Icon";
import Label from "./Label";
import Overlay from "./overlay/Overlay";
import Surface from "./Surface";
import { useSafePadding } from "./useSafePadding";

/**
 * The one dialog card; mount it to show it. Its children are its fields and full-width buttons. `tint` is a key of
 * `colours`. A touch outside does not close it, so typed text is not lost. `overCamera` leaves out the blur, and `low`
 * makes it a short card at the foot of the screen, which leaves the picture above it clear.
 */
export default function Dialog({ icon, tint = "blue", title, message, overCamera, low, onClose, children }) {
  const safePadding = useSafePadding();
  return (
    <Overlay onClose={onClose}>
      <View className={classNames("flex-1", !low && (overCamera ? "bg-scrim" : "bg-black/40"))} style={safePadding}>
        {!overCamera && !low && <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill} />}
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={classNames("grow items-center", low ? "justify-end p-2" : "justify-center p-4")}
          >
            <Surface
              className={classNames(
                "w-full max-w-dialog rounded-card border border-white",
                low ? "gap-2 bg-paper p-3" : "gap-3 bg-paper/95 p-5",
              )}
            >
              {!low && (
                <View className="self-center rounded-full p-3" style={{ backgroundColor: `${colours[tint]}22` }}>
                  <Icon name={icon} size={30} colour={colours[tint]} />
                </View>
              )}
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
