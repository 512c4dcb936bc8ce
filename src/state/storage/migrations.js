// Brings stored records up to this version's format, in memory. Storage then writes what changed before it removes
// anything, and each step can be run again on what it left, so the app may be killed at any point.
import { readFindings, readJson } from "../../capture/readCapture.js";
import { readingErrorMs } from "../../media/viewer/reading.js";
import { FORMAT_VERSION } from "../../utils/formatVersion.js";

const FORMAT_1_RACE = {
  eventLabel: "",
  state: "idle",
  startEpochMs: null,
  startSource: "manual",
  serverStartSource: null,
  stopEpochMs: null,
  instants: [],
  clockOffsetMs: 0,
  guideX: 0.5,
  speakerDistanceM: null,
};

/**
 * Format 1 kept the marks of each capture under `marks:<captureId>`, and format 2 keeps them in their race. Races and
 * start clips are written anew, which gives each the copy that it had lacked.
 */
async function gatherMarksInRaces(envelopes, files, { rewritten, replaced, removed }) {
  for (const [key, envelope] of [...envelopes]) {
    if (envelope?.version !== 1) continue;
    if (/^(race|startClip):/.test(key)) rewritten.add(key);
    if (!key.startsWith("marks:") || !Array.isArray(envelope.data)) continue;

    const captureId = key.slice("marks:".length);
    const capture =
      envelopes.get(`capture:${captureId}`)?.data ??
      (await readJson(files, `captures/${captureId}/capture.json`).catch(() => null));
    if (!capture?.raceId) continue;
    const raceKey = `race:${capture.raceId}`;
    if (!envelopes.get(raceKey)) {
      const { raceId: id, createdAt, isDemo } = capture;
      envelopes.set(raceKey, { version: 1, data: { ...FORMAT_1_RACE, id, name: "Recovered race", createdAt, isDemo } });
      rewritten.add(raceKey);
      replaced.add(raceKey);
    }

    const race = envelopes.get(raceKey);
    const findings = await readFindings(files, capture).catch(() => null);
    const marks = envelope.data.map((mark) => ({ ...mark, errorMs: readingErrorMs(mark ?? {}, capture, findings) }));
    // A race in a later format took its marks in before the app was killed.
    if (race.version === 1) race.data.marks = [...(race.data.marks ?? []), ...marks];
    removed.set(key, raceKey);
  }
}

/** Step n takes format n to the next. A field that was only added needs no step: its schema gives it a default. */
const STEPS = { 1: gatherMarksInRaces };

/**
 * Changes `envelopes`, a Map from key to `{ version, data }` or to null where that is unreadable. Resolves to the keys
 * that are to be `rewritten`, those among them whose damaged text was `replaced`, and `removed`: a Map from each key that
 * is no longer needed to the key that now holds its content.
 */
export async function migrate(envelopes, files) {
  const outcome = { rewritten: new Set(), replaced: new Set(), removed: new Map() };
  for (let version = 1; version < FORMAT_VERSION; version++) {
    await STEPS[version](envelopes, files, outcome);
    for (const envelope of envelopes.values()) if (envelope?.version === version) envelope.version++;
  }
  return outcome;
}
