// Asks the engine who shoots what, for the game as it stands.
import { type Task, type TurnPlan, POINTS_PER_WOUND, planTurnInSteps } from "../../engine";
import { type Attack, situationFor } from "../../models/attack";
import type { Fielded, Pair } from "../../models/game";
import { keeper, serialOf } from "../../models/game/kept";
import { cardOf } from "../game/card";
import { type Battery, batteriesOf, byWeapon, ordersFor } from "../game/firing";
import { type Table, attackIn } from "../game/table";
import { canReach, marksIn } from "./roster";

/** One attacker at one target. `firing` is null unless it splits its weapons. */
export interface Shot {
  attacker: Fielded;
  target: Fielded;
  firing: Pair["firing"];
}

interface Option {
  attacker: Fielded;
  target: Fielded;
  batteries: Battery[];
  attack: Attack;
}

const MUST_DIE_WEIGHT = 3;
/** A target is a real choice for an attacker that does at least this share of its best to it. */
const WORTHWHILE = 0.5;

/** The sheet asks for the plan that a result has just led to. */
const keptPlan = keeper<{ plan?: TurnPlan }>(8);

function* optionsOf(
  table: Table,
  attacker: Fielded,
  targets: readonly Fielded[],
): Task<{ options: Option[]; choices: number }> {
  const { game } = table;
  const batteries = batteriesOf(table, attacker, game.phase);
  const options: Option[] = [];
  const worths: number[] = [];
  for (const target of targets.filter((each) => canReach(table, attacker, each))) {
    const attack = attackIn(
      table,
      [[attacker, ordersFor(table, attacker, target.id, game.phase, batteries)]],
      target,
    );
    if (!attack) continue;
    const { woundPoints, meanDamage } = (yield* cardOf(attack)).solution;
    if (meanDamage === 0) continue;
    options.push({ attacker, target, batteries, attack });
    worths.push(woundPoints ?? POINTS_PER_WOUND * meanDamage);
  }
  return {
    options,
    choices: worths.filter((worth) => worth >= WORTHWHILE * Math.max(...worths)).length,
  };
}

/** Attackers with the fewest choices go first, so that the flexible ones can finish what survives. */
export function* shotsFor(
  table: Table,
  attackers: readonly Fielded[],
  targets: readonly Fielded[],
): Task<{ shots: Shot[]; order: Fielded[] }> {
  const ranked = [];
  for (const attacker of attackers)
    ranked.push({ attacker, ...(yield* optionsOf(table, attacker, targets)) });
  ranked.sort((a, b) => a.choices - b.choices || a.options.length - b.options.length);
  const options = ranked.flatMap((each) => each.options);

  const woundsLost = {};
  const asked = targets.flatMap((target) => {
    const attacks = options
      .filter((option) => option.target === target)
      .map(({ attack }) => attack);
    if (attacks.length === 0) return [];
    const { woundsLost: lost, ...circumstances } = attacks[0].situation;
    Object.assign(woundsLost, lost);
    return {
      defender: attacks[0].defender,
      attackers: attacks.map(({ attackers: [each] }) => ({
        ...each,
        situation: situationFor(circumstances, each),
      })),
      weight: marksIn(table.game).starred.includes(target.id) ? MUST_DIE_WEIGHT : 1,
    };
  });
  const kept = keptPlan(
    [
      options.map(({ attack }) => serialOf(attack)),
      asked.map(({ defender, weight }) => [defender.id, weight]),
    ],
    () => ({}),
  );
  kept.plan ??= yield* planTurnInSteps(
    { ruleset: table.ruleset, saveRerollWaits: true, woundsLost },
    asked,
  );
  const shots = kept.plan.attacks.flatMap(({ attackerId, defenderId, weaponIds }) => {
    const option = options.find(
      ({ attack }) => attack.attackers[0].id === attackerId && attack.defender.id === defenderId,
    );
    if (!option) return [];
    const { attacker, target, batteries } = option;
    const goes = ({ weapons }: Battery): boolean =>
      weapons.some(({ id }) => weaponIds?.includes(id));
    return {
      attacker,
      target,
      firing: weaponIds && byWeapon(batteries, (each) => (goes(each) ? each.firing : 0)),
    };
  });
  return { shots, order: ranked.map(({ attacker }) => attacker) };
}
