import * as z from "zod/mini";
import { STATUSES } from "../../meet/entries.js";
import { tidyText } from "../../utils/typed.js";

const StartSource = z.enum(["manual", "gun", "startFrame", "syncServer"]);
const orNull = (schema) => z._default(z.nullable(schema), null);
/** Tidied as it is read, since format 1 kept the controls that reverse text. */
const TypedText = z.pipe(z.string(), z.transform(tidyText));

/** The bound on a reading of the fine scan. */
const FINE_ERROR_MS = 4;

/** A moment that was or could be time zero. */
const Instant = z.object({
  kind: z.enum(["start", "stop", "shot", "frame", "sound", "server", "stopwatch"]),
  epochMs: z.number(),
  startSource: StartSource,
  serverStartSource: orNull(StartSource),
  /** How far it may be from the true start; null for a hand, or where that is unknown. */
  errorMs: orNull(z.number()),
  isRecalled: z._default(z.boolean(), false),
  /** It was time zero until a later one took over. A sync client that was out of reach may have filmed its finishes. */
  isEarlierStart: z._default(z.boolean(), false),
});

export const FinishMark = z.object({
  id: z.string(),
  captureId: z.string(),
  /** The step of the scan named by `readFrom`, earliest first. */
  columnIndex: z.int(),
  readFrom: z.enum(["slit", "fine"]),
  epochMs: z.number(),
  /** The bound on this reading. */
  errorMs: z._default(z.number(), FINE_ERROR_MS),
  /** The athlete's height in the picture, from 0 at the top to 1. */
  y: z.number(),
  label: z._default(TypedText, ""),
  entryId: orNull(z.string()),
  counts: z._default(z.boolean(), true),
  /** The judge's word on a gap that is too close to call, to the mark just ahead. */
  call: orNull(z.object({ aheadId: z.string(), verdict: z.enum(["behind", "tie"]) })),
  needsRereading: z._default(z.boolean(), false),
  colourIndex: z.int(),
  raceTimeMs: orNull(z.number()),
  place: orNull(z.int()),
});

/** An athlete as a start list has them. `lastName` is empty unless the list set it apart. */
export const Athlete = z.object({
  lane: z.nullable(z.number()),
  bib: z.string(),
  name: z.string(),
  lastName: z._default(z.string(), ""),
  club: z.string(),
});

const Entry = z.extend(Athlete, {
  id: z.string(),
  status: orNull(z.enum(STATUSES)),
  /** Named at the finish, and on no start list. */
  isTyped: z._default(z.boolean(), false),
});

/** What the meet's software knows a heat by. */
export const HeatNumbers = z.object({ eventNumber: z.string(), round: z.int(), heat: z.int(), distance: z.string() });

export const Race = z.object({
  id: z.string(),
  name: TypedText,
  eventLabel: z._default(TypedText, ""),
  state: z._default(z.enum(["idle", "running", "stopped"]), "idle"),
  startEpochMs: orNull(z.number()),
  startSource: z._default(StartSource, "manual"),
  /** How the sync server's start came about, where `startSource` is "syncServer". */
  serverStartSource: orNull(StartSource),
  startErrorMs: orNull(z.number()),
  stopEpochMs: orNull(z.number()),
  /** Oldest first. */
  instants: z._default(z.array(Instant), []),
  /** The race's clock less this device's. It holds the sync offset, so no later change can move a start alone. */
  clockOffsetMs: z.number(),
  /** The bound that the sync adds to this race's times, while its start is the server's. */
  syncErrorMs: z._default(z.nullable(z.number()), 0),
  guideX: z.number().check(z.gte(0), z.lte(1)),
  /** From the athletes to the speaker of this phone's gun; null until asked. */
  speakerDistanceM: orNull(z.number()),
  /** A demo race is filmed by the drawn source, and no other race ever is. */
  isDemo: z._default(z.boolean(), false),
  marks: z._default(z.array(FinishMark), []),
  /** The suggestions and crossings that the judge said are no finish. */
  ruledOut: z._default(z.array(z.object({ epochMs: z.number(), y: z.number() })), []),
  entries: z._default(z.array(Entry), []),
  /** In m/s. */
  wind: orNull(z.number()),
  /** The heat's place in a start list. */
  listing: orNull(z.extend(HeatNumbers, { listId: z.string(), index: z.int() })),
  /** On a sync client: the server's race whose earlier start this one keeps, for the finishes made from it. */
  asideOf: orNull(z.string()),
  createdAt: z.string(),
});

/** A stand-in for a lost race is stored only once the user changes it. */
export const RACES = {
  prefix: "race",
  folder: "races",
  copyName: "race.json",
  schema: Race,
  isHeldBack: (race) => race.isStandIn,
};
