// What a result rests on, in words for the screen and for sharing alike.
import { type Explanation, type Figures, allowsStratagem } from "../../engine";
import {
  type Against,
  type Attack,
  type Attacking,
  linesStanding,
  situationFor,
} from "../../models/attack";
import type { Profile } from "../../models/profile";
import { RULESETS } from "../../models/rulesets";
import type { Phase, Situation } from "../../models/simulation";
import { describeAbility } from "../../utils/abilityWording";
import { counted } from "../../utils/format";
import { defenderLine } from "../../utils/statLines";
import { PHASE_NAMES } from "../modifierWording";
import { assumptionsOf } from "./assumptions";
import type { Detail } from "./detail";
import { describeGroupLosses } from "./resultWording";

/** A longer list of attackers is cut, on screen and in text. */
export const MOST_LISTED = 40;

export function attackersName({ attackers }: Attack): string {
  return attackers.length === 1
    ? attackers[0].name
    : `All ${counted(attackers.length, "attacker")}`;
}

/** The phase that was played, and whether the app chose it. */
function describePhase({ phase }: Situation, played: Phase): string {
  return PHASE_NAMES[played] + (phase === "stronger" ? ", its best phase" : "");
}

function modifiersOf({ abilities }: Profile): string[] {
  return abilities.flatMap(({ name, origin }) => (origin === "modifier" ? name : []));
}

/** The rule set, the phase and the modifiers of one attacker's attack. */
export function assumedFor(attack: Attack, attacker: Attacking, played: Phase | null): string[] {
  const situation = situationFor(attack.situation, attacker);
  const [rules, phase, ...on] = assumptionsOf(situation, attacker.weapons);
  return [
    rules,
    played ? describePhase(situation, played) : phase,
    ...new Set([...on, ...modifiersOf(attacker), ...modifiersOf(attack.defender)]),
  ];
}

/** What holds for every attacker. */
export function assumedForAll(detail: Detail): string[] {
  const { attackers, outcome } = detail;
  const [first, ...others] = attackers
    .slice(0, MOST_LISTED)
    .map((attacker) => assumedFor(detail, attacker, outcome.phase));
  return first.filter((assumed) => others.every((other) => other.includes(assumed)));
}

/** Each stat line that still stands: "Captain: 1 model · T4 · 3+ · W5 · 2 wounds lost". */
export function targetLines(attack: Against): string[] {
  const lines = linesStanding(attack);
  return lines.flatMap(({ name, line, models, woundsLost }) => {
    if (models === 0) return [];
    const title = lines.length > 1 ? `${name}: ` : "";
    const size = `${models < line.models ? `${models} of ` : ""}${counted(line.models, "model")}`;
    const hurt = woundsLost % line.woundsPerModel;
    const stats = defenderLine({ ...attack.defender, ...line });
    return `${title}${size} · ${stats}${hurt ? ` · ${counted(hurt, "wound")} lost` : ""}`;
  });
}

/** Mortal wounds that are switched on but were not dealt, each with its reason. */
export function mortalsMissed(shared: Situation, attacker: Attacking, figures: Figures): string[] {
  const situation = situationFor(shared, attacker);
  const dealt = figures.mortalDamage;
  const stratagems = (["grenade", "tankShock"] as const)
    .filter((key) => situation[key] && !figures.played[0].spent[key])
    .map((key) => {
      const allowed = allowsStratagem(key, situation, figures.phase ?? undefined);
      return `${RULESETS[situation.ruleset ?? "classic"].names[key]}: ${allowed ? "spent by an earlier attacker" : "not in this phase"}`;
    });
  const abilities = attacker.abilities
    .filter(({ enabled, effects }) => enabled && effects.mortalWounds)
    .filter(({ name }) => !dealt.some((each) => each.name === name))
    .map((ability) => `${ability.name}: not set off (${describeAbility(ability)})`);
  return [...stratagems, ...abilities];
}

/** The weapons that are on and don't attack, other than profiles that lost a choice. */
export function idleWeapons(attacker: Attacking, { phase, weapons }: Explanation): string[] {
  const used = new Set(weapons.flatMap(({ weapon, chosenOver }) => [weapon, ...chosenOver]));
  const idle = attacker.weapons.filter((weapon) => weapon.enabled && !used.has(weapon));
  const otherKind = phase === "all" ? null : phase === "melee" ? "ranged" : "melee";
  const lists = {
    "Not in this phase": idle.filter(({ kind }) => kind === otherKind),
    "Can’t be used in this attack": idle.filter(({ kind }) => kind !== otherKind),
  };
  return Object.entries(lists)
    .filter(([, list]) => list.length > 0)
    .map(([reason, list]) => `${reason}: ${list.map(({ name }) => name).join(", ")}`);
}

/** Null unless the outcome is one attacker's share of a pool. */
export function describeShare({ before = [] }: Detail): string | null {
  if (before.length === 0) return null;
  const earlier = before.length === 1 ? before[0].name : counted(before.length, "earlier attacker");
  return `This is its share after ${earlier}. A wipe means that it lands the last wound.`;
}

/** For a mixed unit, what each living stat line loses. */
export function groupLosses(detail: Detail): [name: string, losses: string][] {
  const { groups, canWipe } = detail.outcome;
  // A character stands behind the rest, so unless it is seen to fall it takes a wipe to slay it.
  const couldFall = (at: number): boolean =>
    canWipe || !detail.defender.groups[at - 1]?.character || !!groups?.[at].wipeChance;
  const rows = linesStanding(detail).flatMap((line, at): [string, string][] =>
    groups && line.models > 0
      ? [[line.name, describeGroupLosses(line, groups[at], couldFall(at))]]
      : [],
  );
  return rows.length > 1 ? rows : [];
}

export const IN_ORDER =
  "In order: each attacks what the earlier ones left, so its share can be less than it deals alone.";

/** The phase of one of several attackers, and what holds for it but not for all. */
export function assumedApart(detail: Detail, attacker: Attacking): string[] {
  const undecided = situationFor(detail.situation, attacker).phase === "stronger";
  const played = undecided ? detail.outcome.played[detail.attackers.indexOf(attacker)].phase : null;
  const shared = assumedForAll(detail);
  return assumedFor(detail, attacker, played).filter((assumed) => !shared.includes(assumed));
}
