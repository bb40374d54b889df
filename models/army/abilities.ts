// Which of its parts' abilities a unit has, and what each of them does there.
import { type Ability, type Condition, isCounted, plainAbility } from "../ability";
import type { Modifier } from "../modifiers";
import { nameKey } from "../names";
import type { Kind } from "../profile";
import type { Effects } from "../rules";
import { RULESETS } from "../rulesets";
import { livingParts, strengthLeft } from "./casualties";
import { type Held, heldBy } from "./held";
import { isCharacter } from "./parts";
import { type Term, defenceTerms, effectsNow, whyWaiting } from "./terms";
import type { Overlay, Unit } from "./unit";

/** Why something does less than it says. */
export type Reason = "noEffects" | "notLeading" | "tooStrong" | "leadersOwn" | "notEveryPart";

const MODIFIER_FACTS = ["charged", "stationary", "halfRange"] as const;
const STRENGTHS: Partial<Record<Condition, number>> = { belowStarting: 1, belowHalf: 0.5 };

export interface UnitAbility extends Held {
  /** All that it does or may come to do, as parts die. */
  terms: Term[];
  /** Those of its effects that apply now, while it is on. */
  effects: Effects;
  /** Whether any do. */
  counted: boolean;
  reason: Reason | null;
}

/** The abilities of a unit's living parts in one role. */
export function abilitiesOf(unit: Unit, kind: Kind, overlay: Overlay = {}): UnitAbility[] {
  const living = livingParts(unit, overlay);
  const held = heldBy(unit, kind, overlay, living);
  const [bodyguard] = unit.parts;
  const { leadsWithoutSquad } = RULESETS[overlay.ruleset ?? "classic"];
  // A leader's own defence takes over from its gift of the same, and the two must not add up.
  const isOwnToo = ({ name, effects }: Ability): boolean =>
    held.some(
      ({ ability: own }) =>
        own.when === null &&
        own.name === name &&
        Object.keys(effects).every((key) => key in own.effects),
    );
  const defending = living.filter((part) => part.defender);
  const stealthy = held.flatMap(({ on, ability, bearers }) =>
    on && ability.effects.stealth && ability.when !== "leading" ? bearers : [],
  );

  function termsOf({ ability, bearers }: Held): Term[] {
    const { effects, when } = ability;
    const below = kind === "attacker" && when && STRENGTHS[when];
    if (below && strengthLeft(unit, overlay) >= below) return [];
    if (when === "led") {
      const leaders = living.filter((part) => !bearers.includes(part) && isCharacter(part));
      return leaders.length > 0 ? [{ effects, whileAlive: [leaders, bearers], onceDead: [] }] : [];
    }
    if (when === "leading") {
      const needsSquad = !leadsWithoutSquad || isOwnToo(ability);
      const leaders = bearers.filter((part) => part !== bodyguard);
      if (leaders.length === 0 || (needsSquad && !living.includes(bodyguard))) return [];
      return [
        { effects, whileAlive: needsSquad ? [leaders, [bodyguard]] : [leaders], onceDead: [] },
      ];
    }
    return kind === "attacker" || living.length === 1
      ? [{ effects, whileAlive: [], onceDead: [] }]
      : defenceTerms(effects, bearers, defending, stealthy);
  }

  return held.map((each) => {
    const terms = isCounted(each.ability) ? termsOf(each) : [];
    const effects = effectsNow(terms);
    const waiting = STRENGTHS[each.ability.when ?? "leading"] ? "tooStrong" : "notLeading";
    const idle = isCounted(each.ability) ? waiting : "noEffects";
    const reason = terms.length === 0 ? idle : (whyWaiting(terms) ?? null);
    return { ...each, terms, effects, counted: Object.keys(effects).length > 0, reason };
  });
}

/** The condition that a fact stands for where the screens have a modifier for it, as for "Charged". */
export function conditionOf({ fact }: Ability): Condition | undefined {
  return MODIFIER_FACTS.find((flag) => flag.toLowerCase() === nameKey(fact ?? "").replace(" ", ""));
}

/** As the engine takes it, with whatever depends on its own unit settled. */
export function settledAbility({ ability, effects, on }: UnitAbility, kind: Kind): Ability {
  const { when } = ability;
  const isOwnStrength = when === "belowStarting" || when === "belowHalf";
  if (isOwnStrength && kind === "defender") {
    return {
      ...ability,
      effects,
      enabled: on,
      when: when === "belowHalf" ? "targetBelowHalf" : "targetBelowStarting",
    };
  }
  const left = isOwnStrength || when === "leading" || when === "led" ? null : when;
  const modifier = left === null ? conditionOf(ability) : undefined;
  return { ...ability, effects, when: modifier ?? left, enabled: on || !!modifier };
}

/** Each is an ability of its own, so that +1 and -1 to hit stay apart for Psychic. */
export function abilitiesFrom(modifiers: readonly Modifier[] = []): Ability[] {
  return modifiers.flatMap(({ label, effects }) =>
    effects ? plainAbility(label, effects, "modifier") : [],
  );
}
