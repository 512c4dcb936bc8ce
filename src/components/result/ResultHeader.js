import Shutter from "../capture/Shutter";
import { useAppStore } from "../common/appContext";
import Header from "../common/Header";
import IconButton from "../common/IconButton";
import ShareResultsButton from "../export/ShareResultsButton";

export default function ResultHeader({ race, showsMore, onToggleMore }) {
  const canRecord = useAppStore("camera", (state) => state.isOn);
  return (
    <Header title={race.name}>
      <ShareResultsButton race={race} />
      <IconButton
        label="More"
        aria-expanded={showsMore}
        icon={showsMore ? "close" : "ellipsis-horizontal"}
        tone={showsMore ? "blue" : undefined}
        onPress={onToggleMore}
      />
      {canRecord && <Shutter compact />}
    </Header>
  );
}
