import { Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import { makeExportCopy } from "./exportFolder";

const ADD_ONLY = true;

/** Whether the app may add to the library. With `mayAsk` the system prompts, if it still will. */
export async function mayAddToLibrary(mayAsk) {
  const { granted } = await (mayAsk ? requestPermissionsAsync : getPermissionsAsync)(ADD_ONLY);
  return granted;
}

/** `item` is as `makeExportCopy` takes it. */
export async function addToLibrary(item) {
  const copy = await makeExportCopy(item);
  await Asset.create(copy.uri).finally(copy.remove);
  return "added";
}
