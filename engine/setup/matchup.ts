// One attacker against one target: what happens, and in what order.
import type { AttackReroll, Phase, Situation } from "../../models/simulation";
import { type Mortals, type Stratagem, mortalsIn, mortalsPast } from "../rules/mortals";
import type { Played } from "../types";
import { rowsOf } from "./batches";
import { canRerollSave } from "./rerolls";
import type { Scene } from "./scene";
import type { Volley } from "./volley";

/** The weapons that attack, once the phase and every either/or choice are settled. */
export interface Wargear {
  scene: Scene;
  phase: Phase;
  volleys: Volley[];
}

/** Mortal wounds, then weapons that share one count of the models for Blast. */
interface Wave {
  mortals: Mortals[];
  volleys: Volley[];
}

export type Spending = Pick<
  Situation,
  Stratagem | "cpSaveReroll" | "rerollWeaponId" | "cpAttackReroll"
>;

export interface Matchup extends Wargear {
  spending: Spending;
  waves: Wave[];
  mortals: Mortals[];
  /** By line: the chance that one of those wounds gets past Feel No Pain. */
  mortalsPast: number[];
  saveReroll: boolean;
  heldFor: Volley | null;
  attackReroll: { roll: AttackReroll["roll"]; volley: Volley } | null;
  hasBlast: boolean;
  /** Whether damage can be lost on a slain model while others stand. */
  overflows: boolean;
  /** Whether Devastating Wounds must wait and carry over. False where that changes nothing. */
  defersMortals: boolean;
}

function volleyOf({ volleys }: Wargear, weaponId?: string | null): Volley | null {
  if (!weaponId) return null;
  return volleys.find((each) => rowsOf(each).some(({ weapon }) => weapon.id === weaponId)) ?? null;
}

/** Null where that weapon does not attack or meets no save: the first failed save is re-rolled. */
export function saveRerollHeldFor(wargear: Wargear, { rerollWeaponId }: Spending): Volley | null {
  const volley = volleyOf(wargear, rerollWeaponId);
  return volley && canRerollSave(volley) ? volley : null;
}

const NONE: never[] = [];

function wavesOf({ scene, phase, volleys }: Wargear, mortals: Mortals[]): Wave[] {
  const { ordersByPhase } = scene.ruleset;
  const weapons = { mortals: NONE, volleys };
  if (mortals.length === 0 && !(ordersByPhase && phase === "all")) return [weapons];
  if (!ordersByPhase) return [weapons, { mortals, volleys: NONE }];
  return [false, true].map((melee) => ({
    mortals: mortals.filter((each) => each.melee === melee),
    volleys: volleys.filter(({ weapon }) => (weapon.kind === "melee") === melee),
  }));
}

export function matchupOf(
  wargear: Wargear,
  spending: Spending,
  mortals = mortalsIn(wargear.scene, wargear.phase, spending),
): Matchup {
  const { scene, phase, volleys } = wargear;
  const { target, ruleset } = scene;
  const { cpSaveReroll = false, cpAttackReroll } = spending;
  const rerolled = volleyOf(wargear, cpAttackReroll?.weaponId);
  let hasBlast = false;
  let hasDevastating = false;
  let overflows = false;
  for (let at = 0; at < volleys.length; at++) {
    const { attacks, rules, defences } = volleys[at];
    if (attacks.perBlastGroup > 0) hasBlast = true;
    if (rules.devastatingWounds) hasDevastating = true;
    if (defences[0].damage.highest > 1 && target.aliveAt[0] > 1) overflows = true;
  }
  return {
    scene,
    phase,
    volleys,
    spending,
    waves: wavesOf(wargear, mortals),
    mortals,
    mortalsPast: mortals.length > 0 ? mortalsPast(scene) : NONE,
    saveReroll: cpSaveReroll,
    heldFor: cpSaveReroll ? saveRerollHeldFor(wargear, spending) : null,
    attackReroll:
      rerolled && cpAttackReroll ? { roll: cpAttackReroll.roll, volley: rerolled } : null,
    hasBlast,
    overflows,
    defersMortals:
      hasDevastating && ruleset.devastatingCarriesOver && (overflows || target.lines.length > 1),
  };
}

/** The attacker by itself, with all that its situation spends. */
export function aloneWith(wargear: Wargear): Matchup {
  return matchupOf(wargear, wargear.scene.situation);
}

export function playedIn(matchup: Matchup): Played {
  const { scene, phase, volleys, mortals, spending, saveReroll, heldFor, attackReroll } = matchup;
  const weaponIds: string[] = [];
  for (let at = 0, count = 0; at < volleys.length; at++) {
    const { weapon, rows } = volleys[at];
    if (!rows) weaponIds[count++] = weapon.id;
    else for (const row of rows) weaponIds[count++] = row.weapon.id;
  }
  const spent: Played["spent"] = {
    grenade: false,
    tankShock: false,
    cpSaveReroll: saveReroll,
    rerollWeaponId: heldFor && (spending.rerollWeaponId ?? null),
    cpAttackReroll: attackReroll && (spending.cpAttackReroll ?? null),
  };
  for (let at = 0; at < mortals.length; at++) {
    const { source } = mortals[at];
    if (source !== "ability") spent[source] = true;
  }
  return { attackerId: scene.attacker.id, phase, weaponIds, spent };
}

export function mayRerollSave({ saveReroll, heldFor }: Matchup, volley: Volley): boolean {
  return saveReroll && (heldFor === null || heldFor === volley);
}

export function rerolledRoll(
  { attackReroll }: Matchup,
  volley: Volley,
): AttackReroll["roll"] | null {
  return attackReroll?.volley === volley ? attackReroll.roll : null;
}
