// All that ranks attackers against one target, from setting each of them up once.
import type { SimConfig, Situation } from "../../models/simulation";
import { solvedBefore } from "../exact/solves";
import { armTeam } from "../setup/arm";
import { type Wargear, aloneWith } from "../setup/matchup";
import type {
  AttackerInput,
  DefenderInput,
  Played,
  Rng,
  SimResult,
  Solution,
  Task,
} from "../types";
import { type Groups, paceIn, paceOf } from "./pace";
import { checkIterations, playTeam } from "./simulate";
import { solveArmed, solveInSteps } from "./solve";

// Of the time, roughly. The rest goes to the exact figures.
const SIMULATED_SHARE = 0.8;

export interface Entrant {
  attacker: AttackerInput;
  /** For `paceOf`. */
  groups: Groups;
  /** An earlier one that differs only in ids and names, and so does the work for both. */
  twin?: Entrant;
}

export interface Survey {
  /** As `simulate` gives them. */
  results: SimResult[];
  /** By attacker, as `solve` and `paceOf` give them. Twins share theirs. */
  alone: Solution[];
  paces: number[][];
}

function solveAlone(situation: Situation, wargear: Wargear): Task<Solution> {
  const { attacker, target, trialWork } = wargear.scene;
  const matchup = aloneWith(wargear);
  if (solvedBefore(matchup) || (!target.split && trialWork >= 0)) return solveArmed(matchup);
  // Another's Precision, or the trials of the other phase, may be what makes it too large.
  const settled = { ...attacker, situation: { ...attacker.situation, phase: wargear.phase } };
  return solveInSteps(situation, settled, target.defender);
}

/** With the entrant's own ids in place of its twin's. */
function playedBy({ attacker, twin }: Entrant, played: Played): Played {
  if (!twin) return played;
  const weaponIds = played.weaponIds.map(
    (id) => attacker.weapons[twin.attacker.weapons.findIndex((each) => each.id === id)].id,
  );
  return { ...played, attackerId: attacker.id, weaponIds };
}

export function* survey(
  config: Omit<SimConfig, "attackerIds" | "defenderIds">,
  entrants: readonly Entrant[],
  defender: DefenderInput,
  rng: Rng,
): Task<Survey> {
  checkIterations(config);
  const firsts = entrants.filter(({ twin }) => !twin);
  const armed = yield* armTeam(
    config,
    firsts.map(({ attacker }) => attacker),
    defender,
  );
  const placeOf = new Map(firsts.map((entrant, place) => [entrant, place]));
  const places = entrants.map((entrant) => placeOf.get(entrant.twin ?? entrant) as number);
  entrants.forEach(({ twin }, at) => twin && (armed[places[at]].scene.isShared = true));
  const results = yield* playTeam(
    config,
    places.map((place) => armed[place]),
    rng,
    SIMULATED_SHARE,
  );
  results.forEach((result, at) => {
    const by = at < entrants.length ? [entrants[at]] : entrants;
    result.played = result.played.map((played, turn) => playedBy(by[turn], played));
    if (result.attackerId !== null) result.attackerId = by[0].attacker.id;
  });

  const alone: Solution[] = [];
  const paces: number[][] = [];
  for (const [place, { attacker, groups }] of firsts.entries()) {
    const { scene } = armed[place];
    alone[place] = yield* solveAlone(config, armed[place]);
    paces[place] = scene.target.split
      ? paceOf(config, attacker, defender, groups)
      : paceIn(scene, groups);
    yield (1 - SIMULATED_SHARE) / firsts.length;
  }
  return {
    results,
    alone: places.map((place) => alone[place]),
    paces: places.map((place) => paces[place]),
  };
}
