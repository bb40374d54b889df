// Every chip that one unit can have, in sections for the More sheet.
import { type Modifier, FURTHER_MODIFIERS } from "../../../models/modifiers";
import { fold } from "../../../utils/search";
import { inGroups, matchesQuery } from "../../modifierWording";
import type { LiveTable } from "../table";
import { rulesOn, toggleOf } from "./rules";
import { type GameChip, type Role, MAIN_CHIPS, usual } from "./toggles";

export interface ChipSection {
  title: string;
  chips: GameChip[];
}

function grouped(modifiers: Modifier[]): ChipSection[] {
  return inGroups(modifiers).map(({ title, toggles }) => ({ title, chips: toggles.map(usual) }));
}

function heldBy(owner: Role, title: string, modifiers: Modifier[]): ChipSection {
  return { title, chips: modifiers.map((modifier) => ({ owner, modifier })) };
}

const DEFENCES = FURTHER_MODIFIERS.filter(({ owner }) => owner === "target");
const BUFFS = FURTHER_MODIFIERS.filter(({ owner }) => owner !== "target");
const isPenalty = ({ effects = {} }: Modifier): boolean => Number(Object.values(effects)[0]) < 0;

// An effect can also lie on the unit that it harms, as when an attacker is pinned or a target marked.
const SECTIONS: Record<Role, ChipSection[]> = {
  attacker: [
    ...grouped(BUFFS),
    heldBy("attacker", "Penalties, whatever it attacks", DEFENCES.filter(isPenalty)),
  ],
  target: [
    ...grouped(DEFENCES),
    heldBy(
      "target",
      "For all who attack it",
      BUFFS.filter(({ effects }) => effects && !effects.mortalWounds),
    ),
  ],
};

function sectionsOf(table: LiveTable, role: Role): ChipSection[] {
  const rules = rulesOn(table).filter(({ holder, chip }) => holder === role || chip.owner === role);
  const chipsThat = (hold: boolean): GameChip[] =>
    rules.flatMap(({ chip, rule }) => (rule.always === hold ? chip : []));
  return [
    { title: "Its rules", chips: chipsThat(false) },
    ...SECTIONS[role],
    { title: "Rules that always hold", chips: chipsThat(true) },
  ];
}

/** A search looks at both units. */
function found(table: LiveTable, roles: Role[], query: string): ChipSection[] {
  const matches = (chip: GameChip): boolean =>
    "modifier" in chip
      ? matchesQuery(chip.modifier, query, table.ruleset)
      : fold(toggleOf(table, chip)?.label ?? "").includes(fold(query));
  return roles.map((role) => ({
    title: role === "attacker" ? "Attacker" : "Target",
    chips: [
      ...MAIN_CHIPS.filter(({ owner }) => (owner === "target") === (role === "target")),
      ...sectionsOf(table, role).flatMap(({ chips }) => chips),
    ].filter(matches),
  }));
}

export function modifierSections(
  table: LiveTable,
  role: Role,
  wholeSide: boolean,
  query: string,
): ChipSection[] {
  const sections = query
    ? found(table, [role, role === "attacker" ? "target" : "attacker"], query)
    : [{ title: "", chips: MAIN_CHIPS }, ...sectionsOf(table, role)];
  if (!wholeSide) return sections;
  const suitsASide = (chip: GameChip): boolean =>
    "modifier" in chip ||
    rulesOn(table).some(
      ({ chip: each, rule }) =>
        each === chip && !rule.always && ["unit", "army"].includes(rule.owner),
    );
  return sections.map(({ title, chips }) => ({
    title,
    chips: chips.filter(suitsASide).map((chip) => ({ ...chip, wholeSide })),
  }));
}
