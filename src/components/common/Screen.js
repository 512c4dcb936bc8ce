import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { View } from "react-native";
import { createStore, useStore } from "zustand";
import { classNames } from "../../utils/classNames.js";
import { OverlayContext } from "./overlay/Overlay";
import OverlayStack from "./overlay/OverlayStack";
import Surface from "./Surface";
import Toast from "./Toast";

/** The ground of every screen, edge to edge: paper, or black where it is `dark`. */
export default function Screen({ dark = false, className, children, ...props }) {
  const isFocused = useIsFocused();
  const [overlays] = useState(() => createStore(() => ({})));
  const isCovered = useStore(overlays, (open) => Object.keys(open).length > 0);
  return (
    <OverlayContext value={overlays}>
      {/* Unless it is kept, a view is flattened until it is hidden, and the change detaches its children, the camera among them. */}
      <View collapsable={false} aria-hidden={!isFocused} className="flex-1">
        <Surface
          dark={dark}
          collapsable={false}
          aria-hidden={isCovered}
          inert={isCovered}
          className={classNames("flex-1", dark ? "bg-black" : "bg-paper", className)}
          {...props}
        >
          {children}
        </Surface>
        <OverlayStack overlays={overlays} isFocused={isFocused} />
        {/* Each screen draws the toast itself, since iOS presents a modal screen above the app's root. */}
        {isFocused && <Toast />}
        {isFocused && <StatusBar style={dark ? "light" : "dark"} />}
      </View>
    </OverlayContext>
  );
}
