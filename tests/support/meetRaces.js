// Races for the tests of rankings and result files.

export const START_MS = new Date(2026, 4, 9, 14, 25, 33, 436).getTime();

/** A mark on the fine scan, `ms` after the start. */
export const markAt = (ms, fields) => ({
  id: `at ${ms}`,
  captureId: "capture",
  readFrom: "fine",
  epochMs: START_MS + ms,
  errorMs: 2,
  label: "",
  counts: true,
  entryId: null,
  call: null,
  needsRereading: false,
  ...fields,
});

export const entry = (name, fields) => ({
  id: name,
  lane: null,
  bib: "",
  name,
  lastName: "",
  club: "",
  status: null,
  ...fields,
});

/** A race started by the gun. */
export const raceWith = (marks, fields) => ({
  id: "race",
  name: "Heat 1",
  eventLabel: "",
  startEpochMs: START_MS,
  startSource: "gun",
  serverStartSource: null,
  startErrorMs: 20,
  syncErrorMs: 0,
  marks,
  entries: [],
  wind: null,
  listing: null,
  isDemo: false,
  createdAt: new Date(START_MS).toISOString(),
  ...fields,
});
