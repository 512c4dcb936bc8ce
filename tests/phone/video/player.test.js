import { act, fireEvent, screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import { Platform } from "react-native";
import VideoFrame from "../../../src/components/video/VideoFrame";
import VideoPlayerDialog from "../../../src/components/video/VideoPlayerDialog";
import { files } from "../../../src/device/files";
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
  expect(screen.root.children[0]).toHaveProperty("props.style", { width: 100, height: 200 });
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

  act(() => player().emit("timeUpdate", { currentTime: 1.039 }));
  expect(screen.getByText("0:11.00")).toBeTruthy();
  act(() => player().emit("timeUpdate", { currentTime: 2.39 }));
  expect(screen.getByText("0:11.96")).toBeTruthy();

  fireEvent.press(screen.getByLabelText("Pause"));
  fireEvent.press(screen.getByLabelText("Slow"));
  expect(player()).toMatchObject({ playing: false, playbackRate: 0.25 });
  fireEvent.press(screen.getByLabelText("Close video"));
  expect(onClose).toHaveBeenCalled();
});
