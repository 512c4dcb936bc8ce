// The library itself, but for the demo race's video, which reaches the fake disk as it reaches a phone's.
import { readFileSync } from "node:fs";
import { Platform } from "react-native";
import { disk } from "../support/disk";

const library = require("../../node_modules/expo-asset");

// Jest gives every asset the number 1.
jest.mock("../../assets/demo-race.mp4", () => 2);

/** iOS reads it from the app's bundle, and Android copies it to the cache. */
async function downloadDemoRace() {
  const localUri = `file:///app/${Platform.OS === "ios" ? "bundle/demo-race" : "cache/ExponentAsset-5f0c1b9e"}.mp4`;
  if (!disk.files.has(localUri)) disk.files.set(localUri, Uint8Array.from(readFileSync("assets/demo-race.mp4")));
  return { localUri };
}

export class Asset extends library.Asset {
  static fromModule = (module) =>
    module === require("../../assets/demo-race.mp4")
      ? { downloadAsync: downloadDemoRace }
      : library.Asset.fromModule(module);
}
