import { type Overlay, type Unit, unitsOf } from "../models/army";
import { type Library, type Profile, isAttacker } from "../models/profile";
import { makeAttacker, makeDefender } from "./profiles";

type Fields = Record<string, unknown>;

interface Roles extends Fields {
  weapons?: Fields[];
  attack?: Fields;
  defence?: Fields;
}

/** Both roles of five models in the army "Red". Other fields go to both. */
export function makePart(name: string, roles: Roles = {}): Profile[] {
  const { weapons, attack, defence, ...fields } = roles;
  const both = { name, army: "Red", models: 5, ...fields };
  return [makeAttacker(weapons, { ...both, ...attack }), makeDefender({ ...both, ...defence })];
}

/** A character of four wounds that leads "Squad". */
export function makeLeader(name: string, roles: Roles = {}): Profile[] {
  const defence = { woundsPerModel: 4, keywords: ["Character"], ...roles.defence };
  return makePart(name, { models: 1, leads: "Squad", ...roles, defence });
}

export function makeLibrary(...parts: (Profile | Profile[])[]): Library {
  const profiles = parts.flat();
  const defenders = profiles.filter((profile) => "save" in profile);
  return { attackers: profiles.filter(isAttacker), defenders };
}

/** The unit of the first part. */
export function makeUnit(...parts: Profile[][]): Unit | undefined {
  return unitsOf(makeLibrary(...parts)).unitOf(parts[0][0].id);
}

/** Wounds lost on each part's stat lines. */
export function losing(unit: Unit, ...lost: number[][]): Overlay {
  return { casualties: Object.fromEntries(lost.map((lines, at) => [unit.parts[at].id, lines])) };
}
