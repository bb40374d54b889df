// One weapon against one target, as odds. The solver, the sampler and the explanation all read
// these odds, and none of them works out a rule again.
import type { Rules } from "../../models/rules";
import { type AttackOdds, attackOdds, blastGroups, fixedAttacks } from "../rules/attacks";
import { isInCover } from "../rules/cover";
import { type DamageOdds, chancePastFnp, damageOdds } from "../rules/damage";
import { extraHits, hitOdds } from "../rules/hit";
import type { RollOdds } from "../rules/roll";
import { armourRoll, chanceToFail, saveRoll } from "../rules/save";
import { takesLethal, woundOdds } from "../rules/wound";
import { lineAt, modelsAliveAt, pickAt, toughestAt } from "../target/states";
import { NO_PICK } from "../target/target";
import type { Chances, WeaponInput } from "../types";
import { type Scene, keepsToughnessOverWaves } from "./scene";
import { rulesFor } from "./weaponRules";

/** How one stat line stands up to the weapon. */
export interface Defence {
  /** Against the toughness that the unit has while this line is the first alive. */
  wound: RollOdds;
  saveOn: number;
  invulnerable: boolean;
  damage: DamageOdds;
  devastating: DamageOdds;
  /** The chance that one wound of Devastating damage gets past Feel No Pain. */
  mortalPast: number;
}

/** The solver's counts of a weapon's dice, since it meets the same opening from many states. */
interface Counted {
  key: number;
  length: Chances;
  earlier: Counted | null;
}

export interface Volley {
  weapon: WeaponInput;
  rules: Rules;
  scene: Scene;
  attacks: AttackOdds;
  hit: RollOdds;
  extraHits: Chances | null;
  precision: boolean;
  /** By line. */
  defences: Defence[];
  counted: Counted | null;
  /** For a batch of identical attacks: each weapon row by itself. `weapon` is the first's. */
  rows: Volley[] | null;
}

/** What is settled as the weapon starts. */
export interface Opening {
  blastGroups: number;
  pick: number;
  /** The line that takes its first wound. */
  line: number;
  wound: RollOdds;
  lethal: boolean;
}

export function compileVolley(weapon: WeaponInput, scene: Scene): Volley {
  const rules = rulesFor(weapon, scene);
  const inCover = isInCover(weapon, rules, scene);
  const { lines, split } = scene.target;
  const defences = new Array<Defence>(lines.length);
  for (let at = 0; at < lines.length; at++) {
    const line = lines[at];
    const armour = armourRoll(weapon, rules, inCover, line, scene);
    const saveOn = saveRoll(armour, rules, line);
    const past = chancePastFnp(rules, line, false);
    const mortalPast = rules.devastatingWounds ? chancePastFnp(rules, line, true) : past;
    const damage = damageOdds(weapon, rules, past, scene);
    const devastating = mortalPast === past ? damage : damageOdds(weapon, rules, mortalPast, scene);
    const wound = woundOdds(weapon, rules, line.toughness, scene);
    defences[at] = {
      wound,
      saveOn,
      invulnerable: saveOn < armour,
      damage,
      devastating,
      mortalPast,
    };
  }
  return {
    weapon,
    rules,
    scene,
    attacks: attackOdds(weapon, rules, scene),
    hit: hitOdds(weapon, rules, inCover, scene),
    extraHits: extraHits(rules),
    precision: split && rules.precision && !scene.situation.sparePrecision,
    defences,
    counted: null,
    rows: null,
  };
}

function toughnessSetAt({ ruleset, state: start }: Scene, state: number, metAt: number): number {
  if (ruleset.toughnessPerWeapon) return state;
  return keepsToughnessOverWaves(ruleset) ? start : metAt;
}

/** `metAt` is the state in which the weapon's wave started. */
export function openingOf(volley: Volley, state: number, metAt: number): Opening {
  const { rules, scene, attacks, defences } = volley;
  const { target } = scene;
  const pick = volley.precision ? pickAt(target, state) : NO_PICK;
  const mixed = defences.length > 1;
  const line = mixed ? lineAt(target, state, pick) : 0;
  const toughest = mixed ? toughestAt(target, toughnessSetAt(scene, state, metAt)) : 0;
  const { wound } = defences[toughest];
  return {
    blastGroups: attacks.perBlastGroup > 0 ? blastGroups(modelsAliveAt(target, metAt)) : 0,
    pick,
    line,
    wound,
    lethal:
      rules.lethalHits && takesLethal(rules, wound, chanceToFail(defences[line].saveOn), scene),
  };
}

export function mostHits({ attacks, extraHits: extra }: Volley, blastGroups: number): number {
  let most = fixedAttacks(attacks, blastGroups);
  for (let at = 0; at < attacks.rolled.length; at++)
    most += attacks.rolled[at].copies * (attacks.rolled[at].each.chances.length - 1);
  return most * (extra ? extra.length : 1);
}

/** Devastating Wounds that wait for the attacker's other damage. */
export interface Deferred {
  /** One wound's damage, after the part of Feel No Pain that every line has. */
  damage: DamageOdds;
  /** By line: the chance that a point of that damage gets past the rest. */
  past: number[];
}

export function deferredOf({ defences }: Volley): Deferred {
  const frailest = defences.reduce((a, b) => (b.mortalPast > a.mortalPast ? b : a));
  const past = defences.map(({ mortalPast }) => mortalPast / frailest.mortalPast);
  return { damage: frailest.devastating, past };
}
