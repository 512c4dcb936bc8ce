import { athleteAfter, unmarked } from "../../../src/media/viewer/athletes.js";
import { tapTarget } from "../../../src/media/viewer/tapTarget.js";

const at = (epochMs, y) => ({ epochMs, y });

describe("suggestions", () => {
  const [near, far, late] = [at(1000, 0.5), at(1012, 0.45), at(1500, 0.5)];

  test("a mark accounts for its own athlete alone, also when read a frame late", () => {
    expect(unmarked([late, far, near], [at(1033, 0.52)])).toEqual([far, late]);
    expect(unmarked([late, far, near], [at(1012, 0.45)])).toEqual([near, late]);
    expect(unmarked([late, far, near], [at(1003, 0.5), at(1010, 0.47)])).toEqual([late]);
  });

  test("a mark in another lane, or a stride behind, accounts for nobody", () => {
    expect(unmarked([near], [at(1000, 0.7), at(1150, 0.5)])).toEqual([near]);
  });

  test("Next athlete visits both of a dead heat, and starts again after the last", () => {
    const field = [at(1000, 0.2), at(1000, 0.6), late];
    expect([at(0, 0.5), ...field].map((point) => athleteAfter(field, point))).toEqual([...field, field[0]]);
  });
});

describe("a tap", () => {
  const reading = { ...at(200, 0.5), columnIndex: 200, readFrom: "fine" };
  const mark = at(300, 0.8);
  const scene = {
    placed: { axis: { leftMs: 0, pxPerMs: 1, width: 400 }, top: 0, height: 400 },
    headroom: 40,
    reading,
    suggestions: [at(205, 0.25)],
    marks: [mark],
    boxes: [{ x: 250, y: 280, width: 50, height: 24 }],
  };
  const tap = (x, y) => tapTarget({ x, y }, scene);

  test("at the cursor marks the cursor's time, at the finger's height", () => {
    expect(tap(210, 360)).toEqual({ add: { ...reading, y: 0.9 } });
    expect(tap(205, 210)).toEqual({ add: reading });
    expect(tap(200, 10)).toEqual({ add: reading });
  });

  test("on the ring of an athlete just behind goes to that athlete, and does not mark the cursor's time", () => {
    expect(tap(203, 104)).toEqual({ moveTo: scene.suggestions[0] });
  });

  test("on a pill edits its mark, and elsewhere moves the cursor", () => {
    expect(tap(260, 290)).toEqual({ edit: mark });
    expect(tap(100, 100)).toEqual({ moveTo: at(100, 0.25) });
  });
});
