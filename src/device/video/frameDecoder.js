import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { Directory, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { within } from "../../utils/within.js";
import { takeTemporaryFile } from "../temporaryFile";

/** For each frame asked for. Android decodes every one anew from the keyframe before it. */
const PATIENCE_MS = 3000;
/** Inside the frame at any rate, and nearer to it than to the next. */
const INTO_FRAME_MS = 0.4;

/** For the pieces of a video that are cut out only to be decoded. */
export const piecesFolder = () => new Directory(Paths.cache, "VideoPieces").uri;

/** Until iOS has loaded the file it answers a request for pictures with none. */
const loaded = (player) =>
  new Promise((resolve, reject) => {
    player.addListener("statusChange", ({ status, error }) => {
      if (status === "readyToPlay") resolve();
      if (status === "error") reject(error);
    });
    if (player.status === "readyToPlay") resolve();
  });

/** A thumbnail is a native image, whose pixels reach JavaScript only by way of a file. */
async function encode(thumbnail, view) {
  const context = ImageManipulator.manipulate(thumbnail);
  let image;
  try {
    if (view) {
      const { frameWidth, left, width, height } = view;
      // A phone's scaling keeps the proportions, and so may be a pixel off.
      if (thumbnail.width !== frameWidth || thumbnail.height !== height) context.resize({ width: frameWidth, height });
      context.crop({ originX: left, originY: 0, width, height });
    }
    image = await context.renderAsync();
    return await takeTemporaryFile((await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 })).uri);
  } finally {
    [image, context, thumbnail].forEach((shared) => shared?.release());
  }
}

function pictureOf(bytes) {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  image.dispose();
  data.dispose();
  return { ...size, pixels };
}

/** Decodes single frames of the video at `uri`, upright and in standard colours. The caller closes it. */
export function createFrameDecoder(uri) {
  let player;
  let loading;

  async function decodeAll(fileTimes, view) {
    await (loading ??= loaded((player = createVideoPlayer(uri))));
    // A square bound means the same before and after the frame is stood upright.
    const side = view && Math.max(view.frameWidth, view.height);
    const seconds = fileTimes.map((ms) => (ms + INTO_FRAME_MS) / 1000);
    const thumbnails = await player.generateThumbnailsAsync(seconds, view && { maxWidth: side, maxHeight: side });
    // iOS does not promise to answer in the order asked.
    thumbnails.sort((a, b) => a.requestedTime - b.requestedTime);
    const jpegs = await Promise.all(thumbnails.map((thumbnail) => encode(thumbnail, view)));
    if (jpegs.length !== fileTimes.length) throw new Error("The phone's decoder gave no picture.");
    return jpegs.map(pictureOf);
  }
  const decodeInTime = (fileTimes, view) => within(PATIENCE_MS * fileTimes.length, decodeAll(fileTimes, view));

  return {
    /** Resolves to a whole frame as `{ pixels, width, height }`, or to null if it fails. */
    decode: (fileMs) =>
      decodeInTime([fileMs]).then(
        ([picture]) => picture,
        () => null,
      ),
    /** Resolves to the pixels of each frame's strip (see capture/video/videoSource.js). */
    decodeStrips: async (fileTimes, view) => (await decodeInTime(fileTimes, view)).map(({ pixels }) => pixels),
    close: () => player?.release(),
  };
}
