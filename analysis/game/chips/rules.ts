// The two units' rules as chips. Rules that wait for the same fact share one.
import { pairOf } from "../../../models/game";
import { memoized } from "../../../models/memo";
import type { Owner } from "../../../models/modifiers";
import { facing } from "../../attack";
import { type RuleSwitch, ruleSwitchesOf } from "../../ruleSwitches";
import { setPairFact, setSideFact, setUnitFact } from "../moves/facts";
import type { LiveTable } from "../table";
import {
  type GameChip,
  type Role,
  type RuleChip,
  type Toggle,
  keyOf,
  labelled,
  modifierToggle,
  unitFor,
} from "./toggles";

export interface OfferedRule {
  chip: RuleChip;
  rule: RuleSwitch;
  /** Which of the two units has it. */
  holder: Role;
}

function ownerFor({ owner }: RuleSwitch, holder: Role): Owner {
  if (owner !== "target") return owner === "pair" ? "pair" : holder;
  return holder === "attacker" ? "target" : "attacker";
}

export const rulesOn = memoized(({ game, fight: { inHand, target } }: LiveTable): OfferedRule[] => {
  const holders = {
    attacker: inHand,
    target: facing(target, inHand, pairOf(game, inHand, target.id)?.facts),
  };
  const offered = (["attacker", "target"] as const).flatMap((holder) =>
    ruleSwitchesOf(holders[holder]).map((rule) => {
      const chip = {
        owner: ownerFor(rule, holder),
        fact: rule.fact,
        wholeSide: rule.owner === "army",
      };
      return { chip, rule, holder };
    }),
  );
  return offered.filter(
    ({ chip }, at) => offered.findIndex((other) => keyOf(other.chip) === keyOf(chip)) === at,
  );
});

/** Undefined for a rule that has died with its bearer. */
export function ruleBehind(table: LiveTable, chip: GameChip): RuleSwitch | undefined {
  return rulesOn(table).find((each) => keyOf(each.chip) === keyOf(chip))?.rule;
}

function ruleToggle(table: LiveTable, chip: RuleChip): Toggle | undefined {
  const all = rulesOn(table);
  const rule = ruleBehind(table, chip);
  if (!rule) return undefined;
  const { owner, wholeSide } = chip;
  const unit = unitFor(table, owner);
  const onSide = table.game.players[unit.side].sideAbilities.includes(rule.fact);
  const on = wholeSide && rule.owner !== "army" ? onSide : rule.on;
  const tap =
    owner === "pair"
      ? setPairFact(unit, table.fight.target.id, rule, !on)
      : (wholeSide ? setSideFact : setUnitFact)(unit, rule, !on);
  // A bare fact, such as "On objective", could be either unit's.
  const isBare = rule.abilities.some(
    ({ ability }) =>
      ability.fact !== null && ability.pick === null && !ability.fact.includes(ability.name),
  );
  const needsOwner =
    owner === "target" && (isBare || all.filter((each) => each.rule.fact === rule.fact).length > 1);
  const label = labelled(rule.label, needsOwner && owner, onSide && !wholeSide && "army");
  return { label, on, tap };
}

export function toggleOf(table: LiveTable, chip: GameChip): Toggle | undefined {
  return "modifier" in chip ? modifierToggle(table, chip) : ruleToggle(table, chip);
}

/** Those that the player has switched on. What always holds takes no chip. */
export function rulesThatAreOn(table: LiveTable): RuleChip[] {
  return rulesOn(table).flatMap(({ chip, rule }) => (rule.on && !rule.always ? chip : []));
}
