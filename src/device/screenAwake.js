import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// A browser may refuse, as it does for a hidden page.
const tell = (reason, isHeld) => (isHeld ? activateKeepAwakeAsync : deactivateKeepAwake)(reason).catch(() => {});

export function createScreenAwake() {
  const reasons = new Set();
  const everReasons = new Set();
  return {
    /** The screen stays on while any `reason` holds it. */
    holdScreenAwake(reason, isHeld) {
      reasons[isHeld ? "add" : "delete"](reason);
      everReasons.add(reason);
      tell(reason, isHeld);
    },
    /**
     * Call it as the app returns to the front. A new Android activity has a new window, which the library marks only
     * if nothing holds the screen, and a browser drops its lock while the page is hidden.
     */
    async retakeScreenAwake() {
      await Promise.all([...everReasons].map((reason) => tell(reason, false)));
      reasons.forEach((reason) => tell(reason, true));
    },
  };
}
