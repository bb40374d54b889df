// A matchup is set up against the target as it stands before any attacker. Where conditions or the
// toughness depend on its state, a later attacker has a variant for each way that they turn out.
import { standingAt } from "../target/standing";
import { toughestAt } from "../target/states";
import { rearmed } from "./arm";
import { type Matchup, type Wargear, matchupOf } from "./matchup";
import { type Scene, sceneAt, targetPasses } from "./scene";

/** Equal for scenes of one attacker in which the same rules apply. */
function verdictsIn(scene: Scene): string {
  const verdicts = scene.grants.map(({ unmet }) => !unmet);
  for (const { against, rules } of scene.attacker.weapons) {
    if (against) verdicts.push(targetPasses(against, scene));
    for (const { keyword } of rules.anti ?? []) verdicts.push(targetPasses(keyword, scene));
  }
  const { ruleset, target, state } = scene;
  const toughness = ruleset.toughnessPerWeapon
    ? 0
    : target.lines[toughestAt(target, state)].toughness;
  return [toughness, ...verdicts].join();
}

interface Known {
  byState: Wargear[];
  byStanding: Map<number, Wargear>;
  byVerdicts: Map<string, Wargear>;
}

// Advice and the best order play the same wargear many times.
const KNOWN = new WeakMap<Scene, Known>();

function wargearAt(first: Wargear, state: number, { byStanding, byVerdicts }: Known): Wargear {
  const standing = standingAt(first.scene.target, state);
  const known = byStanding.get(standing);
  if (known) return known;
  const scene = sceneAt(first.scene, state);
  const verdicts = verdictsIn(scene);
  const wargear = byVerdicts.get(verdicts) ?? rearmed(first, scene);
  byVerdicts.set(verdicts, wargear);
  byStanding.set(standing, wargear);
  return wargear;
}

/** Gives the matchup of an attacker that starts in a state; the same object where it plays alike. */
export function variantsOf(matchup: Matchup): (state: number) => Matchup {
  const { scene, spending } = matchup;
  const known: Known = KNOWN.get(scene) ?? {
    byState: [],
    byStanding: new Map(),
    byVerdicts: new Map([[verdictsIn(scene), matchup]]),
  };
  KNOWN.set(scene, known);
  const variants = new Map([[scene, matchup]]);
  return (state) => {
    const wargear = (known.byState[state] ??= wargearAt(matchup, state, known));
    let variant = variants.get(wargear.scene);
    if (!variant) variants.set(wargear.scene, (variant = matchupOf(wargear, spending)));
    return variant;
  };
}
