// What one capture may take of the disk and of memory.
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { encodePng } from "../../src/device/encodePng";
import { pathsOf } from "../../src/utils/records.js";
import { camera } from "../support/fakeCamera";
import { standInFootage } from "../support/fakeEncoder";
import { recorders } from "../support/fakeRecorder";
import {
  app,
  beginRace,
  expectWhole,
  launch,
  newPhone,
  pass,
  recordFinish,
  storedFile,
  strayFiles,
} from "../support/phone";

const pictureBytesToCome = [];

// Only a noisy scene at full size makes large pictures, and that is too slow here. Zeros before the end stand in.
async function encodePadded(raster) {
  const png = await encodePng(raster);
  const padded = new Uint8Array(pictureBytesToCome.shift() ?? png.length);
  padded.set(png);
  padded.set(png.subarray(-12), padded.length - 12);
  return padded;
}

jest.useFakeTimers();

async function begin() {
  newPhone();
  await launch({ encodePng: encodePadded });
  const { packetsFor } = standInFootage({ hasBFrames: false });
  recorders.footage = {
    packetsFor: (count) => packetsFor(count).map((packet) => ({ ...packet, data: new Uint8Array(20e3) })),
  };
  await beginRace();
}

test.each([
  ["keeps its whole video beside small pictures", [0.4e6, 6e6], false],
  ["gives its video what the pictures leave", [14e6, 13e6], true],
])("a capture %s, within 30 MB", async (_, pictureBytes, isTrimmed) => {
  await begin();
  pictureBytesToCome.push(...pictureBytes);
  const capture = await recordFinish();
  expectWhole(capture);
  expect(pathsOf(capture).reduce((sum, path) => sum + storedFile(path).length, 0)).toBeLessThan(30e6);
  expect({ hasFine: "finePath" in capture, isTrimmed: capture.videoMissingMs > 0 }).toEqual({
    hasFine: true,
    isTrimmed,
  });
  expect(capture.videoPath).toBeDefined();
  expect(strayFiles().filter((uri) => uri.includes("/captures/"))).toEqual([]);
});

test("a window's bands are let go once it has been scanned", async () => {
  await begin();
  const bands = app.camera.ring.since(0).map((band) => new WeakRef(band));
  await recordFinish();
  await pass(5000);
  setFlagsFromString("--expose-gc");
  runInNewContext("gc")();
  expect([bands.length > 60, bands.filter((band) => band.deref()).length]).toEqual([true, 0]);
});

test("a camera without video keeps nothing of its frames but the ring", async () => {
  newPhone();
  camera.refuses = "video";
  await launch();
  const signing = jest.spyOn(require("../../src/media/video/align/signature.js"), "signatureOfBand");
  await beginRace();
  expect([app.camera.ring.since(0).length > 60, signing.mock.calls.length]).toEqual([true, 0]);
});
