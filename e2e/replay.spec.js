import { expect, test } from "@playwright/test";
import { execFileSync, spawnSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { DEMO_RUNNERS } from "../src/media/demo/scene.js";

const DEMO = "assets/demo-race.mp4";

function replay(video, pressMs) {
  const out = test.info().outputPath("out");
  const args = ["run", "-s", "replay", "--", video, "--press-ms", `${pressMs}`, "--start-ms", "0", "--out", out];
  const read = (name) => readFileSync(join(out, name));
  return { ...spawnSync("npm", args, { encoding: "utf8" }), out, read };
}

/** The demo's first seconds, small, through an ffmpeg filter. */
function encode(name, filter, flags) {
  const video = test.info().outputPath(name);
  const output = ["-t", "4", "-vf", `scale=180:-2,${filter}`, ...flags, "-preset", "ultrafast", video];
  execFileSync("ffmpeg", ["-v", "error", "-i", DEMO, ...output]);
  return video;
}

const timesIn = (bytes) => [...new Float64Array(new Uint8Array(bytes).buffer)];

test("replay writes every file, and finds the demo recording's known times", () => {
  const { stderr, out, read } = replay(DEMO, 5300);
  expect(stderr).toBe("");
  expect(readdirSync(out)).toEqual(
    expect.arrayContaining(["slit.png", "slit.f64", "fine.png", "fine.f64", "capture.json", "finish.png", "clip.mp4"]),
  );
  const suggested = JSON.parse(read("suggestions.json")).map(({ epochMs }) => epochMs);
  const known = DEMO_RUNNERS.map(({ crossingMs }) => crossingMs).sort((a, b) => a - b);
  expect(suggested.map((ms, n) => Math.abs(ms - known[n]) <= 10)).toEqual(known.map(() => true));
});

test("a window past the file's end keeps what there is, also from a rotated file that starts late", () => {
  const turned = test.info().outputPath("turned.mp4");
  const video = test.info().outputPath("tagged.mov");
  execFileSync("ffmpeg", ["-v", "error", "-i", DEMO, "-vf", "transpose=1", "-preset", "ultrafast", turned]);
  execFileSync("ffmpeg", [
    "-v",
    "error",
    "-i",
    turned,
    "-c",
    "copy",
    "-metadata:s:v",
    "rotate=90",
    "-output_ts_offset",
    "3",
    video,
  ]);
  const { read } = replay(video, 9010);
  const times = timesIn(read("slit.f64"));
  expect([times.length, Math.round(times[0]), Math.round(times.at(-1))]).toEqual([89, 7033, 9967]);
  expect(JSON.parse(read("capture.json")).imageHeightPx).toBe(960);
});

test("a frame that is 20 ms late keeps its own time", () => {
  const video = encode("late.mp4", "setpts='(N/30+0.02*eq(N,100))/TB'", ["-vsync", "0", "-enc_time_base", "-1"]);
  const times = timesIn(replay(video, 2000).read("slit.f64"));
  expect(times.slice(99, 102).map(Math.round)).toEqual([3300, 3353, 3367]);
});

test("HLG footage gives the colours of the standard footage that it was made from", () => {
  const toHlg = "zscale=tin=bt709:pin=bt709:min=bt709:t=arib-std-b67:p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le";
  const tags = ["-color_primaries", "bt2020", "-color_trc", "arib-std-b67", "-colorspace", "bt2020nc"];
  const videos = [encode("hlg.mp4", toHlg, tags), encode("plain.mp4", "null", ["-colorspace", "bt709"])];
  const toRgb = ["-v", "error", "-i", "-", "-vf", "scale=4:40", "-pix_fmt", "rgb24", "-f", "rawvideo", "-"];
  const [hlg, plain] = videos.map((video) =>
    execFileSync("ffmpeg", toRgb, { input: replay(video, 0).read("slit.png") }),
  );
  expect(hlg.reduce((sum, level, at) => sum + Math.abs(level - plain[at]), 0) / hlg.length).toBeLessThan(8);
});

test("what cannot be replayed is refused with its cause", () => {
  const text = test.info().outputPath("notes.mp4");
  writeFileSync(text, "not a video");
  expect(replay(text, 0)).toMatchObject({ status: 1, stderr: expect.stringContaining("cannot be read as a video") });
  expect(replay(DEMO, 60000)).toMatchObject({ status: 1, stderr: expect.stringContaining("lasts 9967 ms") });
});
