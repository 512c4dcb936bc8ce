import { button, expect, test } from "./support/app.js";

test("a dialog keeps the caret, shuts out what lies behind it, and closes on Escape", async ({ page }) => {
  await button(page, "New race").click();
  const field = page.getByLabel("Race name");
  await field.fill("Ht 1");
  await field.press("Home");
  await field.press("ArrowRight");
  await field.pressSequentially("ea");
  await expect(field).toHaveValue("Heat 1");
  await expect(button(page, "Try the demo race")).toBeHidden();
  await page.keyboard.press("Escape");
  await expect(button(page, "Try the demo race")).toBeVisible();
});
