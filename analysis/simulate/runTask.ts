// One run as a task: through the resolver, the simulation, and the exact figures that rank it.
import { type Solution, type Task, mulberry32, solveInSteps } from "../../engine";
import { MODIFIERS, SAVE_REROLL } from "../../models/modifiers";
import { UNTUNED } from "../../models/setup";
import { attackOf, attackerOf } from "../attack";
import { labelOf } from "../modifierWording";
import { assumptionsOf, modifiersOn } from "../result/assumptions";
import { type UnitPick, combatantOf } from "./picks";
import { scaled, surveyOf } from "./pool";
import type { Column, Inputs, Row, Run, Score } from "./run";
import { abilitiesForAll } from "./switches";
import { describeSwitch, describeTuning } from "./tuningWording";
import { rivalriesAmong } from "./verdicts/rivals";

function notesOn(pick: UnitPick, inputs: Inputs): string[] {
  return describeTuning(pick, inputs.tunings[pick.id] ?? UNTUNED, inputs, inputs.config.ruleset);
}

function assumedIn(inputs: Inputs): string[] {
  const { config, modifiers, abilities, attackers, defenders } = inputs;
  const on = MODIFIERS.filter(({ id }) => modifiers.includes(id));
  return [
    ...assumptionsOf(config),
    ...on.map((each) => labelOf(each, config.ruleset)),
    ...abilitiesForAll([...attackers, ...defenders], abilities).map(({ name, forAll = true }) =>
      describeSwitch(name, forAll),
    ),
  ];
}

function rowOf(pick: UnitPick, inputs: Inputs): Row {
  const tuning = inputs.tunings[pick.id] ?? UNTUNED;
  const { phase, rerollWeaponId, cpAttackReroll } = tuning;
  const combatant = combatantOf(pick, inputs, tuning, inputs.config.ruleset);
  const profile = attackerOf(combatant);
  if (!profile) throw new Error(`${pick.name} is no attacker`);
  const orders = { ...(phase && { phase }), rerollWeaponId, cpAttackReroll };
  return Object.assign(combatant, { profile, orders, notes: notesOn(pick, inputs) });
}

/** A command-point plan is named if its weapon attacked any of the targets. */
function notePlans({ rows, columns }: Run): void {
  rows.forEach((row, place) => {
    const { rerollWeaponId, cpAttackReroll } = row.orders;
    if (!rerollWeaponId && !cpAttackReroll) return;
    const attacked = columns.flatMap(({ results }) => results[place].played[0].weaponIds);
    const weapons = row.profile.weapons.filter(({ id }) => attacked.includes(id));
    const isHeld = weapons.some(({ id }) => id === rerollWeaponId);
    row.notes = [
      ...row.notes.filter((note) => !isHeld || note !== SAVE_REROLL.label),
      ...modifiersOn({ cpSaveReroll: isHeld, rerollWeaponId, cpAttackReroll }, weapons),
    ];
  });
}

function scoreOf({ meanDamage, meanSlain, wipeChance, canWipe, roi, woundRoi }: Solution): Score {
  return { meanDamage, meanSlain, wipeChance, canWipe, roi, woundRoi };
}

function* columnOf(
  run: Run,
  pick: UnitPick,
  rng: () => number,
): Task<{ column: Column; exact: boolean }> {
  const { inputs, rows, rivalries } = run;
  const { config, tunings } = inputs;
  const target = combatantOf(pick, inputs, tunings[pick.id] ?? UNTUNED, config.ruleset);
  const team = rows.map((row) => [row, row.orders] as const);
  const attack = attackOf(config, team, target);
  if (!attack) throw new Error(`${pick.name} is no defender`);
  const { situation, defender } = attack;
  const { results, alone: solutions, paces } = yield* surveyOf(run, attack, rng);
  const alone = solutions.map(scoreOf);
  const exact = solutions.every((solution) => solution.exact);

  const squads = new Map<Row, Score>();
  for (const { row, place } of rivalries.flat()) {
    const unled =
      row !== rows[place] && !squads.has(row) && attackOf(config, [[row, row.orders]], target);
    if (unled)
      squads.set(row, scoreOf(yield* solveInSteps(situation, unled.attackers[0], defender)));
  }
  const notes = notesOn(pick, inputs);
  return {
    column: { ...target, profile: defender, notes, attack, results, alone, squads, paces },
    exact,
  };
}

/** Defenders draw from one generator in turn, so the results are those of one `simulate`. */
export function* runTask(inputs: Inputs): Task<Run> {
  const { config, defenders: targets } = inputs;
  const rows: Row[] = [];
  for (const pick of inputs.attackers) {
    rows.push(rowOf(pick, inputs));
    yield 0;
  }

  const run: Run = {
    inputs,
    rows,
    rivalries: rivalriesAmong(rows),
    columns: [],
    assumed: assumedIn(inputs),
    exact: true,
  };
  const rng = mulberry32(config.seed);
  for (const target of targets) {
    const { column, exact } = yield* scaled(columnOf(run, target, rng), 1 / targets.length);
    run.columns.push(column);
    run.exact &&= exact;
  }
  notePlans(run);
  return run;
}
