// Checks an import file with the app's own reader: npm run validate -- FILE [--json]
import { readFileSync, statSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { checkFileSize } from "../transfer/limits";
import { readImport } from "../transfer/read";
import { counted, messageOf } from "../utils/format";

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { json: { type: "boolean" } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error("Usage: npm run validate -- FILE [--json]");
  // npm runs scripts from the project's root, not from where the command was typed.
  const file = resolve(String(process.env.INIT_CWD ?? "."), positionals[0]);
  checkFileSize(statSync(file).size);
  const { attackers, defenders, invalid, repeats, renamed } = await readImport(readFileSync(file));

  if (values.json) return console.log(JSON.stringify({ attackers, defenders, invalid }, null, 2));
  console.log(
    `${counted(attackers.length, "attacker")}, ${counted(defenders.length, "defender")},`,
    `${counted(repeats, "duplicate")}, ${invalid.length} invalid`,
  );
  for (const name of renamed) console.log(`Name used twice; kept as "${name}"`);
  for (const { name, place, reason } of invalid) {
    console.log(`${name} (${place})\n${reason.replace(/^/gm, "  ")}`);
  }
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
