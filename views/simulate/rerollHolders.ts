import { explain } from "../../engine";
import { type Attack, type Attacking, situationFor } from "../../models/attack";

/**
 * For a pool in which each side has one re-roll in all: takes it from the attackers that it never
 * reaches, so that their results don't name it.
 */
export function withSpentRerolls({ situation, attackers, defender }: Attack): Attacking[] {
  const attacksWith = (attacker: Attacking, weaponId?: string | null): boolean =>
    !!weaponId &&
    explain(situation, attacker, defender).weapons.some(({ weapon }) => weapon.id === weaponId);
  const saved =
    attackers.find((each) => attacksWith(each, each.situation?.rerollWeaponId)) ??
    attackers.find((each) => situationFor(situation, each).cpSaveReroll);
  const spender = attackers.find((each) =>
    attacksWith(each, each.situation?.cpAttackReroll?.weaponId),
  );
  return attackers.map((each) => ({
    ...each,
    situation: {
      ...each.situation,
      ...(each !== saved && { cpSaveReroll: false }),
      ...(each !== spender && { cpAttackReroll: null }),
    },
  }));
}
