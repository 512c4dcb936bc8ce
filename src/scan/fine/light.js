import { median } from "./median.js";

const PROBES = 40;
const AGREEMENT = 0.06;
const MAJORITY = 0.65;

/**
 * By what factor the whole scene is brighter than `expected(row, column)` says, as after a flash or a change of
 * exposure. Athletes change only part of the picture and each pixel differently, so without agreement it is 1.
 */
export function lightChange({ rows, columns, lumaRows, lumaColumns }, { data, yOffset }, expected) {
  const ratios = [];
  for (let probe = 0; probe < PROBES; probe++) {
    const row = (((probe + 0.5) * rows) / PROBES) | 0;
    const column = (probe * 13) % columns;
    ratios.push((data[yOffset + lumaRows[row] + lumaColumns[column]] + 1) / (expected(row, column) + 1));
  }
  const change = median(ratios);
  const slack = AGREEMENT * change + Math.abs(change - 1) / 3;
  const agreeing = ratios.filter((ratio) => ratio > change - slack && ratio < change + slack);
  return agreeing.length >= MAJORITY * PROBES ? change : 1;
}
