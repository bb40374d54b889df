// Simulate and each of its sheets through the real screens, as iOS and as Android.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import App from "../../App";
import { settingsChanged } from "../../state/events";
import { configChanged } from "../../state/simulation";
import { makeLeader, makeLibrary, makePart } from "../../testing/army";
import { find, see, tab, tap } from "../../testing/screens";
import { launch } from "../../testing/store";

afterEach(() => jest.restoreAllMocks());

const KNIFE = { name: "Knife", kind: "melee", attacks: "2" };
const attack = { abilities: [{ name: "Fury", enabled: false, effects: { woundMod: 1 } }] };

async function afterRun(...actions) {
  const store = await launch(
    makeLibrary(
      makePart("Squad", { points: 50, weapons: [{}, KNIFE], attack }),
      makeLeader("Captain", { points: 50, weapons: [KNIFE] }),
      makePart("Gunners", { points: 100, attack }),
      makePart("Mob", {
        army: "Blue",
        models: 20,
        points: 200,
        weapons: [KNIFE],
        defence: { save: 4 },
      }),
    ),
  );
  for (const action of actions) store.dispatch(action);
  await launch();
  render(<App />);
  await tab("Simulate");
  await tap("Red as attackers", "switch");
  await tap("Blue as defenders", "switch");
  await tap("Run");
  await find("button", /^Combined against Mob/);
}

test("two armies give verdicts, and a cell its fight back and what is left out", async () => {
  await afterRun();
  for (const [topic, verdict] of [
    [/^Best buys/, "20% ROI by wounds · next Gunners, 8%"],
    [/^Hard targets/, /^Best answers: Squad, .* · it costs 200 pts$/],
    [/^Toughness/, /^[\d,]+ pts of well-suited attacks, for its 200 pts$/],
  ]) {
    await tap(topic);
    await see(verdict);
    await tap("Close");
  }
  await tap(/^Squad \+ Captain against Mob: .*, melee, ★ best against this target$/);
  await see("Basic rules · Melee, its best phase");
  await see(/^Survivors fight back/);
  await see("Squad: Fury");
});

test("an ability for all and a copy without it refresh the results, and are shared with them", async () => {
  await afterRun(configChanged({ sharedPool: false, iterations: 50_000 }));
  await tap(/^More options/);
  await tap("Fury, 2 attackers", "switch");
  await tap("Close");
  await tap("Adjust Gunners");
  await tap("Add a copy");
  await tap(/^Fury/, "checkbox");
  await tap("Done");
  await tap(/^Loadouts: Gunners \(copy\) with No Fury returns 25% less per point than Gunners/);
  await see(/Gunners \(copy\) · 100 pts · No Fury: 8\.3% ROI by wounds/);
  await tap("Close");

  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await tap("Share results");
  expect(share.mock.calls[0][0].message).toBe(`3 attackers against 1 defender

Loadouts
• Gunners (copy) with No Fury returns 25% less per point than Gunners.
  Gunners (copy) · 100 pts · No Fury: 8.3% ROI by wounds
  Gunners · 100 pts: 11.1% ROI by wounds

Weapons of Gunners (copy)
• 5× Rifle: A 1 · 3+ · S 4 · AP 0 · D 1
Weapons of Gunners
• 5× Rifle: A 1 · 3+ · S 4 · AP 0 · D 1

Best buys
• Against Mob, the best buy is Squad + Captain.
  27% ROI by wounds · next Gunners, 11%

Hard targets: Mob is hard for Red: a wipe takes about 1,060 pts, over more than one turn.
• Mob is hard: a wipe takes about 1,060 pts, over more than one turn.
  Best answers: Squad, Gunners and Captain · it costs 200 pts

Toughness
• Mob soaks up 3.6× its cost.
  720 pts of well-suited attacks, for its 200 pts

By exact odds, against a fresh unit.

Basic rules · Best phase · Fury · ROI by wounds · 50,000 iterations
Gunners (copy): No Fury
Each alone. ★ Best buy: the highest ROI by wounds.

Target: Mob (200 pts)
• 20 models · T4 · 4+ · W1
Gunners: 1.1 wounds, 1.1 slain, 0% wipe, 11% ROI by wounds, shooting
Gunners (copy): 0.8 wounds, 0.8 slain, 0% wipe, 8% ROI by wounds, shooting
Squad + Captain: 2.7 wounds, 2.7 slain, 0% wipe, 27% ROI by wounds, melee, ★ best against this target
Combined: 3.8 wounds, 3.8 slain, 0% wipe, 19% ROI by wounds

Attackers
• Gunners (100 pts) · switched on: Fury (+1 to wound)
• Gunners (copy) (100 pts)
• Squad + Captain (100 pts) · switched on: Fury (+1 to wound)

Not counted
• Switched off. Gunners (copy): Fury`);
});

test("in an 11th-edition pool, only the attacker that meets the one save re-roll names it", async () => {
  await afterRun(settingsChanged({ ruleset: "eleventh" }));
  const [pool] = screen.UNSAFE_root.findAll(({ props }) => props.values?.includes("Each alone"));
  await act(async () => fireEvent(pool, "change", { nativeEvent: { selectedSegmentIndex: 0 } }));
  await tap("Save re-roll", "switch");
  await see(/Each stratagem is used once in all/);
  await tap(/^Gunners against Mob/);
  await see("11th edition rules · Shooting, its best phase · Save re-roll");
  await tap("Back");
  await tap(/^Squad \+ Captain against Mob/);
  await see("11th edition rules · Melee, its best phase");
  await tap(/^First failed save/, "checkbox");
  await see("11th edition rules · Melee, its best phase · Save re-roll");
});
