import { colours, markColour } from "../../utils/theme.js";
import { boxItem, fitText, labelledBox, PAGE, textBlock, textItem } from "./page.js";

/** With more rows than this the table is set smaller, in two halves side by side. */
const LARGE_ROWS = 8;
const GUTTER = 40;
const HEAD = { size: 28, colour: colours.mist };
const HEAD_HEIGHT = 48;
const STRIPE = "#2C2C2E";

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
      const longest = rows.map((row) => row[field]).reduce((a, b) => (b.length > a.length ? b : a));
      x -= Math.max(lettering.measure(longest, style), lettering.measure(title, HEAD)) + size * (size > 32 ? 1.2 : 0.7);
      return { title, field, style, x };
    })
    .reverse();
}

function layOutRow(lettering, row, { size, figures, labelX, labelWidth }, left, top) {
  const label = fitText(lettering, row.label || "–", { size }, labelWidth);
  const height = Math.max(size * 1.32, label.height + 4);
  const middle = top + height / 2;
  const place = { text: String(row.place ?? "–"), style: { size: size * 0.9, bold: true } };
  const chip = { x: left + size * 0.3, y: middle - size * 0.55, width: size * 2, height: size * 1.1 };
  const fill = row.isPictured ? markColour(row.colourIndex) : colours.muted;
  const items = [
    ...labelledBox(chip, fill, chip.height / 2, { ...place, width: lettering.measure(place.text, place.style) }),
    ...label.at(left + labelX, middle - label.height / 2),
    ...figures.flatMap(({ field, style, x }) => (row[field] ? [textItem(row[field], left + x, middle, style)] : [])),
  ];
  return { height, items };
}

function* layOutHalf(lettering, rows, columns, left) {
  const heads = [{ title: "Place", x: 10 }, { title: "Bib or name", x: columns.labelX }, ...columns.figures];
  const items = heads.map(({ title, x }) => textItem(title, left + x, HEAD_HEIGHT / 2, HEAD));
  let top = HEAD_HEIGHT;
  for (const [index, row] of rows.entries()) {
    const { height, items: cells } = layOutRow(lettering, row, columns, left, top);
    if (index % 2 === 0) items.push(boxItem({ x: left, y: top, width: columns.width, height }, STRIPE, 12));
    items.push(...cells);
    top += height;
    yield;
  }
  return { height: top, items };
}

/** The results table, from rows of `rankMarks` that also say whether each `isPictured`. */
export function* layOutTable(lettering, rows) {
  if (rows.length === 0) return textBlock(lettering, "No finishers are marked yet.", { size: 44 }, 0);
  const isLarge = rows.length <= LARGE_ROWS;
  const size = isLarge ? 46 : 32;
  const width = isLarge ? PAGE.inner : (PAGE.inner - GUTTER) / 2;
  const figures = placeFigures(lettering, rows, size, width);
  const labelX = size * 3;
  const columns = { size, width, figures, labelX, labelWidth: figures[0].x - labelX - size / 2 };
  if (isLarge) return yield* layOutHalf(lettering, rows, columns, 0);

  const half = Math.ceil(rows.length / 2);
  const first = yield* layOutHalf(lettering, rows.slice(0, half), columns, 0);
  const second = yield* layOutHalf(lettering, rows.slice(half), columns, width + GUTTER);
  return { height: Math.max(first.height, second.height), items: [...first.items, ...second.items] };
}
