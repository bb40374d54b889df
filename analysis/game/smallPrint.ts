// What the card rests on, for the attacker in hand.
import { type Solution, type WeaponInput, explain } from "../../engine";
import { SAVE_REROLL } from "../../models/modifiers";
import { RULESETS } from "../../models/rulesets";
import { weaponLabel } from "../result/adviceWording";
import { describeAllocation } from "../result/allocation";
import { ruleTitle } from "../result/ruleWording";
import { describeIdle } from "./cardWording";
import { rulesThatAreOn, toggleOf } from "./chips/rules";
import { abilitiesFor, modifierToggle, modifiersThatAreOn } from "./chips/toggles";
import { whyIdle } from "./chips/worth";
import type { LiveTable } from "./table";

interface SmallPrint {
  weapons: string;
  /** The Anti rules that the target sets off. */
  anti: string;
  settings: string;
}

/** Everything that is switched on. A command point is named only where it is spent. */
function settingsOf(table: LiveTable, weapons: WeaponInput[], solution?: Solution): string[] {
  const { fighters, inHand } = table.fight;
  const nameOf = (weaponId?: string | null): string | undefined => {
    const weapon = weapons.find(({ id }) => id === weaponId);
    return weapon && weaponLabel(weapon, weapons);
  };
  const { rerollWeaponId, cpAttackReroll } = solution?.played[fighters.indexOf(inHand)].spent ?? {};
  const [held, rerolled] = [nameOf(rerollWeaponId), nameOf(cpAttackReroll?.weaponId)];
  const modifiers = modifiersThatAreOn(table).map((chip) => {
    const { label } = modifierToggle(table, chip);
    if (chip.modifier === SAVE_REROLL && held) return `${label} held for ${held}`;
    const why = solution && whyIdle(table, chip.modifier, solution);
    return why ? `${label}: ${why}` : label;
  });
  modifiers.push(...rulesThatAreOn(table).flatMap((chip) => toggleOf(table, chip)?.label ?? []));
  const reroll = rerolled ? [`Re-roll on a ${cpAttackReroll?.roll} roll of ${rerolled}`] : [];
  const isDamaged = inHand.attacker.abilities.some(({ origin }) => origin === "damaged");
  const damaged = isDamaged ? ["Damaged: -1 to hit"] : [];
  const { unit, overlay } = table.fight.target;
  modifiers.push(...describeAllocation(unit, overlay.allocation));
  return [`${RULESETS[table.ruleset].name} rules`, ...damaged, ...modifiers, ...reroll];
}

export function smallPrintOf(table: LiveTable, solution?: Solution): SmallPrint {
  const { attack, inHand } = table.fight;
  const { weapons } = explain(attack.situation, inHand.attacker, attack.defender);
  const anti = weapons.flatMap(({ notes }) =>
    notes.filter((note) => note.rule === "anti" && !note.skipped).map(ruleTitle),
  );
  const settings = settingsOf(
    table,
    weapons.map(({ weapon }) => weapon),
    solution,
  );
  const idle = describeIdle([...abilitiesFor(table, "attacker"), ...abilitiesFor(table, "target")]);
  return {
    weapons: weapons.map(({ weapon, copies }) => `${copies}× ${weapon.name}`).join(", "),
    anti: [...new Set(anti)].join(", "),
    settings: [...settings, idle].filter(Boolean).join(" · "),
  };
}
