const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// A shutter remote counts as a keyboard with arrow keys, or as a touchscreen. A phone at a border meet changes network.
const CHANGES = ["navigation", "touchscreen", "mcc", "mnc"];

/** Android recreates an activity at each change of configuration that it does not list, which would end a recording. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
    const changes = new Set([...activity["android:configChanges"].split("|"), ...CHANGES]);
    activity["android:configChanges"] = [...changes].join("|");
    return manifest;
  });
