// Sends results out as text, CSV or LIF.
import { fileStem } from "../../media/picture/fileName.js";
import { resultsCsv } from "../../meet/resultsCsv.js";
import { lifName, resultsLif } from "../../meet/resultsLif.js";
import { resultsText } from "../../meet/resultsText.js";
import { timeOfRace } from "../../meet/wording.js";

/** `share(noun, send)` opens the one share sheet, and reports a failure. */
export function createResultSharing({ shareFile, shareText }, { captures, share }) {
  const allCaptures = () => Object.values(captures.store.getState().captures);
  const stemOf = ([first, ...others]) => fileStem(others.length > 0 ? "Results" : first.name, timeOfRace(first));

  return {
    shareText: (races) =>
      share("results", () =>
        shareText(races.map((race) => resultsText(race, allCaptures())).join("\n\n"), stemOf(races)),
      ),

    shareCsv: (races) =>
      share("CSV file", () => {
        const delimiter = (0.5).toLocaleString().includes(",") ? ";" : ",";
        const bytes = new TextEncoder().encode(resultsCsv(races, allCaptures(), delimiter));
        return shareFile({ name: `${stemOf(races)}.csv`, mimeType: "text/csv", bytes });
      }),

    // As text, some receivers would add ".txt" to the name by which the meet's software finds the heat.
    shareLif: (race) =>
      share("LIF file", () =>
        shareFile({
          name: lifName(race) ?? `${stemOf([race])}.lif`,
          mimeType: "application/octet-stream",
          bytes: resultsLif(race),
        }),
      ),
  };
}
