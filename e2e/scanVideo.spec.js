import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { DEMO_RUNNERS } from "../src/media/demo/scene.js";
import { button, expect, stored, storedFile, storedMarks, test } from "./support/app.js";

const DEMO = "assets/demo-race.mp4";
const KNOWN_MS = DEMO_RUNNERS.map(({ crossingMs }) => crossingMs).sort((a, b) => a - b);
/** The demo's own fine scan is no nearer than this to its drawn chests. */
const WITHIN_MS = 10;

function encode(name, args) {
  const video = test.info().outputPath(name);
  execFileSync("ffmpeg", ["-v", "error", ...args, video]);
  return video;
}

/** A second tap on one spot counts only after a pause. */
async function press(page, name) {
  await page.waitForTimeout(500);
  await page.getByRole("button", { name, exact: true }).click();
}

async function open(page, video) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, "Open a video")]);
  await chooser.setFiles(video);
}

async function dragGuideTo(page, guideX) {
  const picture = await page.getByTestId("video-box").last().boundingBox();
  const guide = await page.getByRole("slider", { name: "Guide line" }).boundingBox();
  const [fromX, y] = [guide.x + guide.width / 2, guide.y + guide.height / 2];
  const toX = picture.x + picture.width * guideX;
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: 20 });
  // The drag counts from where it was recognised, so what is left over is made up.
  const reached = await page.getByRole("slider", { name: "Guide line" }).boundingBox();
  await page.mouse.move(2 * toX - reached.x - reached.width / 2, y);
  await page.mouse.up();
}

/** The race times that the stored scans suggest. */
async function suggestedMs(page, isWanted = () => true) {
  const [[{ startEpochMs }], captures] = [await stored(page, "race:"), await stored(page, "capture:")];
  const times = [];
  for (const { fineFindingsPath } of captures) {
    const { suggestions } = JSON.parse(await storedFile(page, fineFindingsPath));
    times.push(...suggestions.filter(isWanted).map(({ epochMs }) => epochMs - startEpochMs));
  }
  return times.sort((a, b) => a - b);
}

async function expectKnownTimes(page, earlierMs = 0) {
  await expect.poll(async () => (await stored(page, "capture:")).length, { timeout: 90000 }).toBeGreaterThan(0);
  const errors = (await suggestedMs(page)).map((ms, n) => Math.round(ms + earlierMs - KNOWN_MS[n]));
  expect(errors.map((ms) => (Math.abs(ms) <= WITHIN_MS ? "near" : ms))).toEqual(KNOWN_MS.map(() => "near"));
}

async function startAtFirstFrame(page) {
  await press(page, "Set the start");
  await press(page, "This frame, 0:00.00");
}

test("a video scanned off the line gives its known times once the line is moved", async ({ page }) => {
  await open(page, DEMO);
  await startAtFirstFrame(page);
  await dragGuideTo(page, 0.4);
  await press(page, "Scan");
  await press(page, "No, it is real speed");
  await button(page, "More").click({ timeout: 90000 });
  expect((await suggestedMs(page))[0]).toBeLessThan(KNOWN_MS[0] - 20);

  await press(page, "Move the line");
  await dragGuideTo(page, 0.5);
  await press(page, "Scan again");
  await expect(page.getByTestId("New line")).toContainText("6 athletes found", { timeout: 90000 });
  await press(page, "Use the new scan");
  await expect.poll(async () => (await stored(page, "capture:"))[0].guideX).toBeCloseTo(0.5, 2);
  await expectKnownTimes(page);

  await press(page, "More");
  await press(page, /^Accept all/);
  const sureMs = await suggestedMs(page, ({ isSure }) => isSure);
  expect(sureMs.length).toBeGreaterThanOrEqual(5);
  await expect.poll(async () => (await storedMarks(page)).length).toBe(sureMs.length);
  const times = (await storedMarks(page)).map(({ raceTimeMs }) => raceTimeMs).sort((a, b) => a - b);
  expect(times).toEqual(sureMs.map((ms) => expect.closeTo(ms, -0.5)));
});

test("a slowed HDR file that lies on its side, with a late frame, gives the same times", async ({ page }) => {
  const toHlg = "zscale=tin=bt709:pin=bt709:min=bt709:t=arib-std-b67:p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le";
  const filter = `transpose=1,${toHlg},setpts='(N/15+0.02*eq(N,10))/TB'`;
  const tags = ["-color_primaries", "bt2020", "-color_trc", "arib-std-b67", "-colorspace", "bt2020nc"];
  const timing = ["-vsync", "0", "-enc_time_base", "-1", "-preset", "ultrafast", "-crf", "14"];
  const turned = encode("turned.mp4", ["-ss", "3.5", "-t", "3.5", "-i", DEMO, "-vf", filter, ...tags, ...timing]);
  await open(page, encode("tagged.mov", ["-i", turned, "-c", "copy", "-metadata:s:v", "rotate=90"]));
  await startAtFirstFrame(page);
  await press(page, "Scan");
  await press(page, "Yes, it is slowed");
  await page.getByLabel("Times slower than life").fill("2x");
  await press(page, "Scan at this speed");
  await expectKnownTimes(page, 3500);
});

test("the start can be a shot in the video's sound, less the time that it took to arrive", async ({ page }) => {
  const bang = "aevalsrc='(random(0)-0.5)*(0.004+1.6*gte(t,1.5)*exp((1.5-t)*50))':s=48000:d=10";
  await open(page, encode("shot.mp4", ["-i", DEMO, "-f", "lavfi", "-i", bang, "-c:v", "copy"]));
  await press(page, "Set the start");
  await press(page, /^The shot at 0:01\.5[01]$/);
  await page.getByLabel("Distance in metres").fill("34.3");
  await press(page, "Use this distance");
  await press(page, "Scan");
  await press(page, "No, it is real speed");
  await expectKnownTimes(page, 1400);
});

test("a file that cannot be read names the cause, and neither it nor Cancel changes anything", async ({ page }) => {
  const notes = test.info().outputPath("notes.mp4");
  writeFileSync(notes, "Lane 4 won, I think. ".repeat(9));
  await open(page, notes);
  await expect(page.getByText("The file is not an MP4 or MOV video.")).toBeVisible();
  await press(page, "OK");

  await open(page, DEMO);
  await press(page, "Scan");
  await press(page, "No, it is real speed");
  await expect(page.getByRole("progressbar", { name: "Scanning" })).toBeVisible();
  await button(page, "Cancel").click();
  await page.waitForTimeout(3000);
  await expect(button(page, "Scan")).toBeVisible();
  expect([await stored(page, "race:"), await stored(page, "capture:")]).toEqual([[], []]);
});
