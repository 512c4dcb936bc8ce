// One row of the scan: its flags, its stretches with their rulers, and the folds between them.
import { clamp } from "../../utils/clamp.js";
import { colours } from "../../utils/theme.js";
import { xOfTime } from "../draw/axis.js";
import { rulerHeight } from "../draw/ruler.js";
import { formatLength } from "../draw/timeline.js";
import { layOutChips, layOutFlags } from "./flags.js";
import { FOLD_PX } from "./framing.js";
import { PAGE, spacer, textItem } from "./page.js";

/** A folded race's short stretches need the smaller ruler, to have a time each. */
const RULER_TEXT = { plain: 30, folded: 24 };
const FOLD_TEXT = { size: 26, colour: colours.mist };
const GAP_BELOW = 14;

function foldItem(lettering, before, after, height) {
  const text = `${formatLength(after.fromMs - before.toMs)} left out`;
  const x = Math.max(before.x, after.x) - FOLD_PX / 2;
  return { ...textItem(text, x, (height + lettering.measure(text, FOLD_TEXT)) / 2, FOLD_TEXT), isTurned: true };
}

/** The blocks of a row of `frameRace`'s `frame`. One of them has the `stretches`, for `drawPicture` to fill. */
export function* layOutRow(lettering, stretches, frame) {
  const { height, scanRows, rows } = frame;
  const marks = stretches.flatMap(({ marks: own, x, axis }) =>
    own.map((mark) => ({ ...mark, x: clamp(x + xOfTime(axis, mark.epochMs), 0, PAGE.inner) })),
  );
  const across = { ...stretches[0].axis, width: PAGE.inner };
  const flags = yield* layOutFlags(lettering, marks, across);
  const chips = yield* layOutChips(lettering, marks, across, frame);
  const folds = stretches.slice(1).map((after, index) => foldItem(lettering, stretches[index], after, height));
  const textSize = rows.length > 1 || stretches.length > 1 ? RULER_TEXT.folded : RULER_TEXT.plain;
  const scan = { stretches, scanHeight: height, scanRows, textSize };
  return [flags, { ...scan, height: height + rulerHeight(textSize), items: [...chips, ...folds] }, spacer(GAP_BELOW)];
}
