// Changes to armies, attachments and abilities.
import type { Ability } from "../models/ability";
import {
  type Part,
  type Plan,
  planAttach,
  planCopyAbility,
  planDeleteArmy,
  planRenameArmy,
} from "../models/army";
import { type Kind, type Library, type Profile } from "../models/profile";
import { counted } from "../utils/format";
import { succeeded, undoable } from "./notice";
import { changeLibrary } from "./profiles";
import type { Thunk } from "./store";

const now = (): string => new Date().toISOString();

function stored({ attackers, defenders }: Library, ids: readonly string[]): Profile[] {
  const wanted = new Set(ids);
  return [...attackers, ...defenders].filter(({ id }) => wanted.has(id));
}

/** Runs a plan that only rewrites profiles, and offers to put them back. */
function changeWithUndo(
  plan: (library: Library) => Plan,
  report: (written: number) => string,
): Thunk<Promise<void>> {
  return async (dispatch) => {
    const change = await dispatch(
      changeLibrary((library) => {
        const { write } = plan(library);
        const ids = write.map(({ id }) => id);
        return { write, ids, before: stored(library, ids) };
      }),
    );
    if (!change) return;
    const { write, ids, before } = change;
    const restore = (library: Library): Pick<Plan, "write"> => {
      const current = new Set(stored(library, ids));
      if (!write.every((profile) => current.has(profile))) throw new Error("it has changed since");
      return { write: before };
    };
    const text = report(write.length);
    const undo = changeLibrary(restore, "That could not be undone");
    dispatch(write.length > 0 ? undoable(text, undo) : succeeded(text));
  };
}

/** A null `host` detaches. */
export function attach(leader: Profile, host: Part | null): Thunk<Promise<void>> {
  return changeWithUndo(
    (library) => planAttach(library, leader.id, host?.id ?? null, now()),
    () => (host ? `Now leads ${host.name}` : "Detached"),
  );
}

export function copyAbility(ability: Ability, army: string, kind: Kind): Thunk<Promise<void>> {
  return changeWithUndo(
    (library) => planCopyAbility(library, army, kind, ability, now()),
    (written) =>
      written > 0 ? `Copied to ${counted(written, kind)}` : `Every ${kind} in the army has it`,
  );
}

/** Flips whether an ability starts on, as it is when the write has its turn. */
export function switchAbility(id: string, index: number): Thunk<Promise<unknown>> {
  return changeLibrary((library) => ({
    write: stored(library, [id]).map((profile) => ({
      ...profile,
      abilities: profile.abilities.map((ability, at) =>
        at === index ? { ...ability, enabled: !ability.enabled } : ability,
      ),
      updatedAt: now(),
    })),
  }));
}

/** Null if it failed. */
export function renameArmy(army: string, to: string): Thunk<Promise<Plan | null>> {
  return changeLibrary(
    (library) => planRenameArmy(library, army, to, now()),
    `${army} could not be renamed`,
  );
}

export function deleteArmy(army: string): Thunk<Promise<unknown>> {
  return changeLibrary((library) => planDeleteArmy(library, army), `${army} could not be deleted`);
}
