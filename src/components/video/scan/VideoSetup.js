import { useState } from "react";
import { View } from "react-native";
import { formatRaceTime } from "../../../timing/format.js";
import { useApp } from "../../common/appContext";
import Button from "../../common/Button";
import Label from "../../common/Label";
import ExactFrame from "./ExactFrame";
import FrameScrubber from "./FrameScrubber";
import GuidedFrame from "./GuidedFrame";
import ScanProgress from "./ScanProgress";
import SlowdownDialog from "./SlowdownDialog";
import StartDialog from "./StartDialog";
import { useScanTask } from "./useScanTask";

/** Sets the guide, the stretch and the start on the `opened` video, and scans it. */
export default function VideoSetup({ opened: { uri, footage }, onScanned }) {
  const { scanVideo } = useApp().videoImport;
  const { times, track, mayBeSlowed } = footage;
  const last = times.length - 1;
  const [choice, setChoice] = useState({ guideX: 0.5, fromIndex: 0, toIndex: last, start: null });
  const [index, setIndex] = useState(0);
  const [asking, setAsking] = useState(null);
  const task = useScanTask();
  const { fromIndex, toIndex, start } = choice;
  const format = (fileMs) => formatRaceTime(fileMs - times[0]);
  const change = (changes) => setChoice((before) => ({ ...before, ...changes }));
  const scan = (slowdown) => task.run((control) => scanVideo({ ...choice, slowdown }, control), onScanned);
  const closeDialog = () => setAsking(null);

  return (
    <View className="w-full max-w-page flex-1 gap-2 self-center px-3 pb-2">
      <Label soft size="caption" className="text-center">
        Drag the guide onto the finish line.
      </Label>
      <GuidedFrame
        video={{ uri, size: track.uprightSize }}
        fileMs={times[index]}
        guideX={choice.guideX}
        onMove={(guideX) => change({ guideX })}
      >
        <ExactFrame fileMs={times[index]} />
      </GuidedFrame>
      <FrameScrubber count={times.length} index={index} readout={format(times[index])} onChange={setIndex} />
      <View className="flex-row gap-2">
        <Button
          stacked
          icon={start?.kind === "sound" ? "volume-high" : "timer"}
          label="Set the start"
          text={`Set the start\n${start ? format(start.fileMs) : "none"}`}
          className="flex-1"
          onPress={() => setAsking("start")}
        />
        <Button
          stacked
          icon="play-skip-back"
          label="Scan from here"
          text={`From here\n${format(times[fromIndex])}`}
          className="flex-1"
          disabled={index === last}
          onPress={() => change({ fromIndex: index, toIndex: toIndex > index ? toIndex : last })}
        />
        <Button
          stacked
          icon="play-skip-forward"
          label="Scan to here"
          text={`To here\n${format(times[toIndex])}`}
          className="flex-1"
          disabled={index === 0}
          onPress={() => change({ toIndex: index, fromIndex: fromIndex < index ? fromIndex : 0 })}
        />
      </View>
      <Button tone="blue" icon="scan" label="Scan" onPress={() => (mayBeSlowed ? setAsking("slowdown") : scan(1))} />
      {asking === "start" && (
        <StartDialog
          fileMs={times[index]}
          format={format}
          onChoose={(chosen) => change({ start: chosen })}
          onClose={closeDialog}
        />
      )}
      {asking === "slowdown" && <SlowdownDialog footage={footage} onChoose={scan} onClose={closeDialog} />}
      <ScanProgress task={task} />
    </View>
  );
}
