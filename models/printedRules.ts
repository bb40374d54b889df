// Reads weapon keywords as datasheets print them: "Blast, Anti-Vehicle 4+, [TORRENT]".
import { type ActiveRule, isOn, titleOf } from "./activeRules";
import { type Effects, type RuleKey, keysOn, rowOf } from "./rules";

export interface PrintedRule extends ActiveRule {
  /** The keyword test of a conditional rule, as in "Lethal Hits: non-MONSTER/VEHICLE". */
  against: string | null;
}

interface Printed {
  rules: PrintedRule[];
  /** Keywords that say when a weapon may attack and change no roll, as named in `USAGE`. */
  usage: Usage[];
  unknown: string[];
}

const USAGE = ["pistol", "close quarters", "assault", "one shot", "extra attacks"] as const;
export type Usage = (typeof USAGE)[number];

const ANTI = /^anti[\s-]+(\S.*?) ?(\d ?\+?)$/i;
/** "Anti-Monster, Vehicle 2+" is one rule, in spite of its comma. */
const ANTI_LIST = /\banti[ -][a-z -]{1,30}(?:,(?! ?anti)[a-z -]{1,30}){1,4}\d ?\+/gi;

function spelling(text: string): string {
  return text
    .toLowerCase()
    .replace(/(?<=[a-z])-/g, " ")
    .trim();
}

function checked(key: RuleKey, value: unknown): ActiveRule | undefined {
  const { data, success } = rowOf(key).schema.safeParse(value);
  if (!success) return undefined;
  if (key === "blastAttacks" && !isOn(key, data)) return { key: "blast", value: true };
  return isOn(key, data) ? { key, value: data } : undefined;
}

function readAs(key: RuleKey, text: string): ActiveRule | undefined {
  const { name, printed = [spelling(name)], input, values } = rowOf(key);
  const titled = values.find((value) => spelling(titleOf({ key, value })) === text);
  if (titled !== undefined) return { key, value: titled };
  const start = printed.find((each) => text.startsWith(each));
  const rest = text.slice(start?.length).trim();
  if (!start || (input === "flag") !== (rest === "")) return undefined;
  return checked(key, rest || true);
}

function readRule(keyword: string): ActiveRule | undefined {
  const anti = ANTI.exec(keyword);
  if (anti) return checked("anti", [{ keyword: anti[1].toUpperCase(), threshold: anti[2] }]);
  const text = spelling(keyword);
  return keysOn("weapon").reduce<ActiveRule | undefined>(
    (found, key) => found ?? readAs(key, text),
    undefined,
  );
}

export function readPrinted(line: string): Printed {
  const printed: Printed = { rules: [], usage: [], unknown: [] };
  const text = line
    .replace(/[‐‑–−]/g, "-")
    .replace(ANTI_LIST, (list) => list.replace(/, ?(?:or )?/gi, "/"));
  for (const part of text.split(/[,;\n[\]]/)) {
    const keyword = part.replace(/[*^]/g, "").replace(/\s+/g, " ").trim();
    if (keyword === "" || keyword === "-") continue;
    const [name, condition = ""] = keyword.split(":");
    const rule = readRule(name.trim());
    const usage = USAGE.find((each) => each === spelling(keyword));
    if (rule) printed.rules.push({ ...rule, against: condition.trim() || null });
    else if (usage) printed.usage.push(usage);
    else printed.unknown.push(keyword);
  }
  return printed;
}

/** A weapon's rule as an ability would grant it, if one can. */
export function effectsOf({ key, value }: ActiveRule): Effects | null {
  if (key === "twinLinked") return { rerollWounds: "failed" };
  return rowOf(key).sites.includes("effect") ? { [key]: value } : null;
}
