import { Accelerometer } from "expo-sensors";

const INTERVAL_MS = 100;

/** Calls `listener({ x, y, z })` along the device's axes, up to sign and scale, until the returned function is called. */
export function watchGravity(listener) {
  Accelerometer.setUpdateInterval(INTERVAL_MS);
  const subscription = Accelerometer.addListener(listener);
  return () => subscription.remove();
}
