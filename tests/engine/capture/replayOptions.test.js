import { linkSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readOptions } from "../../../scripts/replay/options.mjs";

const read = (...extra) => readOptions(["race.mp4", "--out", "out", "--press-ms", "3800", ...extra]);

test("spaces, case, decimal commas and negative times read as clean input does", () => {
  expect(read("--guide", " 0,4", "--direction", "RTL ", "--slit=8", "--start-ms", "-250,5")).toEqual({
    video: "race.mp4",
    out: "out",
    pressMs: 3800,
    startMs: -250.5,
    guideX: 0.4,
    slitWidthPx: 8,
    direction: "rtl",
  });
});

test.each([
  [["--guide", "1.2"], /--guide must be from 0 to 1/],
  [["--slit", "17"], /--slit must be a whole number from 1 to 16/],
  [["--direction", "up"], /ltr or rtl/],
  [["--start-ms", "1,500"], /could mean two things/],
  [["--start-ms", "soon"], /number of milliseconds/],
  [["--start-ms", "99999999999999999999999"], /at most a day/],
  [["--press-ms", "-86400001"], /at most a day/],
  [["--slit"], /needs a value/],
  [["--width=2"], /no option --width/],
  [["other.mp4"], /one video file/],
])("%j is refused with its cause", (extra, message) => expect(() => read(...extra)).toThrow(message));

test("a video that replay would write over is refused, under any of its names", () => {
  const out = mkdtempSync(join(tmpdir(), "replay-"));
  const readFrom = (name) => () => readOptions([join(out, name), "--out", `${out}/.`, "--press-ms", "0"]);
  for (const name of ["clip.mp4", "race.mp4"]) writeFileSync(join(out, name), name);
  symlinkSync(join(out, "clip.mp4"), join(out, "soft.mp4"));
  linkSync(join(out, "clip.mp4"), join(out, "hard.mp4"));
  for (const name of ["clip.mp4", "soft.mp4", "hard.mp4"]) expect(readFrom(name)).toThrow(/write its clip.mp4 over/);
  expect(readFrom("race.mp4")).not.toThrow();
  rmSync(out, { recursive: true });
});
