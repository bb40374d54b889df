// Moves that switch a rule, wherever its switch belongs.
import type { Move } from ".";
import { type Fielded, type UnitRef, ledgerOf } from "../../../models/game";
import type { RuleSwitch } from "../../ruleSwitches";
import { pairIn } from "./modifiers";

type Switched = Pick<RuleSwitch, "fact" | "rivals" | "always">;

/** For this unit in both roles, and for every enemy whose rule waits for it. */
export function setUnitFact({ side, id, unit }: Fielded, rule: Switched, on: boolean): Move {
  return (game) => {
    const { facts } = ledgerOf(game, side).turn;
    const onSide = game.players[side].sideAbilities;
    const changes = [
      [rule.fact, on, rule.always] as const,
      ...(on ? rule.rivals : []).map((fact) => [fact, false, false] as const),
    ];
    for (const [fact, wanted, always] of changes) {
      for (const part of unit.parts) delete facts[part.id]?.[fact];
      if (wanted !== (always || onSide.includes(fact)))
        facts[id] = { ...facts[id], [fact]: wanted };
    }
  };
}

export function setPairFact(
  attacker: UnitRef,
  targetId: string,
  rule: Switched,
  on: boolean,
): Move {
  return (game) => {
    const { facts } = pairIn(game, attacker, targetId);
    for (const fact of [rule.fact, ...(on ? rule.rivals : [])]) delete facts[fact];
    if (on) facts[rule.fact] = true;
  };
}

/** For every unit of its side, until it is switched off, with no exception left over. */
export function setSideFact(fielded: Fielded, rule: Switched, on: boolean): Move {
  return (game) => {
    const player = game.players[fielded.side];
    const replaced = [rule.fact, ...(on ? rule.rivals : [])];
    player.sideAbilities = [
      ...player.sideAbilities.filter((fact) => !replaced.includes(fact)),
      ...(on ? [rule.fact] : []),
    ];
    for (const own of Object.values(ledgerOf(game, fielded.side).turn.facts)) {
      if (own[rule.fact] === false) delete own[rule.fact];
    }
    setUnitFact(fielded, rule, on)(game);
  };
}
