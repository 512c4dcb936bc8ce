import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { within } from "../../utils/within.js";
import { takeTemporaryFile } from "../temporaryFile";

const PATIENCE_MS = 3000;
/** Inside the frame at any rate, and nearer to it than to the next. */
const INTO_FRAME_MS = 1;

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
async function encode(thumbnail) {
  const context = ImageManipulator.manipulate(thumbnail);
  let image;
  try {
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
  return pixels && { ...size, pixels };
}

/** `decode(fileMs)` resolves to a frame of a video, upright, as `{ pixels, width, height }`; or to null if it fails. */
export function createFrameDecoder(uri) {
  let player;
  async function decode(fileMs) {
    if (!player) await loaded((player = createVideoPlayer(uri)));
    const [thumbnail] = await player.generateThumbnailsAsync([(fileMs + INTO_FRAME_MS) / 1000]);
    return pictureOf(await encode(thumbnail));
  }
  return {
    decode: (fileMs) => within(PATIENCE_MS, decode(fileMs)).catch(() => null),
    close: () => player?.release(),
  };
}
