import { useEffect, useState } from "react";

/** What `load(key)` resolves to, as `{ value }` or `{ error }`; `{}` while it loads or where there is no key. */
export function useLoaded(load, key) {
  const [outcome, setOutcome] = useState({});
  useEffect(() => {
    if (!key) return;
    load(key).then(
      (value) => setOutcome({ key, value }),
      (error) => setOutcome({ key, error }),
    );
  }, [load, key]);
  return outcome.key === key ? outcome : {};
}
