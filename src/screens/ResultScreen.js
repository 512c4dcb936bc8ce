import { useEffect, useState } from "react";
import { ActivityIndicator } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { useAppStore } from "../components/common/appContext";
import Label from "../components/common/Label";
import Page from "../components/common/Page";
import RaceReading from "../components/result/RaceReading";
import { useStageFonts } from "../components/result/viewer/useStage";
import { useTimeline } from "../components/result/viewer/useTimeline";
import { selectCapturesOf } from "../state/captures/createCaptures";
import { colours } from "../utils/theme.js";

/** iOS cannot dismiss a screen while the dialog over it is still fading, and would leave the screen stuck. */
const DIALOG_FADE_MS = 600;

function Race({ race, captures, target }) {
  const { timeline, findings, open } = useTimeline(captures, race.marks, target.captureId);
  const fonts = useStageFonts();
  if (!timeline || !fonts) {
    return (
      <Page dark title={race.name}>
        <ActivityIndicator aria-label="Opening the finish" size="large" color={colours.white} />
      </Page>
    );
  }
  return (
    <Page dark scrolls={false}>
      <RaceReading {...{ race, captures, target, timeline, findings, fonts }} onOpenFold={open} />
    </Page>
  );
}

/** Stands in for a race with nothing to show. Once its last finish is deleted, it goes back. */
function NoFinish({ navigation, isDeleted }) {
  useEffect(() => {
    if (!isDeleted) return;
    const timer = setTimeout(() => navigation.isFocused() && navigation.goBack(), DIALOG_FADE_MS);
    return () => clearTimeout(timer);
  }, [navigation, isDeleted]);
  return (
    <Page dark title="Result">
      <Label soft className="text-center">
        {isDeleted ? "This finish has been deleted." : "Nothing has been recorded in this race yet."}
      </Label>
    </Page>
  );
}

/** Shows the race `raceId`, or that of `captureId`. It follows that capture to another race, and outlasts its deletion. */
export default function ResultScreen({ navigation, route: { params } }) {
  const askedId = useAppStore("captures", (state) => state.captures[params.captureId]?.raceId ?? params.raceId);
  const [raceId, setRaceId] = useState(askedId);
  if (askedId && askedId !== raceId) setRaceId(askedId);
  const race = useAppStore("races", (state) => state.races[raceId]);
  const captures = useAppStore(
    "captures",
    useShallow((state) => selectCapturesOf(raceId, state)),
  );

  if (!race || captures.length === 0) {
    return <NoFinish navigation={navigation} isDeleted={!race || Boolean(params.captureId)} />;
  }
  return <Race key={race.id} race={race} captures={captures} target={params} />;
}
