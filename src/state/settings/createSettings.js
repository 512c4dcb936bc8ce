import * as z from "zod/mini";
import { createStore } from "zustand";
import { GUN_DELAY_MS, GUN_SOUNDS, WALK_BACK_S, WAYS_TO_FIRE } from "../../timing/gunPlan.js";

export const SLIT_WIDTH_PX = { min: 1, max: 16 };
/** Null asks for the camera's best rate. */
export const TARGET_RATES = [null, 30, 60, 120, 240];

const DEFAULTS = {
  slitWidthPx: 2,
  direction: "ltr",
  targetFps: null,
  keyMap: { startStop: "volumeUp", record: "volumeDown" },
  gunSound: "pistol",
  wayToFire: "atOnce",
  walkBackS: 0,
  gunDelayMs: 0,
  torchFlash: true,
  autoStartWithGun: true,
  autoSaveVideo: false,
};

const Key = z.enum(["volumeUp", "volumeDown", "headset", "enter", "none"]);

const Settings = z.object({
  slitWidthPx: z.int().check(z.gte(SLIT_WIDTH_PX.min), z.lte(SLIT_WIDTH_PX.max)),
  direction: z.enum(["ltr", "rtl"]),
  targetFps: z.literal(TARGET_RATES),
  keyMap: z.object({ startStop: Key, record: Key }),
  gunSound: z.enum(GUN_SOUNDS),
  wayToFire: z.enum(WAYS_TO_FIRE),
  walkBackS: z._default(z.int().check(z.gte(WALK_BACK_S.min), z.lte(WALK_BACK_S.max)), 0),
  gunDelayMs: z.int().check(z.gte(GUN_DELAY_MS.min), z.lte(GUN_DELAY_MS.max)),
  torchFlash: z.boolean(),
  autoStartWithGun: z.boolean(),
  autoSaveVideo: z.boolean(),
});

export function createSettings({ storage }) {
  const store = createStore(() => DEFAULTS);
  storage.keepState(store, "settings", Settings);

  const changeSettings = (changes) => store.setState(changes);

  /** A key has one action, so the action that had this key gets the other's in exchange. */
  function assignKey(action, key) {
    const { keyMap } = store.getState();
    const rival = Object.keys(keyMap).find((other) => key !== "none" && keyMap[other] === key) ?? action;
    changeSettings({ keyMap: { ...keyMap, [rival]: keyMap[action], [action]: key } });
  }

  return { store, changeSettings, assignKey };
}
