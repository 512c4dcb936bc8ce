import { RACE_NAME } from "../utils/typed.js";

function following(name) {
  const [, stem, number] = name.match(/^(.*(?:heat|race|round|run|rep|wave|#) ?)(\d{1,4})$/i) ?? [
    name,
    `${name} Heat `,
    1,
  ];
  const suffix = String(Number(number) + 1);
  // A name at the limit gives up its first letters: its end is what tells the heats apart.
  return (
    [...stem]
      .slice(suffix.length - RACE_NAME.max)
      .join("")
      .trimStart() + suffix
  );
}

/** "Heat 1" is followed by "Heat 2", and "Girls 100" by "Girls 100 Heat 2". Names in `taken` are passed over. */
export function nextHeatName(name, taken) {
  let next = following(name);
  while (taken.includes(next)) next = following(next);
  return next;
}

/** A race's name with `suffix` at its end, within the limit. */
export const withSuffix = (name, suffix) => [...name].slice(0, RACE_NAME.max - suffix.length).join("") + suffix;
