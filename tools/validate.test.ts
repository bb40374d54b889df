import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { rosterFile } from "../testing/rosterFile";

const validate = (...args) =>
  spawnSync(process.execPath, ["--import", "tsx", "tools/validate.ts", ...args], {
    encoding: "utf8",
    maxBuffer: 2 ** 26,
    env: { ...process.env, INIT_CWD: "fixtures/import" },
  });

test("--json prints three arrays, and the units as fielded", () => {
  const { status, stdout } = validate("200-valid-2-invalid.json", "--json");
  const { fielded, ...lists } = JSON.parse(stdout);
  expect([fielded.attackers.length, fielded.defenders.length]).toEqual([100, 100]);
  const lengths = Object.entries(lists).map(([key, list]) => [key, list.length]);
  expect(Object.fromEntries(lengths)).toEqual({ attackers: 100, defenders: 100, invalid: 2 });
  expect(status).toBe(0);
});

test("a refused file exits non-zero with the cause", () => {
  const { status, stderr } = validate("cut-short.json");
  expect(stderr).toContain("File could not be read");
  expect(status).toBe(1);
});

test("--json prints a roster as profiles, which import again", () => {
  const folder = mkdtempSync(join(tmpdir(), "validate-"));
  const printed = (content) => {
    writeFileSync(join(folder, "file"), content);
    return validate(join(folder, "file"), "--json").stdout;
  };
  const first = printed(
    rosterFile("Patrol", ["Wardens", { name: "Spectre", faulty: true }]).buffer,
  );
  const unit = { name: "Wardens", army: "Patrol", points: 100 };
  expect(JSON.parse(first)).toMatchObject({
    attackers: [unit],
    defenders: [unit],
    invalid: [{ name: "Spectre", place: "unit of Patrol" }],
  });
  expect(JSON.parse(printed(first))).toEqual({ ...JSON.parse(first), invalid: [] });
  rmSync(folder, { recursive: true });
});

test.each([
  ["leader-defence-for-this-unit", "Reef Guard + Reef Seer", { hitMod: -1 }],
  ["detachment-rule-always-holds", "Reef Warden", { fnp: 6 }],
])("--json fields %s, and so does its output", (file, name, effects) => {
  const first = validate(`../roster-cases/${file}.json`, "--json").stdout;
  const folder = mkdtempSync(join(tmpdir(), "validate-"));
  writeFileSync(join(folder, "file"), first);
  for (const output of [first, validate(join(folder, "file"), "--json").stdout]) {
    const [defender] = JSON.parse(output).fielded.defenders;
    expect(defender.name).toBe(name);
    expect(defender.abilities).toContainEqual(expect.objectContaining({ effects, enabled: true }));
  }
  rmSync(folder, { recursive: true });
});
