// Seeded random units for the property tests and the benchmark.
import type { Attacker, Defender } from "../models/profile";
import { REROLLS } from "../models/ruleValues";
import type { Situation } from "../models/simulation";
import { type Scenario, makeAttacker, makeDefender, makeScenario } from "./profiles";

export class Generator {
  /** `ruleRate` is how often each special rule is on: about 0.06 in real armies. */
  constructor(
    protected readonly rng: () => number,
    private readonly ruleRate: number,
  ) {}

  pick<T>(options: readonly T[]): T {
    return options[Math.floor(this.rng() * options.length)];
  }

  protected rule<T>(options: readonly T[]): T | undefined {
    return this.rng() < this.ruleRate ? this.pick(options) : undefined;
  }

  protected flags(...names: string[]): Record<string, true | undefined> {
    return Object.fromEntries(names.map((name) => [name, this.rule([true as const])]));
  }

  protected grantableRules() {
    return {
      ...this.flags("lethalHits", "devastatingWounds", "ignoresCover"),
      sustainedHits: this.rule([1, 1, 2, 3, "D3"] as const),
      hitMod: this.rule([-1, 1]),
      woundMod: this.rule([-1, 1]),
      rerollHits: this.rule(REROLLS),
      rerollWounds: this.rule(REROLLS),
      criticalHitOn: this.rule([2, 4, 5, 5]),
    };
  }

  attacker(): Attacker {
    const weapons = Array.from({ length: this.pick([1, 1, 1, 2, 2, 3]) }, (_, index) => ({
      name: `Weapon ${index + 1}`,
      kind: this.rule(["melee"]),
      count: this.rule([1, 2, 3]),
      enabled: index > 0 ? this.rule([true, false]) : true,
      attacks: this.pick(["1", "2", "2", "3", "4", "6", "D3", "D6", "D6+1"]),
      skill: this.pick([2, 3, 3, 4, 4, 5, 6]),
      strength: this.pick([3, 4, 4, 5, 6, 8, 9, 12]),
      ap: this.pick([0, 0, 1, 1, 2, 3, 4]),
      damage: this.pick(["1", "1", "1", "2", "2", "3", "D3", "D6", "D6+2"]),
      rules: {
        ...this.grantableRules(),
        ...this.flags("autoHits", "blast", "twinLinked", "heavy", "lance"),
        anti: this.rule([[{ keyword: "Vehicle", threshold: this.pick([2, 3, 4, 5]) }]]),
        rapidFire: this.rule(["1", "2", "D3"]),
        melta: this.rule([1, 2, 4]),
        blastAttacks: this.rule([2]),
      },
    }));
    const models = this.pick([1, 1, 1, 2, 3, 5, 10]);
    return makeAttacker(weapons, { models, toughness: this.pick([3, 4, 9, 12]), points: 100 });
  }

  defender(): Defender {
    const shapes = [
      [10, 1],
      [20, 1],
      [5, 2],
      [10, 2],
      [5, 3],
      [3, 4],
      [2, 7],
      [1, 5],
      [1, 12],
      [1, 22],
    ];
    const [models, woundsPerModel] = this.pick(shapes);
    return makeDefender({
      ...this.flags("minusOneDamage", "halfDamage", "minusOneToHit", "minusOneToWound"),
      models,
      woundsPerModel,
      toughness: this.pick([3, 4, 4, 5, 6, 9, 11]),
      save: this.pick([2, 3, 3, 4, 5, 6, 7]),
      invuln: this.pick([null, null, 4, 5]),
      fnp: this.rule([4, 5, 6]),
      keywords: [this.pick(["INFANTRY", "VEHICLE"])],
      points: 120,
    });
  }

  scenario(attackerCount: number): Scenario {
    const attackers = Array.from({ length: attackerCount }, () => this.attacker());
    const defender = this.defender();
    const pool = defender.models * defender.woundsPerModel;
    const situation: Situation = {
      ...this.flags("inCover", "grenade", "tankShock", "cpSaveReroll"),
      ...this.flags("halfRange", "stationary", "charged"),
      ruleset: this.pick(["classic", "eleventh"] as const),
      phase: this.rule(["all", "shooting", "shooting", "melee"] as const),
      boosts: this.rule([{ ...this.grantableRules(), apMod: this.rule([-1, 1]) }]),
      woundsLost: this.rule([{ [defender.id]: Math.floor(this.rng() * pool) }]),
      rerollWeaponId: this.rule(attackers[0].weapons)?.id,
    };
    return makeScenario(attackers, [defender], situation);
  }
}

/** The largest valid profiles: `deadly` ones wipe at once, the others never do. */
export function largestScenario(deadly: boolean): Scenario {
  const weapon = deadly
    ? { damage: "20D6+200", rules: { sustainedHits: "D3", devastatingWounds: true } }
    : { skill: 6, strength: 1 };
  const weapons = Array.from({ length: 30 }, () => ({ attacks: "20D6+200", ...weapon }));
  return makeScenario(
    [makeAttacker(weapons, { models: 100 })],
    [makeDefender({ woundsPerModel: 30, toughness: 14, save: 2, fnp: 2 })],
    { iterations: 1_000 },
  );
}
