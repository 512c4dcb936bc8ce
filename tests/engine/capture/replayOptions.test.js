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
  [["--slit"], /needs a value/],
  [["--width=2"], /no option --width/],
  [["other.mp4"], /one video file/],
])("%j is refused with its cause", (extra, message) => expect(() => read(...extra)).toThrow(message));
