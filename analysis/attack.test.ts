// Simulate and a game are set up alike, tap by tap, and must give the same figures.
import { disk } from "expo-sqlite";
import * as fc from "fast-check";
import { MODIFIERS, modifiersIn } from "../models/modifiers";
import { attackerSchema, defenderSchema } from "../models/profile";
import { UNTUNED, sideOf, withSwitch, withTap } from "../models/setup";
import { settingsChanged } from "../state/events";
import { configChanged, modifierTapped, tuned } from "../state/simulation";
import { loadUnit } from "../state/simulationPicks";
import { selectPicks } from "../state/simulationSelectors";
import { Player } from "../testing/game";
import { makeAttacker, makeDefender } from "../testing/profiles";
import { PARTS, records } from "../testing/referee";
import { runAfter } from "../testing/simulation";
import { setOwnPhase } from "./game/moves/turns";
import { switchesOf } from "./simulate/switches";

async function onBothScreens(drafts, { attacker, target, ruleset, phase, forAll, own, fury }) {
  await disk.wipe();
  const player = await Player.start(drafts, "Red", "Red");
  const { dispatch, getState } = player.store;
  dispatch(settingsChanged({ ruleset }));
  dispatch(configChanged({ phase }));
  player.pick(attacker, target);
  if (phase !== "shooting") player.play(setOwnPhase(player.table.attacker.id, phase));
  dispatch(loadUnit("attacker", player.idOf("attacker", attacker)));
  dispatch(loadUnit("defender", player.idOf("defender", target)));
  const tune = (kind, change) => {
    const [pick] = selectPicks(getState(), kind);
    const { simulation } = getState();
    const tuning = change(simulation, simulation.tunings[pick.id] ?? UNTUNED, pick);
    dispatch(tuned({ id: pick.id, tuning }));
  };

  for (const modifier of modifiersIn(forAll)) {
    dispatch(modifierTapped(modifier));
    player.tap(modifier.id, { wholeSide: true });
  }
  for (const modifier of modifiersIn(own)) {
    tune(sideOf(modifier), ({ modifiers }, tuning) => withTap(modifiers, tuning, modifier));
    player.tap(modifier.id);
  }
  if (fury && player.chip("Fury")) {
    tune("attacker", (setup, tuning, pick) => {
      const { key } = switchesOf(pick, setup, tuning).find(({ name }) => name === "Fury");
      return withSwitch(tuning, key, true, false);
    });
    player.tap("Fury");
  }
  const [column] = (await runAfter(player.store)).columns;
  return { simulated: column.alone[0], stages: column.results[0].stageMeans, card: player.card };
}

test("a unit's own +2 Attacks takes the place of +1 for all, on both screens", async () => {
  const drafts = {
    attackers: [makeAttacker([{}], { name: "Rifles", army: "Red" })],
    defenders: [makeDefender({ name: "Horde", army: "Red" })],
  };
  const { stages, card } = await onBothScreens(drafts, {
    ...{ attacker: "Rifles", target: "Horde", ruleset: "classic", phase: "shooting" },
    ...{ forAll: ["attacksMod:1"], own: ["attacksMod:2"] },
  });
  expect([stages.attacks, card.stageMeans.attacks]).toEqual([30, 30]);
});

test("the same units, modifiers and abilities give the same figures on both screens", async () => {
  const { attackers, defenders } = records("Red");
  const drafts = {
    attackers: attackers.map((record) => attackerSchema.parse(record)),
    defenders: defenders.map((record) => defenderSchema.parse(record)),
  };
  const slots = [...new Set(MODIFIERS.map(({ slot }) => slot))];
  // For a few slots: one of its modifiers for all or none, and likewise for the one unit.
  const inSlot = (slot) => {
    const ids = MODIFIERS.filter((each) => each.slot === slot).map(({ id }) => id);
    return fc.tuple(...[0, 1].map(() => fc.option(fc.constantFrom(...ids))));
  };
  const setting = fc.record({
    attacker: fc.constantFrom(...Object.keys(PARTS)),
    target: fc.constantFrom(...Object.keys(PARTS)),
    ruleset: fc.constantFrom("classic", "tenth", "eleventh"),
    phase: fc.constantFrom("shooting", "melee", "all"),
    fury: fc.boolean(),
    taps: fc.subarray(slots, { maxLength: 8 }).chain((some) => fc.tuple(...some.map(inSlot))),
  });
  const property = fc.asyncProperty(setting, async ({ taps, ...rest }) => {
    const [forAll, own] = [0, 1].map((at) => taps.flatMap((pair) => pair[at] ?? []));
    const { simulated, card } = await onBothScreens(drafts, { ...rest, forAll, own });
    for (const figure of ["meanDamage", "meanSlain", "wipeChance"]) {
      expect(card[figure]).toBeCloseTo(simulated[figure], 9);
    }
  });
  await fc.assert(property, { seed: 17, numRuns: 120 });
});
