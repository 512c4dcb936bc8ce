import Shutter from "../../capture/Shutter";
import { useAppStore } from "../../common/appContext";
import Button from "../../common/Button";
import Header from "../../common/Header";
import IconButton from "../../common/IconButton";

/** Next heat waits here, quietly, until it is the main action. */
export default function ResultHeader({ race, onNextHeat, showsMore, onToggleMore }) {
  const canRecord = useAppStore("camera", (state) => state.isOn);
  return (
    <Header title={race.name}>
      {onNextHeat && (
        <Button
          stacked
          tone="quiet"
          label="Next heat"
          icon="play-skip-forward-outline"
          className="py-0"
          onPress={onNextHeat}
        />
      )}
      <IconButton
        label="More"
        aria-expanded={showsMore}
        icon={showsMore ? "close" : "ellipsis-horizontal"}
        className={showsMore && "bg-slate"}
        onPress={onToggleMore}
      />
      {canRecord && <Shutter compact />}
    </Header>
  );
}
