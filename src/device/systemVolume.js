// The one owner of the system's media volume. The gun and iOS's keys borrow it, and the user's level comes back after.
import pLimit from "p-limit";
import { Platform } from "react-native";
import { VolumeManager } from "react-native-volume-manager";
import { clamp } from "../utils/clamp.js";

/** iOS's step. At either end of the scale one of the keys would change nothing, and so go unnoticed. */
const KEY_STEP = 1 / 16;
/** Android cuts a level down to a whole step, and a level that it reported may lie a hair below its own. */
const HAIR = Platform.OS === "android" ? 0.001 : 0;

const readLevel = async () => (await VolumeManager.getVolume()).volume;
const writeLevel = (level) => VolumeManager.setVolume(Math.min(level + HAIR, 1), { showUI: false });

export function createSystemVolume() {
  const claims = { loud: 0, keys: 0 };
  /** The user's own level, while it is borrowed. */
  let ownLevel = null;
  const inTurn = pLimit(1);

  /** The level that the volume rests at between key presses. Null while it is unknown, or raised for the gun. */
  const restingLevel = () => (ownLevel === null || claims.loud > 0 ? null : clamp(ownLevel, KEY_STEP, 1 - KEY_STEP));

  async function applyClaims() {
    if (claims.loud + claims.keys > 0) {
      ownLevel ??= await readLevel();
      await writeLevel(restingLevel() ?? 1);
    } else if (ownLevel !== null) {
      await writeLevel(ownLevel);
      ownLevel = null;
      await VolumeManager.showNativeVolumeUI({ enabled: true });
    }
  }

  /** Puts the volume where it should now be. A failure is made up for by the next change. */
  const settleVolume = () => inTurn(applyClaims).catch(() => {});

  function claim(kind) {
    claims[kind] += 1;
    settleVolume();
    return () => {
      claims[kind] -= 1;
      settleVolume();
    };
  }

  /** Raises the volume to its maximum until `restore`. `reached` resolves to the level that it got to, or to null. */
  const raiseVolume = () => ({ restore: claim("loud"), reached: inTurn(readLevel).catch(() => null) });

  /** Keeps the volume off both ends of its scale, and its display hidden, until the returned function is called. */
  const holdVolume = () => claim("keys");

  /** Takes a level that the user chose while it was held, as by plugging in a headset, for their own. */
  function adoptVolume(level) {
    ownLevel = level;
    settleVolume();
  }

  return { restingLevel, settleVolume, raiseVolume, holdVolume, adoptVolume };
}
