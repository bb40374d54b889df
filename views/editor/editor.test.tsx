// The editors through the real screens, as iOS and as Android.
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import App from "../../App";
import { SheetHost } from "../../components/Sheet";
import { rulesFrom, titleOf } from "../../models/activeRules";
import { attackerSchema, defenderSchema } from "../../models/profile";
import { keysOn } from "../../models/rules";
import { duplicateProfile, saveProfile } from "../../state/profiles";
import { gone, see, tap, type } from "../../testing/screens";
import { launch } from "../../testing/store";
import { AttackerEditorView } from "./AttackerEditorView";
import { attackerValues, defenderValues, toSchemaInput } from "./formValues";
import { readTyped } from "./rules/readTyped";
import { offeredValues } from "./rules/ruleEdits";

const stored = async () => (await launch()).getState().library;

const STATS = { attacks: "1", skill: 3, strength: 4, ap: 0, damage: "1" };
const BODY = { name: "Squad", army: "North", models: 5, toughness: 4 };
const SAVES = { save: 3, woundsPerModel: 2 };
const FOCUS = {
  name: "Focus",
  effects: { hitMod: 1, mortalWounds: { dice: 3, on: 4, each: "D3" } },
  enabled: false,
  kind: "ranged",
  weapons: ["Rifle", "Lost gun"],
  against: "non-FLY",
  when: "stationary",
  text: "Takes aim.",
};
const attacker = (fields) =>
  attackerSchema.parse({
    ...BODY,
    damagedAt: 4,
    abilities: [FOCUS],
    weapons: [
      { name: "Rifle", ...STATS, choice: "Gun", against: "VEHICLE", rules: { melta: 2 } },
      { name: "Blade", ...STATS, choice: "Gun", kind: "melee", count: 2, enabled: false },
    ],
    ...fields,
  });
const defender = (fields) =>
  defenderSchema.parse({
    ...BODY,
    ...SAVES,
    halfDamage: true,
    abilities: [FOCUS],
    groups: [{ name: "Chief", models: 1, toughness: 5, ...SAVES, character: true }],
    ...fields,
  });

async function editSquad() {
  await launch({ attackers: [attacker()], defenders: [defender()] });
  render(<App />);
  await tap(/^Squad/);
  await tap("Edit");
}

afterEach(() => jest.restoreAllMocks());

test("every stored field survives the form", async () => {
  await launch({ attackers: [attacker({ leads: "Host" })], defenders: [defender()] });
  const { attackers, defenders } = await stored();
  expect(attackerSchema.parse(toSchemaInput(attackerValues(attackers[0])))).toEqual(attackers[0]);
  expect(defenderSchema.parse(toSchemaInput(defenderValues(defenders[0])))).toEqual(defenders[0]);
});

test.each(["weapon", "effect", "defender"])("%s rules can be typed as they read", (holder) => {
  for (const rule of keysOn(holder).flatMap(offeredValues)) {
    expect(readTyped(titleOf(rule), holder)).toMatchObject({ rules: [rule], report: "" });
  }
});

test("Next moves along a weapon's row", async () => {
  render(<App />);
  await tap("Create");
  const focused = [];
  jest.spyOn(TextInput.prototype, "focus").mockImplementation(function () {
    focused.push(this.props["aria-label"]);
  });
  const row = ["Points", "Weapon name", "How many", "Attacks", "Skill", "Strength", "AP", "Damage"];
  for (const label of row.slice(0, -1)) fireEvent(screen.getByLabelText(label), "submitEditing");
  await waitFor(() => expect(focused).toEqual(row.slice(1)));
});

test("Back asks on an edited form, but not once the old value is back", async () => {
  await editSquad();
  await type("Models", "6");
  await tap("Back");
  await tap("Keep editing");
  expect(screen.getByLabelText("Models").props.value).toBe("6");
  await type("Models", "5");
  await tap("Back");
  await gone(() => screen.queryByText("Edit attacker"));
});

test("an edit moves both roles, and an ability follows its weapon's new name", async () => {
  await editSquad();
  await type("Name", "Guard");
  await tap(/^Rifle/);
  await type("Weapon name", "Long rifle");
  await tap("More");
  await tap("or Blade", "switch");
  await tap(/^Army/);
  await type("Army name", "South");
  await tap(/^Focus/);
  await tap("Always", "switch");
  await tap("after a charge", "switch");
  await tap("Save");
  await gone(() => screen.queryByText("Edit attacker"));
  const { attackers, defenders } = await stored();
  expect(defenders).toMatchObject([{ name: "Guard", army: "South" }]);
  expect(attackers[0]).toMatchObject({
    damagedAt: 4,
    weapons: [{ choice: null, against: "VEHICLE" }, { choice: null }],
    abilities: [{ ...FOCUS, enabled: true, when: "charged", weapons: ["Long rifle", "Lost gun"] }],
  });
});

test("an ability keeps its fact and its pick when its switch changes hands", async () => {
  const option = { name: "Stance", effects: { hitMod: 1 }, enabled: false, pick: "Stance" };
  const abilities = ["Fury", "Guard"].map((fact) => ({ ...option, fact }));
  await editAlone({ abilities });
  await tap(/^Off · Fury/);
  await tap("For the whole army", "switch");
  await tap("Save");
  await gone(() => screen.queryByText("Edit attacker"));
  expect((await stored()).attackers[0].abilities).toMatchObject([
    { ...abilities[0], switch: "army" },
    { ...abilities[1], switch: "unit" },
  ]);
});

test("a unit without an army is not asked whose switch an ability is", async () => {
  await editAlone({ army: null });
  await tap("Add ability");
  await see("Starts on");
  expect(screen.queryByText("Switched on")).toBeNull();
});

test("a new unit goes on to its defence, with a stat line and an ability", async () => {
  render(<App />);
  await tap("Create");
  await type("Name", "Guard");
  await type("Toughness", "6");
  await tap("Save and add its defence");
  await see("New defender");
  await tap("Add stat line");
  await type("Model name", "Chief");
  for (const save of screen.getAllByLabelText("Armour save")) fireEvent.changeText(save, "");
  await tap("Character", "switch");
  await tap("Add ability");
  await tap("Add effect");
  await tap("Feel No Pain…");
  await tap("Feel No Pain 5+");
  await tap("Save");
  await see("2 models · 1 weapon");
  expect((await stored()).defenders).toMatchObject([
    {
      name: "Guard",
      save: 7,
      groups: [{ name: "Chief", toughness: 6, save: 7, character: true }],
      abilities: [{ effects: { fnp: 5 } }],
    },
  ]);
});

test("names are unique within an army, and a leader follows a rename", async () => {
  const leader = attacker({ name: "Captain", leads: "Squad" });
  const store = await launch({ attackers: [attacker(), leader], defenders: [] });
  const named = (name) => store.getState().library.attackers.find((each) => each.name === name);
  expect(await store.dispatch(saveProfile(attacker({ name: "squad" })))).toBeNull();
  await store.dispatch(saveProfile(attacker({ name: "Guard" }), named("Squad").id));
  expect(named("Captain").leads).toBe("Guard");
  expect(
    await store.dispatch(saveProfile(attacker({ name: "Guard", army: "South" }))),
  ).not.toBeNull();
  await store.dispatch(duplicateProfile(named("Captain")));
  expect(named("Captain (2)")).toMatchObject({ army: "North", leads: null });
});

test("opened on an ability, it asks for its effects, and the first one switches it on", async () => {
  const abilities = [FOCUS, { name: "Fury", enabled: false, text: "Hits harder." }];
  const store = await launch({ attackers: [attacker({ abilities })], defenders: [] });
  const [{ id }] = store.getState().library.attackers;
  const Stack = createNativeStackNavigator();
  const routes = [{ name: "Home" }, { name: "AttackerEditor", params: { id, ability: 1 } }];
  render(
    <Provider store={store}>
      <SafeAreaProvider>
        <NavigationContainer initialState={{ routes }}>
          <SheetHost>
            <Stack.Navigator>
              <Stack.Screen name="Home">{() => null}</Stack.Screen>
              <Stack.Screen name="AttackerEditor" component={AttackerEditorView} />
            </Stack.Navigator>
          </SheetHost>
        </NavigationContainer>
      </SafeAreaProvider>
    </Provider>,
  );
  await tap("Lethal Hits");
  await tap("Save");
  await waitFor(() =>
    expect(store.getState().library.attackers[0].abilities).toMatchObject([
      FOCUS,
      { enabled: true, effects: { lethalHits: true } },
    ]),
  );
});

test.each([
  ["re-roll wound rolls of 1", { rerollWounds: "ones" }, {}],
  ["Lethal Hits, re-roll wound rolls of 1", { lethalHits: true, rerollWounds: "ones" }, {}],
  ["subtract 1 from the hit roll", { hitMod: -1 }, {}],
  ["4+ invulnerable save", { invuln: 4 }, {}],
  ["Twin-linked, Worse enemy AP", { rerollWounds: "failed", apMod: -1 }, {}],
  [
    "Each time this model makes a melee attack, add 1 to the Wound roll.",
    { woundMod: 1 },
    { kind: "melee" },
  ],
])("Add effect reads %s", (text, effects, terms) => {
  const read = readTyped(text, "effect", true);
  expect(rulesFrom(read.rules)).toEqual(effects);
  expect(read).toMatchObject({ report: "", terms: { enabled: true, kind: null, ...terms } });
});

async function editAlone(fields, defenders = []) {
  await launch({ attackers: [attacker({ abilities: [], ...fields })], defenders });
  render(<App />);
  await tap(/^Squad/);
  await tap("Edit");
}

test("Feel No Pain on a unit with no defence yet opens it, and is saved there", async () => {
  await editAlone();
  await tap("Add ability");
  await tap("Add effect");
  await tap("Feel No Pain…");
  await tap("Feel No Pain 5+");
  await tap("Save");
  await see("New defender");
  await tap("Back");
  await tap("Keep editing");
  await tap("Save");
  await gone(() => screen.queryByText("New defender"));
  expect(await stored()).toMatchObject({
    attackers: [{ abilities: [] }],
    defenders: [{ name: "Squad", models: 5, abilities: [{ effects: { fnp: 5 } }] }],
  });
});

test("weapon counts follow Models, and nothing points at a removed weapon", async () => {
  const weapons = [
    { name: "Rifle", ...STATS, count: 10, choice: "Gun" },
    { name: "Blade", ...STATS, kind: "melee", choice: "Gun" },
  ];
  const aimed = (name, ...only) => ({ name, effects: { hitMod: 1 }, weapons: only });
  await editAlone({
    models: 10,
    weapons,
    abilities: [aimed("Duel", "Blade"), aimed("Drill", "Blade", "Rifle")],
  });
  await type("Models", "1");
  await type("Models", "5");
  await tap(/^Blade/);
  await tap("Remove");
  await tap("Save");
  await gone(() => screen.queryByText("Edit attacker"));
  expect((await stored()).attackers[0]).toMatchObject({
    weapons: [{ count: 5, choice: null }],
    abilities: [
      { enabled: false, weapons: [] },
      { enabled: true, weapons: ["Rifle"] },
    ],
  });
});

test("the form names a clash in the other role, and a keyword that no profile has", async () => {
  await editAlone({}, [defender(), defender({ name: "Wall", keywords: ["Vehicle"] })]);
  await tap(/^Rifle/);
  await tap("More");
  await type("Only against", "VEHICLES");
  await see("No profile has the keyword VEHICLES. Did you mean VEHICLE?");
  await type("Name", "wall");
  await tap("Save");
  await see("Another defender has this name, and this unit is a defender too");
});
