// Settles which weapons attack: the phase, keyword tests and either/or choices.
import { passesTest } from "../models/keywordTest";
import { nameKey } from "../models/names";
import type { Phase, Situation } from "../models/simulation";
import { ROUNDING, meanOf } from "./chances";
import { type Scene, mayHavePrecision, setScene, situationOf } from "./effects";
import { boardAt } from "./exact/board";
import { stepExactly } from "./exact/step";
import { workLeft } from "./exact/work";
import { type Armament, type Matchup, matchupOf } from "./matchup";
import { chanceToFail } from "./rules/save";
import { meanWoundsLost } from "./states";
import { addRolls, noStages } from "./tally";
import { type Target, describeTarget, keywordKeys } from "./target";
import type { AttackerInput, DefenderInput, WeaponInput } from "./types";
import { type Volley, compileVolley, openingOf } from "./volley";

export function targetFor(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Target {
  return describeTarget(defender, situation, () =>
    attackers.some((attacker) => mayHavePrecision(situation, attacker, defender.abilities)),
  );
}

/** Mean damage as if every wound met a fresh model of the current line. */
function roughlyRemoved(matchup: Matchup): number {
  const { lines, pool } = matchup.scene.target;
  let total = 0;
  for (const volley of matchup.volleys) {
    const opening = openingOf(volley, 0, 0);
    const { saveOn, damage } = volley.defences[opening.line];
    const stages = noStages();
    const criticals = addRolls(stages, matchup, volley, opening, 1);
    const devastating = volley.rules.devastatingWounds ? criticals : 0;
    const unsaved = devastating + (stages.wounds - devastating) * chanceToFail(saveOn);
    total += unsaved * meanOf(damage.chances, lines[opening.line].perModel);
  }
  return Math.min(pool, total);
}

/** Choosing can't pause, so all of an attacker's trials share one limit of work. */
function meanRemoved(matchup: Matchup): number {
  const { scene } = matchup;
  const step =
    scene.trialWork > 0 && stepExactly(matchup, boardAt(0, scene.target), scene.trialWork);
  scene.trialWork = step ? workLeft() : -1;
  return step ? meanWoundsLost(scene.target, step.board.chances, 0) : roughlyRemoved(matchup);
}

/** The first of those that remove the most wounds. */
function strongest<T>(options: T[], matchupFor: (option: T) => Matchup): T {
  if (options.length === 1) return options[0];
  const means = options.map((option) => meanRemoved(matchupFor(option)));
  const most = Math.max(...means);
  return options[means.findIndex((mean) => mean >= most - ROUNDING)];
}

export function attacksIn(
  weapon: WeaponInput,
  phase: Phase,
  { situation, target }: Scene,
): boolean {
  const melee = weapon.kind === "melee";
  if (weapon.enabled === false || phase === (melee ? "shooting" : "melee")) return false;
  if (situation.indirect && !melee && !weapon.rules.indirectFire) return false;
  return !weapon.against || passesTest(weapon.against, keywordKeys(target));
}

export function areAlternatives(first: WeaponInput, second: WeaponInput): boolean {
  return !!first.choice && !!second.choice && nameKey(first.choice) === nameKey(second.choice);
}

function armFor(phase: Phase, scene: Scene): Armament {
  const { weapons } = scene.attacker;
  let volleys: Volley[] = [];
  for (let at = 0; at < weapons.length; at++) {
    if (attacksIn(weapons[at], phase, scene)) volleys.push(compileVolley(weapons[at], scene));
  }
  const all = volleys;
  for (let at = 0; at < all.length; at++) {
    const { weapon } = all[at];
    if (!weapon.choice || !volleys.includes(all[at])) continue;
    const rivals = volleys.filter((other) => areAlternatives(weapon, other.weapon));
    const best = strongest(rivals, (one) => matchupOf({ scene, phase, volleys: [one] }, {}, []));
    volleys = volleys.filter((other) => other === best || !rivals.includes(other));
  }
  if (scene.ruleset.ordersByPhase && phase === "all") {
    volleys.sort((a, b) => +(a.weapon.kind === "melee") - +(b.weapon.kind === "melee"));
  }
  return { scene, phase, volleys };
}

/** `shared` is the situation of all attackers; this one's own is laid over it. */
export function arm(shared: Situation, attacker: AttackerInput, target: Target): Armament {
  const scene = setScene(situationOf(shared, attacker), attacker, target);
  const { phase = "all" } = scene.situation;
  if (phase !== "stronger") return armFor(phase, scene);
  const phases = [armFor("shooting", scene), armFor("melee", scene)];
  const armed = phases.filter(({ volleys }) => volleys.length > 0);
  return strongest(armed.length > 0 ? armed : phases, (armament) => matchupOf(armament, {}));
}

/** The phase in which the attacker removes more wounds, without stratagems or command points. */
export function strongerPhase(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Phase {
  const undecided = {
    ...attacker,
    situation: { ...attacker.situation, phase: "stronger" as const },
  };
  return arm(situation, undecided, targetFor(situation, [attacker], defender)).phase;
}
