import { NO_SAVE } from "../../models/limits";
import { type Rules, RULES } from "../../models/rules";
import type { Scene } from "../setup/scene";
import type { Line } from "../target/lines";
import type { WeaponInput } from "../types";

/** The natural roll that the armour save needs, which can be past `NO_SAVE`. */
export function armourRoll(
  weapon: WeaponInput,
  rules: Rules,
  inCover: boolean,
  line: Line,
  { ruleset }: Scene,
): number {
  const changed = line.save - rules.saveMod;
  const save = changed < 2 ? 2 : changed > NO_SAVE ? NO_SAVE : changed;
  const ap = weapon.ap + rules.apMod > 0 ? weapon.ap + rules.apMod : 0;
  const covered = inCover && ruleset.coverAffects === "save" && (save > 3 || ap > 0);
  return covered ? save + ap - 1 : save + ap;
}

/** The natural roll that the better save needs; `NO_SAVE` when none can pass. */
export function saveRoll(armour: number, rules: Rules, line: Line): number {
  const invuln = RULES.invuln.combine(line.invuln, rules.invuln) ?? NO_SAVE;
  return armour < invuln ? armour : invuln;
}

export function chanceToFail(saveOn: number): number {
  return (saveOn - 1) / 6;
}
