// A rule's reading in a form that is short enough for tables of test cases.
import { abilitySchema } from "../models/ability";
import type { Effects } from "../models/rules";
import { readRule } from "../transfer/roster/abilities/read";
import type { Clause } from "../transfer/roster/abilities/reading";

/** Each clause as its role, state, effects and limits; then the roles that are not counted. */
export function read(text: string, name = "Knack"): unknown[] {
  const { clauses, uncounted } = readRule({ name, text });
  const rows = clauses.map(
    ({ role, enabled, effects, kind, when, against, weapons, fact, pick }) => {
      abilitySchema.parse({ name, effects, kind, when, against, weapons, fact, pick });
      return [
        role,
        enabled ? "on" : "off",
        effects,
        ...[kind, when, against, ...weapons].filter(Boolean),
      ];
    },
  );
  return [...rows, ...uncounted];
}

const row =
  (role: Clause["role"], state: string) =>
  (effects: Effects, ...limits: string[]): unknown[] => [role, state, effects, ...limits];

export const on = row("attacker", "on");
export const off = row("attacker", "off");
export const guardOn = row("defender", "on");
export const guardOff = row("defender", "off");

export const bullets = (...lines: string[]): string => lines.map((line) => `- ${line}`).join("\n");
