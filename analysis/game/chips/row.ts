// Which chips earn a place in the row for this pair.
import { type Task, figureIn, measureFor } from "../../../engine";
import { passesTest } from "../../../models/keywordTest";
import { modifiersIn } from "../../../models/modifiers";
import { nameKey } from "../../../models/names";
import { cardOf } from "../card";
import { changesAnything } from "../cardWording";
import type { LiveTable } from "../table";
import { rulesOn, rulesThatAreOn, toggleOf } from "./rules";
import { type GameChip, type ModifierChip, keyOf, modifiersThatAreOn, usual } from "./toggles";
import { solutionAfter } from "./worth";

// The card is wrong for the table until these are set, so they come before any buff.
const FACTS = modifiersIn(["inCover", "halfRange", "stationary", "charged", "sparePrecision"]);
const INDIRECT = modifiersIn(["indirect"]);
// The most valuable of all would always be rarities, such as critical hits on 2+.
const COMMON = modifiersIn([
  "cpSaveReroll",
  "grenade",
  "tankShock",
  "hitMod:1",
  "hitMod:-1",
  "woundMod:1",
  "rerollHits:failed",
  "lethalHits:true",
  "sustainedHits:1",
  "apMod:-1",
]);

/** Vehicles and monsters ram as they charge, and the others throw grenades as they shoot. */
function suits({ fight: { inHand } }: LiveTable, { modifier: { flag } }: ModifierChip): boolean {
  const keywords = inHand.unit.parts.flatMap(({ defender }) => defender?.keywords ?? []);
  if (keywords.length === 0) return true;
  const rams = passesTest("MONSTER/VEHICLE", keywords.map(nameKey));
  if (flag === "grenade") return !rams && inHand.phase !== "melee";
  return flag !== "tankShock" || (rams && inHand.phase !== "shooting");
}

/** Those that change anything, by how far they move the big figure. */
function* byWorth(table: LiveTable, chips: GameChip[]): Task<GameChip[]> {
  const { solution } = yield* cardOf(table.fight.attack);
  const measure = measureFor(solution);
  const scored = [];
  for (const chip of chips) {
    const toggle = toggleOf(table, chip);
    const next = toggle ? yield* solutionAfter(table, toggle.tap) : solution;
    const worth = Math.abs(figureIn(measure, next) - figureIn(measure, solution));
    if (changesAnything(solution, next)) scored.push({ chip, worth });
  }
  return scored.sort((a, b) => b.worth - a.worth).map(({ chip }) => chip);
}

/** What is on, the units' own abilities, then the most valuable others. */
export function* chooseRow(table: LiveTable, places: number): Task<GameChip[]> {
  const firesIndirectly = table.fight.inHand.attacker.weapons.some(
    ({ enabled, rules }) => enabled && rules.indirectFire,
  );
  const tiers = [
    rulesOn(table).flatMap(({ chip, rule }) => (rule.always && rule.on ? [] : chip)),
    [...FACTS, ...(firesIndirectly ? INDIRECT : [])].map(usual),
    COMMON.map(usual).filter((chip) => suits(table, chip)),
  ];
  const row: GameChip[] = [...modifiersThatAreOn(table), ...rulesThatAreOn(table)];
  for (const tier of tiers) {
    if (row.length >= places) break;
    const taken = row.map(keyOf);
    const others = tier.filter((chip) => !taken.includes(keyOf(chip)));
    row.push(...(yield* byWorth(table, others)));
  }
  return row.slice(0, places);
}

/** All that the row is chosen for. No tap on one of its chips changes this. */
export function occasionOf(table: LiveTable, row: readonly GameChip[]): string {
  const { inHand, target, attack } = table.fight;
  const shown = row.map(keyOf);
  const elsewhere = [...modifiersThatAreOn(table), ...rulesThatAreOn(table)].filter(
    (chip) => !shown.includes(keyOf(chip)),
  );
  const units = [inHand, target].map(({ side, id, unit }) => [side, id, unit.name]);
  const { keywords } = attack.defender;
  const sizes = [inHand.attacker.models, attack.situation.woundsLost];
  return JSON.stringify([
    table.ruleset,
    units,
    inHand.phase,
    keywords,
    sizes,
    elsewhere.map(keyOf),
  ]);
}
