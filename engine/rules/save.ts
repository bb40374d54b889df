import { NO_SAVE } from "../../models/limits";
import type { Notes } from "../notes";
import type { WeaponInput } from "../types";
import { type Context, coverBypass } from "./context";

export interface SaveOdds {
  /** The natural roll needed; null when no save can pass. */
  needs: number | null;
  invulnerable: boolean;
  fails: number;
  /** Whether the command point, if still unspent, re-rolls this weapon's first failed save. */
  rerollable: boolean;
}

function armourSave(weapon: WeaponInput, context: Context, notes: Notes): number {
  const { save, invuln } = context.defender;
  const { apMod = 0 } = context.boosts;
  const ap = weapon.ap + apMod > 0 ? weapon.ap + apMod : 0;
  const armour = save + ap;
  if (apMod) {
    notes?.push({ rule: "apBoost", value: apMod, skipped: ap === weapon.ap ? "apIsZero" : null });
  }
  if (!context.situation.inCover || context.ruleset.coverAffects !== "save") return armour;

  const skipped = coverBypass(weapon, context) ?? (save <= 3 && ap === 0 ? "goodArmour" : null);
  const outdone = invuln && invuln < armour ? "invulnAsGood" : armour > NO_SAVE ? "noSave" : null;
  notes?.push({ rule: "coverSave", value: save, skipped: skipped ?? outdone });
  return skipped ? armour : armour - 1;
}

/** `heldBack` is set when the command-point re-roll waits for another weapon. */
export function saveOdds(
  weapon: WeaponInput,
  heldBack: boolean,
  context: Context,
  notes: Notes,
): SaveOdds {
  const { invuln } = context.defender;
  const { cpSaveReroll = false } = context.situation;
  const armour = armourSave(weapon, context, notes);
  const invulnerable = !!invuln && invuln < armour;
  const best = invulnerable ? invuln : armour;
  const possible = best < NO_SAVE;

  if (notes) {
    if (weapon.rules.ignoresCover || context.boosts.ignoresCover) {
      const bypass = coverBypass(weapon, context);
      notes.push({ rule: "ignoresCover", skipped: bypass === "coverIgnored" ? null : bypass });
    }
    if (invuln) {
      notes.push({ rule: "invuln", value: invuln, skipped: invulnerable ? null : "armourAsGood" });
    }
    if (cpSaveReroll) {
      const skipped = !possible ? "noSave" : heldBack ? "heldBack" : null;
      notes.push({ rule: "saveReroll", skipped });
    }
  }
  return {
    needs: possible ? best : null,
    invulnerable,
    fails: possible ? (best - 1) / 6 : 1,
    rerollable: cpSaveReroll && possible && !heldBack,
  };
}
