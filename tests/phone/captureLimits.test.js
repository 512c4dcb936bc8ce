// What one capture may take of the disk and of memory.
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { expectWhole, launch, newPhone, pass, storedFile, strayFiles } from "../support/bareApp";
import { camera } from "../support/fakeCamera";
import { standInFootage } from "../support/fakeEncoder";

const mockPictureBytes = [];
let app;

// Only a noisy scene at full size makes large pictures, and that is too slow here. Zeros before the end stand in.
jest.mock("../../src/device/encodePng", () => {
  const actual = jest.requireActual("../../src/device/encodePng");
  async function encodePng(raster) {
    const png = await actual.encodePng(raster);
    const padded = new Uint8Array(mockPictureBytes.shift() ?? png.length);
    padded.set(png);
    padded.set(png.subarray(-12), padded.length - 12);
    return padded;
  }
  return { encodePng };
});

jest.useFakeTimers();

async function begin() {
  newPhone();
  app = await launch();
  const { packetsFor } = standInFootage({ hasBFrames: false });
  require("../support/fakeRecorder").recorders.footage = {
    packetsFor: (count) => packetsFor(count).map((packet) => ({ ...packet, data: new Uint8Array(20e3) })),
  };
  await app.beginRace();
}

test.each([
  ["keeps its whole video beside small pictures", [4e6, 8e6], { hasFine: true, isTrimmed: false }],
  ["gives its video what the pictures leave", [14e6, 14e6], { hasFine: true, isTrimmed: true }],
  ["goes without a fine scan that does not fit", [20e6, 12e6], { hasFine: false, isTrimmed: false }],
])("a capture %s, within 30 MB", async (_, pictureBytes, wanted) => {
  await begin();
  mockPictureBytes.push(...pictureBytes);
  const capture = await app.recordFinish();
  expectWhole(app, capture);
  expect(app.pathsOf(capture).reduce((sum, path) => sum + storedFile(path).length, 0)).toBeLessThan(30e6);
  expect({ hasFine: "finePath" in capture, isTrimmed: capture.videoMissingMs > 0 }).toEqual(wanted);
  expect(capture.videoPath).toBeDefined();
  expect(strayFiles(app).filter((uri) => uri.includes("/captures/"))).toEqual([]);
});

test("a window's bands are let go once it has been scanned", async () => {
  await begin();
  const bands = app.ring.since(0).map((band) => new WeakRef(band));
  await app.recordFinish();
  await pass(5000);
  setFlagsFromString("--expose-gc");
  runInNewContext("gc")();
  expect([bands.length > 60, bands.filter((band) => band.deref()).length]).toEqual([true, 0]);
});

test("a camera without video keeps nothing of its frames but the ring", async () => {
  newPhone();
  camera.refuses = "video";
  app = await launch();
  const signing = jest.spyOn(require("../../src/media/video/signature.js"), "signatureOfBand");
  await app.beginRace();
  expect([app.ring.since(0).length > 60, signing.mock.calls.length]).toEqual([true, 0]);
});
