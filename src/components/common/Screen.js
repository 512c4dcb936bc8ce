import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { classNames } from "../../utils/classNames.js";
import Surface from "./Surface";
import Toast from "./Toast";

/** The ground of every screen, edge to edge: paper, or black where it is `dark`. */
export default function Screen({ dark = false, className, children, ...props }) {
  const isFocused = useIsFocused();
  return (
    <Surface
      dark={dark}
      // Otherwise this view is flattened until it is hidden, and the change detaches its children, the camera among them.
      collapsable={false}
      aria-hidden={!isFocused}
      className={classNames("flex-1", dark ? "bg-black" : "bg-paper", className)}
      {...props}
    >
      {children}
      {/* Each screen draws the toast itself, since iOS presents a modal screen above the app's root. */}
      {isFocused && <Toast />}
      {isFocused && <StatusBar style={dark ? "light" : "dark"} />}
    </Surface>
  );
}
