import { View } from "react-native";
import { lifObstacle } from "../../meet/resultsLif.js";
import { counted } from "../../utils/counted.js";
import { useApp } from "../common/appContext";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import Hint from "../common/Hint";

function Way({ hint, ...button }) {
  return (
    <View className="gap-1">
      <Button {...button} />
      <Hint text={hint} />
    </View>
  );
}

/** Sends the results of `races` as text or CSV, and those of a single heat as LIF. */
export default function ShareResultsDialog({ races, onClose }) {
  const { shareText, shareCsv, shareLif } = useApp().meet;
  const heat = races.length === 1 ? races[0] : null;
  const obstacle = heat ? lifObstacle(heat) : "A LIF holds one heat. Share it from that heat's own button.";
  return (
    <Dialog
      icon="share-social"
      title="Share results"
      message={heat?.name ?? counted(races.length, "heat")}
      onClose={onClose}
    >
      <Way tone="blue" icon="chatbubble-outline" label="As text" onPress={() => shareText(races)} />
      <Way icon="grid-outline" label="As CSV" hint="For a spreadsheet." onPress={() => shareCsv(races)} />
      <Way
        icon="document-outline"
        label="As LIF"
        hint={obstacle ?? "For meet software, such as Hy-Tek and Athletic.net."}
        disabled={obstacle !== null}
        onPress={() => shareLif(heat)}
      />
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
}
