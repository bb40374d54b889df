// One line of a datasheet's weapon table.
import { type ActiveRule, rulesFrom } from "../../models/activeRules";
import { parseDice, tidyDice } from "../../models/dice";
import { LIMITS } from "../../models/limits";
import { type PrintedRule, type Usage, readPrinted } from "../../models/printedRules";
import { type WeaponDraft, weaponSchema } from "../../models/weapon";
import { describeIssues } from "../reasons";
import type { StatBlock } from "./tree";
import { type Remark, clipped } from "./wording";

export interface WeaponProfile {
  weapon: WeaponDraft;
  /** Equal for profiles that attack alike. */
  key: string;
  usage: Usage[];
  /** Keywords that hold only against some targets. */
  conditional: PrintedRule[];
  /** Its heading, if the file lists it among powers to choose from. */
  powers: string | null;
}

export const MODE_MARK = /^[➤▶►>]\s*/;
const HUNTER = /\bHunter ?: ?([^),]+)/i;
const AUTO_HITS: ActiveRule = { key: "autoHits", value: true };

function strengthOf(printed: string, name: string, remark: Remark): string | number {
  const dice = parseDice(tidyDice(printed));
  if (!dice?.count) return printed.replace(/\+$/, "");
  const mean = Math.floor((dice.count * (dice.sides + 1)) / 2 + dice.flat);
  remark(`${name} has Strength ${printed}, which is counted as ${mean}.`);
  return mean;
}

/** Null, with a remark, if its stats can't be used. */
export function readWeaponProfile(
  { name: printedName, type, stats }: StatBlock,
  remark: Remark,
): WeaponProfile | null {
  const name = clipped(printedName.replace(MODE_MARK, ""), LIMITS.weaponNameLength);
  const stat = (key: string): string => (stats.get(key) ?? "").replace(/(?<=[\d+])\*+$/, "");
  const keywords = stats.get("keywords") ?? stats.get("abilities") ?? "";
  const { rules, usage, unknown } = readPrinted(keywords.replace(HUNTER, ""));
  const always: ActiveRule[] = rules.filter(({ against }) => against === null);
  const skill = stat("bs") || stat("ws");
  if (/^(n\/a|-)$/i.test(skill) && !always.some(({ key }) => key === "autoHits")) {
    always.push(AUTO_HITS);
    remark(`${name} has no skill, so it is counted as hitting automatically.`);
  }
  const record = {
    name,
    kind: type.startsWith("melee") || /^melee$/i.test(stat("range")) ? "melee" : "ranged",
    against: (HUNTER.exec(printedName) ?? HUNTER.exec(keywords))?.[1].replace(/[*^\]]/g, ""),
    enabled: type.includes("weapon"),
    attacks: stat("a"),
    skill,
    strength: strengthOf(stat("s"), name, remark),
    ap: stat("ap"),
    damage: stat("d"),
    rules: rulesFrom(always),
  };
  const { data: weapon, error } = weaponSchema.safeParse(record);
  if (!weapon) {
    const printed = ["a", "s", "ap", "d"].map(
      (key) => `${key.toUpperCase()} ${stat(key) || "missing"}`,
    );
    remark(
      `${name} is left out (${printed.join(", ")}). ${describeIssues(error.issues.slice(0, 1), record)}.`,
    );
    return null;
  }
  if (unknown.length > 0) remark(`${name}: ${unknown.join(", ")} is not counted.`);
  const conditional = rules.filter(({ against }) => against !== null);
  const key = JSON.stringify([{ ...record, name: name.toLowerCase() }, usage, conditional]);
  return { weapon, key, usage, conditional, powers: weapon.enabled ? null : type };
}
