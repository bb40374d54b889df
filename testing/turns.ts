// Turns to plan, and a plan's worth and the best one's worked out the slow way.
import { type AttackerInput, type PlanTarget, type TurnPlan, solveTogether } from "../engine";
import { withoutExtras } from "../models/attack";
import type { Situation } from "../models/simulation";

export interface Turn {
  situation: Situation;
  targets: PlanTarget[];
}

function worthAt(situation: Situation, target: PlanTarget, team: AttackerInput[]): number {
  if (team.length === 0) return 0;
  const { defender, weight = 1 } = target;
  const { woundPoints, meanDamage, wipeChance } = solveTogether(situation, team, defender);
  const lines = [defender, ...(defender.groups ?? [])];
  const wounds = lines.reduce((sum, line) => sum + line.models * line.woundsPerModel, 0);
  return (
    (weight * ((woundPoints ?? 10 * meanDamage) + wipeChance * (defender.points ?? 10 * wounds))) /
    2
  );
}

export function worthOfPlan({ situation, targets }: Turn, attacks: TurnPlan["attacks"]): number {
  return targets.reduce((sum, target) => {
    const team = attacks.flatMap(({ attackerId, defenderId, weaponIds }, at) => {
      if (defenderId !== target.defender.id) return [];
      const whole = target.attackers.find(({ id }) => id === attackerId);
      if (!whole) throw new Error(`${attackerId} can't reach ${defenderId}`);
      const part = {
        ...whole,
        weapons: whole.weapons.filter(({ id }) => weaponIds?.includes(id) ?? true),
      };
      return attacks.findIndex((each) => each.attackerId === attackerId) < at
        ? withoutExtras(part)
        : part;
    });
    return sum + worthAt(situation, target, team);
  }, 0);
}

/** Of the best plan that splits no fire, by solving every set of attackers on every target. */
export function bestWorth({ situation, targets }: Turn): number {
  const ids = [...new Set(targets.flatMap(({ attackers }) => attackers.map(({ id }) => id)))];
  const bitOf = ({ id }: AttackerInput): number => 1 << ids.indexOf(id);
  let best = new Array<number>(1 << ids.length).fill(0);
  for (const target of targets) {
    const reach = target.attackers.reduce((set, attacker) => set | bitOf(attacker), 0);
    const worths = best.map((_, set) =>
      set & ~reach
        ? 0
        : worthAt(
            situation,
            target,
            target.attackers.filter((each) => set & bitOf(each)),
          ),
    );
    best = best.map((most, left, before) => {
      for (let set = left & reach; set > 0; set = (set - 1) & left & reach)
        most = Math.max(most, worths[set] + before[left ^ set]);
      return most;
    });
  }
  return best[best.length - 1];
}

/** Each attacker reaches each target with chance `reach`. Some targets are hurt or weighted. */
export function drawTurn(
  rng: () => number,
  attackers: AttackerInput[],
  defenders: PlanTarget["defender"][],
  reach: number,
  shared: Situation,
): Turn {
  const hurt = defenders.filter(() => rng() < 0.3);
  const woundsLost = Object.fromEntries(
    hurt.map(({ id, models, woundsPerModel }) => [id, Math.floor(rng() * models * woundsPerModel)]),
  );
  return {
    situation: { ...shared, woundsLost },
    targets: defenders.map((defender) => ({
      defender,
      attackers: attackers.filter(() => rng() < reach),
      weight: rng() < 0.15 ? 3 : 1,
    })),
  };
}
