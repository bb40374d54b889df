import { adviseAttackReroll, adviseReroll, finish, solve } from "../../engine";
import { plainAbility } from "../../models/ability";
import { sampleProfiles } from "../../models/samples";
import { renameArmy } from "../../state/armies";
import { settingsChanged } from "../../state/events";
import { saveQuickUnit } from "../../state/game/quickUnits";
import { deleteProfile, saveProfile } from "../../state/profiles";
import { Player } from "../../testing/game";
import { asStep } from "../modifierWording";
import { usualUnit } from "../quick/calculation";
import { readLine } from "../quick/readLine";
import { writeLine } from "../quick/writeLine";
import { planInUse } from "../result/rerolls";
import { candidatesOf, ranked } from "./candidates";
import { detailOfCard } from "./card";
import { headline } from "./cardWording";
import { linesOf, stepOf, stepTo } from "./chips/lines";
import { chooseRow } from "./chips/row";
import { toggleOf } from "./chips/rules";
import { modifierSections } from "./chips/sections";
import { keyOf } from "./chips/toggles";
import { worthOf } from "./chips/worth";
import { fatesOf } from "./fates";
import { followPlan } from "./moves/modifiers";
import { focusFire, pick, rankBy, swap } from "./moves/picks";
import { nextTurn, setPhase, startGame } from "./moves/turns";
import { attachLeader, correctCount, fieldQuickUnit, setKeywords } from "./moves/units";
import { openingOn } from "./quickUnit";
import { smallPrintOf } from "./smallPrint";

const ARMIES = ["Frontier Company", "Ashen Host"];
const start = (...armies) => Player.start(sampleProfiles(), ...armies);
const names = (profiles) => profiles.map(({ name }) => name);
const worth = (player, what) => finish(worthOf(player.table, player.chip(what)));
const quick = (id, kind, line) => {
  const usual = usualUnit(kind, `Unit ${id}`);
  return { id, record: line ? readLine(line, usual) : usual };
};

test("each modifier stays with its attacker, target or pair", async () => {
  const player = (await start(...ARMIES)).pick("Rifle squad", "Horde");
  const plain = player.card.meanDamage;
  player.pick("Battle tank", "Light infantry");
  for (const id of ["devastatingWounds:true", "grenade", "tankShock", "inCover", "halfRange"]) {
    player.tap(id);
  }
  const buffed = player.card.meanDamage;
  expect(player.pick("Rifle squad", "Horde").card.meanDamage).toBe(plain);
  const isOn = (id) => toggleOf(player.table, player.chip(id)).on;
  player.pick(null, "Light infantry");
  expect(["grenade", "inCover", "halfRange"].map(isOn)).toEqual([false, true, false]);
  expect(player.pick("Battle tank").card.meanDamage).toBe(buffed);
});

test("an effect can lie on the unit that it harms", async () => {
  const player = (await start(...ARMIES)).pick("Flame team", "Horde");
  const hit = player.tap("woundMod:1").card.meanDamage;
  player.tap("woundMod:1").pick("Lancers").tap("woundMod:1", { owner: "target" });
  expect(player.pick("Flame team").card.meanDamage).toBe(hit);
});

test("dead models stop firing, and without sides a unit has one strength in both roles", async () => {
  const player = (await start()).pick("Tank hunters", "Heavy tank");
  const full = player.card.stageMeans.damage;
  player.pick("Lancers", "Tank hunters").lose("defender", 4).pick("Tank hunters", "Heavy tank");
  expect(player.card.stageMeans.damage).toBeCloseTo(full / 2, 9);
});

test.each([{ by: "army", name: ARMIES[0] }, null])(
  "a mirror match of %j keeps two sets of casualties",
  async (force) => {
    const player = (await start())
      .play(startGame(force, force, !force))
      .pick("Tank hunters", "Tank hunters");
    expect(player.lose("defender", 4).table.fight.inHand.attacker.models).toBe(4);
    expect(player.play(swap).table.fight.inHand.attacker.models).toBe(2);
    expect(player.outcome.left).toEqual({ models: 4, wounds: 8 });
  },
);

test("a quick unit starts fresh, and is saved without what the game gave it", async () => {
  const player = (await start(...ARMIES)).pick("Tank hunters");
  const fresh = player.play(fieldQuickUnit("theirs", quick("a", "defender"))).card.wipeChance;
  player.lose("defender", 7).play(setKeywords(player.table.target, ["VEHICLE"]));
  const hurt = player.card.wipeChance;
  expect(player.play(fieldQuickUnit("theirs", quick("b", "defender"))).card.wipeChance).toBe(fresh);

  player.play(pick("defender", "a"));
  expect(await player.store.dispatch(saveQuickUnit("theirs", quick("a", "defender")))).toBe(true);
  await player.restart();
  const saved = player.table.library.defenders.find(({ name }) => name === "Unit a");
  expect(saved).toMatchObject({ id: player.table.target.id, army: ARMIES[1], keywords: [] });
  expect(player.card.wipeChance).toBe(hurt);
});

test("a quick attacker has the weapon that its sheet shows", async () => {
  const player = (await start()).pick(null, "Light infantry");
  const flamers = "D6 shots S6 AP-2 D1 auto hits";
  await player.play(fieldQuickUnit("mine", quick("a", "attacker", flamers))).restart();
  expect(player.card.meanDamage).toBeCloseTo(3.5 * (5 / 6), 9);
  expect(writeLine(openingOn(player.table, "attacker", true).unit)).toBe(flamers);
});

test("a hold for a weapon that meets no save goes to the first failed save, as its sheet says", async () => {
  const player = (await start(...ARMIES)).pick("Battle tank", "Stealth scouts").tap("inCover");
  const { inHand } = player.table.fight;
  const cannon = inHand.attacker.weapons.find(({ name }) => name === "Cannon").id;
  player.play(
    followPlan(player.table, inHand.attacker.id, { cpSaveReroll: true, rerollWeaponId: cannon }),
  );
  for (const held of [cannon, undefined]) {
    const { situation, attackers, defender } = detailOfCard(player.table, player.outcome);
    const advice = finish(adviseReroll(situation, attackers[0], defender));
    const ticked = planInUse(situation, attackers[0], advice);
    expect([ticked.weapon?.id, ticked.outcome.meanDamage]).toEqual([held, player.card.meanDamage]);
    expect(player.card.meanDamage).toBeLessThan(advice.without.meanDamage);
    player.tap("inCover");
  }
});

test("a leader attached for one game changes no profile, and the card gives both fates", async () => {
  const player = (await start(...ARMIES)).pick("Lancers", "Elite guard");
  const { library, target } = player.table;
  const [, warlord] = player.pick(null, "Warlord").table.target.unit.parts;
  player.play(attachLeader("theirs", warlord, target.unit.parts[0])).pick(null, "Elite guard");
  expect(fatesOf(player.table.fight, player.card)).toEqual([
    expect.stringMatching(/^Elite guard: 0\.\d of 5 slain$/),
    "Warlord: <1% to be slain",
  ]);
  expect(player.table.library).toBe(library);
  player.play(startGame(null, null)).pick("Lancers", "Elite guard");
  expect(fatesOf(player.table.fight, player.card)).toEqual([]);
});

test("the big figure is the wipe chance when it is in doubt, else the usual losses", async () => {
  const player = await start(...ARMIES);
  const big = ({ outcome }) => headline(outcome.scale, outcome.solution, outcome.left).join("");
  expect(big(player.pick("Flame team", "Horde"))).toMatch(/^Usually \d–\d slain$/);
  expect(big(player.pick("Tank hunters", "Elite guard"))).toMatch(/^Usually \d–\d of 15 wounds$/);
  expect(big(player.pick("Tank hunters", "Heavy tank"))).toMatch(/^Usually \d–\d of 16 wounds$/);
  expect(big(player.lose("defender", 12))).toBe(
    `${Math.round(100 * player.card.wipeChance)}% to wipe`,
  );
  expect(big(player.pick("Rifle squad"))).toMatch(/^\d+% to deal any wound$/);
});

const labels = ({ table }, row) => row.map((chip) => toggleOf(table, chip).label);

test("the row holds Cover, what is on, facts and rules, and only then buffs", async () => {
  const player = (await start(ARMIES[1], ARMIES[0])).pick("Heavy tank", "Battle tank").tap("fnp:6");
  const row = labels(player, chooseRow(player.table, 5));
  expect(row.slice(0, 2)).toEqual(["Cover", "Feel No Pain 6+"]);
  expect(row).not.toContain("Big game");
  expect(labels(player, chooseRow(player.table, row.indexOf("Save re-roll")))).toContain(
    "Smoke screen",
  );
});

test("for every pair, chips keep their places and no fact that counts is left out", async () => {
  const player = await start(...ARMIES);
  const [attackers, targets] = ["attacker", "defender"].map(
    (kind) => candidatesOf(player.table, kind).offered,
  );
  let last = [];
  for (const attacker of attackers) {
    for (const target of targets) {
      const { table } = player
        .play(pick("attacker", attacker.id))
        .play(pick("defender", target.id));
      const row = chooseRow(table, 5, last);
      const keys = row.map(keyOf);
      expect([keys[0], new Set(keys).size]).toEqual(["target inCover", 5]);
      last.map(keyOf).forEach((key, at) => expect([-1, at]).toContain(keys.indexOf(key)));
      for (const fact of ["halfRange", "stationary", "charged", "sparePrecision"]) {
        if (/^[+−]/.test(worth(player, fact))) expect(keys).toContain(keyOf(player.chip(fact)));
      }
      last = row;
    }
  }
});

test.each([
  ["tenth", [], ["grenade", "tankShock"]],
  ["tenth", ["INFANTRY"], []],
  ["tenth", ["Infantry", "Grenades"], ["grenade"]],
  ["eleventh", ["EXPLOSIVES"], ["grenade"]],
  ["tenth", ["VEHICLE"], ["tankShock"]],
  ["tenth", ["MONSTER"], []],
  ["eleventh", ["MONSTER"], ["tankShock"]],
])("%s: a unit with the keywords %j is offered %j", async (ruleset, keywords, offered) => {
  const player = (await start(...ARMIES)).pick("Rifle squad", "Horde");
  player.store.dispatch(settingsChanged({ ruleset }));
  const { parts } = player.table.attacker.unit;
  for (const { defender } of parts)
    await player.store.dispatch(saveProfile({ ...defender, keywords }, defender.id));
  const flags = ["shooting", "melee"].flatMap((phase) =>
    chooseRow(player.play(setPhase(phase)).table, 20).map((chip) => chip.modifier?.flag),
  );
  expect(["grenade", "tankShock"].filter((flag) => flags.includes(flag))).toEqual(offered);
});

test("each slot of several modifiers is one stepper, which can step below its army's", async () => {
  const player = (await start(...ARMIES)).pick("Rifle squad", "Horde");
  const runs = ["attacker", "target"]
    .flatMap((role) => modifierSections(player.table, role, false, ""))
    .flatMap((section) => linesOf(section, 2).flatMap((line) => (line.run ? [line.run] : [])));
  for (const run of runs)
    expect(new Set(run.map(({ modifier }) => asStep(modifier).name)).size).toBe(1);
  const run = runs.find(([{ modifier }]) => modifier.id === "fnp:6");
  player.tap("fnp:5", { wholeSide: true });
  for (const step of [3, 2, 1, 0, 1]) {
    expect(stepOf(player.play(stepTo(player.table, run, step)).table, run)).toBe(step);
  }
});

test("a long small print counts the rules that hold anyway, and names what was switched", async () => {
  const player = (await start(...ARMIES)).pick("Tank hunters", "Horde");
  const { attacker } = player.table.attacker.unit.parts[0];
  const abilities = [1, 2, 3, 4, 5, 6].map((at) => ({
    ...plainAbility(`Doctrine of the watch, part ${at}`, { strengthMod: 1 }),
    enabled: at < 6,
  }));
  await player.store.dispatch(saveProfile({ ...attacker, abilities }, attacker.id));
  expect(smallPrintOf(player.tap(abilities[5].name).tap("inCover").table).settings).toBe(
    "Basic rules · Doctrine of the watch, part 6 · Cover · 5 abilities hold",
  );
});

test("a modifier that the rules forbid says why", async () => {
  const player = (await start(...ARMIES)).pick("Battle tank", "Horde");
  player.store.dispatch(settingsChanged({ ruleset: "eleventh" }));
  expect(["tankShock", "cpSaveReroll"].map((id) => worth(player, id))).toEqual([
    "not in shooting",
    "no save to roll",
  ]);
  const [tank, squad] = ["Battle tank", "Rifle squad"].map((name) => player.idOf("attacker", name));
  player.tap("grenade").play(focusFire([tank, squad], squad));
  expect(worth(player, "grenade")).toBe("already spent");
  player.play(focusFire([squad])).play(setPhase("melee"));
  expect(["grenade", "inCover"].map((id) => worth(player, id))).toEqual(
    Array(2).fill("not in melee"),
  );
});

test("pickers offer the right side, also after a swap and a renamed army", async () => {
  const player = await start(...ARMIES);
  const offered = (kind) => names(candidatesOf(player.table, kind).offered);
  await player.store.dispatch(renameArmy(ARMIES[1], "Cinders"));
  expect(offered("defender")).toHaveLength(8);
  expect(offered("defender")).toContain("Armoured infantry + Warlord");
  const before = [offered("defender"), offered("attacker")];
  player.play(swap);
  expect([offered("attacker"), offered("defender")]).toEqual(before);
});

test("targets rank by points removed or by wipe chance, and the choice outlives the game", async () => {
  const player = (await start(...ARMIES)).pick("Tank hunters");
  const { table } = player;
  const { offered } = candidatesOf(table, "defender");
  const attacker = table.library.attackers.find(({ name }) => name === "Tank hunters");
  for (const [ranking, figure] of Object.entries({ points: "woundPoints", wipe: "wipeChance" })) {
    const rows = finish(ranked({ table, purpose: "defender" }, offered, ranking));
    const figures = rows.map((target) => solve({}, attacker, target)[figure]);
    expect(figures).toEqual([...figures].sort((a, b) => b - a));
    expect(rows).not.toEqual(offered);
  }
  expect(player.play(rankBy("wipe")).play(startGame(null, null)).table.game.ranking).toBe("wipe");
});

test("Undo goes with the next move, so that it can't take that back too", async () => {
  const player = (await start(...ARMIES)).pick("Lancers", "Horde").play(nextTurn, "Next turn");
  const { notice } = player.store.getState();
  expect(notice.tone).toBe("undo");
  expect(player.play(nextTurn, "Next turn").store.getState().notice).toBe(notice);
  expect(player.lose("defender", 3).store.getState().notice).toBeNull();
});

test("deleting a profile takes it out of the game", async () => {
  const player = (await start(...ARMIES)).pick("Lancers", "Horde");
  const doomed = player.tap("inCover").tap("halfRange").lose("defender", 3).table.fight
    .attack.defender;
  await player.store.dispatch(deleteProfile(doomed));
  await player.restart();
  expect(JSON.stringify(player.table.game)).not.toContain(doomed.id);
  expect(player.table.attacker.unit.name).toBe("Lancers");
});

test("the same models stay dead when a unit's wounds change or it loses a role", async () => {
  const player = (await start(...ARMIES)).pick("Lancers", "Horde").lose("attacker", 11);
  const models = () => player.table.fight.inHand.attacker.models;
  const { defender } = player.table.attacker.unit.parts[0];
  await player.store.dispatch(saveProfile({ ...defender, woundsPerModel: 2 }, defender.id));
  expect(player.table.attacker.overlay.casualties).toEqual({ [defender.id]: [7] });
  await player.store.dispatch(deleteProfile(defender));
  expect(models()).toBe(2);
  await player.store.dispatch(saveProfile(defender));
  expect(models()).toBe(2);
});

test("saving a quick attacker, and then its defence, changes nothing on the table", async () => {
  const bikes = quick("a", "attacker");
  const player = (await start(...ARMIES)).pick(null, "Horde").play(fieldQuickUnit("mine", bikes));
  const [weapon] = player.lose("attacker", 2).tap("hitMod:1").table.fight.inHand.attacker.weapons;
  const { meanDamage } = player.play(correctCount("mine", weapon.id, { count: 2, models: 3 })).card;
  await player.store.dispatch(saveQuickUnit("mine", bikes));
  expect(player.card.meanDamage).toBe(meanDamage);
  await player
    .play(swap)
    .store.dispatch(saveQuickUnit("mine", { ...quick("a", "defender"), id: "b" }));
  expect(player.outcome.left).toEqual({ models: 3, wounds: 6 });
  expect(player.play(swap).card.meanDamage).toBe(meanDamage);
});

test.each(["classic", "eleventh"])(
  "%s: pairs with their own re-rolls join in focus fire as the sheet says",
  async (ruleset) => {
    const player = await start(...ARMIES);
    player.store.dispatch(settingsChanged({ ruleset }));
    const adviceOn = (advise, attacker) => {
      const { situation, attackers, defender } = player.table.fight.attack;
      const same = attackers.find(({ id }) => id === attacker.id);
      return finish(advise(situation, same, defender, attackers));
    };
    const ids = ["Tank hunters", "Battle tank"].map((name) => {
      player.pick(name, "Heavy tank");
      for (const advise of [adviseReroll, adviseAttackReroll]) {
        const { inHand } = player.table.fight;
        player.play(
          followPlan(
            player.table,
            inHand.attacker.id,
            adviceOn(advise, inHand.attacker).best.change,
          ),
        );
      }
      return player.table.attacker.id;
    });
    player.play(focusFire(ids));
    const attack = detailOfCard(player.table, player.outcome);
    const ticked = [adviseReroll, adviseAttackReroll].flatMap((advise) =>
      attack.attackers.flatMap(
        (each) => planInUse(attack.situation, each, adviceOn(advise, each)) ?? [],
      ),
    );
    expect(ticked.map(({ outcome }) => outcome.meanDamage)).toEqual(
      Array(ruleset === "classic" ? 4 : 2).fill(player.card.meanDamage),
    );
    const { off, without } = adviceOn(adviseAttackReroll, attack.attackers[0]);
    expect(player.play(followPlan(player.table, attack.attackers[0].id, off)).card.meanDamage).toBe(
      without.meanDamage,
    );
  },
);
