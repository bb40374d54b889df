import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { rosterFile } from "../testing/rosterFile";

const validate = (...args) =>
  spawnSync(process.execPath, ["--import", "tsx", "tools/validate.ts", ...args], {
    encoding: "utf8",
    env: { ...process.env, INIT_CWD: "fixtures/import" },
  });

test("--json prints three arrays", () => {
  const { status, stdout } = validate("200-valid-2-invalid.json", "--json");
  const lengths = Object.entries(JSON.parse(stdout)).map(([key, list]) => [key, list.length]);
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
