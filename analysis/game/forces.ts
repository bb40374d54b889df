// Which units can make up a side, and who can lead whom.
import { unitsOf, armyKey, isCharacter, type Part } from "../../models/army";
import { type Force, type Fielded, unitsIn } from "../../models/game";
import type { Library, Profile } from "../../models/profile";
import { counted } from "../../utils/format";
import { distinctLabels, tagsOf, findProfiles, sortedBy } from "../../utils/search";
import { formatPoints } from "../../utils/statLines";
import type { Table } from "./table";

interface Choice {
  force: Force;
  about: string;
}

/** Armies, then tags. */
export function forcesIn(library: Library): Choice[] {
  const armies = unitsOf(library).armies.map(({ name, parts, points }): Choice => ({
    force: { by: "army", name },
    about: [counted(parts.length, "unit"), formatPoints(points)].filter(Boolean).join(" · "),
  }));
  const tags = distinctLabels([...tagsOf(library.attackers), ...tagsOf(library.defenders)]);
  return [...armies, ...tags.map((name): Choice => ({ force: { by: "tag", name }, about: "Tag" }))];
}

export function membersOf(force: Force | null, profiles: readonly Profile[]): readonly Profile[] {
  if (!force) return [];
  if (force.by === "tag") return findProfiles(profiles, "", force.name);
  const key = armyKey(force.name);
  return profiles.filter(({ army }) => armyKey(army) === key);
}

/** A character on its own looks for a squad; any other unit looks for leaders. */
export function seeksSquad({ unit: { parts } }: Fielded): boolean {
  return parts.length === 1 && isCharacter(parts[0]);
}

/** Its own leaders first, then the likeliest partners. */
export function partnersOf({ game, library }: Table, fielded: Fielded): Part[] {
  const { side, unit } = fielded;
  const units = unitsIn(game, library, side);
  const { force } = game.players[side];
  const all = [...library.attackers, ...library.defenders];
  const parts = (unit.army === null && force ? membersOf(force, all) : all)
    .filter(({ army }) => armyKey(army) === armyKey(unit.army))
    .flatMap(({ id }) => units.partOf(id) ?? []);
  const place = (part: Part): number =>
    unit.parts.includes(part) ? 0 : isCharacter(part) !== seeksSquad(fielded) ? 1 : 2;
  const others = [...new Set(parts)].filter((part) => part !== unit.parts[0]);
  return sortedBy(others, (part) => `${place(part)}${part.name}`);
}
