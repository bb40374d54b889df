// An independent reading of the rules that rolls every die. It shares no code with the engine, so
// the tests hold the engine against it.
import type { Attacker, Defending } from "../../models/profile";
import type { SimConfig, Situation } from "../../models/simulation";
import { armings, combinations } from "./choice";
import type { Rng } from "./dice";
import { shareStratagems } from "./stratagems";
import { type Tallies, play } from "./tally";
import { Unit } from "./unit";

export { rollHazardous } from "./hazardous";

/** Its own situation is laid, key by key, over the shared one. */
export type SituatedAttacker = Attacker & { situation?: Situation };

/**
 * Plays the attackers in order against one shared unit. Rolling can't settle a near tie between
 * phases or either/or weapons, so it yields a result for each possible winner, the likeliest first.
 */
export function* rollEveryDie(
  config: SimConfig,
  attackers: readonly SituatedAttacker[],
  defender: Defending,
  rng: Rng,
): Generator<Tallies> {
  const unit = new Unit(defender, config.woundsLost?.[defender.id]);
  const options = attackers.map((attacker) =>
    armings({ situation: { ...config, ...attacker.situation }, attacker, defender }, unit, rng),
  );
  for (const fights of combinations(options)) {
    yield play(shareStratagems(fights, unit), unit, config.iterations, rng);
  }
}
