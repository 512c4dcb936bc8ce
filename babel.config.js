module.exports = function (api) {
  // NativeWind's JSX runtime only matters where `className` is applied, which Jest does not do.
  const isTest = api.env("test");
  return {
    presets: [
      ["babel-preset-expo", { jsxImportSource: isTest ? "react" : "nativewind", worklets: false, reanimated: false }],
    ],
    // Worklet source reaches Hermes untransformed, and there a closure over a loop's `let` sees only its last value.
    plugins: [["react-native-worklets/plugin", { extraPlugins: ["@babel/plugin-transform-block-scoping"] }]],
  };
};
