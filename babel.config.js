module.exports = function (api) {
  // NativeWind's JSX runtime only matters where `className` is applied, which Jest does not do.
  const jsxImportSource = api.env("test") ? "react" : "nativewind";
  // Worklet source reaches Hermes untransformed, and there a closure over a loop's `let` sees only its last value.
  const workletOptions = { extraPlugins: ["@babel/plugin-transform-block-scoping"] };
  // The plugin appends to this option for every file. Hidden, it stays out of Jest's cache key, which would never match.
  Object.defineProperty(workletOptions, "importForwarding", { writable: true });
  return {
    presets: [["babel-preset-expo", { jsxImportSource, worklets: false, reanimated: false }]],
    plugins: [["react-native-worklets/plugin", workletOptions]],
  };
};
