// The small print’s list of all that is on.
import type { Solution } from "../../engine";
import { type Ability, isCounted } from "../../models/ability";
import { pairOf } from "../../models/game";
import { type Flag, type Owner, SAVE_REROLL } from "../../models/modifiers";
import { splitNumber } from "../../models/names";
import type { Profile } from "../../models/profile";
import { RULESETS } from "../../models/rulesets";
import type { Situation } from "../../models/simulation";
import { type WeaponKind, WEAPON_KINDS } from "../../models/weapon";
import { facing } from "../attack";
import { weaponLabel } from "../result/adviceWording";
import { describeAllocation } from "../result/allocation";
import { ruleSwitchesOf } from "../ruleSwitches";
import { describeIdle } from "./cardWording";
import { abilitiesFor, modifierToggle, modifiersThatAreOn } from "./chips/toggles";
import { whyIdle } from "./chips/worth";
import { KIND_IN } from "./firing";
import type { Fighter, LiveTable } from "./table";

type IsNamed = (ability: Ability) => boolean;

/** About two lines. Beyond it, rules that hold without a tap are counted instead of named. */
const MOST_CHARACTERS = 90;

/** The names of a resolved unit's abilities that are on, whether or not the player switched them. */
function rulesOf(
  { abilities }: Profile,
  situation: Situation,
  kinds: readonly WeaponKind[],
  isNamed: IsNamed,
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
    .filter(isNamed)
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
function settingsOf(
  table: LiveTable,
  fighter: Fighter,
  isNamed: IsNamed,
  solution?: Solution,
): string[] {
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
    ...rulesOf(attacker, attacker.situation ?? {}, kindsIn([fighter]), isNamed),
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

function listSettings(table: LiveTable, isNamed: IsNamed, solution?: Solution): string[] {
  const { attack, fighters, inHand, target } = table.fight;
  const each = fighters.map((fighter) => [
    ...new Set(settingsOf(table, fighter, isNamed, solution)),
  ]);
  const forAll = each[0].filter((setting) => each.every((own) => own.includes(setting)));
  const apart = each.flatMap((own, at) => {
    const rest = own.filter((setting) => !forAll.includes(setting));
    return rest.length > 0 ? `${fighters[at].unit.parts[0].name}: ${rest.join(", ")}` : [];
  });
  const ofTarget = [
    ...modifierLabels(table, (owner) => owner === "target", solution),
    ...rulesOf(attack.defender, inHand.attacker.situation ?? {}, kindsIn(fighters), isNamed),
    ...describeAllocation(target.unit, target.overlay.allocation),
  ];
  return [...new Set([`${RULESETS[table.ruleset].name} rules`, ...forAll, ...ofTarget, ...apart])];
}

export function describeSettings(table: LiveTable, solution?: Solution): string {
  const { attack, fighters, inHand, target } = table.fight;
  const idle = describeIdle([...abilitiesFor(table, "attacker"), ...abilitiesFor(table, "target")]);
  const whole = [...listSettings(table, () => true, solution), idle].filter(Boolean).join(" · ");
  if (whole.length <= MOST_CHARACTERS) return whole;

  const switched = [
    ...fighters,
    facing(target, inHand, pairOf(table.game, inHand, target.id)?.facts),
  ]
    .flatMap(ruleSwitchesOf)
    .flatMap(({ on, always, abilities }) => (on && !always ? abilities : []))
    .map(({ ability }) => ability.name);
  const isNamed: IsNamed = ({ name, origin }) => origin === "damaged" || switched.includes(name);
  const isStanding: IsNamed = (ability) => !isNamed(ability);
  const standing = new Set([
    ...fighters.flatMap((each) =>
      rulesOf(each.attacker, each.attacker.situation ?? {}, kindsIn([each]), isStanding),
    ),
    ...rulesOf(attack.defender, inHand.attacker.situation ?? {}, kindsIn(fighters), isStanding),
  ]);
  if (standing.size < 2) return whole;
  const tally = [`${standing.size} abilities hold`, idle?.replace(/ abilit\w+/, "")];
  return [...listSettings(table, isNamed, solution), tally.filter(Boolean).join(", ")].join(" · ");
}
