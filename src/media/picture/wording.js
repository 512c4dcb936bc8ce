// What a saved picture says about its scan.
import { HAND_NOTICE, hasHandTimes } from "../../meet/wording.js";
import { extentOf } from "../draw/axis.js";

export function describeScan({ speedPxPerS }, captures) {
  const fps = Math.min(...captures.map((capture) => capture.fps));
  return speedPxPerS
    ? `Scan interpolated from ${Math.round(fps)} fps`
    : `Slit image at ${Math.round(fps)} fps, accurate to ${(1 / fps).toFixed(3)} s`;
}

/** The lines at the foot of a page, which shows `stretches` of `scans`, and lists `results`. */
export function footnotes({ race, timeline, frame, stretches, scans, results }) {
  const shows = (spans) => spans.some((span) => stretches.some(({ axis }) => extentOf(axis, span)));
  const flow = timeline.direction === "ltr" ? "right to left" : "left to right";
  const inRows = frame.rows.length > 1 ? ", row by row" : "";
  return [
    `The whole picture is the finish line, as time passes from ${flow}${inRows}. Each coloured line marks one finish.`,
    frame.widening > 1.05 &&
      `The scan is drawn ${frame.widening.toFixed(1)} times its natural width, to show hundredths.`,
    timeline.speedPxPerS &&
      scans.some(({ kind }) => kind === "slit") &&
      "Where it is blocky it is a slit image, accurate to one frame only.",
    scans.some(({ coarse }) => shows(coarse)) && "Above an orange strip the scan is accurate to one frame only.",
    scans.some(({ gaps }) => shows(gaps)) &&
      "Where it is hatched the camera dropped frames. No time is shifted by that.",
    scans.some(({ kind }) => kind === "lost") && "Where it is blank the scan's file is missing or damaged.",
    shows(timeline.moved) && "The camera moved during this picture, so the line may have left the finish.",
    timeline.holes.length > 0 && "Part of this race was not filmed, so a finisher may be missing.",
    race.startEpochMs === null && "No start was set, so these are times of day.",
    hasHandTimes(race) && HAND_NOTICE,
    results.some(({ isUnsure }) => isUnsure) &&
      "A place with a question mark is too close to call, and awaits the judge.",
    results.some(({ role }) => role === "uncounted") &&
      "A dash takes no place: it is before the start, or set not to count.",
  ].filter(Boolean);
}
