// An attack as the resolver gives it, from a game or a simulation alike.
import type { Attacker, Defender } from "./profile";
import type { Situation } from "./simulation";

/** Its own `situation` lies over the one that all attackers share. */
export type Attacking = Attacker & { situation?: Situation };

/** At least one attacker, in order, against one defender. */
export interface Attack {
  situation: Situation;
  attackers: readonly Attacking[];
  defender: Defender;
}

export function situationFor(shared: Situation, { situation }: Attacking): Situation {
  return { ...shared, ...situation };
}
