// A draft is a capture that is being filmed. It holds its video and counts as a finish of its race, until it is stored.
import { guideColumn } from "../../scan/guide.js";

const startOnDevice = ({ startEpochMs, clockOffsetMs }) =>
  startEpochMs === null ? -Infinity : startEpochMs - clockOffsetMs;

/** The race's own guide, unless that has moved since the band was cut. */
function guideOf({ left, guide, frameWidth }, { guideX }) {
  return guideColumn(guideX, frameWidth) === left + guide ? guideX : (left + guide) / frameWidth;
}

/** Returns `openDraft(atMs, { videoFromMs, isOpen })`, for a press or a first crossing. Drafts are listed in the `presses` of `store`. */
export function createDrafts(store, { camera, video: { holdVideo }, races, settings, storeStretch, showToast }) {
  const changePresses = (change) => store.setState(({ presses }) => ({ presses: change(presses) }));

  return function openDraft(atMs, { videoFromMs, isOpen = false }) {
    const video = holdVideo(videoFromMs);
    const { slitWidthPx, direction } = settings.store.getState();
    const readClockError = () => camera.store.getState().clockErrorMs ?? null;
    // It is unknown while the camera starts, and again once it has stopped.
    const firstClockErrorMs = readClockError();
    const raceId = races.raceAt(atMs)?.id;
    let press = { raceId, pressMs: atMs, isOpen };
    changePresses((presses) => [...presses, press]);
    const forget = () => changePresses((presses) => presses.filter((other) => other !== press));

    /** The race of that moment, unless it has gone, or the open race has since got a later start before that moment. */
    function findRace() {
      const [first, latest] = [races.raceById(raceId), races.raceAt(atMs)];
      const isOvertaken =
        first &&
        latest &&
        latest === races.currentRace() &&
        startOnDevice(latest) > startOnDevice(first) &&
        startOnDevice(latest) < atMs;
      const race = !first || isOvertaken ? latest : first;
      if (!race) throw new Error("Its race was deleted.");
      return race;
    }

    async function save(stretch, more) {
      if (stretch.bands.length < 2) throw new Error("The camera delivered no frames.");
      const race = findRace();
      const clockErrorMs = firstClockErrorMs ?? readClockError();
      const fields = { guideX: guideOf(stretch.bands[0], race), isDemo: race.isDemo, clockErrorMs, ...more };
      return storeStretch({ stretch, settings: { slitWidthPx, direction }, fields, video, findRace });
    }

    return {
      /** Resolves to the new capture's id, or to null after saying why there is none. */
      async save(stretch, fields) {
        const open = press;
        press = { ...open, isOpen: false };
        changePresses((presses) => presses.map((other) => (other === open ? press : other)));
        try {
          return await save(stretch, fields);
        } catch (error) {
          video.release();
          showToast(`Nothing was recorded. ${error.message}`, "error");
          return null;
        } finally {
          forget();
        }
      },
      drop() {
        video.release();
        forget();
      },
    };
  };
}
