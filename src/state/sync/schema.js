import * as z from "zod/mini";
import { DEFAULT_PORT, SharedRace } from "../../sync/protocol.js";

export const NO_ESTIMATE = { offsetMs: null, rttMs: null, quality: null, lastSyncAt: null };

export const NO_SYNC = {
  role: "none",
  serverHost: "",
  port: DEFAULT_PORT,
  code: "",
  ...NO_ESTIMATE,
  /** On a client: see sync/following.js. */
  followed: {},
  serverRaceId: null,
  /** On a server, by race id: the clients' first finish, on that race's clock. */
  finishesElsewhere: {},
  /** On a server: the last heats that were undone, as `{ raceId, heirId }`. */
  withdrawn: [],
  /** "starting"; then a server's "serving" or "blocked", or a client's "synced", "unreachable" or "waiting". */
  status: "starting",
  clients: 0,
  /** Why the server turned this phone away. */
  refusal: null,
};

export const SyncSession = z.object({
  role: z.enum(["none", "server", "client"]),
  serverHost: z.string(),
  port: z.int(),
  code: z.string(),
  offsetMs: z.nullable(z.number()),
  rttMs: z.nullable(z.number()),
  quality: z.nullable(z.enum(["good", "fair", "poor"])),
  lastSyncAt: z.nullable(z.string()),
  followed: z.record(
    z.string(),
    z.object({
      race: SharedRace,
      jumpedMs: z.number(),
      bound: z.optional(z.object({ errorMs: z.number(), atMs: z.number() })),
    }),
  ),
  serverRaceId: z.nullable(z.string()),
  finishesElsewhere: z.record(z.string(), z.number()),
  withdrawn: z._default(z.array(z.object({ raceId: z.string(), heirId: z.string() })), []),
});
