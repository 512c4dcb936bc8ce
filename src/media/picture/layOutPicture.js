import { clamp } from "../../utils/clamp.js";
import { colours } from "../../utils/theme.js";
import { rulerHeight } from "../draw/ruler.js";
import { layOutChips, layOutFlags } from "./flags.js";
import { frameScan, FULL_HEIGHT } from "./framing.js";
import { layOutHeading } from "./heading.js";
import { PAGE, spacer, textBlock } from "./page.js";
import { layOutTable } from "./table.js";
import { footnotes, withoutBidiControls } from "./wording.js";

export const RULER_TEXT_SIZE = 30;

const NOTE = { size: 28, colour: colours.mist };
const SECTION_GAP = 28;
/** A long table takes height from the scan, so that the page stays near square and is shrunk no more than it must be. */
const LEAST_SCAN_HEIGHT = 580;
/** A table lists the whole race up to this many marks, and beyond that the winner and those in the picture. */
const WHOLE_RACE_ROWS = 30;

const heightOf = (blocks) => blocks.reduce((sum, { height }) => sum + height, 0);

function stack(blocks) {
  let top = PAGE.margin;
  return blocks.map((block) => {
    const placed = { left: PAGE.margin, ...block, top: Math.round(top) };
    top += block.height;
    return placed;
  });
}

/**
 * Lays out the picture of a capture. `results` are the whole race's, from `rankMarks`, and `scan` is from `placeScan`.
 * Returns `{ width, height, blocks }`. One block has the scan's `frame` and the `marks` on it.
 */
export function* layOutPicture(lettering, { race, capture, results, scan, isWhole }) {
  // Captures may overlap, and an athlete marked in one is then in the other too.
  const isPictured = ({ epochMs }) => epochMs > scan.fromMs && epochMs < scan.toMs;
  const rows = results
    .map((row) => ({ ...row, label: withoutBidiControls(row.label), isPictured: isPictured(row) }))
    .filter((row) => results.length <= WHOLE_RACE_ROWS || row.isPictured || row.place === 1);
  const heading = layOutHeading(lettering, { race, capture, scan });
  const table = yield* layOutTable(lettering, rows);

  const maxHeight = clamp(PAGE.inner - heightOf([...heading, table]), LEAST_SCAN_HEIGHT, FULL_HEIGHT);
  const marks = rows.filter(isPictured);
  const frame = frameScan(scan, marks, { width: PAGE.inner, maxHeight, isWhole });
  const left = Math.round((PAGE.width - frame.axis.width) / 2);
  const flags = yield* layOutFlags(lettering, marks, frame.axis);
  const chips = yield* layOutChips(lettering, marks, frame);

  const notes = footnotes({ race, scan, frame, rows, omitted: results.length - rows.length });
  const blocks = [
    ...heading,
    spacer(SECTION_GAP),
    { ...flags, left },
    { height: frame.height + rulerHeight(RULER_TEXT_SIZE), items: chips, left, frame, marks },
    spacer(SECTION_GAP / 2),
    table,
    spacer(SECTION_GAP),
    ...notes.map((note) => textBlock(lettering, note, NOTE, 6)),
  ];
  return { width: PAGE.width, height: Math.ceil(heightOf(blocks)) + 2 * PAGE.margin, blocks: stack(blocks) };
}
