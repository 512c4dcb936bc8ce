// Makes the tiny recordings on which the cut is tested. Each frame shows its number. Needs ffmpeg with x264 and x265.
import { execFileSync } from "node:child_process";
import { rmSync } from "node:fs";
import { numberedFootage } from "../../e2e/support/footage.js";

const FOLDER = "tests/fixtures";
const ffmpeg = (args) => execFileSync("ffmpeg", `-v error -y ${args}`.split(" "));
const source = (fps) => `-i ${numberedFootage({ fps, frames: 8 * fps, width: 48, height: 96 })} -fflags +bitexact`;
const X264 = "-c:v libx264 -crf 30 -g 30 -sc_threshold 0 -bf 3 -b_strategy 0 -b-pyramid normal";

// As Android records in portrait: lying on its side, with a rotation in the header, which only a copy can be given.
ffmpeg(`${source(30)} -vf transpose=cclock ${X264} ${FOLDER}/sideways.mp4`);
ffmpeg(`-i ${FOLDER}/sideways.mp4 -c copy -metadata:s:v rotate=270 -fflags +bitexact ${FOLDER}/h264-turned.mp4`);
rmSync(`${FOLDER}/sideways.mp4`);

// As iOS records: HEVC in a MOV, with B-frames that reach back across keyframes, and times in 1/600 s.
const X265 = "-c:v libx265 -crf 30 -x265-params log-level=0:keyint=50:scenecut=0:bframes=3:b-adapt=0:open-gop=1:info=0";
ffmpeg(`${source(60)} ${X265} -tag:v hvc1 -video_track_timescale 600 ${FOLDER}/hevc-open-gop.mov`);

// A camera in changing light: the time between frames swings from 26 to 41 ms.
const UNEVEN = "-vf settb=1/90000,setpts=(N/30+0.05*sin(N*0.15))/TB -vsync passthrough -enc_time_base 1/90000";
ffmpeg(`${source(30)} ${UNEVEN} ${X264} ${FOLDER}/h264-uneven.mp4`);
