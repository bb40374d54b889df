// Edits that reach more than one profile, for `changeLibrary`. Each throws to refuse.
import { profileKey } from "../names";
import { type Kind, type Library, type Profile, isAttacker, kindOf, profilesOf } from "../profile";
import { storedHost } from "./attachments";
import { inStep } from "./otherRole";
import { type Part, armyKey, partsOf, rolesOf } from "./parts";
import type { ArmyRecord } from "./record";
import { bearersFollowing } from "./rulePlans";
import { unitsOf } from "./units";

export interface Plan {
  write: Profile[];
  deleteIds: string[];
  armyRecords?: ArmyRecord[];
}

type Fields = Partial<Pick<Profile, "name" | "army" | "leads">>;

/** Those of the profiles that `fields` changes, changed. */
function changed(profiles: readonly Profile[], fields: Fields, now: string): Profile[] {
  const keys = Object.keys(fields) as (keyof Fields)[];
  return profiles
    .filter((profile) => keys.some((key) => profile[key] !== fields[key]))
    .map((profile) => ({ ...profile, ...fields, updatedAt: now }));
}

function inArmy({ attackers, defenders }: Library, army: string): Profile[] {
  const key = armyKey(army);
  return [...attackers, ...defenders].filter((each) => each.army && armyKey(each.army) === key);
}

function leaderProfiles({ attackers, defenders }: Library, hosts: readonly Part[]): Profile[] {
  const keys = new Set(hosts.map(profileKey));
  return [...attackers, ...defenders].filter(
    ({ leads, army }) => leads !== null && keys.has(profileKey({ name: leads, army })),
  );
}

function existingPart(library: Library, id: string): Part {
  const part = partsOf(library).byId.get(id);
  if (!part) throw new Error("the unit has been deleted");
  return part;
}

function refuseLoop(library: Library, write: Profile[], id: string): void {
  const ids = new Set(write.map((profile) => profile.id));
  const kept = [...library.attackers, ...library.defenders].filter((each) => !ids.has(each.id));
  const all = [...kept, ...write];
  const defenders = all.filter((each) => "save" in each);
  const after = { attackers: all.filter(isAttacker), defenders };
  const parts = partsOf(after);
  const start = existingPart(after, id);
  const passed = new Set<Part>();
  for (let at = storedHost(start, parts); at && !passed.has(at); at = storedHost(at, parts)) {
    if (at === start) throw new Error(`${start.name} would end up leading itself`);
    passed.add(at);
  }
}

type Naming = Pick<Profile, "name" | "army"> & { id?: string };

/** The unit's stored roles, and those of another unit that has the name that it is to take. */
function rolesMeeting(library: Library, naming: Naming): { roles: Profile[]; met: Profile[] } {
  const { byId, byKey } = partsOf(library);
  const before = byId.get(naming.id ?? "");
  const namesake = byKey.get(profileKey(naming));
  return {
    roles: before ? rolesOf(before) : [],
    met: namesake && namesake !== before ? rolesOf(namesake) : [],
  };
}

/** The role in which the name is taken, be it the one that is saved or the one that follows it. */
export function clashingRole(library: Library, kind: Kind, naming: Naming): Kind | undefined {
  const { roles, met } = rolesMeeting(library, naming);
  return [kind, ...roles.map(kindOf)].find((role) => met.map(kindOf).includes(role));
}

/** The other role that a profile will have once it is saved. */
export function otherRoleOnSave(library: Library, kind: Kind, naming: Naming): Profile | undefined {
  const { roles, met } = rolesMeeting(library, naming);
  return [...roles, ...met].find((role) => kindOf(role) !== kind);
}

/**
 * Writes a new or edited profile, first in the plan. Its other role follows its name, army and
 * attachment, and is kept `inStep`. Its leaders and the rules that it gives follow a new name, and
 * moving to another army ends both.
 */
export function planSave(library: Library, profile: Profile, now: string): Plan {
  const { id, name, army } = profile;
  const kind = kindOf(profile);
  const clash = clashingRole(library, kind, profile);
  if (clash) throw new Error(`another ${clash}${army === null ? "" : ` in ${army}`} has this name`);

  const before = partsOf(library).byId.get(id);
  const { roles, met } = rolesMeeting(library, profile);
  const moved = before !== undefined && armyKey(before.army) !== armyKey(army);
  const partners = [...roles.filter((role) => role.id !== id), ...met];
  const setsLeads = profile.leads !== (before?.[kind]?.leads ?? null);
  const inherited = (moved ? met : [profile, ...partners]).find((role) => role.leads)?.leads;
  const leads = setsLeads ? profile.leads : (inherited ?? null);
  const leaders = before
    ? leaderProfiles(library, [before]).filter((each) => !roles.includes(each))
    : [];
  const [partner] = partners;
  // A duplicate shares its abilities with its original, and is no edit.
  const isCopy =
    !before && profilesOf(library, kind).some((each) => each.abilities === profile.abilities);
  const [saved, other] =
    partner && !isCopy ? inStep(profile, partner, before?.[kind]) : [profile, partner];
  const write = [
    { ...saved, leads },
    ...(other === partner
      ? changed(partners, { name, army, leads }, now)
      : [{ ...other, name, army, leads, updatedAt: now }]),
    ...changed(
      leaders.filter((each) => !met.includes(each)),
      { leads: moved ? null : name },
      now,
    ),
  ];
  if (leads !== null) refuseLoop(library, write, id);
  const armyRecords = bearersFollowing(library, before ? [before] : [], moved ? null : name);
  return { write, deleteIds: [], armyRecords };
}

/** A null `hostId` detaches. */
export function planAttach(library: Library, id: string, hostId: string | null, now: string): Plan {
  const refusal = hostId === null ? null : unitsOf(library).refusalToAttach(id, hostId);
  if (refusal !== null) throw new Error(refusal);
  const leads = hostId === null ? null : existingPart(library, hostId).name;
  return { write: changed(rolesOf(existingPart(library, id)), { leads }, now), deleteIds: [] };
}

/** A part's attachments, and the rules that it gives, last while either of its roles does. */
export function planDelete(library: Library, ids: readonly string[], now: string): Plan {
  const parts = partsOf(library);
  const deleted = new Set(ids);
  const stays = ({ id }: Profile): boolean => !deleted.has(id);
  const touched = [...new Set(ids.flatMap((id) => parts.byId.get(id) ?? []))];
  const gone = touched.filter((part) => !rolesOf(part).some(stays));
  const freed = changed(leaderProfiles(library, gone).filter(stays), { leads: null }, now);
  const heirs = touched.flatMap((part) => {
    const host = storedHost(part, parts);
    if (!host || gone.includes(host)) return [];
    const unaware = rolesOf(part).filter((role) => stays(role) && role.leads === null);
    return changed(unaware, { leads: host.name }, now);
  });
  const armyRecords = bearersFollowing(library, gone, null);
  return { write: [...freed, ...heirs], deleteIds: [...deleted], armyRecords };
}

export function planRenameArmy(library: Library, army: string, to: string, now: string): Plan {
  if (armyKey(to) === "") throw new Error("an army needs a name");
  if (armyKey(to) !== armyKey(army) && inArmy(library, to).length > 0) {
    throw new Error("another army has this name");
  }
  return { write: changed(inArmy(library, army), { army: to }, now), deleteIds: [] };
}

export function planDeleteArmy(library: Library, army: string): Plan {
  return { write: [], deleteIds: inArmy(library, army).map(({ id }) => id) };
}
