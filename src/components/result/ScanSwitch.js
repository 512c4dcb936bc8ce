import { View } from "react-native";
import { useApp } from "../common/appContext";
import Icon from "../common/Icon";
import Label from "../common/Label";
import Touch from "../common/Touch";

/** Names the picture that shows and the rate that it came from, and changes to the other unless there is a `refusal`. */
export default function ScanSwitch({ kind, capture, refusal, onChange }) {
  const { showToast } = useApp().toasts;
  const isFine = kind === "fine";
  const rate = `${Math.round(capture.fps)} fps`;
  const detail = isFine ? `from ${rate}` : capture.pending.includes("fine") ? "refining…" : rate;
  return (
    <Touch
      role="switch"
      aria-checked={isFine}
      label="Fine scan"
      className="flex-row items-center gap-1.5 rounded-control bg-slate px-2.5"
      onPress={() => (refusal ? showToast(refusal) : onChange(isFine ? "slit" : "fine"))}
    >
      <Icon name="swap-horizontal" size={18} />
      <View className="min-w-20">
        <Label bold size="caption" maxFontSizeMultiplier={1.3}>
          {isFine ? "Fine scan" : "Slit image"}
        </Label>
        <Label soft size="caption" maxFontSizeMultiplier={1.3}>
          {detail}
        </Label>
      </View>
    </Touch>
  );
}
