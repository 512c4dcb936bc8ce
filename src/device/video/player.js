// expo-video, as the app's two ways of showing a video need it.
import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useState, useSyncExternalStore } from "react";
import { Platform } from "react-native";

/**
 * Where to seek, from a frame's own time. iOS and browsers show the frame that is running at the position. Android cuts
 * the position to a whole ms and shows the first frame at or after it.
 */
const SEEK_NUDGE_MS = Platform.OS === "android" ? -0.25 : 1;
const TIME_UPDATE_S = 0.033;
/** Videos have no sound, and by default an iOS player would stop whatever else is playing. */
const SILENT = { audioMixingMode: "mixWithOthers", muted: true };

const set = (player, properties) => Object.assign(player, properties);
const seekToFrame = (player, fileMs) => set(player, { currentTime: Math.max(fileMs + SEEK_NUDGE_MS, 0) / 1000 });

/** `isLoaded` stays true once it is, since a player also reads "loading" during each seek. */
function useLoading(player) {
  const subscribe = useCallback(
    (onChange) => {
      // In a browser the event comes just before `status` changes.
      const subscription = player.addListener("statusChange", () => queueMicrotask(onChange));
      return () => subscription.remove();
    },
    [player],
  );
  const status = useSyncExternalStore(subscribe, () => player.status);
  const [isLoaded, setIsLoaded] = useState(false);
  if (!isLoaded && status === "readyToPlay") setIsLoaded(true);
  return { isLoaded, hasFailed: status === "error" };
}

/** A paused player that shows the frame which begins `fileMs` into the file. Returns `{ player, hasFailed }`. */
export function useStillPlayer(uri, fileMs) {
  // In scrubbing mode a seek that is under way finishes, and only the latest of those that came meanwhile follows.
  const player = useVideoPlayer(uri, (created) =>
    set(created, { ...SILENT, scrubbingModeOptions: { scrubbingModeEnabled: true } }),
  );
  const { isLoaded, hasFailed } = useLoading(player);
  useEffect(() => {
    if (isLoaded) seekToFrame(player, fileMs);
  }, [player, isLoaded, fileMs]);
  return { player, hasFailed };
}

/**
 * A player that repeats the video at `speed` while `isPlaying`. Returns `{ player, hasFailed }`. A player that is merely
 * paused may show either frame beside its position, so it is put on the one whose start `frameAt(fileMs)` gives.
 */
export function useRepeatingPlayer(uri, { speed, isPlaying, frameAt }) {
  const player = useVideoPlayer(uri, (created) => set(created, { ...SILENT, loop: true }));
  const { isLoaded, hasFailed } = useLoading(player);
  const settle = useEffectEvent(() => seekToFrame(player, frameAt(player.currentTime * 1000)));
  useEffect(() => {
    if (!isLoaded) return;
    // Setting a rate starts an iOS player, so the rate comes first.
    set(player, { playbackRate: speed });
    if (isPlaying) return void player.play();
    player.pause();
    settle();
  }, [player, isLoaded, speed, isPlaying]);
  return { player, hasFailed };
}

/** How far into the file `player` is, in ms. */
export function usePlayerMs(player) {
  // A layout effect ends before the player is released. In a browser the updates would otherwise go on for ever.
  useLayoutEffect(() => {
    set(player, { timeUpdateEventInterval: TIME_UPDATE_S });
    return () => void set(player, { timeUpdateEventInterval: 0 });
  }, [player]);
  return useEvent(player, "timeUpdate", { currentTime: 0 }).currentTime * 1000;
}

/** Fills its parent with the player's picture. */
export function PlayerView({ player }) {
  return (
    <VideoView
      player={player}
      style={{ width: "100%", height: "100%" }}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default surface lies outside the view tree: it would ignore fades, and fight the camera's preview.
      surfaceType="textureView"
    />
  );
}
