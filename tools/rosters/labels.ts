// Compares the abilities that an import gives with labels of what their texts say.
import { isDeepStrictEqual } from "node:util";
import { type Ability, isCounted } from "../../models/ability";
import { nameKey } from "../../models/names";
import { type Kind, type Library, profilesOf } from "../../models/profile";
import { testKey } from "../../transfer/roster/inStats";

export interface Label extends Pick<Ability, "kind" | "against"> {
  file: string;
  unit: string;
  ability: string;
  role: Kind;
  /** Null where no effect expresses it. */
  effects: Record<string, unknown> | null;
  always: boolean;
  inStats: boolean;
}

function abilitiesNamed(library: Library, { unit, ability, role }: Label): Ability[] {
  const own = profilesOf(library, role).find(({ name }) => name === unit)?.abilities ?? [];
  const shared =
    library.armyRecords?.flatMap(({ rules }) => rules.flatMap((rule) => rule[role])) ?? [];
  const isIt = (each: Ability): boolean =>
    isCounted(each) && nameKey(each.name).startsWith(nameKey(ability));
  return own.some(isIt) ? own.filter(isIt) : shared.filter(isIt);
}

const holds = ({ enabled, when }: Ability): boolean =>
  enabled && (when === null || when === "leading");

function isRight(found: Ability[], { effects, kind, against, always, inStats }: Label): boolean {
  if (effects === null) return always || !found.some(holds);
  const giving = (key: string): Ability[] =>
    found.filter((each) => isDeepStrictEqual(Reflect.get(each.effects, key), effects[key]));
  // What the stats hold is never offered again.
  if (inStats) return Object.keys(effects).flatMap(giving).every(holds);
  const fits = (each: Ability): boolean =>
    each.kind === kind && testKey(each.against) === testKey(against) && holds(each) === always;
  return Object.keys(effects).every((key) => giving(key).some(fits));
}

function isInStatLine(library: Library, { unit, effects, always }: Label): boolean {
  const defender = library.defenders.find(({ name }) => name === unit) ?? {};
  const entries = Object.entries(effects ?? {});
  return (
    always &&
    entries.length > 0 &&
    entries.every(([key, roll]) => Reflect.get(defender, key) === roll)
  );
}

/** A line for each label that the import does not meet. */
export function labelFaults(library: Library, labels: Label[]): string[] {
  return labels.flatMap((label) => {
    const found = abilitiesNamed(library, label);
    if (isRight(found, label) || isInStatLine(library, label)) return [];
    const got = found.map((each) => [each.effects, each.kind, each.against, holds(each)]);
    const want = [label.effects, label.kind, label.against, label.always];
    return `${label.unit}, ${label.ability}: want ${JSON.stringify(want)}; got ${JSON.stringify(got)}`;
  });
}
