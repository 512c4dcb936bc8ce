import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { View } from "react-native";
import { captureNotices, raceNotices } from "../../capture/notices.js";
import { spanShown } from "../../media/timeline/folding.js";
import { openingOf, surveyRace } from "../../media/viewer/steps.js";
import { project } from "../../media/viewer/viewport.js";
import { useGoToCapture } from "../capture/useGoToCapture";
import { useApp, useAppStore } from "../common/appContext";
import { useJudge } from "./marks/useJudge";
import ActionRow from "./panel/ActionRow";
import Legend, { useLegendRoom } from "./panel/Legend";
import MorePanel from "./panel/MorePanel";
import { useNotice } from "./panel/Notice";
import ResultHeader from "./panel/ResultHeader";
import { useBackButton } from "./useBackButton";
import { useReader } from "./viewer/useReader";
import { useVideoTimes } from "./viewer/useTimeline";
import Viewer from "./viewer/Viewer";

/** Only the current race has a next heat: an old one's would take the camera from it. */
function useNextHeat(race) {
  const { races, devices } = useApp();
  const goToCapture = useGoToCapture();
  const isCurrent = useAppStore("races", (state) => state.currentId === race.id);
  function nextHeat() {
    races.openNextHeat(race.id, devices.clock.now());
    goToCapture();
  }
  return isCurrent ? nextHeat : undefined;
}

/**
 * A race on its timeline: the picture, and under it a panel that shows the "legend", the same "expanded", "more", or
 * for "frames" next to nothing. Each new `target`, `{ captureId, markId }`, is brought into view.
 */
export default function RaceReading({ race, captures, target, timeline, findings, fonts, onOpenFold }) {
  const navigation = useNavigation();
  const [panel, setPanel] = useState("legend");
  const toggle = (other) => () => setPanel(panel === other ? "legend" : other);
  const survey = useMemo(() => surveyRace(timeline, race), [timeline, race]);
  const asked = captures.find(({ id }) => id === target.captureId);
  const opening = openingOf(survey, timeline, asked, target.markId);
  const reader = useReader({ timeline, captures, findings, opening, fonts });
  const isScanning = captures.some(({ pending }) => pending.includes("fine"));
  const judge = useJudge({ race, survey, reader, waits: { isLoading: !findings.isComplete, isScanning } });
  const { capture, cursor } = reader;
  const { step } = judge;

  const [firstTarget] = useState(target);
  const onTarget = useEffectEvent(() => {
    if (target !== firstTarget && step.kind !== "name" && step.kind !== "move") reader.reopen();
  });
  useEffect(() => onTarget(), [target]);

  const filmed = useMemo(() => (panel === "frames" ? captures : [capture]), [panel, captures, capture]);
  const videos = useVideoTimes(filmed);
  const { slit, fine = findings.errors[capture.id] } = reader.scanErrors[capture.id] ?? {};
  const notices = [
    ...raceNotices(race, captures, timeline),
    ...captureNotices(capture, reader.scans[capture.id], { slit, fine, video: videos.errors[capture.id] }),
  ];
  const notice = useNotice(notices, capture, timeline);
  const room = useLegendRoom(survey.items.length, panel === "expanded");

  const nextHeat = useNextHeat(race);
  const finish = nextHeat
    ? { label: "Next heat", icon: "play-skip-forward", onPress: nextHeat }
    : { label: "Done", icon: "checkmark", onPress: () => navigation.goBack() };
  const showsLegend = panel === "legend" || panel === "expanded";
  useBackButton(step.markId ? judge.drop : panel !== "legend" && toggle(panel));

  return (
    <>
      <ResultHeader
        race={race}
        onNextHeat={
          showsLegend && (step.kind === "done" || (step.kind === "name" && race.listing)) ? undefined : nextHeat
        }
        showsMore={panel === "more"}
        onToggleMore={toggle("more")}
      />
      <Viewer
        {...{ race, reader, judge, videos, fonts, onOpenFold }}
        showsFrames={panel === "frames"}
        isLong={timeline.pieces.length > 1}
      />
      <View className="w-full max-w-page self-center overflow-hidden rounded-card bg-ink">
        {panel === "more" ? (
          <View style={{ height: room.height }}>
            <MorePanel race={race} reader={reader} notices={notices} isAlone={captures.length === 1} />
          </View>
        ) : (
          <Legend {...{ race, captures, judge, cursor, notice, finish, room, panel }} onToggle={toggle("expanded")}>
            <ActionRow
              {...{ race, capture, videos }}
              spanInView={() => spanShown(timeline.parts, project(reader.live.view.get(), reader.stage).axis)}
              showsFrames={panel === "frames"}
              onToggleFrames={toggle("frames")}
            />
          </Legend>
        )}
      </View>
    </>
  );
}
