// How one chosen unit differs from the others, in words.
import { modifiersIn } from "../../models/modifiers";
import type { Ruleset } from "../../models/rulesets";
import { type ForAll, type Tuning, UNTUNED } from "../../models/setup";
import { PHASE_NAMES, labelOf } from "../modifierWording";
import { describeAllocation } from "../result/allocation";
import type { UnitPick } from "./picks";
import { switchesOf } from "./switches";
import { describeWhatIf } from "./whatIf";

export function describeSwitch(name: string, on: boolean): string {
  return on ? name : `No ${name}`;
}

/** Command-point plans are left out: whether one applies shows only against a target. */
export function describeTuning(
  pick: UnitPick,
  tuning: Tuning,
  forAll: ForAll,
  ruleset: Ruleset,
): string[] {
  if (tuning === UNTUNED) return [];
  const added = modifiersIn(tuning.on.filter((id) => !forAll.modifiers.includes(id)));
  const dropped = modifiersIn(tuning.off).filter(
    ({ slot }) => !added.some((each) => each.slot === slot),
  );
  return [
    ...describeWhatIf(pick.unit, pick.original, pick.kind, tuning),
    ...(tuning.phase && tuning.phase !== forAll.phase ? [PHASE_NAMES[tuning.phase]] : []),
    ...added.map((each) => labelOf(each, ruleset)),
    ...dropped.map((each) => describeSwitch(labelOf(each, ruleset), false)),
    ...describeAllocation(pick.unit, tuning.allocation),
    ...switchesOf(pick, forAll, tuning)
      .filter(({ on, usually }) => on !== usually)
      .sort((a, b) => Number(b.on) - Number(a.on))
      .map(({ name, on }) => describeSwitch(name, on)),
  ];
}
