import { button, createRace, expect, stored, test } from "./support/app.js";

/** Notes each sound that is not muted and each white flash, on the page's epoch clock, and gives the camera a torch. */
function watch() {
  const now = () => performance.timeOrigin + performance.now();
  const seen = (window.seen = { sounds: [], flashes: [], torch: [] });
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    const name = this.src.match(/sounds\/(\w+)/)?.[1];
    if (name && !this.muted && !this.loop) {
      const sound = { name, volume: this.volume, askedMs: now() };
      seen.sounds.push(sound);
      setTimeout(() => (sound.onsetMs = now() - this.currentTime * 1000), 260);
    }
    return play.call(this);
  };
  const isFlash = (node) => node.dataset?.testid === "screen-flash";
  new MutationObserver((changes) => {
    if (changes.some(({ addedNodes }) => [...addedNodes].some(isFlash))) seen.flashes.push(now());
  }).observe(document.body, { childList: true, subtree: true });

  const track = MediaStreamTrack.prototype;
  const { getCapabilities, applyConstraints } = track;
  track.getCapabilities = function () {
    return { ...getCapabilities.call(this), torch: true };
  };
  track.applyConstraints = async function (constraints) {
    const torch = constraints.advanced?.[0]?.torch ?? constraints.torch;
    return torch === undefined ? applyConstraints.call(this, constraints) : void seen.torch.push(torch);
  };
}

const seen = (page) => page.evaluate(() => window.seen);
const soundNames = async (page) => (await seen(page)).sounds.map(({ name }) => name);
const race = async (page) => (await stored(page, "race:"))[0];

async function openGun(page, place = "Beside the start") {
  await page.evaluate(watch);
  await createRace(page);
  if (await page.evaluate(async () => (await navigator.permissions.query({ name: "camera" })).state === "granted"))
    await expect(page.getByText(/\d+ fps/).first()).toBeVisible();
  await button(page, "Gun").click();
  // The second tap lands on Fire, which lies beneath.
  await button(page, place).dblclick();
  await page.waitForTimeout(600);
  expect(await soundNames(page)).toEqual([]);
}

test("Fire plays the sound, flashes and starts the race at the sound; Recall takes it back", async ({ page }) => {
  await openGun(page, "At the finish of a 100 m");
  await expect(page.getByText("Time zero is 0.29 s after the shot.")).toBeVisible();
  await button(page, "Fire").dblclick();
  await expect(button(page, "Stop")).toBeVisible();

  const { sounds, flashes, torch } = await seen(page);
  const { startEpochMs, startSource, state } = await race(page);
  expect({ state, startSource }).toEqual({ state: "running", startSource: "gun" });
  expect(sounds).toMatchObject([{ name: "pistol", volume: 1 }]);
  expect(Math.abs(startEpochMs - sounds[0].onsetMs - 291.5)).toBeLessThan(40);
  expect(flashes).toHaveLength(1);
  expect(flashes[0]).toBeGreaterThan(sounds[0].askedMs);
  expect(torch).toEqual([true, false]);

  await button(page, "Recall").click();
  await expect(button(page, "Start")).toBeVisible();
  await expect.poll(() => soundNames(page)).toEqual(["pistol", "pistol", "pistol"]);
});

test.describe("without the camera", () => {
  test.use({ granted: [] });

  test("Cancel stops the countdown, and the spoken commands end in a shot", async ({ page }) => {
    await openGun(page);
    await page.getByRole("radio", { name: "Countdown" }).click();
    await button(page, "Fire").click();
    await expect(button(page, "Fire")).toHaveText("3");
    await button(page, "Cancel").click();

    await page.getByRole("radio", { name: "Commands" }).click();
    await button(page, "Fire").click();
    await expect.poll(async () => (await race(page)).state).toBe("running");
    expect(await soundNames(page)).toEqual(["marks", "set", "pistol"]);
  });

  test("a sound that the browser holds back starts no race", async ({ page }) => {
    await openGun(page);
    await page.evaluate(() => void (HTMLMediaElement.prototype.play = async () => {}));
    await button(page, "Fire").click();
    await expect(page.getByText("The gun did not fire")).toBeVisible();
    expect((await race(page)).state).toBe("idle");
  });
});
