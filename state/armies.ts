// Changes to armies, attachments, abilities and army rules.
import { randomUUID } from "expo-crypto";
import { attachVerb } from "../analysis/attaching";
import {
  type Part,
  type Plan,
  planAttach,
  planDeleteArmy,
  planRenameArmy,
  unitsOf,
} from "../models/army";
import type { ArmyRule } from "../models/army/armyRule";
import { placeOf, planRules } from "../models/army/rulePlans";
import { planSwitch } from "../models/army/switchPlan";
import type { Library, Profile } from "../models/profile";
import { undoable } from "./notice";
import { changeLibrary } from "./profiles";
import type { Thunk } from "./store";

const NOT_UNDONE = "That could not be undone";

const now = (): string => new Date().toISOString();

/** A null `host` detaches. */
export function attach(leader: Profile, host: Part | null): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const units = unitsOf(getState().library);
    const [part, before] = [units.partOf(leader.id), units.hostOf(leader.id)];
    const to = (next?: Part | null) => (library: Library) =>
      planAttach(library, leader.id, next?.id ?? null, now());
    if (!part || !(await dispatch(changeLibrary(to(host))))) return;
    const text = host ? `Now ${attachVerb(part).toLowerCase()} ${host.name}` : "Detached";
    dispatch(undoable(text, changeLibrary(to(before), NOT_UNDONE)));
  };
}

function editRules(
  army: string,
  edit: (rules: ArmyRule[]) => void,
  failure: string,
): Thunk<Promise<unknown>> {
  return changeLibrary((library) => planRules(library, army, edit, randomUUID()), failure);
}

/** It is added if `replaced` is no longer there, so nothing typed is lost. Null if it failed. */
export function saveRule(
  army: string,
  rule: ArmyRule,
  replaced?: ArmyRule,
): Thunk<Promise<unknown>> {
  const put = (rules: ArmyRule[]): void => {
    const at = placeOf(replaced, rules);
    rules[at < 0 ? rules.length : at] = rule;
  };
  return editRules(army, put, `${rule.name} could not be saved`);
}

export function deleteRule(army: string, rule: ArmyRule): Thunk<Promise<void>> {
  return async (dispatch) => {
    let at = -1;
    const remove = (rules: ArmyRule[]): void => {
      at = placeOf(rule, rules);
      if (at >= 0) rules.splice(at, 1);
    };
    const change = await dispatch(editRules(army, remove, `${rule.name} could not be deleted`));
    if (!change || at < 0) return;
    const undo = editRules(army, (rules) => void rules.splice(at, 0, rule), NOT_UNDONE);
    dispatch(undoable(`Deleted ${rule.name}`, undo));
  };
}

/** Flips whether an ability starts on, as it is when the write has its turn. */
export function switchAbility(id: string, index: number): Thunk<Promise<unknown>> {
  return changeLibrary((library) => planSwitch(library, id, index, now()));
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
