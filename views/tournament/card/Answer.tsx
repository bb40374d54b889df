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
  onWeapons: () => void;
  onChooseArmies: () => void;
}

/** The card, or what it still needs. */
export function Answer({ onChooseArmies, ...actions }: AnswerProps): ReactNode {
  const table = useAppSelector(selectTable);
  const missing = useAppSelector(selectMissingKind);
  if (isLive(table)) return <ResultCard table={table} {...actions} />;
  const { game, library, attacker, target } = table;
  const obstacle = obstacleOn(table);
  if (obstacle) return <Message icon="Dices" title={obstacle[0]} text={obstacle[1]} />;
  // A quick unit stands in for the kind that the library lacks.
  if (missing && !attacker && !target) return <GetStarted kind={missing} />;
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
