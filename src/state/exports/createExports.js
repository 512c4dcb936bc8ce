// Saving and sharing. What goes out is always a copy, so no failure here can harm a capture.
import { createStore } from "zustand";
import { fileStem } from "../../media/picture/fileName.js";
import { resultsText } from "../../media/picture/resultsText.js";
import { rankMarks } from "../../timing/results.js";
import { createPictureMaker } from "./createPictureMaker";

const REFUSED = "Allow this app to add photos in the phone's Settings.";

const SHARING = "share";
const savingKey = (noun, capture) => `${noun} ${capture.id}`;

export const selectIsSharing = ({ running }) => running.includes(SHARING);
/** `noun` is "image" or "video". */
export const selectIsSaving = (noun, capture) => (state) => state.running.includes(savingKey(noun, capture));

export function createExports(devices, { captures, races: { raceById }, settings, showToast }) {
  const { haptics, addToLibrary, mayAddToLibrary, shareFile, shareText } = devices;
  /** `running` holds the keys of the exports under way. */
  const store = createStore(() => ({ running: [] }));

  /** Runs `send` unless the same export is under way, and says what came of it. Resolves to that, or to undefined. */
  async function runExport(key, noun, failure, send) {
    if (store.getState().running.includes(key)) return;
    store.setState(({ running }) => ({ running: [...running, key] }));
    try {
      const outcome = await send();
      if (outcome === "added") showToast(`Saved the ${noun} to your photo library.`, "success");
      if (outcome === "downloaded") showToast(`Downloaded the ${noun}.`, "success");
      return outcome;
    } catch (error) {
      haptics.warning();
      showToast(`${failure} ${error.message}`, "error");
    } finally {
      store.setState(({ running }) => ({ running: running.filter((other) => other !== key) }));
    }
  }

  async function save(noun, capture, item, mayAsk) {
    const failure = `The ${noun} is not in your photo library, but stays in this app.`;
    const outcome = await runExport(savingKey(noun, capture), noun, failure, async () => {
      if (!(await mayAddToLibrary(mayAsk))) throw new Error(REFUSED);
      return addToLibrary(item);
    });
    if (outcome === "added") captures.updateCapture(capture.id, { savedToLibrary: true });
  }

  /** There is one share sheet, and Android refuses a second while it is open. */
  const share = (noun, send) => runExport(SHARING, noun, `Could not share the ${noun}.`, send);

  const videoOf = ({ raceId, createdAt, videoPath }) => ({
    name: `${fileStem(raceById(raceId).name, createdAt)}.mp4`,
    mimeType: "video/mp4",
    path: videoPath,
  });

  /** `picture` is from `makePicture`. */
  const savePicture = (capture, picture) => save("image", capture, picture, true);
  const sharePicture = (picture) => share("image", () => shareFile(picture));
  const saveVideo = (capture) => save("video", capture, videoOf(capture), true);
  const shareVideo = (capture) => share("video", () => shareFile(videoOf(capture)));

  async function shareResults(race) {
    const results = rankMarks(race.marks, race);
    if (results.length === 0) return showToast("There are no results yet. Mark the finishers first.");
    await share("results", () => shareText(resultsText(race, results), fileStem(race.name, race.createdAt)));
  }

  /** It never asks for permission: a prompt would cover the camera, and on Android stop it, as athletes finish. */
  function saveNewVideos(now, before) {
    if (!settings.store.getState().autoSaveVideo) return;
    for (const capture of Object.values(now.captures)) {
      const wasAwaited = before.captures[capture.id]?.pending.includes("video");
      if (wasAwaited && capture.videoPath) save("video", capture, videoOf(capture), false);
    }
  }

  async function askAsSwitchedOn({ autoSaveVideo }, before) {
    if (!autoSaveVideo || before.autoSaveVideo || (await mayAddToLibrary(true).catch(() => false))) return;
    settings.changeSettings({ autoSaveVideo: false });
    showToast(`Videos cannot be saved to your photo library. ${REFUSED}`, "error");
  }

  return {
    store,
    makePicture: createPictureMaker(devices, captures.files),
    share,
    savePicture,
    sharePicture,
    saveVideo,
    shareVideo,
    shareResults,
    saveNewVideos,
    askAsSwitchedOn,
  };
}
