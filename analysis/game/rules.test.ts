// One rule, one switch, with the right owner. Ten rifles remove 3.33 wounds from these targets.
import { finish } from "../../engine";
import { armyRuleSchema } from "../../models/army/armyRule";
import { changeLibrary } from "../../state/profiles";
import { makeLibrary, makePart } from "../../testing/army";
import { Player } from "../../testing/game";
import { fightBackOf } from "../result/followUps";
import { detailOfCard } from "./card";
import { chooseRow } from "./chips/row";
import { rulesOn, toggleOf } from "./chips/rules";
import { focusFire } from "./moves/picks";
import { nextTurn, setPhase } from "./moves/turns";

const off = (name, effects, more) => ({ name, effects, enabled: false, ...more });
const FISTS = [{}, { name: "Fist", kind: "melee" }];
const part = (name, army, roles) => makePart(name, { army, models: 10, weapons: FISTS, ...roles });
const TWICE = { attacksMod: 1 };

async function start(rules, roles = {}, theirRules = []) {
  const player = await Player.start(
    makeLibrary(
      part("Squad", "Red", { defence: { keywords: ["INFANTRY"] }, ...roles }),
      part("Tank", "Red", { defence: { keywords: ["VEHICLE"] } }),
      part("Priest", "Red", { defence: { keywords: ["INFANTRY"] } }),
      ...["Horde", "Swarm"].map((name) => part(name, "Blue", { defence: { models: 100 } })),
    ),
    "Red",
    "Blue",
  );
  const record = (army, list) => ({
    id: army,
    army,
    units: [],
    rules: list.map((rule) => armyRuleSchema.parse(rule)),
  });
  await player.store.dispatch(
    changeLibrary(() => ({ armyRecords: [record("Red", rules), record("Blue", theirRules)] })),
  );
  return player.pick("Squad", "Horde");
}
const rule = (name, effects, more, ofRule) => ({
  name,
  attacker: [off(name, effects, more)],
  ...ofRule,
});
/** For each pair, how many times the plain attacks it makes. */
const times = (player, ...pairs) =>
  pairs.map((pair) => player.pick(...pair.split(">")).card.stageMeans.attacks / 10);
const PAIRS = ["Squad>Horde", "Squad>Swarm", "Tank>Horde", "Tank>Swarm"];

test.each([
  ["unit", [2, 2, 1, 1], 1],
  ["target", [2, 1, 2, 1], 1],
  ["pair", [2, 1, 1, 1], 1],
  ["army", [2, 2, 2, 2], 2],
])("a switch of the %s reaches %j, and is %i× next turn", async (owner, reach, nextTime) => {
  const player = (await start([rule("Oath", TWICE, { switch: owner })])).tap("Oath");
  await player.restart();
  expect(times(player, ...PAIRS)).toEqual(reach);
  expect(times(player.play(nextTurn), PAIRS[0])).toEqual([nextTime]);
});

test("a war cry is one switch for both roles and the fight back", async () => {
  const cry = {
    ...rule("Cry", TWICE, { switch: "army" }),
    defender: [off("Cry", { fnp: 4 }, { switch: "army" })],
  };
  const player = await start([], {}, [cry]);
  player.play(setPhase("melee"));
  const figures = () => {
    const struck = finish(fightBackOf(detailOfCard(player.table, player.outcome)));
    return [player.card.meanDamage, struck.stageMeans.attacks];
  };
  const [wounds, attacks] = figures();
  expect(rulesOn(player.table)).toHaveLength(1);
  player.tap("Cry", { holder: "target" });
  expect(figures()).toEqual([expect.closeTo(wounds / 2), expect.closeTo(2 * attacks, 0)]);
});

test("a rule reaches the units that qualify, while its bearer lives", async () => {
  const gift = rule("Hymn", TWICE, { enabled: true }, { units: ["INFANTRY"], bearer: "Priest" });
  const player = await start([gift]);
  expect(times(player, "Squad>Horde", "Tank>Horde")).toEqual([2, 1]);
  expect(chooseRow(player.pick("Squad").table, 8).filter(({ fact }) => fact)).toEqual([]);
  player.pick("Priest").lose("attacker", 10);
  expect(times(player, "Squad>Horde")).toEqual([1]);
});

test("options exclude each other, and a chip says what differs", async () => {
  const stance = (fact, attacksMod) => off("Stance", { attacksMod }, { fact, pick: "Stance" });
  const stored = [off("Dance", { lethalHits: true }), off("Dance (2)", { sustainedHits: 1 })];
  const abilities = [stance("Stance: Swift", 1), stance("Stance: Wild", 2), ...stored];
  const player = await start([], { attack: { abilities } });
  expect(rulesOn(player.table).map((each) => each.rule.label)).toEqual([
    "Stance: Swift",
    "Stance: Wild",
    "Dance: Lethal Hits",
    "Dance: Sustained Hits 1",
  ]);
  expect(times(player.tap("Stance: Swift").tap("Stance: Wild"), PAIRS[0])).toEqual([3]);
});

test("rules that wait for one fact share its chip, in either army", async () => {
  const fact = "On objective";
  const holds = { name: "Dug in", defender: [off("Dug in", { fnp: 4 }, { fact })] };
  const player = await start([rule("Clear", TWICE, { fact, switch: "target" })], {}, [holds]);
  expect(rulesOn(player.table).map(({ chip }) => toggleOf(player.table, chip).label)).toEqual([
    "On objective (target)",
  ]);
  expect(player.tap(fact).card).toMatchObject({
    stageMeans: { attacks: 20 },
    meanDamage: expect.closeTo(10 / 3),
  });
});

test("a target's rule for one pair spares it from that attacker only", async () => {
  const player = await start([], {}, [
    { name: "Far", defender: [off("Far", { fnp: 4 }, { switch: "pair" })] },
  ]);
  player.tap("Far", { holder: "target" });
  player.play(focusFire(["Squad", "Tank"].map((name) => player.idOf("attacker", name))));
  expect(player.card.meanDamage).toBeCloseTo(5 / 3 + 10 / 3);
});

test("casualties and modifiers settle what waits for them, without a switch of its own", async () => {
  const abilities = [
    { name: "Grief", effects: TWICE, when: "belowHalf" },
    off("Rush", { attacksMod: 2 }, { fact: "Charged" }),
  ];
  const player = await start([], { attack: { abilities } });
  const attacks = () => player.card.stageMeans.attacks;
  player.lose("attacker", 5);
  expect(attacks()).toBe(5);
  player.lose("attacker", 6);
  expect(attacks()).toBe(8);
  player.tap("charged");
  expect(attacks()).toBe(16);
});
