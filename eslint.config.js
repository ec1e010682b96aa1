const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];

// Metro does no tree shaking, so importing a package's index bundles all of it.
// Icon imports are not listed, because babel.config.js splits them.
const WHOLE_PACKAGE_IMPORTS = ["date-fns", "date-fns/locale", "@expo-google-fonts/inter"].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: "Import each function or font from its own module.",
  }),
);

const DEV_IMPORTS = {
  regex: "^(\\.{1,2}/)+(dev|e2e)(/|$)",
  message: "Product code must work with dev/ and e2e/ deleted.",
};

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "src/api/generated/",
    "ios/",
    "android/",
    "**/dist/",
    "**/.expo/",
    "playwright-report/",
    "test-results/",
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      // These parse every imported package again, to find errors that tsc already reports.
      "import/export": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "max-lines": ["error", 300],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "src/testing/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { paths: WHOLE_PACKAGE_IMPORTS, patterns: [DEV_IMPORTS] },
      ],
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Hand development behaviour in from the entry point in dev/." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: [
            "BinaryExpression[left.object.name='Platform'][right.value='web']",
            "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          ].join(", "),
          message: "Put browser behaviour in a stand-in under dev/browser/.",
        },
      ],
    },
  },
  {
    // Playwright's fixtures call a parameter named `use`, which is not a React hook.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
