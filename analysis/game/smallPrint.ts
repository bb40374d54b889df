// What the card rests on.
import { type Solution, explain } from "../../engine";
import { type Ability, isCounted } from "../../models/ability";
import { type Flag, type Owner, SAVE_REROLL } from "../../models/modifiers";
import { splitNumber } from "../../models/names";
import type { Profile } from "../../models/profile";
import { RULESETS } from "../../models/rulesets";
import type { Situation } from "../../models/simulation";
import { type WeaponKind, WEAPON_KINDS } from "../../models/weapon";
import { PHASE_NAMES } from "../modifierWording";
import { weaponLabel } from "../result/adviceWording";
import { describeAllocation } from "../result/allocation";
import { ruleTitle } from "../result/ruleWording";
import { describeIdle } from "./cardWording";
import { abilitiesFor, modifierToggle, modifiersThatAreOn } from "./chips/toggles";
import { whyIdle } from "./chips/worth";
import { KIND_IN } from "./firing";
import type { Fighter, LiveTable } from "./table";

interface SmallPrint {
  /** Of the attacker in hand: its phase, and the weapons that attack. */
  lead: string;
  weapons: string;
  /** The Anti rules that the target sets off. */
  anti: string;
  settings: string;
}

/** The names of a resolved unit's abilities that are on, whether or not the player switched them. */
function rulesOf(
  { abilities }: Profile,
  situation: Situation,
  kinds: readonly WeaponKind[],
): string[] {
  const waits = ({ when, kind, onceDead }: Ability): boolean =>
    !!onceDead ||
    (!!kind && !kinds.includes(kind)) ||
    (!!when && !when.startsWith("target") && !situation[when as Flag]);
  return abilities
    .filter(
      (ability) =>
        ability.enabled && isCounted(ability) && ability.origin !== "modifier" && !waits(ability),
    )
    .map(({ name, fact, pick, origin }) =>
      origin === "damaged" ? "Damaged: -1 to hit" : pick && fact ? fact : splitNumber(name).stem,
    );
}

function kindsIn(fighters: readonly Fighter[]): WeaponKind[] {
  return fighters.flatMap(({ phase }) =>
    phase === "shooting" || phase === "melee" ? KIND_IN[phase] : WEAPON_KINDS,
  );
}

/** All that is on for one attacker and its pair. A command point is named only where it is spent. */
function settingsOf(table: LiveTable, fighter: Fighter, solution?: Solution): string[] {
  const own = { ...table, fight: { ...table.fight, inHand: fighter } };
  const { attacker } = fighter;
  const { spent, weaponIds = [] } = solution?.played[table.fight.fighters.indexOf(fighter)] ?? {};
  const weapons = attacker.weapons.filter(({ id }) => weaponIds.includes(id));
  const nameOf = (weaponId?: string | null): string | undefined => {
    const weapon = weapons.find(({ id }) => id === weaponId);
    return weapon && weaponLabel(weapon, weapons);
  };
  const [held, rerolled] = [nameOf(spent?.rerollWeaponId), nameOf(spent?.cpAttackReroll?.weaponId)];
  return [
    ...modifierLabels(own, (owner) => owner !== "target", solution, held),
    ...(rerolled ? [`Re-roll on a ${spent?.cpAttackReroll?.roll} roll of ${rerolled}`] : []),
    ...rulesOf(attacker, attacker.situation ?? {}, kindsIn([fighter])),
  ];
}

function modifierLabels(
  table: LiveTable,
  isWanted: (owner: Owner) => boolean,
  solution?: Solution,
  held?: string,
): string[] {
  return modifiersThatAreOn(table)
    .filter(({ owner }) => isWanted(owner))
    .map((chip) => {
      const { label } = modifierToggle(table, chip);
      if (chip.modifier === SAVE_REROLL && held) return `${label} held for ${held}`;
      const why = solution && whyIdle(table, chip.modifier, solution);
      return why ? `${label}: ${why}` : label;
    });
}

function describeSettings(table: LiveTable, solution?: Solution): string {
  const { attack, fighters, inHand, target } = table.fight;
  const each = fighters.map((fighter) => [...new Set(settingsOf(table, fighter, solution))]);
  const forAll = each[0].filter((setting) => each.every((own) => own.includes(setting)));
  const apart = each.flatMap((own, at) => {
    const rest = own.filter((setting) => !forAll.includes(setting));
    return rest.length > 0 ? `${fighters[at].unit.parts[0].name}: ${rest.join(", ")}` : [];
  });
  const ofTarget = [
    ...modifierLabels(table, (owner) => owner === "target", solution),
    ...rulesOf(attack.defender, inHand.attacker.situation ?? {}, kindsIn(fighters)),
    ...describeAllocation(target.unit, target.overlay.allocation),
  ];
  const idle = describeIdle([...abilitiesFor(table, "attacker"), ...abilitiesFor(table, "target")]);
  return [
    ...new Set([`${RULESETS[table.ruleset].name} rules`, ...forAll, ...ofTarget, ...apart, idle]),
  ]
    .filter(Boolean)
    .join(" · ");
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
