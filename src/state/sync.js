// Choosing a role, and running it while the app is in front.
import { getRandomValues } from "expo-crypto";
import { AppState } from "react-native";
import { holdScreenAwake } from "../device/screenAwake";
import { DEFAULT_PORT } from "../sync/protocol.js";
import { clockSettled } from "./clockKeeper";
import { useRaceStore } from "./raceStore";
import { follow } from "./syncFollowing";
import { serve } from "./syncServing";
import { NO_ESTIMATE, useSyncStore } from "./syncStore";

const RUNNERS = { server: serve, client: follow };

const newCode = () => String(getRandomValues(new Uint32Array(1))[0] % 10000).padStart(4, "0");

const takeRole = (role, fields) =>
  useSyncStore.setState({ role, refusal: null, serverRaceId: null, ...NO_ESTIMATE, ...fields });

export const becomeServer = () => takeRole("server", { serverHost: "", port: DEFAULT_PORT, code: newCode() });

export const becomeClient = ({ host, port }, code) => takeRole("client", { serverHost: host, port, code });

export const endSync = () => takeRole("none");

let stopRunning = null;
let turn = 0;

/** In the background the clock may stand still and iOS takes the sockets away, so each return starts afresh. */
async function run(isInFront) {
  const thisTurn = ++turn;
  const { role } = useSyncStore.getState();
  stopRunning?.();
  stopRunning = null;
  useSyncStore.setState({ status: "starting", clients: 0 });
  if (role === "none" || !isInFront) return;
  await clockSettled();
  if (thisTurn === turn) stopRunning = RUNNERS[role](useSyncStore.getState());
}

export function watchSync() {
  let isInFront = AppState.currentState !== "background";
  const shareOffset = ({ offsetMs }) => useRaceStore.setState({ syncOffsetMs: offsetMs });

  function takeUpRole({ role }) {
    holdScreenAwake("sync", role !== "none");
    run(isInFront);
  }

  useSyncStore.subscribe((state, before) => {
    if (state.offsetMs !== before.offsetMs) shareOffset(state);
    if (state.role !== before.role) takeUpRole(state);
  });
  // "inactive" is a system prompt over the app, such as the one for the local network.
  AppState.addEventListener("change", (state) => {
    if (state === "inactive" || isInFront === (state === "active")) return;
    isInFront = state === "active";
    run(isInFront);
  });
  shareOffset(useSyncStore.getState());
  if (useSyncStore.getState().role !== "none") takeUpRole(useSyncStore.getState());
}
