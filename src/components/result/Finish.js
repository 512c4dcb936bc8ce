import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { noticesOf } from "../../media/viewer/notices.js";
import { useRaceResults } from "../common/useRaceResults";
import ActionRow from "./ActionRow";
import { PLAIN_LOOK } from "./LookSliders";
import MarkDialog from "./MarkDialog";
import MorePanel from "./MorePanel";
import NoScan from "./NoScan";
import ResultHeader from "./ResultHeader";
import ResultList from "./ResultList";
import ResultsBar from "./ResultsBar";
import StageOverlay from "./StageOverlay";
import { useAthletes } from "./useAthletes";
import { useBackButton } from "./useBackButton";
import { useMarkEditor } from "./useMarkEditor";
import { usePanel } from "./usePanel";
import { useScans } from "./useScans";
import { useStageFonts } from "./useStageFonts";
import Viewer from "./Viewer";

/**
 * A capture within its race. Another capture can take its place at any moment, so whatever acts on one capture has
 * its id as key, and a question asked about one is never answered for the next.
 */
export default function Finish({ capture, race, target }) {
  const navigation = useNavigation();
  const goToMark = ({ captureId, id }) => navigation.setParams({ captureId, markId: id });
  const scans = useScans(capture);
  const results = useRaceResults(race);
  const athletes = useAthletes(capture, results, scans.suggestions);
  const editor = useMarkEditor(race, target, goToMark);
  const fonts = useStageFonts();
  const look = useSharedValue(PLAIN_LOOK);
  const panel = usePanel();
  const [showsFrames, setShowsFrames] = useState(false);
  const notices = noticesOf(capture, scans);

  function toggleFrames() {
    setShowsFrames(!showsFrames);
    // A bib can be read only if the frame has the long list's room.
    panel.close();
  }
  const hideFrames = showsFrames && (() => setShowsFrames(false));
  useBackButton(editor.moving ? editor.cancelMove : panel.mode === "brief" ? hideFrames : panel.close);

  return (
    <>
      <ResultHeader race={race} showsMore={panel.mode === "more"} onToggleMore={() => panel.toggle("more")} />
      {fonts && (scans.slit || scans.fine) ? (
        <Viewer key={capture.id} {...{ capture, race, scans, athletes, target, fonts, look, editor, showsFrames }}>
          <StageOverlay
            capture={capture}
            notices={notices}
            hasAthletes={scans.suggestions.length > 0}
            editor={editor}
          />
        </Viewer>
      ) : (
        <NoScan isLost={scans.damaged.slit && (scans.damaged.fine || !capture.finePath)} />
      )}
      <View className="w-full max-w-page self-center overflow-hidden rounded-card bg-ink">
        {panel.mode === "more" ? (
          <View style={{ height: panel.bodyHeight }}>
            <MorePanel key={capture.id} capture={capture} notices={notices} look={look} />
          </View>
        ) : (
          <ResultsBar race={race} isExpanded={panel.mode === "results"} onToggle={() => panel.toggle("results")} />
        )}
        {panel.mode !== "more" && panel.bodyHeight > 0 && (
          <>
            <View style={{ height: panel.bodyHeight }}>
              <ResultList
                results={results}
                chosenId={target.markId}
                suggestionCount={athletes.suggestions.length}
                onAccept={() => editor.acceptAll(capture, athletes.suggestions)}
                onShow={goToMark}
                onEdit={editor.open}
              />
            </View>
            <ActionRow key={capture.id} {...{ capture, race, scans, showsFrames }} onToggleFrames={toggleFrames} />
          </>
        )}
      </View>
      {editor.opened && <MarkDialog race={race} key={editor.opened.id} editor={editor} />}
    </>
  );
}
