// Army rules through the real screens, as iOS and as Android.
import { render, screen, waitFor } from "@testing-library/react-native";
import App from "../../App";
import { sampleProfiles } from "../../models/samples";
import { find, gone, see, tap, type } from "../../testing/screens";
import { launch } from "../../testing/store";

const library = async () => (await launch()).getState().library;
const rules = async () => (await library()).armyRecords.flatMap((record) => record.rules);

async function save() {
  await tap("Save");
  await gone(() => screen.queryByRole("button", { name: "Save" }));
}

beforeEach(async () => {
  await launch(sampleProfiles());
  render(<App />);
  await type("Search attackers", "champion");
  await tap("Options for Frontier Company");
  await tap("Army rules");
  await tap("Add a rule or stratagem");
  await type("Rule name", "Stand fast");
});

test("a rule is typed once, sorted by role, changed, deleted and brought back", async () => {
  await type("What it does", "Lethal Hits, Feel No Pain 5+");
  await type("Which units", "CHARACTER");
  await see(/^1 of \d+ units: Veteran gunners \+ Champion$/);
  await save();
  const off = { name: "Stand fast", enabled: false, switch: "unit", fact: null };
  expect(await rules()).toMatchObject([
    {
      units: ["CHARACTER"],
      attacker: [{ ...off, effects: { lethalHits: true } }],
      defender: [{ ...off, effects: { fnp: 5 } }],
    },
  ]);

  await tap(/^Stand fast/);
  await type("What it does", "Lethal Hits, Feel No Pain 6+");
  await save();
  await tap(/^Stand fast/);
  await tap("Defending: Feel No Pain 6+");
  await tap("For the whole army", "switch");
  await type("What it does", "Sustained Hits 1");
  await find("button", "Take the effects from the text");
  await save();
  const changed = await rules();
  expect(changed).toMatchObject([
    {
      attacker: [{ switch: "army", effects: { lethalHits: true } }],
      defender: [{ switch: "army" }],
    },
  ]);

  await tap("Delete Stand fast");
  await see("No army rules yet");
  await tap("Undo");
  await see("One switch for the army");
  expect(await rules()).toEqual(changed);

  await tap("Add a rule or stratagem");
  await type("Rule name", "stand fast");
  await tap("Save");
  await see("Another rule has this name");
});

test("a gift is named as not counted, follows its bearer's name, and goes with it", async () => {
  await type("What it does", "Sing a song.");
  await see(/^No effect was understood/);
  await tap(/^Given by/);
  await tap("Champion", "switch");
  await save();
  await tap("Back");
  await tap(/^Champion/);
  await see(/^Not counted\s+From Champion$/);
  await tap("Edit");
  await type("Name", "Warden");
  await save();
  await see(/From Warden$/);
  await tap("Delete");
  await see(/The army rules that it gives go with the unit/);
  await tap("Delete both");
  await waitFor(async () =>
    expect(JSON.stringify(await library())).not.toMatch(/Warden|Stand fast/),
  );
});
