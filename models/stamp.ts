import type { Attacker, AttackerDraft, Defender, DefenderDraft, Draft, Profile } from "./profile";

export interface Stamp {
  newId: () => string;
  now: string;
}

function identity(draft: Draft, { newId, now }: Stamp, replaced?: Profile) {
  return {
    id: replaced?.id ?? newId(),
    createdAt: draft.createdAt ?? replaced?.createdAt ?? now,
    updatedAt: draft.updatedAt ?? now,
  };
}

/** Gives a draft its ids and dates. It keeps those of `replaced`, so that it stays selected. */
export function toDefender(draft: DefenderDraft, stamp: Stamp, replaced?: Defender): Defender {
  return { ...draft, ...identity(draft, stamp, replaced) };
}

/** As `toDefender`. A weapon keeps the id of a replaced one with the same id, or else name. */
export function toAttacker(draft: AttackerDraft, stamp: Stamp, replaced?: Attacker): Attacker {
  const stored = identity(draft, stamp, replaced);
  const unclaimed = new Set(replaced?.weapons);
  const weapons = draft.weapons.map((weapon, order) => {
    const previous = [...unclaimed].find((old) =>
      weapon.id === undefined ? old.name === weapon.name : old.id === weapon.id,
    );
    if (previous) unclaimed.delete(previous);
    return { ...weapon, id: previous?.id ?? stamp.newId(), attackerId: stored.id, order };
  });
  return { ...draft, ...stored, weapons };
}
