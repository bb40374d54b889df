// What the card rests on.
import { type Solution, explain } from "../../engine";
import { PHASE_NAMES } from "../modifierWording";
import { ruleTitle } from "../result/ruleWording";
import { describeSettings } from "./settingsLine";
import type { LiveTable } from "./table";

interface SmallPrint {
  /** Of the attacker in hand: its phase, and the weapons that attack. */
  lead: string;
  weapons: string;
  /** The Anti rules that the target sets off. */
  anti: string;
  settings: string;
}

export function smallPrintOf(table: LiveTable, solution?: Solution): SmallPrint {
  const { attack, inHand } = table.fight;
  const { weapons } = explain(attack.situation, inHand.attacker, attack.defender);
  const anti = weapons.flatMap(({ notes }) =>
    notes.filter((note) => note.rule === "anti" && !note.skipped).map(ruleTitle),
  );
  const isSplit =
    !inHand.hasAttacked && inHand.batteries.some(({ count, firing }) => firing < count);
  const lead = inHand.hasAttacked
    ? "Has attacked"
    : PHASE_NAMES[inHand.phase] + (isSplit ? ", split" : "");
  const counted = weapons.map(({ weapon, copies }) => `${copies}× ${weapon.name}`).join(", ");
  return {
    lead,
    weapons: counted || "no weapon attacks",
    anti: [...new Set(anti)].join(", "),
    settings: describeSettings(table, solution),
  };
}
