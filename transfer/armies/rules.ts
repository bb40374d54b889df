// An army's rules once its list is updated. Each bearer's are merged apart, so they follow that unit.
import { type ArmyRule, armyRuleSchema } from "../../models/army/armyRule";
import type { ArmyRecord } from "../../models/army/record";
import { hasEffects } from "../../models/lessons/lesson";
import { nameKey } from "../../models/names";
import { stays } from "./attachments";
import type { Built } from "./build";
import { describePath } from "./differences";
import type { Offer } from "./outcome";
import { keepingEffects, keptRemark, stemKey } from "./readings";
import { isSame, successors, threeWay } from "./threeWay";
import { givenBy, isAsListed } from "./units";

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
};

function switchedOff(rule: ArmyRule): ArmyRule {
  const [attacker, defender] = [rule.attacker, rule.defender].map((parts) =>
    parts.map((part) => ({ ...part, enabled: false })),
  );
  return { ...rule, attacker, defender };
}

function mergeRules(
  { base, mine, theirs, doubted }: Versions,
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
        : switchedOff(rule);
    }
    const differs = isDoubted && hasEffects(rule) && !isSame(rule, next);
    if (differs && ask(`Keep your ${rule.name}`, "The list’s differs, perhaps by your edits."))
      return rule;
    const overruled = (path: string[]): void =>
      void update.remarks.push(
        `${rule.name}: the list’s change replaces yours (${describePath(path.slice(-1))}).`,
      );
    const both = threeWay(old, rule, next, { overruled, dropped: () => false });
    return armyRuleSchema.safeParse(both).data ?? rule;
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

export function updateRules(
  listed: ArmyRule[],
  record: Pick<ArmyRecord, "rules" | "units" | "listedRules">,
  units: Built[],
  ticked: readonly string[],
): RulesUpdate {
  const names = { added: [], changed: [], gone: [] };
  const update: RulesUpdate = { rules: [], listed: new Map(), ...names, offers: [], remarks: [] };
  const merge = (
    owner: Built | null,
    base: ArmyRule[],
    mine: ArmyRule[],
    theirs: ArmyRule[],
  ): void => {
    const known = new Set(successors(base, mine).values());
    const isDoubted = (rule: ArmyRule): boolean =>
      record.units.length === 0 && rule.text !== "" && !known.has(rule);
    mergeRules({ base, mine, theirs, doubted: mine.filter(isDoubted) }, owner, ticked, update);
  };

  // An ability that all its units happened to have was once taken for a rule of the army.
  const arrived = units.flatMap(({ listed }) => (listed?.unit.roles.length ? listed.unit : []));
  const isOfUnits = (rule: ArmyRule): boolean => {
    if (record.units.length > 0 || listed.some((each) => stemKey(each) === stemKey(rule)))
      return false;
    const having = arrived.filter(({ roles }) =>
      roles.some(({ abilities }) => abilities.some((each) => stemKey(each) === stemKey(rule))),
    );
    return having.length >= Math.max(1, rule.text === "" ? arrived.length : 1);
  };
  const own = givenBy(record.rules, null);
  update.gone.push(...own.filter(isOfUnits).map(({ name }) => name));
  merge(
    null,
    record.listedRules ?? [],
    own.filter((rule) => !isOfUnits(rule)),
    givenBy(listed, null),
  );

  for (const unit of units) {
    const mine = unit.stored ? givenBy(record.rules, unit.stored.name) : [];
    const base = unit.last?.gives ?? [];
    const theirs = unit.listed?.unit.roles.length ? givenBy(listed, unit.listed.unit.name) : base;
    if (stays(unit)) merge(unit, base, mine, theirs);
    else update.gone.push(...mine.map(({ name }) => name));
  }
  // The order is the player's.
  const place = ({ name }: ArmyRule): number =>
    record.rules.findIndex((each) => each.name === name) >>> 0;
  update.rules.sort((a, b) => place(a) - place(b));
  return update;
}
