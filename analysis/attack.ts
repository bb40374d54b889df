// The one road from units to what the engine takes, for Simulate and a game alike.
import type { Played, Reply } from "../engine";
import type { Ability } from "../models/ability";
import {
  type Combatant,
  type Unit,
  mainProfile,
  resolveAttacker,
  resolveDefender,
  rolesOf,
  survivingAttacker,
} from "../models/army";
import { factKey, switchKey } from "../models/army/held";
import {
  type Against,
  type Attack,
  type Attacking,
  targetLeft,
  withoutExtras,
} from "../models/attack";
import { memoized } from "../models/memo";
import { type Modifier, situationFrom } from "../models/modifiers";
import type { Ruleset } from "../models/rulesets";
import type { Situation } from "../models/simulation";

type Facts = Readonly<Record<string, boolean>>;

/** What an attacker is told for one attack. */
export interface Orders extends Pick<Situation, "phase" | "rerollWeaponId" | "cpAttackReroll"> {
  /** Those that hold only against this target. */
  modifiers?: readonly Modifier[];
  /** The same for rules, by `factKey`. */
  facts?: Facts;
  /** By weapon id, where not all of them attack. */
  counts?: Readonly<Record<string, number>>;
  /** Its stratagems and mortal wounds went with an earlier attack. */
  isRepeat?: boolean;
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

const waitingOnOthers = memoized(({ parts, rules }: Unit): Ability[] =>
  [
    ...parts.flatMap(rolesOf).flatMap(({ abilities }) => abilities),
    ...rules.flatMap(({ rule: { name, attacker, defender } }) =>
      [...attacker, ...defender].map((each) => ({ ...each, name })),
    ),
  ].filter((ability) => switchKey(ability) !== factKey(ability)),
);

/** The combatant with the rules on that wait for this enemy, or for the two of them. */
export function facing<T extends Combatant>(combatant: T, enemy: Combatant, pair: Facts = {}): T {
  const { unit, overlay } = combatant;
  const met = waitingOnOthers(unit).filter(
    (ability) => (ability.switch === "pair" ? pair : enemy.overlay.switches)?.[factKey(ability)],
  );
  if (met.length === 0) return combatant;
  const switches = {
    ...overlay.switches,
    ...Object.fromEntries(met.map((each) => [switchKey(each), true])),
  };
  return { ...combatant, overlay: { ...overlay, switches } };
}

/** The target's rules that hold only against this attacker, which then carries them. */
function defencesAgainst(attacker: Combatant, target: Combatant, pair?: Facts): Ability[] {
  const alerted = facing(target, attacker, pair);
  if (alerted === target) return [];
  const [usual, now] = [target, alerted].map((each) => targetOf(each)?.defender.abilities ?? []);
  const isUsual = ({ name, fact }: Ability): boolean =>
    usual.some((each) => each.enabled && each.name === name && each.fact === fact);
  return now.filter((ability) => ability.enabled && !isUsual(ability));
}

function withCounts(attacker: Attacking, counts: Orders["counts"]): Attacking {
  if (!counts) return attacker;
  const weapons = attacker.weapons.flatMap((weapon) =>
    counts[weapon.id] === 0 ? [] : { ...weapon, count: counts[weapon.id] ?? weapon.count },
  );
  return { ...attacker, weapons };
}

/** Attackers that can't attack are left out. Null without any, or without a target that stands. */
export function attackOf(
  shared: Pick<Situation, "ruleset" | "phase">,
  team: readonly (readonly [Combatant, Orders?])[],
  target: Combatant,
): Attack | null {
  const against = targetOf(target);
  const attackers = team.flatMap(
    ([combatant, { modifiers = [], facts, counts, isRepeat, ...orders } = {}]) => {
      const attacker = attackerOf(facing(combatant, target, facts));
      if (!attacker) return [];
      const situation = { ...attacker.situation, ...situationFrom(modifiers), ...orders };
      const defences = defencesAgainst(combatant, target, facts);
      const abilities =
        defences.length > 0 ? [...attacker.abilities, ...defences] : attacker.abilities;
      const whole = { ...attacker, situation, abilities };
      return withCounts(isRepeat ? withoutExtras(whole) : whole, counts);
    },
  );
  if (!against || attackers.length === 0 || targetLeft(against).wounds === 0) return null;
  const situation = { ...shared, ...against.situation, saveRerollWaits: true };
  return { situation, attackers, defender: against.defender };
}

/** How the target strikes back. Null unless it can attack and the attacker can be attacked. */
export function replyOf(attacker: Combatant, target: Combatant, ruleset?: Ruleset): Reply | null {
  const victim = targetOf(facing(attacker, target));
  const { unit, overlay } = facing(target, attacker);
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
