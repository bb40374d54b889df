// What the editors say when an effect acts in the unit's other role.
import type { Ability } from "../models/ability";
import { type ActiveRule, activeRules, roleFor, titleOn } from "../models/activeRules";
import type { Kind } from "../models/profile";

const ROLES: Record<Kind, { when: string; holder: string }> = {
  attacker: { when: "attacks", holder: "weapons" },
  defender: { when: "is attacked", holder: "defence" },
};

const them = (rules: readonly ActiveRule[]): string => (rules.length > 1 ? "them" : "it");

function actsWhen(rules: readonly ActiveRule[], role: Kind): string {
  const titles = rules.map((rule) => titleOn(rule)).join(" and ");
  return `${titles} ${rules.length > 1 ? "count" : "counts"} when this unit ${ROLES[role].when}`;
}

/** `losesLimits` if the ability's weapons or keyword test stay behind. */
export function straysNote(strays: readonly ActiveRule[], losesLimits: boolean): string {
  const role = roleFor(strays[0]);
  const limits = losesLimits ? ", without the weapons and keywords below" : "";
  return `${actsWhen(strays, role)}. Save puts ${them(strays)} with its ${ROLES[role].holder}${limits}.`;
}

export function giftsNote(gifts: readonly Ability[], role: Kind): string {
  const rules = gifts.flatMap(({ effects }) => activeRules(effects));
  return `${actsWhen(rules, role)}. Enter its ${ROLES[role].holder} and save to keep ${them(rules)}.`;
}
