import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** The screen stays on while any `reason` holds it. A browser may refuse, as it does for a hidden page. */
export function holdScreenAwake(reason, isHeld) {
  (isHeld ? activateKeepAwakeAsync(reason) : deactivateKeepAwake(reason)).catch(() => {});
}
