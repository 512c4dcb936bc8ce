import { Skia } from "@shopify/react-native-skia";
import { useEffect, useMemo } from "react";
import { Platform, View } from "react-native";
import { rasterToPng } from "../../src/media/png.js";
import { createRaster } from "../../src/scan/colour.js";
import { disk } from "../support/disk";
import { readStamp } from "../support/fakeEncoder";
import { recorders } from "../support/fakeRecorder";
import { readWhole } from "../support/recordedVideos";

/** `open` are the players not yet released, and `scene(x, y, stampMs)` is the brightness that stand-in packets show. */
export const videoPlayers = { open: new Set(), decoded: 0, scene: () => 128 };

/** iOS takes the frame that is running at the time, and Android the closest. */
function frameAt(frames, ms) {
  if (Platform.OS === "ios") return frames.findLast(({ fileMs }) => fileMs <= ms).frame;
  return frames.reduce((best, next) => (Math.abs(next.fileMs - ms) < Math.abs(best.fileMs - ms) ? next : best)).frame;
}

/** A recorder's own frames, or those of any other file of stand-in packets. This phone ignores edit lists. */
async function framesOf(uri) {
  if (recorders.recorded.has(uri)) return recorders.recorded.get(uri);
  const { frames, uprightSize } = await readWhole(disk.files.get(uri));
  const zeroMs = frames[0].timeMs;
  return frames
    .map(({ timeMs, data }) => {
      const lumaAt = (x, y) => videoPlayers.scene(x, y, readStamp(data));
      return { fileMs: timeMs - zeroMs, frame: { ...uprightSize, lumaAt } };
    })
    .sort((a, b) => a.fileMs - b.fileMs);
}

function thumbnailOf({ width, height, lumaAt = () => 128 }, requestedTime, { maxWidth = width, maxHeight = height }) {
  const scale = Math.min(maxWidth / width, maxHeight / height, 1);
  const thumbnail = { width: Math.floor(width * scale), height: Math.floor(height * scale), requestedTime };
  /** `area` is cropped out of the picture at `size`. */
  function encode(size = thumbnail, area = { originX: 0, originY: 0, ...size }) {
    const raster = createRaster(area.width, area.height);
    raster.words.forEach((_, at) => {
      const x = Math.floor(((area.originX + (at % area.width)) * width) / size.width);
      const y = Math.floor(((area.originY + Math.floor(at / area.width)) * height) / size.height);
      raster.words[at] = 0xff000000 | (Math.round(lumaAt(x, y)) * 0x010101);
    });
    return rasterToPng(Skia, raster);
  }
  videoPlayers.decoded++;
  return { ...thumbnail, encode, release() {} };
}

export function createVideoPlayer(uri) {
  const listeners = new Set();
  let seconds = 0;
  let frames;
  const player = {
    status: "loading",
    playing: false,
    playbackRate: 1,
    get currentTime() {
      return seconds;
    },
    set currentTime(wanted) {
      if (player.status === "loading") return;
      seconds = Platform.OS === "android" ? Math.trunc(wanted * 1000) / 1000 : wanted;
    },
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (name, event) => [...listeners].forEach((entry) => entry.name === name && entry.listener(event)),
    release() {
      clearTimeout(loading);
      videoPlayers.open.delete(player);
    },
    async generateThumbnailsAsync(times, options = {}) {
      // iOS loads its item apart from the constructor, and until then answers with nothing.
      if (Platform.OS === "ios" && player.status !== "readyToPlay") return [];
      frames ??= await framesOf(uri);
      return times.map((time) => thumbnailOf(frameAt(frames, time * 1000), time, options));
    },
  };
  const loading = setTimeout(() => {
    player.status = disk.files.has(uri) ? "readyToPlay" : "error";
    player.emit("statusChange", { status: player.status });
  }, 20);
  videoPlayers.open.add(player);
  return player;
}

export function useVideoPlayer(uri, setup) {
  const player = useMemo(() => {
    const created = createVideoPlayer(uri);
    setup?.(created);
    return created;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- as in the library, only the source makes a new player
  }, [uri]);
  useEffect(() => player.release, [player]);
  return player;
}

export const VideoView = (props) => <View testID="video-view" {...props} />;
