import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildApp, marksOfCapture } from "../../support/phone";
import {
  addCapture,
  addFine,
  addRace,
  control,
  openResult,
  press,
  readout,
  rows,
  settle,
  START_MS,
} from "../../support/resultRig";
import { navigation } from "../../support/screens";

const TORSOS = [
  [11204, 0.7],
  [11207, 0.3],
  [13500, 0.5],
];
const type = (text) => fireEvent.changeText(screen.getByLabelText("Bib or name (optional)"), text);
let race;

beforeEach(async () => {
  buildApp();
  race = addRace();
  await addCapture("a", race);
  await addFine("a", TORSOS);
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

async function addLaterCapture(torsos) {
  jest.useRealTimers();
  await act(async () => {
    await addCapture("b", race, { pressMs: 15000 });
    await addFine("b", torsos);
  });
  jest.useFakeTimers();
}

async function markAs(label) {
  await press("Add mark");
  type(label);
  await press("Done");
}

test("it opens on the first athlete, and suggestions become marks only when accepted", async () => {
  await openResult({ captureId: "a" });
  expect([readout(), rows()]).toEqual(["0:11.21", []]);
  await press("Next athlete");
  await markAs("  Zoë   7 ");
  expect(marksOfCapture("a")).toMatchObject([{ epochMs: START_MS + 11207, columnIndex: 1207, y: 0.3, label: "Zoë 7" }]);

  await press("Accept all");
  expect(rows()).toEqual([
    "Place 1, 0:11.21 (.204)",
    "Place 2, Zoë 7, 0:11.21 (.207), +0.003",
    "Place 3, 0:13.50, +2.29",
  ]);
  expect(control("Accept all")).toBeNull();
  await press("Undo accept");
  expect(rows()).toEqual(["Place 1, Zoë 7, 0:11.21"]);
  await press("Undo add");
  expect([rows(), control(/^Undo/)]).toEqual([[], null]);
});

test("a mark can be renamed, set not to count, moved and removed, and each is undone in turn", async () => {
  await openResult({ captureId: "a" });
  await markAs("Ana");
  const states = [rows()];

  await press("Edit Ana");
  type("Bea");
  await press("Counts", "switch");
  await press("Done");
  expect(rows()).toEqual(["No place, Bea, 0:11.21, not counted"]);
  states.push(rows());

  await press("Edit Bea");
  await press("Move mark");
  await press("Fine scan", "switch");
  await press("Nudge later");
  await press("Move here");
  expect(marksOfCapture("a")).toMatchObject([{ epochMs: START_MS + 11240, columnIndex: 31, readFrom: "slit" }]);
  states.push(rows());

  await press("Edit Bea");
  await press("Remove mark");
  expect(rows()).toEqual([]);
  for (const step of ["remove", "move", "edit"]) {
    await press(`Undo ${step}`);
    expect(rows()).toEqual(states.pop());
  }
});

test("a name that is too long is refused beside its field, and the mark is kept", async () => {
  await openResult({ captureId: "a" });
  await markAs("x".repeat(31));
  expect(screen.getByText("The bib or name can have 30 characters, and this has 31.")).toBeTruthy();
  expect(marksOfCapture("a")).toMatchObject([{ label: "", raceTimeMs: 11204 }]);
});

test("a name being typed is kept when the next capture opens", async () => {
  await addLaterCapture([[15100, 0.5]]);
  await openResult({ captureId: "a" });
  await press("Add mark");
  type("Ana");
  act(() => navigation.navigate("Result", { captureId: "b" }));
  await settle();
  await press("Done");
  expect([readout(), marksOfCapture("a")[0].label]).toEqual(["0:15.10", "Ana"]);
});

test("a question about deleting is not answered for the capture that opens meanwhile", async () => {
  await addLaterCapture([]);
  await openResult({ captureId: "a" });
  await press("More");
  await press("Delete");
  act(() => navigation.navigate("Result", { captureId: "b" }));
  await settle();
  expect(control("Delete for good")).toBeNull();
});

test("an athlete marked in an overlapping capture shows, and is not timed twice", async () => {
  await addLaterCapture([
    [13502, 0.51],
    [15100, 0.5],
  ]);
  await openResult({ captureId: "a" });
  await press("Accept all");
  act(() => navigation.navigate("Result", { captureId: "b" }));
  await settle();
  expect(readout()).toBe("0:15.10");
  expect(screen.getAllByText("3", { includeHiddenElements: true })).toHaveLength(2);
  await press("Accept all");
  expect(rows()).toHaveLength(4);

  await press(/^Place 3/);
  expect([navigation.getCurrentRoute().params.captureId, readout()]).toEqual(["a", "0:13.50"]);
  await press(/^Place 1/);
  expect(readout()).toBe("0:11.21");
});

test("a row shows its mark in the scan that it was read from", async () => {
  await openResult({ captureId: "a" });
  await press("Fine scan", "switch");
  await markAs("Ana");
  await press("Fine scan", "switch");
  await press("Next athlete");
  await press(/^Place 1, Ana/);
  expect(readout()).toBe("0:11.20");
  expect(control("Fine scan", "switch")).not.toBeChecked();
});
