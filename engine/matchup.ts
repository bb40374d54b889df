// Compiles attacker × defender × situation into odds. The solver, the sampler, the stage means and
// the explanation all read these odds, and none of them knows a rule by name.
import type { Boosts, Phase, Situation } from "../models/simulation";
import type { Notes } from "./notes";
import { type AttackOdds, attackOdds, blastGroups, fixedAttacks } from "./rules/attacks";
import type { Context } from "./rules/context";
import { type DamageOdds, damageOdds } from "./rules/damage";
import { type HitOdds, hitOdds } from "./rules/hit";
import { type SaveOdds, saveOdds } from "./rules/save";
import { stratagemOdds } from "./rules/stratagems";
import { type WoundOdds, woundOdds } from "./rules/wound";
import { RULESETS } from "./rulesets";
import type { AttackerInput, Chances, DefenderInput, WeaponInput } from "./types";

/** One weapon's attack. */
export interface Volley {
  weapon: WeaponInput;
  attacks: AttackOdds;
  hit: HitOdds;
  wound: WoundOdds;
  save: SaveOdds;
  damage: DamageOdds;
  mostAttacks: number;
  notes: Notes;
}

export interface Matchup {
  defender: DefenderInput;
  volleys: Volley[];
  stratagems: Chances | null;
  /** Wounds that the defender had lost before any attacker. */
  woundsLost: number;
  /** The wounds of the defender at full strength. */
  pool: number;
  /** No outcome removes more wounds than this. */
  reach: number;
  hasBlast: boolean;
  hasReroll: boolean;
  /** Whether damage can be lost on a slain model while others stand. */
  overflows: boolean;
  /** Whether Devastating Wounds must wait and carry over. False where that changes nothing. */
  defersMortals: boolean;
}

const NO_BOOSTS: Boosts = {};

function attacksIn(weapon: WeaponInput, phase: Phase = "all"): boolean {
  if (weapon.enabled === false) return false;
  return phase === "all" || (weapon.kind === "melee") === (phase === "melee");
}

export function compileMatchup(
  situation: Situation,
  attacker: AttackerInput,
  defender: DefenderInput,
  withNotes = false,
): Matchup {
  const { phase, rerollWeaponId } = situation;
  const { weapons } = attacker;
  const ruleset = RULESETS[situation.ruleset ?? "classic"];
  const context: Context = { situation, boosts: situation.boosts ?? NO_BOOSTS, ruleset, defender };
  const perModel = defender.woundsPerModel;
  const pool = defender.models * perModel;
  const woundsLost = Math.min(pool, Number(situation.woundsLost?.[defender.id] ?? 0));
  const groups = blastGroups(defender, woundsLost);
  const held =
    !!rerollWeaponId &&
    weapons.some((weapon) => weapon.id === rerollWeaponId && attacksIn(weapon, phase));
  const stratagems = stratagemOdds(attacker.toughness, context);

  const matchup: Matchup = {
    defender,
    volleys: [],
    stratagems,
    woundsLost,
    pool,
    reach: stratagems ? stratagems.length - 1 : 0,
    hasBlast: false,
    hasReroll: false,
    overflows: false,
    defersMortals: false,
  };
  let hasMortals = false;

  for (let index = 0; index < weapons.length; index++) {
    const weapon = weapons[index];
    if (!attacksIn(weapon, phase)) continue;
    const notes: Notes = withNotes ? [] : undefined;
    const attacks = attackOdds(weapon, attacker.models, groups, context, notes);
    const hit = hitOdds(weapon, context, notes);
    const wound = woundOdds(weapon, context, notes);
    const save = saveOdds(weapon, held && weapon.id !== rerollWeaponId, context, notes);
    const damage = damageOdds(weapon, context, notes);
    const mostAttacks = fixedAttacks(attacks, groups) + 3 * attacks.d3s + 6 * attacks.d6s;
    matchup.volleys.push({ weapon, attacks, hit, wound, save, damage, mostAttacks, notes });

    const mortal = wound.devastating > 0 && ruleset.devastatingCarriesOver;
    const mostPerWound = mortal || damage.highest < perModel ? damage.highest : perModel;
    matchup.reach += mostAttacks * (hit.extraHits?.length ?? 1) * mostPerWound;
    if (mortal) hasMortals = true;
    if (attacks.perBlastGroup > 0) matchup.hasBlast = true;
    if (save.rerollable) matchup.hasReroll = true;
    if (damage.highest > 1 && defender.models > 1) matchup.overflows = true;
  }
  matchup.defersMortals = hasMortals && matchup.overflows;
  return matchup;
}
