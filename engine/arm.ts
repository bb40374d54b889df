// Settles which weapons attack: the phase, keyword tests and either/or choices.
import { passesTest } from "../models/keywordTest";
import { nameKey } from "../models/names";
import type { Phase, Situation } from "../models/simulation";
import { ROUNDING } from "./chances";
import { type Scene, mayHavePrecision, setScene, situationOf } from "./effects";
import { boardAt } from "./exact/board";
import { stepExactly } from "./exact/step";
import { type Armament, type Matchup, matchupOf } from "./matchup";
import { mulberry32 } from "./random";
import { sampleAttack } from "./sampler";
import { meanWoundsLost, woundsLostAt } from "./states";
import { noTally } from "./tally";
import { type Target, describeTarget, keywordKeys } from "./target";
import type { AttackerInput, DefenderInput, WeaponInput } from "./types";
import { type Volley, compileVolley } from "./volley";

// What is too large to solve rolls so many dice that a few tries tell.
const TRIES = 16;

export function targetFor(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Target {
  return describeTarget(defender, situation, () =>
    attackers.some((attacker) => mayHavePrecision(situation, attacker, defender.abilities)),
  );
}

function meanRemoved(matchup: Matchup): number {
  const { target } = matchup.scene;
  const step = stepExactly(matchup, boardAt(0, target));
  if (step) return meanWoundsLost(target, step.board.chances, 0);
  const rng = mulberry32(1);
  let total = 0;
  for (let left = TRIES; left > 0; left--) {
    total += woundsLostAt(target, sampleAttack(matchup, 0, noTally(matchup), rng));
  }
  return total / TRIES;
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
