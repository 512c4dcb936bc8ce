import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";
import { runOnUISync } from "react-native-worklets";

const SENSOR_SAMPLES = 6;
const SENSOR_INTERVAL_MS = 20;
const SENSOR_PATIENCE_MS = 1000;
const AGREE_MS = 2;
const WORKLET_READINGS = 5;

/** A worklet's `performance.now()` is C++'s steady clock, which on iOS runs through sleep. */
function readWorkletClock() {
  const beforeMs = performance.now();
  const uptimeMs = runOnUISync(() => {
    "worklet";
    return performance.now();
  });
  const tookMs = performance.now() - beforeMs;
  return { sleptMs: uptimeMs - beforeMs - tookMs / 2, tookMs };
}

/** A reading waits for the UI thread, which is busy as the app comes to the front, and is off by half of that wait. */
function fromWorkletClock() {
  const readings = Array.from({ length: WORKLET_READINGS }, readWorkletClock);
  return readings.sort((a, b) => a.tookMs - b.tookMs)[0].sleptMs;
}

/**
 * Android stamps sensor events with boot time. The one that arrives soonest shows the difference best, once another
 * agrees with it: events that waited for a busy thread each waited a different time.
 */
function fromSensorStamps() {
  return new Promise((resolve) => {
    const differences = [];
    const finish = () => {
      clearTimeout(timer);
      subscription.remove();
      resolve(differences[0] ?? null);
    };
    const timer = setTimeout(finish, SENSOR_PATIENCE_MS);
    Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ timestamp }) => {
      differences.push(timestamp * 1000 - performance.now());
      differences.sort((a, b) => b - a);
      if (differences.length >= SENSOR_SAMPLES && differences[0] - differences[1] < AGREE_MS) finish();
    });
  });
}

/** Resolves to how long the phone has slept since it booted (uptime less `performance.now()`), or null if unknown. */
export const readSleptMs = async () => (Platform.OS === "ios" ? fromWorkletClock() : fromSensorStamps());
