import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { hasQuickMelee } from "../../analysis/game/chips/phases";
import { forcesIn } from "../../analysis/game/forces";
import { startGame } from "../../analysis/game/moves/turns";
import { Page, Screen } from "../../components/Page";
import { Sheet } from "../../components/Sheet";
import { SPACE } from "../../components/theme";
import { useBackButton } from "../../components/useBackButton";
import type { Force } from "../../models/game";
import { settingsChanged } from "../../state/events";
import { play } from "../../state/game";
import { selectTable } from "../../state/game/selectors";
import { selectHasMelee } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { GameHeader } from "./GameHeader";
import { type SheetName, GameSheets } from "./GameSheets";
import { KeywordField } from "./KeywordField";
import { NewGame, PlainNewGame } from "./NewGame";
import { Picks } from "./Picks";
import { Answer } from "./card/Answer";
import { PhaseSwitch } from "./chips/PhaseSwitch";
import { ToggleRow } from "./chips/ToggleRow";

/** Without a melee weapon anywhere there is no phase to choose. */
function KeywordLine({ onNeedTarget }: { onNeedTarget: () => void }): ReactNode {
  const hasPhases = useAppSelector((state) => selectHasMelee(state) || hasQuickMelee(state.game));
  return <KeywordField onNeedTarget={onNeedTarget} beside={hasPhases && <PhaseSwitch />} />;
}

export function TournamentView(): ReactNode {
  const dispatch = useAppDispatch();
  const library = useAppSelector((state) => state.library);
  const hasAttacker = useAppSelector((state) => selectTable(state).attacker !== undefined);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [confirming, setConfirming] = useState(false);
  const [gamesStarted, setGamesStarted] = useState(0);
  useBackButton(useIsFocused() && !sheet, () =>
    dispatch(settingsChanged({ tournamentMode: false })),
  );

  const askForNewGame = (): void =>
    forcesIn(library).length > 0 ? setSheet("new game") : setConfirming(true);
  const start = (mine: Force | null, theirs: Force | null, mirror?: boolean): void => {
    dispatch(play(startGame(mine, theirs, mirror), "New game started"));
    setGamesStarted(gamesStarted + 1);
    setSheet(null);
  };

  return (
    <Screen header={<GameHeader onNewGame={askForNewGame} onPlan={() => setSheet("plan")} />}>
      <Page testID="tournament" contentContainerStyle={styles.content}>
        <Answer
          onAdvice={() => setSheet("advice")}
          onWeapons={() => setSheet("weapons")}
          onChooseArmies={askForNewGame}
        />
        <KeywordLine key={gamesStarted} onNeedTarget={() => setSheet("defender picker")} />
        <ToggleRow
          onMore={() => setSheet("modifiers")}
          onNeedPair={() => setSheet(hasAttacker ? "defender picker" : "attacker picker")}
        />
        <Picks
          onPick={(kind) => setSheet(`${kind} picker`)}
          onCasualties={(kind) => setSheet(`${kind} casualties`)}
          onFocusFire={() => setSheet("focus fire")}
        />
      </Page>
      <GameSheets shown={sheet} show={setSheet} />
      <Sheet
        title="New game"
        height={560}
        open={sheet === "new game"}
        onClose={() => setSheet(null)}
      >
        <NewGame onStart={start} />
      </Sheet>
      {confirming && <PlainNewGame onStart={start} onClose={() => setConfirming(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingTop: 0, paddingBottom: SPACE.sm },
});
