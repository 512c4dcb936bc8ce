import { ActivityIndicator, View } from "react-native";
import { colours } from "../../utils/theme.js";
import Icon from "../common/Icon";
import Label from "../common/Label";

/** Stands where the picture will be, or would have been. */
export default function NoScan({ isLost }) {
  return (
    <View className="flex-1 items-center justify-center gap-3 p-6">
      {isLost ? (
        <>
          <Icon name="image-outline" size={40} />
          <Label role="alert" className="max-w-dialog text-center">
            This finish’s picture is missing or damaged. Its marks are kept in the results. To delete it, tap More.
          </Label>
        </>
      ) : (
        <ActivityIndicator aria-label="Opening the finish" size="large" color={colours.white} />
      )}
    </View>
  );
}
