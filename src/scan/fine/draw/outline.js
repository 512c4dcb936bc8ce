// Closes the outlines of the bodies in one key. Black kit before a dark hedge differs too little from it to stand out,
// but a body ends only at an edge that can be seen. So an outline takes in whatever touches it and differs from the
// background at all, and then what lies between its parts and has their colour.
import { difference } from "../motion/match.js";

/** An outline's cell is its colour, as in foreground.js, with one of these in place of the column. */
const DOUBTFUL = 1 << 24;
export const SURE = 2 << 24;
const COLOUR = DOUBTFUL - 1;

/** A cell differs at all this far short of its tolerance. */
const FAINT_SHORTFALL = 14;
/**
 * Light and shade keep the hue and change the brightness, so this part of that is not counted, and more for each unit
 * of chroma: a body is unlikely to have just the hue of a track or of grass.
 */
const SHADE = 0.06;
const SHADE_BY_CHROMA = 0.005;
/** Sharpening and compression leave an echo beside a body, of this part of its contrast. */
const ECHO = 0.1;
/** The most of a body that may be hidden, downwards and across, as parts of the picture's height. */
const LONGEST_GAP = 1 / 5;
const WIDEST_GAP = 1 / 10;
/** Between two doubtful edges a hole is likelier than a gap, so its colour may be this much further from the body's. */
const HOLE_SLACK = 8;
/** A gap this many cells long is closed whatever its colour. */
const PINHOLE = 1;

/** Returns `{ cells, runs }`: a flat grid with 0 outside bodies, and each grid row's unbroken runs `{ from, to }`. */
export function outlineOf(grid, background, { band, gains, columnGains, cells: found }) {
  const { rows, columns, lumaRows, lumaColumns, chromaRows, chromaColumns, toV } = grid;
  const { data, yOffset, uOffset } = band;
  const cells = new Int32Array(rows * columns);
  const firsts = new Int16Array(rows).fill(columns);
  const lasts = new Int16Array(rows).fill(-1);

  function colourAt(row, column) {
    const chroma = uOffset + chromaRows[row] + chromaColumns[column];
    return (data[yOffset + lumaRows[row] + lumaColumns[column]] << 16) | (data[chroma] << 8) | data[chroma + toV];
  }

  function add(row, column, cell) {
    cells[row * columns + column] = cell;
    if (column < firsts[row]) firsts[row] = column;
    if (column > lasts[row]) lasts[row] = column;
  }

  /** How far a colour is from the background of a cell. */
  function changeAt(row, column, colour) {
    const { y, u, v } = background[row];
    const gain = gains[row] * columnGains[column];
    const dy = (colour >> 16) - y[column] * gain;
    const du = ((colour >> 8) & 255) - 128 - u[column] * gain;
    const dv = (colour & 255) - 128 - v[column] * gain;
    return (dy < 0 ? -dy : dy) + (du < 0 ? -du : du) + (dv < 0 ? -dv : dv);
  }

  // Cells to grow from, each as its place << 8 | its brightness. Growth passes through an echo without keeping it.
  const waiting = [];
  const isTried = new Uint8Array(rows * columns);
  function growInto(row, column, besideLevel, sideways) {
    if (column < 0 || column >= columns) return;
    isTried[row * columns + column] = 1;
    const { y, u, v, tolerance } = background[row];
    const colour = colourAt(row, column);
    const level = y[column] + 1;
    const light = ((colour >> 16) + 1) / level;
    const du = ((colour >> 8) & 255) - 128 - u[column] * light;
    const dv = (colour & 255) - 128 - v[column] * light;
    const shade = SHADE + SHADE_BY_CHROMA * (Math.abs(u[column]) + Math.abs(v[column]));
    const unlit = level * (Math.abs(light - gains[row] * columnGains[column]) - shade);
    const excess =
      (unlit > 0 ? unlit : 0) + (du < 0 ? -du : du) + (dv < 0 ? -dv : dv) - tolerance[column] + FAINT_SHORTFALL - 1;
    if (excess <= 0) {
      // Beside a post the tolerance is too wide to tell, so a cell like the body is kept, and the one beyond is tried.
      const isBlind = tolerance[column] > tolerance[column + sideways] + FAINT_SHORTFALL;
      if (isBlind && Math.abs((colour >> 16) - besideLevel) < FAINT_SHORTFALL) add(row, column, DOUBTFUL | colour);
      if (isBlind && isTried[row * columns + column + sideways] === 0)
        growInto(row, column + sideways, besideLevel, sideways);
      return;
    }
    if (excess > ECHO * Math.abs(besideLevel - y[column])) add(row, column, DOUBTFUL | colour);
    waiting.push(((row * columns + column) << 8) | (colour >> 16));
  }

  /** Fills the `count` cells after one, down or to the right, if they have the colour of the body at either end. */
  function bridge(row, column, down, count) {
    const right = 1 - down;
    const step = down ? columns : 1;
    const start = row * columns + column;
    const end = start + (count + 1) * step;
    // The cells at an edge are blends, so the colours are taken from one further in.
    const inward = (at) => (!down || (cells[at - 1] && cells[at + 1]) ? 0 : cells[at - 1] ? -1 : 1);
    const one = cells[start + inward(start) - step] || cells[start + inward(start)];
    const other = cells[end + inward(end) + step] || cells[end + inward(end)];
    if (!one || !other) return;
    const slack = !down && cells[start] < SURE && cells[end] < SURE ? HOLE_SLACK : 0;
    for (let n = 1, misses = 0; n <= count; n++) {
      const colour = colourAt(row + n * down, column + n * right);
      // It is the body's unless it is clearly nearer to the background's colour.
      const doubt = background[row + n * down].tolerance[column + n * right] - FAINT_SHORTFALL;
      const allowed = changeAt(row + n * down, column + n * right, colour) + doubt + slack;
      if (difference(colour, one) <= allowed || difference(colour, other) <= allowed) misses = 0;
      else if (++misses > PINHOLE || (count === 1 && cells[start] >= SURE && cells[end] >= SURE)) return;
    }
    for (let n = 1; n <= count; n++)
      add(row + n * down, column + n * right, DOUBTFUL | colourAt(row + n * down, column + n * right));
  }

  for (let row = 0; row < rows; row++) {
    const list = found[row];
    const count = list.length;
    if (count === 0) continue;
    firsts[row] = list[0] >> 24;
    lasts[row] = list[count - 1] >> 24;
    for (let index = 0, offset = row * columns; index < count; index++) {
      const cell = list[index];
      cells[offset + (cell >> 24)] = SURE | (cell & COLOUR);
      isTried[offset + (cell >> 24)] = 1;
      waiting.push(((offset + (cell >> 24)) << 8) | ((cell >> 16) & 255));
    }
  }
  for (let index = 0; index < waiting.length; index++) {
    const at = waiting[index] >> 8;
    const row = (at / columns) | 0;
    const column = at - row * columns;
    const level = waiting[index] & 255;
    if (isTried[at - 1] === 0) growInto(row, column - 1, level, -1);
    if (isTried[at + 1] === 0) growInto(row, column + 1, level, 1);
    if (isTried[at - columns] === 0) growInto(row - 1, column, level, 0);
    if (isTried[at + columns] === 0) growInto(row + 1, column, level, 0);
  }

  const longestGap = LONGEST_GAP * rows;
  const lowest = new Int16Array(columns).fill(-rows);
  for (let row = 0; row < rows; row++) {
    for (let column = firsts[row], last = lasts[row], offset = row * columns; column <= last; column++) {
      if (cells[offset + column] === 0) continue;
      const gap = row - lowest[column] - 1;
      if (gap > 0 && gap <= longestGap) bridge(lowest[column], column, 1, gap);
      lowest[column] = row;
    }
  }

  const widestGap = (WIDEST_GAP * band.height) / grid.pitch;
  const runs = new Array(rows);
  for (let row = 0; row < rows; row++) {
    let run = null;
    for (let column = firsts[row], last = lasts[row], offset = row * columns; column <= last; column++) {
      if (cells[offset + column] === 0) continue;
      if (run !== null && run.to < column && column - run.to <= widestGap) bridge(row, run.to - 1, 0, column - run.to);
      if (run !== null && cells[offset + column - 1] !== 0) run.to = column + 1;
      else (runs[row] ??= []).push((run = { from: column, to: column + 1 }));
    }
  }
  return { cells, runs };
}
