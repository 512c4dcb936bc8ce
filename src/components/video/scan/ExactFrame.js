import { useEffect, useState } from "react";
import { Image, StyleSheet } from "react-native";
import { useApp } from "../../common/appContext";

/** While the video is being slid through, the player below does. */
const REST_MS = 150;

/**
 * Covers the player with the opened video's frame at `fileMs` as the scan reads it. Players are quick, but differ over
 * which frame a trimmed or edited file has there, and a start must not be taken from another.
 */
export default function ExactFrame({ fileMs }) {
  const { readPicture } = useApp().videoImport;
  const [shown, setShown] = useState(null);
  useEffect(() => {
    const reading = new AbortController();
    const read = async () => {
      const uri = await readPicture(fileMs, reading.signal);
      if (uri && !reading.signal.aborted) setShown({ fileMs, uri });
    };
    const timer = setTimeout(read, REST_MS);
    return () => {
      clearTimeout(timer);
      reading.abort();
    };
  }, [readPicture, fileMs]);
  if (shown?.fileMs !== fileMs) return null;
  return (
    <Image
      testID="exact-frame"
      fadeDuration={0}
      resizeMode="stretch"
      source={{ uri: shown.uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}
