import { play } from ".";
import { replaceQuickUnit } from "../../analysis/game/moves/units";
import { unitsOf } from "../../models/army";
import { type QuickUnit, type Side, kindOfQuick } from "../../models/game";
import { schemaWithFreeName } from "../../models/profile";
import { succeeded } from "../notice";
import { saveProfile } from "../profiles";
import { takenNames } from "../selectors";
import type { Thunk } from "../store";

/**
 * Makes a profile of it in its side's army or tag, without anything that the game gave it.
 * Gives true when it is saved, why it is refused, or false after a failure that is shown already.
 */
export function saveQuickUnit(side: Side, unit: QuickUnit): Thunk<Promise<boolean | string>> {
  return async (dispatch, getState) => {
    const { game, library } = getState();
    const { force, tag } = game.players[side];
    const army = force?.by === "army" ? force.name : null;
    const tags = [force?.by === "tag" ? force.name : tag].filter(Boolean);
    const kind = kindOfQuick(unit);
    const schema = schemaWithFreeName(kind, takenNames(library, kind, army));
    const { data, error } = schema.safeParse({ ...unit.record, army, tags });
    if (error) return error.issues[0].message;
    const id = await dispatch(saveProfile(data));
    const part = id && unitsOf(getState().library).partOf(id);
    if (!part) return false;
    dispatch(play(replaceQuickUnit(side, unit, part)));
    dispatch(succeeded(`Saved ${data.name}`));
    return true;
  };
}
