import { Skia } from "@shopify/react-native-skia";
import { useEffect, useMemo } from "react";
import { Platform, View } from "react-native";
import { rasterToPng } from "../../src/media/png.js";
import { createRaster } from "../../src/scan/colour.js";
import { disk } from "../support/disk";
import { recorders } from "../support/fakeRecorder";

/** The players that have not been released. */
export const videoPlayers = { open: new Set() };

/** iOS takes the frame that is running at the time, and Android the closest. */
function frameAt(frames, ms) {
  if (Platform.OS === "ios") return frames.findLast(({ fileMs }) => fileMs <= ms).frame;
  return frames.reduce((best, next) => (Math.abs(next.fileMs - ms) < Math.abs(best.fileMs - ms) ? next : best)).frame;
}

function thumbnailOf({ width, height, lumaAt = () => 128 }) {
  function encode() {
    const raster = createRaster(width, height);
    raster.words.forEach((_, at) => {
      raster.words[at] = 0xff000000 | (Math.round(lumaAt(at % width, Math.floor(at / width))) * 0x010101);
    });
    return rasterToPng(Skia, raster);
  }
  return { width, height, encode, release() {} };
}

export function createVideoPlayer(uri) {
  const listeners = new Set();
  let seconds = 0;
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
    async generateThumbnailsAsync(times) {
      // iOS loads its item apart from the constructor, and until then answers with nothing.
      if (Platform.OS === "ios" && player.status !== "readyToPlay") return [];
      return times.map((time) => thumbnailOf(frameAt(recorders.recorded.get(uri), time * 1000)));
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
