import { createContext, useContext, useId, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";

/** The store of the nearest Screen's overlays, `{ [id]: { onClose, children } }`, in the order of their opening. */
export const OverlayContext = createContext(null);

/**
 * Shows its children over the whole Screen that it is in; mount it to show it. `onClose` answers Back and Escape.
 * React Native's Modal will not do: on Android it is another window, which takes the timing keys, and on iOS no screen
 * can open while it shows. The children are drawn by the Screen, so they see no context from between it and here.
 */
export default function Overlay({ onClose, children }) {
  const overlays = useContext(OverlayContext);
  const id = useId();
  useLayoutEffect(() => overlays?.setState({ [id]: { onClose, children } }), [overlays, id, onClose, children]);
  useLayoutEffect(() => () => overlays?.setState(({ [id]: _closed, ...others }) => others, true), [overlays, id]);
  return !overlays && <View style={StyleSheet.absoluteFill}>{children}</View>;
}
