import { pickFile } from "../../src/device/pickFile";
import { documentPicker } from "../fakes/expo-document-picker";
import { disk } from "../support/disk";

const FILE = { name: "lynx.evt", bytes: Uint8Array.of(1, 2, 3) };

test.each([
  ["a chosen file is read", FILE, 3, FILE],
  ["one that is too large is not", FILE, 2, { name: FILE.name }],
  ["cancelling gives nothing", null, 3, null],
])("%s, and no copy of a list of names is left", async (_, file, maxBytes, picked) => {
  documentPicker.file = file;
  expect(await pickFile(maxBytes)).toEqual(picked);
  expect(disk.files.size).toBe(0);
});
