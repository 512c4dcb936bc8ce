import sample from "../tests/fixtures/storage-v1.json";
import { button, createRace, expect, stored, test } from "./support/app";

test("a second tab is turned away until the first has closed, and overwrites nothing", async ({ page }) => {
  await createRace(page, "Final");
  const second = await page.context().newPage();
  await second.goto("/");
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await button(page, "Start").click();
  await expect.poll(async () => (await stored(page, "race:"))[0].state).toBe("running");
  await page.goto("about:blank");
  await second.reload();
  await expect(second.getByText("running")).toBeVisible();
});

test("what format 1 kept in localStorage opens, with its marks", async ({ page }) => {
  await expect(button(page, "New race")).toBeVisible();
  const { races, sync, ...records } = sample.keys;
  await page.evaluate((keys) => Object.assign(localStorage, keys), records);
  await page.reload();
  await button(page, "Results").click();
  await expect(page.getByText("Zoë")).toBeVisible();
  await expect.poll(async () => (await stored(page, "race:"))[0]?.marks.length).toBe(2);
});
