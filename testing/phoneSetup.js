require("./consoleSetup");

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("../node_modules/expo-keep-awake/src/ExpoKeepAwake", () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));
// Phones have no Buffer. Seeing Node's, the library would take Expo's TextDecoder for a full one.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual("@exodus/bytes/encoding-lite.js");
  globalThis.Buffer = Buffer;
  return library;
});
// Without sizes FlashList would draw no row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(64),
  };
});
