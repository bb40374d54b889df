// A weapon with every effect applied: what each face of each die will mean.
import type { Group } from "../../models/profile";
import type { Weapon } from "../../models/weapon";
import { FACES, clamp, readDice, sum } from "./dice";
import { isEleventh, isSinceTenth } from "./editions";
import { type Fight, NEVER, Sources, targets } from "./effects";

export type Result = "fails" | "passes" | "critical";

/** By face, from 1 to 6. */
export interface Test {
  results: Result[];
  rerolled: boolean[];
  allowsRerolls: boolean;
}

type Reroll = ReturnType<Sources["reroll"]>;

function isRerolled(
  reroll: Reroll,
  face: number,
  result: Result,
  countsAsFailed: boolean,
): boolean {
  if (reroll === "nonCritical") return result !== "critical";
  return reroll === "failed" ? countsAsFailed : reroll === "ones" && face === 1;
}

function isInCover({ situation }: Fight, weapon: Weapon, sources: Sources): boolean {
  if (weapon.kind === "melee" || sources.any("ignoresCover")) return false;
  const isHidden = isEleventh(situation) && sources.any("stealth");
  return !!situation.inCover || !!situation.indirect || sources.any("cover") || isHidden;
}

function hitTest(fight: Fight, weapon: Weapon, sources: Sources): Test {
  const { situation } = fight;
  const eleventh = isEleventh(situation);
  const isRanged = weapon.kind === "ranged";
  const overwatch = isRanged && situation.overwatch;
  const indirect = isRanged && situation.indirect;

  const hitMods = sources.each("hitMod");
  const skillMods = sources.each("skillMod");
  if (weapon.rules.heavy && situation.stationary) hitMods.push(1);
  if (!eleventh && isRanged && sources.any("stealth")) hitMods.push(-1);
  if (!eleventh && indirect) hitMods.push(-1);
  if (eleventh && isInCover(fight, weapon, sources)) skillMods.push(-1);
  const ignoresPenalties = sources.any("ignoresHitPenalties") || (eleventh && weapon.rules.psychic);
  const felt = (mods: number[]): number => sum(mods.filter((mod) => mod > 0 || !ignoresPenalties));
  const modifier = clamp(felt(hitMods), -1, 1);
  const skill = clamp((weapon.skill ?? 6) - felt(skillMods), 2, 6);

  let failsUpTo = 1;
  if (indirect) failsUpTo = eleventh && !situation.stationary ? 5 : 3;
  if (overwatch) failsUpTo = 5;
  const resultOf = (face: number, added: number): Result => {
    if (face <= failsUpTo) return "fails";
    if (face >= Math.min(6, sources.lowest("criticalHitOn"))) return "critical";
    if (face + added < skill) return "fails";
    return sources.any("hitsAreCritical") ? "critical" : "passes";
  };

  const allowsRerolls = !(eleventh && (overwatch || indirect));
  const reroll = allowsRerolls ? sources.reroll("rerollHits") : undefined;
  const results = FACES.map((face) => resultOf(face, modifier));
  const rerolled = results.map((result, index) => {
    const misses =
      result === "fails" && (isSinceTenth(situation) || resultOf(index + 1, 0) === "fails");
    return isRerolled(reroll, index + 1, result, misses);
  });
  return { results, rerolled, allowsRerolls };
}

function woundTarget(strength: number, toughness: number): number {
  if (strength >= 2 * toughness) return 2;
  if (strength > toughness) return 3;
  if (strength === toughness) return 4;
  return 2 * strength <= toughness ? 6 : 5;
}

function woundTest(fight: Fight, weapon: Weapon, sources: Sources, unitToughness: number): Test {
  const { rules } = weapon;
  const strength = Math.max(1, weapon.strength + sources.total("strengthMod"));
  const toughness = Math.max(1, unitToughness + sources.total("toughnessMod"));
  const mods = sources.each("woundMod");
  if (rules.lance && fight.situation.charged) mods.push(1);
  if (strength > toughness && sources.any("minusOneToWoundIfStronger")) mods.push(-1);
  const needed = Math.max(2, woundTarget(strength, toughness) - clamp(sum(mods), -1, 1));
  const anti = rules.anti.filter(({ keyword }) => targets(keyword, fight.defender));
  const critical = Math.min(
    6,
    sources.lowest("criticalWoundOn"),
    ...anti.map((rule) => rule.threshold),
  );

  const reroll = sources.reroll("rerollWounds", rules.twinLinked ? "failed" : "none");
  const results = FACES.map((face): Result => {
    if (face >= critical) return "critical";
    return face >= needed ? "passes" : "fails";
  });
  const rerolled = results.map((result, index) =>
    isRerolled(reroll, index + 1, result, result === "fails"),
  );
  return { results, rerolled, allowsRerolls: true };
}

function saveTarget(
  fight: Fight,
  weapon: Weapon,
  sources: Sources,
  line: Pick<Group, "save" | "invuln">,
): number {
  const ap = Math.max(0, weapon.ap + sources.total("apMod"));
  const armour = clamp(line.save - sources.total("saveMod"), 2, 7);
  const coverHelps =
    !isEleventh(fight.situation) && isInCover(fight, weapon, sources) && !(armour <= 3 && ap === 0);
  const invuln = Math.min(line.invuln ?? NEVER, sources.lowest("invuln"));
  return Math.max(2, Math.min(armour + ap - +coverHelps, invuln));
}

export function prepareGun(fight: Fight, weapon: Weapon) {
  const { situation, attacker, defender } = fight;
  const { rules } = weapon;
  const sources = new Sources(fight, weapon);
  const lines = [defender, ...defender.groups];
  return {
    id: weapon.id,
    kind: weapon.kind,
    shots: {
      copies: weapon.count ?? attacker.models,
      attacks: readDice(weapon.attacks),
      attacksMod: sources.total("attacksMod"),
      rapidFire: readDice((situation.halfRange && rules.rapidFire) || "0"),
      blast: rules.blast ? rules.blastAttacks : 0,
    },
    /** Rows are identical only if these are, even where the dice would mean the same. */
    stats: [
      rules.autoHits ? null : weapon.skill,
      Math.max(1, weapon.strength + sources.total("strengthMod")),
      Math.max(0, weapon.ap + sources.total("apMod")),
    ],
    hit: rules.autoHits ? null : hitTest(fight, weapon, sources),
    lethal: !rules.autoHits && sources.any("lethalHits"),
    sustained: readDice(rules.autoHits ? "0" : sources.sustainedHits()),
    /** By the unit's toughness. */
    wound: Object.fromEntries(
      lines.map(({ toughness }) => [toughness, woundTest(fight, weapon, sources, toughness)]),
    ),
    devastating: sources.any("devastatingWounds"),
    precision: sources.any("precision") && !situation.sparePrecision,
    /** By stat line. */
    saveOn: lines.map((line) => saveTarget(fight, weapon, sources, line)),
    damage: readDice(weapon.damage),
    rerollDamage: sources.any("rerollDamage"),
    extraDamage: sources.total("damageMod") + (situation.halfRange ? rules.melta : 0),
    halfDamage: sources.any("halfDamage"),
    minusOneDamage: sources.any("minusOneDamage"),
    fnp: sources.lowest("fnp"),
    mortalFnp: sources.lowest("fnp", "mortalFnp"),
  };
}

export type Gun = ReturnType<typeof prepareGun>;
