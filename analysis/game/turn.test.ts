// The flow of a turn: the phase, having attacked, split fire and the plan.
import { finish } from "../../engine";
import { sampleProfiles } from "../../models/samples";
import { enterResult } from "../../state/game/results";
import { takeInHand } from "../../state/game/taps";
import { undoLast } from "../../state/notice";
import { Player } from "../../testing/game";
import { mark, putOnCard, seeAll, setReach } from "../plan/moves";
import { planOf } from "../plan/plan";
import { describePlan } from "../plan/wording";
import { candidatesOf, fieldCandidate } from "./candidates";
import { fightBackLine, phaseFigures } from "./card";
import { clearAttacked, fire } from "./moves/attacks";
import { focusFire, swap } from "./moves/picks";
import { toggleInTeam } from "./moves/team";
import { nextTurn, setPhase } from "./moves/turns";
import { fieldQuickUnit } from "./moves/units";
import { describeLeft } from "./pickWording";
import { smallPrintOf } from "./smallPrint";

const start = () => Player.start(sampleProfiles(), "Frontier Company", "Ashen Host");
const unit = (player, kind, name) => fieldCandidate(player.table, kind, player.idOf(kind, name));
const tick = (player, name, charging) =>
  player.play(toggleInTeam(player.table, unit(player, "attacker", name), charging));
const team = ({ table }) =>
  table.fight.fighters.map(({ unit: { parts }, phase }) => `${parts[0].name} ${phase}`);
const counts = ({ table }) => smallPrintOf(table).weapons;
const enter = (player, ...lost) => {
  const { target, attacker } = player.table;
  player.store.dispatch(enterResult(target, lost, attacker.id));
  return player;
};

test("the phase is the game's, and a unit leaves it only if it has no weapon for it", async () => {
  const player = (await start()).pick("Veteran gunners", "Elite guard");
  expect([player.card.phase, player.pick("Lancers").card.phase]).toEqual(["shooting", "melee"]);
  expect(finish(phaseFigures(player.table))).toEqual({
    shooting: "—",
    melee: expect.stringMatching(/^\d/),
  });
  expect(player.pick("Rifle squad").card.phase).toBe("shooting");
  expect(player.play(setPhase("melee")).pick("Battle tank").card.phase).toBe("melee");
  expect(player.play(nextTurn).card.phase).toBe("shooting");
});

test("a result takes its attacker out of the focus fire, which can end with a charge", async () => {
  const player = (await start()).pick("Veteran gunners", "Heavy tank");
  tick(tick(player, "Rifle squad", true), "Tank hunters");
  const before = player.table.game;
  enter(player, 3);
  expect(team(player)).toEqual(["Tank hunters shooting", "Rifle squad melee"]);
  expect(player.store.getState().notice.text).toBe(
    "Veteran gunners has attacked: 13/16 wounds left",
  );
  expect(candidatesOf(player.table, "attacker").spent.size).toBe(1);
  player.store.dispatch(undoLast());
  expect(player.table.game).toEqual(before);
});

test("a unit that has attacked still shows, says so, and can fight in the other phase", async () => {
  const player = (await start()).pick("Rifle squad", "Horde");
  const { meanDamage } = player.card;
  expect(smallPrintOf(enter(player, 0).table).lead).toBe("Has attacked");
  expect(player.card.meanDamage).toBe(meanDamage);
  expect(player.play(setPhase("melee")).table.fight.inHand.hasAttacked).toBe(false);
  player.play(setPhase("shooting"));
  expect(player.play(clearAttacked(player.table.fight.inHand)).table.fight.inHand.hasAttacked).toBe(
    false,
  );
});

test("split fire leaves the rest for another target, with one grenade, until the next turn", async () => {
  const player = (await start()).pick("Rifle squad", "Horde").tap("grenade");
  const { inHand, target } = player.table.fight;
  player.play(fire(inHand, target.id, inHand.batteries[0], 4));
  const attack = () => [counts(player), player.card.mortalDamage.length];
  expect(attack()).toEqual(["4× Rifle, 1× Frag launcher", 1]);
  player.pick(null, "Light infantry");
  expect(attack()).toEqual(["5× Rifle", 0]);
  enter(player.pick(null, "Horde"), 2).pick(null, "Light infantry");
  expect(attack()).toEqual(["5× Rifle", 0]);
  expect(counts(player.play(nextTurn))).toBe("9× Rifle, 1× Frag launcher");
});

test("a destroyed unit neither joins focus fire nor hides it", async () => {
  const player = (await start()).pick("Lancers", "Horde").lose("attacker", 15).pick("Flame team");
  tick(tick(tick(player, "Rifle squad"), "Lancers"), "Lancers");
  expect(team(player)).toEqual(["Flame team shooting", "Rifle squad shooting"]);
  const lancers = player.idOf("attacker", "Lancers");
  player.play(focusFire([lancers, ...player.table.team.map(({ id }) => id)], lancers));
  expect(team(player)).toHaveLength(2);
});

test("focus fire says whom the survivors hit, and all that is on", async () => {
  const player = (await start()).pick("Veteran gunners", "Armoured infantry").tap("stationary");
  tick(player, "Lancers");
  expect(finish(fightBackLine(player.table))).toMatch(/^Survivors fight back against Lancers: /);
  player.store.dispatch(takeInHand(player.idOf("attacker", "Lancers")));
  expect(smallPrintOf(player.table, player.card).settings).toBe(
    "Basic rules · Grim resolve · Veteran gunners: Stationary, Fire discipline",
  );
});

test("a re-roll that is set for shooting waits through melee", async () => {
  const player = (await start()).pick("Rifle squad", "Armoured infantry");
  const spent = () => player.card.played[0].spent.cpSaveReroll;
  player.tap("cpSaveReroll").play(setPhase("melee"));
  expect(spent()).toBe(false);
  player.play(setPhase("shooting"));
  expect(spent()).toBe(true);
});

test("a quick target's dead stay dead when its Wounds change", async () => {
  const record = { name: "Mob", models: 5, toughness: 4, save: 4, woundsPerModel: 2 };
  const player = (await start())
    .pick("Rifle squad")
    .play(fieldQuickUnit("theirs", { id: "q", record }));
  player
    .lose("defender", 5)
    .play(fieldQuickUnit("theirs", { id: "q", record: { ...record, woundsPerModel: 3 } }));
  expect(player.outcome.left).toEqual({ models: 3, wounds: 8 });
});

test("a leader who is left alone shows its own stats", async () => {
  const player = (await start()).pick("Rifle squad", "Armoured infantry").lose("defender", 10, 0);
  expect(describeLeft(player.table.target, "defender")).toBe("T4 · 2+/4++ · W5");
});

describe("the plan", () => {
  const planned = (player) => finish(planOf(player.table));
  const lines = (player) =>
    planned(player).shots.map(
      ({ attacker, target }) => `${attacker.unit.parts[0].name} at ${target.unit.name}`,
    );
  const seeing = async (...names) => {
    const player = await start();
    return player.play(seeAll(names.map((name) => unit(player, "defender", name))));
  };

  test("follows what is in sight, left out, struck out and starred", async () => {
    expect(planned(await start()).obstacle).toBe("Tick the targets in sight.");
    const player = await seeing("Horde", "Heavy tank");
    const [hunters, flamers] = ["Tank hunters", "Flame team"].map((name) =>
      player.idOf("attacker", name),
    );
    const tank = player.idOf("defender", "Heavy tank");
    expect(lines(player)).toEqual(
      expect.arrayContaining(["Tank hunters at Heavy tank", "Flame team at Horde"]),
    );
    expect(lines(player).join()).not.toContain("Lancers");
    expect(describePlan(player.table, planned(player))).toMatch(
      /^Your shooting should .* \d+ points/,
    );
    const wipe = () =>
      planned(player).targets.find(({ target }) => target.unit.name === "Horde").card.solution
        .wipeChance;
    const plain = wipe();
    player.play(mark("starred", player.idOf("defender", "Horde"), true));
    expect(wipe()).toBeGreaterThan(plain);
    player.play(setReach(hunters, tank, false)).play(mark("leftOut", flamers, true));
    expect(lines(player)).toContain("Tank hunters at Horde");
    expect(lines(player).join()).not.toContain("Flame team");
    expect(planned(player.play(swap)).obstacle).toBe("Tick the targets in sight.");
    expect(planned(player.play(swap).play(nextTurn)).obstacle).toBe("Tick the targets in sight.");
  });

  test("a turn can be played from it, result by result, until all have shot", async () => {
    const player = await seeing("Horde", "Heavy tank", "War walker");
    const first = planned(player);
    player.play(putOnCard(first.shots, first.targets[0].target));
    for (let left = 20; !planned(player).obstacle; left--) {
      expect([left > 0, player.table.fight.inHand.hasAttacked]).toEqual([true, false]);
      const entered = enter(player, 1).table;
      while (player.table === entered && !planned(player).obstacle) await new Promise(setImmediate);
      expect(player.store.getState().notice.tone).toBe("undo");
    }
    expect(planned(player).obstacle).toBe("No unit is left to shoot.");
  });
});

test("what a move leaves as it was is not worked out again", async () => {
  const player = (await start()).pick("Rifle squad", "Horde");
  const { outcome } = player;
  const tank = unit(player, "defender", "Heavy tank");
  expect(player.tap("inCover").outcome).not.toBe(outcome);
  expect(player.tap("inCover").outcome).toBe(outcome);
  expect(player.lose("defender", 3).outcome.left.wounds).toBe(outcome.left.wounds - 3);
  expect(unit(player, "defender", "Heavy tank")).toBe(tank);
  player.pick(null, "Heavy tank").lose("defender", 1).pick(null, "Horde");
  expect(player.outcome.left.wounds).toBe(outcome.left.wounds - 3);
});
