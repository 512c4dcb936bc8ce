import pLimit from "p-limit";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { openScan } from "../../../capture/openScan.js";
import { disposeTiles } from "../../../media/draw/tiles.js";
import { useApp } from "../../common/appContext";
import { afterDrawing } from "./afterDrawing";

const FRAMES_TO_SHOW = 4;

/** The scan of `kind`, or else the other, as `{ scan, errors }`. `errors` says by kind why one could not be opened. */
async function openEither(shelf, capture, kind, direction) {
  const errors = {};
  for (const tried of kind === "fine" ? ["fine", "slit"] : ["slit", "fine"]) {
    if (tried === "fine" && !capture.finePath) continue;
    try {
      return { scan: await openScan(shelf, capture, tried, direction), errors };
    } catch (error) {
      errors[tried] = error;
    }
  }
  return { scan: null, errors };
}

function freeAllBut(owned, kept) {
  for (const scan of owned) {
    if (kept.includes(scan)) continue;
    owned.delete(scan);
    afterDrawing(disposeTiles, scan.tiles);
  }
}

/**
 * Keeps open the scans of the `wanted` captures alone, so that memory does not grow with the race. They are opened one
 * at a time, in that order, and a capture's old scan shows until its new one is ready. Gives `{ scans, errors }` by id.
 */
export function useScans(wanted, kind, direction) {
  const { captures, devices } = useApp();
  const [opened, setOpened] = useState({});
  const [{ inTurn, owned }] = useState(() => ({ inTurn: pLimit(1), owned: new Set() }));
  const keyOf = (capture) => capture && [kind, direction, capture.imagePath, capture.finePath, capture.shiftMs].join();
  const next = wanted.find((capture) => opened[capture.id]?.key !== keyOf(capture));
  const nextKey = keyOf(next);

  const keep = useEffectEvent((id, entry) => {
    const stillWanted = wanted.flatMap((capture) => (opened[capture.id] ? [[capture.id, opened[capture.id]]] : []));
    setOpened({ ...Object.fromEntries(stillWanted), [id]: entry });
  });
  const openNext = useEffectEvent((signal) =>
    inTurn(async () => {
      // A browser decodes on the thread that draws, so what is open gets to the screen before its neighbours are begun.
      if (next !== wanted[0]) for (let n = 0; n < FRAMES_TO_SHOW; n++) await new Promise(requestAnimationFrame);
      if (signal.aborted) return;
      const shelf = { files: captures.files, decodeScan: devices.decodeScan };
      const { scan, errors } = await openEither(shelf, next, kind, direction);
      if (signal.aborted) return scan && afterDrawing(disposeTiles, scan.tiles);
      if (scan) owned.add(scan);
      keep(next.id, { key: nextKey, scan, errors });
    }),
  );
  useEffect(() => {
    if (!nextKey) return;
    const opening = new AbortController();
    openNext(opening.signal);
    return () => opening.abort();
  }, [nextKey]);

  const found = useMemo(() => {
    const each = (part) => Object.fromEntries(Object.entries(opened).map(([id, entry]) => [id, entry[part]]));
    return { scans: each("scan"), errors: each("errors") };
  }, [opened]);
  useEffect(() => freeAllBut(owned, Object.values(found.scans)), [owned, found]);
  useEffect(() => () => freeAllBut(owned, []), [owned]);
  return found;
}
