import { useNavigation } from "@react-navigation/native";

/**
 * Returns a function that closes whatever lies over Capture. Where Capture is not open it goes straight above Home,
 * since iOS shows any screen that follows a modal one as a sheet.
 */
export function useGoToCapture() {
  const navigation = useNavigation();
  return () => {
    const { routes } = navigation.getState();
    if (routes.some(({ name }) => name === "Capture")) navigation.popTo("Capture");
    else navigation.reset({ index: 1, routes: [routes[0], { name: "Capture" }] });
  };
}
