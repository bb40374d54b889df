// Finds which rules changed a weapon's rolls, by working the rolls out again without each.
import { type ActiveRule, activeRules, rulesFrom } from "../models/activeRules";
import { type Grant, type Scene, isMeantFor } from "./effects";
import type { Note } from "./notes";
import { blastGroups, fixedAttacks } from "./rules/attacks";
import { chanceToFail } from "./rules/save";
import { devastatingChance, takesLethal, woundOdds } from "./rules/wound";
import type { WeaponInput } from "./types";
import { type Volley, compileVolley } from "./volley";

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
    (grant) => grant.key !== "mortalWounds" && isMeantFor(grant, weapon),
  );
  return [
    ...shots.map((rule): Cause => ({ rule, value: true, origin: "modifier", source: null })),
    ...activeRules(weapon.rules).map((own): Cause => ({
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
function rollsOf(volley: Volley): string {
  const { weapon, rules, scene, attacks, hit, extraHits, precision, defences } = volley;
  const byLine = defences.map(({ saveOn, damage, devastating }, line) => {
    const wound = woundOdds(weapon, rules, scene.target.lines[line].toughness, scene);
    const lethal = takesLethal(rules, wound, chanceToFail(saveOn), scene);
    return [
      wound.plain + wound.critical,
      devastatingChance(wound, rules),
      lethal || extraHits ? [hit.critical, lethal] : 0,
      saveOn,
      damage.chances,
      rules.devastatingWounds && devastating.chances,
    ];
  });
  const fixed = fixedAttacks(attacks, blastGroups(scene.target.aliveAt[0]));
  const reaches = !scene.situation.indirect || rules.indirectFire;
  return JSON.stringify(
    [fixed, attacks.each.chances, hit.plain + hit.critical, extraHits, precision, reaches, byLine],
    (_, value: unknown) => (typeof value === "number" ? value.toFixed(9) : value),
  );
}

/** The causes that changed a roll, and the volley that they alone give. */
export function whatCounted(
  causes: Cause[],
  weapon: WeaponInput,
  scene: Scene,
): { counted: Cause[]; volley: Volley } {
  const rolls = rollsOf(volleyWith(causes, weapon, scene));
  const isNeeded = (cause: Cause, among: Cause[]): boolean =>
    rollsOf(
      volleyWith(
        among.filter((other) => other !== cause),
        weapon,
        scene,
      ),
    ) !== rolls;
  // Two rules can each make the other needless, so those are let go one at a time.
  let counted = causes;
  for (const cause of causes.filter((each) => !isNeeded(each, causes)).reverse()) {
    if (!isNeeded(cause, counted)) counted = counted.filter((other) => other !== cause);
  }
  return { counted, volley: volleyWith(counted, weapon, scene) };
}
