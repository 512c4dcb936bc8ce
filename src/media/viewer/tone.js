/** The colour matrix for `brightness` and `contrast`, each in stops from 0. Null where they change nothing. */
export function toneMatrix({ brightness, contrast }) {
  "worklet";
  if (brightness === 0 && contrast === 0) return null;
  const slope = 2 ** contrast;
  const gain = 2 ** brightness * slope;
  const lift = (1 - slope) / 2;
  return [gain, 0, 0, 0, lift, 0, gain, 0, 0, lift, 0, 0, gain, 0, lift, 0, 0, 0, 1, 0];
}
