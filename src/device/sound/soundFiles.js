// Made by scripts/assets/sounds.mjs.
export const soundFiles = {
  pistol: require("../../../assets/sounds/pistol.wav"),
  tone: require("../../../assets/sounds/tone.wav"),
  horn: require("../../../assets/sounds/horn.wav"),
  marks: require("../../../assets/sounds/marks.wav"),
  set: require("../../../assets/sounds/set.wav"),
  silence: require("../../../assets/sounds/silence.wav"),
};
