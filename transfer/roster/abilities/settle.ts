// Decides what a gift comes to under its scope: for which role, on or off, and on whose switch.
import type { Condition, SwitchOwner } from "../../../models/ability";
import { LIMITS } from "../../../models/limits";
import type { Kind } from "../../../models/profile";
import type { Effects } from "../../../models/rules";
import type { WeaponKind } from "../../../models/weapon";
import type { Gift, Wait } from "./meaning";
import type { Clause } from "./reading";
import type { Scope } from "./scope";

const MODIFIER_FACTS: Partial<Record<Condition, string>> = {
  charged: "Charged",
  stationary: "Stationary",
  halfRange: "Half range",
};
const WEAKER: Partial<Record<Condition, Condition>> = {
  belowHalf: "belowStarting",
  targetBelowHalf: "targetBelowStarting",
};
const PRINTED = [
  "attacksMod",
  "strengthMod",
  "apMod",
  "damageMod",
  "skillMod",
  "toughnessMod",
  "saveMod",
];
/** Effects that a model has, whoever attacks whom. */
const HELD = ["invuln", "fnp", "stealth", "cover", "toughnessMod", "saveMod"];
/** From the switch that says most to the one that says least. */
const OWNERS: SwitchOwner[] = ["target", "pair", "army", "unit"];

const isAmong = (keys: string[], effects: Effects | null): boolean =>
  keys.some((key) => effects && key in effects);

/** A rule helps its holder, unless the text says that the attacks go the other way. */
export function roleOf({ favours, effects }: Gift, { notes }: Scope): Kind {
  const isIncoming = notes.includes("INCOMING");
  if (isAmong(HELD, effects) || notes.includes("MARKED")) return favours;
  if (isIncoming === notes.includes("OUTGOING")) return favours;
  return isIncoming ? "defender" : notes.includes("ENEMY") ? favours : "attacker";
}

export function kindOf({ kinds, phases, notes }: Scope): WeaponKind | null {
  const said = kinds.length > 0 || notes.includes("LASTING") ? kinds : phases;
  return said.length === 1 ? said[0] : null;
}

/** Null where the scope holds something that no ability can test. */
function effectsOf({ effects }: Gift, { notes, doubts, waits, who }: Scope): Effects | null {
  const has = (note: string): boolean => notes.includes(note);
  if (!effects || has("BLOCKED")) return null;
  // It is for a character in the unit, and would protect the whole squad.
  const isAnothers =
    doubts.some((term) => /^(?:SAME|OTHER|LEADING)$/.test(term)) ||
    (!who && waits.some(({ fact }) => fact === "Led"));
  if (effects.fnp && isAnothers) return null;
  // A characteristic of its own that gets worse is a drawback, and no penalty on the enemy.
  const isWorse = Object.entries(effects).some(
    ([key, value]) => PRINTED.includes(key) && Number(value) < 0,
  );
  if (isWorse && who === "model" && !["ENEMY", "INCOMING", "MARKED", "THEATTACK"].some(has))
    return null;
  if (effects.fnp && has("MORTAL")) return { mortalFnp: effects.fnp };
  if (has("CRITHIT") || has("CRITWOUND") || has("PSYCHIC")) return null;
  if (has("STRONGER")) return effects.woundMod === -1 ? { minusOneToWoundIfStronger: true } : null;
  return effects;
}

/** One ability has one condition; a second becomes its switch. */
function conditionOf(all: Condition[]): { when: Condition | null; waits: Wait[] } {
  const needed = [...new Set(all)].filter((each) => !all.some((other) => WEAKER[other] === each));
  const [when = null, ...others] = [
    ...needed.filter((each) => !MODIFIER_FACTS[each]),
    ...needed.filter((each) => MODIFIER_FACTS[each]),
  ];
  return {
    when,
    waits: others.map((each) => ({ switch: "unit", fact: MODIFIER_FACTS[each] ?? null })),
  };
}

function switchOf(waits: Wait[], isSure: boolean): Wait {
  const owner = OWNERS.find((each) => waits.some((wait) => wait.switch === each)) ?? "unit";
  const call = waits.find((wait) => wait.switch === "army");
  // That a call is made once in a battle is no second thing to wait for.
  if (
    call &&
    isSure &&
    waits.every((wait) => wait.fact === call.fact || (wait.switch === "unit" && !wait.fact))
  )
    return call;
  const [first] = waits;
  const isOneFact = waits.every((wait) => wait.fact === first.fact && wait.switch === owner);
  return { switch: owner, fact: isSure && first && isOneFact ? first.fact : null };
}

/** Two exclusions make one test. */
function testsOf(all: string[]): string[] {
  const tests = [...new Set(all)];
  const excluded = tests.filter((test) => test.startsWith("non-")).map((test) => test.slice(4));
  const others = tests.filter((test) => !test.startsWith("non-"));
  return excluded.length > 0 ? [...others, `non-${excluded.join("/")}`] : others;
}

export function settle(gift: Gift, scope: Scope): Clause | null {
  const effects = effectsOf(gift, scope);
  const role = roleOf(gift, scope);
  const has = (note: string): boolean => scope.notes.includes(note);
  const tests = testsOf([...scope.against, ...(gift.against ? [gift.against] : [])]);
  const scopeKind = kindOf(scope);
  const isClash = gift.kind && scopeKind && gift.kind !== scopeKind;
  if (!effects || isClash || tests.some((test) => test.length > LIMITS.labelLength)) return null;

  const { when, waits } = conditionOf([...scope.conditions, ...(gift.when ? [gift.when] : [])]);
  const isPrinted = isAmong(PRINTED, effects);
  const isDefence = role === "defender";
  // The modifiers and the weapons are the attacker's.
  const isMisplaced =
    isDefence &&
    (tests.length > 0 ||
      scope.weapons.length > 0 ||
      scope.conditions.some((each) => each !== "leading" && !each.startsWith("below")));
  const isSure =
    scope.doubts.length === 0 &&
    tests.length < 2 &&
    !(gift.isRough || isMisplaced || has("OTHERWISE") || role !== gift.favours) &&
    !(has("PER") && isPrinted && !isDefence) &&
    !(has("MORTAL") && !effects.mortalFnp && !isDefence) &&
    !(has("ENEMY") && !has("INCOMING") && isDefence && isAmong(HELD, effects)) &&
    !(
      has("LASTING") &&
      scope.phases.length > 0 &&
      !(when && MODIFIER_FACTS[when]) &&
      scope.group !== "picked"
    ) &&
    !(has("OPPONENT") && !isDefence);
  const allWaits = [...scope.waits, ...waits];
  const named = scope.who ?? scope.group ?? scope.fallback ?? "unit";
  const isConditional =
    tests.length > 0 || allWaits.length > 0 || (when !== null && when !== "leading");
  const isMark = has("MARKED") && !has("STRATAGEM");
  return {
    role,
    who: has("STRATAGEM") ? "army" : isMark && isDefence && !has("INCOMING") ? "army" : named,
    units: named === "model" || (named === "unit" && scope.group === "aura") ? [] : scope.units,
    models: scope.models,
    effects,
    enabled: isSure && allWaits.length === 0,
    kind: gift.kind ?? (isMark && isDefence && scope.kinds.length === 0 ? null : scopeKind),
    weapons: isDefence ? [] : scope.weapons,
    against: tests.filter((test) => !test.startsWith("non-")).pop() ?? tests[0] ?? null,
    when: isDefence && when && MODIFIER_FACTS[when] ? null : when,
    ...(has("STRATAGEM")
      ? { switch: "unit", fact: null }
      : switchOf(isMark ? allWaits.slice(0, 1) : allWaits, isSure || has("NAMED"))),
    pick: null,
    ...(isPrinted &&
      !isConditional &&
      !has("THEATTACK") &&
      isDefence === isAmong(HELD, effects) && { changesProfile: true }),
    ...(gift.grants && { grants: gift.grants }),
  };
}
