// A kind of record is `{ prefix, folder, copyName, schema }`. Each record is stored under `<prefix>:<id>`, and has the
// folder `<folder>/<id>` for its files and for a copy of itself.

export const keyOf = ({ prefix }, id) => `${prefix}:${id}`;

export const folderOfRecord = ({ folder }, id) => `${folder}/${id}`;

export const copyPathOf = (kind, id) => `${folderOfRecord(kind, id)}/${kind.copyName}`;
