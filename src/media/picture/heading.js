import { describeStart } from "../../timing/format.js";
import { colours } from "../../utils/theme.js";
import { labelledBox, textBlock } from "./page.js";
import { DEMO_NOTICE, describeDate, describeScan } from "./wording.js";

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

/** The blocks that name race, event, date, frame rate and start. */
export function layOutHeading(lettering, { race, capture, scan }) {
  const facts = `${describeDate(capture.createdAt)}  ·  ${describeScan(scan, capture.fps)}`;
  const badges = [
    [describeStart(race), race.startEpochMs === null ? colours.orange : colours.green],
    ...(capture.isDemo ? [[DEMO_NOTICE, colours.orange]] : []),
  ];
  return [
    textBlock(lettering, race.name, TITLE, 6),
    ...(race.eventLabel ? [textBlock(lettering, race.eventLabel, EVENT, 8)] : []),
    textBlock(lettering, facts, FACTS, GAP),
    badgeRow(lettering, badges),
  ];
}
