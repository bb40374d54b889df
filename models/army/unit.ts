import { z } from "zod";
import type { Ability } from "../ability";
import type { Modifier } from "../modifiers";
import { nameKey } from "../names";
import type { Kind, Profile } from "../profile";
import type { Ruleset } from "../rulesets";
import type { ArmyRule } from "./armyRule";
import { type Part, partOf, pointsOf, rolesOf } from "./parts";

/** What stands on the table as one: a part and those attached to it. */
export interface Unit {
  /** "Squad + Leader". */
  name: string;
  army: string | null;
  /** Null unless every part has points. */
  points: number | null;
  tags: string[];
  /** The bodyguard first. */
  parts: readonly Part[];
  /** Its army's, whether or not it qualifies for them. */
  rules: readonly Offer[];
}

export interface Offer {
  rule: ArmyRule;
  bearer?: Part;
}

/** A weapon's count as the player gave it, with the models that its part had then. */
export interface Correction {
  count: number;
  models: number;
}

/** Which of a target's stat lines is hit first, and which Precision aims at, by their keys. */
export const allocationSchema = z.object({
  hitFirst: z.string().optional(),
  precisionAt: z.string().optional(),
});
export type Allocation = z.output<typeof allocationSchema>;

/**
 * What a game or a simulation lays over a unit. Its records are keyed by part, weapon or ability,
 * so they outlive attaching and detaching, and one set can serve a whole side.
 */
export interface Overlay {
  /** By part id: the wounds lost on each stat line, or models if it has no defender. */
  casualties?: Readonly<Record<string, readonly number[]>>;
  /** On or off, by weapon id or by `switchKey`. */
  switches?: Readonly<Record<string, boolean>>;
  /** By weapon id. */
  corrections?: Readonly<Record<string, Correction>>;
  keywords?: readonly string[];
  allocation?: Allocation;
  /** It decides how long a leader leads. */
  ruleset?: Ruleset;
  /** For each role. The resolver applies their effects, and the attack their circumstances. */
  modifiers?: Partial<Record<Kind, readonly Modifier[]>>;
}

/** A unit as it stands in a game or a simulation. */
export interface Combatant {
  unit: Unit;
  overlay: Overlay;
  /** Takes the place of its profile's, where one unit is there several times. */
  alias?: { id: string; name: string };
}

export function distinct(labels: readonly string[]): string[] {
  const keys = labels.map(nameKey);
  return labels.filter((_, at) => keys.indexOf(keys[at]) === at);
}

export function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

export function totalPoints(points: readonly (number | null)[]): number | null {
  return points.every((each) => each !== null) ? sum(points) : null;
}

export function unitFrom(parts: readonly Part[], rules: readonly Offer[] = []): Unit {
  return {
    name: parts.map(({ name }) => name).join(" + "),
    army: parts[0].army,
    points: totalPoints(parts.map(pointsOf)),
    tags: distinct(parts.flatMap(rolesOf).flatMap(({ tags }) => tags)),
    parts,
    rules,
  };
}

/** The unit of a profile that is in no library, such as a quick target. */
export function loneUnit(profile: Profile): Unit {
  return unitFrom([partOf(profile)]);
}

/** The profile whose id the unit has in a role: that of its first part with the role. */
export function mainProfile<K extends Kind>({ parts }: Unit, kind: K): Part[K] {
  return parts.find((part) => part[kind])?.[kind];
}

/** Whether its profiles already are what the engine should get. */
export function isPlain({ parts, rules }: Unit, { ruleset, ...laidOver }: Overlay): boolean {
  const [{ defender }] = parts;
  const waitsForItself = ({ when }: Ability): boolean =>
    when === "belowStarting" || when === "belowHalf";
  if (defender?.abilities.some(waitsForItself)) return false;
  return (
    rules.length === 0 &&
    parts.length === 1 &&
    !defender?.groups.length &&
    Object.keys(laidOver).length === 0
  );
}
