import { createSelector } from "@reduxjs/toolkit";
import { attachmentNotes } from "../analysis/armyLists";
import { armyKey, unitsOf } from "../models/army";
import { nameKey } from "../models/names";
import { type Kind, type Library, type Profile, isAttacker, profilesOf } from "../models/profile";
import type { Ruleset } from "../models/rulesets";
import { knownKeywords } from "../utils/keywords";
import type { RootState } from "./store";

const derive = createSelector.withTypes<RootState>();

function byId<T extends Profile>(profiles: readonly T[]): Map<string, T> {
  return new Map(profiles.map((profile) => [profile.id, profile]));
}

export const selectAttackersById = derive([(state) => state.library.attackers], byId);
export const selectDefendersById = derive([(state) => state.library.defenders], byId);

export function selectProfile(state: RootState, id: string): Profile | undefined {
  return selectAttackersById(state).get(id) ?? selectDefendersById(state).get(id);
}

/** The keys of the names in use within one kind and army. */
export function takenNames(
  library: Library,
  kind: Kind,
  army: string | null = null,
  exceptId?: string,
): Set<string> {
  const key = armyKey(army);
  const others = profilesOf(library, kind).filter(
    (each) => each.id !== exceptId && armyKey(each.army) === key,
  );
  return new Set(others.map((profile) => nameKey(profile.name)));
}

export function selectOtherRole({ library }: RootState, profile: Profile): Profile | undefined {
  const part = unitsOf(library).partOf(profile.id);
  return isAttacker(profile) ? part?.defender : part?.attacker;
}

export const selectAttachmentNotes = derive([(state) => state.library], attachmentNotes);

export function selectIsEmpty({ library }: RootState): boolean {
  return library.attackers.length + library.defenders.length === 0;
}

/** The kind that has no profile yet, attackers first; null once both have one. */
export function selectMissingKind({ library }: RootState): Kind | null {
  if (library.attackers.length === 0) return "attacker";
  return library.defenders.length === 0 ? "defender" : null;
}

export const selectKeywords = derive([(state) => state.library], (library) =>
  knownKeywords(library),
);

export function selectRuleset(state: RootState): Ruleset {
  return state.settings.ruleset;
}
