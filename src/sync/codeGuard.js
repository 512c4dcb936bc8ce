import { CODE_MISMATCH, TOO_MANY_TRIES } from "./protocol.js";

const FREE_TRIES = 3;
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30000;
const FORGET_MS = 600000;

/**
 * Returns `refusalOf(tried, address)`: null for the right code, or the reason. Wrong codes are counted across all
 * addresses, since a guesser can change its own. A phone that has joined before does not wait for others' mistakes.
 * A code that was refused before, as an old one is on every phone that kept it, is no new guess and is not counted.
 */
export function createCodeGuard(code, now) {
  const joined = new Set();
  const refused = new Set();
  let wrong = 0;
  let wrongAtMs = -Infinity;

  return function refusalOf(tried, address) {
    if (refused.has(tried)) return CODE_MISMATCH;
    const sinceMs = now() - wrongAtMs;
    if (sinceMs > FORGET_MS) wrong = 0;
    const waitMs = wrong < FREE_TRIES ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (wrong - FREE_TRIES), LONGEST_WAIT_MS);
    if (sinceMs < waitMs && !joined.has(address)) return TOO_MANY_TRIES;
    if (tried === code) {
      joined.add(address);
      return null;
    }
    joined.delete(address);
    refused.add(tried);
    wrong++;
    wrongAtMs = now();
    return CODE_MISMATCH;
  };
}
