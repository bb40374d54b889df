import {
  ability,
  blade,
  gear,
  gun,
  line,
  model,
  readRosterJson,
  roster,
} from "../../testing/rosters";

const VEIL = ability(
  "Veil",
  "Each time an attack targets this model, subtract 1 from the Hit roll.",
);
const FURY = ability("Fury", "Each time this model makes an attack, re-roll a Hit roll of 1.");
const HIDE = ability("Thick hide", "This model has the Feel No Pain 5+ ability.");
const SAVE = ability("Invulnerable Save", "This model has a 4+ invulnerable save.");
const omen = (profile) => ({ ...profile, typeName: "Omens" });

function read(...abilities) {
  const unit = model("Seer", 1, [gear(1, gun("Staff"))], {
    profiles: [line("Seer"), ...abilities],
  });
  const { attackers, defenders, remarks } = readRosterJson(roster([unit]));
  const all = [...attackers[0].abilities, ...defenders[0].abilities];
  const states = Object.fromEntries(all.map(({ name, enabled }) => [name, enabled]));
  return { states, defender: defenders[0], remarks: remarks.map(({ text }) => text) };
}

test.each([
  "At dawn, select one of the abilities in the Omens section. This model has it until dusk.",
  "At dawn, select two **Omens** abilities.",
  "Once a turn, this model can use one of the Omens abilities.",
])("only the options under a heading start off: %s", (text) => {
  const { states, remarks } = read(ability("Augury", text), omen(VEIL), FURY);
  expect(states).toEqual({ Veil: false, Fury: true });
  expect(remarks).toEqual(["Veil is off, as Augury may have to pick it first."]);
});

test("options without a heading could be any ability, and stay out of the stat line", () => {
  const chooser = ability("Augury", "Select up to two of the abilities in the Omens section.");
  const { states, defender } = read(chooser, VEIL, FURY, HIDE, SAVE);
  expect(states).toEqual({ Veil: false, Fury: false, "Thick hide": false });
  expect(defender).toMatchObject({ invuln: 4, fnp: null });
});

test("options that are picked by name start off", () => {
  const { states, defender } = read(ability("Augury", "Choose Veil or Fury."), VEIL, FURY, HIDE);
  expect(states).toEqual({ Veil: false, Fury: false });
  expect(defender.fnp).toBe(5);
});

test.each([
  "Select one of the following abilities: Fights First; Deep Strike.",
  "Select one model from your army with this ability.",
  "Select one enemy unit. It loses the Lone Operative ability.",
  "Select one friendly unit to gain the Deep Strike ability.",
])("another kind of choice leaves the rest on: %s", (text) => {
  expect(read(ability("Augury", text), VEIL, FURY).states).toEqual({ Veil: true, Fury: true });
});

test("a leader's melee ability names only its melee weapons", () => {
  const rage = ability(
    "Rage",
    "Melee weapons equipped by this model have the [LETHAL HITS] ability.",
  );
  const profiles = [line("Seer"), ability("Leader", "It can join Wardens."), rage];
  const unit = model("Seer", 1, [gear(1, gun("Pistol")), gear(1, blade("Sabre"))], { profiles });
  expect(readRosterJson(roster([unit])).attackers[0].abilities).toMatchObject([
    { kind: "melee", weapons: ["Sabre"], enabled: true },
  ]);
});
