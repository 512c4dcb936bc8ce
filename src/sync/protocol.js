// What server and client say to each other: one JSON message per line, in ASCII.
import * as z from "zod/mini";
import { EVENT_LABEL, RACE_NAME } from "../utils/typed.js";

export const PROTOCOL_VERSION = 2;
export const DEFAULT_PORT = 41230;
export const CODE_MISMATCH = "code mismatch";
export const VERSION_MISMATCH = "version mismatch";
export const TOO_MANY_TRIES = "too many tries";

const LONGEST_LINE = 4096;
const TIME_LIMIT_MS = 1e14;

const Time = z.number().check(z.gt(-TIME_LIMIT_MS), z.lt(TIME_LIMIT_MS));
const RaceId = z.uuid();
const text = ({ max }) => z.string().check(z.refine((value) => [...value].length <= max));
const message = (type, fields) => z.object({ type: z.literal(type), ...fields });

export const MOST_EARLIER_STARTS = 12;

const start = {
  startSource: z.enum(["manual", "gun", "startFrame"]),
  startErrorMs: z._default(z.nullable(Time), null),
};

/** The part of a race that a server shares. Its times are on the race's clock, `clockOffsetMs` from the server's own. */
export const SharedRace = z.object({
  id: RaceId,
  name: text(RACE_NAME),
  eventLabel: text(EVENT_LABEL),
  startEpochMs: z.nullable(Time),
  ...start,
  /** The starts that it had before, oldest first. A client that was out of reach may have filmed their finishes. */
  earlierStarts: z._default(z.array(z.object({ startEpochMs: Time, ...start })), []),
  stopEpochMs: z.nullable(Time),
  clockOffsetMs: Time,
});

export const ToServer = z.discriminatedUnion("type", [
  message("hello", { version: z.int(), code: z.string() }),
  message("time", { t1: Time }),
  message("finishes", { raceId: RaceId, firstMs: Time }),
  message("alive"),
]);

export const ToClient = z.discriminatedUnion("type", [
  message("welcome"),
  message("refused", { reason: z.enum([CODE_MISMATCH, VERSION_MISMATCH, TOO_MANY_TRIES]) }),
  message("time", { t1: Time, t2: Time, t3: Time }),
  message("race", { race: SharedRace, isCurrent: z.boolean() }),
  message("withdrawn", { raceId: RaceId, heirId: RaceId }),
  message("alive"),
]);

const escaped = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`;

/** In ASCII no character can be cut in two where a packet ends. */
export const encodeMessage = (value) => `${JSON.stringify(value).replace(/[\u007f-\uffff]/g, escaped)}\n`;

/** Returns a function that takes the next piece of text and gives the messages it completes. It throws on nonsense. */
export function createDecoder(schema) {
  let rest = "";
  return (piece) => {
    const lines = (rest + piece).split("\n");
    if (lines.some((line) => line.length > LONGEST_LINE)) throw new Error("The message is too long.");
    rest = lines.pop();
    return lines.map((line) => schema.parse(JSON.parse(line)));
  };
}
