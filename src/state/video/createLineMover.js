// Move the line. A new scan is written to a folder inside its capture's, and the record names it only once it is accepted.
import { canMoveLine } from "../../capture/video/canMoveLine.js";
import { rescan } from "../../capture/video/rescan.js";
import { pathsOf } from "../../utils/records.js";
import { folderOf } from "../captures/schema";
import { runScanTask } from "./scanTask";

const MOVED_PREFIX = "moved-";

export function createLineMover(devices, { races, captures, storage }) {
  const { files, decodeStrips, newId } = devices;

  /** The captures of a race that were scanned at the same guide as this one, earliest first: `{ movable, fixed }`. */
  function capturesOnLineOf({ raceId, guideX }) {
    const onLine = captures.capturesOfRace(raceId).filter((capture) => capture.guideX === guideX);
    onLine.sort((a, b) => a.windowStartMs - b.windowStartMs);
    return { movable: onLine.filter(canMoveLine), fixed: onLine.filter((capture) => !canMoveLine(capture)) };
  }

  /** Removes the scans of a capture that its record does not name, also any that a kill left. */
  async function removeUnusedScans(id, replacedPaths = []) {
    const used = pathsOf(captures.captureById(id) ?? {});
    const names = (await files.list(folderOf(id))).filter((name) => name.startsWith(MOVED_PREFIX));
    const paths = [...replacedPaths, ...names.map((name) => `${folderOf(id)}/${name}`)];
    const isUsed = (path) => used.some((each) => each === path || each.startsWith(`${path}/`));
    await Promise.allSettled(paths.filter((path) => !isUsed(path)).map(files.remove));
  }

  return {
    capturesOnLineOf,

    /** `task` is `{ signal, onProgress }`. Resolves to the move: each capture's `{ id, changes }`, were it accepted. */
    async scanAtLine(list, guideX, task) {
      const all = await runScanTask(devices, task, ({ onProgress, newJob }) => {
        const jobFor = ({ id }) => newJob(`${folderOf(id)}/${MOVED_PREFIX}${newId().slice(0, 8)}`);
        return rescan(list, guideX, { decodeStrips, jobFor, onProgress });
      });
      return list.map(({ id }, index) => ({ id, changes: all[index] }));
    },

    /** Marks keep their times, and are flagged to be read again. The old scans go once the records are safely stored. */
    async acceptMove(move) {
      const present = move.filter(({ id }) => captures.captureById(id));
      const old = present.map(({ id }) => captures.captureById(id));
      const flag = (mark) => (old.some(({ id }) => id === mark.captureId) ? { ...mark, needsRereading: true } : mark);
      const touched = [...new Set(old.map(({ raceId }) => races.raceById(raceId)))];
      races.putRaces(touched.map((race) => ({ ...race, marks: race.marks.map(flag) })));
      captures.putCaptures(present.map(({ changes }, index) => ({ ...old[index], ...changes })));
      if (await storage.flush()) await Promise.all(old.map((each) => removeUnusedScans(each.id, pathsOf(each))));
    },

    /** For a move that was not accepted. It does nothing to one that was. */
    discardMove(move) {
      const isAccepted = ({ id, changes }) => captures.captureById(id)?.imagePath === changes.imagePath;
      const folders = move
        .filter((each) => !isAccepted(each))
        .map(({ changes }) => changes.imagePath.replace(/\/[^/]*$/, ""));
      return Promise.allSettled(folders.map(files.remove));
    },
  };
}
