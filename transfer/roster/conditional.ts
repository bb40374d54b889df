// A weapon keyword that holds only against some targets becomes an ability.
import { type Ability, abilitySchema } from "../../models/ability";
import { titleOf } from "../../models/activeRules";
import { type PrintedRule, effectsOf } from "../../models/printedRules";
import { type Row, nameApart } from "./weapons";
import type { Remark } from "./wording";

export function conditionalAbilities(rows: Row[], remark: Remark): Ability[] {
  const found = new Map<string, { name: string; rule: PrintedRule; rows: Row[] }>();
  for (const row of rows) {
    for (const rule of row.profile.conditional) {
      const name = `${titleOf(rule)}: ${rule.against}`;
      const key = `${row.weapon.kind} ${name.toLowerCase()}`;
      found.set(key, { name, rule, rows: [...(found.get(key)?.rows ?? []), row] });
    }
  }
  return [...found.values()].flatMap(({ name, rule, rows: having }) => {
    const { kind } = having[0].weapon;
    nameApart(having, rows);
    const weapons = having.map(({ weapon }) => weapon.name);
    const effects = effectsOf(rule);
    const { data } = abilitySchema.safeParse({
      name,
      effects: effects ?? {},
      kind,
      weapons,
      against: rule.against,
    });
    if (!data || !effects) remark(`${weapons[0]}: ${name} is not counted.`);
    return data ?? [];
  });
}
