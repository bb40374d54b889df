// Result Detail from a given result, as iOS and as Android.
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { Share } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { loneUnit } from "../models/army";
import { followPlanInGame } from "../state/game/taps";
import { createStore } from "../state/store";
import { losing, makeLeader, makePart, makeUnit } from "../testing/army";
import { makeDetail } from "../testing/detail";
import { makeAttacker, makeDefender } from "../testing/profiles";
import { field, see } from "../testing/screens";
import { ResultView } from "./ResultView";
import { RerollPlans } from "./result/RerollPlans";
import { useGameDetail } from "./tournament/useCard";

jest.mock("./tournament/useCard");
jest.mock("../state/game/taps");
jest.mock("./routes", () => ({ useAppNavigation: () => ({}) }));
afterEach(() => jest.restoreAllMocks());

const headings = () => screen.getAllByRole("heading").map(({ props }) => props.children);
const press = (control) => act(async () => fireEvent.press(control));
const side = async (name) => within(await field(`The ${name}’s re-roll`));

async function show(detail) {
  const store = createStore();
  useGameDetail.mockReturnValue(detail);
  render(
    <SafeAreaProvider>
      <Provider store={store}>
        <ResultView route={{ params: {} }} />
      </Provider>
    </SafeAreaProvider>,
  );
  if (detail.outcome.meanDamage > 0) await side("attacker");
  return store;
}

async function shared() {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await press(screen.getByRole("button", { name: "Share result" }));
  return share.mock.calls[0][0].message;
}

const plain = (weapons, defender, situation) =>
  makeDetail(
    [loneUnit(makeAttacker(weapons))],
    { unit: loneUnit(makeDefender(defender)) },
    situation,
  );

const KNIFE = { name: "Knife", kind: "melee" };
const raiders = makeUnit(
  makePart("Raiders", {
    points: 50,
    weapons: [{}, { ...KNIFE, attacks: "3" }, { name: "Flare", enabled: false }],
    attack: {
      abilities: [
        { name: "Fury", effects: { woundMod: 1 }, kind: "melee" },
        {
          name: "Impact",
          effects: { mortalWounds: { dice: 3, on: 4, each: "1" } },
          when: "charged",
        },
        { name: "Scouts" },
      ],
    },
  }),
);
const led = makeUnit(
  makePart("Squad", { points: 100, weapons: [KNIFE] }),
  makeLeader("Captain", { points: 80, weapons: [KNIFE], defence: { minusOneDamage: true } }),
);

test("a plain pair gets the answer, its weapon and the charts, and nothing about armies", async () => {
  await show(plain([{}], { models: 10 }));
  await see("It takes 4 of these to wipe it 80% of the time");
  expect(headings()).toEqual([
    "Result",
    "Weapon by weapon",
    "Wounds dealt",
    "Models slain",
    "Stage by stage",
    "Command-point re-roll",
  ]);
  expect(await shared()).toBe(
    `Riflemen against Horde
Usually slays 2 to 4 of 10 models; <1% to wipe
On average 3.33 wounds dealt and 3.33 models slain
It takes 4 of these to wipe it 80% of the time. 57% with 3 · 90% with 4

Basic rules · All weapons · Exact odds

Attacker: Riflemen
• 10× Rifle: A 1 · 3+ · S 4 · AP 0 · D 1

Target: Horde
• 10 models · T4 · W1`,
  );
});

test("one model has no chart of models slain, and no bar is called certain", async () => {
  await show(plain([{ attacks: "20" }], { models: 1, woundsPerModel: 4 }));
  expect(headings()).not.toContain("Models slain");
  await see("Exactly 4: >99%");
});

test("with no weapon in the phase there are no charts and no advice", async () => {
  await show(plain([{}], {}, { phase: "melee" }));
  await see("No weapon attacks in melee");
  await see("Not in this phase: Rifle");
  expect(headings()).toEqual(["Result", "Weapon by weapon"]);
});

test("a fight with a led squad names its losses, its reply and all that is left out", async () => {
  const target = { unit: led, overlay: losing(led, [2], [1]) };
  await show(
    makeDetail([raiders], target, { phase: "stronger", ruleset: "eleventh", grenade: true }),
  );
  await see("11th edition rules · Melee, its best phase · Explosives");
  await see("+1 to wound: from Fury");
  await see("Captain: -1 Damage");
  await see(/^Survivors fight back/);
  const [answer, rules, attacker, defender, leftOut] = (await shared()).split("\n\n");
  // Fifteen blows each wound four times in nine, and the captain falls to the sixth.
  expect(answer).toContain("• Captain: 72% to be slain");
  expect(answer).toContain("• Squad: 3.0 of 3 slain · 99% to wipe");
  expect(rules).toBe("11th edition rules · Melee, its best phase · Explosives · Exact odds");
  expect(attacker).toContain("• Switched on: Fury (+1 to wound · melee)");
  expect(attacker).toContain("• Explosives: not in this phase\n• Impact: not set off");
  expect(defender).toBe(`Target: Squad + Captain (180 pts)
• Squad: 3 of 5 models · T4 · W1
• Captain: 1 model · T4 · W4 · 1 wound lost
• Keywords: Character
• Toughness 4, from Squad · Hit first: Squad`);
  expect(leftOut).toBe(`Not counted
• A leader’s own defence does not cover its squad. Captain: -1 Damage
• Switched off. Raiders: Flare
• Kept as text, with no effects. Raiders: Scouts`);
});

test("the fight back is that of the survivors", async () => {
  // Three knives each slay one time in three. The lone guard lives 8 times in 27.
  const duellists = makeUnit(makePart("Duellists", { models: 3, weapons: [KNIFE] }));
  const guard = makeUnit(makePart("Guard", { models: 1, weapons: [{ ...KNIFE, attacks: "9" }] }));
  await show(makeDetail([duellists], { unit: guard }, { phase: "melee" }));
  // Nine blows against three models slay 2.45 on average, and all three 62.3% of the time.
  await see("Survivors fight back: 0.7 wounds, 0.7 slain, 18% to wipe the attacker");
});

test("shooting has no fight back", async () => {
  await show(makeDetail([raiders], { unit: led }, { phase: "shooting" }));
  expect(screen.queryByText(/fight back/)).toBeNull();
});

test("several attackers are numbered, with a line for each source of mortal wounds", async () => {
  const situation = { grenade: true, tankShock: true, charged: true, phase: "melee" };
  await show(makeDetail([raiders, led], { unit: loneUnit(makeDefender()) }, situation));
  await see(/^In order: each attacks what the earlier ones left/);
  const text = await shared();
  expect(text).toContain("• Grenade: 6.00 mortal wounds");
  expect(text).toContain("• Tank Shock: 2.67 mortal wounds");
  expect(text).toContain("• Impact: 1.50 mortal wounds");
  expect(text).toContain("1. Raiders (50 pts): 12.50 wounds");
  expect(text).toContain("2. Squad + Captain (180 pts): 6.33 wounds");
  await see("2.67 mortal wounds");
  await press(screen.getByRole("button", { name: /^1\. Raiders/ }));
  await see("5× Knife");
});

test("one tap applies a plan", async () => {
  const target = { unit: loneUnit(makeDefender()) };
  const detail = makeDetail([raiders, led], target, { phase: "melee" });
  const [first] = detail.attackers;
  followPlanInGame.mockReturnValue(() => {});
  await show(detail);
  const plans = await side("attacker");
  await press(plans.getByRole("switch", { name: "1. Raiders" }));
  await press(plans.getByRole("checkbox", { name: /^Knife: a wound roll/ }));
  expect(followPlanInGame.mock.calls).toEqual([
    [first.id, { cpAttackReroll: { roll: "wound", weaponId: first.weapons[1].id } }],
  ]);
});

test("plans that can't be applied are no controls", async () => {
  render(<RerollPlans attack={plain([{}], { save: 4 })} />);
  await see("First failed save");
  expect(screen.queryAllByRole("checkbox")).toEqual([]);
});

test("a share sheet that fails says so", async () => {
  const store = await show(plain([{}], {}));
  jest.spyOn(Share, "share").mockRejectedValue(new Error("no activity"));
  await press(screen.getByRole("button", { name: "Share result" }));
  expect(store.getState().notice.text).toBe("It could not be shared (no activity)");
});
