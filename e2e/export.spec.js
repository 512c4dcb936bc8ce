import { execFileSync, spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { DEMO_RUNNERS } from "../src/media/demo/scene.js";
import { button, expect, openDemo, store, stored, storedFile, test } from "./support/app.js";

const NAMES = ["محمد بن عبد الله", "欧阳娜娜 🏃‍♀️", "=SUM(A1)", "Zoë Łukasiewicz-Featherstoneha", "प्रिया शर्मा", "007"];
const STEM = /^Demo-race_\d{4}-\d\d-\d\d_\d\d-\d\d-\d\d/;

async function downloadBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  expect(download.suggestedFilename()).toMatch(STEM);
  return { ending: download.suggestedFilename().replace(STEM, ""), path, bytes: readFileSync(path) };
}

function countPixels(path, hex) {
  const pixels = execFileSync("ffmpeg", ["-v", "error", "-i", path, "-f", "rawvideo", "-pix_fmt", "rgb24", "-"], {
    maxBuffer: 2 ** 26,
  });
  const [red, green, blue] = Buffer.from(hex.slice(1), "hex");
  let count = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    if (Math.abs(pixels[at] - red) + Math.abs(pixels[at + 1] - green) + Math.abs(pixels[at + 2] - blue) < 16) count++;
  }
  return count;
}

/** The pointer waits on the button, since on a busy machine a locator's checks can outlast the cue. */
async function recordOnCue(page) {
  await button(page, "Record").hover();
  await page.waitForFunction(() => document.body.textContent.includes("Press Record now"), null, { polling: 50 });
  await page.mouse.down();
  await page.mouse.up();
  await expect.poll(async () => (await stored(page, "capture:"))[0]?.pending, { timeout: 60000 }).toEqual([]);
  return (await stored(page, "capture:"))[0];
}

async function openMarked(page) {
  await page.reload();
  await button(page, "Gallery").click();
  await page.getByRole("button", { name: /6 marks/ }).click();
}

/** Stores a mark for each runner, and comes back to the capture after a restart. */
async function markRunners(page, capture) {
  const [race] = await stored(page, "race:");
  const { startEpochMs } = race;
  const loopMs = Math.floor((capture.pressEpochMs - startEpochMs) / 10000) * 10000;
  const marks = DEMO_RUNNERS.map(({ crossingMs }, index) => ({
    ...{ id: `m${index}`, captureId: capture.id, columnIndex: 0, readFrom: "fine", raceTimeMs: null, place: null },
    ...{
      epochMs: startEpochMs + loopMs + crossingMs,
      y: 0.39 + index * 0.03,
      label: NAMES[index],
      counts: true,
      colourIndex: index,
    },
  }));
  await store(page, { [`race:${race.id}`]: { ...race, marks } });
  await openMarked(page);
}

test("a demo finish downloads as picture, slit image, video and text", async ({ page }) => {
  await openDemo(page);
  await expect(page.getByText("Press Start to send the runners off")).toBeVisible();
  await button(page, "Start").click();
  const capture = await recordOnCue(page);
  await markRunners(page, capture);

  const video = await downloadBy(page, "Save video");
  expect(video.ending).toBe(".mp4");
  expect(video.bytes.equals(await storedFile(page, capture.videoPath))).toBe(true);
  await expect(page.getByText("Downloaded the video.")).toBeVisible();

  await button(page, "Save image").click();
  await expect(page.getByRole("img", { name: "Preview of the picture" })).toBeVisible();
  const picture = await downloadBy(page, "Save image");
  expect([picture.ending, picture.bytes.readUInt32BE(16)]).toEqual([".png", 1920]);
  for (const { vest } of DEMO_RUNNERS) expect(countPixels(picture.path, vest), vest).toBeGreaterThan(100);

  await page.getByRole("radio", { name: "All filmed" }).click();
  const whole = await downloadBy(page, "Share image");
  expect(whole.ending).toBe("_whole.png");
  expect(whole.bytes.readUInt32BE(20)).toBeLessThan(picture.bytes.readUInt32BE(20));

  await page.getByRole("radio", { name: "Bare slit" }).click();
  const slit = await downloadBy(page, "Save image");
  expect(slit.bytes.equals(await storedFile(page, capture.imagePath))).toBe(true);

  await button(page, "Back").click();
  await button(page, "Share").click();
  const shared = await downloadBy(page, "Picture with times");
  expect(shared.bytes.equals(picture.bytes)).toBe(true);
  await button(page, "Share").click();
  await page.getByRole("button", { name: "Results", exact: true }).last().click();
  const results = await downloadBy(page, "As text");
  expect(results.ending).toBe(".txt");
  expect(results.bytes.toString()).toMatch(
    /Start: hand start\nDemo: .*\n\n1\. Zoë .* \| 0:\d4\.62 \| hand time \d?4\.7h\n2\. 007 \|/,
  );
  expect((await stored(page, "capture:"))[0].savedToLibrary).toBe(false);

  // With the same film before and after it, the stretch in view lies across a seam.
  const lengthMs = capture.windowEndMs - capture.windowStartMs;
  for (const byMs of [-lengthMs, lengthMs]) {
    const window = { windowStartMs: capture.windowStartMs + byMs, windowEndMs: capture.windowEndMs + byMs };
    await store(page, { [`capture:${byMs}`]: { ...capture, ...window, id: `${byMs}`, shiftMs: byMs } });
  }
  await openMarked(page);
  const joined = await downloadBy(page, "Save video");
  expect(joined.bytes.equals(video.bytes)).toBe(false);
  const probe = ["-v", "error", "-show_entries", "format=duration", "-of", "csv=p=0", joined.path];
  expect(Number(execFileSync("ffprobe", probe))).toBeGreaterThan(3.5);
  const decode = ["-v", "error", "-i", joined.path, "-enc_time_base", "1/90000", "-f", "null", "-"];
  expect(spawnSync("ffmpeg", decode).stderr.toString()).toBe("");
});
