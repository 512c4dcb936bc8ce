import { useEffect, useState } from "react";
import { useApp } from "./appContext";

/** The device clock, read anew every `everyMs` while `isActive`. */
export function useTicking(everyMs, isActive = true) {
  const { clock } = useApp().devices;
  const [nowMs, setNowMs] = useState(clock.now);
  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => setNowMs(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs, isActive]);
  return nowMs;
}
