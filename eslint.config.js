const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier");
const { defineConfig } = require("eslint/config");
const globals = require("globals");
const typescript = require("typescript-eslint");

const TESTS = ["**/*.test.{ts,tsx}", "e2e/**", "__mocks__/**", "testing/**/*.js"];

// What each folder may import from the others.
const LAYERS = {
  models: [],
  engine: ["models"],
  utils: ["models"],
  transfer: ["models", "utils"],
  storage: ["models"],
  state: ["models", "engine", "utils", "transfer", "storage"],
  components: ["models", "utils"],
  views: ["models", "engine", "utils", "transfer", "state", "components"],
};
const PURE = ["models", "engine", "utils", "transfer"];

function importRules(folder) {
  const forbidden = [...Object.keys(LAYERS), "App", "tools", "testing"].filter(
    (other) => other !== folder && !LAYERS[folder].includes(other),
  );
  const patterns = [
    ...forbidden.map((other) => ({
      regex: `^(\\.\\./)+${other}(/|$)`,
      message: `${folder}/ may not import ${other}; see docs/architecture.md.`,
      allowTypeImports: folder === "utils" && other === "engine",
    })),
    { regex: "^(\\.\\./)+engine/", message: "Import the engine through its index." },
    { regex: "^lucide-react-native$", message: "Import lucide-react-native/icons/<name>." },
    ...(PURE.includes(folder)
      ? [{ regex: "^@?(react|expo)", message: `${folder}/ is plain TypeScript.` }]
      : []),
  ];
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-restricted-imports": ["error", { patterns }],
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket", "setImmediate"],
    },
  };
}

module.exports = defineConfig([
  { ignores: ["dist", ".expo", "ios", "android", "test-results"] },
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  { files: ["*.js", "tools/**"], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  ...Object.keys(LAYERS).map(importRules),
  prettier,
]);
