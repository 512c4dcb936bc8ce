import { useEffect, useState } from "react";
import { clock } from "../../device/clock";

/** The device clock, read anew every `everyMs` while `isActive`. */
export function useTicking(everyMs, isActive = true) {
  const [nowMs, setNowMs] = useState(clock.now);
  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => setNowMs(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, isActive]);
  return nowMs;
}
