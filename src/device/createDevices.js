// All that the app's services use of the phone or the browser.
import { getRandomValues, randomUUID } from "expo-crypto";
import { AppState } from "react-native";
import { createAudioSession } from "./audioSession";
import { createCameraOpener } from "./camera/cameraSource";
import { createDeviceClock } from "./clock";
import { decodeScan } from "./decodeScan";
import { openDemoSource } from "./demo/demoSource";
import { encodePng } from "./encodePng";
import { clearExportCopies } from "./exportFolder";
import { files } from "./files";
import { haptics } from "./haptics";
import { createKeys } from "./keys/keys";
import { keyValue } from "./keyValue";
import { createMicrophone } from "./microphone";
import { net } from "./network";
import { addToLibrary, mayAddToLibrary } from "./photoLibrary";
import { pickFile } from "./pickFile";
import { createScreenAwake } from "./screenAwake";
import { shareFile, shareText } from "./share";
import { openGunSpeaker } from "./sound/gunSpeaker";
import { playBriefly } from "./sound/playBriefly";
import { openStudio } from "./studio";
import { createSystemVolume } from "./systemVolume";
import { clearTemporaryFiles } from "./temporaryFile";
import { makeThumbnail } from "./thumbnail";
import { readSleptMs } from "./uptime";
import { decodeSound } from "./video/decodeSound";
import { decodeStrips } from "./video/decodeStrips";
import { pickVideo } from "./video/pickVideo";
import { pictureUri } from "./video/pictureUri";
import { clearLeftoverRecordings, createRecorder } from "./video/recorders";

export function createDevices() {
  const clock = createDeviceClock();
  const audioSession = createAudioSession();
  const systemVolume = createSystemVolume();
  return {
    appState: AppState,
    clock,
    readSleptMs,
    ...createScreenAwake(),
    haptics,
    net,
    newId: randomUUID,
    randomWord: () => getRandomValues(new Uint32Array(1))[0],

    keyValue,
    files,
    /** Deletes the temporary files of earlier runs. One that will not go is tried again at the next start. */
    clearLeftovers: () => Promise.allSettled([clearTemporaryFiles(), clearLeftoverRecordings(), clearExportCopies()]),

    openCameraSource: createCameraOpener(clock),
    openDemoSource: (options) => openDemoSource(clock, options),
    pickVideo,
    decodeStrips,
    decodeSound,
    pictureUri,
    createVideoRecorder: (source, onChange) => createRecorder(clock, source, onChange),

    audioSession,
    systemVolume,
    microphone: createMicrophone(audioSession),
    keys: createKeys({ clock, audioSession, systemVolume }),
    openGunSpeaker: (name) => openGunSpeaker({ clock, audioSession }, name),
    playBriefly: (name, options) => playBriefly({ clock, audioSession }, name, options),

    encodePng,
    decodeScan,
    makeThumbnail,
    openStudio,

    addToLibrary,
    mayAddToLibrary,
    pickFile,
    shareFile,
    shareText,
  };
}
