// iOS hands an app no volume key. It only reports the new volume, which is then put back.
import { VolumeManager } from "react-native-volume-manager";

export const KEYS = ["volumeUp", "volumeDown"];
export const KEYS_NOTE =
  "The volume buttons of a headset or shutter remote count as the phone's own. iOS does not pass on Play or Enter.";

/** A key moves the volume by a sixteenth, which iOS may round to a twentieth or a tenth. */
const STEP = { min: 0.03, max: 0.11 };
/** A held key repeats sooner than this. */
const REPEAT_MS = 700;
/** For this long after the output or the category has changed, a new volume is that route's own. */
const REROUTING_MS = 500;

export function createKeys({ clock, audioSession, systemVolume }) {
  const { adoptVolume, holdVolume, restingLevel, settleVolume } = systemVolume;
  // It outlasts each `takeKeys`, since a key may still be held when the screen changes.
  let last = { key: null, atMs: -Infinity };

  /** Gives each press of one of `keys` to `onPress(key, atMs)`, until the returned function is called. */
  function takeKeys(keys, onPress) {
    let lastLevel = null;
    let lastRoute = null;
    let reroutedMs = -Infinity;

    /** `route` comes from patches/react-native-volume-manager, which also reports it alone as it changes. */
    function notice({ volume, route }) {
      const atMs = clock.now();
      if (route !== (lastRoute ?? route)) reroutedMs = atMs;
      lastRoute = route;
      if (volume === undefined) return;
      const restLevel = restingLevel();
      const jump = Math.min(Math.abs(volume - restLevel), Math.abs(volume - (lastLevel ?? restLevel)));
      lastLevel = restLevel === null ? null : volume;
      // The app's own changes are reported too: the gun's, and each return to rest.
      if (restLevel === null || Math.abs(volume - restLevel) < STEP.min) return;
      // More than a step is no key either: a Bluetooth output may tell its volume long after it has connected.
      if (atMs - reroutedMs < REROUTING_MS || jump > STEP.max) return adoptVolume(volume);

      settleVolume();
      const key = volume > restLevel ? "volumeUp" : "volumeDown";
      const isRepeat = key === last.key && atMs - last.atMs < REPEAT_MS;
      last = { key, atMs };
      if (!isRepeat && keys.includes(key)) onPress(key, atMs);
    }

    // A call in progress refuses the session, and has the volume keys for itself.
    audioSession.refreshAudioSession().catch(() => {});
    VolumeManager.getVolume().then(
      ({ route }) => (lastRoute ??= route),
      () => {},
    );
    const releaseVolume = holdVolume();
    const subscription = VolumeManager.addVolumeListener(notice);
    return () => {
      subscription.remove();
      releaseVolume();
    };
  }

  return { takeKeys };
}
