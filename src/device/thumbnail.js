import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { files } from "./files";
import { takeTemporaryFile } from "./temporaryFile";

/** Resolves to a JPEG of part of a stored image, stretched to `size`. */
export async function makeThumbnail(path, crop, size) {
  const source = await files.openUri(path);
  const context = ImageManipulator.manipulate(source.uri).crop(crop).resize(size);
  let image;
  try {
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    return await takeTemporaryFile(uri);
  } finally {
    image?.release();
    context.release();
    source.release();
  }
}
