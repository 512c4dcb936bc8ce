import { View } from "react-native";
import { markColour } from "../../utils/theme.js";
import Icon from "../common/Icon";
import Label from "../common/Label";
import Surface from "../common/Surface";

const RUNNERS_AT = ["32%", "18%", "38%"];

/** The finish from above: lanes, the line, and the phone on the line's extension. */
export default function AimDiagram() {
  return (
    <Surface
      dark
      accessible
      role="img"
      aria-label="The phone stands beside the track, in line with the finish"
      className="items-center rounded-control bg-ink py-3"
    >
      <View className="self-stretch border-b border-muted">
        {RUNNERS_AT.map((left, lane) => (
          <View
            key={lane}
            className="flex-row items-center border-t border-muted bg-slate"
            style={{ paddingLeft: left }}
          >
            <Icon name="walk" size={26} colour={markColour(lane)} />
          </View>
        ))}
        <View className="absolute inset-y-0 w-1 self-center bg-white" />
      </View>
      <View className="h-8 w-0.5 bg-red" />
      <Icon name="phone-portrait" size={30} />
      <Label size="caption">You: 5 m or more from the first lane</Label>
    </Surface>
  );
}
