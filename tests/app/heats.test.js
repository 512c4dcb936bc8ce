// Which heat a start begins, Undo, and double taps, on one phone.
import { act, fireEvent, screen } from "@testing-library/react-native";
import HeatQuestion from "../../src/components/races/HeatQuestion";
import { rankRace } from "../../src/meet/rankRace.js";
import { rivalHeatsOf } from "../../src/timing/races/whichHeat.js";
import { disk } from "../support/disk";
import { camera } from "../support/fakeCamera";
import { pressKey } from "../support/fakeKeys";
import { speaker } from "../support/fakeSpeaker";
import {
  app,
  beginRace,
  currentRace,
  launch,
  marksOfCapture,
  newPhone,
  now,
  pass,
  recordFinish,
  markAt,
  restart,
  toast,
} from "../support/phone";
import { renderInApp } from "../support/screens";
import { resultOf, storeFinish } from "../support/storedFinish";
import * as whole from "../support/wholeApp";

const press = () => app.races.pressStartStop(now());
const names = () => Object.values(app.races.store.getState().races).map(({ name }) => name);
const instantAt = (kind, agoMs) => ({ kind, epochMs: now() + currentRace().clockOffsetMs - agoMs, startSource: "gun" });

async function finishAfter(ms, options) {
  await pass(ms);
  return storeFinish(app, options);
}

function nameFinish(captureId, athlete) {
  app.meet.nameMark(app.captures.captureById(captureId).raceId, marksOfCapture(captureId)[0].id, athlete);
}
const rivalsOf = (id) => rivalHeatsOf(app.races.readBook(), app.captures.captureById(id)).map(({ name }) => name);

jest.useFakeTimers();
beforeEach(newPhone);

describe("a start", () => {
  beforeEach(async () => {
    await launch();
    app.races.createRace({ name: "Heat 1" });
  });

  test("after a mark in a race that never started opens the next heat, and Undo leaves no start set", async () => {
    const finish = await finishAfter(0);
    await pass(5000);
    press();
    expect([currentRace().name, resultOf(app, finish)]).toEqual(["Heat 2", { heat: "Heat 1", ms: null, place: 1 }]);
    toast().action.run();
    expect([names(), currentRace().state, currentRace().startEpochMs]).toEqual([["Heat 1"], "idle", null]);
  });

  test.each(["shot", "frame"])(
    "chosen afterwards from a %s takes what was filmed after it to the next heat",
    async (kind) => {
      press();
      const [first, second] = [await finishAfter(12000), await finishAfter(100000)];
      const instant = instantAt(kind, 11000);
      expect(app.races.previewTimeZero(currentRace().id, instant)).toEqual({ nextHeatName: "Heat 2", winnerMs: 11000 });
      app.races.setTimeZero(currentRace().id, instant);
      await pass(10);
      await restart();
      expect([first, second].map((id) => resultOf(app, id))).toEqual([
        { heat: "Heat 1", ms: 12000, place: 1 },
        { heat: "Heat 2", ms: 11000, place: 1 },
      ]);
      expect(currentRace().name).toBe("Heat 2");
    },
  );

  test("before all finishes corrects its race, and an empty line is no finish", async () => {
    press();
    await finishAfter(3000, { isMarked: false, hasCrossing: false });
    const finish = await finishAfter(12000);
    app.races.setTimeZero(currentRace().id, instantAt("frame", 11000));
    expect([names(), resultOf(app, finish).ms]).toEqual([["Heat 1"], 11000]);
  });

  test("that was taken for a Stop can begin the next heat, also one that a late hand has opened", async () => {
    press();
    const first = await finishAfter(12000);
    await pass(90000);
    press();
    const { action } = toast();
    await pass(800);
    press();
    const second = await finishAfter(11000);
    action.run();
    expect([names(), resultOf(app, first).ms, resultOf(app, second).ms]).toEqual([["Heat 1", "Heat 2"], 12000, 11800]);
  });

  test("made by mistake in mid-race is undone with all that was filmed since, and can be chosen again", async () => {
    press();
    const first = await finishAfter(50000);
    await pass(1000);
    app.races.startRace(now(), { kind: "shot", startSource: "gun" });
    const second = await finishAfter(9000);
    app.races.undoStart();
    expect([names(), currentRace().state, resultOf(app, first).ms, resultOf(app, second)]).toEqual([
      ["Heat 1"],
      "running",
      50000,
      { heat: "Heat 1", ms: 60000, place: 2 },
    ]);
    app.races.setTimeZero(currentRace().id, currentRace().instants.at(-1));
    expect(resultOf(app, second)).toEqual({ heat: "Heat 2", ms: 9000, place: 1 });
    expect(currentRace().instants).toMatchObject([{ isRecalled: false }]);
  });

  test("that is being undone when the app is killed leaves each mark once, with its capture", async () => {
    press();
    await finishAfter(50000);
    await pass(1000);
    app.races.startRace(now());
    const second = await finishAfter(9000);
    await pass(100);
    const moments = [];
    disk.onWrite = () => moments.push(disk.copy());
    app.races.undoStart();
    await pass(100);
    for (const moment of moments) {
      Object.assign(disk, moment, { onWrite: null });
      await restart();
      expect([marksOfCapture(second).length, resultOf(app, second).ms]).toEqual([1, expect.any(Number)]);
    }
    expect(moments.length).toBeGreaterThan(3);
  });

  const Question = () => <HeatQuestion race={currentRace()} />;
  const answer = (name) => fireEvent.press(screen.getByRole("button", { name }));

  test("names races of different events in full when it asks, and gives an unmarked finish a rough time", async () => {
    app.races.updateRace(currentRace().id, { name: "Girls Heat 1" });
    press();
    await pass(60000);
    app.races.createRace({ name: "Boys Heat 1" });
    press();
    await finishAfter(12500, { isMarked: false });
    renderInApp(<Question />);
    const answers = screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);
    expect(answers).toEqual(["Boys Heat 1\nabout 0:12", "Girls Heat 1\nabout 1:12"]);
  });

  test("with an earlier heat still out leaves the choice to the judge, who is asked once", async () => {
    press();
    await finishAfter(50000);
    await pass(5000);
    app.races.startRace(now());
    const straggler = await finishAfter(55000);
    renderInApp(<Question />);
    expect(screen.getByRole("button", { name: /Heat 2\s0:55.00/ })).toBeTruthy();
    answer(/Heat 1\s1:50.00/);
    screen.rerender(<Question />);
    expect([resultOf(app, straggler), screen.toJSON()]).toEqual([{ heat: "Heat 1", ms: 110000, place: 2 }, null]);
  });

  test.each([
    ["all its finishers so far have names", async () => nameFinish(await finishAfter(50000), { label: "Alpha" })],
    [
      "its field also crossed the line as it set off",
      async () => {
        await finishAfter(500, { isMarked: false });
        await finishAfter(49500, { isMarked: false });
      },
    ],
  ])("with an earlier heat still out asks, though %s", async (_, runHeat) => {
    press();
    await runHeat();
    await pass(5000);
    app.races.startRace(now());
    expect(rivalsOf(await finishAfter(55000))).toEqual(["Heat 1"]);
  });

  test("that is put right leaves a finish in the heat that the judge chose for it", async () => {
    const first = currentRace().id;
    press();
    await finishAfter(50000);
    await pass(5000);
    press();
    await pass(800);
    press();
    const straggler = await finishAfter(54200);
    app.races.moveCapture(straggler, first);
    app.races.setTimeZero(first, app.races.raceById(first).instants.at(-1));
    expect(resultOf(app, straggler)).toEqual({ heat: "Heat 1", ms: 110000, place: 2 });
  });

  test("while Record runs in a heat with no start leaves the finish there, and not in the heat before", async () => {
    await beginRace({ name: "Race 1" });
    press();
    app.races.openNextHeat(currentRace().id, now());
    markAt(await recordFinish());
    const recording = recordFinish();
    setTimeout(press, 1000);
    expect([app.races.raceById((await recording).raceId).name, currentRace().name]).toEqual(["Race 2", "Race 3"]);
  });

  test("after a heat that is home asks nothing", async () => {
    press();
    await finishAfter(12000);
    await pass(30000);
    app.races.startRace(now());
    await finishAfter(12000);
    renderInApp(<Question />);
    expect(screen.toJSON()).toBeNull();
  });

  test("after unmarked captures starts that race, and offers them as a race of their own", async () => {
    const shot = instantAt("shot", 0);
    app.races.keepInstant(currentRace().id, shot);
    const early = await finishAfter(12000, { isMarked: false });
    await pass(30000);
    press();
    renderInApp(<Question />);
    answer("A race of their own");
    const { name, startEpochMs, instants } = app.races.raceById(app.captures.captureById(early).raceId);
    expect(instants).toMatchObject([shot]);
    expect([name, startEpochMs, currentRace().name]).toEqual(["Heat 1 (no start)", null, "Heat 1"]);
  });
});

describe("on a start list", () => {
  const heatOf = (heat, ...names) => ({
    ...{ event: "800 m", eventNumber: "1", round: 1, heat, distance: "800" },
    entries: names.map((name) => ({ lane: null, bib: "", name, lastName: "", club: "" })),
  });
  const athlete = (index) => ({ entry: currentRace().entries[index] });
  const waiting = (race) => rankRace(race).waiting.map(({ name }) => name);

  beforeEach(async () => {
    await launch();
    app.meet.adoptList([heatOf(1, "Alpha", "Bravo"), heatOf(2, "Charlie", "Delta")]);
    app.meet.openHeat(0);
  });

  test("the next heat keeps a DNS that was entered beforehand, takes the line in use, and can be undone", async () => {
    const first = currentRace().id;
    app.meet.openHeat(1);
    const ready = currentRace().id;
    app.meet.setStatus(ready, athlete(1), "DNS");
    app.meet.openHeat(0);
    app.races.updateRace(first, { guideX: 0.3 });
    press();
    await finishAfter(50000);
    await pass(1000);
    app.races.startRace(now());
    expect([names().length, currentRace().guideX, waiting(currentRace())]).toEqual([2, 0.3, ["Charlie"]]);

    const second = await finishAfter(9000);
    app.races.undoStart();
    expect([currentRace().id, resultOf(app, second).ms, names().length]).toEqual([first, 60000, 2]);
    expect(app.races.raceById(ready)).toMatchObject({ startEpochMs: null, entries: [{}, { status: "DNS" }] });
  });

  test("an athlete whose mark has been in another heat is not waited for there", async () => {
    const first = currentRace().id;
    press();
    await finishAfter(50000);
    await pass(1000);
    app.races.startRace(now());
    const second = await finishAfter(9000);
    nameFinish(second, athlete(0));
    app.races.undoStart();
    app.races.setTimeZero(first, currentRace().instants.at(-1));
    expect([waiting(app.races.raceById(first)), waiting(currentRace())]).toEqual([["Alpha", "Bravo"], ["Delta"]]);
  });

  test("a heat is home once all have run as many laps", async () => {
    const [alpha, bravo] = [athlete(0), athlete(1)];
    press();
    for (const [afterMs, who] of [
      [60000, alpha],
      [10000, bravo],
      [55000, alpha],
    ])
      nameFinish(await finishAfter(afterMs), who);
    const first = currentRace().id;
    await pass(1000);
    app.races.startRace(now());
    const straggler = await finishAfter(20000);
    expect(rivalsOf(straggler)).toEqual(["800 m Heat 1"]);
    app.races.moveCapture(straggler, first);
    nameFinish(straggler, bravo);
    expect(rivalsOf(await finishAfter(20000))).toEqual([]);
  });
});

describe("on the screens", () => {
  /** Two taps at one spot, on whatever is then under the finger. */
  async function doubleTap(first, second, secondRole = "button") {
    const nativeEvent = { pageX: 100, pageY: 700 };
    for (const [role, name] of [
      ["button", first],
      [secondRole, second],
    ]) {
      const control = screen.getByRole(role, { name });
      ["pressIn", "pressOut", "press"].forEach((event) => fireEvent(control, event, { nativeEvent }));
      await whole.pass(250);
    }
    await whole.pass(1500);
  }

  beforeEach(async () => {
    camera.frameSize = { width: 16, height: 16 };
    await whole.launchWhole();
    act(() => void app.races.createRace({ name: "Heat 1", guideX: 0.3 }));
    await whole.tap("Open Capture");
    await whole.pass(1000);
  });

  test("a double tap does one thing, at the time of its first tap, and so does a double press of a key", async () => {
    const pressMs = now();
    await doubleTap("Start", "Stop");
    await doubleTap("Stop", "Start");
    expect(currentRace()).toMatchObject({ state: "stopped", startEpochMs: pressMs + currentRace().clockOffsetMs });

    for (let presses = 0; presses < 2; presses++) {
      act(() => void pressKey("volumeUp"));
      await whole.pass(250);
    }
    expect(currentRace().state).toBe("running");

    await whole.tap("Gun");
    await whole.pass(1000);
    await doubleTap("Beside the start", "Fire");
    expect(speaker.heard).toEqual([]);

    await whole.tap("Back");
    await whole.pass(1000);
    await doubleTap("Gun", "Commands", "radio");
    expect(app.settings.store.getState().wayToFire).toBe("atOnce");
  });

  test("the offer of Undo goes at the next tap, and stays in the Time zero list", async () => {
    for (const name of ["Start", "Stop", "Start"]) {
      await whole.tap(name);
      await whole.pass(600);
    }
    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
    await whole.tap("Time zero");
    expect(screen.getAllByRole("button", { name: /^Undo/ }).map(({ props }) => props.accessibilityLabel)).toEqual([
      "Undo start",
    ]);
  });

  test("a double tap that closes a dialog does not move the focus", async () => {
    await whole.tap("Time zero");
    await whole.pass(1000);
    const nativeEvent = { pageX: 100, pageY: 400 };
    fireEvent.press(screen.getByRole("button", { name: "Done" }), { nativeEvent });
    for (const isHeld of [false, true]) {
      await whole.pass(250);
      fireEvent.press(screen.getByTestId("focus-area"), { nativeEvent });
      await whole.pass(1000);
      expect(Boolean(camera.focus)).toBe(isHeld);
    }
  });

  test("the demo race leaves a real one open, with its guide", async () => {
    await whole.tap("Start");
    const real = currentRace();
    await whole.tap("Back");
    await whole.tap("Try the demo race");
    await whole.tap("Start");
    await whole.tap("Back");
    expect(currentRace()).toBe(real);
    act(() => void app.races.createRace({ name: "Demo", isDemo: true, guideX: 0.5 }));
    expect(app.races.draftRace({ name: "Heat 2" }).guideX).toBe(0.3);
  });
});
