// Which of a unit's models and weapons a clause reaches.
import { isOn } from "../../models/activeRules";
import { ownDefencesIn } from "../../models/army/terms";
import { distinct } from "../../models/army/unit";
import { RANGES } from "../../models/limits";
import { keysOn, rowOf } from "../../models/rules";
import type { WeaponDraft } from "../../models/weapon";
import type { Clause } from "./abilities/reading";
import { uncountedClause } from "./clauseAbilities";
import { type Model, type Squad, modelsIn, modelsNamed } from "./models";
import type { Source } from "./sources";
import { type Row, nameApart } from "./weapons";
import { wordsOf } from "./wording";

/** Those that a text means, by their keyword or by a name that can leave out the mode or a word. */
function weaponsNamed<W extends WeaponDraft>(said: string[], weapons: W[]): W[] {
  const stemOf = ({ name }: W): string => wordsOf(name.split(/ - | \(| hunter/i)[0]).join();
  return said.flatMap((each) => {
    const name = each.replace(/\b(?:weapon|profile|attack)s?\b|[[\]]/gi, "").trim();
    const words = wordsOf(name);
    const key = keysOn("weapon").find((rule) => wordsOf(rowOf(rule).name).join() === words.join());
    const ways = [
      (weapon: W) => stemOf(weapon) === words.join(),
      (weapon: W) => !!key && isOn(key, weapon.rules[key]),
      (weapon: W) => words.length > 0 && words.every((word) => wordsOf(weapon.name).includes(word)),
    ];
    return ways.map((fits) => weapons.filter(fits)).find((found) => found.length > 0) ?? [];
  });
}

/** For other units than its own. It is not counted if none of them has a weapon that it names. */
export function amongWeapons(clause: Clause, weapons: WeaponDraft[]): Clause {
  if (clause.weapons.length === 0) return clause;
  const names = distinct(weaponsNamed(clause.weapons, weapons).map(({ name }) => name));
  return { ...clause, weapons: names, ...(names.length === 0 && { effects: {} }) };
}

export function modelsReached({ who, models }: Clause, { bearers }: Source, squad: Squad): Model[] {
  const all = who === "model" ? bearers : squad.models;
  if (models.length === 0) return all;
  return [...new Set(models.flatMap((name) => modelsNamed(name, squad, all)))];
}

/** Whether the file tells which models have it. */
export function isPlaced({ who, models }: Clause, { isPlaced }: Source): boolean {
  return who !== "model" || models.length > 0 || isPlaced;
}

function offence(clause: Clause, models: Model[], isOwn: boolean, rows: Row[]): Clause[] {
  const { effects, kind, weapons: said, dicePerModel } = clause;
  if (effects.mortalWounds) {
    const dice = effects.mortalWounds.dice * (dicePerModel ? modelsIn(models) : 1);
    const mortalWounds = { ...effects.mortalWounds, dice: Math.min(dice, RANGES.mortalDice.max) };
    return [{ ...clause, effects: { ...effects, mortalWounds } }];
  }
  if (!isOwn && said.length === 0) return [clause];
  const isTheirs = (model: Model): boolean => models.includes(model);
  const carried = rows.filter(
    ({ weapon, carriers }) => (!kind || weapon.kind === kind) && [...carriers].some(isTheirs),
  );
  const named = weaponsNamed(
    said,
    carried.map(({ weapon }) => weapon),
  );
  const reached = carried.filter(({ weapon }) => said.length === 0 || named.includes(weapon));
  if (reached.length === 0) return [];
  nameApart(reached, rows);
  const isExact = reached.every(({ carriers }) => [...carriers].every(isTheirs));
  const weapons = distinct(reached.map(({ weapon }) => weapon.name));
  const kinds = new Set(reached.map(({ weapon }) => weapon.kind));
  const itsKind = said.length > 0 && kinds.size === 1 ? reached[0].weapon.kind : kind;
  return [{ ...clause, weapons, kind: itsKind, enabled: clause.enabled && isExact }];
}

function defence(clause: Clause, isOwn: boolean): Clause[] {
  const { stealth } = clause.effects;
  const own = { ...ownDefencesIn(clause.effects), ...(stealth && { stealth }) };
  const keys = Object.keys(clause.effects);
  // In a joined unit, any other defence of one model would cover them all.
  if (isOwn) return [{ ...clause, enabled: clause.enabled && keys.every((key) => key in own) }];
  const isGift = clause.when === null && keys.some((key) => key in own);
  return isGift ? [clause, { ...clause, effects: own, when: "leading" }] : [clause];
}

/** The models that have an attacking rule which their fellows lack. */
export function singledOutIn(squad: Squad, sources: Source[]): Model[] {
  return sources.flatMap((source) =>
    source.reading.clauses.flatMap((clause) => {
      const models = modelsReached(clause, source, squad);
      const isOwn = clause.role === "attacker" && !clause.effects.mortalWounds;
      return isOwn && models.length < squad.models.length ? models : [];
    }),
  );
}

/** The clause as abilities of the unit would have it. */
export function withinUnit(said: Clause, source: Source, squad: Squad, rows: Row[]): Clause[] {
  const models = modelsReached(said, source, squad);
  const clause = { ...said, enabled: said.enabled && isPlaced(said, source) };
  const isAll = models.length === squad.models.length;
  const isLeadersOwn = squad.canLead && (said.who === "model" || said.models.length > 0);
  // It names models of the squad that it joins, or some that only the player can tell.
  if (models.length === 0) return [{ ...clause, enabled: false }];
  if (clause.role === "attacker") return offence(clause, models, !isAll || isLeadersOwn, rows);
  if (!isAll) return [uncountedClause("defender")];
  return squad.canLead ? defence(clause, isLeadersOwn) : [clause];
}
