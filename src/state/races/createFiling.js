// Races together with what was filmed in them: as one book, and the user's own moves and deletions.
import { moveByTime, moveCaptures, withRaces } from "../../timing/races/moving.js";
import { withSuffix } from "../../timing/heats.js";

const changedIn = (records, before) => Object.values(records).filter((record) => record !== before[record.id]);
const idsOf = (records) => records.map(({ id }) => id);

/** `readUnstored()` lists the finishes that have no capture here (see timing/races/whichHeat.js). */
export function createFiling({ storage, raceBook, captures, getStartClips, readUnstored }) {
  function readBook() {
    const { races, currentId, realId } = raceBook.store.getState();
    const filmed = { captures: captures.store.getState().captures, clips: getStartClips().store.getState().clips };
    return { races, currentId, realId, ...filmed, unstored: readUnstored() };
  }

  /** Stores what has changed in a book. `more` goes to `putRaces`. */
  function writeBook(book, more) {
    const before = readBook();
    const removedIds = Object.keys(before.races).filter((id) => !book.races[id]);
    if (book.races !== before.races || book.currentId !== before.currentId || more)
      raceBook.putRaces(changedIn(book.races, before.races), { removedIds, currentId: book.currentId, ...more });
    if (book.captures !== before.captures) captures.putCaptures(changedIn(book.captures, before.captures));
    if (book.clips !== before.clips) getStartClips().putClips(changedIn(book.clips, before.clips));
  }

  /** Where the user has put a capture, the app neither asks about it nor moves it for the sync server. */
  function settleIn(book, raceId, ids) {
    const settled = ids.map((id) => ({ ...book.captures[id], isHeatSettled: true }));
    const fromId = settled[0].raceId;
    if (fromId === raceId) captures.putCaptures(settled);
    else writeBook(moveCaptures(book, fromId, raceId, settled));
  }

  return {
    readBook,
    writeBook,
    /** Moves a capture and its marks to a race, which may be its own. */
    moveCapture: (id, raceId) => settleIn(readBook(), raceId, [id]),
    keepInHeat: (ids) => settleIn(readBook(), captures.captureById(ids[0]).raceId, ids),

    /** Gives some of a race's captures a race of their own, without a start but with the shots and clips before them. */
    splitOffCaptures(raceId, ids) {
      const { name, eventLabel, guideX, isDemo, clockOffsetMs } = raceBook.raceById(raceId);
      const { createdAt } = captures.captureById(ids[0]);
      const own = raceBook.draftRace({
        name: withSuffix(name, " (no start)"),
        eventLabel,
        guideX,
        isDemo,
        clockOffsetMs,
        createdAt,
      });
      const lastMs = Math.max(...ids.map((id) => captures.captureById(id).windowEndMs));
      const parted = moveByTime(
        withRaces(readBook(), own),
        raceId,
        own.id,
        (ms) => ms < lastMs,
        () => true,
      );
      settleIn(parted, own.id, ids);
    },

    /** Resolves when its files are gone. */
    deleteRace(id) {
      getStartClips().deleteClips(idsOf(getStartClips().clipsOfRace(id)));
      captures.deleteCaptures(idsOf(captures.capturesOfRace(id)));
      raceBook.putRaces([], { removedIds: [id] });
      return storage.flush();
    },
  };
}
