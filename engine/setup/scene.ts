// Gathers the effects from outside the weapons, and judges their conditions.
import type { Condition } from "../../models/ability";
import { situationFor } from "../../models/attack";
import { passesTest } from "../../models/keywordTest";
import { nameKey } from "../../models/names";
import { type RuleKey, type Rules, NO_RULES, keysOn } from "../../models/rules";
import { type Differences, RULESETS } from "../../models/rulesets";
import type { Situation } from "../../models/simulation";
import type { Solve } from "../exact/solves";
import { WORK_LIMIT } from "../exact/work";
import { isTargetCondition, keywordsAt, meetsCondition, meetsLines } from "../target/standing";
import type { Target } from "../target/target";
import type { AbilityInput, AttackerInput } from "../types";
import type { Volley } from "./volley";

export type Origin = "weapon" | "modifier" | "ability" | "target";

/** One effect from outside the weapon. */
export interface Grant {
  key: RuleKey;
  value: unknown;
  origin: Origin;
  ability: AbilityInput | null;
  /** The `nameKey`s of the weapons that its ability names, if it names any. */
  weaponKeys: string[] | null;
  /** The condition of its ability that does not hold. */
  unmet: Condition | "against" | "lines" | null;
}

/** What every rule may consult besides the weapon. */
export interface Scene {
  situation: Situation;
  ruleset: Differences;
  attacker: AttackerInput;
  target: Target;
  /** The state in which the attacker meets the target, and whether another could change a rule. */
  state: number;
  varies: boolean;
  /** The target's keywords in that state, once asked for. */
  keywords: string[] | null;
  grants: Grant[];
  /** The solver's work that is left for comparing weapons and phases. Below 0, some were guessed. */
  trialWork: number;
  /** What has been worked out so far: volleys by their weapon's place, and solves by their starting state. */
  volleys: Volley[];
  solves: Solve[][] | null;
  /** Whether identical attackers share it, so that solves from later states may serve again. */
  isShared: boolean;
}

const DEFENCES = keysOn("defender");

export function targetPasses(test: string, scene: Scene): boolean {
  return passesTest(test, (scene.keywords ??= keywordsAt(scene.target, scene.state)));
}

/** It also notes on the scene that a condition depends on the state. */
function unmetBy(ability: AbilityInput, scene: Scene): Grant["unmet"] {
  const { when, against, whileAlive, onceDead } = ability;
  const { situation, target, state } = scene;
  if (whileAlive || onceDead) {
    scene.varies = true;
    if (!meetsLines(ability, target, state)) return "lines";
  }
  if (when && isTargetCondition(when)) {
    scene.varies = true;
    if (!meetsCondition(when, target, state)) return when;
  } else if (when && !situation[when as keyof Situation]) {
    // No situation has "leading" or the unit's own strength: the resolver clears those that hold.
    return when;
  }
  return against && !targetPasses(against, scene) ? "against" : null;
}

function grant(
  scene: Scene,
  effects: Partial<Rules>,
  origin: Origin,
  ability: AbilityInput | null,
): void {
  const unmet = ability && unmetBy(ability, scene);
  const weaponKeys = ability?.weapons?.length ? ability.weapons.map(nameKey) : null;
  for (const key of Object.keys(effects) as RuleKey[]) {
    const value = effects[key];
    if (value && value !== NO_RULES[key])
      scene.grants.push({ key, value, origin, ability, weaponKeys, unmet });
  }
}

function grantAbilities(scene: Scene, abilities: AbilityInput[]): void {
  for (let at = 0; at < abilities.length; at++) {
    const ability = abilities[at];
    if (ability.enabled !== false && ability.effects)
      grant(scene, ability.effects, "ability", ability);
  }
}

export function rulesetOf({ ruleset = "classic" }: Situation): Differences {
  return RULESETS[ruleset];
}

/** Where all weapons are in the first wave, its start gives the toughness, which is quicker. */
export function keepsToughnessOverWaves(ruleset: Differences): boolean {
  return ruleset.ordersByPhase && !ruleset.toughnessPerWeapon;
}

function hasSeveralToughnesses({ lines }: Target): boolean {
  return lines.some(({ toughness }) => toughness !== lines[0].toughness);
}

function withGrants(scene: Scene): Scene {
  const { situation, attacker } = scene;
  const { defender } = scene.target;
  if (situation.boosts) grant(scene, situation.boosts, "modifier", null);
  if (attacker.abilities?.length) grantAbilities(scene, attacker.abilities);
  if (defender.abilities?.length) grantAbilities(scene, defender.abilities);
  for (let at = 0; at < DEFENCES.length; at++) {
    if (defender[DEFENCES[at]]) grant(scene, { [DEFENCES[at]]: true }, "target", null);
  }
  if (situation.inCover) grant(scene, { cover: true }, "target", null);
  return scene;
}

/** Against the target as it stands before any attacker. */
export function setScene(shared: Situation, attacker: AttackerInput, target: Target): Scene {
  const situation = situationFor(shared, attacker);
  const ruleset = rulesetOf(situation);
  const { defender, lines } = target;
  return withGrants({
    situation,
    ruleset,
    attacker,
    target,
    state: 0,
    varies:
      defender.keywordLines !== undefined ||
      (lines.length > 1 && keepsToughnessOverWaves(ruleset) && hasSeveralToughnesses(target)),
    keywords: null,
    grants: [],
    trialWork: WORK_LIMIT,
    volleys: [],
    solves: null,
    isShared: false,
  });
}

export function sceneAt(scene: Scene, state: number): Scene {
  return withGrants({ ...scene, state, keywords: null, grants: [], volleys: [], solves: null });
}
