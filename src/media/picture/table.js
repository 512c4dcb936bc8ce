import { colours } from "../../utils/theme.js";
import { boxItem, fitText, heightOf, labelledBox, PAGE, spacer, stack, textItem } from "./page.js";

/** With more rows than this the table is set smaller, in two halves side by side. */
const LARGE_ROWS = 8;
const GUTTER = 40;
const HEAD = { size: 28, colour: colours.mist };
const HEAD_HEIGHT = 48;
const STRIPE = "#2C2C2E";
const SIZES = { large: 46, small: 32 };
const LINE = 1.32;
/** The size of a row's details, as a share of its name's. */
const DETAIL = 0.75;
const LAPS_IN_A_LINE = 4;

const FIGURES = [
  { title: "Time", field: "timeText", bold: true },
  { title: "Gap", field: "gapText" },
  { title: "Hand", field: "handText" },
];

/** Sets the columns of figures against the right edge of a table `width` wide. Digits are all one width. */
function placeFigures(lettering, rows, size, width) {
  let x = width;
  return FIGURES.filter(({ field }) => rows.some((row) => row[field]))
    .reverse()
    .map(({ title, field, bold }) => {
      const style = { size, bold };
      const longest = rows.map((row) => row[field] ?? "").reduce((a, b) => (b.length > a.length ? b : a));
      x -= Math.max(lettering.measure(longest, style), lettering.measure(title, HEAD)) + size * (size > 32 ? 1.2 : 0.7);
      return { title, field, style, x };
    })
    .reverse();
}

/** What a row says after its name, where the name does not say it already. */
const detailsOf = ({ label, lane, bib, club, note }) =>
  [lane !== null && `Lane ${lane}`, bib && bib !== label && `Bib ${bib}`, club, note]
    .filter((detail) => detail && detail !== label)
    .join("\u200e · ");

function lapLinesOf({ splits }) {
  const laps = splits.map(({ placeText, timeText }) => `${placeText}: ${timeText}`);
  return Array.from({ length: Math.ceil(laps.length / LAPS_IN_A_LINE) }, (_, line) =>
    laps.slice(line * LAPS_IN_A_LINE, (line + 1) * LAPS_IN_A_LINE).join(" · "),
  );
}

/** The details follow the name on its line where there is room, and go beneath it otherwise, as laps do. */
function layOutName(lettering, row, size, width) {
  const name = row.label || "–";
  const style = { size: size * DETAIL, colour: row.note ? colours.orange : colours.mist };
  const details = detailsOf(row);
  const detailsX = details && lettering.measure(name, { size }) + size * 0.6;
  const isBeside = details && detailsX + lettering.measure(details, style) <= width;
  const lines = [
    fitText(lettering, name, { size }, width),
    ...(details && !isBeside ? [fitText(lettering, details, style, width)] : []),
    ...lapLinesOf(row).map((laps) => fitText(lettering, laps, { ...style, colour: colours.mist }, width)),
  ];
  const at = (x, top) => [
    ...stack(top, lines).blocks.flatMap((line) => line.at(x, line.top)),
    ...(isBeside ? [textItem(details, x + detailsX, top + lines[0].height / 2, style)] : []),
  ];
  return { height: heightOf(lines), at };
}

function layOutResult(lettering, row, { size, figures, labelX, labelWidth }, left, top) {
  const name = layOutName(lettering, row, size, labelWidth);
  const height = Math.max(size * LINE, name.height + 4);
  const middle = top + height / 2;
  const place = { text: row.placeText, style: { size: size * (row.placeText.length > 2 ? 0.72 : 0.9), bold: true } };
  const chip = { x: left + size * 0.3, y: middle - size * 0.55, width: size * 2, height: size * 1.1 };
  const fill = row.colour ?? colours.muted;
  const items = [
    ...labelledBox(chip, fill, chip.height / 2, { ...place, width: lettering.measure(place.text, place.style) }),
    ...name.at(left + labelX, middle - name.height / 2),
    ...figures.flatMap(({ field, style, x }) => (row[field] ? [textItem(row[field], left + x, middle, style)] : [])),
  ];
  return { height, items };
}

function* layOutHalf(lettering, rows, columns, left) {
  const heads = [{ title: "Place", x: 10 }, { title: "Bib or name", x: columns.labelX }, ...columns.figures];
  const items = heads.map(({ title, x }) => textItem(title, left + x, HEAD_HEIGHT / 2, HEAD));
  let top = HEAD_HEIGHT;
  for (const [index, row] of rows.entries()) {
    const { height, items: cells } = layOutResult(lettering, row, columns, left, top);
    if (index % 2 === 0) items.push(boxItem({ x: left, y: top, width: columns.width, height }, STRIPE, 12));
    items.push(...cells);
    top += height;
    yield;
  }
  return { height: top, items };
}

/** About how high `rows` make a table: as `isAll` of it, or else as some of a long one. */
export function estimateTable(rows, { isAll } = {}) {
  const isLarge = isAll && rows.length <= LARGE_ROWS;
  const linesOf = (row) => LINE + (lapLinesOf(row).length + (!isLarge && detailsOf(row) ? 1 : 0)) * DETAIL * 1.2;
  const lines = rows.reduce((sum, row) => sum + linesOf(row), 0);
  return (isAll ? HEAD_HEIGHT : 0) + lines * (isLarge ? SIZES.large : SIZES.small / 2);
}

/** The results table, from rows of `rankRace`, each with the `colour` of its flag, or null. */
export function* layOutTable(lettering, rows) {
  if (rows.length === 0) return spacer(0);
  const isLarge = rows.length <= LARGE_ROWS;
  const size = isLarge ? SIZES.large : SIZES.small;
  const width = isLarge ? PAGE.inner : (PAGE.inner - GUTTER) / 2;
  const figures = placeFigures(lettering, rows, size, width);
  const labelX = size * 3;
  const columns = { size, width, figures, labelX, labelWidth: (figures[0]?.x ?? width) - labelX - size / 2 };
  if (isLarge) return yield* layOutHalf(lettering, rows, columns, 0);

  const half = Math.ceil(rows.length / 2);
  const first = yield* layOutHalf(lettering, rows.slice(0, half), columns, 0);
  const second = yield* layOutHalf(lettering, rows.slice(half), columns, width + GUTTER);
  return { height: Math.max(first.height, second.height), items: [...first.items, ...second.items] };
}
