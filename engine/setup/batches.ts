// Weapon rows whose attacks are identical roll as one batch, where the rule set says so.
import { areEqual } from "../maths/chances";
import { attacksTogether } from "../rules/attacks";
import type { RollOdds } from "../rules/roll";
import type { Volley } from "./volley";

function haveOneProfile(first: Volley, second: Volley): boolean {
  const { weapon, rules } = first;
  const { weapon: other, rules: its } = second;
  return (
    weapon.strength + rules.strengthMod === other.strength + its.strengthMod &&
    weapon.ap + rules.apMod === other.ap + its.apMod &&
    weapon.damage === other.damage &&
    (rules.autoHits || weapon.skill === other.skill) &&
    (weapon.kind === "melee") === (other.kind === "melee")
  );
}

function oddsOf({ plain, critical, spare }: RollOdds, criticalsMatter: boolean): number[] {
  return [plain + critical, spare, criticalsMatter ? critical : 0];
}

/** All that becomes of one attack. A rule that does not apply leaves no mark here. */
function fateOf({ rules, hit, extraHits, precision, defences }: Volley): number[] {
  const lethal = rules.lethalHits && !rules.autoHits;
  const fate = [+lethal, +precision, +rules.devastatingWounds];
  fate.push(...oddsOf(hit, lethal || extraHits !== null), ...(extraHits ?? []));
  for (const { wound, saveOn, damage, mortalPast } of defences)
    fate.push(-1, ...oddsOf(wound, rules.devastatingWounds), saveOn, mortalPast, ...damage.chances);
  return fate;
}

function areIdentical(first: Volley, second: Volley): boolean {
  return haveOneProfile(first, second) && areEqual(fateOf(first), fateOf(second));
}

export function rowsOf(volley: Volley): Volley[] {
  return volley.rows ?? [volley];
}

/** Each batch stands at its first row's place. */
export function inBatches(rows: Volley[]): Volley[] {
  const batches: Volley[] = [];
  for (let next = 0; next < rows.length; next++) {
    const row = rows[next];
    let at = 0;
    while (at < batches.length && !areIdentical(batches[at], row)) at++;
    const batch = batches[at];
    batches[at] = batch
      ? {
          ...batch,
          attacks: attacksTogether(batch.attacks, row.attacks),
          rows: [...rowsOf(batch), row],
          counted: null,
        }
      : row;
  }
  return batches;
}
