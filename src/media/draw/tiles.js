/** Some phones cannot draw a texture of more than 4,096 px. */
const MAX_TILE_PX = 2048;

/**
 * Decodes a scan's PNG, given as Skia data, into images `{ image, left, width, height }` that split no step.
 * Returns null where it is not a picture of `steps` steps, each `stepPx` wide.
 */
export function decodeTiles(Skia, data, { steps, stepPx }) {
  "worklet";
  const whole = Skia.Image.MakeImageFromEncoded(data);
  if (whole?.width() !== steps * stepPx) {
    whole?.dispose();
    return null;
  }
  const height = whole.height();
  const surface = Skia.Surface.Make(whole.width(), height);
  surface.getCanvas().drawImage(whole, 0, 0);
  whole.dispose();

  const tilePx = MAX_TILE_PX - (MAX_TILE_PX % stepPx);
  const tiles = [];
  for (let left = 0; left < steps * stepPx; left += tilePx) {
    const width = Math.min(tilePx, steps * stepPx - left);
    tiles.push({ image: surface.makeImageSnapshot({ x: left, y: 0, width, height }), left, width, height });
  }
  surface.dispose();
  return tiles;
}

export function disposeTiles(tiles) {
  "worklet";
  for (const { image } of tiles) image.dispose();
}
