// Settles which weapons attack: the phase, keyword tests and either/or choices.
import type { Phase, Situation } from "../../models/simulation";
import { type Target, describeTarget } from "../target/target";
import { finish } from "../task";
import type { AttackerInput, DefenderInput, Task, WeaponInput } from "../types";
import { inBatches, rowsOf } from "./batches";
import { chosenFrom, hasChoice, strongest } from "./choices";
import { type Wargear, matchupOf } from "./matchup";
import { type Scene, setScene, targetPasses } from "./scene";
import { type Volley, compileVolley } from "./volley";
import { mayHavePrecision } from "./weaponRules";

const ARMED_PER_PAUSE = 6;

export function targetFor(
  situation: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Target {
  return describeTarget(defender, situation, () =>
    attackers.some((attacker) => mayHavePrecision(situation, attacker, defender.abilities)),
  );
}

export function attacksIn(weapon: WeaponInput, phase: Phase, scene: Scene): boolean {
  const melee = weapon.kind === "melee";
  if (weapon.enabled === false || phase === (melee ? "shooting" : "melee")) return false;
  if (scene.situation.indirect && !melee && !weapon.rules.indirectFire) return false;
  return !weapon.against || targetPasses(weapon.against, scene);
}

/** Every weapon that can attack in the phase, either/or ones included. */
export function allFor(phase: Phase, scene: Scene): Wargear {
  const { weapons } = scene.attacker;
  const volleys: Volley[] = [];
  for (let at = 0; at < weapons.length; at++) {
    if (attacksIn(weapons[at], phase, scene))
      volleys.push((scene.volleys[at] ??= compileVolley(weapons[at], scene)));
  }
  return { scene, phase, volleys };
}

function inOrder(wargear: Wargear): Wargear {
  const { scene, phase, volleys } = wargear;
  if (scene.ruleset.ordersByPhase && phase === "all")
    volleys.sort((a, b) => +(a.weapon.kind === "melee") - +(b.weapon.kind === "melee"));
  if (scene.ruleset.poolsIdenticalAttacks && volleys.length > 1)
    wargear.volleys = inBatches(volleys);
  return wargear;
}

function* armFor(phase: Phase, scene: Scene): Task<Wargear> {
  const wargear = allFor(phase, scene);
  if (hasChoice(scene.attacker)) wargear.volleys = yield* chosenFrom(wargear);
  return inOrder(wargear);
}

/** The wargear in another scene. Its phase and its either/or choices stay. */
export function rearmed({ phase, volleys }: Wargear, scene: Scene): Wargear {
  const chosen = volleys.flatMap(rowsOf).map(({ weapon }) => weapon);
  const attacking = scene.attacker.weapons.filter(
    (weapon) => (!weapon.choice || chosen.includes(weapon)) && attacksIn(weapon, phase, scene),
  );
  return inOrder({ scene, phase, volleys: attacking.map((each) => compileVolley(each, scene)) });
}

function* armForStronger(scene: Scene): Task<Wargear> {
  const { overwatch, indirect, grenade, tankShock } = scene.situation;
  if (overwatch || indirect) return yield* armFor("shooting", scene);
  const phases = [yield* armFor("shooting", scene), yield* armFor("melee", scene)];
  const armed = phases.filter(({ volleys }) => volleys.length > 0);
  const options = armed.length > 0 ? armed : phases;
  // These tip the scale only where each belongs to one phase.
  const spending = scene.ruleset.ordersByPhase ? { grenade, tankShock } : {};
  const matchups = options.map((wargear) => matchupOf(wargear, spending));
  return options[yield* strongest(scene, matchups)];
}

export function arm(scene: Scene): Task<Wargear> {
  const { phase = "all" } = scene.situation;
  return phase === "stronger" ? armForStronger(scene) : armFor(phase, scene);
}

/** As `arm`, without the cost of a task. Null where there are options to compare. */
function withoutTrials(scene: Scene): Wargear | null {
  const { phase = "all" } = scene.situation;
  return phase === "stronger" || hasChoice(scene.attacker) ? null : inOrder(allFor(phase, scene));
}

function sceneOf(shared: Situation, attacker: AttackerInput, defender: DefenderInput): Scene {
  return setScene(shared, attacker, targetFor(shared, [attacker], defender));
}

export function armInSteps(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Task<Wargear> {
  return arm(sceneOf(situation, attacker, defender));
}

export function armAtOnce(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Wargear {
  const scene = sceneOf(situation, attacker, defender);
  return withoutTrials(scene) ?? finish(arm(scene));
}

/** Each attacker's wargear against the one target that they share. */
export function* armTeam(
  shared: Situation,
  attackers: readonly AttackerInput[],
  defender: DefenderInput,
): Task<Wargear[]> {
  if (attackers.length === 0) throw new RangeError("There must be at least one attacker");
  const target = targetFor(shared, attackers, defender);
  const team: Wargear[] = [];
  for (let place = 0; place < attackers.length; place++) {
    const attacker = attackers[place];
    const scene = setScene(shared, attacker, target);
    team[place] = withoutTrials(scene) ?? (yield* arm(scene));
    if (team.length % ARMED_PER_PAUSE === 0) yield 0;
  }
  return team;
}

/** The phase in which the attacker removes more wounds, without command points. */
export function strongerPhase(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
): Phase {
  const undecided = {
    ...attacker,
    situation: { ...attacker.situation, phase: "stronger" as const },
  };
  return armAtOnce(situation, undecided, defender).phase;
}
