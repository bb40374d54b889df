import { disk } from "expo-sqlite";
import * as fc from "fast-check";
import { finish } from "../../engine";
import { attackerSchema, defenderSchema } from "../../models/profile";
import { settingsChanged } from "../../state/events";
import { noticeDismissed, undoLast } from "../../state/notice";
import { Player } from "../../testing/game";
import { MODIFIERS, PARTS, Referee, SHEETS, records } from "../../testing/referee";
import { putOnCard, seeAll } from "../plan/moves";
import { planOf } from "../plan/plan";
import { unitsFor } from "../plan/roster";
import { worthOf } from "./chips/worth";
import { fire, markAttacked } from "./moves/attacks";
import { followPlan } from "./moves/modifiers";
import { focusFire, swap } from "./moves/picks";
import { nextTurn, setPhase } from "./moves/turns";
import { setKeywords } from "./moves/units";

const KIND = { attacker: "attacker", target: "defender" };
const FIGURES = { wipe: "wipeChance", slain: "meanSlain", wounds: "meanDamage" };

function expectPromiseKept(promise, { scale, solution }, after) {
  const change = after[FIGURES[scale]] - solution[FIGURES[scale]];
  const promised = parseFloat(promise.replace("−", "-").replace("≈", ""));
  if (Number.isNaN(promised)) return expect(after.meanDamage).toBeCloseTo(solution.meanDamage, 8);
  if (scale !== "wipe") return expect(Math.abs(change - promised)).toBeLessThanOrEqual(0.05001);
  expect(Math.round(100 * solution.wipeChance) + promised).toBe(Math.round(100 * after.wipeChance));
}

const hasCard = ({ table }, referee) =>
  table.fight && table.fight.inHand.unit.parts[0].name === referee.now.inHand;

let planned = 0;

// Each is done twice: in the app, and in the referee's notes.
const STEPS = {
  pick(player, referee, { role, unit }) {
    player.pick(role === "attacker" && unit, role === "target" && unit);
    referee.pick(role, unit);
  },
  focus(player, referee, { unit }) {
    const id = player.idOf("attacker", unit);
    player.play(focusFire([...new Set([...player.table.team.map((each) => each.id), id])], id));
    referee.addAttacker(unit);
  },
  toggle(player, referee, { what, number }) {
    const wholeSide = number % 5 === 0;
    const chip = hasCard(player, referee) && player.chip(what, { wholeSide });
    if (!chip) return;
    const [promise, before] = [finish(worthOf(player.table, chip)), player.outcome];
    expectPromiseKept(promise, before, player.tap(what, { wholeSide }).card);
    referee.toggle(what, wholeSide);
  },
  hold(player, referee, { number }) {
    if (!hasCard(player, referee)) return;
    const { inHand } = player.table.fight;
    if (inHand.attacker.weapons.length === 0) return;
    const { id, name } = inHand.attacker.weapons[number % inHand.attacker.weapons.length];
    const plan = followPlan(player.table, inHand.attacker.id, {
      cpSaveReroll: true,
      rerollWeaponId: id,
    });
    player.play(plan);
    referee.hold(name);
  },
  phase(player, referee, { number }) {
    const phase = number % 2 ? "melee" : "shooting";
    player.play(setPhase(phase));
    referee.setPhase(phase);
  },
  split(player, referee, { number }) {
    if (!hasCard(player, referee)) return;
    const { inHand, target } = player.table.fight;
    const place = number % inHand.batteries.length;
    const guns = referee.guns(referee.now.inHand);
    guns[place].count = number % (guns[place].free + 1);
    player.play(fire(inHand, target.id, inHand.batteries[place], guns[place].count));
    const counts =
      guns.some(({ count, free }) => count < free) &&
      Object.fromEntries(guns.map(({ name, count }) => [name, count]));
    referee.split(referee.now.inHand, referee.now.target, counts);
  },
  result(player, referee) {
    if (!hasCard(player, referee) || player.table.fight.inHand.hasAttacked) return;
    player.play(markAttacked(player.table.fight, player.table.fight.inHand));
    referee.hasAttacked(referee.now.inHand);
  },
  // The referee is told the line as a player would read it, and then works its card out alone.
  plan(player, referee, { number }) {
    player.play(seeAll(unitsFor(player.table, "defender")));
    const { shots, targets } = finish(planOf(player.table));
    if (targets.length === 0) return;
    const { target, fighters, card } = targets[number % targets.length];
    player.play(putOnCard(shots, target));
    expect(player.outcome.running).toEqual(card.running);
    const nameOf = ({ unit }) => unit.parts[0].name;
    const team = fighters.map(nameOf);
    Object.assign(referee.now, { target: nameOf(target), team, inHand: team[0] });
    for (const name of team) Object.assign(referee.fireOf(name), { at: {}, first: undefined });
    for (const shot of shots.filter(
      (each) => each.firing && team.includes(nameOf(each.attacker)),
    )) {
      const weapons = shot.attacker.unit.parts.flatMap(({ attacker }) => attacker.weapons);
      const counts = weapons
        .filter(({ id }) => id in shot.firing)
        .map(({ id, name }) => [name, shot.firing[id]]);
      referee.split(nameOf(shot.attacker), nameOf(shot.target), Object.fromEntries(counts));
    }
    planned += team.length;
  },
  casualties(player, referee, { role, number }) {
    const unit = referee.now[role === "target" ? "target" : "inHand"];
    if (!unit || player.table[role].unit.parts[0].name !== unit) return;
    const lost = PARTS[unit].map((name) => {
      const { models, woundsPerModel } = SHEETS[name].body;
      return number % (models * woundsPerModel + 1);
    });
    player.lose(KIND[role], ...lost);
    referee.lose(role, lost);
  },
  keyword(player, referee, { number }) {
    if (!player.table.target) return;
    const keywords = number % 3 ? ["Fly"] : [];
    player.play(setKeywords(player.table.target, keywords));
    referee.lasting[`${referee.holder("target")} keywords`] = keywords;
  },
  swap(player, referee) {
    player.play(swap);
    referee.swap();
  },
  turn(player, referee, { number }) {
    player.store.dispatch(noticeDismissed());
    player.play(nextTurn, "Next turn");
    if (number % 3 === 0) player.store.dispatch(undoLast());
    else referee.nextTurn();
  },
  restart: (player) => player.restart(),
};

const step = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), "pick", "pick", "toggle", "toggle", "toggle"),
  role: fc.constantFrom("attacker", "target"),
  unit: fc.constantFrom(...Object.keys(PARTS)),
  what: fc.constantFrom(...Object.keys(MODIFIERS), "Fury", "Fury"),
  number: fc.nat(359),
});

test("in random games, each card is an independent reading of the table and each chip keeps its promise", async () => {
  let cards = 0;
  const property = fc.asyncProperty(
    fc.constantFrom(["Red", "Blue"], ["Red", "Red"], []),
    fc.constantFrom("classic", "eleventh"),
    fc.array(fc.noBias(step), { minLength: 40, maxLength: 60 }),
    async (armies, ruleset, steps) => {
      await disk.wipe();
      const lists = [...new Set(["Red", ...armies])].map(records);
      const attackers = lists.flatMap((list) => list.attackers.map((r) => attackerSchema.parse(r)));
      const defenders = lists.flatMap((list) => list.defenders.map((r) => defenderSchema.parse(r)));
      const player = await Player.start({ attackers, defenders }, ...armies);
      player.store.dispatch(settingsChanged({ ruleset }));
      const referee = new Referee(armies.length > 0, ruleset);
      for (const each of steps) {
        await STEPS[each.name](player, referee, each);
        const [card, expected] = [player.card, referee.card()];
        expect(card === null).toBe(expected === null);
        for (const figure of card ? Object.values(FIGURES) : []) {
          expect(card[figure]).toBeCloseTo(expected[figure], 9);
        }
        if (card) cards++;
      }
      await player.restart();
    },
  );
  await fc.assert(property, {
    seed: 12,
    numRuns: 40,
  });
  expect(cards).toBeGreaterThan(1_000);
  expect(planned).toBeGreaterThan(100);
});
