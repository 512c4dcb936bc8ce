// Puts right what a crash, a failed write or a damaged record left behind.
import { readJson } from "../capture/readCapture.js";
import { RECORD_FILE } from "../capture/writeCapture.js";
import { files } from "../device/files";
import { clearTemporaryFiles } from "../device/temporaryFile";
import { FORMAT_VERSION } from "../utils/formatVersion.js";
import {
  Capture,
  captureById,
  CAPTURES_FOLDER,
  folderOf,
  pathsOf,
  putCapture,
  updateCapture,
  useCaptureStore,
} from "./captureStore";
import { draftRace, putRace, raceById } from "./raceStore";
import { isUnreadable } from "./storage";

const allCaptures = () => Object.values(useCaptureStore.getState().captures);

const copyPath = (id) => `${folderOf(id)}/${RECORD_FILE}`;
const filesOf = async (id) => (await files.list(folderOf(id))).map((name) => `${folderOf(id)}/${name}`);

/** Null unless the copy is of this format, and every file that it names is among those `present`. */
async function readCopy(id, present) {
  const stored = await readJson(files, copyPath(id)).catch(() => null);
  const { data } = Capture.safeParse(stored);
  return data && stored.version === FORMAT_VERSION && pathsOf(data).every((path) => present.includes(path))
    ? data
    : null;
}

/** A folder without a record is a finished capture if it holds a copy of one, and otherwise a stray. */
async function adoptOrClear(id) {
  const copy = await readCopy(id, await filesOf(id));
  if (copy) putCapture(copy);
  else if (!isUnreadable(`capture:${id}`)) await files.remove(folderOf(id));
}

/** What was still being made can no longer be, unless the copy shows that only storing the record failed. */
async function settle(capture) {
  const { id } = capture;
  const present = await filesOf(id);
  const settled = { ...(await readCopy(id, present)), ...capture, pending: [] };
  const named = [...pathsOf(settled), copyPath(id)];
  updateCapture(id, settled);
  await Promise.all(present.filter((path) => !named.includes(path)).map(files.remove));
}

/** Captures whose race cannot be read get a stand-in race, which is stored only if the user changes it. */
function standInForLostRaces() {
  for (const { raceId, createdAt } of allCaptures()) {
    if (!raceById(raceId)) putRace(draftRace({ id: raceId, name: "Recovered race", createdAt, isStandIn: true }));
  }
}

export async function recoverCaptures() {
  const folders = await files.list(CAPTURES_FOLDER);
  await Promise.allSettled([clearTemporaryFiles(), ...folders.filter((id) => !captureById(id)).map(adoptOrClear)]);
  await Promise.allSettled(
    allCaptures()
      .filter(({ pending }) => pending.length > 0)
      .map(settle),
  );
  standInForLostRaces();
}
