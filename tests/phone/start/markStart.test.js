import { Platform } from "react-native";
import { readClip } from "../../../src/capture/start/clipFiles.js";
import { decodeTimes } from "../../../src/capture/timesFile.js";
import { microphone } from "../../support/fakeMicrophone";
import { recorders } from "../../support/fakeRecorder";
import { speaker } from "../../support/fakeSpeaker";
import { app, now, pass } from "../../support/phone";
import { beginStart, clips, flashIn, FRAME_MS, shootIn } from "../../support/startRig";

const press = () => void app.startClips.pressMarkStart();

async function endClip() {
  press();
  await pass(2000);
  // Work in slices waits for timers.
  const [contents] = await Promise.all([readClip(app.devices.files, clips()[0]), pass(100)]);
  return contents;
}

jest.useFakeTimers();
beforeEach(beginStart);

test("a shot is timed within 4 ms, and the microphone is given back", async () => {
  const heardMs = shootIn(513);
  press();
  await pass(1000);
  expect(Math.abs((await endClip()).sound.shotsMs[0] - heardMs)).toBeLessThan(4);
  expect(microphone.streams.size).toBe(0);
  if (Platform.OS === "ios") expect(speaker.session).toMatchObject({ category: "playback", isActive: true });
});

test("sound comes back, on time, after a video view has taken iOS's audio session", async () => {
  press();
  await pass(1000);
  speaker.session.category = "playback";
  const heardMs = shootIn(1013);
  await pass(1200);
  expect(Math.abs((await endClip()).sound.shotsMs[0] - heardMs)).toBeLessThan(4);
  expect(microphone.streams.size).toBe(0);
});

test("after a long wait the video is kept from 10 s before the flash, and the traces whole", async () => {
  microphone.answer = "denied";
  const flashMs = flashIn(12000);
  press();
  await pass(13000);
  app.races.pressStartStop(now());
  await pass(5000);
  const [clip] = clips();
  const bytes = await app.devices.files.readBytes(clip.videoTimestampsPath);
  expect(Math.abs(decodeTimes(bytes, 0)[0] - (flashMs - 10000))).toBeLessThan(3 * FRAME_MS);
  expect((await readClip(app.devices.files, clip)).frames.times[0] - clip.fromMs).toBeLessThan(2 * FRAME_MS);
});

test("a high bit rate does not cost the video its ends, where the start is", async () => {
  microphone.answer = "denied";
  const { footage } = recorders;
  const packetsFor = (count) => footage.packetsFor(count).map((packet) => ({ ...packet, data: new Uint8Array(400e3) }));
  recorders.footage = { ...footage, packetsFor };
  press();
  await pass(2000);
  await endClip();
  await pass(3000);
  recorders.footage = footage;
  expect(clips()[0].videoMissingMs).toBe(0);
});
