// Reads every roster in a folder, and compares it with the folder's facts.json if there is one.
// Usage: npx tsx tools/checkRosters.ts FOLDER [--remarks]
import { existsSync, readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { splitNumber } from "../models/names";
import { ImportRefused } from "../transfer/limits";
import { readImport } from "../transfer/read";
import type { Roster } from "../transfer/roster";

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
type Facts = Record<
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

function differences(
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

async function main(folder: string, showRemarks: boolean): Promise<void> {
  const factsPath = join(folder, "facts.json");
  const facts = (existsSync(factsPath) ? JSON.parse(readFileSync(factsPath, "utf8")) : {}) as Facts;
  let faults = 0;
  for (const file of readdirSync(folder).filter((name) =>
    /(?<!^facts)\.(json|rosz?)$/.test(name),
  )) {
    const known = facts[file];
    try {
      const [roster] = (await readImport(readFileSync(join(folder, file)))).rosters;
      const wrong = known ? differences(roster, known) : [];
      faults += wrong.length;
      console.log(`${file}: ${roster.defenders.length} units, ${roster.points} points`);
      for (const text of wrong) console.log(`  WRONG ${text}`);
      for (const { name, reason } of roster.invalid) console.log(`  invalid ${name}: ${reason}`);
      if (showRemarks)
        for (const { unit, text } of roster.remarks) console.log(`  ${unit}: ${text}`);
    } catch (error) {
      if (!(error instanceof ImportRefused)) throw error;
      if (known && !known.refuse) faults++;
      console.log(`${file}: refused. ${error.message}`);
    }
  }
  console.log(`${faults} differences from the facts`);
  process.exitCode = faults > 0 ? 1 : 0;
}

void main(process.argv[2], process.argv.includes("--remarks"));
