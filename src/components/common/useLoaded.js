import { useEffect, useEffectEvent, useState } from "react";

const WAITING = { value: null, hasFailed: false };

/** `{ value, hasFailed }` of `load()`, which runs anew for each truthy `key`. A value that is done with gets `release`. */
export function useLoaded(key, load, release) {
  const [loaded, setLoaded] = useState(WAITING);
  const start = useEffectEvent(load);

  useEffect(() => {
    if (!key) return;
    let isWanted = true;
    const loading = start().then(
      (value) => ({ key, value, hasFailed: false }),
      () => ({ key, value: null, hasFailed: true }),
    );
    loading.then((outcome) => isWanted && setLoaded(outcome));
    return () => {
      isWanted = false;
      setLoaded(WAITING);
      loading.then(({ value }) => value && release?.(value));
    };
  }, [key, release]);

  return key && loaded.key === key ? loaded : WAITING;
}
