// The starts that a clip caught, each as a pick (see picks.js). `contents` is what `readClip` gives.
import { MAX_TRAVEL_MS } from "../../timing/sound.js";

/** A flash is seen up to a frame after it, so its bang can come first. */
export const FLASH_LAG_MS = 100;
/** A bang this soon after another is its echo. */
const ECHO_MS = 1000;
/** No hand is further than this from the gun that it answers. */
const HAND_MS = 1500;
/** Longer than the starter's "Set", and than any hand is late. */
const LEAD_MS = 10000;

export function withoutEchoes(shotsMs) {
  const bangsMs = [];
  for (const ms of shotsMs) if (ms > (bangsMs.at(-1) ?? -Infinity) + ECHO_MS) bangsMs.push(ms);
  return bangsMs;
}

/** Oldest first. Of a gun's two signs the flash is taken, as it needs no distance. */
export function listStarts({ frames, sound }) {
  const flashesMs = frames?.flashesMs ?? [];
  const bangsMs = withoutEchoes(sound?.shotsMs ?? []);
  const wasSeen = (ms) => flashesMs.some((flashMs) => ms >= flashMs - FLASH_LAG_MS && ms <= flashMs + MAX_TRAVEL_MS);
  return [
    ...flashesMs.map((epochMs) => ({ kind: "frame", epochMs })),
    ...bangsMs.filter((ms) => !wasSeen(ms)).map((epochMs) => ({ kind: "sound", epochMs })),
  ].sort((a, b) => a.epochMs - b.epochMs);
}

const startsWithin = ({ fromMs, toMs }, startEpochMs) =>
  startEpochMs !== null && startEpochMs >= fromMs && startEpochMs <= toMs + HAND_MS;

/** Of a race's `clips`, newest first, the one that was running at its time zero, or else the newest. */
export const clipOfStart = (clips, startEpochMs) => clips.find((clip) => startsWithin(clip, startEpochMs)) ?? clips[0];

/** The start nearest to the race's time zero, or else the last, since the others were false. Null where there is none. */
export function likelyStart(clip, contents, startEpochMs) {
  const aimMs = startsWithin(clip, startEpochMs) ? startEpochMs : clip.toMs;
  const distance = ({ epochMs }) => Math.abs(epochMs - aimMs);
  return listStarts(contents).sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

/** The start that can be used unseen: the only one near the Start press, or with no press in the clip its only one. */
export function clearStart(clip, contents, startEpochMs) {
  const near = listStarts(contents).filter(
    ({ epochMs }) => !startsWithin(clip, startEpochMs) || Math.abs(epochMs - startEpochMs) <= HAND_MS,
  );
  return near.length === 1 ? near[0] : null;
}

/**
 * From when a clip's video is worth keeping, since a minute of waiting can fill 300 MB. The wait is dropped only where
 * the race's start and every flash and shot lie after it.
 */
export function keepVideoFrom(clip, contents, startEpochMs) {
  const [first] = listStarts(contents);
  if (!first || !startsWithin(clip, startEpochMs)) return clip.fromMs;
  return Math.max(Math.min(first.epochMs, startEpochMs) - LEAD_MS, clip.fromMs);
}
