import { statSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { parseDecimal } from "../../src/utils/typed.js";

export const USAGE =
  "npm run -s replay -- VIDEO --press-ms N [--start-ms N] [--guide 0..1] [--direction ltr|rtl] [--slit 1..16] --out DIR";

const FLAGS = ["press-ms", "start-ms", "guide", "direction", "slit", "out"];
const OUTPUTS = [
  "slit.png",
  "slit.f64",
  "fine.png",
  "fine.f64",
  "fine.json",
  "clip.mp4",
  "clip.f64",
  "capture.json",
  "suggestions.json",
  "finish.png",
];
const DAY_MS = 24 * 3600 * 1000;

/** The same for every name of one file, links included. Undefined where there is none. */
function identityOf(path) {
  const stats = statSync(path, { bigint: true, throwIfNoEntry: false });
  return stats && `${stats.dev}:${stats.ino}`;
}

function refuseOverwriting(video, out) {
  const input = identityOf(video);
  const name = input && OUTPUTS.find((output) => identityOf(join(out, output)) === input);
  if (name) throw new Error(`Replay would write its ${name} over ${video}. Choose another --out folder.`);
}

/** Reads the command line, or throws an error that names what is wrong with it. */
export function readOptions(args) {
  // Not strict, which would refuse a negative time as a flag's value.
  const options = Object.fromEntries(FLAGS.map((flag) => [flag, { type: "string" }]));
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true, strict: false });
  for (const [flag, value] of Object.entries(values)) {
    if (!FLAGS.includes(flag)) throw new Error(`There is no option --${flag}.`);
    if (value === true) throw new Error(`--${flag} needs a value.`);
  }
  if (positionals.length !== 1) throw new Error("Name one video file.");
  for (const flag of ["press-ms", "out"]) if (!values[flag]) throw new Error(`--${flag} is missing.`);
  refuseOverwriting(positionals[0], values.out);

  const isWithinDay = (ms) => Math.abs(ms) <= DAY_MS;
  function number(flag, fallback, wanted = "a number of milliseconds, at most a day's", isAllowed = isWithinDay) {
    if (values[flag] === undefined) return fallback;
    const value = parseDecimal(values[flag]);
    if (!isAllowed(value)) throw new Error(`--${flag} must be ${wanted}, not "${values[flag]}".`);
    if (flag.endsWith("-ms") && /^\s*\d{1,3},\d{3}\s*$/.test(values[flag])) {
      throw new Error(`--${flag} "${values[flag]}" could mean two things. Leave out the comma, or use a point.`);
    }
    return value;
  }
  const direction = (values.direction ?? "ltr").trim().toLowerCase();
  if (!["ltr", "rtl"].includes(direction))
    throw new Error(`--direction must be ltr or rtl, not "${values.direction}".`);
  return {
    video: positionals[0],
    out: values.out,
    pressMs: number("press-ms"),
    startMs: number("start-ms", null),
    guideX: number("guide", 0.5, "from 0 to 1", (value) => value >= 0 && value <= 1),
    slitWidthPx: number(
      "slit",
      2,
      "a whole number from 1 to 16",
      (value) => Number.isInteger(value) && value >= 1 && value <= 16,
    ),
    direction,
  };
}
