import { File, Paths } from "expo-file-system";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

let saved = 0;

/** Checks a file and its crop as the library does, and saves a few bytes for it. An image ref encodes itself. */
export const ImageManipulator = {
  manipulate(source) {
    const isFile = typeof source === "string";
    let area, size;
    const context = {
      crop: (rect) => ((area = rect), context),
      resize: (to) => ((size = to), context),
      release() {},
      async renderAsync() {
        const header = isFile && new DataView((await new File(source).bytes()).buffer);
        const fits = (origin, length, limit) => origin >= 0 && length > 0 && origin + length <= limit;
        if (
          isFile &&
          area &&
          !(
            fits(area.originX, area.width, header.getUint32(16)) &&
            fits(area.originY, area.height, header.getUint32(20))
          )
        ) {
          throw new Error("Invalid crop options have been passed");
        }
        return {
          release() {},
          async saveAsync({ format }) {
            const file = new File(Paths.cache, `ImageManipulator/${saved++}.${format}`);
            file.create({ intermediates: true, overwrite: true });
            file.write(isFile ? Uint8Array.of(0xff, 0xd8, 0xff, 0xd9) : source.encode(size, area));
            return { uri: file.uri };
          },
        };
      },
    };
    return context;
  },
};
