// Records one loop of the demo race, from which a phone cuts the demo's videos. Needs ffmpeg.
import { execFileSync } from "node:child_process";
import { createFramePainter } from "../../src/media/demo/paintFrame.js";
import { DEMO_FPS, LOOP_MS } from "../../src/media/demo/scene.js";
import { FRAME_MS } from "../../src/media/demo/timeline.js";
import { DEMO_FRAME } from "../../src/media/demo/track.js";

const paint = createFramePainter();
const frames = Array.from({ length: Math.round(LOOP_MS / FRAME_MS) }, (_, n) => paint(n * FRAME_MS).bytes.slice());

const input = `-f rawvideo -pix_fmt yuv420p -s ${DEMO_FRAME.width}x${DEMO_FRAME.height} -r ${DEMO_FPS} -i -`;
// A keyframe each second and no B-frames, so that the end of the loop joins cleanly to its start.
const codec = `-c:v libx264 -preset slow -crf 23 -g ${DEMO_FPS} -sc_threshold 0 -bf 0`;
const colour = "-colorspace smpte170m -color_primaries bt709 -color_trc bt709 -color_range tv";
const output = "-movflags +faststart -fflags +bitexact -y assets/demo-race.mp4";
execFileSync("ffmpeg", `-v error ${input} ${codec} ${colour} ${output}`.split(" "), { input: Buffer.concat(frames) });
