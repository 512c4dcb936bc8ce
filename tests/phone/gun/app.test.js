// The gun and the keys in the whole app, with the camera's own torch and the microphone.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { camera } from "../../support/fakeCamera";
import { pressKey } from "../../support/fakeKeys";
import { microphone } from "../../support/fakeMicrophone";
import { speaker } from "../../support/fakeSpeaker";
import { app, currentRace, now } from "../../support/phone";
import { launchWhole, pass } from "../../support/wholeApp";

const SPEAKER_LATE_MS = 150;

async function press(name, ms = 500) {
  fireEvent.press(screen.getByRole("button", { name }));
  await pass(ms);
}

/** A wireless speaker's bang, as the microphone hears it. */
function bangAt(timeMs) {
  const sinceMs = timeMs - speaker.heard.at(-1)?.atMs - SPEAKER_LATE_MS;
  return sinceMs >= 0 ? Math.cos(sinceMs * 12) * Math.exp(-sinceMs / 80) : 0;
}

/** The guide's zero test. Resolves to how long after time zero the shot was heard. */
async function zeroTest() {
  await press("Mark start");
  await press("Gun");
  await press("Fire", 4000);
  await press("Time zero");
  fireEvent.press(screen.getAllByRole("button", { name: /Start clip at/ })[0]);
  await pass(1000);
  const [number] = screen.getByText(/ms from time zero/).props.children.split(" ");
  await press("Back");
  return Number(number.replace("−", "-"));
}

test("Fire sounds, flashes and starts; the zero test finds a speaker's delay; volume-down records", async () => {
  jest.useFakeTimers();
  camera.frameSize = { width: 36, height: 64 };
  microphone.soundAt = bangAt;
  speaker.isSilentSwitchOn = true;
  const { volume } = speaker;
  await launchWhole();
  await press("New race");
  fireEvent.changeText(screen.getByLabelText("Race name"), "Heat 1");
  await press("Create race", 1500);

  await press("Gun");
  await press("Beside the start");
  await press("Fire", 1200);
  expect(speaker.heard).toMatchObject([{ level: 1 }]);
  expect(camera.torch.map(({ isOn }) => isOn)).toEqual([true, false]);
  expect(currentRace()).toMatchObject({ state: "running", startSource: "gun" });
  expect(screen.getByRole("button", { name: "Recall" })).toBeTruthy();
  expect(camera.starts).toHaveLength(1);
  expect(app.camera.ring.since(0)[0].timestampMs).toBeLessThan(now() - 2000);
  await pass(1000);

  expect(Math.abs((await zeroTest()) - SPEAKER_LATE_MS)).toBeLessThan(30);
  act(() => app.settings.changeSettings({ gunDelayMs: SPEAKER_LATE_MS }));
  expect(Math.abs(await zeroTest())).toBeLessThan(30);

  act(() => pressKey("volumeDown"));
  await pass(3000);
  expect(app.captures.capturesOfRace(currentRace().id)).toHaveLength(1);
  expect(currentRace().state).toBe("running");
  expect(speaker.volume).toBe(volume);
});
