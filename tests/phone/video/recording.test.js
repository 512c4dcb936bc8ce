import { Platform } from "react-native";
import { files } from "../../../src/device/files";
import { clearLeftoverRecordings } from "../../../src/device/video/recorders";
import { videoPlayers } from "../../fakes/expo-video";
import { disk } from "../../support/disk";
import { recorders } from "../../support/fakeRecorder";
import { app, launch, now } from "../../support/phone";
import { FIXTURES, footageOf, readFixture } from "../../support/recordedVideos";
import { openCamera, pass, press, readClip, recordingFiles, trueTimes } from "../../support/videoRig";

const isIos = Platform.OS === "ios";
let camera;

const stepsIn = ({ startMs, endMs }) => camera.stepTimes.filter((ms) => ms >= startMs && ms < endMs);
const missingMs = ({ result }) => result.gaps.reduce((sum, { fromMs, toMs }) => sum + toMs - fromMs, 0);
const clipFiles = () => files.list("clips");

/** Presses as an athlete crosses. */
function finish() {
  camera.crossIn(450);
  return press();
}

async function expectTrueTimes(pressed) {
  expect([...pressed.result.times]).toEqual(await trueTimes(pressed));
}

async function expectWhole(pressed) {
  expect(pressed.result.gaps).toEqual([]);
  expect([...pressed.result.times]).toEqual(stepsIn(pressed));
  await expectTrueTimes(pressed);
}

beforeAll(async () => {
  jest.useFakeTimers();
  await launch();
});

beforeEach(() => {
  disk.wipe();
  recorders.reset();
  app.camera.ring.clear();
});

// Whatever happened, nothing is left behind.
afterEach(async () => {
  camera?.close();
  camera = null;
  disk.onWrite = null;
  app.recorder.store.setState({ keepRecording: false });
  await pass(12000);
  expect([recordingFiles(), recorders.writing.size, videoPlayers.open.size]).toEqual([[], 0, 0]);
  expect(jest.getTimerCount()).toBe(0);
});

describe("a Record", () => {
  test.each([30, 240])("at %d fps gives the 4 s around the press within a second, upright", async (fps) => {
    camera = openCamera(fps);
    await pass(5010);
    const pressed = finish();
    await pass(3000);
    await expectWhole(pressed);
    const { durationMs, uprightSize } = await readClip(pressed);
    expect([durationMs, uprightSize]).toEqual([expect.closeTo(4000, 1), { width: 90, height: 160 }]);
  });

  test.each([0, 150, 300, 380])(
    "is aligned with the very frame when the recorder reports %d ms late",
    async (reportMs) => {
      recorders.reportMs = reportMs;
      camera = openCamera(60);
      await pass(5010);
      const pressed = finish();
      await pass(4000);
      await expectWhole(pressed);
      expect(pressed.result.alignment).toMatchObject({ method: "pictures", withinMs: 0 });
      expect(pressed.result.isAligned).toBe(true);
    },
  );

  test("of an empty line rests on the recorder's clock, and says so", async () => {
    camera = openCamera();
    await pass(5010);
    const pressed = press();
    await pass(3000);
    expect([...pressed.result.times]).toEqual(stepsIn(pressed));
    expect(pressed.result.alignment).toMatchObject({ method: "clock", pictures: 0 });
    expect(pressed.result.isAligned).toBe(false);
  });

  test.each(FIXTURES)("copies the packets of $name untouched", async ({ name, fps, rotation }) => {
    recorders.footage = footageOf(await readFixture(name));
    camera = openCamera(fps);
    await pass(3510);
    const pressed = finish();
    await pass(3000);
    const { shown, format } = await readClip(pressed);
    const [frames] = recorders.recorded.values();
    const first = frames.findIndex(
      ({ frame }) => app.devices.clock.fromMonotonic(frame.timestampMs) >= pressed.startMs,
    );
    expect(shown.map(({ data }) => data)).toEqual(recorders.footage.pictures.slice(first, first + 4 * fps));
    expect([[...pressed.result.times], format.rotation]).toEqual([stepsIn(pressed), rotation]);
  });

  test("just after the camera opens keeps what there is", async () => {
    camera = openCamera();
    await pass(1010);
    const pressed = finish();
    await pass(3000);
    await expectTrueTimes(pressed);
    expect(pressed.result.gaps).toEqual([{ fromMs: pressed.startMs, toMs: pressed.result.times[0] }]);
  });
});

describe("several holds", () => {
  test("Records in quick succession each give a clip", async () => {
    camera = openCamera();
    await pass(5010);
    const presses = [];
    for (let n = 0; n < 4; n++) {
      presses.push(finish());
      await pass(2100);
    }
    await pass(2000);
    for (const pressed of presses) await expectTrueTimes(pressed);
    for (const pressed of presses.slice(0, 2)) await expectWhole(pressed);
    // From the third on, iOS joins two files, which can cost the B-frames at the end of the first.
    for (const pressed of presses) expect(pressed.result.times.length).toBeGreaterThanOrEqual(isIos ? 117 : 120);
  });

  test("a window that spans two recordings is joined, and what is lost is marked", async () => {
    camera = openCamera(isIos ? 240 : 30);
    await pass(5010);
    press();
    camera.crossIn(1000);
    await pass(2800);
    const pressed = finish();
    await pass(4000);
    await expectTrueTimes(pressed);
    const lost = stepsIn(pressed).length - pressed.result.times.length;
    expect(lost).toBeLessThanOrEqual(isIos ? 3 : 16);
    expect(missingMs(pressed)).toBeCloseTo((lost * 1000) / (isIos ? 240 : 30), 1);
    expect((await readClip(pressed)).durationMs).toBeCloseTo(4000, 1);
  });

  test("Keep recording for two minutes loses no crossing, and keeps few files", async () => {
    camera = openCamera();
    await pass(5010);
    app.recorder.store.setState({ keepRecording: true });
    const presses = [];
    for (let n = 0; n < 40; n++) {
      presses.push(finish());
      await pass(3000);
      expect(recordingFiles().length).toBeLessThanOrEqual(4);
      expect(recorders.writing.size).toBeLessThanOrEqual(2);
    }
    app.recorder.store.setState({ keepRecording: false });
    await pass(5000);
    for (const pressed of presses) {
      const crossingMs = pressed.startMs + 2450;
      expect(pressed.result.gaps.filter((gap) => gap.fromMs < crossingMs + 200 && gap.toMs > crossingMs - 200)).toEqual(
        [],
      );
      expect(missingMs(pressed)).toBeLessThanOrEqual(isIos ? 0 : 550);
      expect(pressed.result.times.length).toBeGreaterThan(100);
    }
  });

  test("on a line that is never empty, no video waits 45 s", async () => {
    camera = openCamera();
    await pass(5010);
    app.recorder.store.setState({ keepRecording: true });
    const presses = [];
    for (let n = 0; n < 13; n++) {
      for (let ms = 0; ms < 4000; ms += 800) camera.crossIn(ms);
      presses.push(press(0, 4000));
      await pass(4000);
      expect(presses.filter(({ endMs, result }) => !result && now() - endMs > 41000)).toEqual([]);
    }
    await expectWhole(presses[0]);
  });

  test("a start clip holds a minute while Records happen", async () => {
    camera = openCamera();
    await pass(10010);
    const start = press(0, 60000);
    const presses = [];
    for (let n = 0; n < 3; n++) {
      await pass(9000);
      presses.push(finish());
    }
    camera.crossIn(30000);
    await pass(40000);
    for (const pressed of presses) await expectWhole(pressed);
    expect(start.result.times.length).toBeGreaterThanOrEqual(1800 - (isIos ? 4 * 3 : 16));
    expect(start.result.times.at(-1)).toBe(stepsIn(start).at(-1));
  });

  test("a hold that is released, or forgotten, keeps nothing", async () => {
    camera = openCamera();
    const released = app.video.holdVideo(now());
    const forgotten = app.video.holdVideo(now());
    released.release();
    await pass(82000);
    expect(recordingFiles()).toHaveLength(1);
    for (const hold of [released, forgotten]) expect(await hold.cut({ endMs: now(), path: "clips/a" })).toBeNull();
  });
});

test("ten idle minutes keep two short files at most", async () => {
  camera = openCamera();
  const seen = new Set();
  for (let second = 0; second < 600; second++) {
    await pass(1000);
    expect(recordingFiles().length).toBeLessThanOrEqual(2);
    recordingFiles().forEach((uri) => seen.add(uri));
  }
  expect(seen.size).toBeGreaterThanOrEqual(13);
});

test("no frame of a busy line is lost to a change of file", async () => {
  camera = openCamera();
  await pass(42010);
  for (let ms = 0; ms < 6000; ms += 600) camera.crossIn(ms);
  await pass(4000);
  const pressed = press();
  await pass(6000);
  await expectWhole(pressed);
});

describe("trouble", () => {
  test("a camera that closes within the window leaves a shorter clip", async () => {
    camera = openCamera();
    await pass(5010);
    const pressed = finish();
    await pass(1000);
    camera.close();
    await pass(1500);
    await expectTrueTimes(pressed);
    expect(missingMs(pressed)).toBeCloseTo(1000, -2.3);
  });

  test("a camera that is interrupted and restarts within the window leaves a gap", async () => {
    camera = openCamera();
    await pass(5010);
    const pressed = press();
    camera.crossIn(-100);
    await pass(500);
    camera.interrupt();
    await pass(500);
    camera = openCamera();
    camera.crossIn(700);
    await pass(3000);
    await expectTrueTimes(pressed);
    expect(pressed.result.gaps).toHaveLength(1);
    expect(pressed.result.times.length).toBeGreaterThan(90);
  });

  test("a recorder that fails costs its own frames, and the next Record is whole", async () => {
    camera = openCamera(240);
    await pass(5010);
    const pressed = finish();
    recorders.writing.forEach((recorder) => recorder.fail());
    await pass(7000);
    await expectTrueTimes(pressed);
    expect(missingMs(pressed)).toBeGreaterThan(1900);
    const next = finish();
    await pass(3000);
    await expectWhole(next);
  });

  test.each(["create", "start", "never starts", "never finishes"])(
    "the fault '%s' gives no clip, and passes",
    async (fault) => {
      recorders.fault = fault;
      camera = openCamera();
      await pass(5010);
      const pressed = finish();
      await pass(15000);
      expect([pressed.result, await clipFiles()]).toEqual([null, []]);
      recorders.fault = null;
      await pass(12000);
      const next = finish();
      await pass(3000);
      await expectWhole(next);
    },
  );

  test("where no further recorder can be made, the one that runs still gives its clip", async () => {
    camera = openCamera();
    await pass(5010);
    recorders.fault = "create";
    const pressed = finish();
    await pass(4000);
    await expectWhole(pressed);
  });

  test("a nearly full disk is left to the slit image", async () => {
    disk.capacity = 100e6;
    camera = openCamera();
    await pass(5010);
    const pressed = finish();
    await pass(3000);
    expect([pressed.result, disk.used()]).toEqual([null, 0]);
  });

  test("a recording that is running stops when the disk comes down to its reserve", async () => {
    camera = openCamera();
    await pass(3000);
    disk.capacity = 99e6;
    await pass(1500);
    expect(recorders.writing.size).toBe(0);
  });

  test("a disk that fills during the cut leaves no half-written clip", async () => {
    camera = openCamera();
    await pass(5010);
    disk.onWrite = (uri) => uri.includes("/clips/") && (disk.capacity = disk.used() + 500);
    const pressed = finish();
    await pass(3000);
    expect([pressed.result, await clipFiles()]).toEqual([null, []]);
  });

  test("with no source there is no clip, at once", async () => {
    expect(await app.video.holdVideo(now()).cut({ endMs: now() + 2000, path: "clips/a" })).toBeNull();
  });

  test("the recordings that a crash left are deleted, and other files are not", async () => {
    camera = openCamera();
    await pass(2000);
    const [leftover] = recordingFiles();
    camera.close();
    await pass(1000);
    const other = leftover.replace(/[^/]*$/, "Heat 1.mp4");
    for (const uri of [leftover, other]) disk.files.set(uri, new Uint8Array(9));
    await clearLeftoverRecordings();
    expect(recordingFiles()).toEqual([other]);
    disk.wipe();
  });
});
