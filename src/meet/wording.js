// What every form of a result says about its race.
import { format } from "date-fns/format";
import { isHandStart } from "../timing/format.js";

export const DEMO_NOTICE = "Demo: drawn runners, not a real result";
export const HAND_NOTICE = "Started by hand, so times may be 0.1 to 0.2 s off. Hand times (h) round up to the tenth.";

export const hasHandTimes = (race) => race.startEpochMs !== null && isHandStart(race);

/** A race's event, unless its name begins with that already, as a listed heat's does. */
export const eventUnderName = ({ name, eventLabel }) => (`${name} `.startsWith(`${eventLabel} `) ? "" : eventLabel);

/** When a race was run, in epoch ms. */
export const timeOfRace = (race) => race.startEpochMs ?? Date.parse(race.createdAt);

export const describeDate = (date) => format(date, "d MMM yyyy, HH:mm");
