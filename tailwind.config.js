const { colours, radii, sizes } = require("./src/utils/theme.js");

const inPx = (values) => Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));

module.exports = {
  content: ["./App.js", "./src/{screens,components}/**/*.js"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...colours, transparent: "transparent" },
    extend: { borderRadius: inPx(radii), spacing: inPx(sizes) },
  },
};
