import { describePrecision } from "../../meet/precision.js";
import { DEMO_NOTICE, describeDate, eventUnderName } from "../../meet/wording.js";
import { describeStart, formatWind } from "../../timing/format.js";
import { colours } from "../../utils/theme.js";
import { tidyText } from "../../utils/typed.js";
import { labelledBox, textBlock } from "./page.js";
import { describeScan } from "./wording.js";

const TITLE = { size: 72, bold: true };
const EVENT = { size: 44 };
const FACTS = { size: 36, colour: colours.mist };
const BADGE = { size: 32, bold: true };
const BADGE_HEIGHT = 56;
const GAP = 14;

function badgeRow(lettering, badges) {
  let x = 0;
  const items = badges.flatMap(([text, fill]) => {
    const width = lettering.measure(text, BADGE);
    const rect = { x, y: 0, width: width + BADGE_HEIGHT, height: BADGE_HEIGHT };
    x += rect.width + GAP;
    return labelledBox(rect, fill, BADGE_HEIGHT / 2, { text, width, style: BADGE });
  });
  return { height: BADGE_HEIGHT, items };
}

/** The blocks that name race, event, date, frame rate, precision, start and wind. `pageText` may be empty. */
export function layOutHeading(lettering, { race, captures, timeline, pageText }) {
  const first = captures.find(({ id }) => id === timeline.pieces[0].captureId);
  const facts = [describeDate(first.createdAt), describeScan(timeline, captures), pageText].filter(Boolean);
  const badges = [
    [describeStart(race), race.startEpochMs === null ? colours.orange : colours.green],
    race.wind !== null && [`wind ${formatWind(race.wind)} m/s`, colours.mist],
    captures.some(({ isDemo }) => isDemo) && [DEMO_NOTICE, colours.orange],
  ];
  const lines = [
    [tidyText(race.name), TITLE, 6],
    [tidyText(eventUnderName(race)), EVENT, 8],
    [facts.join("  ·  "), FACTS, 4],
    [describePrecision(race, captures), { ...FACTS, colour: colours.white }, GAP],
  ];
  return [
    ...lines.filter(([text]) => text).map((line) => textBlock(lettering, ...line)),
    badgeRow(lettering, badges.filter(Boolean)),
  ];
}
