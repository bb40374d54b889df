// Stand-ins for what the state reads and writes, fresh for each test.
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
jest.mock("expo-file-system", () => require("./fileSystem"));

beforeEach(async () => {
  jest.clearAllMocks();
  require("./fileSystem").files.clear();
  await require("expo-sqlite").disk.wipe();
});
