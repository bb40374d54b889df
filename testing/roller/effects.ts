// Which effects reach an attack, and what several of them come to together.
import type { Ability } from "../../models/ability";
import type { Attacker, Defender, Defending } from "../../models/profile";
import type { Effects } from "../../models/rules";
import type { Situation } from "../../models/simulation";
import type { Weapon } from "../../models/weapon";
import { sum } from "./dice";

export interface Fight {
  situation: Situation;
  attacker: Attacker;
  defender: Defending;
}

/** A fight with its phase and its either/or weapons settled. */
export interface ArmedFight extends Fight {
  weapons: Weapon[];
}

type KeyOf<T> = {
  [K in keyof Effects]-?: Effects[K] extends T | undefined ? K : never;
}[keyof Effects];

/** No D6 shows this. */
export const NEVER = 7;

export const same = (a: string, b: string): boolean =>
  a.trim().toUpperCase() === b.trim().toUpperCase();

export function targets(test: string | null, { keywords }: Defender): boolean {
  if (test === null) return true;
  const negated = same(test.slice(0, 4), "non-");
  const wanted = test.slice(negated ? 4 : 0).split("/");
  return wanted.some((one) => keywords.some((keyword) => same(keyword, one))) !== negated;
}

/** The resolver and `asItStands` settle the other conditions; what still waits is not in play. */
export function abilitiesInPlay({ situation, attacker, defender }: Fight): Ability[] {
  const met = (["charged", "stationary", "halfRange"] as const).filter((key) => situation[key]);
  return [...attacker.abilities, ...defender.abilities].filter(
    ({ enabled, against, when }) =>
      enabled && targets(against, defender) && (!when || met.some((key) => key === when)),
  );
}

function reaches({ kind, weapons }: Ability, weapon: Weapon | null): boolean {
  const isNamed = weapons.some((name) => weapon && same(name, weapon.name));
  return (kind === null || kind === weapon?.kind) && (weapons.length === 0 || isNamed);
}

/** What bears on a weapon, or with null on mortal wounds that come from none. */
export class Sources {
  private readonly all: Effects[];

  constructor(fight: Fight, weapon: Weapon | null) {
    const { situation, defender } = fight;
    const abilities = abilitiesInPlay(fight).filter((ability) => reaches(ability, weapon));
    this.all = [
      weapon?.rules ?? {},
      situation.boosts ?? {},
      ...abilities.map((ability) => ability.effects),
      {
        halfDamage: defender.halfDamage,
        minusOneDamage: defender.minusOneDamage,
        hitMod: defender.minusOneToHit ? -1 : 0,
        woundMod: defender.minusOneToWound ? -1 : 0,
      },
    ];
  }

  any(key: KeyOf<boolean>): boolean {
    return this.all.some((effects) => effects[key]);
  }

  each(key: KeyOf<number>): number[] {
    return this.all.map((effects) => effects[key] ?? 0);
  }

  total(key: KeyOf<number>): number {
    return sum(this.each(key));
  }

  lowest(...keys: KeyOf<number | null>[]): number {
    return Math.min(...keys.flatMap((key) => this.all.map((effects) => effects[key] ?? NEVER)));
  }

  reroll(key: "rerollHits" | "rerollWounds", own: Effects["rerollHits"] = "none") {
    const held = [own, ...this.all.map((effects) => effects[key])];
    return (["nonCritical", "failed", "ones"] as const).find((kind) => held.includes(kind));
  }

  sustainedHits(): string {
    const rank = (hits: number | "D3"): number => (hits === "D3" ? 2 : hits);
    const held = this.all.map((effects) => effects.sustainedHits ?? 0);
    return String(held.reduce((best, hits) => (rank(hits) > rank(best) ? hits : best)));
  }
}
