// The pairs of loadouts that are fair to compare.
import type { Combatant } from "../../../models/army";
import { unitFrom } from "../../../models/army/unit";
import { nameKey, splitNumber } from "../../../models/names";
import { attackerOf } from "../../attack";
import { alikeAmong } from "../alike";
import type { Row } from "../run";
import { isListed } from "./finding";

/** A row as it is compared, and the place of the one that it stands for. */
export interface Rival {
  row: Row;
  place: number;
}

/** A copy comes before its original. */
export type Rivalry = [Rival, Rival];

function withoutLeaders(row: Row): Row | undefined {
  const { unit, overlay, id } = row;
  if (unit.parts.length === 1) return row;
  const { name } = unit.parts[0];
  const squad: Combatant = {
    unit: unitFrom([unit.parts[0]], unit.rules),
    overlay,
    alias: { id, name },
  };
  const profile = attackerOf(squad);
  return profile ? { ...row, ...squad, name, profile } : undefined;
}

export function squadSize({ unit }: Row): number {
  return unit.parts[0].attacker?.models ?? 0;
}

/** Each copy with its original, then each different squad with the first of its name, army and size. */
export function rivalriesAmong(rows: readonly Row[]): Rivalry[] {
  const rivals = rows.map((row, place) => ({ row, place }));
  const listed = rivals.filter(({ row }) => isListed(row));
  const originals = new Map(listed.map((each) => [each.row.unit.parts[0].id, each]));
  const copies = rivals.flatMap((copy): Rivalry[] => {
    const original = isListed(copy.row) ? undefined : originals.get(copy.row.unit.parts[0].id);
    return original ? [[copy, original]] : [];
  });

  const namesakes = new Map<string, Rival[]>();
  for (const rival of listed) {
    const { army, parts } = rival.row.unit;
    const key = JSON.stringify([
      army,
      nameKey(splitNumber(parts[0].name).stem),
      squadSize(rival.row),
    ]);
    if (!namesakes.get(key)?.push(rival)) namesakes.set(key, [rival]);
  }
  const others = [...namesakes.values()].flatMap((group): Rivalry[] => {
    if (group.length < 2) return [];
    const squads = group.flatMap(({ row, place }) => {
      const squad = withoutLeaders(row);
      return squad ? { row: squad, place } : [];
    });
    const [first, ...rest] = alikeAmong(squads.map(({ row }) => row)).map(
      ({ places }) => squads[places[0]],
    );
    return rest.map((other) => [other, first]);
  });
  return [...copies, ...others];
}
