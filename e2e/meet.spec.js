import { readFileSync } from "node:fs";
import { button, expect, recordFinish, store, stored, test } from "./support/app.js";

const NAMES = ["Álpha", "Bravo-Écho", "O'Scar", "Føxtrot", "Zülu", "Golf"].map((name) => `Runner ${name}`);
const LIST = [
  "Event;Heat;Lane;Bib;Name",
  ...NAMES.map((name, index) => `60 m;1;${index + 1};00${index + 1};${name}`),
  "200 m;1;3;18B;Runner Hotel",
].join("\r\n");

async function downloadBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

test("a listed heat of six goes from Record to named results with one tap a name, and on to its files", async ({
  page,
}) => {
  await button(page, "Start list").click();
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Open a file").click()]);
  await chooser.setFiles({ name: "list.csv", mimeType: "text/csv", buffer: Buffer.from(LIST, "latin1") });
  await expect(page.getByText("2 heats, 7 entries")).toBeVisible();
  await button(page, "Use this list").click();
  // It lies where the last button was, so a quicker tap is taken for a double one.
  await page.waitForTimeout(600);
  await button(page, "Time 60 m Heat 1").click();

  // The demo's runners stand in for a camera's.
  await expect.poll(() => stored(page, "race:")).toHaveLength(1);
  const [race] = await stored(page, "race:");
  await store(page, { [`race:${race.id}`]: { ...race, isDemo: true } });
  await page.reload();
  await button(page, "Open Capture").click();
  await button(page, "Start").click();
  await page.getByText("Press Record now").waitFor();

  await recordFinish(page);
  await button(page, "Accept all").click();
  // Which of the demo's runners are sure changes with the frames that a press keeps.
  const doubt = button(page, "Mark it");
  await expect(async () => {
    if (await doubt.isVisible()) await doubt.click({ timeout: 1000 });
    await expect(page.getByText("Who is this?")).toBeVisible({ timeout: 600 });
  }).toPass();
  for (const name of NAMES) await page.getByRole("button", { name: `${name}, Lane` }).click();
  await expect(page.getByText("Who is this?")).toBeHidden();

  await button(page, "Next heat").click();
  await expect.poll(async () => (await stored(page, "race:")).map(({ name }) => name)).toContain("200 m Heat 1");
  await page.reload();
  await button(page, "Results").click();
  await button(page, "Share 60 m Heat 1").click();
  const lif = await downloadBy(page, "As LIF");
  const csv = await downloadBy(page, "As CSV");

  const results = lif.bytes
    .toString("latin1")
    .trim()
    .split("\r\n")
    .slice(1)
    .map((line) => line.split(","));
  expect(lif.name).toBe("001-1-01.lif");
  expect(results.map(([place, bib, , last, first]) => `${place} ${bib} ${first} ${last}`)).toEqual(
    NAMES.map((name, index) => `${index + 1} 00${index + 1} ${name}`),
  );
  results.forEach((cells, index) => expect(csv.bytes.toString()).toContain(`${NAMES[index]},,${cells[6]}h,`));
});
