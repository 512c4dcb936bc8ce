import { randomUUID } from "expo-crypto";
import { planOneFormat } from "../../media/video/planCut.js";
import { writeUneditedMp4 } from "../../media/video/writeMp4.js";
import { files } from "../files";
import { createFrameDecoder, piecesFolder } from "./frameDecoder";

/** Each call opens the file anew, and each of its frames is a whole bitmap until it is cropped. */
const FRAMES_PER_CALL = 8;
const PIECE_MS = 4000;

/**
 * The phone's decoder is asked for frames by time, and versions of Android differ in what an edit list does to that.
 * So it is given a piece of the video that has none, which is also quicker to open than a long file.
 */
async function* decodePiece(track, times, view) {
  const [startMs, lastMs] = [times[0], times[times.length - 1]];
  const part = { ...track, frames: await track.listFrames(startMs, lastMs) };
  const uri = `${piecesFolder()}${randomUUID()}.mp4`;
  const placeOf = await writeUneditedMp4(files, uri, planOneFormat([part], { startMs, endMs: lastMs + 0.01 }));
  const decoder = createFrameDecoder(uri);
  const decodeFrom = (at) => {
    const decoding = decoder.decodeStrips(Array.from(times.subarray(at, at + FRAMES_PER_CALL), placeOf), view);
    // It may fail before it is awaited.
    decoding.catch(() => {});
    return decoding;
  };
  let next = decodeFrom(0);
  try {
    for (let at = FRAMES_PER_CALL; next; at += FRAMES_PER_CALL) {
      const strips = await next;
      // The phone decodes the next frames while JavaScript reads these.
      next = at < times.length && decodeFrom(at);
      yield* strips;
    }
  } finally {
    await Promise.allSettled([next]);
    decoder.close();
    await files.remove(uri);
  }
}

/** See capture/video/videoSource.js. */
export async function* decodeStrips(track, times, view) {
  for (let from = 0, to = 0; from < times.length; from = to) {
    while (times[to] < times[from] + PIECE_MS) to++;
    yield* decodePiece(track, times.subarray(from, to), view);
  }
}
