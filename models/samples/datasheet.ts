// A short way to write a unit in both roles.
import { type Drafts, attackerSchema, defenderSchema } from "../profile";

type Stats = [attacks: string, skill: number | null, strength: number, ap: number, damage: string];

export interface Datasheet {
  name: string;
  stats: [models: number, toughness: number, save: number, wounds: number, points: number];
  keywords: string[];
  weapons: object[];
  leads?: string;
  /** Further fields of each role. */
  attack?: object;
  defence?: object;
}

export function gun(name: string, stats: Stats, rules: object = {}, fields: object = {}): object {
  const [attacks, skill, strength, ap, damage] = stats;
  return { name, attacks, skill, strength, ap, damage, rules, ...fields };
}

export function blade(name: string, stats: Stats, rules: object = {}, fields: object = {}): object {
  return gun(name, stats, rules, { kind: "melee", ...fields });
}

export function draftsOf(armies: Record<string, Datasheet[]>): Drafts {
  const drafts: Drafts = { attackers: [], defenders: [] };
  for (const [army, datasheets] of Object.entries(armies)) {
    for (const { name, stats, keywords, weapons, leads, attack, defence } of datasheets) {
      const [models, toughness, save, woundsPerModel, points] = stats;
      const both = { name, army, leads, models, toughness, points, tags: ["Sample"] };
      drafts.attackers.push(attackerSchema.parse({ ...both, weapons, ...attack }));
      drafts.defenders.push(
        defenderSchema.parse({ ...both, save, woundsPerModel, keywords, ...defence }),
      );
    }
  }
  return drafts;
}
