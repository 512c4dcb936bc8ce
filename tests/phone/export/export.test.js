import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { writeFine, writeSlit } from "../../../src/capture/writeCapture.js";
import ExportActions from "../../../src/components/export/ExportActions";
import { encodePng } from "../../../src/device/encodePng";
import { files } from "../../../src/device/files";
import { createRaster } from "../../../src/scan/colour.js";
import PictureScreen from "../../../src/screens/PictureScreen";
import { captureById, putCapture, updateCapture, useCaptureStore } from "../../../src/state/captureStore";
import { saveVideo, shareResults, shareVideo, watchExports } from "../../../src/state/exports";
import { addMark, useMarkStore } from "../../../src/state/markStore";
import { createRace, currentRace, updateRace } from "../../../src/state/raceStore";
import { changeSettings, useSettingsStore } from "../../../src/state/settingsStore";
import { hideToast, useToastStore } from "../../../src/state/toastStore";
import { library } from "../../fakes/expo-media-library";
import { shareSheet } from "../../fakes/expo-sharing";
import { disk } from "../../support/disk";
import { greyBand } from "../../support/plainBands";

jest.mock("../../../src/device/fontFiles", () => {
  const { readFontFile } = require("../../../scripts/lib/fontFile.js");
  const { fonts } = require("../../../src/utils/theme.js");
  return { fontFiles: { [fonts.regular]: readFontFile("regular"), [fonts.bold]: readFontFile("bold") } };
});

const ID = "c1";
const STEM = "Läufe-1-女子_2026-05-09_14-03-27";
const VIDEO = Uint8Array.of(0, 0, 0, 8, 102, 116, 121, 112);
const SLOW = { timeout: 30000 };
const Stack = createNativeStackNavigator();

const capture = () => captureById(ID);
const toast = () => useToastStore.getState().toast;
const copies = () => [...disk.files.keys()].filter((uri) => uri.includes("/cache/"));
const stored = () => [...disk.files].filter(([uri]) => uri.includes("/documents/"));
const widthOf = (png) => Buffer.from(png).readUInt32BE(16);
const press = (name, role = "button") => fireEvent.press(screen.getByRole(role, { name }));
const mark = (epochMs, label) => addMark(ID, { columnIndex: 0, readFrom: "fine", epochMs, y: 0.5, label });

async function storeCapture() {
  const race = createRace({ name: "Läufe #1: 女子!", startEpochMs: -10000, startSource: "gun" });
  const job = { files, encodePng, folder: `captures/${ID}`, offsetMs: 0 };
  const bands = Array.from({ length: 120 }, (_, frame) => greyBand({ timestampMs: (frame * 100) / 3, height: 16 }));
  const times = Float64Array.from({ length: 4000 }, (_, ms) => ms);
  const fine = {
    raster: createRaster(4000, 16),
    times,
    direction: "ltr",
    speedPxPerS: 90,
    coarse: [],
    suggestions: [],
  };
  await files.writeBytes(`${job.folder}/clip.mp4`, VIDEO);
  putCapture({
    id: ID,
    raceId: race.id,
    ...(await writeSlit(job, { pressMs: 2000, endMs: 4000 }, bands, { slitWidthPx: 2, direction: "ltr" })),
    ...(await writeFine(job, fine)),
    videoPath: `${job.folder}/clip.mp4`,
    shiftMs: 0,
    pending: [],
    savedToLibrary: false,
    createdAt: new Date(2026, 4, 9, 14, 3, 27).toISOString(),
  });
}

const Result = () => <ExportActions capture={useCaptureStore(({ captures }) => captures[ID])} />;

const showResult = () =>
  render(
    <SafeAreaProvider>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Result" component={Result} />
          <Stack.Screen name="Picture" component={PictureScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </SafeAreaProvider>,
  );

const previewed = async () =>
  disk.files.get((await screen.findByLabelText("Preview of the picture", {}, SLOW)).props.source.uri);

beforeAll(watchExports);

beforeEach(async () => {
  disk.wipe();
  library.reset();
  Object.assign(shareSheet, { offered: [], closed: null });
  changeSettings({ autoSaveVideo: false });
  useMarkStore.setState({ marks: {} });
  hideToast();
  await storeCapture();
});

describe("the picture", () => {
  test("is previewed, and then that very file is saved", async () => {
    mark(2000, "Ana");
    showResult();
    press("Save image");
    expect(screen.getByText("Making the picture…")).toBeTruthy();
    const png = await previewed();
    expect(library.prompts).toBe(0);

    press("Save image");
    expect(screen.getByText("Saving…")).toBeTruthy();
    await screen.findByText("Saved the image to your photo library.");
    expect(library.assets.map(({ name }) => name)).toEqual([`${STEM}.png`]);
    expect(Buffer.from(library.assets[0].bytes).equals(png)).toBe(true);
    expect(widthOf(png)).toBe(1920);
    await waitFor(() => expect(capture().savedToLibrary).toBe(true));
    press("Back");
    await waitFor(() => expect(copies()).toEqual([]));
  });

  test("waits for the fine scan, and follows a change of time zero", async () => {
    mark(2000, "Ana");
    updateCapture(ID, { pending: ["fine"] });
    showResult();
    press("Share");
    await act(async () => {});
    expect(screen.getByRole("button", { name: "Share image" })).toBeDisabled();
    act(() => updateCapture(ID, { pending: [] }));
    const before = await previewed();
    act(() => updateRace(capture().raceId, { startEpochMs: -20000 }));
    expect(Buffer.from(await previewed()).equals(before)).toBe(false);
  });

  test("is made from the slit image where the fine scan is damaged, and that can be shared bare", async () => {
    await files.writeBytes(capture().finePath, VIDEO);
    showResult();
    press("Share");
    expect(widthOf(await previewed())).toBe(1920);
    press("Bare slit", "radio");
    await previewed();
    press("Share image");
    await waitFor(() => expect(shareSheet.offered).toHaveLength(1));
    const [{ uri, mimeType, bytes }] = shareSheet.offered;
    expect([uri.split("/").at(-1), mimeType]).toEqual([`${STEM}_slit.png`, "image/png"]);
    expect(bytes).toEqual(await files.readBytes(capture().imagePath));
    expect(capture().savedToLibrary).toBe(false);
  });

  test("says so on a full disk, and can be tried again", async () => {
    disk.capacity = disk.used() + 10;
    showResult();
    press("Save image");
    await screen.findByText(/could not be made/, {}, SLOW);
    expect(copies()).toEqual([]);
    disk.capacity *= 1000;
    press("Try again");
    expect(widthOf(await previewed())).toBe(1920);
  });
});

describe("Save video", () => {
  test("adds one copy for two quick presses, and leaves none behind", async () => {
    await Promise.all([saveVideo(capture()), saveVideo(capture())]);
    expect(library.assets).toEqual([{ name: `${STEM}.mp4`, bytes: VIDEO }]);
    expect([capture().savedToLibrary, toast().tone, copies()]).toEqual([true, "success", []]);
  });

  test("shows a refusal, and works once it is lifted", async () => {
    library.answer = "denied";
    await saveVideo(capture());
    expect(toast()).toEqual({ tone: "error", text: expect.stringMatching(/stays in this app.*Settings/) });
    expect([capture().savedToLibrary, library.assets]).toEqual([false, []]);
    library.status = "granted";
    await saveVideo(capture());
    expect(capture().savedToLibrary).toBe(true);
  });

  test.each([
    ["the copy", 0],
    ["the library's own file", VIDEO.length],
  ])("loses nothing when the disk has no room for %s", async (_, roomBytes) => {
    const before = stored();
    disk.capacity = disk.used() + roomBytes;
    await saveVideo(capture());
    expect(toast()).toEqual({ tone: "error", text: expect.stringMatching(/no space/i) });
    expect([capture().savedToLibrary, library.assets, copies(), stored()]).toEqual([false, [], [], before]);
  });

  test.each([
    [["video"], /being saved/],
    [[], /has no video/],
  ])("with %j pending says why there is nothing to save", (pending, wanted) => {
    updateCapture(ID, { videoPath: undefined, pending });
    showResult();
    press("Save video");
    expect(toast().text).toMatch(wanted);
  });
});

describe("saving videos by default", () => {
  function finishVideo() {
    const { videoPath } = capture();
    updateCapture(ID, { videoPath: undefined, pending: ["fine", "video"] });
    updateCapture(ID, { videoPath, pending: ["fine"] });
    updateCapture(ID, { pending: [] });
    return new Promise((resolve) => setTimeout(resolve));
  }

  test("asks when it is switched on, and then saves each new video once", async () => {
    await finishVideo();
    changeSettings({ autoSaveVideo: true });
    expect([library.prompts, library.assets]).toEqual([1, []]);
    await finishVideo();
    expect([library.assets.length, capture().savedToLibrary]).toEqual([1, true]);
  });

  test("switches itself off when refused", async () => {
    library.answer = "denied";
    changeSettings({ autoSaveVideo: true });
    await waitFor(() => expect(useSettingsStore.getState().autoSaveVideo).toBe(false));
    expect(toast().tone).toBe("error");
  });

  test("never prompts during a race", async () => {
    changeSettings({ autoSaveVideo: true });
    library.reset();
    await finishVideo();
    expect([library.prompts, toast().tone, capture().savedToLibrary]).toEqual([0, "error", false]);
  });
});

describe("sharing", () => {
  test("opens one sheet at a time", async () => {
    let close;
    shareSheet.closed = new Promise((resolve) => (close = resolve));
    const first = shareVideo(capture());
    await shareVideo(capture());
    close();
    await first;
    expect(shareSheet.offered).toEqual([
      { uri: expect.stringContaining(`${STEM}.mp4`), mimeType: "video/mp4", bytes: VIDEO },
    ]);
    expect(toast()).toBeNull();
  });

  test("keeps a copy for the receiving app, until a later share or the next start", async () => {
    await shareVideo(capture());
    await shareVideo(capture());
    expect(copies()).toHaveLength(2);
    const later = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 11 * 60000);
    await shareVideo(capture());
    later.mockRestore();
    expect(copies()).toEqual([shareSheet.offered[2].uri]);
    watchExports();
    await waitFor(() => expect(copies()).toEqual([]));
  });

  test("sends results as text, once there are any", async () => {
    const sheet = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await shareResults(currentRace());
    expect([sheet.mock.calls, toast().text]).toEqual([[], expect.stringContaining("no results yet")]);
    mark(2500, "Bo");
    mark(2000, "Ana");
    await shareResults(currentRace());
    expect(sheet.mock.calls[0][0].message).toContain("Start: gun start\n\n1. Ana | 0:12.00\n2. Bo | 0:12.50 | +0.50\n");
  });
});
