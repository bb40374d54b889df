// Seeded random fights with leaders, abilities, either/or weapons and command points. They have a
// stream of their own, so that the benchmark's units stay the same.
import { type Ability, CONDITIONS } from "../models/ability";
import type { Attacker, Defender, Defending } from "../models/profile";
import type { Effects } from "../models/rules";
import { RULESET_KEYS } from "../models/rulesets";
import type { Situation } from "../models/simulation";
import { WEAPON_KINDS } from "../models/weapon";
import { EFFECT_KEYS, EFFECT_VALUES, ON } from "./effectValues";
import { Generator } from "./generators";
import { type Scenario, makeAttacker, makeDefender, makeScenario } from "./profiles";
import type { SituatedAttacker } from "./roller";

const KEYWORD_TESTS = ["infantry", "VEHICLE", "Monster/Vehicle", "non-MONSTER/VEHICLE", "Non-Fly"];
const TARGET_CONDITIONS = CONDITIONS.filter((when) => when.startsWith("target"));

export class ArmyGenerator extends Generator {
  private several<T>(counts: number[], make: () => T): T[] {
    return Array.from({ length: this.pick(counts) }, make);
  }

  private rare<T>(options: readonly T[]): T | undefined {
    return this.pick([this.rule(options), undefined]);
  }

  private effects(keys: (keyof Effects)[]): Effects {
    const entries = this.several([1, 2, 3], () => {
      const key = this.pick(keys);
      return [key, this.pick<unknown>(EFFECT_VALUES[key])] as const;
    });
    return Object.fromEntries(entries);
  }

  private abilities(keys: (keyof Effects)[]) {
    return this.several([0, 1, 2, 3], () => ({
      name: "Ability",
      effects: this.effects(keys),
      enabled: this.rare([true, false]),
      kind: this.rule(WEAPON_KINDS),
      weapons: this.rare([["Weapon 1"], ["Weapon 2", "Weapon 3"]]),
      against: this.rare(KEYWORD_TESTS),
      when: this.pick([this.rule(CONDITIONS), this.rule(TARGET_CONDITIONS)]),
    }));
  }

  private armyAttacker(): Attacker {
    const { weapons, models, toughness } = this.attacker();
    const hasChoice = this.rule(ON);
    const armed = weapons.map(({ rules, ...weapon }) => ({
      ...weapon,
      kind: this.pick(["ranged", "ranged", "melee"]),
      choice: hasChoice && this.pick(["Mode", "Mode", "Mode", "Grip", null]),
      against: this.rare([null, ...KEYWORD_TESTS]),
      rules: {
        ...rules,
        ...this.flags("precision", "psychic", "hazardous"),
        indirectFire: this.pick([true, false]),
        anti: rules.anti.map((anti) => ({ ...anti, keyword: this.pick(KEYWORD_TESTS) })),
      },
    }));
    const original = this.pick(armed);
    const twins = this.several([0, 0, 1], () => ({
      ...original,
      name: "Twin",
      attacks: this.pick(["1", "3", "D6"]),
      count: this.pick([1, 2, 5]),
      choice: null,
    }));
    return makeAttacker([...armed, ...twins], {
      models,
      toughness,
      points: this.pick([60, 100, 100, 150, 220, 0, null]),
      abilities: this.abilities([...EFFECT_KEYS, "mortalWounds", "mortalWounds", "mortalWounds"]),
    });
  }

  private armyDefender(): Defender {
    const groups = this.several([0, 1, 1, 1, 2, 2, 3], () => ({
      name: "Attached",
      models: this.pick([1, 1, 1, 2, 3]),
      toughness: this.pick([3, 4, 5, 6, 9]),
      save: this.pick([2, 3, 4, 6, 7]),
      invuln: this.pick([null, 4, 5]),
      woundsPerModel: this.pick([1, 2, 3, 4, 6]),
      fnp: this.rule([4, 5, 6]),
      character: this.pick([true, true, false]),
      points: this.pick([null, 20, 65]),
    }));
    const defender = this.defender();
    return makeDefender({
      ...defender,
      // A small squad lets attacks reach the lines behind it.
      models: Math.min(defender.models, this.pick([2, 5, 20])),
      points: this.rare([null, 200]) === null ? null : 250,
      keywords: this.pick([["Infantry"], ["INFANTRY", "Fly"], ["Vehicle"], ["MONSTER"]]),
      abilities: this.abilities([...EFFECT_KEYS, "cover", "cover", "stealth"]),
      groups,
    });
  }

  /** Some of its lines' numbers, and at least one. */
  private linesOf({ groups }: Defender): number[] {
    const all = [0, ...groups.map((_, index) => index + 1)];
    return [...new Set(this.several([1, 1, 2], () => this.pick(all)))];
  }

  /** As the resolver ties abilities to the target's stat lines. */
  private tied<T extends { abilities: Ability[] }>(profile: T, target: Defender): T {
    if (target.groups.length === 0) return profile;
    const abilities = profile.abilities.map((ability) => ({
      ...ability,
      ...this.rule([{ whileAlive: this.several([1, 2], () => this.linesOf(target)) }]),
      ...this.rule([{ onceDead: this.linesOf(target) }]),
    }));
    return { ...profile, abilities };
  }

  /** With what only the resolver sets. */
  private resolved(defender: Defender): Defending {
    if (defender.groups.length === 0) return defender;
    const groups = defender.groups.map((group) => ({ ...group, leader: this.pick([true, false]) }));
    const among = (characters: boolean): number[] =>
      [{ character: false }, ...groups].flatMap(({ character }, index) =>
        character === characters ? index : [],
      );
    const fleeting = { [this.pick(defender.keywords)]: this.linesOf(defender) };
    return {
      ...this.tied(defender, defender),
      groups,
      keywordLines: this.pick([undefined, fleeting]),
      hitFirst: this.pick([undefined, among(false).at(-1)]),
      precisionAt: this.pick([undefined, among(true).at(-1)]),
    };
  }

  private woundsLost(defender: Defender): number | number[] {
    const byLine = [defender, ...defender.groups].map(({ models, woundsPerModel }) => {
      const pool = models * woundsPerModel;
      return this.pick([0, pool, ...this.several([3], () => Math.floor(this.rng() * pool))]);
    });
    return this.pick([byLine, byLine, byLine.reduce((total, lost) => total + lost)]);
  }

  /** What can differ from one attacker to the next. */
  private circumstances(attackers: Attacker[]): Situation {
    const weapons = attackers.flatMap((attacker) => attacker.weapons);
    const { id: weaponId, damage } = this.pick(weapons);
    const rolls = ["hit", "wound", "damage", "damage", "damage", "damage"] as const;
    const roll = this.pick(rolls.filter((each) => each !== "damage" || damage.includes("D")));
    return {
      ...this.flags("inCover", "grenade", "tankShock", "cpSaveReroll"),
      ...this.flags("halfRange", "stationary", "charged"),
      overwatch: this.rare(ON),
      indirect: this.rare(ON),
      sparePrecision: this.rare(ON),
      phase: this.rule(["all", "shooting", "shooting", "melee", "stronger"] as const),
      boosts: this.rule([this.effects(EFFECT_KEYS.filter((key) => key !== "mortalWounds"))]),
      rerollWeaponId: this.rule(weapons)?.id,
      cpAttackReroll: this.pick([undefined, { roll, weaponId }]),
    };
  }

  armyScenario(attackerCount: number): Scenario {
    const defender = this.resolved(this.armyDefender());
    const attackers = this.several([attackerCount], () => this.tied(this.armyAttacker(), defender));
    return makeScenario(attackers, [defender], {
      ...this.circumstances(attackers),
      ruleset: this.pick(RULESET_KEYS),
      woundsLost: this.rule([{ [defender.id]: this.woundsLost(defender) }]),
    });
  }

  /** The attacker with a situation of its own, which turns some things on and some off. */
  situated(attacker: Attacker): SituatedAttacker {
    const off = { inCover: false, grenade: false, tankShock: false, cpSaveReroll: false };
    const own = this.circumstances([attacker]);
    const changes = [
      ...Object.entries({ ...off, boosts: {}, cpAttackReroll: null }).filter(() => this.rule(ON)),
      ...Object.entries(own).filter(([, value]) => value !== undefined),
    ];
    return { ...attacker, situation: Object.fromEntries(changes) };
  }
}
