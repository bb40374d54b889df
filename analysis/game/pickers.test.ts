import { finish } from "../../engine";
import { sampleProfiles } from "../../models/samples";
import { enterResult } from "../../state/game/results";
import { Player } from "../../testing/game";
import { candidatesOf, fieldCandidate, fightWith, isListed } from "./candidates";
import { cardOf } from "./card";
import { swap } from "./moves/picks";
import { startGame } from "./moves/turns";
import { takeCasualties } from "./moves/units";
import { describeLeft, wordsFor } from "./pickWording";
import { figuresOf, yardstickOf } from "./yardstick";

const start = () => Player.start(sampleProfiles(), "Frontier Company", "Ashen Host");
const unit = (player, name) =>
  fieldCandidate(player.table, "attacker", player.idOf("attacker", name));
const ask = ({ table }, purpose, charging = false) => ({ table, purpose, charging });
const roll = (player) => {
  player.store.dispatch(enterResult(player.table.target, [1], player.table.attacker.id));
  return player;
};

function listed(player, purpose, charging) {
  const candidates = candidatesOf(player.table, "attacker");
  return candidates.offered
    .filter(({ id }) => isListed(ask(player, purpose, charging), candidates, id))
    .map(({ name }) => name);
}

test.each([
  [null, true, /^[\d.<]+ wounds$/],
  ["wipe", true, /% wipe$/],
  ["points", true, /^\d+ pts$/],
  ["points", false, /^[\d.<]+ wounds$/],
])("ranked by %s (priced: %s), every bold figure means the same", async (ranking, priced, form) => {
  const player = (await start()).pick("Battle tank");
  const { offered } = candidatesOf(player.table, "defender");
  expect(offered.length).toBeGreaterThan(5);
  for (const { id } of offered) {
    const fight = fightWith(ask(player, "defender"), fieldCandidate(player.table, "defender", id));
    const { solution } = finish(cardOf(fight.attack));
    expect(figuresOf(solution, yardstickOf(ranking, priced))[0]).toMatch(form);
  }
});

test("a unit that has shot is left out, but can still charge", async () => {
  const player = roll((await start()).pick("Rifle squad", "Elite guard")).pick("Battle tank");
  expect(listed(player, "attacker")).not.toContain("Rifle squad");
  expect(listed(player, "focus fire")).not.toContain("Rifle squad");
  expect(listed(player, "focus fire", true)).toContain("Rifle squad");
});

test("a unit that has fought can't charge again, nor a destroyed one join", async () => {
  const player = roll((await start()).pick("Lancers", "Elite guard")).pick("Battle tank");
  expect(listed(player, "focus fire", true)).not.toContain("Lancers");
  player.play(takeCasualties(unit(player, "Rifle squad"), [99]));
  expect(listed(player, "focus fire")).not.toContain("Rifle squad");
  expect(listed(player, "attacker")).toContain("Rifle squad");
});

test("focus fire does not count an attack that has been rolled", async () => {
  const player = roll((await start()).pick("Rifle squad", "Elite guard"));
  const fighters = (name, charging) =>
    fightWith(ask(player, "focus fire", charging), unit(player, name)).fighters.map(
      (fighter) => `${fighter.unit.name} ${fighter.phase}`,
    );
  expect(fighters("Battle tank", false)).toEqual(["Battle tank shooting"]);
  expect(fighters("Rifle squad", true)).toEqual(["Rifle squad melee"]);
});

test("a leader left alone attacks as one model", async () => {
  const player = (await start()).pick("Veteran gunners", "Elite guard");
  player.play(takeCasualties(player.table.attacker, [99, 0]));
  expect(describeLeft(player.table.attacker, "attacker")).toBe("1 model");
  expect(listed(player, "attacker")).toContain(player.table.attacker.unit.name);
});

test("the picks name their sides, unless the game has none", async () => {
  const player = (await start()).pick("Rifle squad", "Elite guard");
  const sides = () => ["attacker", "defender"].map((kind) => wordsFor(player.table, kind).side);
  expect(sides()).toEqual(["mine", "theirs"]);
  player.play(swap);
  expect(sides()).toEqual(["theirs", "mine"]);
  player.play(startGame(null, null)).pick("Rifle squad", "Elite guard");
  expect(sides()).toEqual([null, null]);
});
