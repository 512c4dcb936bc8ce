// The athletes of a heat: `{ id, lane, bib, name, lastName, club, status, isTyped }`.

export const STATUSES = ["DNS", "DNF", "DQ"];

/** What an athlete is called wherever there is room for one thing. */
export const labelOf = ({ name, bib, club, lane }) => name || bib || club || `Lane ${lane}`;
