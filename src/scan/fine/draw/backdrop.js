import { pixelConverter, toByte } from "../../colour.js";
import { lineColumnOf } from "../grid.js";

/** The empty line shows only the light, for which one frame in this long is enough. */
const REFRESH_MS = 30;
/** The line is left as it was, free of noise, while it stays within this difference. */
const UNCHANGED = 7;

/** A flag for each grid row in which an outline, or its edge, may lie on the line. */
function rowsCovered({ runs }, lineColumn) {
  const flags = new Uint8Array(runs.length);
  runs.forEach((inRow, row) => {
    if (inRow.some(({ from, to }) => from <= lineColumn + 1 && to >= lineColumn))
      flags.fill(1, Math.max(row - 1, 0), row + 2);
  });
  return flags;
}

/**
 * Draws the line without the athletes, who are drawn over it: the slit's own pixels, except where an outline lies on
 * the line and hides them. Those come from the plate. `outlined(key)` gives a key's outline.
 */
export function* drawBackdrop(sheet, { grid, background, keys }, outlined) {
  const { rowPitch, rows, toV } = grid;
  const { height, colour, yStepX, yStepY, cStepX, cStepY } = keys[0].band;
  const toWord = pixelConverter(colour);
  const { streak } = sheet;
  // For each two rows of the picture: the colour that they hold, and the line from which they have held it.
  const [uppers, lowers, us, vs] = [0, 0, 0, 0].map(() => new Array(height / 2).fill(-Infinity));
  const start = sheet.lineAt(keys[0].band.timestampMs);
  const since = new Array(height / 2).fill(start);

  function release(pair, line) {
    if (line === since[pair]) return;
    streak(toWord(uppers[pair], us[pair], vs[pair]), 2 * pair, since[pair], line);
    streak(toWord(lowers[pair], us[pair], vs[pair]), 2 * pair + 1, since[pair], line);
    since[pair] = line;
  }

  function show(key, line) {
    const { band, gains, columnGains } = key;
    const { data, guide, drop, top, bottom } = band;
    const lineColumn = lineColumnOf(grid, band);
    const lumaAt = band.yOffset + guide * yStepX;
    const chromaAt = band.uOffset + ((guide + band.chromaLead) >> 1) * cStepX;
    const isBusy = key.onLine.includes(1);
    const onLine = isBusy && rowsCovered(outlined(key), lineColumn);
    for (let pair = 0, pairs = height / 2, shown = -drop; pair < pairs; pair++, shown += 2) {
      const y = shown < top ? top : shown > bottom - 2 ? bottom - 2 : shown;
      const chroma = chromaAt + (y >> 1) * cStepY;
      let upper = data[lumaAt + y * yStepY];
      let lower = data[lumaAt + (y + 1) * yStepY];
      let u = data[chroma];
      let v = data[chroma + toV];
      const row = isBusy ? (y / rowPitch) | 0 : rows;
      if (isBusy && onLine[row] === 1 && y >= grid.top && y <= grid.bottom - 2) {
        const { plate, plateGain, plateColumnGains, tolerance } = background[row];
        const gain = (gains[row] * columnGains[lineColumn]) / (plateGain * plateColumnGains[lineColumn]);
        const plateLuma = plate.yOffset + guide * yStepX + y * yStepY;
        const plateChroma = plate.uOffset + ((guide + plate.chromaLead) >> 1) * cStepX + (y >> 1) * cStepY;
        const emptyUpper = toByte(plate.data[plateLuma] * gain);
        const emptyLower = toByte(plate.data[plateLuma + yStepY] * gain);
        const emptyU = toByte((plate.data[plateChroma] - 128) * gain + 128);
        const emptyV = toByte((plate.data[plateChroma + toV] - 128) * gain + 128);
        const change = Math.max(Math.abs(upper - emptyUpper), Math.abs(lower - emptyLower));
        if (change + Math.abs(u - emptyU) + Math.abs(v - emptyV) > tolerance[lineColumn] / 2) {
          upper = emptyUpper;
          lower = emptyLower;
          u = emptyU;
          v = emptyV;
        }
      }
      const du = u - us[pair];
      const dv = v - vs[pair];
      const slack = UNCHANGED - (du < 0 ? -du : du) - (dv < 0 ? -dv : dv);
      const above = upper - uppers[pair];
      const below = lower - lowers[pair];
      if (above <= slack && -above <= slack && below <= slack && -below <= slack) continue;
      release(pair, line);
      uppers[pair] = upper;
      lowers[pair] = lower;
      us[pair] = u;
      vs[pair] = v;
    }
  }

  show(keys[0], start);
  let shownMs = keys[0].band.timestampMs;
  for (const key of keys) {
    const { timestampMs } = key.band;
    if (timestampMs - shownMs < REFRESH_MS) continue;
    show(key, sheet.lineAt((shownMs + timestampMs) / 2));
    shownMs = timestampMs;
    yield;
  }
  const end = sheet.lineAt(keys[keys.length - 1].band.timestampMs);
  for (let pair = 0; pair < height / 2; pair++) {
    release(pair, end);
    if (pair % 32 === 0) yield;
  }
}
