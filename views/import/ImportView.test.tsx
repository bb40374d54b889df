// Roster import through the real screens, as iOS and as Android.
import { render, screen } from "@testing-library/react-native";
import App from "../../App";
import { offerFile } from "../../testing/fileSystem";
import { rosterFile } from "../../testing/rosterFile";
import { find, see, tap, type } from "../../testing/screens";
import { launch } from "../../testing/store";

const offer = (...list) => offerFile(rosterFile(...list).buffer);
const stored = async () => (await launch()).getState();

test("a roster, an opponent's of the same title, and then an update", async () => {
  render(<App />);
  offer("New Roster", ["Wardens", { name: "Marshal", leads: "Wardens" }, "Scouts"], 11);
  await tap("Import");
  await see(/Leads Wardens/);
  expect(await find("checkbox", /Use 11th-edition rules/)).toBeChecked();
  await tap("Confirm import");
  await see("Added New Roster: 3 units");

  offer("New Roster", ["Wardens", "Brutes"]);
  await tap("Next roster");
  expect(await find("checkbox", /Add as a new army/)).toBeChecked();
  await type("Army name", "new roster");
  await see(/^You have an army of this name/);
  expect(await find("button", "Confirm import")).toBeDisabled();
  await type("Army name", "Rival");
  await tap("Confirm import");
  await see("Added Rival: 2 units");

  offer("New Roster", [{ name: "Wardens", points: 120 }, "Marshal"]);
  await tap("Next roster");
  await tap(/Update New Roster/, "checkbox");
  await see("Not in the list, and will be deleted: Scouts");
  await tap("Confirm import");
  await see("Updated New Roster: 1 changed, 1 gone");

  const { library, settings } = await stored();
  expect(settings.ruleset).toBe("tenth");
  expect(library.attackers.map((p) => [p.army, p.name, p.points, p.leads]).sort()).toEqual([
    ["New Roster", "Marshal", 100, "Wardens"],
    ["New Roster", "Wardens", 120, null],
    ["Rival", "Brutes", 100, null],
    ["Rival", "Wardens", 100, null],
  ]);
});

test("unticked, the rule set stays", async () => {
  render(<App />);
  offer("Patrol", ["Wardens"], 11);
  await tap("Import");
  await tap(/Use 11th-edition rules/, "checkbox");
  await tap("Confirm import");
  await see("Added Patrol: 1 unit");
  expect((await stored()).settings.ruleset).toBe("classic");
});

test("a 10th-edition roster brings its rules, and Undo takes back an update's", async () => {
  render(<App />);
  offer("Patrol", ["Wardens"]);
  await tap("Import");
  expect(await find("checkbox", /Use 10th-edition rules/)).toBeChecked();
  await tap("Confirm import");
  await see("Added Patrol: 1 unit");

  offer("Patrol", [{ name: "Wardens", points: 120 }], 11);
  await tap("Next roster");
  expect(await find("checkbox", /Use 11th-edition rules/)).toBeChecked();
  await tap("Confirm import");
  await see("Updated Patrol: 1 changed");
  await tap("Undo");
  await see("Import undone");
  expect(screen.queryByText(/^Updated/)).toBeNull();
  expect((await stored()).settings).toMatchObject({ ruleset: "tenth", rulesetChosen: false });
});
