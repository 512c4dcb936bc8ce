import { DEMO_RUNNERS } from "../src/media/demo/scene.js";
import { button, expect, storedFile, storedMarks, storedTimes, test } from "./support/app";
import { storeDemoRace, storeLongRace, tileOf } from "./support/storedRaces";

const FLAGS_AND_RULER_PX = 58;

const cursor = (page) => page.getByRole("slider", { name: "Cursor" });
const rows = (page) => page.getByRole("button", { name: /^Place \d/ });
const labelsOf = (locator) => locator.evaluateAll((all) => all.map((row) => row.ariaLabel));

/** `m:ss.SS`, rounded up, written apart from the app's own formatter. */
function shown(ms) {
  const hundredths = Math.ceil(Math.round(ms) / 10);
  return `${Math.floor(hundredths / 6000)}:${((hundredths % 6000) / 100).toFixed(2).padStart(5, "0")}`;
}

async function openResult(page, name) {
  await (await tileOf(page, name)).click();
  await expect(button(page, "Accept all")).toBeVisible();
  await expect(cursor(page)).toHaveAttribute("aria-busy", "false");
}

async function openDemoResult(page) {
  const { race, capture } = await storeDemoRace(page);
  await openResult(page, race.name);
  return capture;
}

async function addMark(page, label) {
  await button(page, "Add mark").click();
  await button(page, "New name").click();
  await page.getByLabel("Bib or name").fill(label);
  await page.keyboard.press("Enter");
  await expect(page.getByRole("button", { name: new RegExp(`^Place \\d, ${label}`) })).toBeVisible();
  return (await storedMarks(page)).at(-1);
}

test("the demo race's suggestions, once accepted, give its known times and places", async ({ page }) => {
  await openDemoResult(page);
  expect(await storedMarks(page)).toEqual([]);
  await button(page, "Accept all").click();

  const known = DEMO_RUNNERS.map(({ crossingMs }) => crossingMs).sort((a, b) => a - b);
  await expect(rows(page)).toHaveCount(known.length);
  const timed = (await storedMarks(page)).sort((a, b) => a.place - b.place);
  const labels = await labelsOf(rows(page));
  known.forEach((ms, index) => {
    expect(Math.abs(timed[index].raceTimeMs - ms)).toBeLessThanOrEqual(10);
    expect(labels[index]).toContain(`Place ${index + 1}, ${shown(timed[index].raceTimeMs)}`);
  });
  // Lanes are numbered from the far side, which is the top of the picture.
  const lanes = timed.map(({ y }) => timed.filter((other) => other.y <= y).length);
  expect(lanes).toEqual([...DEMO_RUNNERS].sort((a, b) => a.crossingMs - b.crossingMs).map(({ lane }) => lane));
});

test("the cursor reads its column's timestamp less the start, and marks sort and tie", async ({ page }) => {
  const capture = await openDemoResult(page);
  const times = await storedTimes(page, capture.columnTimestampsPath);
  const expectColumn = (index) => expect(cursor(page)).toHaveAttribute("aria-valuetext", shown(times[index]));
  await button(page, "More").click();
  await page.getByRole("switch", { name: "Fine scan" }).click();
  await expect(page.getByRole("switch", { name: "Fine scan" })).not.toBeChecked();
  await button(page, "More").click();
  const { columnIndex } = await addMark(page, "Second");

  await test.step("acceptance check 4: read a time", async () => {
    await expectColumn(columnIndex);
    await button(page, "Nudge later").click();
    await expectColumn(columnIndex + 1);
    await page.keyboard.press("ArrowLeft");
    await expectColumn(columnIndex + 2);
  });

  await test.step("acceptance check 5: order and ties", async () => {
    await addMark(page, "Third");
    for (let step = 0; step < 3; step++) await page.keyboard.press("ArrowRight");
    await expectColumn(columnIndex - 1);
    await addMark(page, "First");
    const places = async () => (await labelsOf(rows(page))).map((label) => label.split(", ", 2).join(" "));
    expect(await places()).toEqual(["Place 1 First", "Place 2 Second", "Place 3 Third"]);
    await addMark(page, "Level");
    expect(await places()).toEqual(["Place 1 First", "Place 1 Level", "Place 3 Second", "Place 4 Third"]);
  });
});

test("the mouse moves the cursor, zooms to 8 times and marks with a click", async ({ page }) => {
  const capture = await openDemoResult(page);
  const box = await cursor(page).boundingBox();
  const y = box.y + 45;
  const cursorMs = async () =>
    (await cursor(page).getAttribute("aria-valuetext")).split(":").reduce((m, s) => m * 60 + Number(s)) * 1000;

  /** How much time lies between the clicks at two places, 200 px apart. */
  async function msAcross() {
    const readings = [];
    for (const x of [300, 100]) {
      const before = await cursorMs();
      await page.mouse.click(x, y);
      await expect.poll(cursorMs).not.toBe(before);
      readings.push(await cursorMs());
    }
    return readings[1] - readings[0];
  }

  const wholeMs = await msAcross();
  await page.keyboard.press("+");
  await expect.poll(msAcross).toBeLessThan(wholeMs / 1.2);
  await page.mouse.wheel(0, -3000);
  const { speedPxPerS } = JSON.parse(await storedFile(page, capture.fineFindingsPath));
  const closeMs = 200 / ((8 * (box.height - FLAGS_AND_RULER_PX) * speedPxPerS) / capture.imageHeightPx / 1000);
  expect(Math.abs((await msAcross()) - closeMs)).toBeLessThan(15);

  const before = await cursorMs();
  await page.mouse.move(100, y);
  await page.mouse.down();
  await page.mouse.move(300, y, { steps: 10 });
  await page.mouse.up();
  await expect.poll(cursorMs).toBeLessThan(before - closeMs / 2);

  await page.mouse.click(290, y);
  await expect(rows(page)).toHaveCount(1);
  const [mark] = await storedMarks(page);
  await expect(cursor(page)).toHaveAttribute("aria-valuetext", shown(mark.raceTimeMs));
});

test.describe("with a finger", () => {
  test.use({ hasTouch: true });

  test("a pinch zooms about the fingers", async ({ page }) => {
    await openDemoResult(page);
    const box = await cursor(page).boundingBox();
    const [x, y] = [150, box.y + box.height * 0.7];
    const session = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });

    /** The point of the race at a spot, found by putting a mark there. */
    async function pointAt(spotX) {
      const before = await cursor(page).getAttribute("aria-valuetext");
      await page.touchscreen.tap(spotX, y);
      await expect(cursor(page)).not.toHaveAttribute("aria-valuetext", before);
      await button(page, "Add mark").click();
      await expect.poll(() => storedMarks(page)).toHaveLength(1);
      const [mark] = await storedMarks(page);
      await button(page, "Undo add").click();
      await expect.poll(() => storedMarks(page)).toHaveLength(0);
      return mark;
    }

    const [under, beside] = [await pointAt(x), await pointAt(x + 60)];
    for (const px of [20, 22, 24, 26, 28, 30, 32, 34, 36, 38, 40, 50, 70, 100, 130]) {
      const fingers = [-px, px].map((by, id) => ({ x: x + by, y, id }));
      await touch(px === 20 ? "touchStart" : "touchMove", fingers);
    }
    await touch("touchEnd", []);
    const [underNow, besideNow] = [await pointAt(x), await pointAt(x + 60)];
    expect(Math.abs(underNow.epochMs - under.epochMs)).toBeLessThan(25);
    expect(Math.abs(underNow.y - under.y)).toBeLessThan(0.02);
    expect(underNow.epochMs - besideNow.epochMs).toBeLessThan((under.epochMs - beside.epochMs) / 2);
  });
});

test("on a small phone all 12 of a long race are accepted with one tap, and every action is in reach", async ({
  page,
}) => {
  const recorded = await storeDemoRace(page);
  await storeLongRace(page, recorded, { name: "800 m", count: 6, everyMs: 9000, finishers: 2 });
  await page.setViewportSize({ width: 375, height: 647 });
  await openResult(page, "800 m");
  for (const name of ["Frame step", "Play video", "Save image", "Save video", "Share", "Add mark", "Accept all"]) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  }
  await button(page, "Accept all").click();
  await button(page, "Show all results").click();
  await expect(rows(page)).toHaveCount(12);
  await button(page, "Frame step").click();
  await expect(button(page, "Frame step")).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Next frame")).toBeInViewport({ ratio: 1 });
});
