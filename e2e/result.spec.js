import { DEMO_RUNNERS, LOOP_MS } from "../src/media/demo/scene.js";
import { button, expect, openDemo, recordFinish, stored, storedMarks, storedTimes, test } from "./support/app";

const cursor = (page) => page.getByRole("slider", { name: "Cursor" });
const rows = (page) => page.getByRole("button", { name: /^Place \d/ });
const labelsOf = (locator) => locator.evaluateAll((all) => all.map((row) => row.ariaLabel));

/** `m:ss.SS`, rounded up, written apart from the app's own formatter. */
function shown(ms) {
  const hundredths = Math.ceil(Math.round(ms) / 10);
  return `${Math.floor(hundredths / 6000)}:${((hundredths % 6000) / 100).toFixed(2).padStart(5, "0")}`;
}

async function recordDemo(page) {
  await openDemo(page);
  await button(page, "Start").click();
  await page.getByText("Press Record now").waitFor();
  const capture = await recordFinish(page);
  await expect(page.getByRole("switch", { name: "Fine scan" })).toBeChecked();
  const [{ startEpochMs }] = await stored(page, "race:");
  return { capture, startEpochMs };
}

async function addMark(page, label) {
  await button(page, "Add mark").click();
  await page.getByLabel("Bib or name").fill(label);
  await button(page, "Done").click();
  await expect(button(page, "Done")).toBeHidden();
  return (await storedMarks(page)).find((mark) => mark.label === label);
}

test("the demo race's suggestions, once accepted, give its known times and places", async ({ page }) => {
  const { capture, startEpochMs } = await recordDemo(page);
  expect(await storedMarks(page)).toEqual([]);
  await button(page, "Accept all").click();
  await button(page, "Show all results").click();

  // A slow machine may press Record late, or in a later loop of the scene.
  const loopMs = Math.floor((capture.pressEpochMs - startEpochMs) / LOOP_MS) * LOOP_MS;
  const known = DEMO_RUNNERS.map(({ crossingMs }) => loopMs + crossingMs).sort((a, b) => a - b);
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
  const { capture, startEpochMs } = await recordDemo(page);
  const times = await storedTimes(page, capture.columnTimestampsPath);
  const expectColumn = (index) =>
    expect(cursor(page)).toHaveAttribute("aria-valuetext", shown(times[index] - startEpochMs));
  await page.getByRole("switch", { name: "Fine scan" }).click();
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
  await recordDemo(page);
  const box = await cursor(page).boundingBox();
  const y = box.y + 70;
  const cursorMs = async () =>
    (await cursor(page).getAttribute("aria-valuetext")).split(":").reduce((m, s) => m * 60 + Number(s)) * 1000;

  /** How much time lies between the clicks at two places, 200 px apart. */
  async function msAcross() {
    const readings = [];
    for (const x of [330, 130]) {
      const before = await cursorMs();
      await page.mouse.click(x, y);
      await expect.poll(cursorMs).not.toBe(before);
      readings.push(await cursorMs());
    }
    return readings[1] - readings[0];
  }

  const wide = await msAcross();
  await page.mouse.wheel(0, -3000);
  expect(Math.abs((await msAcross()) - wide / 8)).toBeLessThan(12);

  const before = await cursorMs();
  await page.mouse.move(130, y);
  await page.mouse.down();
  await page.mouse.move(330, y, { steps: 10 });
  await page.mouse.up();
  await expect.poll(cursorMs).toBeLessThan(before - wide / 16);

  await page.mouse.click(320, y);
  await button(page, "Done").click();
  const [mark] = await storedMarks(page);
  await expect(cursor(page)).toHaveAttribute("aria-valuetext", shown(mark.raceTimeMs));
});
