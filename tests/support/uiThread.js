// On a phone a worklet is rebuilt in the UI runtime from its source text and a copy of what it captured. In Jest it
// would run as an ordinary function, which hides a captured non-worklet, an uncaptured name and a write to a copy.
import { createPicture, Skia } from "@shopify/react-native-skia";
import { createContext, runInContext } from "node:vm";
import { scheduleOnRN } from "react-native-worklets";

const reanimated = jest.requireActual("react-native-reanimated");

const runtime = createContext();
const { withTiming, withDecay, withSpring, cancelAnimation } = reanimated;
const copies = new WeakMap(
  [Skia, createPicture, withTiming, withDecay, withSpring, cancelAnimation].map((v) => [v, v]),
);
copies.set(scheduleOnRN, (remote, ...args) => scheduleOnRN(remote.original, ...args));

function copyFunction(original) {
  if (original.__workletHash) {
    const rebuilt = runInContext(`"use strict"; (${original.__initData.code})`, runtime);
    return rebuilt.bind({ __closure: onUiThread(original.__closure) });
  }
  function remote() {
    throw new Error(`${original.name} is called on the UI thread, and is not a worklet.`);
  }
  return Object.assign(remote, { original });
}

function copyOf(value) {
  if (typeof value === "function") return copyFunction(value);
  if (reanimated.isSharedValue(value) || value.__typename__) return value;
  if (ArrayBuffer.isView(value)) return value.slice();
  if (Array.isArray(value)) return Object.freeze(value.map(onUiThread));
  if (value.constructor.name !== "Object") throw new Error(`A ${value.constructor.name} cannot go to the UI thread.`);
  return Object.freeze(Object.fromEntries(Object.entries(value).map(([key, part]) => [key, onUiThread(part)])));
}

/** What the UI runtime receives for `value`. Shared values and Skia's objects are the same in both. */
export function onUiThread(value) {
  if (Object(value) !== value) return value;
  if (!copies.has(value)) copies.set(value, copyOf(value));
  return copies.get(value);
}

/** The hooks still read a worklet's inputs and identity from its properties. */
const moved = (worklet) => Object.assign((...args) => onUiThread(worklet)(...args), worklet);

/** Reanimated, with hooks that run their worklets as the UI runtime would. */
export const reanimatedWithUiThread = {
  ...reanimated,
  __esModule: true,
  useDerivedValue: (updater) => reanimated.useDerivedValue(moved(updater)),
  useAnimatedStyle: (updater) => reanimated.useAnimatedStyle(moved(updater)),
  useAnimatedReaction: (prepare, react) => reanimated.useAnimatedReaction(moved(prepare), moved(react)),
};
