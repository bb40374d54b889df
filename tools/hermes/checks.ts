// sort-imports-ignore
// The rule cases and an import, as a script for Hermes. run.ts bundles and starts it.
import "./globals";
import JSZip from "jszip";
import { mulberry32, simulate, solve } from "../../engine";
import clean from "../../fixtures/import/clean.json";
import ruleCases from "../../fixtures/rule-cases.json";
import { type Library, isAttacker } from "../../models/profile";
import { toAttacker, toDefender } from "../../models/stamp";
import { type Scenario, stamp } from "../../testing/profiles";
import { suggestChoices } from "../../transfer/armies/choices";
import { type ImportPlan, planImport } from "../../transfer/armies/plan";
import { type Reading, readImport } from "../../transfer/read";
import { writeExport } from "../../transfer/write";
import { messageOf } from "../../utils/format";

declare const print: (line: string) => void;
declare const RELEASED_EXPORT: number[];
declare const ROSTERS: { name: string; bytes: number[]; wanted: Reading }[];

type Expected = Record<"meanDamage" | "meanSlain" | "wipeChance" | "sdDamage" | "sdSlain", number>;
type RuleCase = Scenario & { name: string; expected: Expected[] };

function check(what: string, passed: boolean): void {
  if (!passed) throw new Error(what);
}

function checkRuleCase({ name, config, attackers, defenders, expected }: RuleCase): void {
  const near = (actual: number, wanted: number, deviation = 0): void => {
    const margin = 1e-6 + (4.5 * deviation) / Math.sqrt(config.iterations);
    check(`${name}: ${actual} for ${wanted}`, Math.abs(actual - wanted) <= margin);
  };
  const results = simulate(config, attackers, defenders, mulberry32(config.seed));
  expected.forEach((cell, index) => {
    near(results[index].meanDamage, cell.meanDamage, cell.sdDamage);
    near(results[index].meanSlain, cell.meanSlain, cell.sdSlain);
  });
  if (expected.length > 1) return;
  const solution = solve(config, attackers[0], defenders[0]);
  for (const key of ["meanDamage", "meanSlain", "wipeChance"] as const) {
    near(solution[key], expected[0][key]);
  }
}

async function checkReadsAs(what: string, bytes: Uint8Array, wanted: Reading): Promise<void> {
  const read = JSON.stringify(await readImport(bytes));
  check(`${what} reads as ${read}`, read === JSON.stringify(wanted));
}

async function checkImport(): Promise<void> {
  const name = "Lançeur 🎲";
  const text = JSON.stringify(clean).replace("Launcher", name);
  const utf8 = new TextEncoder().encode(text);
  const wanted = await readImport(utf8);
  check("UTF-8 is misread", wanted.attackers[0].weapons[0].name === name);

  const shouted = `\ufeff${text.replace(/"\w+":/g, (key) => key.toUpperCase())}`;
  const utf16 = Uint16Array.from(shouted.split(""), (unit) => unit.charCodeAt(0));
  await checkReadsAs("UTF-16 with keys in capitals", new Uint8Array(utf16.buffer), wanted);

  const refusal = await readImport(Uint8Array.of(0x22, 0xc9, 0x22)).then(String, messageOf);
  check(`Windows-1252 gives: ${refusal}`, refusal.includes("not UTF-8"));

  const released = await readImport(Uint8Array.from(RELEASED_EXPORT));
  check("Version 1.0’s export is misread", !released.invalid[0] && !!released.attackers[0]);

  const library = {
    attackers: wanted.attackers.map((draft) => toAttacker(draft, stamp)),
    defenders: wanted.defenders.map((draft) => toDefender(draft, stamp)),
  };
  await checkReadsAs("An export", await writeExport(library), wanted);
}

async function checkRosters(): Promise<void> {
  for (const { name, bytes, wanted } of ROSTERS) {
    await checkReadsAs(name, Uint8Array.from(bytes), wanted);
    const zip = new JSZip().file("list", Uint8Array.from(bytes));
    await checkReadsAs(`${name}, zipped,`, await zip.generateAsync({ type: "uint8array" }), wanted);

    const importInto = (library: Library): ImportPlan => {
      const armies = suggestChoices(wanted, library);
      return planImport(wanted, { armies, onDuplicate: "skip" }, library, stamp);
    };
    const { write } = importInto({ attackers: [], defenders: [] });
    const defenders = write.filter((profile) => "save" in profile);
    const [report] = importInto({ attackers: write.filter(isAttacker), defenders }).reports;
    check(`${name}, imported again, gives: ${report}`, report.endsWith("nothing changed"));
  }
}

async function main(): Promise<void> {
  (ruleCases as unknown as RuleCase[]).forEach(checkRuleCase);
  print(`${ruleCases.length} rule cases passed`);
  await checkImport();
  print("Import and export passed");
  await checkRosters();
  print(`${ROSTERS.length} rosters passed`);
  print("All passed on Hermes");
}

main().catch((error: unknown) => print(`FAILED: ${(error as Error).stack}`));
