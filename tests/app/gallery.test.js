import { act, fireEvent, screen } from "@testing-library/react-native";
import GalleryScreen from "../../src/screens/GalleryScreen";
import { addMark, allCaptures, app, launch, newPhone } from "../support/phone";
import { passInSteps } from "../support/phoneTime";
import { Blank, navigation, renderScreens } from "../support/screens";

const START_MS = new Date(2026, 4, 9, 14, 3).getTime();
const pass = passInSteps(act);

const tiles = () => screen.queryAllByRole("button", { name: /marks?$/ });
const tileTexts = () => tiles().map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);

async function tap(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(500);
}

const addRace = (name, laterMs = 0, fields) =>
  app.races.createRace({ name, startEpochMs: START_MS + laterMs, ...fields });

/** A capture around `ms` of race time, with a mark there for each of `labels`. */
function addCapture(race, ms, { labels = [], ...fields } = {}) {
  const pressEpochMs = race.startEpochMs + ms;
  const id = `${race.id} ${ms}`;
  const window = { pressEpochMs, windowStartMs: pressEpochMs - 2000, windowEndMs: pressEpochMs + 2000 };
  const createdAt = new Date(pressEpochMs).toISOString();
  app.captures.putCaptures([{ id, raceId: race.id, ...window, pending: [], createdAt, ...fields }]);
  labels.forEach((label, index) =>
    addMark(id, { columnIndex: 0, readFrom: "fine", epochMs: pressEpochMs + 310 + index * 100, y: 0.5, label }),
  );
  return id;
}

const show = () => renderScreens({ Gallery: GalleryScreen, Result: Blank });

jest.useFakeTimers();

beforeEach(async () => {
  newPhone();
  await launch();
});

test("a tile gives race time and its first finisher, and one run of Keep recording is one tile in each heat", async () => {
  const [first, second] = [addRace("Heat 1"), addRace("Heat 2", 600000)];
  addCapture(first, 12000, { labels: ["Ana", "Bo"] });
  addCapture(first, 60000, { runId: "run" });
  const markedId = addCapture(first, 130000, { runId: "run", labels: ["Cy"] });
  addCapture(first, 140000, { runId: "run", labels: [""] });
  addCapture(second, 15000, { runId: "run" });
  show();
  expect(tileTexts()).toEqual([
    "Heat 2, about 0:15, 9 May 2026, 14:13, 0 marks",
    "Heat 1, 2:10.31, 3 · Cy, 9 May 2026, 14:05, 2 marks",
    "Heat 1, 0:12.31, 1 · Ana, 9 May 2026, 14:03, 2 marks",
  ]);
  await tap(/Cy/);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: "Result", params: { captureId: markedId } });
});

test("races of one name are told apart by their event, or else by when they were run", () => {
  addRace("Heat 1", 0, { eventLabel: "Girls" });
  [0, 600000].forEach((laterMs) => addRace("Heat 1", laterMs));
  [0, 86400000].forEach((laterMs) => addRace("Reps", laterMs));
  show();
  for (const name of [
    "Heat 1 · Girls",
    "Heat 1 · Race of 14:03",
    "Heat 1 · Race of 14:13",
    "Reps · Race of 9 May, 14:03",
    "Reps · Race of 10 May, 14:03",
  ])
    expect(screen.getByRole("radio", { name })).toBeTruthy();
});

test("a long name keeps its heat number apart from what is cut short", () => {
  addCapture(addRace("County championships under 15 girls 100 m Heat 12"), 12000);
  show();
  expect(screen.getAllByText("Heat 12").map(({ props }) => props.numberOfLines)).toEqual([undefined, undefined]);
});

test("Delete says how many results go, and takes all of a run", async () => {
  const race = addRace("800 m");
  const keptId = addCapture(race, 12000, { labels: ["Ana"] });
  addCapture(race, 130000, { runId: "run", labels: ["Bo", "Cy"] });
  addCapture(race, 140000, { runId: "run", labels: ["Di"] });
  show();
  fireEvent(tiles()[0], "longPress");
  await tap("Delete");
  expect(screen.getByText(/^3 results will go with it/)).toBeTruthy();
  await tap("Delete for good");
  expect([allCaptures().map(({ id }) => id), app.races.raceById(race.id).marks.length]).toEqual([[keptId], 1]);
});

test("a selection does not survive Delete race", async () => {
  addCapture(addRace("Other"), 12000);
  addCapture(addRace("Final"), 12000, { labels: ["Ana"] });
  show();
  await tap("Final", "radio");
  fireEvent(tiles()[0], "longPress");
  expect(screen.getByText("1 selected")).toBeTruthy();
  await tap("Delete race");
  expect(screen.getByText("Its time zero, 1 finish and 1 result go with it.")).toBeTruthy();
  await tap("Delete for good");
  expect([screen.queryByText(/selected/), tiles().length]).toEqual([null, 1]);
});
