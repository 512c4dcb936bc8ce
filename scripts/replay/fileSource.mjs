// The FrameSource for a video file: ffmpeg decodes, and the file's own timestamps stand in for the sensor's.
import { execFileSync, spawn } from "node:child_process";
import { cutBand } from "../../src/scan/band.js";
import { frameIntervalMs } from "../../src/timing/frameRate.js";

/** Larger footage is scaled down to this, which bounds a window's memory. */
const SHORT_SIDE_PX = 1080;
const HDR_CURVES = ["arib-std-b67", "smpte2084"];
/** Brings HDR to standard colours: its reference white of 203 nits becomes white, and what is brighter rolls off. */
const TONE_MAP =
  "zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:param=0.7:peak=5:desat=0,zscale=t=bt709:m=bt709:r=tv";

/** Returns the upright size, the colour matrix, `isHdr`, and each frame's time in ms from the first. */
export function probeVideo(video) {
  const entries = "stream=width,height,color_space,color_transfer:stream_side_data=rotation:packet=pts_time,flags";
  const args = ["-v", "error", "-select_streams", "v:0", "-show_entries", entries, "-of", "json", `file:${video}`];
  let probed;
  try {
    probed = JSON.parse(execFileSync("ffprobe", args, { maxBuffer: 2 ** 30, stdio: "pipe" }));
  } catch (error) {
    if (error.code === "ENOENT") throw new Error("Replay needs ffmpeg and ffprobe on the PATH.");
    throw new Error(`${video} cannot be read as a video: ${String(error.stderr).trim().split(": ").at(-1)}`);
  }
  const [stream] = probed.streams;
  // A packet flagged D is only there to decode later ones, as before the start of an edit list.
  const shown = probed.packets.filter(({ flags }) => !flags.includes("D"));
  const seconds = shown.map((packet) => Number(packet.pts_time)).sort((a, b) => a - b);
  if (!stream || seconds.length < 2) throw new Error(`${video} holds no moving picture.`);
  if (seconds.some(Number.isNaN)) throw new Error(`${video} does not give each frame a time. Use an MP4 or MOV file.`);

  const isTurned = (stream.side_data_list?.find((data) => data.rotation)?.rotation ?? 0) % 180 !== 0;
  const size = isTurned ? [stream.height, stream.width] : [stream.width, stream.height];
  const scale = Math.min(1, SHORT_SIDE_PX / Math.min(...size));
  const [width, height] = size.map((side) => 2 * Math.round((side * scale) / 2));
  const isHdr = HDR_CURVES.includes(stream.color_transfer);
  const matrix = isHdr || stream.color_space === "bt709" ? "bt709" : "bt601";
  const times = seconds.map((second) => (second - seconds[0]) * 1000);
  return { width, height, matrix, isHdr, times, firstSeconds: seconds[0] };
}

/** Yields the band of each frame from `fromMs` up to and including the first at or after `toMs`. */
export async function* readBands(video, footage, { guideX, fromMs, toMs }) {
  const { width, height, matrix, isHdr, times, firstSeconds } = footage;
  const fps = Math.round(1000 / frameIntervalMs(times));
  let index = times.findIndex((ms) => ms >= fromMs);
  if (index < 0) return;
  // Seeking lands on an earlier keyframe; the trim then drops, by timestamp, what comes before the first frame wanted.
  const from = firstSeconds + (index === 0 ? -1 : (times[index - 1] + times[index]) / 2000);
  const seek = from - firstSeconds > 2 ? ["-noaccurate_seek", "-seek_timestamp", "1", "-ss", `${from - 1}`] : [];
  const filter = [
    `select='gte(t,${from})'`,
    // Raw output has an even rate, and ffmpeg complains where two uneven times round to one of its frames.
    "setpts=N/TB",
    isHdr ? `scale=${width}:${height},${TONE_MAP}` : `scale=${width}:${height}:out_range=tv:out_color_matrix=${matrix}`,
    "format=yuv420p",
  ].join();
  const output = ["-map", "0:v:0", "-vf", filter, "-vsync", "passthrough", "-f", "rawvideo", "-"];
  const ffmpeg = spawn("ffmpeg", ["-v", "error", "-copyts", ...seek, "-i", `file:${video}`, ...output], {
    stdio: ["ignore", "pipe", "pipe"],
  });
  let complaint = "";
  ffmpeg.stderr.on("data", (text) => (complaint += text));

  const lumaBytes = width * height;
  const buffer = new Uint8Array(lumaBytes * 1.5);
  const planes = [
    { bytes: buffer, rowStride: width, pixelStride: 1 },
    { bytes: buffer.subarray(lumaBytes), rowStride: width / 2, pixelStride: 1 },
    { bytes: buffer.subarray(lumaBytes * 1.25), rowStride: width / 2, pixelStride: 1 },
  ];
  const frame = { width, height, rotation: 0, colour: `${matrix}-video`, planes };
  let filled = 0;
  try {
    for await (let chunk of ffmpeg.stdout) {
      while (chunk.length > 0) {
        const taken = chunk.copy(buffer, filled);
        chunk = chunk.subarray(taken);
        filled = (filled + taken) % buffer.length;
        if (filled > 0) continue;
        yield cutBand({ ...frame, timestampMs: times[index] }, guideX, fps);
        // A frame that failed to decode would give every later one its neighbour's time.
        if (complaint) throw new Error(`${video} is damaged: ${complaint.split("\n")[0]}`);
        if (times[index++] >= toMs || index === times.length) return;
      }
    }
    throw new Error(`${video} is damaged: it ends ${times.length - index} frames early.`);
  } finally {
    ffmpeg.kill("SIGKILL");
  }
}
