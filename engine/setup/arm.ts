// Settles which weapons attack: the phase, keyword tests and either/or choices.
import { passesTest } from "../../models/keywordTest";
import { nameKey } from "../../models/names";
import type { Phase, Situation } from "../../models/simulation";
import { activate, activateAtOnce } from "../exact/activation";
import { boardAt } from "../exact/board";
import { workDone } from "../exact/work";
import { ROUNDING, meanOf } from "../maths/chances";
import { addRolls, noStages } from "../results/tally";
import { chanceToFail } from "../rules/save";
import { meanWoundsLost } from "../target/states";
import { type Target, describeTarget, keywordKeys } from "../target/target";
import { finish } from "../task";
import type { AttackerInput, DefenderInput, Task, WeaponInput } from "../types";
import { type Matchup, type Wargear, matchupOf } from "./matchup";
import { type Scene, mayHavePrecision, setScene } from "./scene";
import { type Volley, compileVolley, openingOf } from "./volley";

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

/** The place of the first that removes most wounds. An attacker's trials share a limit of work. */
function* strongest(scene: Scene, options: Matchup[]): Task<number> {
  if (options.length === 1) return 0;
  const { target } = scene;
  const means: number[] = [];
  for (const matchup of options) {
    yield 0;
    const solved =
      activateAtOnce(matchup, 0) ?? (yield* activate(matchup, boardAt(0, target), scene.trialWork));
    scene.trialWork = solved ? scene.trialWork - workDone() : -1;
    means.push(solved ? meanWoundsLost(target, solved.board.chances, 0) : roughlyRemoved(matchup));
  }
  const most = Math.max(...means);
  return means.findIndex((mean) => mean >= most - ROUNDING);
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

function hasChoice({ weapons }: AttackerInput): boolean {
  for (let at = 0; at < weapons.length; at++) if (weapons[at].choice) return true;
  return false;
}

/** Of each set of either/or weapons, only the best is kept. */
function* chosenFrom({ scene, phase, volleys: all }: Wargear): Task<Volley[]> {
  let volleys = all;
  for (const volley of all) {
    if (!volley.weapon.choice || !volleys.includes(volley)) continue;
    const rivals = volleys.filter(({ weapon }) => areAlternatives(volley.weapon, weapon));
    const alone = rivals.map((rival) => matchupOf({ scene, phase, volleys: [rival] }, {}, []));
    const best = rivals[yield* strongest(scene, alone)];
    volleys = volleys.filter((other) => other === best || !rivals.includes(other));
  }
  return volleys;
}

/** Every weapon that can attack in the phase, either/or ones included. */
function allFor(phase: Phase, scene: Scene): Wargear {
  const { weapons } = scene.attacker;
  const volleys: Volley[] = [];
  for (let at = 0; at < weapons.length; at++) {
    if (attacksIn(weapons[at], phase, scene)) volleys.push(compileVolley(weapons[at], scene));
  }
  return { scene, phase, volleys };
}

function inOrder(wargear: Wargear): Wargear {
  const { scene, phase, volleys } = wargear;
  if (scene.ruleset.ordersByPhase && phase === "all")
    volleys.sort((a, b) => +(a.weapon.kind === "melee") - +(b.weapon.kind === "melee"));
  return wargear;
}

function* armFor(phase: Phase, scene: Scene): Task<Wargear> {
  const wargear = allFor(phase, scene);
  if (hasChoice(scene.attacker)) wargear.volleys = yield* chosenFrom(wargear);
  return inOrder(wargear);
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

function arm(scene: Scene): Task<Wargear> {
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
