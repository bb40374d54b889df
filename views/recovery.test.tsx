// Damage, failures and undo through the real screens.
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { disk } from "expo-sqlite";
import { Provider } from "react-redux";
import App from "../App";
import { Screen } from "../components/Page";
import { sampleProfiles } from "../models/samples";
import { settingsChanged } from "../state/events";
import { undoable } from "../state/notice";
import { gone, see, tab, tap, type } from "../testing/screens";
import { launch } from "../testing/store";
import * as statLines from "../utils/statLines";
import { NoticeHost } from "./NoticeBanner";

async function deleteAll() {
  await tap("Delete all data");
  await tap("Delete everything");
  await see("No attackers yet");
}

function crash() {
  jest.spyOn(console, "error").mockImplementation(() => {});
  return jest.spyOn(statLines, "profileLine").mockImplementation(() => {
    throw new Error("a fault");
  });
}

afterEach(() => jest.restoreAllMocks());

test("a damaged profile is named in Settings and can be discarded", async () => {
  await launch(sampleProfiles());
  disk.database.exec(
    "UPDATE profiles SET body = substr(body, 1, 120) WHERE kind = 'defender' AND body LIKE '%Horde%'",
  );
  render(<App />);
  await tap(/Set aside as damaged: Horde/);
  await tab("Settings");
  await see("Horde");
  await tap("Discard 1 damaged profile");
  await tap(/^Discard$/);
  await gone(() => screen.queryByText("Set aside"));
  expect(disk.database.exec("SELECT count(*) FROM profiles")[0].values).toEqual([[33]]);
});

test("data that won't open can be exported, with progress, and deleted", async () => {
  await launch(sampleProfiles());
  disk.database.exec("PRAGMA user_version = 99");
  let closeShareSheet;
  shareAsync.mockImplementationOnce(() => new Promise((resolve) => (closeShareSheet = resolve)));
  render(<App />);
  await tap("Export profiles");
  await see("Exporting 100%");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await act(async () => closeShareSheet());
  await deleteAll();
});

test("the crash screen can reset the settings and keep the profiles", async () => {
  (await launch(sampleProfiles())).dispatch(settingsChanged({ defaultIterations: 2_000 }));
  const fault = crash();
  render(<App />);
  await tap("Reset game and settings");
  fault.mockRestore();
  await tap(/^Reset$/);
  await see("Armoured infantry");
  expect((await launch()).getState().settings.defaultIterations).toBe(10_000);
});

test("the crash screen can delete all data", async () => {
  await launch(sampleProfiles());
  crash();
  render(<App />);
  await deleteAll();
});

test("a search doesn't outlive Delete all data", async () => {
  await launch(sampleProfiles());
  render(<App />);
  await type("Search attackers", "Lancers");
  await tab("Settings");
  await deleteAll();
  await tap("Add sample profiles");
  await see("Armoured infantry");
});

describe("the banner", () => {
  let store;
  const offer = (undo) => act(async () => void store.dispatch(undoable("Removed", undo)));
  beforeEach(async () => {
    store = await launch();
    render(
      <Provider store={store}>
        <NoticeHost>
          <Screen>{null}</Screen>
        </NoticeHost>
      </Provider>,
    );
  });

  test("undoes with an action or a callback, once", async () => {
    await offer(settingsChanged({ tournamentMode: true }));
    await tap("Undo");
    expect(store.getState().settings.tournamentMode).toBe(true);
    const undo = jest.fn();
    await offer(undo);
    await tap("Undo");
    expect(undo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText("Removed")).toBeNull();
  });
});
