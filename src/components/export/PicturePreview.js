import { ActivityIndicator, Image, View } from "react-native";
import { colours } from "../../utils/theme.js";
import Button from "../common/Button";
import Label from "../common/Label";

/** The very file that will be saved or shared, or where its making stands. */
export default function PicturePreview({ uri, hasFailed, isWaiting, onRetry }) {
  if (uri) {
    return (
      <Image accessible aria-label="Preview of the picture" source={{ uri }} resizeMode="contain" style={{ flex: 1 }} />
    );
  }
  const progress = isWaiting ? "Waiting for the fine scan…" : "Making the picture…";
  return (
    <View aria-live="polite" className="flex-1 items-center justify-center gap-3 p-4">
      {!hasFailed && <ActivityIndicator size="large" color={colours.mist} />}
      <Label soft className="text-center">
        {hasFailed ? "The picture could not be made. If the phone is full, free some space." : progress}
      </Label>
      {hasFailed && <Button icon="refresh" label="Try again" onPress={onRetry} />}
    </View>
  );
}
