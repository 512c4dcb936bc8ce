// What the app does as the phone wakes, restarts it, or builds its screens anew.
import { act, fireEvent, screen } from "@testing-library/react-native";
import Touch from "../../src/components/common/Touch";
import { screenWindow } from "../fakes/expo-keep-awake";
import { app, changeWallClock, currentRace, launch, newPhone, now, restart, sleep, trueNow } from "../support/phone";
import { passInSteps, setAppState } from "../support/phoneTime";
import { renderInApp } from "../support/screens";

const HOUR_MS = 3600e3;
const pass = passInSteps(act);
const watchMs = () => now() + currentRace().clockOffsetMs - currentRace().startEpochMs;

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  await launch();
  app.races.createRace({ name: "Heat 1" });
});

test.each([0, HOUR_MS])(
  "a Start as the phone wakes is timed rightly, with the wall clock moved by %i ms",
  async (byMs) => {
    renderInApp(<Touch label="Start" onInstant={app.races.pressStartStop} />);
    setAppState("background");
    sleep(300e3);
    changeWallClock(byMs);
    setAppState("active");
    fireEvent(screen.getByLabelText("Start"), "pressIn", { nativeEvent: { timestamp: performance.now() } });
    await pass(10000);
    expect(watchMs()).toBeCloseTo(10000, 1);
  },
);

test("setting the wall clock forward by more than the uptime, in the background, leaves a race alone", async () => {
  app.races.pressStartStop(now());
  setAppState("background");
  changeWallClock(100 * HOUR_MS);
  await pass(60000);
  setAppState("active");
  await pass(9200);
  expect(watchMs()).toBeCloseTo(69200, 1);
});

test("a restart does not shift a race by the wall clock's drift", async () => {
  const startedMs = trueNow();
  app.races.pressStartStop(now());
  await pass(1000);
  changeWallClock(30);
  await restart();
  expect(watchMs()).toBeCloseTo(trueNow() - startedMs, 1);
});

test("a running race keeps the screen on in a new activity, where the app is not started twice", async () => {
  app.races.pressStartStop(now());
  const opening = jest.spyOn(app.storage, "open");
  setAppState("background");
  screenWindow.staysOn = false;
  setAppState("active");
  await Promise.all([app.start(), pass(1000)]);
  expect(screenWindow.staysOn).toBe(true);
  expect(opening).not.toHaveBeenCalled();
});
