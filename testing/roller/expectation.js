import { rollEveryDie } from ".";
import { mulberry32 } from "../../engine";
import { disagreements } from "./compare";

function costOf(attackers, defender) {
  const points = [defender, ...attackers].map((profile) => profile.points);
  return (!points.includes(null) && points.slice(1).reduce((a, b) => a + b)) || null;
}

/** Each claim is of one `attacker`'s share, or without one of them all. */
export function expectRollerToAgree(config, attackers, defender, claims) {
  let first;
  for (const { shares, combined } of rollEveryDie(config, attackers, defender, mulberry32(1))) {
    const found = claims.flatMap(({ from, attacker, samples = Infinity, ...claim }) => {
      const tally = attacker ? shares[attackers.indexOf(attacker)] : combined;
      const cost = costOf(attacker ? [attacker] : attackers, defender);
      return disagreements(claim, tally, { samples, cost }).map((text) => `${from}, ${text}`);
    });
    if (found.length === 0) return;
    first ??= found;
  }
  expect(first).toEqual([]);
}
