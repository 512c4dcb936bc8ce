import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { describePrecision } from "../../../meet/precision.js";
import { clamp } from "../../../utils/clamp.js";
import { sizes } from "../../../utils/theme.js";
import TimeZeroButton from "../../capture/TimeZeroButton";
import IconButton from "../../common/IconButton";
import Label from "../../common/Label";
import Pill from "../../common/Pill";
import { useScale } from "../../common/useScale";
import NamingStrip from "../../meet/NamingStrip";
import HeatQuestion from "../../races/HeatQuestion";
import ShotOffer from "../../start/ShotOffer";
import ResultList, { COLUMNS } from "../marks/ResultList";
import Step from "../marks/Step";
import Notice from "./Notice";

/** A heat of six always fits, so that adding its marks never moves the picture. */
const LEAST_ROWS = 3;
/** The head above the list, and the step and the actions under it. */
const FRAME_HEIGHT = 148;
/** The height of all but the list, with a picture that is good to read, and with one that is only a reminder. */
const REST_HEIGHT = { usual: 560, expanded: 400 };

/** The video helps to answer these, so they stay while the list makes way for it. */
const ASKED_WITH_FRAMES = ["check", "call", "move"];

/** The legend's `height`, and whether `count` results overflow the usual height. */
export function useLegendRoom(count, isExpanded) {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const scale = useScale();
  const rowsBeside = (rest) =>
    Math.max(Math.floor(((window.height - top - bottom) / scale - rest) / sizes.touch), LEAST_ROWS);
  const wanted = Math.ceil(count / COLUMNS);
  const rows = clamp(wanted, LEAST_ROWS, rowsBeside(isExpanded ? REST_HEIGHT.expanded : REST_HEIGHT.usual));
  const height = (rows * sizes.touch + FRAME_HEIGHT) * scale;
  return { height, overflows: wanted > rowsBeside(REST_HEIGHT.usual) };
}

/** Where time zero came from, and how far the times can be trusted. */
function Head({ race, captures, children }) {
  return (
    <View className="flex-row items-center gap-2 pl-2 pr-1">
      <TimeZeroButton race={race} />
      {race.isDemo && (
        <Pill tone="violet" className="shrink-0">
          Demo
        </Pill>
      )}
      <Label soft size="caption" maxFontSizeMultiplier={1.15} numberOfLines={3} className="flex-1 pr-2 text-right">
        {describePrecision(race, captures).replace(", ", ",\n")}
      </Label>
      {children}
    </View>
  );
}

/** The results, the step, and the actions in `children`, which make way for naming. Whatever else must be shown takes the list's room, not the picture's. */
export default function Legend({ race, captures, judge, cursor, notice, finish, room, panel, onToggle, children }) {
  const { step, items } = judge;
  const isExpanded = panel === "expanded";
  if (panel === "frames") {
    return (
      <View className="gap-1">
        {ASKED_WITH_FRAMES.includes(step.kind) ? (
          <Step judge={judge} cursor={cursor} />
        ) : (
          <Head race={race} captures={captures} />
        )}
        {children}
      </View>
    );
  }
  return (
    <View style={{ minHeight: room.height }}>
      {step.kind !== "name" && (
        <Head race={race} captures={captures}>
          {room.overflows && (
            <IconButton
              label={isExpanded ? "Show fewer results" : "Show all results"}
              icon={isExpanded ? "chevron-down" : "chevron-up"}
              onPress={onToggle}
            />
          )}
        </Head>
      )}
      {step.kind !== "name" && (
        <>
          <HeatQuestion race={race} />
          <ShotOffer race={race} />
          {notice && <Notice {...notice} />}
        </>
      )}
      <View className="min-h-11 grow">
        <View className="absolute inset-0">
          <ResultList items={items} startEpochMs={race.startEpochMs} cursor={cursor} onChoose={judge.choose} />
        </View>
      </View>
      {step.kind === "name" ? (
        <NamingStrip race={race} markId={step.markId} onMove={judge.named} />
      ) : (
        <View className="gap-1">
          <Step race={race} judge={judge} cursor={cursor} finish={finish} />
          {children}
        </View>
      )}
    </View>
  );
}
