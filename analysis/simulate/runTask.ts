// One run as a task: through the resolver, the simulation, and the exact figures that rank it.
import {
  RULESETS,
  type Solution,
  type Task,
  explain,
  mulberry32,
  simulateInSteps,
  solveInSteps,
  solveTogetherInSteps,
} from "../../engine";
import type { Attacking } from "../../models/attack";
import { MODIFIERS } from "../../models/modifiers";
import { type UnitPick, enterAttacker, enterDefender } from "./picks";
import { SAVE_REROLL, UNTUNED } from "../../models/setup";
import { abilitiesForAll } from "./switches";
import type { Weapon } from "../../models/weapon";
import { assumptionsOf, modifiersOn } from "../result/assumptions";
import type { Column, Inputs, Row, Run, Score } from "./run";
import type { StratagemNames } from "../modifierWording";
import { describeSwitch, describeTuning } from "./tuningWording";
import { hardestHitters } from "./verdicts";
import { withUsableRerolls } from "../../state/rerolls";

type Target = Omit<Column, "attackers" | "results" | "alone" | "hardest">;

// Of a run's time, roughly. The rest goes to solving.
const SIMULATED_SHARE = 0.7;

function namesFor({ config: { ruleset } }: Inputs): StratagemNames {
  return RULESETS[ruleset].names;
}

function notesOn(pick: UnitPick, inputs: Inputs): string[] {
  return describeTuning(pick, inputs.tunings[pick.id] ?? UNTUNED, inputs, namesFor(inputs));
}

function assumedIn(inputs: Inputs): string[] {
  const { config, modifiers, abilities, attackers, defenders } = inputs;
  const effects = MODIFIERS.filter(({ id, flag }) => !flag && modifiers.includes(id));
  return [
    ...assumptionsOf(config, namesFor(inputs)),
    ...effects.map(({ label }) => label),
    ...abilitiesForAll([...attackers, ...defenders], abilities).map(({ name, forAll = true }) =>
      describeSwitch(name, forAll),
    ),
  ];
}

/** The weapon with this id, if it attacks any of the targets. */
function* attacking(
  { config }: Inputs,
  attacker: Attacking,
  targets: readonly Target[],
  weaponId?: string | null,
): Task<Weapon[]> {
  const named = attacker.weapons.filter(({ id }) => id === weaponId);
  for (const { profile, situation } of named.length > 0 ? targets : []) {
    const { weapons } = explain({ ...config, ...situation }, attacker, profile);
    if (weapons.some(({ weapon }) => weapon.id === weaponId)) return named;
    yield 0;
  }
  return [];
}

function* rowOf(pick: UnitPick, inputs: Inputs, targets: readonly Target[]): Task<Row> {
  const tuning = inputs.tunings[pick.id] ?? UNTUNED;
  const entrant = enterAttacker(pick, inputs, tuning);
  yield 0;
  if (tuning === UNTUNED) return { ...entrant, notes: [] };
  const { rerollWeaponId, cpAttackReroll } = tuning;
  const held = yield* attacking(inputs, entrant.profile, targets, rerollWeaponId);
  const rerolled = yield* attacking(inputs, entrant.profile, targets, cpAttackReroll?.weaponId);
  const isHeld = held.length > 0;
  const plans = { cpSaveReroll: isHeld, rerollWeaponId, cpAttackReroll };
  const notes = [
    ...notesOn(pick, inputs).filter((note) => !isHeld || note !== SAVE_REROLL.label),
    ...modifiersOn(plans, namesFor(inputs), [...held, ...rerolled]),
  ];
  return { ...entrant, notes };
}

function* scaled<T>(task: Task<T>, share: number): Task<T> {
  for (let step = task.next(); ; step = task.next()) {
    if (step.done) return step.value;
    yield step.value * share;
  }
}

function scoreOf({ meanDamage, meanSlain, wipeChance, canWipe, roi, woundRoi }: Solution): Score {
  return { meanDamage, meanSlain, wipeChance, canWipe, roi, woundRoi };
}

function* columnOf(
  { config }: Inputs,
  rows: Row[],
  target: Target,
  rng: () => number,
): Task<{ column: Column; exact: boolean }> {
  const defender = target.profile;
  const situation = { ...config, ...target.situation };
  const planned = rows.map(({ profile }) => profile);
  const attackers = yield* withUsableRerolls({ situation, attackers: planned, defender });
  const ids = { attackerIds: rows.map(({ id }) => id), defenderIds: [target.id] };
  const simulation = simulateInSteps({ ...situation, ...ids }, attackers, [defender], rng);
  const results = yield* scaled(simulation, SIMULATED_SHARE);

  // The simulation has settled each attacker's phase, which costs more than solving it.
  const settled = attackers.map((attacker, place) => ({
    ...attacker,
    situation: { ...attacker.situation, phase: results[place].phase ?? undefined },
  }));
  const alone: Score[] = [];
  let exact = true;
  for (const attacker of settled) {
    const solution = yield* solveInSteps(situation, attacker, defender);
    alone.push(scoreOf(solution));
    exact &&= solution.exact;
    yield (1 - SIMULATED_SHARE) / attackers.length;
  }

  const places = hardestHitters(alone);
  const hardest = { rows: places.map((place) => rows[place]), score: alone[places[0]] };
  if (places.length > 1) {
    const team = places.map((place) => settled[place]);
    const together = yield* solveTogetherInSteps(situation, team, defender);
    hardest.score = scoreOf(together);
    exact &&= together.exact;
  }
  return { column: { ...target, attackers, results, alone, hardest }, exact };
}

/** Defenders draw from one generator in turn, so the results are those of one `simulate`. */
export function* runTask(inputs: Inputs): Task<Run> {
  const { config, tunings } = inputs;
  const targets: Target[] = [];
  for (const pick of inputs.defenders) {
    const entrant = enterDefender(pick, inputs, tunings[pick.id] ?? UNTUNED);
    targets.push({ ...entrant, notes: notesOn(pick, inputs) });
    yield 0;
  }
  const rows: Row[] = [];
  for (const pick of inputs.attackers) rows.push(yield* rowOf(pick, inputs, targets));

  const run: Run = { inputs, rows, columns: [], assumed: assumedIn(inputs), exact: true };
  const rng = mulberry32(config.seed);
  for (const target of targets) {
    const { column, exact } = yield* scaled(
      columnOf(inputs, rows, target, rng),
      1 / targets.length,
    );
    run.columns.push(column);
    run.exact &&= exact;
  }
  return run;
}
