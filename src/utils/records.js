// Records are plain objects with an `id`, kept in an object by that id.

export const byId = (list) => Object.fromEntries(list.map((record) => [record.id, record]));

export const without = (records, ids) =>
  Object.fromEntries(Object.entries(records).filter(([id]) => !ids.includes(id)));

export const newestFirst = (records) => Object.values(records).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));

/** The files that a record names. */
export const pathsOf = (record) =>
  Object.keys(record)
    .filter((key) => key.endsWith("Path") && record[key])
    .map((key) => record[key]);
