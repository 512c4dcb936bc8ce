// Builds the services, and holds all the wiring between them. A service is `{ store, ...actions }`.
import { createStore } from "zustand";
import { createPressGuard } from "../timing/pressGuard.js";
import { counted } from "../utils/counted.js";
import { once } from "../utils/once.js";
import { createCamera } from "./camera/createCamera";
import { createCameraCheck } from "./camera/createCameraCheck";
import { createKnockWatch } from "./camera/createKnockWatch";
import { createVideo } from "./camera/createVideo";
import { createCaptureMaker } from "./captures/createCaptureMaker";
import { createCaptures } from "./captures/createCaptures";
import { CAPTURES } from "./captures/schema";
import { createClockKeeper } from "./createClockKeeper";
import { createExports } from "./exports/createExports";
import { createGun } from "./gun/createGun";
import { createMeet } from "./meet/createMeet";
import { createResultSharing } from "./meet/createResultSharing";
import { createFiling } from "./races/createFiling";
import { createMarks } from "./races/createMarks";
import { createRaceBook, onRaceClock, selectCurrentRace } from "./races/createRaceBook";
import { createStarts } from "./races/createStarts";
import { RACES } from "./races/schema";
import { createRecorder, selectIsRecording, selectIsWindowOpen } from "./recorder/createRecorder";
import { createSettings } from "./settings/createSettings";
import { createMarkStart } from "./startClips/createMarkStart";
import { createStartClips } from "./startClips/createStartClips";
import { START_CLIPS } from "./startClips/schema";
import { createStorage } from "./storage/createStorage";
import { recoverRecords } from "./storage/recovery";
import { createSync } from "./sync/createSync";
import { createLineMover } from "./video/createLineMover";
import { createVideoImport } from "./video/createVideoImport";

/** Stop only freezes the display, and the rest of the field may finish for this long after it. */
const AFTER_STOP_MS = 60000;

function createToasts() {
  const store = createStore(() => ({ toast: null }));
  return {
    store,
    /** `tone` is "info", "success", "warning" or "error", and `action` is `{ label, run }`. It replaces the last toast. */
    showToast: (text, tone = "info", action) => store.setState({ toast: { text, tone, action } }),
    hideToast: () => store.setState({ toast: null }),
  };
}

/** "inactive" is a prompt, a call or a swipe from the edge on iOS. The app is still in front, and the camera runs on. */
const presenceIn = (state) => ({
  isInFront: state !== "background",
  isActive: state !== "background" && state !== "inactive",
});

function buildServices(devices) {
  const toasts = createToasts();
  const { showToast } = toasts;
  const presence = { store: createStore(() => presenceIn(devices.appState.currentState)) };
  const storage = createStorage(devices, { showToast });
  const settings = createSettings({ storage });
  const clockKeeper = createClockKeeper(devices, { storage, presence });
  const { clockSettled } = clockKeeper;

  const readClockOffsetMs = () => sync.store.getState().offsetMs ?? devices.clock.wallLeadMs();
  const raceBook = createRaceBook(devices, { storage, readClockOffsetMs });
  const captures = createCaptures(devices, { storage, raceBook });
  const readUnstored = () => [
    ...recorder.store
      .getState()
      .presses.filter(({ raceId }) => raceBook.raceById(raceId))
      .map(({ raceId, pressMs }) => ({ raceId, epochMs: onRaceClock(raceBook.raceById(raceId), pressMs) })),
    ...Object.entries(sync.store.getState().finishesElsewhere).map(([raceId, epochMs]) => ({ raceId, epochMs })),
  ];
  const filing = {
    ...raceBook,
    ...createFiling({ storage, raceBook, captures, getStartClips: () => clips, readUnstored }),
  };
  const races = {
    ...filing,
    ...createMarks(devices, raceBook),
    ...createStarts(filing, {
      showToast,
      listedAfter: (race) => meet.listedAfter(race),
      onWithdrawn: (raceId, heirId) => sync.withdraw(raceId, heirId),
    }),
  };

  const clips = createStartClips(devices, { storage, races });

  const isRecordingFinish = () => selectIsRecording(recorder.store.getState());
  const activity = {
    isWindowOpen: () => selectIsWindowOpen(recorder.store.getState()),
    isRecording: () =>
      isRecordingFinish() || Object.values(captures.store.getState().captures).some(CAPTURES.isUnfinished),
    isRaceUnderWay(race = races.currentRace()) {
      if (race?.state === "stopped") return onRaceClock(race, devices.clock.now()) - race.stopEpochMs < AFTER_STOP_MS;
      // A race whose start was recorded stays idle until its time zero is picked.
      return race?.state === "running" || clips.clipsOfRace(race?.id).length > 0;
    },
  };
  const camera = createCamera(devices, { presence, races, settings, clockSettled, activity });
  const video = createVideo(devices, { camera, isRepeating: () => recorder.store.getState().keepRecording });
  const { storeStretch, resumeScans } = createCaptureMaker(devices, {
    captures,
    storage,
    ring: camera.ring,
    showToast,
  });
  const recorder = createRecorder(devices, {
    camera,
    video,
    videoImport: createVideoImport(devices, { races, captures, settings }),
    lineMover: createLineMover(devices, { races, captures, storage }),
    presence,
    races,
    captures,
    settings,
    storage,
    storeStretch,
    showToast,
  });
  const markStart = createMarkStart(devices, { startClips: clips, camera, video, races, isRecordingFinish, showToast });
  const sync = createSync(devices, { storage, presence, clockSettled, races, captures, recorder, showToast });
  const exports = createExports(devices, { captures, races, settings, showToast });
  const meet = createMeet(devices, { storage, races, showToast });

  return {
    toasts,
    presence,
    pressGuard: createPressGuard(),
    storage,
    settings,
    clockKeeper,
    races,
    captures: { ...captures, resumeScans, moveCapture: races.moveCapture },
    camera,
    knock: createKnockWatch({ camera }),
    cameraCheck: createCameraCheck(devices, { camera, video, showToast }),
    video,
    videoImport: createVideoImport(devices, { races, captures, settings }),
    lineMover: createLineMover(devices, { races, captures, storage }),
    recorder,
    startClips: { ...clips, ...markStart },
    gun: createGun(devices, { races, settings, camera, showToast }),
    sync,
    exports,
    meet: { ...meet, ...createResultSharing(devices, { captures, share: exports.share }) },
  };
}

/** Calls `react(value)` whenever what `select` gives of a service's store changes. */
const onChange = ({ store }, select, react) =>
  store.subscribe((state, before) => select(state) !== select(before) && react(select(state)));

function wire(
  devices,
  { presence, settings, clockKeeper, races, captures, camera, knock, video, recorder, gun, sync, exports },
) {
  devices.appState.addEventListener("change", (state) => presence.store.setState(presenceIn(state)));
  onChange(
    presence,
    ({ isInFront }) => isInFront,
    (isInFront) => {
      // The clock goes first: whatever stamps frames or messages waits for it.
      if (isInFront) clockKeeper.wake();
      else clockKeeper.rest();
      if (isInFront) devices.retakeScreenAwake();
      else gun.silence();
      camera.update();
      sync.runRole();
    },
  );
  // A reading goes with every stored time, in case the wall clock is changed and the app then killed.
  for (const { store } of [races, captures]) store.subscribe(clockKeeper.noteReading);

  for (const { store } of [races, settings, recorder]) store.subscribe(camera.update);
  onChange(camera, ({ source }) => source, video.followSource);
  for (const field of ["source", "isOn"]) onChange(camera, (state) => state[field], recorder.followCamera);
  for (const { addBand } of [video, recorder, knock]) camera.ring.subscribe(addBand);
  races.store.subscribe(recorder.followRaces);

  captures.store.subscribe(exports.saveNewVideos);
  settings.store.subscribe(exports.askAsSwitchedOn);
  captures.store.subscribe(sync.noteSyncErrors);
  onChange(sync, ({ role }) => role, sync.runRole);

  for (const [reason, service, isNeeded] of [
    ["camera", camera, ({ isOn }) => isOn],
    ["race", races, (state) => selectCurrentRace(state)?.state === "running"],
    ["sync", sync, ({ role }) => role !== "none"],
  ]) {
    if (isNeeded(service.store.getState())) devices.holdScreenAwake(reason, true);
    onChange(service, isNeeded, (isHeld) => devices.holdScreenAwake(reason, isHeld));
  }
}

async function recover({ files }, { storage, races, captures, startClips }) {
  const recovered = (kind, records) => recoverRecords({ files, storage }, kind, records);
  const { currentId, races: storedRaces } = races.store.getState();
  races.putRaces(await recovered(RACES, storedRaces), { currentId });
  captures.putCaptures(await recovered(CAPTURES, captures.store.getState().captures));
  startClips.putClips(await recovered(START_CLIPS, startClips.store.getState().clips));
  races.standInForLostRaces(
    [captures.store.getState().captures, startClips.store.getState().clips].flatMap(Object.values),
  );
}

export function createApp(devices) {
  const services = buildServices(devices);
  const { storage, presence, clockKeeper, camera, sync, toasts } = services;

  async function start() {
    const { damaged, newer } = await storage.open();
    await Promise.all([clockKeeper.wake(), recover(devices, services), devices.clearLeftovers()]);
    wire(devices, services);
    presence.store.setState(presenceIn(devices.appState.currentState));
    camera.update();
    sync.runRole();
    services.captures.resumeScans();
    services.recorder.resume();
    if (newer > 0) toasts.showToast("A later version of the app stored some races. Update it to see them.", "warning");
    else if (damaged > 0)
      toasts.showToast(`${counted(damaged, "stored record")} could not be read. The rest is whole.`, "warning");
  }

  return {
    ...services,
    devices,
    /** Opens what is stored, once however often it is called. Rejects, with nothing written, if storage is shut. */
    start: once(start),
  };
}
