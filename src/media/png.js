// Skia's enums, which this folder cannot import.
const RGBA_8888 = 4;
const OPAQUE = 1;

/** A Skia image of a raster from `createRaster`. The caller disposes of it. */
export function imageFromRaster(Skia, { width, height, pixels }) {
  "worklet";
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage({ width, height, colorType: RGBA_8888, alphaType: OPAQUE }, data, width * 4);
  data.dispose();
  return image;
}

/** Encodes on the calling thread. */
export function rasterToPng(Skia, raster) {
  const image = imageFromRaster(Skia, raster);
  try {
    return image.encodeToBytes();
  } finally {
    image.dispose();
  }
}
