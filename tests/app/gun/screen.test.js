import { heardNames, pass, setAppState, torch, zeroAfter } from "../../support/gunRig";
import { act, fireEvent, screen } from "@testing-library/react-native";
import GunSettings from "../../../src/components/gun/GunSettings";
import RecallButton from "../../../src/components/gun/RecallButton";
import GunScreen from "../../../src/screens/GunScreen";
import { speaker } from "../../support/fakeSpeaker";
import { app, currentRace } from "../../support/phone";
import { navigation, renderInApp, renderScreens } from "../../support/screens";

// The rig stands in for the camera, whose own session would replace it.
beforeEach(() => jest.spyOn(app.camera, "holdCamera").mockImplementation(() => jest.fn()));

const route = () => navigation.getCurrentRoute().name;
const press = (name, role = "button") => fireEvent.press(screen.getByRole(role, { name }));

async function openGun() {
  renderScreens({ Capture: RecallButton, Gun: GunScreen });
  act(() => navigation.navigate("Gun"));
  await pass(1000);
}

afterEach(() => pass(15000));

test("Fire sounds, flashes, starts the race and returns to Capture, where Recall stays for 10 s", async () => {
  await openGun();
  press("Fire");
  await pass(60);
  expect(screen.queryByTestId("screen-flash")).toBeNull();
  await pass(150);
  expect([heardNames(), torch.isOn()]).toEqual([["pistol"], true]);
  expect(screen.getByTestId("screen-flash")).toBeTruthy();
  await pass(300);
  expect(screen.getByText("Go")).toBeTruthy();
  await pass(400);
  expect(route()).toBe("Capture");
  expect(currentRace()).toMatchObject({ state: "running", startSource: "gun" });
  await pass(9500);
  expect(screen.getByRole("button", { name: "Recall" })).toBeTruthy();
  await pass(500);
  expect(screen.queryByRole("button", { name: "Recall" })).toBeNull();
});

test("the camera is held steady from before Fire until Gun closes", async () => {
  await openGun();
  expect(app.camera.holdCamera.mock.calls).toEqual([[{ steady: true }]]);
  const release = app.camera.holdCamera.mock.results[0].value;
  expect(release).not.toHaveBeenCalled();
  press("Fire");
  await pass(1000);
  expect(release).toHaveBeenCalledTimes(1);
});

test("Recall belongs to the race of the shot", async () => {
  await openGun();
  press("Fire");
  await pass(2000);
  act(() => void app.races.createRace({ name: "Another" }));
  expect(screen.queryByRole("button", { name: "Recall" })).toBeNull();
});

test("the distance is asked before the first shot, checked, used and shown", async () => {
  app.races.createRace({ name: "Final" });
  await openGun();
  press("Cancel");
  press("Fire");
  await pass(1000);
  expect(heardNames()).toEqual([]);

  fireEvent.changeText(screen.getByLabelText("Distance in metres"), "250");
  press("Use this distance");
  expect(screen.getByText("The distance can be at most 200 m.")).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText("Distance in metres"), " 68,6 m");
  press("Use this distance");
  expect(screen.getByText("Speaker 68.6 m away")).toBeTruthy();
  expect(screen.getByText("Time zero is 0.20 s after the shot.")).toBeTruthy();
  press("Fire");
  await pass(2000);
  expect(Math.abs(zeroAfter(speaker.heard[0].atMs) - 200)).toBeLessThan(30);
});

test.each([
  ["Cancel", () => press("Cancel")],
  ["Back", () => press("Back")],
  ["a call", () => setAppState("inactive")],
])("%s stops the countdown", async (_, interrupt) => {
  await openGun();
  press("Countdown", "radio");
  press("Fire");
  await pass(1500);
  expect(screen.getByText("2")).toBeTruthy();
  await interrupt();
  await pass(5000);
  expect([heardNames(), currentRace().state]).toEqual([[], "idle"]);
});

test("Commands offers time to walk back, and counts it down", async () => {
  await openGun();
  press("Commands", "radio");
  press("Increase Time to walk back");
  await pass(1000);
  press("Fire");
  await pass(3500);
  expect([screen.getByText("Commands in 12 s"), heardNames()]).toEqual([expect.anything(), []]);
  press("Cancel");
  await pass(0);
});

test("without Auto start the screen stays, and offers Recall itself", async () => {
  app.settings.changeSettings({ autoStartWithGun: false });
  await openGun();
  press("Fire");
  await pass(2000);
  expect([route(), currentRace().state]).toEqual(["Gun", "idle"]);
  press("Recall");
  await pass(2000);
  expect(heardNames()).toHaveLength(3);
});

test("a shot that fails leaves the screen open, with the reason", async () => {
  await openGun();
  speaker.faults.add("stall");
  press("Fire");
  await pass(3000);
  expect(route()).toBe("Gun");
  expect(screen.getByText(/The gun did not fire, and no clock started/)).toBeTruthy();
});

test("Settings previews the chosen sound, and changes the rest", async () => {
  renderInApp(<GunSettings />);
  press("Horn", "radio");
  press("Torch flash", "switch");
  press("Auto start with gun", "switch");
  press("Increase Gun delay");
  await pass(1000);
  expect(heardNames()).toEqual(["horn"]);
  expect(app.settings.store.getState()).toMatchObject({
    gunSound: "horn",
    torchFlash: false,
    autoStartWithGun: false,
    gunDelayMs: 10,
  });
});
