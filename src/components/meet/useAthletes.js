import { useMemo, useState } from "react";
import { athletesToOffer, findEntry, inOrderOfUse, matching } from "../../meet/naming.js";
import { MARK_LABEL, readText } from "../../utils/typed.js";
import { useApp } from "../common/appContext";

/** Beyond this many, an athlete is quicker found by typing. */
const MOST_SHOWN = 40;

/**
 * The athletes of `race` that fit what is `typed`, each `{ label, entry }`, and what the text itself stands for: the
 * athlete `exact`, known or new, or an `error`. They keep their order while a finger moves among them.
 */
export function useAthletes(race, typed) {
  const { store } = useApp().meet;
  const [names] = useState(() => inOrderOfUse(store.getState().names));
  const all = useMemo(() => athletesToOffer(race, names), [race, names]);
  const { value, error } = readText(typed, MARK_LABEL);
  return {
    athletes: (value ? matching(all, value) : all).slice(0, MOST_SHOWN),
    exact: value ? { label: value, entry: findEntry(race.entries, value) } : null,
    error,
  };
}
