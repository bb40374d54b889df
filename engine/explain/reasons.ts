// Why a rule changed no roll.
import { NO_SAVE } from "../../models/limits";
import { type RuleKey, type Rules, RULES, rowOf } from "../../models/rules";
import { isInCover } from "../rules/cover";
import { targetPasses } from "../setup/scene";
import type { Opening, Volley } from "../setup/volley";
import type { Cause } from "./causes";
import type { Note } from "./notes";

type Reason = Pick<Note, "skipped" | "detail">;

export const CONDITION_OF: Partial<Record<RuleKey, "halfRange" | "stationary" | "charged">> = {
  rapidFire: "halfRange",
  melta: "halfRange",
  heavy: "stationary",
  lance: "charged",
};

function unmetCondition({ rule, value, grant }: Cause, { scene }: Volley): Reason | null {
  if (grant?.unmet === "against")
    return { skipped: "failsTest", detail: grant.ability?.against ?? "" };
  const unmet = grant?.unmet;
  if (unmet) return { skipped: unmet === "lines" ? "unchanged" : unmet };
  const condition = CONDITION_OF[rule as RuleKey];
  if (condition && !scene.situation[condition]) return { skipped: condition };
  if (rule !== "anti") return null;
  const [{ keyword }] = value as Rules["anti"];
  return targetPasses(keyword, scene) ? null : { skipped: "failsTest", detail: keyword };
}

function saveReason({ defences }: Volley, { line }: Opening): Reason | null {
  if (defences[line].invulnerable) return { skipped: "invulnAsGood" };
  return defences[line].saveOn === NO_SAVE ? { skipped: "noSave" } : null;
}

function coverReason(
  rule: "cover" | "stealth",
  rules: Rules,
  volley: Volley,
  opening: Opening,
): Reason | null {
  const { weapon, scene } = volley;
  const { ruleset } = scene;
  if (weapon.kind === "melee") return { skipped: "meleeWeapon" };
  const isCover = rule === "cover" || ruleset.stealthIsCover;
  const worsensHit = !isCover || ruleset.coverAffects === "skill";
  if ((isCover && rules.ignoresCover) || (worsensHit && rules.ignoresHitPenalties))
    return { skipped: "coverIgnored" };
  if (worsensHit) return rules.autoHits ? { skipped: "noHitRoll" } : null;
  const { saveOn } = volley.defences[opening.line];
  const isGood = saveOn <= 3 && weapon.ap + rules.apMod <= 0;
  return saveReason(volley, opening) ?? (isGood ? { skipped: "goodArmour", detail: saveOn } : null);
}

/** `rules` are all that reach the weapon, and `volley` has only those that `counted`. */
export function reasonFor(
  cause: Cause,
  counted: Cause[],
  rules: Rules,
  volley: Volley,
  opening: Opening,
): Reason {
  const { rule } = cause;
  const unmet = unmetCondition(cause, volley);
  if (unmet) return unmet;
  if (!(rule in RULES)) return { skipped: rules.autoHits ? "noHitRoll" : "unchanged" };
  const row = rowOf(rule as RuleKey);
  const unchanged: Reason = { skipped: "unchanged" };
  if (counted.some((other) => other.rule === rule) && typeof row.off !== "number")
    return { skipped: "alreadyGiven" };
  if (rule === "cover" || rule === "stealth")
    return coverReason(rule, rules, volley, opening) ?? unchanged;
  if (rules.autoHits && (row.step === "hit" || row.step === "critical"))
    return { skipped: "noHitRoll" };

  switch (rule) {
    case "blast":
    case "blastAttacks":
      return { skipped: "smallUnit" };
    case "heavy":
    case "hitMod":
    case "skillMod":
      return volley.hit.needs === 2 && row.favours(cause.value) === "attacker"
        ? { skipped: "bestRoll" }
        : unchanged;
    case "lance":
    case "woundMod":
    case "strengthMod":
      return opening.wound.needs === 2 && row.favours(cause.value) === "attacker"
        ? { skipped: "bestRoll" }
        : unchanged;
    case "lethalHits":
      return { skipped: "declined" };
    case "ignoresCover":
      return rules.cover ||
        isInCover(volley.weapon, { ...rules, ignoresCover: false }, volley.scene)
        ? unchanged
        : { skipped: "notInCover" };
    case "precision":
      return volley.scene.situation.sparePrecision ? unchanged : { skipped: "noCharacter" };
    case "apMod":
    case "saveMod":
      return saveReason(volley, opening) ?? unchanged;
    case "invuln":
      return { skipped: "armourAsGood" };
    case "halfDamage":
    case "minusOneDamage":
      return { skipped: "damageIsOne" };
    default:
      return unchanged;
  }
}
