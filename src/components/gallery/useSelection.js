import { useCallback, useState } from "react";

/** A set of chosen ids. */
export function useSelection() {
  const [ids, setIds] = useState([]);
  const toggle = useCallback(
    (id) => setIds((now) => (now.includes(id) ? now.filter((other) => other !== id) : [...now, id])),
    [],
  );
  return { ids, toggle, clear: () => setIds([]) };
}
