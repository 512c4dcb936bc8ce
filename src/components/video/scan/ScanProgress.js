import { View } from "react-native";
import Button from "../../common/Button";
import Dialog from "../../common/Dialog";
import ProblemDialog from "./ProblemDialog";

/** Shows how the `task` of `useScanTask` is going, or why it failed. */
export default function ScanProgress({ task: { percent, problem, dismiss } }) {
  if (problem) return <ProblemDialog title="The video was not scanned" problem={problem} onClose={dismiss} />;
  if (percent === null) return null;
  return (
    <Dialog icon="scan" tint="violet" title={`Scanning, ${percent}%`} message="Keep the app open." onClose={dismiss}>
      <View
        role="progressbar"
        aria-label="Scanning"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-line"
      >
        <View className="h-2 bg-violet" style={{ width: `${percent}%` }} />
      </View>
      <Button label="Cancel" onPress={dismiss} />
    </Dialog>
  );
}
