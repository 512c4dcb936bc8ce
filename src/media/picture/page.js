// A picture is a stack of blocks, `{ height, items }`, whose items are boxes and single lines of text.
import { colours } from "../../utils/theme.js";

/** Wide enough for 0.01 s ticks across a whole window. Type is sized to be read after a shrink to 1,600 px. */
export const PAGE = { width: 1920, margin: 60, inner: 1800 };

const LINE_SPACING = 1.18;
/** Text that is too long shrinks this far before it takes a second line. */
const SHRINK = 0.8;
/** A line may not begin with a mark, joiner, skin tone or flag letter, which belongs to what comes before. */
const ATTACHED = "[\\p{M}\\u200d\\u{1f3fb}-\\u{1f3ff}\\u{1f1e6}-\\u{1f1ff}\\u{e0020}-\\u{e007f}]";

export const boxItem = (rect, colour, radius = 0) => ({ kind: "box", rect, colour, radius });

/** `style` is `{ size, bold, colour }`, and `y` the middle of the line. One that `isTurned` reads upwards. */
export const textItem = (text, x, y, style) => ({ kind: "text", text, x, y, colour: colours.white, ...style });

/** A filled box with `text`, which is `width` wide, in its middle. */
export const labelledBox = (rect, fill, radius, { text, width, style }) => [
  boxItem(rect, fill, radius),
  textItem(text, rect.x + (rect.width - width) / 2, rect.y + rect.height / 2, { colour: colours.ink, ...style }),
];

/** Breaks at a space near the middle, or else between the two characters nearest to it. */
function halves(text) {
  const letters = [...text];
  const attached = new RegExp(ATTACHED, "u");
  const distance = (at) => Math.abs(at - letters.length / 2) + (letters[at] === " " ? 0 : letters.length / 6);
  const mayBreak = (at) => at > 0 && !attached.test(letters[at]) && letters[at - 1] !== "\u200d";
  const [at] = [...letters.keys()].filter(mayBreak).sort((a, b) => distance(a) - distance(b));
  return at ? [letters.slice(0, at), letters.slice(at)].map((half) => half.join("").trim()) : [text];
}

/** Fits all of `text` into `width`, on one line or two. Returns its `height`, and `at(x, top)`, which gives its items. */
export function fitText(lettering, text, style, width) {
  const scaleFor = (lines) => Math.min(width / Math.max(...lines.map((line) => lettering.measure(line, style))), 1);
  const oneLine = scaleFor([text]);
  const lines = oneLine >= SHRINK ? [text] : halves(text);
  const size = style.size * (lines.length === 1 ? oneLine : Math.min(scaleFor(lines), SHRINK));
  const lineHeight = size * LINE_SPACING;
  return {
    height: lines.length * lineHeight,
    at: (x, top) => lines.map((line, index) => textItem(line, x, top + (index + 0.5) * lineHeight, { ...style, size })),
  };
}

/** A block of one text across the page, with `gap` px below it. */
export function textBlock(lettering, text, style, gap) {
  const { height, at } = fitText(lettering, text, style, PAGE.inner);
  return { height: height + gap, items: at(0, 0) };
}

export const spacer = (height) => ({ height, items: [] });

export const heightOf = (blocks) => blocks.reduce((sum, { height }) => sum + height, 0);

/** Gives each block its `top`, from `from` down. Returns `{ blocks, bottom }`. */
export function stack(from, blocks) {
  let bottom = from;
  const placed = blocks.map((block) => {
    bottom += block.height;
    return { ...block, top: Math.round(bottom - block.height) };
  });
  return { blocks: placed, bottom: Math.ceil(bottom) };
}
