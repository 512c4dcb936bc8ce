import { pass, setAppState } from "../support/gunRig";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";
import Dialog from "../../src/components/common/Dialog";
import Screen from "../../src/components/common/Screen";
import KeyActions from "../../src/components/keys/KeyActions";
import KeySettings from "../../src/components/keys/KeySettings";
import { sendKeyEvent } from "../fakes/react-native-keyevent";
import { changeSystemVolume } from "../fakes/react-native-volume-manager";
import { pressKey } from "../support/fakeKeys";
import { speaker } from "../support/fakeSpeaker";
import { app, now } from "../support/phone";
import { Blank, navigation, renderScreens } from "../support/screens";

const actions = { startStop: jest.fn(), record: jest.fn() };
const counts = () => [actions.startStop.mock.calls.length, actions.record.mock.calls.length];
const onlyOn = (platform) => (Platform.OS === platform ? describe : () => {});

const Capture = () => <KeyActions actions={actions} />;

function Typing() {
  const [isOpen, setIsOpen] = useState(true);
  return <Screen>{isOpen && <Dialog icon="flag" title="Bib" onClose={() => setIsOpen(false)} />}</Screen>;
}

async function go(name) {
  act(() => navigation.navigate(name, undefined, { pop: true }));
  await pass(1000);
}

async function press(key, heldMs) {
  pressKey(key, heldMs);
  await pass(1000 + (heldMs ?? 0));
}

beforeEach(() => {
  Object.values(actions).forEach((action) => action.mockClear());
  renderScreens({ Home: Blank, Capture, Result: Blank, Gun: Blank, CameraCheck: Blank, Settings: KeySettings, Typing });
});

afterEach(async () => {
  await pass(1000);
  expect(speaker.showsVolume).toBe(true);
});

test("on Capture volume-down records and volume-up starts, at the time of the press, and the volume stays", async () => {
  const { volume } = speaker;
  await go("Capture");
  const pressMs = now();
  await press("volumeDown");
  expect(counts()).toEqual([0, 1]);
  expect(Math.abs(actions.record.mock.calls[0][0] - pressMs)).toBeLessThan(20);
  expect(speaker.volume).toBe(volume);
  await press("volumeUp");
  await press("volumeUp");
  expect(counts()).toEqual([2, 1]);
  expect(speaker.volume).toBe(volume);
});

test.each([0, 1])("both keys work at a volume of %d, which is the same afterwards", async (volume) => {
  speaker.volume = volume;
  await go("Capture");
  expect(counts()).toEqual([0, 0]);
  await press("volumeUp");
  await press("volumeDown");
  await go("Home");
  expect(counts()).toEqual([1, 1]);
  expect(speaker.volume).toBe(volume);
});

test("a held key is one press, also when Result opens meanwhile", async () => {
  const { volume } = speaker;
  await go("Capture");
  pressKey("volumeDown", 3000);
  await pass(2000);
  await go("Result");
  await pass(1000);
  expect(counts()).toEqual([0, 1]);
  expect(speaker.volume).toBe(volume);
});

test.each([
  ["Result", [1, 1]],
  ["Settings", [1, 1]],
  ["Gun", [0, 1]],
  ["Typing", [1, 1]],
])("over the camera, on %s, Start/Stop and Record act %j times, and the volume stays", async (name, times) => {
  const { volume } = speaker;
  await go("Capture");
  await go(name);
  await press("volumeUp");
  await press("volumeDown");
  expect(counts()).toEqual(times);
  expect(speaker.volume).toBe(volume);
});

test.each([[["Home"]], [["Result"]], [["Capture", "CameraCheck"]], [["Capture", "Home"]]])(
  "after %j the keys only change the volume",
  async (route) => {
    const { volume, volumeSteps } = speaker;
    for (const name of route) await go(name);
    await press("volumeUp");
    await press("volumeUp");
    await press("volumeDown");
    expect(counts()).toEqual([0, 0]);
    expect(speaker.volume).toBeCloseTo(volume + 1 / volumeSteps, 5);
  },
);

test("the gun's own change of volume is no key, even from one step below the top", async () => {
  const volume = (speaker.volume = 1 - 1 / speaker.volumeSteps);
  const { restore } = app.devices.systemVolume.raiseVolume();
  await go("Capture");
  expect(speaker.volume).toBe(1);
  restore();
  await pass(1000);
  const recall = app.devices.systemVolume.raiseVolume();
  await pass(1000);
  recall.restore();
  await pass(1000);
  expect(counts()).toEqual([0, 0]);
  await press("volumeUp");
  expect(counts()).toEqual([1, 0]);
  expect(speaker.volume).toBeCloseTo(volume, 5);
});

test("Settings exchanges two keys rather than give one both actions", async () => {
  await go("Settings");
  fireEvent.press(screen.getAllByRole("radio", { name: "Volume up" })[1]);
  expect(app.settings.store.getState().keyMap).toEqual({ startStop: "volumeDown", record: "volumeUp" });
  await go("Home");
  await go("Capture");
  await press("volumeUp");
  expect(counts()).toEqual([0, 1]);
});

test("with no key mapped the volume keys are the system's on Capture too", async () => {
  const { volume } = speaker;
  app.settings.assignKey("startStop", "none");
  app.settings.assignKey("record", "none");
  await go("Capture");
  await press("volumeUp");
  expect(counts()).toEqual([0, 0]);
  expect(speaker.volume).toBeGreaterThan(volume);
});

onlyOn("ios")("on iOS", () => {
  test("a new output's volume is no key, and is kept", async () => {
    await go("Capture");
    changeSystemVolume(0.25);
    await pass(1000);
    expect(counts()).toEqual([0, 0]);
    await press("volumeDown");
    expect(counts()).toEqual([0, 1]);
    expect(speaker.volume).toBe(0.25);
  });

  test("Control Centre changes the volume as usual", async () => {
    await go("Capture");
    await setAppState("inactive");
    await press("volumeUp");
    await setAppState("active");
    await pass(1000);
    expect(counts()).toEqual([0, 0]);
    expect(speaker.volume).toBe(9 / 16);
  });

  test("the keys still work after the microphone has closed on a session that was shut", async () => {
    await go("Capture");
    speaker.session.isActive = false;
    app.devices.audioSession.setMicrophoneOpen(false);
    await pass(1000);
    await press("volumeDown");
    expect(counts()).toEqual([0, 1]);
  });
});

onlyOn("android")("on Android", () => {
  test("a headset's button and a remote's Enter can be mapped", async () => {
    app.settings.assignKey("startStop", "headset");
    app.settings.assignKey("record", "enter");
    await go("Capture");
    await press("headset");
    await press("enter");
    expect(counts()).toEqual([1, 1]);
  });

  test("an Enter whose going down the system kept still acts, at the time it went down", async () => {
    app.settings.assignKey("record", "enter");
    await go("Capture");
    sendKeyEvent(66, 1, performance.now() - 150);
    expect(actions.record.mock.calls).toEqual([[expect.closeTo(now() - 150, -0.5)]]);
  });

  test("a press that arrives late keeps its time, also after a month of uptime", async () => {
    jest.advanceTimersByTime(2 ** 31 + 1000);
    await go("Capture");
    sendKeyEvent(24, 0, performance.now() - 400);
    expect(actions.startStop.mock.calls).toEqual([[expect.closeTo(now() - 400, -0.5)]]);
  });

  test.each([
    [["Home"], true],
    [["Capture", "CameraCheck"], true],
    [["Capture"], false],
    [["Capture", "Result"], false],
    [["Capture", "Gun"], false],
  ])("after %j it is %s that the system gets a headset's button and Enter", async (route, isSystems) => {
    for (const name of route) await go(name);
    expect([pressKey("headset"), pressKey("enter")]).toEqual([isSystems, isSystems]);
  });

  test("Back closes a dialog, and not its screen", async () => {
    const listening = jest.spyOn(BackHandler, "addEventListener");
    await go("Typing");
    expect(screen.getByText("Bib")).toBeTruthy();
    act(() => expect(listening.mock.lastCall[1]()).toBe(true));
    expect(screen.queryByText("Bib")).toBeNull();
  });

  test("a key that is held while Capture opens starts no race", async () => {
    pressKey("volumeUp", 1500);
    await go("Capture");
    await pass(1000);
    expect(counts()).toEqual([0, 0]);
  });
});
