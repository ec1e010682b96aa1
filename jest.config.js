/** Packages that ship only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "rettime",
  "until-async",
  "@open-draft/deferred-promise",
];

/** @returns {import("jest").Config} */
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // msw intercepts Node's HTTP module, so axios and msw must resolve to their Node builds.
    testEnvironment: "node",
    roots: ["<rootDir>/src"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/testing/mockModules.ts"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!(.*/node_modules/)?(${TRANSFORMED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    clearMocks: true,
  };
}

/** @type {import("jest").Config} */
module.exports = {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 30_000,
};
