// Which of its parts' abilities a unit has, and what each of them does there.
import { type Ability, isCounted } from "../ability";
import type { Modifier } from "../modifiers";
import { nameKey } from "../names";
import type { Kind } from "../profile";
import type { Effects } from "../rules";
import { RULESETS } from "../rulesets";
import { livingParts } from "./casualties";
import type { Part } from "./parts";
import { type Term, defenceTerms, effectsNow, whyWaiting } from "./terms";
import type { Overlay, Unit } from "./unit";

/** Why something does less than it says. */
export type Reason = "noEffects" | "notLeading" | "leadersOwn" | "notEveryPart";

export interface UnitAbility {
  /** For `Overlay.switches`. It outlives a rename of the unit and a re-import. */
  key: string;
  ability: Ability;
  /** The living parts that have it. The same ability on several counts once. */
  bearers: Part[];
  on: boolean;
  /** All that it does or may come to do, as parts die. */
  terms: Term[];
  /** Those of its effects that apply now, while it is on. */
  effects: Effects;
  /** Whether any do. */
  counted: boolean;
  reason: Reason | null;
}

type Held = Pick<UnitAbility, "key" | "ability" | "bearers" | "on">;

function signature({ name, effects, kind, weapons, against, when }: Ability): string {
  const sorted = Object.entries(effects).sort(([a], [b]) => (a < b ? -1 : 1));
  return nameKey(JSON.stringify([name, sorted, kind, weapons, against, when]));
}

function heldBy({ parts }: Unit, kind: Kind, { switches }: Overlay, living: Part[]): Held[] {
  const copies = new Map<string, { key: string; ability: Ability; part: Part }[]>();
  for (const part of parts) {
    const profile = part[kind];
    const seen = new Map<string, number>();
    profile?.abilities.forEach((ability) => {
      const name = nameKey(ability.name);
      const number = (seen.get(name) ?? 0) + 1;
      seen.set(name, number);
      const key = `${profile.id}/${number}/${name}`;
      const same = parts.length > 1 ? signature(ability) : key;
      copies.set(same, [...(copies.get(same) ?? []), { key, ability, part }]);
    });
  }
  return [...copies.values()].flatMap((all) => {
    const alive = all.filter(({ part }) => living.includes(part));
    if (alive.length === 0) return [];
    const switched = all.map(({ key }) => switches?.[key]).find((on) => on !== undefined);
    const on = switched ?? alive.some(({ ability }) => ability.enabled);
    const holders = on && !switched ? alive.filter(({ ability }) => ability.enabled) : alive;
    const bearers = holders.map(({ part }) => part);
    return { key: all[0].key, ability: alive[0].ability, bearers, on };
  });
}

/** Whether `key` is that of an ability with this name, on any unit. */
export function isKeyOf(name: string, key: string): boolean {
  return key.endsWith(`/${nameKey(name)}`);
}

/** The abilities of a unit's living parts in one role. */
export function abilitiesOf(unit: Unit, kind: Kind, overlay: Overlay = {}): UnitAbility[] {
  const living = livingParts(unit, overlay);
  const held = heldBy(unit, kind, overlay, living);
  const [bodyguard] = unit.parts;
  const needsSquad = !RULESETS[overlay.ruleset ?? "classic"].leadsWithoutSquad;
  const defending = living.filter((part) => part.defender);
  const stealthy = held.flatMap(({ on, ability, bearers }) =>
    on && ability.effects.stealth && ability.when !== "leading" ? bearers : [],
  );

  function termsOf({ ability: { effects, when }, bearers }: Held): Term[] {
    if (when === "leading") {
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
    const idle = isCounted(each.ability) ? "notLeading" : "noEffects";
    const reason = terms.length === 0 ? idle : (whyWaiting(terms) ?? null);
    return { ...each, terms, effects, counted: Object.keys(effects).length > 0, reason };
  });
}

/** As the engine takes it: with "leading" settled. */
export function settledAbility({ ability, effects, on }: UnitAbility): Ability {
  const when = ability.when === "leading" ? null : ability.when;
  return { ...ability, effects, when, enabled: on };
}

/** An ability that is always on. */
export function plainAbility(name: string, effects: Effects, origin?: Ability["origin"]): Ability {
  const always = { enabled: true, kind: null, weapons: [], against: null, when: null };
  return { name, effects, ...always, switch: "unit", fact: null, pick: null, text: "", origin };
}

/** Each is an ability of its own, so that +1 and -1 to hit stay apart for Psychic. */
export function abilitiesFrom(modifiers: readonly Modifier[] = []): Ability[] {
  return modifiers.flatMap(({ label, effects }) =>
    effects ? plainAbility(label, effects, "modifier") : [],
  );
}
