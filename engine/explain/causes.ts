// Finds which rules changed a weapon's rolls, by working the rolls out again without each.
import { type ActiveRule, activeRules, rulesFrom } from "../../models/activeRules";
import { rowOf } from "../../models/rules";
import { areEqual } from "../maths/chances";
import { blastGroups, fixedAttacks } from "../rules/attacks";
import { chanceToFail } from "../rules/save";
import { devastatingChance, takesLethal } from "../rules/wound";
import type { Grant, Scene } from "../setup/scene";
import { type Volley, compileVolley } from "../setup/volley";
import { isMeantFor } from "../setup/weaponRules";
import type { Chances, WeaponInput } from "../types";
import type { Note } from "./notes";

/** Something that could bear on the rolls. */
export interface Cause extends Omit<Note, "skipped"> {
  own?: ActiveRule;
  grant?: Grant;
}

function statLineCauses({ target: { lines } }: Scene, rule: "invuln" | "fnp"): Cause[] {
  return [...new Set(lines.flatMap((line) => line[rule] ?? []))].map((value) => {
    const holders = lines.filter((line) => line[rule] === value).map(({ name }) => name);
    return {
      rule,
      value,
      origin: "target",
      source: holders.length < lines.length ? holders.join(", ") : null,
    };
  });
}

/** Of two that would do the same, the earlier gets the credit. */
export function causesOf(weapon: WeaponInput, scene: Scene): Cause[] {
  const shots = (["overwatch", "indirect"] as const).filter(
    (rule) => scene.situation[rule] && weapon.kind !== "melee",
  );
  const grants = scene.grants.filter(
    (grant) => grant.key !== "mortalWounds" && grant.unmet !== "lines" && isMeantFor(grant, weapon),
  );
  return [
    ...shots.map((rule): Cause => ({ rule, value: true, origin: "modifier", source: null })),
    ...activeRules({ ...weapon.rules, hazardous: false }).map((own): Cause => ({
      rule: own.key,
      value: own.value,
      origin: "weapon",
      source: null,
      own,
    })),
    ...statLineCauses(scene, "invuln"),
    ...statLineCauses(scene, "fnp"),
    ...grants.map((grant): Cause => {
      const { key, value, origin, ability } = grant;
      return { rule: key, value, origin, source: ability?.name ?? null, grant };
    }),
  ];
}

function volleyWith(causes: Cause[], weapon: WeaponInput, scene: Scene): Volley {
  const has = (rule: Cause["rule"], value: unknown): boolean =>
    causes.some((cause) => !cause.grant && cause.rule === rule && cause.value === value);
  const lines = scene.target.lines.map((line) => ({
    ...line,
    invuln: has("invuln", line.invuln) ? line.invuln : null,
    fnp: has("fnp", line.fnp) ? line.fnp : null,
  }));
  return compileVolley(
    {
      ...weapon,
      skill: weapon.skill ?? 6,
      rules: rulesFrom(causes.flatMap(({ own }) => own ?? [])),
    },
    {
      ...scene,
      situation: {
        ...scene.situation,
        overwatch: has("overwatch", true),
        indirect: has("indirect", true),
      },
      target: { ...scene.target, lines },
      grants: causes.flatMap(({ grant }) => grant ?? []),
    },
  );
}

/** Equal for volleys that roll alike against every stat line. */
function rollsOf(volley: Volley): number[] {
  const { rules, scene, attacks, hit, extraHits, precision, defences } = volley;
  const fixed = fixedAttacks(attacks, blastGroups(scene.target.aliveAt[0]));
  const reaches = !scene.situation.indirect || rules.indirectFire;
  const rolls = [fixed, hit.plain + hit.critical, +precision, +reaches];
  const add = (chances: Chances | null): number => rolls.push(-1, ...(chances ?? []));
  add(attacks.rolled[0]?.each.chances ?? null);
  add(extraHits);
  defences.forEach(({ wound, saveOn, damage, devastating }) => {
    const lethal = takesLethal(rules, wound, chanceToFail(saveOn), scene);
    const critical = lethal || extraHits ? hit.critical : 0;
    const wounds = wound.plain + wound.critical;
    rolls.push(wounds, devastatingChance(wound, rules), critical, +lethal, saveOn);
    add(damage.chances);
    add(rules.devastatingWounds ? devastating.chances : null);
  });
  return rolls;
}

/** Leaves out the grants that plainly do nothing: those not met, and repeats that add nothing. */
function withoutIdle(causes: Cause[]): Cause[] {
  const given = new Set<string>();
  return causes.filter(({ grant }) => {
    if (!grant) return true;
    const { key, value, unmet } = grant;
    const id = `${key} ${String(value)}`;
    if (unmet || given.has(id)) return false;
    if (rowOf(key).combine(value, value) === value) given.add(id);
    return true;
  });
}

function isPenalty({ own, grant }: Cause): boolean {
  const rule = own ?? grant;
  return !rule || rowOf(rule.key).favours(rule.value) === "defender";
}

/** The causes that changed a roll, and the volley that they alone give. */
export function whatCounted(
  causes: Cause[],
  weapon: WeaponInput,
  scene: Scene,
): { counted: Cause[]; volley: Volley } {
  const all = withoutIdle(causes);
  const volley = volleyWith(all, weapon, scene);
  const rolls = all.length > 0 ? rollsOf(volley) : [];
  /** Null where leaving the cause out changes a roll. */
  const without = (cause: Cause, among: Cause[]): { counted: Cause[]; volley: Volley } | null => {
    const counted = among.filter((other) => other !== cause);
    const fewer = volleyWith(counted, weapon, scene);
    return areEqual(rollsOf(fewer), rolls) ? { counted, volley: fewer } : null;
  };
  // Two rules can each make the other needless, so those are let go one at a time. A penalty goes
  // last, so that one of two rules that cancel it is still found to be needed.
  const needless = all.filter((cause) => without(cause, all));
  return [
    ...needless.filter(isPenalty),
    ...needless.filter((cause) => !isPenalty(cause)),
  ].reduceRight((kept, cause) => without(cause, kept.counted) ?? kept, { counted: all, volley });
}
