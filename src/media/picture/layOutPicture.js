import { labelOf } from "../../meet/entries.js";
import { rankRace } from "../../meet/rankRace.js";
import { clamp } from "../../utils/clamp.js";
import { colours, markColour } from "../../utils/theme.js";
import { frameRace, FULL_HEIGHT } from "./framing.js";
import { layOutHeading } from "./heading.js";
import { heightOf, PAGE, spacer, stack, textBlock } from "./page.js";
import { layOutRow } from "./row.js";
import { estimateTable, layOutTable } from "./table.js";
import { footnotes } from "./wording.js";

const NOTE = { size: 28, colour: colours.mist };
const SECTION_GAP = 28;
/** A long table takes height from a lone row, so that the page stays near square and is shrunk no more than it must be. */
const LEAST_SCAN_HEIGHT = 580;
/** What a page's rows and table may take. With heading and notes that is about 32 MB of pixels. */
const BODY_HEIGHT = 3700;

const withColour = (mark) => ({
  ...mark,
  colour: mark.role === "uncounted" ? colours.mist : markColour(mark.colourIndex),
});

const withNoTime = (entry) => ({ ...entry, label: labelOf(entry), placeText: "–", splits: [], note: "no time" });

/** Gives each of `marks` that no stretch was made for to the first stretch that happens to show it. */
function withAllMarks(rows, marks) {
  const taken = new Set(rows.flat().flatMap((stretch) => stretch.marks));
  const gather = (stretch) => {
    const shown = marks.filter(
      (mark) => !taken.has(mark) && mark.epochMs >= stretch.fromMs && mark.epochMs <= stretch.toMs,
    );
    shown.forEach((mark) => taken.add(mark));
    return { ...stretch, marks: [...stretch.marks, ...shown].sort((a, b) => a.epochMs - b.epochMs) };
  };
  return rows.map((row) => row.map(gather));
}

/** Shares the rows out over pages `{ blocks, results }`. A result goes with its flag, and those with none come last. */
function* paginate(lettering, frame, results) {
  const pages = [];
  const placeOf = new Map();
  let usedHeight = Infinity;
  function add(blocks, listed, colourOf) {
    const height = heightOf(blocks) + estimateTable(listed);
    usedHeight += height;
    if (usedHeight > BODY_HEIGHT) {
      pages.push([]);
      usedHeight = height;
    }
    pages.at(-1).push(...blocks);
    for (const { id } of listed) placeOf.set(id, { page: pages.length - 1, colour: colourOf?.get(id) ?? null });
  }
  for (const stretches of frame.rows) {
    const colourOf = new Map(stretches.flatMap(({ marks }) => marks.map(({ id, colour }) => [id, colour])));
    const listed = results.filter(({ id }) => colourOf.has(id));
    add(yield* layOutRow(lettering, stretches, frame), listed, colourOf);
  }
  for (const result of results) if (!placeOf.has(result.id)) add([], [result]);
  const placed = results.map((result) => ({ ...result, ...placeOf.get(result.id) }));
  return pages.map((blocks, index) => ({ blocks, results: placed.filter(({ page }) => page === index) }));
}

/**
 * Lays out one page of a race's picture: the one at `pageIndex`, or the last if there are fewer. `timeline` is from
 * `buildTimeline`, with nothing folded. Returns `{ pageCount, blocks, bottom }`, and `layOutNotes(scans)`, which gives
 * the `{ blocks, bottom }` of the foot from the scans that were drawn.
 */
export function* layOutPicture(lettering, { race, captures, timeline, isWhole = false, pageIndex = 0 }) {
  const { marks: ranked, rows, waiting } = rankRace(race);
  const results = [...rows, ...waiting.map(withNoTime)];
  const marks = ranked.map(withColour);
  // Laps, and marks before the start, are drawn only where they happen to show.
  const finishers = marks.filter(({ role, raceTimeMs }) => role !== "split" && !(raceTimeMs < 0));

  const headingFor = (pageText) => layOutHeading(lettering, { race, captures, timeline, pageText });
  const spare = PAGE.inner - heightOf(headingFor("")) - estimateTable(results, { isAll: true });
  const area = { width: PAGE.inner, maxHeight: clamp(spare, LEAST_SCAN_HEIGHT, FULL_HEIGHT), isWhole };
  const framed = frameRace(timeline, finishers.length > 0 ? finishers : marks, area);
  const frame = { ...framed, rows: withAllMarks(framed.rows, marks) };

  const pages = yield* paginate(lettering, frame, results);
  const index = Math.min(pageIndex, pages.length - 1);
  const page = pages[index];
  const body = stack(PAGE.margin, [
    ...headingFor(pages.length > 1 ? `Page ${index + 1} of ${pages.length}` : ""),
    spacer(SECTION_GAP),
    ...page.blocks,
    results.length > 0
      ? yield* layOutTable(lettering, page.results)
      : textBlock(lettering, "No finishers are marked yet.", { size: 44 }, 0),
    spacer(SECTION_GAP),
  ]);
  const stretches = page.blocks.flatMap((block) => block.stretches ?? []);
  const layOutNotes = (scans) =>
    stack(
      body.bottom,
      footnotes({ race, timeline, frame, stretches, scans, results: page.results }).map((note) =>
        textBlock(lettering, note, NOTE, 6),
      ),
    );
  return { ...body, pageCount: pages.length, layOutNotes };
}
