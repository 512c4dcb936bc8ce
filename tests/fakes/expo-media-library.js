import { Platform } from "react-native";
import { disk } from "../support/disk";

const blank = () => ({
  /** "undetermined", "granted" or "denied", for adding. The app may never read. */
  status: "undetermined",
  /** What the user says to the prompt. */
  answer: "granted",
  prompts: 0,
  /** `{ name, bytes }`, oldest first. */
  assets: [],
});

/** The phone's photo library. Android behaves as up to version 10, where adding needs a permission. */
export const library = { ...blank(), reset: () => Object.assign(library, blank()) };

export async function getPermissionsAsync(writeOnly = false) {
  if (!writeOnly) throw new Error("The app does not declare read access to the photo library");
  return { status: library.status, granted: library.status === "granted", canAskAgain: library.status !== "denied" };
}

export async function requestPermissionsAsync(writeOnly) {
  if (writeOnly && library.status === "undetermined") {
    library.prompts++;
    library.status = library.answer;
  }
  return getPermissionsAsync(writeOnly);
}

export const Asset = {
  async create(uri) {
    if (library.status !== "granted") throw new Error("Failed to grant permissions");
    // Android's MimeTypeMap finds an extension only in a name of these characters.
    const name = encodeURI(decodeURI(uri)).split("/").at(-1);
    const pattern = Platform.OS === "android" ? /^[\w.()%-]+\.(png|mp4)$/ : /\.(png|mp4)$/;
    if (!pattern.test(name)) throw new Error(`File '${name}' has an unknown media type`);
    const bytes = disk.files.get(uri);
    if (!bytes) throw new Error(`${uri} does not exist`);
    disk.beforeWrite("photo library", bytes.length);
    library.assets.push({ name: decodeURI(name), bytes: bytes.slice() });
    return { id: String(library.assets.length) };
  },
};
