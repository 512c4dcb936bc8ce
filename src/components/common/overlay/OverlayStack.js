import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { onDismiss } from "./onDismiss";

function Layer({ isOnTop, onClose, children }) {
  const close = useEffectEvent(() => onClose?.());
  useEffect(() => (isOnTop ? onDismiss(close) : undefined), [isOnTop]);
  return (
    <View role="dialog" aria-modal={isOnTop || undefined} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/** Draws a Screen's `overlays`. */
export default function OverlayStack({ overlays, isFocused }) {
  const open = Object.entries(useStore(overlays));
  return (
    open.length > 0 && (
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {open.map(([id, overlay], index) => (
          <Layer key={id} isOnTop={isFocused && index === open.length - 1} {...overlay} />
        ))}
      </View>
    )
  );
}
