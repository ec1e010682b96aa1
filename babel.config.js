module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [
    // Metro does no tree shaking, so each named icon import is rewritten to the icon's own module.
    [
      "transform-imports",
      {
        "iconsax-react-nativejs": {
          transform: "iconsax-react-nativejs/dist/cjs/${member}",
          preventFullImport: true,
        },
      },
    ],
  ],
};
