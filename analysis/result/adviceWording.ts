// Command-point advice in words.
import type { RerollAdvice, RerollPlan, WeaponInput } from "../../engine";
import { formatMean, formatWipe } from "../../utils/format";
import { weaponLine } from "../../utils/statLines";

/** Weapons with one name are told apart by their stats, or failing that by their place. */
export function weaponLabel(weapon: WeaponInput, among: readonly WeaponInput[]): string {
  const namesakes = [...new Set(among)].filter(({ name }) => name === weapon.name);
  if (namesakes.length < 2) return weapon.name;
  const stats = (each: WeaponInput): string[] => [
    each.kind ?? "ranged",
    ...weaponLine(each).split(" · "),
    `${each.count ?? "all"}×`,
  ];
  const others = namesakes.filter((other) => other !== weapon).map(stats);
  const telling = stats(weapon).find((stat, at) => others.every((other) => other[at] !== stat));
  return `${weapon.name} (${telling ?? `no. ${namesakes.indexOf(weapon) + 1}`})`;
}

function labelIn({ plans }: RerollAdvice, weapon: WeaponInput): string {
  return weaponLabel(
    weapon,
    plans.flatMap((plan) => plan.weapon ?? []),
  );
}

export function planName({ weapon, roll }: RerollPlan, advice: RerollAdvice): string {
  if (!weapon) return "First failed save";
  const label = labelIn(advice, weapon);
  return roll === "save" ? `Hold for ${label}` : `${label}: a ${roll} roll`;
}

function describeGain(
  { side, without, measure, gain }: RerollAdvice,
  { outcome }: RerollPlan,
): string {
  const verb = side === "attacker" ? "lifts" : "cuts";
  if (measure === "wipe")
    return `${verb} the wipe chance from ${formatWipe(without)} to ${formatWipe(outcome)}`;
  const [from, to] = [without, outcome].map(({ meanDamage }) =>
    formatMean(meanDamage, gain < 0.2 ? 2 : 1),
  );
  return `${verb} wounds dealt from ${from} to ${to}`;
}

/** `subject` names the re-roll, such as "Their save re-roll". */
export function describeAdvice(advice: RerollAdvice, subject = "The re-roll"): string {
  const { side, without, best, negligible, exact } = advice;
  if (without.stageMeans.attacks === 0) return `${subject} can’t help: no weapon attacks`;
  if (!best)
    return `${subject} can’t help: ${side === "attacker" ? "no roll is left to re-roll" : "no save is possible"}`;
  const estimated = exact ? "" : " (estimated)";
  if (negligible)
    return `${subject} changes ${exact ? "next to nothing" : "too little to tell"}${estimated}`;
  const { weapon, roll } = best;
  const label = weapon && labelIn(advice, weapon);
  const how = !label
    ? ""
    : roll === "save"
      ? `, held for ${label},`
      : `, on a ${roll} roll of ${label},`;
  return `${subject}${how} ${describeGain(advice, best)}${estimated}`;
}
