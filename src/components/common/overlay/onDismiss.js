import { BackHandler } from "react-native";

/** Gives Android's Back to `close`, ahead of the screen and the navigator, until the returned function is called. */
export function onDismiss(close) {
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    close();
    return true;
  });
  return () => subscription.remove();
}
