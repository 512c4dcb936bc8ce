import { useMemo } from "react";
import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import { whyNoFineScan } from "../../media/viewer/notices.js";
import { toneMatrix } from "../../media/viewer/tone.js";
import { nearestIndex } from "../../timing/frameRate.js";
import CursorBar from "./CursorBar";
import FrameStepper from "./FrameStepper";
import Overview from "./Overview";
import ScanStage from "./ScanStage";
import ScanSwitch from "./ScanSwitch";
import { useReader } from "./useReader";
import { useStage } from "./useStage";

/** The picture and the controls that read it. Its children lie over the foot of the picture. */
export default function Viewer({ capture, race, scans, athletes, target, fonts, look, editor, showsFrames, children }) {
  const { marks, suggestions } = athletes;
  const [stage, onLayout] = useStage(capture, scans.slit ?? scans.fine, fonts);
  const reader = useReader({ capture, scans, marks, suggestions, target, stage, look });
  const { scan, viewport, reading } = reader;
  const matrix = useDerivedValue(() => toneMatrix(look.get()));

  const frames = showsFrames ? scans.videoTimes : null;
  const frameIndex = frames && nearestIndex(frames, viewport.cursor.epochMs);
  const frameMs = frames?.[frameIndex];
  const halfStepMs = 500 / capture.fps;
  const { startEpochMs } = race;
  const content = useMemo(() => {
    const highlight = frameMs === undefined ? null : { fromMs: frameMs - halfStepMs, toMs: frameMs + halfStepMs };
    return { stage, scan, marks, suggestions, highlight, startEpochMs, fonts };
  }, [stage, scan, marks, suggestions, frameMs, halfStepMs, startEpochMs, fonts]);

  const markAt = (place) => editor.markAt(capture, place);

  return (
    <View className="flex-1">
      <View className="flex-1 flex-row">
        <View testID="stage" className="flex-1" onLayout={onLayout}>
          <ScanStage
            content={content}
            matrix={matrix}
            viewport={viewport}
            reading={reading}
            onNudge={reader.nudge}
            onAdd={markAt}
            onEdit={editor.open}
          />
          <View pointerEvents="box-none" className="absolute inset-x-0 gap-1.5 p-1.5" style={{ bottom: stage.ruler }}>
            {children}
          </View>
        </View>
        {frames && <FrameStepper capture={capture} times={frames} index={frameIndex} onStep={reader.stepFrame} />}
      </View>
      <View className="w-full max-w-page gap-1.5 self-center px-2 pb-1.5">
        <View className="flex-row gap-1.5">
          <ScanSwitch
            kind={scan.kind}
            capture={capture}
            refusal={scans.slit ? whyNoFineScan(capture, scans) : "The slit image cannot be shown."}
            onChange={reader.setKind}
          />
          <Overview content={content} matrix={matrix} live={viewport.live} />
        </View>
        <CursorBar
          direction={stage.direction}
          isMoving={Boolean(editor.moving)}
          onNudge={reader.nudge}
          onNextAthlete={reader.nextAthlete}
          onMark={() => markAt(reading)}
          onCancelMove={editor.cancelMove}
        />
      </View>
    </View>
  );
}
