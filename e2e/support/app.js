import { test as base, expect } from "@playwright/test";
import { FORMAT_VERSION } from "../../src/utils/formatVersion.js";
import { launchChromium } from "./chromium.js";

/**
 * `test.use({ cameraFile, microphoneFile })` feeds a .y4m or .wav file to the browser's camera or microphone, and
 * `test.use({ granted: [] })` refuses both. Every test fails on an uncaught error, or on a request to another origin.
 */
export const test = base.extend({
  cameraFile: [null, { option: true }],
  microphoneFile: [null, { option: true }],
  granted: [["camera", "microphone"], { option: true }],

  async page({ cameraFile, microphoneFile, granted, baseURL, viewport, hasTouch }, run) {
    const args = [
      ...(cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : []),
      ...(microphoneFile ? [`--use-file-for-fake-audio-capture=${microphoneFile}`] : []),
    ];
    const browser = await launchChromium(args);
    const context = await browser.newContext({ baseURL, viewport, hasTouch, permissions: granted });
    const page = await context.newPage();
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
    context.on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== "data:" && origin !== baseURL) faults.push(`A request left the app: ${request.url()}`);
    });
    await page.goto("/");
    await run(page);
    await browser.close();
    expect(faults).toEqual([]);
  },
});

export { expect };

export const button = (page, name) => page.getByRole("button", { name, exact: true });

/** From Home to Capture, on the camera. */
export async function createRace(page, name = "Heat 1") {
  await button(page, "New race").click();
  await page.getByLabel("Race name").fill(name);
  await button(page, "Create race").click();
  await expect(button(page, "Record")).toBeVisible();
}

/** From Home to Capture, on the demo race. */
export async function openDemo(page) {
  await button(page, "Try the demo race").click();
  await expect(button(page, "Record")).toBeVisible();
}

/** Runs in the page: puts the `[key, text]` entries into the app's database, and resolves to all that it holds. */
async function exchangeEntries(entries) {
  const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await done(indexedDB.open("keyval-store"));
  const table = database.transaction("keyval", "readwrite").objectStore("keyval");
  entries.forEach(([key, text]) => table.put(text, key));
  const [keys, texts] = await Promise.all([table.getAllKeys(), table.getAll()].map(done));
  database.close();
  return keys.map((key, index) => [key, texts[index]]);
}

/** The stored records whose keys start with `prefix`, such as "race:" or "capture:". */
export const stored = async (page, prefix) =>
  (await page.evaluate(exchangeEntries, []))
    .filter(([key]) => key.startsWith(prefix))
    .map(([, text]) => JSON.parse(text).data);

export const storedMarks = async (page) => (await stored(page, "race:")).flatMap(({ marks }) => marks);

/** Stores each record of `records` under its key. The app reads them when the page is reloaded. */
export const store = (page, records) =>
  page.evaluate(
    exchangeEntries,
    Object.entries(records).map(([key, data]) => [key, JSON.stringify({ version: FORMAT_VERSION, data })]),
  );

/** A file from the app's storage, as a Buffer. */
export async function storedFile(page, path) {
  const base64 = await page.evaluate(async (names) => {
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1)) folder = await folder.getDirectoryHandle(name);
    const file = await (await folder.getFileHandle(names.at(-1))).getFile();
    return new Uint8Array(await file.arrayBuffer()).toBase64();
  }, path.split("/"));
  return Buffer.from(base64, "base64");
}

export const storedTimes = async (page, path) => new Float64Array(new Uint8Array(await storedFile(page, path)).buffer);

/** Presses Record, and resolves to the record of its window once its fine scan and video are done. */
export async function recordFinish(page) {
  // What crossed before the press's window is stored too, as a capture of its own.
  const sinceMs = Date.now() - 50;
  await button(page, "Record").click();
  const finished = async () =>
    (await stored(page, "capture:")).find(({ pressEpochMs, pending }) => pressEpochMs > sinceMs && !pending.length);
  await expect.poll(finished, { timeout: 60000 }).toBeTruthy();
  return finished();
}
