import { useCallback, useLayoutEffect, useRef } from "react";

/** One function for the component's life that calls the latest `callback`, so that a gesture is not rebuilt for it. */
export function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
