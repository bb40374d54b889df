// Reads every roster in a folder, and scores it against the folder's facts.json, careful.json and
// labels.json, where it has them.
// Usage: npx tsx tools/checkRosters.ts FOLDER [--remarks]
import { existsSync, readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { ImportRefused } from "../transfer/limits";
import { readImport } from "../transfer/read";
import { type CarefulUnit, figureFaults } from "./rosters/careful";
import { type Facts, differences } from "./rosters/facts";
import { libraryOf } from "./rosters/fielded";
import { type Label, labelFaults } from "./rosters/labels";

const ROSTER_FILE = /(?<!^(?:facts|careful|labels|expected))\.(json|rosz?)$/;
/** The share of units whose figures must be a careful player's. */
const BAR = 0.95;

async function main(folder: string, showRemarks: boolean): Promise<void> {
  const load = <T>(name: string, absent: T): T =>
    existsSync(join(folder, name))
      ? (JSON.parse(readFileSync(join(folder, name), "utf8")) as T)
      : absent;
  const facts = load<Facts>("facts.json", {});
  const careful = load<Record<string, CarefulUnit[]>>("careful.json", {});
  const labels = load<Label[]>("labels.json", []);
  const score = { faults: 0, units: 0, labels: 0 };

  for (const file of readdirSync(folder).filter((name) => ROSTER_FILE.test(name))) {
    const known = facts[file];
    try {
      const reading = await readImport(readFileSync(join(folder, file)));
      const [roster] = reading.rosters;
      const library = libraryOf(reading);
      const [units, itsLabels] = [careful[file] ?? [], labels.filter((each) => each.file === file)];
      const wrong = known ? differences(roster, known) : [];
      const [off, misread] = [figureFaults(library, units), labelFaults(library, itsLabels)];
      score.faults += wrong.length;
      score.units += units.length - off.length;
      score.labels += itsLabels.length - misread.length;
      console.log(`${file}: ${roster.defenders.length} units, ${roster.points} points`);
      for (const text of wrong) console.log(`  WRONG ${text}`);
      for (const text of off) console.log(`  OFF ${text}`);
      for (const text of misread) console.log(`  MISREAD ${text}`);
      for (const { name, reason } of roster.invalid) console.log(`  invalid ${name}: ${reason}`);
      if (showRemarks)
        for (const { unit, text } of roster.remarks) console.log(`  ${unit}: ${text}`);
    } catch (error) {
      if (!(error instanceof ImportRefused)) throw error;
      if (known && !known.refuse) score.faults++;
      console.log(`${file}: refused. ${error.message}`);
    }
  }
  const units = Object.values(careful).flat().length;
  if (Object.keys(facts).length > 0) console.log(`${score.faults} differences from the facts`);
  if (units > 0) console.log(`${score.units} of ${units} units are within 5% on all four figures`);
  if (labels.length > 0)
    console.log(`${score.labels} of ${labels.length} abilities are as labelled`);
  process.exitCode = score.faults > 0 || score.units < BAR * units ? 1 : 0;
}

void main(process.argv[2], process.argv.includes("--remarks"));
