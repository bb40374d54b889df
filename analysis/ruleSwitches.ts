// One rule is one switch, whichever roles it has effects in.
import type { Ability, SwitchOwner } from "../models/ability";
import { type Combatant, abilitiesOf } from "../models/army";
import { conditionOf } from "../models/army/abilities";
import { factKey, ownerOf } from "../models/army/held";
import { splitNumber } from "../models/names";
import type { Kind } from "../models/profile";
import { describeAbility } from "../utils/abilityWording";
import { ruleTitles } from "../utils/statLines";

export interface RuleSwitch {
  /** For `Overlay.switches`. */
  key: string;
  /** The same without its owner, as a game stores it. */
  fact: string;
  owner: SwitchOwner;
  label: string;
  on: boolean;
  /** Whether it holds unless it is switched off. */
  always: boolean;
  /** The facts of the options that it excludes. */
  rivals: string[];
  abilities: { kind: Kind; ability: Ability }[];
}

/** "(Aura)" or "(Once per battle)" after a name, which a chip has no room for. */
const REMARK = /\s+[([](?:aura|psychic|once|twice)\b[^)\]]*[)\]]/gi;

/** It says what differs, where a number would say nothing. */
function labelFor(ability: Ability, all: readonly Ability[]): string {
  if (ability.fact !== null) return ability.fact;
  const { stem } = splitNumber(ability.name);
  const isOneOfSeveral = all.some(({ name }) => name !== stem && splitNumber(name).stem === stem);
  return isOneOfSeveral
    ? `${stem}: ${ruleTitles(ability.effects).join(", ")}`
    : ability.name.replace(REMARK, "");
}

/** Of the abilities that could do anything. Those that follow a modifier have its chip. */
export function ruleSwitchesOf({ unit, overlay }: Combatant): RuleSwitch[] {
  const held = (["attacker", "defender"] as const).flatMap((kind) =>
    abilitiesOf(unit, kind, overlay)
      .filter(({ terms, ability }) => terms.length > 0 && !conditionOf(ability))
      .map((each) => ({ ...each, kind })),
  );
  const all = held.map(({ ability }) => ability);
  return [...new Set(held.map(({ key }) => key))].map((key) => {
    const members = held.filter((each) => each.key === key);
    const { ability } = members.find((each) => !each.ability.enabled) ?? members[0];
    const fact = factKey(ability);
    const options = ability.pick === null ? [] : all.filter(({ pick }) => pick === ability.pick);
    return {
      key,
      fact,
      owner: ownerOf(ability),
      label: labelFor(ability, all),
      on: members.every(({ on }) => on),
      always: ability.enabled,
      rivals: [...new Set(options.map(factKey))].filter((other) => other !== fact),
      abilities: members,
    };
  });
}

/** What it does, with the rules' names where its label is not theirs. */
export function describeRule({ label, abilities }: RuleSwitch): string {
  const lines = abilities.map(({ kind, ability }) => {
    const name = label.includes(splitNumber(ability.name).stem.replace(REMARK, ""))
      ? ""
      : `${ability.name}: `;
    return name + describeAbility({ ...ability, fact: null }, kind);
  });
  return [...new Set(lines)].join("\n");
}
