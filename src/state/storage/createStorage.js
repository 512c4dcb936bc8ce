// Keeps stores on the device, one key for each record, so that damage to one key touches nothing else.
import pLimit from "p-limit";
import { FORMAT_VERSION } from "../../utils/formatVersion.js";
import { byId } from "../../utils/records.js";
import { copyPathOf, folderOfRecord, keyOf } from "./kinds";
import { migrate } from "./migrations";

const RETRY_MS = 10000;

function parseEnvelope(text) {
  try {
    const { version, data } = JSON.parse(text);
    return Number.isInteger(version) && data ? { version, data } : null;
  } catch {
    return null;
  }
}

export function createStorage({ keyValue, files }, { showToast }) {
  const bindings = [];
  /** What is still to be written, by key: `{ data, kind, id }`. Without `data` the key is removed. */
  const unwritten = new Map();
  /** The stored text of keys that could not be read. It is set aside before its key is written again. */
  const damaged = new Map();
  /** The keys that a later version of the app wrote. They are never written or removed. */
  const newer = new Set();
  const inTurn = pLimit(1);
  let retryTimer;

  /** Declares that the fields of `store` that `schema` names are kept under `key`. */
  function keepState(store, key, schema) {
    const fields = Object.keys(schema.shape);
    bindings.push({
      store,
      schema,
      owns: (other) => other === key,
      restore: (entries) => entries.forEach(([, data]) => store.setState(data)),
      changes: (state, before) =>
        fields.some((field) => state[field] !== before[field])
          ? [[key, { data: Object.fromEntries(fields.map((field) => [field, state[field]])) }]]
          : [],
    });
  }

  /**
   * Declares that `store[field]` holds records of `kind` (see kinds.js) by their ids. Removing one removes its folder.
   * A record for which `kind.isHeldBack` is true stays in memory only, until it changes.
   */
  function keepRecords(store, field, kind) {
    bindings.push({
      store,
      kind,
      schema: kind.schema,
      owns: (key) => key.startsWith(keyOf(kind, "")),
      restore: (entries) => store.setState({ [field]: byId(entries.map(([, data]) => data)) }),
      changes({ [field]: records }, { [field]: before }) {
        if (records === before) return [];
        return Object.keys({ ...before, ...records })
          .filter((id) => records[id] !== before[id] && !(records[id] && kind.isHeldBack?.(records[id])))
          .map((id) => [keyOf(kind, id), { data: records[id], kind, id }]);
      },
    });
  }

  async function writeKeys(batch) {
    const kept = batch.filter(([, { data }]) => data);
    const removed = batch.filter(([, { data }]) => !data).map(([key]) => key);
    const setAside = kept.filter(([key]) => damaged.has(key)).map(([key]) => [`damaged:${key}`, damaged.get(key)]);
    const encoded = kept.map(([key, { data }]) => [key, JSON.stringify({ version: FORMAT_VERSION, data })]);
    if (setAside.length) await keyValue.write(setAside);
    if (encoded.length) await keyValue.write(encoded);
    if (removed.length) await keyValue.remove(removed);
    batch.forEach(([key]) => damaged.delete(key));
  }

  function writeFolder({ data, kind, id }) {
    if (!data) return files.remove(folderOfRecord(kind, id));
    const copy = JSON.stringify({ version: FORMAT_VERSION, ...data });
    return files.writeBytes(copyPathOf(kind, id), new TextEncoder().encode(copy));
  }

  /** The folders follow whatever became of the keys: on a full disk, only removing them makes room. */
  async function writeBatch() {
    const batch = [...unwritten];
    if (batch.length === 0) return true;
    const [keys] = await Promise.allSettled([writeKeys(batch)]);
    const folders = await Promise.allSettled(batch.map(([, change]) => change.kind && writeFolder(change)));
    const isStored = [keys, ...folders].every(({ status }) => status === "fulfilled");
    // One toast for a run of failures; the retries that follow are quiet.
    if (!isStored && !retryTimer)
      showToast("Could not save. Your changes are kept while the app is open: free some space.", "error");
    clearTimeout(retryTimer);
    retryTimer = isStored ? undefined : setTimeout(flush, RETRY_MS);
    if (isStored) batch.forEach(([key, change]) => unwritten.get(key) === change && unwritten.delete(key));
    return isStored;
  }

  /** Resolves once every change so far has been tried: true if all are stored. An action's changes go as one write. */
  const flush = () => inTurn(writeBatch);

  function queue(changes) {
    changes.forEach(([key, change]) => newer.has(key) || unwritten.set(key, change));
    if (changes.length && inTurn.pendingCount === 0) flush();
  }

  /** Fills every declared store, and from then on writes their changes. Resolves to how many keys are of which sort. */
  async function open() {
    const texts = new Map(await keyValue.readAll());
    const envelopes = new Map([...texts].map(([key, text]) => [key, parseEnvelope(text)]));
    const migrated = await migrate(envelopes, files);

    for (const { store, kind, schema, owns, restore, changes } of bindings) {
      const entries = [];
      for (const [key, envelope] of [...envelopes].filter(([key]) => owns(key))) {
        const data = envelope?.version === FORMAT_VERSION && schema.safeParse(envelope.data).data;
        if (data) entries.push([key, data]);
        else if (envelope?.version > FORMAT_VERSION) newer.add(key);
        else damaged.set(key, texts.get(key));
      }
      restore(entries);
      const rewritten = entries.filter(([key]) => migrated.rewritten.has(key));
      rewritten.forEach(([key, data]) => unwritten.set(key, { data, kind, id: data.id }));
      store.subscribe((state, before) => queue(changes(state, before)));
    }
    migrated.removed.forEach((heirKey, key) => damaged.has(heirKey) || newer.has(heirKey) || unwritten.set(key, {}));
    migrated.replaced.forEach((key) => texts.has(key) && damaged.set(key, texts.get(key)));
    flush();
    return { damaged: damaged.size, newer: newer.size };
  }

  return {
    keepState,
    keepRecords,
    open,
    flush,
    isDamaged: (kind, id) => damaged.has(keyOf(kind, id)),
    isNewer: (kind, id) => newer.has(keyOf(kind, id)),
  };
}
