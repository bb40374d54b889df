// Checks an import file with the app's own reader: npm run validate -- FILE [--json]
import { readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { named, suggestChoices } from "../transfer/armies/choices";
import { filedRules } from "../transfer/armyRules";
import { checkFileSize } from "../transfer/limits";
import { readImport } from "../transfer/read";
import { counted, messageOf } from "../utils/format";
import { EMPTY, fieldedIn, libraryOf } from "./rosters/fielded";

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { json: { type: "boolean" } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error("Usage: npm run validate -- FILE [--json]");
  // npm runs scripts from the project's root, not from where the command was typed.
  const file = resolve(String(process.env.INIT_CWD ?? "."), positionals[0]);
  checkFileSize(statSync(file).size);
  const reading = await readImport(readFileSync(file));
  const { repeats, renamed } = reading;
  const choices = suggestChoices(reading, EMPTY);
  const rosters = reading.rosters.map((roster, index) => named(roster, choices[index].name));
  const attackers = [reading, ...rosters].flatMap((each) => each.attackers);
  const defenders = [reading, ...rosters].flatMap((each) => each.defenders);
  const invalid = [
    ...reading.invalid,
    ...rosters.flatMap((roster) =>
      roster.invalid.map(({ name, reason }) => ({ name, place: `unit of ${roster.name}`, reason })),
    ),
  ];

  if (values.json) {
    const library = libraryOf(reading);
    const rules = filedRules(library);
    const armyRules = rules.length > 0 ? rules : undefined;
    const printed = { attackers, defenders, armyRules, invalid, fielded: fieldedIn(library) };
    return console.log(JSON.stringify(printed, null, 2));
  }
  console.log(
    `${counted(attackers.length, "attacker")}, ${counted(defenders.length, "defender")},`,
    `${counted(repeats, "duplicate")}, ${invalid.length} invalid`,
  );
  for (const { name, edition, points, remarks } of rosters) {
    console.log(`Army "${name}": ${edition}th edition, ${points ?? "no"} points`);
    for (const { unit, text } of remarks) console.log(`  ${unit}: ${text}`);
  }
  for (const name of renamed) console.log(`Name used twice; kept as "${name}"`);
  for (const { name, place, reason } of [...invalid, ...reading.skipped]) {
    console.log(`${name} (${place})\n${reason.replace(/^/gm, "  ")}`);
  }
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
