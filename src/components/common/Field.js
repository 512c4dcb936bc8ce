import { TextInput, View } from "react-native";
import { classNames } from "../../utils/classNames.js";
import { colours, fonts, textSizes } from "../../utils/theme.js";
import Label from "./Label";
import { useScale } from "./useScale";

/** A labelled text input with its error beside it, for a light ground. Other props go to the input. */
export default function Field({ label, error, ...props }) {
  return (
    <View className="gap-1">
      <Label bold size="caption" soft>
        {label}
      </Label>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={colours.muted}
        className={classNames(
          "min-h-touch rounded-control border bg-white p-3",
          error ? "border-red-deep" : "border-muted",
        )}
        style={{ color: colours.ink, fontFamily: fonts.regular, fontSize: textSizes.body * useScale() }}
        {...props}
      />
      {error && (
        <Label role="alert" size="caption" colour={colours["red-deep"]}>
          {error}
        </Label>
      )}
    </View>
  );
}
