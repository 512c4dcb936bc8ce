// What a saved picture and shared results say about their times.
import { format } from "date-fns/format";
import { isHandStart } from "../../timing/format.js";
import { extentOf } from "../draw/axis.js";

export const DEMO_NOTICE = "Demo: drawn runners, not a real result";
export const HAND_NOTICE = "Started by hand, so times may be 0.1 to 0.2 s off. Hand times (h) round up to the tenth.";

/** A pasted name may carry controls that would reverse the digits after it. */
export const withoutBidiControls = (text) => text.replace(/[\u202a-\u202e\u2066-\u2069]/g, "");

export const hasHandTimes = (race) => race.startEpochMs !== null && isHandStart(race);

export const describeDate = (date) => format(date, "d MMM yyyy, HH:mm");

export const describeScan = ({ kind }, fps) =>
  kind === "fine"
    ? `Scan interpolated from ${Math.round(fps)} fps`
    : `Slit image at ${Math.round(fps)} fps, accurate to ${(1 / fps).toFixed(3)} s`;

/** The lines at the foot of a picture. */
export function footnotes({ race, scan, frame: { axis, stretch }, rows, omitted }) {
  const shows = (spans) => spans.some((span) => extentOf(axis, span));
  const flow = scan.direction === "ltr" ? "right to left" : "left to right";
  return [
    `The whole picture is the finish line, as time passes from ${flow}. Each coloured line marks one finish.`,
    stretch > 1.05 && `The scan is drawn ${stretch.toFixed(1)} times its natural width, to show hundredths.`,
    shows(scan.coarse) && "Above an orange strip the scan is accurate to one frame only.",
    shows(scan.gaps) && "Where it is hatched the camera dropped frames. No time is shifted by that.",
    race.startEpochMs === null && "No start was set, so these are times of day.",
    hasHandTimes(race) && HAND_NOTICE,
    rows.some(({ place }) => place === null) && "A dash takes no place: it is before the start, or set not to count.",
    rows.some(({ isPictured }) => !isPictured) && "A grey place finished outside this picture.",
    omitted > 0 && `The race has ${omitted} more, outside this picture.`,
  ].filter(Boolean);
}
