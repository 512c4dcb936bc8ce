import { useMemo } from "react";
import { makeExportCopy } from "../../device/exportFolder";
import { useApp } from "../common/appContext";
import { useLoaded } from "../common/useLoaded";

const release = ({ preview }) => preview.remove();

/**
 * `{ value: { picture, preview }, hasFailed, isWaiting }` for the race as it stands. It waits for a fine scan that is
 * still being made, and is made again when `attempt` changes, but not for each capture that Keep recording adds meanwhile.
 */
export function usePicture(race, captures, { view, pageIndex, attempt }) {
  const { previewPicture } = useApp().exports;
  const markedIds = new Set(race.marks.map(({ captureId }) => captureId));
  const needed = captures.filter(({ id }) => markedIds.size === 0 || view !== "finishers" || markedIds.has(id));
  const isWaiting = view !== "slit" && needed.some(({ pending }) => pending.includes("fine"));
  const scans = needed.map(({ finePath, imagePath }) => finePath ?? imagePath).join();
  const request = useMemo(() => ({ race, view, pageIndex, attempt, scans }), [race, view, pageIndex, attempt, scans]);

  async function load() {
    const picture = await previewPicture({ race, view, pageIndex });
    return { picture, preview: await makeExportCopy(picture) };
  }
  return { ...useLoaded(!isWaiting && request, load, release), isWaiting };
}
