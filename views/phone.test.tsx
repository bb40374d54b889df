// The main flows through the real screens, as iOS and as Android.
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { disk } from "expo-sqlite";
import { readFileSync } from "node:fs";
import { AppState, Platform } from "react-native";
import App from "../App";
import { sampleProfiles } from "../models/samples";
import native from "../node_modules/expo-keep-awake/src/ExpoKeepAwake";
import { offerFile } from "../testing/fileSystem";
import { Player } from "../testing/game";
import { backButton, see, tab, tap, type } from "../testing/screens";
import { launch } from "../testing/store";
import * as statLines from "../utils/statLines";

async function startGame() {
  (await Player.start(sampleProfiles())).pick("Tank hunters", "Armoured infantry");
  render(<App />);
  await tap("Tournament Mode", "switch");
}

afterEach(() => jest.restoreAllMocks());

test("create an attacker, with errors inline first", async () => {
  render(<App />);
  await see("No attackers yet");
  await tap("Create");
  await type("Damage", "D7");
  await tap("Save");
  await see("Enter a name");
  await see(/Enter a number or dice/);
  await type("Name", "Riflemen");
  await type("Models", "10");
  await type("Damage", "d6 + 1");
  await tap("Save");
  await see("10 models · 1 weapon");
  expect((await launch()).getState().library.attackers[0].weapons[0].damage).toBe("D6+1");
});

test("import a file, load both sides, run and open the result", async () => {
  render(<App />);
  await tap("Import");
  offerFile(readFileSync("fixtures/import/windows.json"));
  await tap("Choose a file");
  await tap("Confirm import");
  await see("2 added");
  await tap("Done");
  await tap(/Éclaireurs d’élite/);
  await tap("Load as attacker");
  await tab("Defenders");
  await tap(/Battle tank/);
  await tap("Load as defender");
  await tap("Run");
  await tap(/Éclaireurs d’élite against Battle tank/);
  await see(/^Usually deals \d+ to \d+ of 12 wounds/);
  await see("Anti-Vehicle 4+: critical wounds on 4+");
});

// As expo-keep-awake does on Android: the window is flagged only when the first tag is taken.
function androidWindow() {
  const window = { awake: false, tags: new Set() };
  native.activate.mockImplementation((tag) => {
    if (window.tags.size === 0) window.awake = true;
    window.tags.add(tag);
  });
  native.deactivate.mockImplementation((tag) => {
    if (window.tags.delete(tag) && window.tags.size === 0) window.awake = false;
  });
  return window;
}

test("the screen is kept awake again in a window that the system has recreated", async () => {
  const window = androidWindow();
  await startGame();
  window.awake = false;
  await act(async () => {
    for (const [type, listener] of AppState.addEventListener.mock.calls) {
      if (type === "change") listener("active");
    }
  });
  expect(window.awake).toBe(true);
});

test("a screen that can't be kept awake is reported", async () => {
  native.activate.mockRejectedValueOnce(new Error("no activity"));
  await startGame();
  await see(/could not be kept awake.*no activity/);
});

test("the screen is kept awake exactly while Tournament Mode is on", async () => {
  const window = androidWindow();
  await startGame();
  expect(window.awake).toBe(true);
  await type("Target keyword", "VEH");
  await tap("Add VEHICLE");
  await see("Sets off Anti-Vehicle 4+");
  await tap(/to wipe/);
  await see("Weapon by weapon");
  await tap("Back");
  expect(window.awake).toBe(true);
  await tap("Tournament Mode", "switch");
  expect(window.awake).toBe(false);
});

(Platform.OS === "android" ? test : test.skip)(
  "back closes a sheet first, then leaves Tournament Mode",
  async () => {
    const back = backButton();
    await startGame();
    await tap("More modifiers");
    await see("Hit roll");
    expect(screen.queryByRole("switch", { name: "Tournament Mode" })).toBeNull();
    await back();
    await waitFor(() =>
      expect(
        screen.getByRole("switch", {
          name: "Tournament Mode",
          checked: true,
          includeHiddenElements: true,
        }),
      ).toBeTruthy(),
    );
    await back();
    expect(
      screen.getByRole("switch", {
        name: "Tournament Mode",
        checked: false,
        includeHiddenElements: true,
      }),
    ).toBeTruthy();
  },
);

test("a database that fails to open is explained, and can be tried again", async () => {
  await launch(sampleProfiles());
  disk.beforeStatement = () => {
    throw new Error("file is not a database");
  };
  render(<App />);
  await see(/left as it was.*file is not a database/s);
  disk.beforeStatement = () => {};
  await tap("Try again");
  await see("Armoured infantry");
});

test("the crash screen offers export and retry", async () => {
  await launch(sampleProfiles());
  jest.spyOn(console, "error").mockImplementation(() => {});
  const fault = jest.spyOn(statLines, "profileLine").mockImplementation(() => {
    throw new Error("a fault");
  });
  render(<App />);
  await tap("Export profiles");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  fault.mockRestore();
  await tap("Try again");
  await see("Armoured infantry");
});
