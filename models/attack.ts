// An attack as the resolver gives it, from a game or a simulation alike.
import { sum } from "./army/unit";
import type { Attacker, Defending, Group } from "./profile";
import type { Effects } from "./rules";
import type { Situation } from "./simulation";

/** Its own `situation` lies over the one that all attackers share. */
export type Attacking = Attacker & { situation?: Situation };

/** At least one attacker, in order, against one defender. */
export interface Attack {
  situation: Situation;
  attackers: readonly Attacking[];
  defender: Defending;
}

export type Against = Omit<Attack, "attackers">;

export function situationFor(
  shared: Situation,
  { situation }: Pick<Attacking, "situation">,
): Situation {
  return situation ? { ...shared, ...situation } : shared;
}

/** A stat line of the target as the attack starts. */
export interface Standing {
  name: string;
  line: Omit<Group, "character">;
  models: number;
  wounds: number;
  woundsLost: number;
}

/** In the order of a result's `groups`, with the slain lines. */
export function linesStanding({ situation, defender }: Against): Standing[] {
  const lost = [situation.woundsLost?.[defender.id] ?? 0].flat();
  return [defender, ...defender.groups].map((line, at) => {
    const whole = line.models * line.woundsPerModel;
    const wounds = Math.max(0, whole - (lost[at] ?? 0));
    const models = Math.ceil(wounds / line.woundsPerModel);
    const name = (at === 0 && defender.ownName) || line.name;
    return { name, line, models, wounds, woundsLost: whole - wounds };
  });
}

export function targetLeft(attack: Against): { models: number; wounds: number } {
  const lines = linesStanding(attack);
  return {
    models: sum(lines.map(({ models }) => models)),
    wounds: sum(lines.map(({ wounds }) => wounds)),
  };
}

/** For a further attack in one phase: stratagems and mortal wounds go once, with the first. */
export function withoutExtras<
  T extends { situation?: Situation; abilities?: { effects?: Effects }[] },
>(attacker: T): T {
  const abilities = attacker.abilities?.map((ability) => {
    const { mortalWounds, ...effects } = ability.effects ?? {};
    return mortalWounds ? { ...ability, effects } : ability;
  });
  return {
    ...attacker,
    abilities,
    situation: { ...attacker.situation, grenade: false, tankShock: false },
  };
}
