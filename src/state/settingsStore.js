import * as z from "zod/mini";
import { create } from "zustand";
import { keepState } from "./storage";

export const SLIT_WIDTH_PX = { min: 1, max: 16 };
/** Null asks for the camera's best rate. */
export const TARGET_RATES = [null, 30, 60, 120, 240];

export const useSettingsStore = create(() => ({
  slitWidthPx: 2,
  direction: "ltr",
  targetFps: null,
  keyMap: { startStop: "volumeUp", record: "volumeDown" },
  gunSound: "pistol",
  torchFlash: true,
  autoStartWithGun: true,
  autoSaveVideo: false,
}));

keepState(
  useSettingsStore,
  "settings",
  z.object({
    slitWidthPx: z.int().check(z.gte(SLIT_WIDTH_PX.min), z.lte(SLIT_WIDTH_PX.max)),
    direction: z.enum(["ltr", "rtl"]),
    targetFps: z.literal(TARGET_RATES),
    keyMap: z.record(z.string(), z.string()),
    gunSound: z.string(),
    torchFlash: z.boolean(),
    autoStartWithGun: z.boolean(),
    autoSaveVideo: z.boolean(),
  }),
);

export const changeSettings = (changes) => useSettingsStore.setState(changes);
