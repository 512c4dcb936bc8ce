import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { imageFromRaster } from "../../media/png.js";

const QUALITY = 92;

/** A URI that an Image can show of `{ pixels, width, height }`. It needs no file, and no release. */
export function pictureUri(picture) {
  const image = imageFromRaster(Skia, picture);
  const jpeg = image.encodeToBase64(ImageFormat.JPEG, QUALITY);
  image.dispose();
  return `data:image/jpeg;base64,${jpeg}`;
}
