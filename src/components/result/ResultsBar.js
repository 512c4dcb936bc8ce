import { View } from "react-native";
import TimeZeroButton from "../capture/TimeZeroButton";
import { useGoToCapture } from "../capture/useGoToCapture";
import { useApp, useAppStore } from "../common/appContext";
import Icon from "../common/Icon";
import Label from "../common/Label";
import Touch from "../common/Touch";

function BarButton({ label, text = label, icon, ...props }) {
  return (
    <Touch label={label} className="flex-row items-center gap-0.5 px-1" {...props}>
      <Label bold size="caption" maxFontSizeMultiplier={1.2}>
        {text}
      </Label>
      <Icon name={icon} size={16} />
    </Touch>
  );
}

/** The head of the legend. Only the current race has a next heat: an old one's would take the camera from it. */
export default function ResultsBar({ race, isExpanded, onToggle }) {
  const { clock } = useApp().devices;
  const { openNextHeat } = useApp().races;
  const goToCapture = useGoToCapture();
  const isCurrent = useAppStore("races", (state) => state.currentId === race.id);

  function nextHeat() {
    openNextHeat(race.id, clock.now());
    goToCapture();
  }

  return (
    <View className="flex-row items-center justify-between gap-1 px-2">
      <BarButton
        label={isExpanded ? "Show fewer results" : "Show all results"}
        text="Results"
        icon={isExpanded ? "chevron-down" : "chevron-up"}
        onPress={onToggle}
      />
      <TimeZeroButton race={race} />
      {isCurrent && <BarButton label="Next heat" icon="play-skip-forward" onPress={nextHeat} />}
    </View>
  );
}
