// The one road from units to what the engine takes, for Simulate and a game alike.
import type { Played, Reply } from "../engine";
import {
  type Combatant,
  mainProfile,
  resolveAttacker,
  resolveDefender,
  survivingAttacker,
} from "../models/army";
import { type Against, type Attack, type Attacking, targetLeft } from "../models/attack";
import { memoized } from "../models/memo";
import { type Modifier, situationFrom } from "../models/modifiers";
import type { Ruleset } from "../models/rulesets";
import type { Situation } from "../models/simulation";

/** What an attacker is told for one attack. */
export interface Orders extends Pick<Situation, "phase" | "rerollWeaponId" | "cpAttackReroll"> {
  /** Those that hold only against this target. */
  modifiers?: readonly Modifier[];
}

/** Null if nothing of it can attack. */
export const attackerOf = memoized(({ unit, overlay, alias }: Combatant): Attacking | null => {
  const attacker = resolveAttacker(unit, overlay);
  const situation = situationFrom(overlay.modifiers?.attacker ?? []);
  return attacker && { ...attacker, ...alias, situation };
});

/** Null if it is no defender. */
export const targetOf = memoized(({ unit, overlay, alias }: Combatant): Against | null => {
  const resolved = resolveDefender(unit, overlay);
  if (!resolved) return null;
  const defender = { ...resolved.defender, ...alias, ownName: mainProfile(unit, "defender")?.name };
  const woundsLost = { [defender.id]: resolved.woundsLost };
  return {
    defender,
    situation: { ...situationFrom(overlay.modifiers?.defender ?? []), woundsLost },
  };
});

/** Attackers that can't attack are left out. Null without any, or without a target that stands. */
export function attackOf(
  shared: Pick<Situation, "ruleset" | "phase">,
  team: readonly (readonly [Combatant, Orders?])[],
  target: Combatant,
): Attack | null {
  const against = targetOf(target);
  const attackers = team.flatMap(([combatant, { modifiers = [], ...orders } = {}]) => {
    const attacker = attackerOf(combatant);
    const situation = { ...attacker?.situation, ...situationFrom(modifiers), ...orders };
    return attacker ? { ...attacker, situation } : [];
  });
  if (!against || attackers.length === 0 || targetLeft(against).wounds === 0) return null;
  const situation = { ...shared, ...against.situation, saveRerollWaits: true };
  return { situation, attackers, defender: against.defender };
}

/** How the target strikes back. Null unless it can attack and the attacker can be attacked. */
export function replyOf(attacker: Combatant, target: Combatant, ruleset?: Ruleset): Reply | null {
  const victim = targetOf(attacker);
  const { unit, overlay } = target;
  if (!victim || !mainProfile(unit, "attacker")) return null;
  const { charged } = situationFrom(overlay.modifiers?.attacker ?? []);
  return {
    situation: { ruleset, charged, woundsLost: victim.situation.woundsLost },
    survivors: (woundsLost) => survivingAttacker(unit, overlay, woundsLost),
    victim: victim.defender,
  };
}

/** The attacker with just the re-rolls that the engine gave it. */
export function asPlayed(attacker: Attacking, { spent }: Played): Attacking {
  const { grenade, tankShock, ...rerolls } = spent;
  return { ...attacker, situation: { ...attacker.situation, ...rerolls } };
}
