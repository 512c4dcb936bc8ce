import { act, fireEvent, screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { Platform } from "react-native";
import VideoFrame from "../../../src/components/video/VideoFrame";
import VideoPlayerDialog from "../../../src/components/video/VideoPlayerDialog";
import { files } from "../../../src/device/files";
import { formatInstant } from "../../../src/timing/format.js";
import { videoPlayers } from "../../fakes/expo-video";
import { disk } from "../../support/disk";
import { buildApp } from "../../support/phone";
import { renderInApp } from "../../support/screens";

const START_MS = 1.8e12;
const path = "clip.mp4";
const player = () => [...videoPlayers.open][0];
const timesAt = (fps) => Float64Array.from({ length: 4 * fps }, (_, n) => START_MS + 10000 + (n * 1000) / fps);

async function settle() {
  for (let step = 0; step < 2; step++) await act(() => jest.advanceTimersByTimeAsync(100));
}

/** The frame that each platform's player shows at its position. */
function shownIndex(times) {
  const ms = times[0] + player().currentTime * 1000;
  return Platform.OS === "ios" ? times.findLastIndex((time) => time <= ms) : times.findIndex((time) => time >= ms);
}

beforeEach(async () => {
  jest.useFakeTimers();
  buildApp();
  disk.wipe();
  await files.writeBytes(path, Uint8Array.from(readFileSync("tests/fixtures/h264-turned.mp4")));
});

test.each([30, 240])("at %d fps every frame can be shown, also one asked for before the file loaded", async (fps) => {
  const times = timesAt(fps);
  renderInApp(<VideoFrame path={path} times={times} index={77} />);
  await settle();
  expect(shownIndex(times)).toBe(77);
  for (const index of [...Array(49).keys(), times.length - 1]) {
    screen.rerender(<VideoFrame path={path} times={times} index={index} />);
    expect(shownIndex(times)).toBe(index);
  }
  expect([videoPlayers.open.size, player().playing]).toEqual([1, false]);
  screen.unmount();
  expect(videoPlayers.open.size).toBe(0);
});

test("a file that lies on its side is boxed upright, with the guide across that box", async () => {
  renderInApp(<VideoFrame path={path} times={timesAt(30)} index={0} guideX={0.25} />);
  await settle();
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { width: 300, height: 200 } } });
  expect(screen.root.children[0]).toHaveProperty("props.style", { left: 100, top: 0, width: 100, height: 200 });
  expect(screen.getByTestId("video-guide")).toHaveStyle({ left: "25%" });
});

test.each(["missing.mp4", "damaged.mp4"])("%s is reported", async (name) => {
  await files.writeBytes("damaged.mp4", new Uint8Array(999));
  renderInApp(<VideoFrame path={name} times={timesAt(30)} index={0} />);
  await settle();
  expect(screen.getByText(/cannot be shown/)).toBeTruthy();
});

test("Play video plays, slows, pauses, and gives the time of the frame that it shows, also in a gap", async () => {
  const times = timesAt(25).filter((_, n) => n < 50 || n >= 60);
  const race = { name: "Heat 1", startEpochMs: START_MS, startSource: "gun" };
  const onClose = jest.fn();
  renderInApp(
    <VideoPlayerDialog capture={{ videoPath: path, guideX: 0.5 }} race={race} times={times} onClose={onClose} />,
  );
  await settle();
  expect(player()).toMatchObject({ playing: true, playbackRate: 1, loop: true });

  act(() => player().emit("timeUpdate", { currentTime: 1.037 }));
  expect(screen.getByText("0:11.00")).toBeTruthy();
  act(() => player().emit("timeUpdate", { currentTime: 2.39 }));
  expect(screen.getByText("0:11.96")).toBeTruthy();

  fireEvent.press(screen.getByLabelText("Pause"));
  fireEvent.press(screen.getByLabelText("Slow"));
  expect(player()).toMatchObject({ playing: false, playbackRate: 0.25 });
  fireEvent.press(screen.getByLabelText("Close video"));
  expect(onClose).toHaveBeenCalled();
});

test.each([30, 240])("at %d fps a paused video gives the time of the very frame that it shows", async (fps) => {
  const times = timesAt(fps);
  const race = { name: "Heat 1", startEpochMs: START_MS, startSource: "gun" };
  renderInApp(<VideoPlayerDialog capture={{ videoPath: path, isVideoAligned: true }} race={race} times={times} />);
  await settle();
  for (const seconds of [0, 0.032, 0.0334, 0.35, 1.2345, 2.0667, 3.99]) {
    player().currentTime = seconds;
    fireEvent.press(screen.getByLabelText("Pause"));
    act(() => player().emit("timeUpdate", { currentTime: player().currentTime }));
    expect(screen.getByTestId("video-time")).toHaveTextContent(formatInstant(times[shownIndex(times)], START_MS));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    fireEvent.press(screen.getByLabelText("Play"));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  expect(screen.queryByText(/Not exact/)).toBeNull();
});

test.each([true, false, null])(
  "a frame whose alignment is %s is shown as exact only if that is true",
  async (isAligned) => {
    renderInApp(<VideoFrame path={path} times={timesAt(30)} index={0} isAligned={isAligned} />);
    await settle();
    expect(screen.queryAllByText(/Not exact/)).toHaveLength(isAligned ? 0 : 1);
  },
);
