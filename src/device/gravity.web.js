/** In a browser expo-sensors reports angles in place of gravity. A computer sends one event, of nulls. */
export function watchGravity(listener) {
  const onMotion = ({ accelerationIncludingGravity: gravity }) => gravity?.y && listener(gravity);
  window.addEventListener("devicemotion", onMotion);
  return () => window.removeEventListener("devicemotion", onMotion);
}
