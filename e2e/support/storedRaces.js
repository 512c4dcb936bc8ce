// Races put straight into the browser's storage, so that nothing depends on filming in real time.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { once } from "../../src/utils/once.js";
import { button, store, storedFile } from "./app.js";

const FOLDER = "captures/demo";
const DAY_MS = 24 * 3600 * 1000;

/** The demo's recording as replay captures it: `[name, bytes]` of each file. */
const replayedDemo = once(() => {
  const out = mkdtempSync(join(tmpdir(), "demo-"));
  const flags = ["--press-ms", "5300", "--start-ms", "0", "--out", out];
  execFileSync("npm", ["run", "-s", "replay", "--", "assets/demo-race.mp4", ...flags]);
  const files = readdirSync(out).map((name) => [name, readFileSync(join(out, name))]);
  rmSync(out, { recursive: true });
  return new Map(files);
});

const storeFile = (page, path, bytes) =>
  page.evaluate(
    async ([names, base64]) => {
      let folder = await navigator.storage.getDirectory();
      for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name, { create: true });
      const stream = await (await folder.getFileHandle(names.at(-1), { create: true })).createWritable();
      await stream.write(Uint8Array.fromBase64(base64));
      await stream.close();
    },
    [path.split("/"), Buffer.from(bytes).toString("base64")],
  );

/** From Home, stores the demo's finish in "Heat 1", which started by hand at 0. Resolves to `{ race, capture }`. */
export async function storeDemoRace(page) {
  await button(page, "Gallery").waitFor();
  const { version, ...replayed } = JSON.parse(replayedDemo().get("capture.json"));
  const capture = { ...replayed, id: "demo", raceId: "heat-1" };
  for (const field of Object.keys(capture).filter((key) => key.endsWith("Path"))) {
    const name = basename(capture[field]);
    capture[field] = `${FOLDER}/${name}`;
    await storeFile(page, capture[field], replayedDemo().get(name));
  }
  const instants = Object.entries({ start: 0, stop: 1000 }).map(([kind, epochMs]) => ({
    kind,
    epochMs,
    startSource: "manual",
  }));
  const timing = { state: "stopped", startEpochMs: 0, stopEpochMs: 1000, instants, clockOffsetMs: 0 };
  const race = { id: capture.raceId, name: "Heat 1", ...timing, guideX: 0.5, createdAt: capture.createdAt };
  await store(page, { [`race:${race.id}`]: race, [`capture:${capture.id}`]: capture });
  return { race, capture };
}

/** Starts the app again, and finds the tile of the race called `name` in Gallery. */
export async function tileOf(page, name) {
  await page.reload();
  await button(page, "Gallery").click();
  return page.getByRole("button", { name: new RegExp(`^${name}, `) }).first();
}

/**
 * Stores a race called `name` as one run of Keep recording: `count` copies of a stored `capture`, `everyMs` apart,
 * each with the first `finishers` of its suggestions. The app reads it when the page is reloaded.
 */
export async function storeLongRace(page, { race, capture }, { name, count, everyMs, finishers }) {
  const found = JSON.parse(await storedFile(page, capture.fineFindingsPath));
  const suggestions = found.suggestions.slice(0, finishers);
  const crossings = suggestions.map(({ epochMs }) => ({ fromMs: epochMs - 100, toMs: epochMs + 150 }));
  const fineFindingsPath = capture.fineFindingsPath.replace(".json", `-${finishers}.json`);
  await storeFile(page, fineFindingsPath, JSON.stringify({ ...found, suggestions, crossings }));

  // A race that ran at the same time as another would be asked about.
  const laterMs = count * DAY_MS;
  const id = name.replaceAll(" ", "-");
  const copies = Array.from({ length: count }, (_, n) => {
    const shifted = ["pressEpochMs", "windowStartMs", "windowEndMs", "shiftMs"].map((key) => [
      key,
      capture[key] + laterMs + n * everyMs,
    ]);
    return { ...capture, ...Object.fromEntries(shifted), id: `${id}-${n}`, raceId: id, runId: id, fineFindingsPath };
  });
  await store(page, {
    [`race:${id}`]: { ...race, id, name, startEpochMs: laterMs, stopEpochMs: laterMs + 1000, instants: [] },
    ...Object.fromEntries(copies.map((copy) => [`capture:${copy.id}`, copy])),
  });
  return copies;
}
