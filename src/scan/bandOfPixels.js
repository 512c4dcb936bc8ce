// For decoders that give RGB: back to the YUV that every band holds, by BT.709 at full range, in 16-bit fixed point.

/**
 * The band (see band.js) of upright RGBA `pixels` that are `view.width` by `view.height`, both even. `view` also has
 * the band's `left`, `guide` and `frameWidth`.
 */
export function bandOfPixels(pixels, view, timestampMs) {
  const { width, height } = view;
  const words = new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
  const data = new Uint8Array(width * height * 1.5);
  let tint = width * height;
  for (let y = 0; y < height; y += 2) {
    for (let upper = y * width, lower = upper + width, end = lower; upper < end; upper += 2, lower += 2) {
      const a = words[upper];
      const b = words[upper + 1];
      const c = words[lower];
      const d = words[lower + 1];
      data[upper] = (13933 * (a & 255) + 183 * (a & 0xff00) + 4755 * ((a >> 16) & 255) + 32768) >> 16;
      data[upper + 1] = (13933 * (b & 255) + 183 * (b & 0xff00) + 4755 * ((b >> 16) & 255) + 32768) >> 16;
      data[lower] = (13933 * (c & 255) + 183 * (c & 0xff00) + 4755 * ((c >> 16) & 255) + 32768) >> 16;
      data[lower + 1] = (13933 * (d & 255) + 183 * (d & 0xff00) + 4755 * ((d >> 16) & 255) + 32768) >> 16;
      // Red and blue lie far enough apart in a word to be summed at once.
      const redBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
      const red = redBlue & 0xffff;
      const blue = redBlue >> 16;
      const green = ((a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)) >> 8;
      data[tint++] = (8191 * blue - 1877 * red - 6314 * green + 0x808000) >> 16;
      data[tint++] = (8191 * red - 7440 * green - 751 * blue + 0x808000) >> 16;
    }
  }
  const planes = { yOffset: 0, yStepX: 1, yStepY: width, uOffset: width * height, vOffset: width * height + 1 };
  return { ...view, ...planes, cStepX: 2, cStepY: width, colour: "bt709-full", timestampMs, data };
}
