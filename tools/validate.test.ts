import { spawnSync } from "node:child_process";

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
