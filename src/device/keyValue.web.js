// The same calls as keyValue.js, on IndexedDB. Format 1 used localStorage, which is full at 5 MB, and is still read.
import { delMany, entries, setMany } from "idb-keyval";

/** A page that is being reloaded lets go of the lock within this time. */
const LOCK_PATIENCE_MS = 1500;

/** Two tabs would overwrite each other's races, so the first holds a lock until it closes. */
const lockOtherTabsOut = () =>
  new Promise((resolve, reject) =>
    navigator.locks
      .request("races", { signal: AbortSignal.timeout(LOCK_PATIENCE_MS) }, () => new Promise(() => resolve()))
      .catch(() => reject(new Error("The app is open in another tab. Use that one, or close it."))),
  );

export const keyValue = {
  async readAll() {
    await lockOtherTabsOut();
    return [...Object.entries(localStorage), ...(await entries())];
  },
  write: setMany,
  remove(keys) {
    keys.forEach((key) => localStorage.removeItem(key));
    return delMany(keys);
  },
};
