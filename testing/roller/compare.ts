// Holds figures against what the roller saw, allowing for sampling error.
import { type Measure, chanceOfAtLeast } from "./measure";
import type { Tally } from "./tally";
import type { Stages } from "./volley";

/** What is said of an attack. Whatever is absent is not compared. */
export interface Claim {
  meanDamage: number;
  meanSlain: number;
  wipeChance: number;
  roi: number | null;
  canWipe?: boolean;
  stageMeans?: Stages;
  groups?: { meanSlain: number; wipeChance: number }[];
  /** Chances or counts, by amount. */
  damage?: number[];
  slain?: number[];
}

interface Basis {
  /** How many samples the claim rests on: Infinity if it is exact. */
  samples: number;
  /** What the attackers cost; null where there is to be no ROI. */
  cost: number | null;
}

// Standard errors. A right figure is further off less than once in a million tries.
const SIGMAS = 5;
// An outcome so rare that it never came up leaves no spread to go by: allow it this many plays.
const UNSEEN = 15;

/** Each way in which the claim is off, in words. */
export function disagreements(claim: Claim, tally: Tally, { samples, cost }: Basis): string[] {
  const found: string[] = [];
  const noise = 1 / tally.damage.plays + 1 / samples;
  const compare = (
    name: string,
    said: number,
    seen: Pick<Measure, "mean" | "spread">,
    step = 1,
  ) => {
    const allowed = SIGMAS * seen.spread * Math.sqrt(noise) + UNSEEN * step * noise;
    if (!(Math.abs(said - seen.mean) <= allowed))
      found.push(`${name}: ${said}, rolled ${seen.mean}`);
  };

  compare("meanDamage", claim.meanDamage, tally.damage);
  compare("meanSlain", claim.meanSlain, tally.slain);
  compare("wipeChance", claim.wipeChance, tally.wiped);
  if (claim.canWipe === false && tally.wiped.mean > 0) found.push("canWipe: false, but wiped");

  if (claim.roi !== null && cost !== null) {
    const dearest = Math.max(1, ...tally.groups.map(({ line }) => line.pointsPerModel));
    compare("points destroyed", (claim.roi * cost) / 100, tally.points, dearest);
  } else if (claim.roi !== cost) found.push(`roi: ${claim.roi} at a cost of ${cost}`);

  for (const { name, measure } of tally.stages) {
    if (claim.stageMeans) compare(name, claim.stageMeans[name], measure);
  }

  const lines = tally.groups.length > 1 ? tally.groups : [];
  const { groups = [] } = claim;
  if (groups.length !== lines.length) return [...found, `${groups.length} groups`];
  lines.forEach(({ slain, wiped }, index) => {
    compare(`groups[${index}].meanSlain`, groups[index].meanSlain, slain);
    compare(`groups[${index}].wipeChance`, groups[index].wipeChance, wiped);
  });

  for (const name of ["damage", "slain"] as const) {
    const weights = claim[name];
    if (!weights) continue;
    const { counts } = tally[name];
    if (weights.some((weight) => weight < 0)) found.push(`${name}: a negative chance`);
    for (let amount = 1; amount < Math.max(weights.length, counts.length); amount++) {
      const [said, mean] = [chanceOfAtLeast(amount, weights), chanceOfAtLeast(amount, counts)];
      compare(`${name} of ${amount}+`, said, { mean, spread: Math.sqrt(mean * (1 - mean)) });
    }
  }
  return found;
}
