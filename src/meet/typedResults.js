// Reading a typed wind and a typed stopwatch time. Each gives `{ value }` or `{ error }`.
import { parseDecimal, plainDigits } from "../utils/typed.js";

const MAX_WIND = 20;
const MAX_TIME_MS = 24 * 3600000;

/** "+1,2 m/s" in m/s, rounded up to the tenth as the rules ask. Nothing typed is no reading: null. */
export function parseWind(text) {
  const plain = plainDigits(text)
    .replace(/\s|m\/?s\s*$/gi, "")
    .replace(/[−–—]/, "-");
  if (plain === "") return { value: null };
  const wind = parseDecimal(plain);
  if (Number.isNaN(wind)) return { error: "Type the wind in m/s, such as +1.2 or -0.4." };
  if (Math.abs(wind) > MAX_WIND) return { error: `The wind can be at most ${MAX_WIND} m/s.` };
  return { value: Math.ceil(Math.round(wind * 1000) / 100) / 10 + 0 };
}

/** "12.4", "12,4h", "2:05.31", "2.05.31", `2'05"31` or "1:02:05.3", in ms. */
export function parseStopwatchTime(text) {
  const plain = plainDigits(text)
    .replace(/\s|(h|s|secs?)\s*$/gi, "")
    .replace(/["”]|′′|''/, ".")
    .replace(/['’′]/, ":")
    .replace(/[.,](?=\d+[.,])/g, ":");
  const [, hours = 0, minutes = 0, seconds] =
    plain.match(/^(?:(?:(\d+):(?=[0-5]?\d:))?(\d+):(?=[0-5]\d(?!\d)))?(\d+(?:[.,]\d*)?)$/) ?? [];
  const ms = Math.round(((Number(hours) * 60 + Number(minutes)) * 60 + parseDecimal(seconds ?? "")) * 1000);
  if (!(ms > 0)) return { error: "Type the time as 12.4 or 2:05.3." };
  // Stopwatches show 0:12:43 for 12.43 s, and 2:05:31 for 2:05.31.
  if (/:.*:\d+$/.test(plain)) return { error: "Put a point before the tenths, as in 2:05.31 or 1:02:05.0." };
  return ms > MAX_TIME_MS ? { error: "The time can be at most 24 hours." } : { value: ms };
}
