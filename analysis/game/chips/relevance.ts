// The chips that bear on this pair, read from its weapons, rules and keywords.
import type { Ability } from "../../../models/ability";
import { passesTest } from "../../../models/keywordTest";
import { type Flag, modifiersIn } from "../../../models/modifiers";
import { nameKey } from "../../../models/names";
import type { Ruleset } from "../../../models/rulesets";
import type { Weapon } from "../../../models/weapon";
import { KIND_IN } from "../firing";
import type { LiveTable } from "../table";
import { rulesOn } from "./rules";
import { type GameChip, usual } from "./toggles";

type WeaponRule = keyof Weapon["rules"];

/** The card is wrong for the table until these are set. Each has the weapon rules that read it. */
const FACTS: [Flag, WeaponRule[]][] = [
  ["halfRange", ["rapidFire", "melta"]],
  ["stationary", ["heavy"]],
  ["charged", ["lance"]],
  ["indirect", ["indirectFire"]],
  ["sparePrecision", ["precision"]],
];
const BUFFS = [
  "grenade",
  "tankShock",
  "cpSaveReroll",
  "hitMod:1",
  "woundMod:1",
  "apMod:1",
  "rerollWounds:failed",
];
const THROWERS = "GRENADES/EXPLOSIVES";
const RAMMERS: Record<Ruleset, string> = {
  classic: "VEHICLE",
  tenth: "VEHICLE",
  eleventh: "VEHICLE/MONSTER",
};

function weaponsOf({ fight: { inHand } }: LiveTable): Weapon[] {
  const { attacker, phase } = inHand;
  return attacker.weapons.filter(
    ({ enabled, count, kind }) =>
      enabled &&
      count !== 0 &&
      ((phase !== "shooting" && phase !== "melee") || kind === KIND_IN[phase]),
  );
}

function dealsMortals(table: LiveTable): boolean {
  return (
    weaponsOf(table).some(({ rules }) => rules.devastatingWounds) ||
    table.fight.inHand.attacker.abilities.some(
      ({ enabled, effects }) => enabled && (effects.devastatingWounds || effects.mortalWounds),
    )
  );
}

/** Whether an ability of the attacker or of the target reaches a weapon of this attack. */
function reaches(table: LiveTable, ability: Ability, isAttackers: boolean): boolean {
  const { kind, against, effects } = ability;
  const keys = table.fight.attack.defender.keywords.map(nameKey);
  if (isAttackers && against && !passesTest(against, keys)) return false;
  if (Object.keys(effects).join() === "mortalFnp" && !dealsMortals(table)) return false;
  return weaponsOf(table).some((weapon) => !kind || weapon.kind === kind);
}

export function factsFor(table: LiveTable): GameChip[] {
  const { inHand, attack } = table.fight;
  const abilities = [inHand.attacker, attack.defender].flatMap((profile) =>
    profile.abilities.filter(
      (ability) => ability.enabled && reaches(table, ability, profile === inHand.attacker),
    ),
  );
  const rules: Partial<Record<WeaponRule, unknown>>[] = [
    ...weaponsOf(table).map((weapon) => weapon.rules),
    ...abilities.map(({ effects }) => effects),
  ];
  const isLed = attack.defender.groups.some(({ character }) => character);
  const read = FACTS.filter(
    ([flag, readers]) =>
      (flag !== "sparePrecision" || isLed) &&
      (abilities.some(({ when }) => when === flag) ||
        rules.some((own) => readers.some((key) => own[key]))),
  );
  return modifiersIn(read.map(([flag]) => flag)).map(usual);
}

/** One that always holds has a chip only while it is switched off. */
export function rulesFor(table: LiveTable): GameChip[] {
  return rulesOn(table).flatMap(({ chip, rule, holder }) => {
    const isAttackers = holder === "attacker";
    const counts = rule.abilities.some(
      ({ kind, ability }) =>
        (kind === "attacker") === isAttackers && reaches(table, ability, isAttackers),
    );
    return counts && !(rule.always && rule.on) ? chip : [];
  });
}

export function buffsFor(table: LiveTable): GameChip[] {
  const { unit, phase } = table.fight.inHand;
  const keys = unit.parts.flatMap(({ defender }) => defender?.keywords ?? []).map(nameKey);
  // A unit without keywords may be anything.
  const mayBe = (test: string): boolean => keys.length === 0 || passesTest(test, keys);
  const suits: Partial<Record<string, boolean>> = {
    grenade: mayBe(THROWERS) && (keys.length === 0 || phase !== "melee"),
    tankShock: mayBe(RAMMERS[table.ruleset]) && (keys.length === 0 || phase !== "shooting"),
    "hitMod:1": weaponsOf(table).some(({ rules }) => !rules.autoHits),
  };
  return modifiersIn(BUFFS.filter((id) => suits[id] ?? true)).map(usual);
}
