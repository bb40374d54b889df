// Files that another app opens in this one, against stand-ins for what each system does.
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { clearSharedPayloads, getSharedPayloads } from "expo-sharing";
import { disk } from "expo-sqlite";
import { Linking, Platform } from "react-native";
import App from "../App";
import { sampleProfiles } from "../models/samples";
import { files } from "../testing/fileSystem";
import { rosterFile } from "../testing/rosterFile";
import { backButton, field, find, see, tab, tap, type } from "../testing/screens";
import { launch } from "../testing/store";

const IS_IOS = Platform.OS === "ios";
const roster = (title) => rosterFile(title, ["Wardens"]).buffer;
const listeners = new Set();

function put(uri, bytes) {
  files.set(uri, bytes);
  return uri;
}

const viewed = (bytes) =>
  put(
    IS_IOS ? "file:///private/var/app/Documents/Inbox/My%20list.ros" : "content://downloads/7",
    bytes,
  );

function shared(bytes) {
  getSharedPayloads.mockReturnValue([{ value: put("content://chat/8", bytes), shareType: "file" }]);
  clearSharedPayloads.mockImplementation(() => getSharedPayloads.mockReturnValue([]));
  return "app.wargamecalculator://expo-sharing";
}

const arrive = (url) => act(async () => listeners.forEach((listener) => listener({ url })));
const previewOf = (title) =>
  waitFor(() => expect(screen.getByLabelText("Army name").props.value).toBe(title));
const noPreview = () => expect(screen.queryByText("Confirm import")).toBeNull();

async function start(url = null) {
  Linking.getInitialURL.mockResolvedValue(url);
  Linking.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  render(<App />);
  await act(Linking.getInitialURL);
}

describe.each([["opened", viewed], ...(IS_IOS ? [] : [["shared", shared]])])(
  "a file %s",
  (_, hand) => {
    test("starts the app at its preview, once, and only the app's own copy is deleted", async () => {
      await start(hand(roster("Patrol")));
      await tap("Confirm import");
      await see("Added Patrol: 1 unit");
      expect(getDocumentAsync).not.toHaveBeenCalled();
      await tap("Done");
      expect(files.size).toBe(IS_IOS ? 0 : 1);
      await tab("Settings");
      await tap("Delete all data");
      await tap("Delete everything");
      await find("button", "Create");
      noPreview();
      expect(files.size).toBe(IS_IOS ? 0 : 1);
    });

    test("twice from one address shows the second in the place of the first", async () => {
      await start();
      await see("No attackers yet");
      for (const title of ["First", "Second"]) {
        await arrive(hand(roster(title)));
        await previewOf(title);
      }
      await tap("Back");
      await find("button", "Create");
      noPreview();
    });

    test("in Tournament Mode returns to the game", async () => {
      await launch(sampleProfiles());
      await start();
      await tap("Tournament Mode", "switch");
      await arrive(hand(roster("Rival")));
      await tap("Confirm import");
      await tap("Done");
      expect(await find("switch", "Tournament Mode")).toBeChecked();
    });
  },
);

test("an editor and its open sheet wait under the preview, as typed", async () => {
  const back = backButton();
  await start();
  await tap("Create");
  await type("Name", "Guard");
  await tap("Add rule");
  await type("Type or paste rules", "Mel");
  await arrive(viewed(roster("Patrol")));
  await find("button", "Confirm import");
  expect(screen.queryByLabelText("Type or paste rules")).toBeNull();
  await (IS_IOS ? tap("Back") : back());
  expect((await field("Type or paste rules")).props.value).toBe("Mel");
  await tap("Close");
  expect((await field("Name")).props.value).toBe("Guard");
});

test("a question waits under the preview too", async () => {
  await start();
  await tab("Settings");
  await tap("Delete all data");
  await arrive(viewed(roster("Patrol")));
  await previewOf("Patrol");
  expect(screen.queryByText("Delete everything")).toBeNull();
  await tap("Back");
  await see("Delete everything");
});

test("a file waits for a database that will not open at first", async () => {
  await launch();
  disk.beforeStatement = () => {
    throw new Error("database is locked");
  };
  await start(viewed(roster("Patrol")));
  await see(/database is locked/);
  disk.beforeStatement = () => {};
  await tap("Try again");
  await previewOf("Patrol");
});

test.each([
  "file:///private/var/Mobile%20Documents/Documents/Inbox/list.ros",
  "file:///var/app/Documents/SQLite/list.ros",
])("%s is not a copy in the app's inbox, and stays", async (uri) => {
  await start(put(uri, roster("Patrol")));
  await previewOf("Patrol");
  expect(files.has(uri)).toBe(true);
});

test("a file that is too large or gone is refused, and the picker is at hand", async () => {
  await start(viewed(new Uint8Array(10 * 2 ** 20 + 1)));
  await see(/larger than 10 MB/);
  expect(files.size).toBe(IS_IOS ? 0 : 1);
  await arrive("content://downloads/gone");
  await see(/can’t be reached/);
  await find("button", "Choose a file");
});

test("an address that is no file, or a share that was taken before, opens nothing", async () => {
  getSharedPayloads.mockReturnValue([]);
  await start("exp://localhost:8081");
  await see("No attackers yet");
  await arrive("app.wargamecalculator://expo-sharing");
  await find("button", "Create");
  expect(screen.queryByText("Nothing was imported")).toBeNull();
});
