// Compares a roster's stat lines and weapons with what its file is known to say.
import { splitNumber } from "../../models/names";
import type { Roster } from "../../transfer/roster";

interface UnitFacts {
  name: string;
  points: number;
  sure: boolean;
  leads: string | null;
  groups: { count: number; T: number; Sv: number; W: number; invuln: number | null }[];
  weapons: {
    name: string;
    kind: string;
    count: number;
    A: string;
    skill: number | null;
    S: number;
    AP: number;
    D: string;
  }[];
}
export type Facts = Record<
  string,
  { refuse?: string; edition?: number; points?: number; units?: UnitFacts[] } | undefined
>;

/** The total of each distinct row, however the rows are split or ordered. */
function tally(rows: [count: number, ...stats: unknown[]][]): string {
  const totals = new Map<string, number>();
  for (const [count, ...stats] of rows) {
    const key = stats.join("|").toLowerCase();
    totals.set(key, (totals.get(key) ?? 0) + count);
  }
  return [...totals]
    .map(([key, count]) => `${key} ×${count}`)
    .sort()
    .join("; ");
}

function expected({ points, leads, groups, weapons }: UnitFacts): string[] {
  return [
    `${points} points, leads ${leads}`,
    tally(groups.map((line) => [line.count, line.T, line.Sv, line.W, line.invuln])),
    tally(weapons.map((w) => [w.count, w.name, w.kind, w.A, w.skill, w.S, Math.abs(w.AP), w.D])),
  ];
}

function found({ attackers, defenders }: Roster, name: string): string[] {
  const defender = defenders.find((each) => each.name === name);
  if (!defender) return [];
  const weapons = attackers.find((each) => each.name === name)?.weapons ?? [];
  return [
    `${defender.points} points, leads ${defender.leads && splitNumber(defender.leads).stem}`,
    tally(
      [defender, ...defender.groups].map((l) => [
        l.models,
        l.toughness,
        l.save,
        l.woundsPerModel,
        l.invuln,
      ]),
    ),
    tally(
      weapons.map((w) => [
        w.count ?? 0,
        w.name,
        w.kind,
        w.attacks,
        w.skill,
        w.strength,
        w.ap,
        w.damage,
      ]),
    ),
  ];
}

export function differences(
  roster: Roster,
  { refuse, edition, points, units = [] }: NonNullable<Facts[string]>,
): string[] {
  if (refuse) return [`should be refused: ${refuse}`];
  const seen: string[] = [];
  const wrong = units.flatMap((unit) => {
    seen.push(unit.name);
    const number = seen.filter((name) => name === unit.name).length;
    const name = number > 1 ? `${unit.name} (${number})` : unit.name;
    const got = found(roster, name);
    return unit.sure
      ? expected(unit).flatMap((line, at) =>
          line === got[at] ? [] : `${name}\n    want ${line}\n    got  ${got[at]}`,
        )
      : [];
  });
  return roster.edition === edition && roster.points === points
    ? wrong
    : [...wrong, "edition or points"];
}
