import { Linking } from "react-native";

export const HOW_TO_ALLOW = "Switch on Camera for this app in the phone's Settings.";

export const openPermissionSettings = () => Linking.openSettings();
