const modules = "<rootDir>/node_modules";
const untranspiled = "immer|@exodus/bytes|@gorhom|@reduxjs/toolkit|react-redux|@shopify/flash-list";

const CONSOLE = "<rootDir>/testing/consoleSetup.js";
const STORAGE = "<rootDir>/testing/storageSetup.js";
const SCRIPTS = "\\.[jt]sx?$";

function onPhone(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const caller = { ...transform[SCRIPTS][1].caller, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/**/*.phone.test.ts"],
    // Components are tested as they ship, after React Compiler.
    transform: { [SCRIPTS]: ["babel-jest", { caller }] },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [STORAGE, "<rootDir>/testing/phoneSetup.js"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${untranspiled}|`),
    ),
    moduleNameMapper: {
      "^lucide-react-native/icons/(.*)$": `${modules}/lucide-react-native/dist/cjs/icons/$1.js`,
      // Load worklet libraries from src, as Metro does: their CommonJS builds workletize wrongly.
      "^(@gorhom/bottom-sheet|react-native-(?:reorderable-list|gesture-handler))$": `${modules}/$1/src`,
    },
  };
}

const LOGIC = {
  testPathIgnorePatterns: ["\\.phone\\.test"],
  transformIgnorePatterns: ["/node_modules/(?!@exodus/bytes/)"],
  // Looking these up through Jest's sandbox makes the dice-heavy tests several times slower.
  sandboxInjectedGlobals: [
    "Math",
    "Object",
    "Array",
    "Number",
    "String",
    "JSON",
    "Infinity",
    "Map",
    "Set",
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...LOGIC,
      displayName: "logic",
      testMatch: ["<rootDir>/{engine,models,tools,transfer,utils}/**/*.test.ts"],
      setupFilesAfterEnv: [CONSOLE],
    },
    {
      ...LOGIC,
      displayName: "state",
      testMatch: ["<rootDir>/{analysis,state,storage}/**/*.test.ts"],
      setupFilesAfterEnv: [CONSOLE, STORAGE],
      moduleNameMapper: { "^react-native$": "<rootDir>/testing/platform.js" },
    },
    onPhone("ios"),
    onPhone("android"),
  ],
};
