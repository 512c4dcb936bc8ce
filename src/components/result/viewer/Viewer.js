import { useMemo } from "react";
import { ActivityIndicator, View } from "react-native";
import { whyNoVideo } from "../../../capture/notices.js";
import { flagsOf } from "../../../media/viewer/flags.js";
import { framesAt, framesOf } from "../../../media/viewer/reading.js";
import { colours, markColour } from "../../../utils/theme.js";
import RecordHint from "../../capture/RecordHint";
import Label from "../../common/Label";
import CursorBar from "./CursorBar";
import FrameStepper from "./FrameStepper";
import Overview from "./Overview";
import ScanStage from "./ScanStage";

/** Stands where the picture will be, or would have been. */
function NoScan({ isLost }) {
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center p-6">
      {isLost ? (
        <Label role="alert" className="max-w-dialog rounded-control bg-scrim p-2 text-center">
          This picture cannot be shown. Its marks are kept in the results.
        </Label>
      ) : (
        <ActivityIndicator aria-label="Opening the picture" size="large" color={colours.white} />
      )}
    </View>
  );
}

/** The picture and the controls that read it. With `showsFrames`, the video's frame at the cursor stands beside it. */
export default function Viewer({ race, reader, judge, videos, fonts, showsFrames, isLong, onOpenFold }) {
  const { stage, scans, capture, cursor } = reader;
  const { ranked, unmarked } = judge;
  const marks = useMemo(
    () =>
      ranked.marks
        .map((mark) => ({
          id: mark.id,
          epochMs: mark.epochMs,
          y: mark.y,
          colour: markColour(mark.colourIndex),
          flags: flagsOf(mark, fonts.flag),
        }))
        .sort((a, b) => a.epochMs - b.epochMs),
    [ranked, fonts],
  );
  const rings = useMemo(
    () => unmarked.map(({ epochMs, y, isSure }) => ({ epochMs, y, colour: isSure ? colours.green : colours.orange })),
    [unmarked],
  );

  const frames = useMemo(() => showsFrames && framesOf(stage.timeline, videos.values), [showsFrames, stage, videos]);
  const frame = frames && framesAt(frames, capture.id, cursor.epochMs);
  // Where the video's alignment is a guess, no column can be said to be the frame's.
  const frameMs = capture.isVideoAligned === false ? undefined : frame?.shown?.epochMs;
  const halfStepMs = 500 / capture.fps;
  const { startEpochMs } = race;
  const content = useMemo(() => {
    const highlight = frameMs === undefined ? null : { fromMs: frameMs - halfStepMs, toMs: frameMs + halfStepMs };
    return { stage, scans, marks, rings, highlight, startEpochMs, fonts };
  }, [stage, scans, marks, rings, frameMs, halfStepMs, startEpochMs, fonts]);

  return (
    <View className="flex-1">
      <View className="flex-1 flex-row">
        <View testID="stage" className="flex-1" onLayout={reader.onLayout}>
          <ScanStage
            content={content}
            reader={reader}
            onAdd={judge.markAt}
            onChoose={judge.choose}
            onOpen={onOpenFold}
          />
          {!scans[capture.id] && <NoScan isLost={scans[capture.id] === null} />}
          <View pointerEvents="none" className="absolute inset-x-0 top-0">
            <RecordHint />
          </View>
        </View>
        {frame && (
          <FrameStepper
            capture={capture}
            times={videos.values[capture.id]}
            frame={frame}
            refusal={whyNoVideo(capture, videos.errors[capture.id])}
            onGoTo={({ epochMs }) => reader.moveTo({ epochMs, y: cursor.y })}
          />
        )}
      </View>
      {isLong && <Overview content={content} live={reader.live} />}
      <CursorBar reader={reader} judge={judge} />
    </View>
  );
}
