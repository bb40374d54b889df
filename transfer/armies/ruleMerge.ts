// Merges the rules that one unit gives, or that the army itself has.
import type { Ability } from "../../models/ability";
import { type ArmyRule, armyRuleSchema } from "../../models/army/armyRule";
import { hasEffects } from "../../models/lessons/lesson";
import { nameKey } from "../../models/names";
import type { Built } from "./build";
import { describePath } from "./differences";
import type { Offer } from "./outcome";
import { keepingEffects, keptRemark } from "./readings";
import { isSame, successors, threeWay } from "./threeWay";
import { isAsListed } from "./units";

export interface RulesUpdate {
  /** As they will be. */
  rules: ArmyRule[];
  /** What the list now says, for the record. */
  listed: Map<Built | null, ArmyRule[]>;
  /** The names of rules. */
  added: string[];
  changed: string[];
  gone: string[];
  offers: Offer[];
  remarks: string[];
}

type Versions = Record<"base" | "mine" | "theirs", ArmyRule[]> & {
  /** Those of `mine` that a list may or may not have brought. */
  doubted: ArmyRule[];
  /** Whether `base` is an earlier version's reading, so that the same text is read afresh. */
  isMigrated: boolean;
};

function withParts(rule: ArmyRule, fields: Partial<Ability>): ArmyRule {
  const [attacker, defender] = [rule.attacker, rule.defender].map((parts) =>
    parts.map((part) => ({ ...part, ...fields })),
  );
  return { ...rule, attacker, defender };
}

/** Its parts go by the rule's name and text, so their own are not compared. */
const bare = (rule: ArmyRule): ArmyRule => withParts(rule, { name: "", text: "" });

export function mergeRules(
  { base, mine, theirs, doubted, isMigrated }: Versions,
  owner: Built | null,
  ticked: readonly string[],
  update: RulesUpdate,
): void {
  const ask = (title: string, reason: string): boolean => {
    const offer = owner ? `${title} (${owner.name})` : title;
    const id = `rule ${offer}`;
    if (!update.offers.some((each) => each.id === id))
      update.offers.push({ id, title: offer, reason });
    return ticked.includes(id);
  };
  const olds = [...base, ...doubted];
  const nexts = theirs.map((rule) => {
    if (isMigrated && base.some(({ text }) => text === rule.text)) return rule;
    const kept = keepingEffects(rule, olds);
    if (kept !== rule && !olds.some(({ text }) => text === rule.text)) {
      update.remarks.push(keptRemark(rule.name));
    }
    return kept;
  });
  const toTheirs = successors(olds, nexts);
  const baseOf = new Map([...successors(olds, mine)].map(([old, rule]) => [rule, old]));

  function merged(rule: ArmyRule): ArmyRule | undefined {
    const old = baseOf.get(rule);
    if (!old) return rule;
    const [next, isDoubted] = [toTheirs.get(old), doubted.includes(old)];
    if (!next) {
      if (!isDoubted && isAsListed(rule, [old])) return undefined;
      const why = isDoubted
        ? "Not in the list. It may be your own."
        : "Gone from the list, but it holds your changes.";
      return ask(`Delete ${rule.name}`, `${why} If kept, it is switched off.`)
        ? undefined
        : withParts(rule, { enabled: false });
    }
    const differs = isDoubted && hasEffects(rule) && !isSame(bare(rule), bare(next));
    if (differs && ask(`Keep your ${rule.name}`, "The list’s differs, perhaps by your edits."))
      return rule;
    const overruled = (path: string[]): void =>
      void update.remarks.push(
        `${rule.name}: the list’s change replaces yours (${describePath(path.slice(-1))}).`,
      );
    const both = threeWay(bare(old), bare(rule), bare(next), { overruled, dropped: () => false });
    const whole = [rule, next].find((each) => isSame(bare(each), both));
    return whole ?? armyRuleSchema.safeParse(withParts(both, { name: both.name })).data ?? rule;
  }

  const bearer = owner?.name ?? null;
  for (const rule of mine) {
    const next = merged(rule);
    if (next) update.rules.push({ ...next, bearer });
    if (!isSame(next, rule)) update[next ? "changed" : "gone"].push((next ?? rule).name);
  }
  // Where the player has already added what the list now brings, theirs stands for it.
  const taken = new Set(mine.filter((rule) => !baseOf.has(rule)).map(({ name }) => nameKey(name)));
  const known = new Set(toTheirs.values());
  for (const rule of nexts.filter((each) => !known.has(each) && !taken.has(nameKey(each.name)))) {
    update.rules.push({ ...rule, bearer });
    update.added.push(rule.name);
  }
  update.listed.set(owner, nexts);
}
