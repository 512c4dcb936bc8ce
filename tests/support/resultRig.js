// The Result screen over stored captures, whose times are all given from START_MS.
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { View } from "react-native";
import { writeFine, writeSlit, writeVideo } from "../../src/capture/writeCapture.js";
import { encodePng } from "../../src/device/encodePng";
import { createRaster } from "../../src/scan/colour.js";
import ResultScreen from "../../src/screens/ResultScreen";
import { captureFiles } from "../../src/state/captureFiles";
import { captureById, folderOf, putCapture, updateCapture, useCaptureStore } from "../../src/state/captureStore";
import { useMarkStore } from "../../src/state/markStore";
import { createRace, useRaceStore } from "../../src/state/raceStore";
import { hideToast } from "../../src/state/toastStore";
import { greyBand } from "./plainBands";

export const START_MS = Date.UTC(2026, 4, 9, 12);
export const FRAME_MS = 40;
export const navigation = createNavigationContainerRef();
export const onRender = jest.fn();

const Stack = createNativeStackNavigator();
const Blank = () => <View />;
const jobFor = (id) => ({ files: captureFiles, encodePng, folder: folderOf(id), offsetMs: START_MS });
const frameTimes = (pressMs) => Array.from({ length: 100 }, (_, n) => pressMs - 2000 + n * FRAME_MS);

export const addRace = (fields) =>
  createRace({ name: "Heat 1", state: "running", startEpochMs: START_MS, clockOffsetMs: 0, ...fields });

export function forgetEverything() {
  useMarkStore.setState({ marks: {} });
  useCaptureStore.setState({ captures: {} });
  useRaceStore.setState({ races: {}, currentId: null });
  hideToast();
}

/** A 25 fps capture that has only its slit image so far, without the frames for which `isDropped(ms)`. */
export async function addCapture(id, race, { pressMs = 12000, isDropped = () => false, ...fields } = {}) {
  const bands = frameTimes(pressMs).flatMap((timestampMs) => (isDropped(timestampMs) ? [] : greyBand({ timestampMs })));
  const window = { pressMs, endMs: pressMs + 2000 };
  const slit = await writeSlit(jobFor(id), window, bands, { slitWidthPx: 2, direction: "ltr" });
  const rest = { guideX: 0.5, isDemo: false, shiftMs: 0, pending: ["fine", "video"], savedToLibrary: false };
  putCapture({ id, raceId: race.id, ...slit, ...rest, createdAt: race.createdAt, ...fields });
}

/** `torsos` are `[ms, y]`. */
export async function addFine(id, torsos, direction = "ltr") {
  const fromMs = captureById(id).windowStartMs - START_MS;
  const fine = {
    raster: createRaster(3961, 4),
    times: Float64Array.from({ length: 3961 }, (_, n) => fromMs + n),
    direction,
    speedPxPerS: 4,
    coarse: [],
    suggestions: torsos.map(([epochMs, y]) => ({ epochMs, y })),
  };
  updateCapture(id, { ...(await writeFine(jobFor(id), fine)), pending: [] });
}

export async function addVideo(id, gaps = []) {
  async function cut(path) {
    await captureFiles.writeBytes(path, new Uint8Array(8));
    return { times: frameTimes(captureById(id).pressEpochMs - START_MS), gaps };
  }
  updateCapture(id, await writeVideo(jobFor(id), cut));
}

/** Lets files load and animations end. */
export async function settle() {
  for (let turn = 0; turn < 3; turn++) await act(() => jest.advanceTimersByTimeAsync(250));
}

/** Opens Result over the screens named in `below`. */
export async function openResult(params, below = ["Home", "Capture"]) {
  render(
    <Profiler id="app" onRender={onRender}>
      <NavigationContainer ref={navigation} initialState={{ routes: below.map((name) => ({ name })) }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={Blank} />
          <Stack.Screen name="Gallery" component={Blank} />
          <Stack.Screen name="Capture" component={Blank} />
          <Stack.Screen name="Result" component={ResultScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Profiler>,
  );
  act(() => navigation.navigate("Result", params));
  await settle();
}

export const control = (name, role = "button") => screen.queryByRole(role, { name });

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export const readout = () => control("Cursor", "slider").props["aria-valuetext"];

/** What a screen reader says of each row of the legend. */
export const rows = () =>
  screen.queryAllByRole("button", { name: /^(Place \d|No place)/ }).map(({ props }) => props.accessibilityLabel);
