import { useMemo } from "react";
import { makeExportCopy } from "../../device/exportFolder";
import { useApp } from "../common/appContext";
import { useLoaded } from "../common/useLoaded";
import { useRaceResults } from "../common/useRaceResults";

async function load({ exports, captures }, { id, ...request }) {
  const picture = await exports.makePicture({ ...request, capture: captures.captureById(id) });
  return { picture, preview: await makeExportCopy(picture) };
}

const release = ({ preview }) => preview.remove();

/**
 * `{ value: { picture, preview }, hasFailed }` for the current marks and time zero. It waits for a fine scan that is
 * still being made, and is made again when `attempt` changes.
 */
export function usePicture(race, { id, pending }, view, attempt) {
  const app = useApp();
  const results = useRaceResults(race);
  const isWaiting = view !== "slit" && pending.includes("fine");
  const request = useMemo(() => ({ id, race, results, view, attempt }), [id, race, results, view, attempt]);
  return useLoaded(!isWaiting && request, () => load(app, request), release);
}
