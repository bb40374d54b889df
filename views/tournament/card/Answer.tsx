import type { ReactNode } from "react";
import { obstacleOn } from "../../../analysis/game/pickWording";
import { isLive } from "../../../analysis/game/table";
import { Button } from "../../../components/Button";
import { Message } from "../../../components/Message";
import { unitsOf } from "../../../models/army";
import { selectTable } from "../../../state/game/selectors";
import { selectMissingKind } from "../../../state/selectors";
import { useAppSelector } from "../../../state/store";
import { GetStarted } from "../../profiles/GetStarted";
import { ResultCard } from "./ResultCard";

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
