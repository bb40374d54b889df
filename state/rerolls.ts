// Which attackers the command points really reach against one target, in a game or a simulation.
import { RULESETS, type Task, explain } from "../engine";
import { type Against, type Attack, type Attacking, situationFor } from "../models/attack";
import type { Situation } from "../models/simulation";

/** Whether each side has one re-roll in all, and not one for each attacker. */
export function rerollsOnce({ ruleset = "classic" }: Situation): boolean {
  return RULESETS[ruleset].stratagemsOnce;
}

/** The ids of its attacking weapons against which a save could be re-rolled. */
export function weaponsMeetingASave(
  { situation, defender }: Against,
  attacker: Attacking,
): string[] {
  const asked = { ...attacker.situation, cpSaveReroll: true, rerollWeaponId: null };
  const { weapons } = explain(situation, { ...attacker, situation: asked }, defender);
  return weapons.flatMap(({ weapon, notes }) =>
    notes.some(({ rule, skipped }) => rule === "saveReroll" && !skipped) ? weapon.id : [],
  );
}

function changed(attacker: Attacking, changes: Situation): Attacking {
  if (Object.keys(changes).length === 0) return attacker;
  return { ...attacker, situation: { ...attacker.situation, ...changes } };
}

/**
 * Drops a plan for a weapon that can't use it here, so that the save re-roll goes to the first
 * failed save. Where there is only one, it passes over attackers that allow no save.
 */
export function* withUsableRerolls(attack: Attack): Task<Attacking[]> {
  const { situation, attackers, defender } = attack;
  let isUnclaimed = rerollsOnce(situation) && attackers.length > 1;
  const usable: Attacking[] = [];
  for (const attacker of attackers) {
    const { cpSaveReroll, rerollWeaponId, cpAttackReroll } = situationFor(situation, attacker);
    const changes: Situation = {};
    if (cpSaveReroll && (rerollWeaponId || isUnclaimed)) {
      const saved = weaponsMeetingASave(attack, attacker);
      if (rerollWeaponId && !saved.includes(rerollWeaponId)) changes.rerollWeaponId = null;
      if (isUnclaimed && saved.length === 0) changes.cpSaveReroll = false;
      else isUnclaimed = false;
      yield 0;
    }
    if (cpAttackReroll) {
      const { weapons } = explain(situation, attacker, defender);
      if (!weapons.some(({ weapon }) => weapon.id === cpAttackReroll.weaponId))
        changes.cpAttackReroll = null;
    }
    usable.push(changed(attacker, changes));
  }
  return usable;
}

/** After `withUsableRerolls`: leaves a side's one re-roll with the attacker that the engine gives it. */
export function withSpentRerolls({ situation, attackers }: Attack): readonly Attacking[] {
  if (!rerollsOnce(situation)) return attackers;
  const saving = attackers.filter((each) => situationFor(situation, each).cpSaveReroll);
  const saved = saving.find((each) => each.situation?.rerollWeaponId) ?? saving[0];
  const spender = attackers.find((each) => each.situation?.cpAttackReroll);
  return attackers.map((each) =>
    changed(each, {
      ...(each !== saved && { cpSaveReroll: false, rerollWeaponId: null }),
      ...(each !== spender && { cpAttackReroll: null }),
    }),
  );
}
