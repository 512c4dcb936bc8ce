import "@shopify/react-native-skia/jestSetup.js";

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// Skia runs here on its web build, which needs this symbol as it loads; see index.web.js.
Symbol.dispose ??= Symbol("Symbol.dispose");
