import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { pillText } from "../../media/draw/marks.js";
import { colours } from "../../utils/theme.js";
import Label from "../common/Label";

const LOOK = { position: "absolute", maxWidth: "50%", borderRadius: 999, pointerEvents: "none" };

/** Native text, which unlike Skia's finds a font for any script. The legend says the same to a screen reader. */
export default function MarkPill({ mark, index, pills: { boxes, onMeasure }, isDragging }) {
  const position = useAnimatedStyle(() => {
    const box = boxes.get()[index];
    return {
      opacity: box?.width && !isDragging.get() ? 1 : 0,
      transform: [{ translateX: box?.x ?? 0 }, { translateY: box?.y ?? 0 }],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[LOOK, { backgroundColor: mark.colour }, position]}
      onLayout={({ nativeEvent: { layout } }) => onMeasure(mark.id, { width: layout.width, height: layout.height })}
    >
      <Label bold size="caption" colour={colours.ink} numberOfLines={1} className="px-2.5 py-1">
        {pillText(mark)}
      </Label>
    </Animated.View>
  );
}
