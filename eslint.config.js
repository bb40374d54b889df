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
  analysis: ["models", "engine", "utils"],
  transfer: ["models", "utils"],
  storage: ["models"],
  state: ["models", "engine", "utils", "analysis", "transfer", "storage"],
  components: ["models", "utils"],
  views: ["models", "engine", "utils", "analysis", "transfer", "state", "components"],
};
const PURE = ["models", "engine", "utils", "analysis", "transfer"];

// Within these folders, a subfolder may import only those before it, so none make a circle.
const ORDERS = {
  analysis: ["result", "simulate", "game", "plan"],
  views: ["data", "result", "editor", "profiles", "import", "simulate", "tournament"],
};

function importRules(folder, subfolder) {
  const forbidden = [...Object.keys(LAYERS), "App", "tools", "testing"].filter(
    (other) => other !== folder && !LAYERS[folder].includes(other),
  );
  const later = subfolder ? ORDERS[folder].slice(ORDERS[folder].indexOf(subfolder) + 1) : [];
  const patterns = [
    ...forbidden.map((other) => ({
      regex: `^(\\.\\./)+${other}(/|$)`,
      message: `${folder}/ may not import ${other}; see docs/architecture.md.`,
    })),
    ...later.map((other) => ({
      regex: `^(\\.\\./)+${other}/`,
      message: `${folder}/${subfolder} may not import ${other}; see docs/architecture.md.`,
    })),
    { regex: "^(\\.\\./)+engine/", message: "Import the engine through its index." },
    { regex: "^lucide-react-native$", message: "Import lucide-react-native/icons/<name>." },
    ...(PURE.includes(folder)
      ? [{ regex: "^@?(react|expo)", message: `${folder}/ is plain TypeScript.` }]
      : []),
  ];
  return {
    files: [subfolder ? `${folder}/${subfolder}/**` : `${folder}/**`],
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
  ...Object.keys(LAYERS).map((folder) => importRules(folder)),
  ...Object.entries(ORDERS).flatMap(([folder, all]) =>
    all.map((each) => importRules(folder, each)),
  ),
  prettier,
]);
