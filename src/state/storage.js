// Keeps stores in AsyncStorage, one key per record, so that damage to one key touches nothing else.
import { keyValue } from "../device/keyValue";
import { FORMAT_VERSION } from "../utils/formatVersion.js";
import { showToast } from "./toastStore";

const RETRY_MS = 10000;

const bindings = [];
/** Values still to be written, by key; undefined removes the key. */
const unwritten = new Map();
/** The stored text of keys that could not be read. It is copied aside before its key is written again. */
const unreadable = new Map();
let writing = Promise.resolve(true);
let retryTimer;

/** Declares that `store`'s whole state, or the fields that `schema` names, is kept under `key`. */
export function keepState(store, key, schema) {
  const fields = Object.keys(schema.shape);
  bindings.push({
    store,
    schema,
    owns: (other) => other === key,
    restore: (entries) => entries.forEach(([, value]) => store.setState(value)),
    changes: (state, before) =>
      fields.some((field) => state[field] !== before[field])
        ? [[key, Object.fromEntries(fields.map((field) => [field, state[field]]))]]
        : [],
  });
}

/**
 * Declares that each entry of the map `store[field]` is kept under `<prefix>:<id>`.
 * An entry for which `isHeldBack` is true stays in memory only, until it changes.
 */
export function keepRecords(store, field, prefix, schema, isHeldBack = () => false) {
  bindings.push({
    store,
    schema,
    owns: (key) => key.startsWith(`${prefix}:`),
    restore: (entries) =>
      store.setState({
        [field]: Object.fromEntries(entries.map(([key, value]) => [key.slice(prefix.length + 1), value])),
      }),
    changes({ [field]: records }, { [field]: before }) {
      if (records === before) return [];
      return Object.keys({ ...before, ...records })
        .filter((id) => records[id] !== before[id] && !(records[id] && isHeldBack(records[id])))
        .map((id) => [`${prefix}:${id}`, records[id]]);
    },
  });
}

function decode(key, text, schema) {
  try {
    const { version, data } = JSON.parse(text);
    if (version !== FORMAT_VERSION) throw new Error(`Format version ${version} is unknown`);
    return [[key, schema.parse(data)]];
  } catch {
    unreadable.set(key, text);
    return [];
  }
}

async function writeBatch() {
  const batch = [...unwritten];
  if (batch.length === 0) return true;
  const kept = batch.filter(([, value]) => value !== undefined);
  const removed = batch.filter(([, value]) => value === undefined).map(([key]) => key);
  const setAside = kept.filter(([key]) => unreadable.has(key)).map(([key]) => [`damaged:${key}`, unreadable.get(key)]);
  try {
    if (setAside.length) await keyValue.multiSet(setAside);
    if (kept.length) {
      await keyValue.multiSet(kept.map(([key, data]) => [key, JSON.stringify({ version: FORMAT_VERSION, data })]));
    }
    if (removed.length) await keyValue.multiRemove(removed);
  } catch {
    // One toast for a run of failures; the retries that follow are quiet.
    if (!retryTimer)
      showToast("Could not save. Your changes are kept while the app is open: free some space.", "error");
    clearTimeout(retryTimer);
    retryTimer = setTimeout(flushStorage, RETRY_MS);
    return false;
  }
  retryTimer = clearTimeout(retryTimer);
  for (const [key, value] of batch) {
    unreadable.delete(key);
    if (unwritten.get(key) === value) unwritten.delete(key);
  }
  return true;
}

/** Resolves once every change so far has been tried: true if all are stored. */
export const flushStorage = () => (writing = writing.then(writeBatch));

export const isUnreadable = (key) => unreadable.has(key);

/** Fills every declared store, and from then on writes their changes. Resolves to the number of unreadable keys. */
export async function openStorage() {
  const keys = (await keyValue.getAllKeys()).filter((key) => bindings.some(({ owns }) => owns(key)));
  const stored = keys.length ? await keyValue.multiGet(keys) : [];
  for (const { store, schema, owns, restore, changes } of bindings) {
    restore(stored.flatMap(([key, text]) => (owns(key) ? decode(key, text, schema) : [])));
    store.subscribe((state, before) => {
      const changed = changes(state, before);
      changed.forEach(([key, value]) => unwritten.set(key, value));
      if (changed.length) flushStorage();
    });
  }
  return unreadable.size;
}
