import type { ReactNode } from "react";
import { Button } from "../../../components/Button";
import { Message } from "../../../components/Message";
import { mainProfile, unitsOf } from "../../../models/army";
import { selectTable } from "../../../state/game/selectors";
import { type Table, isDestroyed, isLive } from "../../../analysis/game/table";
import { selectMissingKind } from "../../../state/selectors";
import { useAppSelector } from "../../../state/store";
import { GetStarted } from "../../profiles/GetStarted";
import { ResultCard } from "./ResultCard";

/** Why a unit that is picked gives no card. */
function obstacleOn({ attacker, target }: Table): [title: string, text: string] | null {
  if (target && isDestroyed(target)) return ["The target is destroyed", "Pick the next one below."];
  if (attacker && isDestroyed(attacker))
    return ["The attacker is destroyed", "Pick another below."];
  if (attacker && !mainProfile(attacker.unit, "attacker")) {
    return ["It has no weapons", `${attacker.unit.name} is only a defender. Pick an attacker.`];
  }
  if (target && !mainProfile(target.unit, "defender")) {
    return ["It has no defence", `${target.unit.name} is only an attacker. Pick a target.`];
  }
  return null;
}

interface AnswerProps {
  onAdvice: () => void;
  onChooseArmies: () => void;
}

/** The card, or what it still needs. */
export function Answer({ onAdvice, onChooseArmies }: AnswerProps): ReactNode {
  const table = useAppSelector(selectTable);
  const missing = useAppSelector(selectMissingKind);
  if (isLive(table)) return <ResultCard table={table} onAdvice={onAdvice} />;
  const { game, library, attacker, target } = table;
  const obstacle = obstacleOn(table);
  if (obstacle) return <Message icon="Dices" title={obstacle[0]} text={obstacle[1]} />;
  if (missing) return <GetStarted kind={missing} />;
  const isUnstarted = !game.twoSided && !attacker && !target;
  return (
    <Message
      icon="Dices"
      title="Who attacks whom?"
      text="Pick an attacker and a target below. The odds follow every tap."
    >
      {isUnstarted && unitsOf(library).armies.length > 0 && (
        <Button kind="primary" label="Choose armies" onPress={onChooseArmies} />
      )}
    </Message>
  );
}
