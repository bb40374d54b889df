// An army's rules once its list is updated. Each bearer's are merged apart, so they follow that unit.
import type { ArmyRule } from "../../models/army/armyRule";
import type { ArmyRecord } from "../../models/army/record";
import { stays } from "./attachments";
import type { Built } from "./build";
import { stemKey } from "./readings";
import { type RulesUpdate, mergeRules } from "./ruleMerge";
import { successors } from "./threeWay";
import { givenBy } from "./units";

export function updateRules(
  listed: ArmyRule[],
  record: Pick<ArmyRecord, "rules" | "units" | "listedRules">,
  units: Built[],
  ticked: readonly string[],
): RulesUpdate {
  const isUnlisted = record.units.length === 0;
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
      isUnlisted && rule.text !== "" && !known.has(rule);
    mergeRules(
      { base, mine, theirs, doubted: mine.filter(isDoubted), isMigrated: isUnlisted },
      owner,
      ticked,
      update,
    );
  };

  // An ability that all its units happened to have was once taken for a rule of the army.
  const arrived = units.flatMap(({ listed }) => (listed?.unit.roles.length ? listed.unit : []));
  const isOfUnits = (rule: ArmyRule): boolean => {
    if (!isUnlisted || listed.some((each) => stemKey(each) === stemKey(rule))) return false;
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
