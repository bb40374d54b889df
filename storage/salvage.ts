// What is still sound in a damaged record, even one whose JSON was cut short.
import { armyRuleSchema } from "../models/army/armyRule";
import { type ArmyRecord, armyRecordSchema } from "../models/army/record";
import { DAMAGED, soundnessCheck } from "./soundness";
import { parsed } from "./sql";

const TOKEN = /"(?:[^"\\]|\\.)*"|[{}\]]/g;

export function armyIn(body: string): string | undefined {
  const army = parsed(/"army":("(?:[^"\\]|\\.){1,120}")/.exec(body)?.[1] ?? "");
  return typeof army === "string" ? army : undefined;
}

/** The objects of the list under `key`, as far as it goes. */
function objectsIn(body: string, key: string): unknown[] {
  const [, list = ""] = body.split(`"${key}":[`);
  const objects: unknown[] = [];
  let [depth, start] = [0, 0];
  for (const { 0: token, index } of list.matchAll(TOKEN)) {
    if (token === "]" && depth === 0) break;
    if (token === "{" && depth++ === 0) start = index;
    if (token === "}" && --depth === 0) objects.push(parsed(list.slice(start, index + 1)));
  }
  return objects;
}

export function salvaged(id: string, body: string): ArmyRecord | undefined {
  const army = armyIn(body);
  if (army === undefined) return undefined;
  const [rules, listedRules] = ["rules", "listedRules"].map((key) =>
    objectsIn(body, key).flatMap((rule) => armyRuleSchema.safeParse(rule).data ?? []),
  );
  // Units name each other by their places, so it is all of them or none.
  const units = (parsed(body) as Partial<ArmyRecord> | undefined)?.units ?? [];
  const isSound = soundnessCheck(armyRecordSchema.shape.units)(units) !== DAMAGED;
  return { id, army, rules, listedRules, units: isSound ? units : [] };
}
