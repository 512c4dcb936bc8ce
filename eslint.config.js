const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

// Each folder imports only from those after it.
const LAYERS = [
  "screens",
  "components",
  "state",
  "device",
  "capture",
  "sync",
  "media",
  "meet",
  "scan",
  "timing",
  "utils",
];
const ENGINE = LAYERS.slice(LAYERS.indexOf("device") + 1);

const DEVICE_PACKAGES = [
  "@react-native-async-storage/*",
  "expo-audio",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-keep-awake",
  "expo-media-library",
  "expo-network",
  "expo-sensors",
  "expo-sharing",
  "expo-video",
  "react-native-keyevent",
  "react-native-tcp-socket",
  "react-native-vision-camera*",
  "react-native-volume-manager",
];

const forbid = (group, message) => ({ "no-restricted-imports": ["error", { patterns: [{ group, message }] }] });

module.exports = defineConfig([
  { ignores: ["dist", "ios", "android", ".expo", "test-results"] },
  expo,
  {
    rules: {
      "no-undef": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/named": "error",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        {
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: `./src/${layer}`,
            from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
          })),
        },
      ],
    },
  },
  { files: ["src/**"], rules: { "no-console": "error" } },
  {
    // The app calls no one. A web twin may fetch its own blobs.
    files: ["App.js", "src/**"],
    ignores: ["**/*.web.js"],
    rules: { "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket", "EventSource"] },
  },
  {
    files: ["App.js", "src/{screens,components,state}/**"],
    rules: forbid(DEVICE_PACKAGES, "Reach the device through src/device."),
  },
  {
    files: ENGINE.map((layer) => `src/${layer}/**`),
    rules: {
      ...forbid(["react*", "expo*", "@expo*", "@react*", "@shopify/*"], "This folder must load in plain Node."),
      "import/extensions": ["error", "ignorePackages"],
    },
  },
  { files: ["*.config.js", "{scripts,plugins,e2e,tests}/**"], languageOptions: { globals: globals.node } },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
]);
