import { useEffect, useRef, useState } from "react";

/**
 * One long scan at a time. `run(work, onDone)` calls `work({ signal, onProgress })`. `percent` is null while none runs,
 * and `problem` the message of one that failed. Leaving the screen cancels it.
 */
export function useScanTask() {
  const [percent, setPercent] = useState(null);
  const [problem, setProblem] = useState(null);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  function dismiss() {
    running.current?.abort();
    setPercent(null);
    setProblem(null);
  }

  async function run(work, onDone) {
    dismiss();
    const { signal } = (running.current = new AbortController());
    setPercent(0);
    try {
      onDone(await work({ signal, onProgress: (fraction) => setPercent(Math.floor(fraction * 100)) }));
    } catch (error) {
      if (!signal.aborted) setProblem(error.message);
    }
    if (!signal.aborted) setPercent(null);
  }

  return { percent, problem, run, dismiss };
}
