// Armies through the real screens, as iOS and as Android.
import { render, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import App from "../../App";
import { sampleProfiles } from "../../models/samples";
import { see, tap, type } from "../../testing/screens";
import { launch } from "../../testing/store";

const saved = async () => {
  const { attackers, defenders } = (await launch()).getState().library;
  return [...attackers, ...defenders];
};
const champions = async () => (await saved()).filter(({ name }) => name === "Champion");

beforeEach(async () => {
  await launch(sampleProfiles());
  render(<App />);
  await type("Search attackers", "champion");
});

test("an army is exported and renamed from its heading", async () => {
  await see("Leads Veteran gunners");
  await tap("Options for Frontier Company");
  await tap("Export army");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await type("Army name", " ashen host");
  await tap("Rename");
  await see("Another army has this name");
  await type("Army name", " Border Watch ");
  await tap("Rename");
  expect(new Set((await saved()).map(({ army }) => army))).toEqual(
    new Set(["Ashen Host", "Border Watch"]),
  );
});

test("a leader is detached and put back, and one role outlives the other", async () => {
  await tap(/^Champion/);
  await tap(/Change or detach/);
  await tap("Detach from Veteran gunners");
  await see("Leads…");
  await tap("Undo");
  await see("Change or detach");
  await tap("Fire discipline", "switch");
  await see("Off");
  await tap("Delete");
  await see(/The defender of this name stays/);
  await tap("Delete attacker");
  expect(await champions()).toMatchObject([{ save: expect.any(Number), leads: "Veteran gunners" }]);
});

test("a search does not hide the profile that is created next", async () => {
  await tap("New attacker");
  await type("Name", "Archers");
  await tap(/^Army/);
  await tap("Ashen Host", "switch");
  await tap("Save");
  expect(await see("Archers")).toBeVisible();
});

test("a fold is stored, gives way to a search, and opens for what is saved", async () => {
  const heading = /^Ashen Host/;
  const folds = async () => (await launch()).getState().settings.foldedArmies;
  await type("Search attackers", "");
  await tap(heading);
  expect(screen.getByRole("button", { name: heading })).toBeCollapsed();
  expect(screen.queryByText("Heavy tank")).toBeNull();
  expect(await folds()).toEqual(["ashen host"]);
  await type("Search attackers", "heavy tank");
  await see("Heavy tank");
  await tap("New attacker");
  await type("Name", "Archers");
  await tap(/^Army/);
  await tap("Ashen Host", "switch");
  await tap("Save");
  expect(await see("Archers")).toBeVisible();
  expect(await folds()).toEqual([]);
});
