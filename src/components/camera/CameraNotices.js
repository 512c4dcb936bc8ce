import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { selectIsTooSlow } from "../../state/camera/createCamera";
import { MIN_FPS } from "../../timing/frameRate.js";
import { fallsShort, formatAccuracy } from "../../timing/rateMeter.js";
import { useApp, useAppStore } from "../common/appContext";
import Pill from "../common/Pill";
import Touch from "../common/Touch";
import CameraProblem from "./CameraProblem";
import Level from "./Level";

function RateNotice({ fps, wantedFps, isDemo }) {
  const accuracy = formatAccuracy(fps);
  if (selectIsTooSlow({ fps }))
    return (
      <Pill role="alert" tone="red" icon="warning">
        {`Only ${fps} fps, accurate to ${accuracy}. Record is off below ${MIN_FPS} fps. Add light.`}
      </Pill>
    );
  if (!isDemo && fallsShort(fps, wantedFps))
    return (
      <Pill tone="orange" icon="warning">
        {`Reaching ${fps} fps, not ${wantedFps}: accurate to ${accuracy}.`}
      </Pill>
    );
  return <Pill icon="speedometer-outline">{`${fps} fps · ${accuracy}`}</Pill>;
}

/** Stays until the guide is moved, the phone is put back, or the timer says that the guide is right. */
export function KnockNotice() {
  const isKnocked = useAppStore("knock", (state) => state.isKnocked);
  const { confirmGuide } = useApp().knock;
  if (!isKnocked) return null;
  return (
    <Touch label="The guide is on the finish" onPress={confirmGuide} className="self-start">
      <Pill role="alert" tone="red" icon="warning" className="grow">
        {"The phone has been knocked.\nDrag the guide to the finish, or tap here to keep it."}
      </Pill>
    </Touch>
  );
}

const selectStatus = ({ source, fps, wantedFps, problem, clockMapping }) => ({
  source: problem ? null : source,
  fps,
  wantedFps,
  isDelayUnknown: clockMapping?.name === "arrival",
});

/** What the timer should know about the camera. Touches pass through all but the permission card and a knock. */
export default function CameraNotices() {
  const { source, fps, wantedFps, isDelayUnknown } = useAppStore("camera", useShallow(selectStatus));
  const isFocused = useIsFocused();
  if (!source) return <CameraProblem />;
  const isDemo = source.kind === "demo";
  return (
    <>
      <View pointerEvents="none" className="flex-row flex-wrap gap-1.5">
        {isDemo && (
          <Pill tone="violet" icon="color-palette">
            Demo race: drawn, not filmed
          </Pill>
        )}
        {fps !== null && <RateNotice fps={fps} wantedFps={wantedFps} isDemo={isDemo} />}
        {!isDemo && isFocused && <Level />}
        {source.focusAt && fps === null && <Pill icon="scan">Tap the track to hold focus</Pill>}
        {source.kind === "phone" && !source.video && (
          <Pill icon="videocam-off">No video: this phone can only scan</Pill>
        )}
        {isDelayUnknown && <Pill icon="time-outline">Camera delay unknown: up to 0.1 s late</Pill>}
      </View>
      <KnockNotice />
    </>
  );
}
