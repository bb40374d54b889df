import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../../components/Chip";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Message } from "../../components/Message";
import { Page, Screen } from "../../components/Page";
import { SPACE, layout } from "../../components/theme";
import { useBackButton } from "../../components/useBackButton";
import { settingsChanged } from "../../state/events";
import { gameStarted } from "../../state/game";
import { selectDuel } from "../../state/gameSelectors";
import { selectMissingKind } from "../../state/selectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { HomeHeader } from "../HomeHeader";
import { GetStarted } from "../profiles/GetStarted";
import { GameSheets, type SheetName } from "./GameSheets";
import { KeywordField } from "./KeywordField";
import { Picks } from "./Picks";
import { ResultCard } from "./ResultCard";
import { ToggleRow } from "./ToggleRow";

function Answer({ onAdvice }: { onAdvice: () => void }): ReactNode {
  const duel = useAppSelector(selectDuel);
  const missing = useAppSelector(selectMissingKind);
  if (duel) return <ResultCard duel={duel} onAdvice={onAdvice} />;
  if (missing) return <GetStarted kind={missing} />;
  return (
    <Message
      icon="Dices"
      title="Who attacks whom?"
      text="Pick an attacker and a target below. The odds follow every tap."
    />
  );
}

export function TournamentView(): ReactNode {
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [confirming, setConfirming] = useState(false);
  useBackButton(useIsFocused() && !sheet, () =>
    dispatch(settingsChanged({ tournamentMode: false })),
  );

  const header = (
    <HomeHeader>
      <Chip
        icon="RotateCcw"
        label="New game"
        onPress={() => setConfirming(true)}
        style={layout.shrink}
      />
    </HomeHeader>
  );
  return (
    <Screen header={header}>
      <Page testID="tournament" contentContainerStyle={styles.content}>
        <Answer onAdvice={() => setSheet("advice")} />
        <KeywordField onNeedTarget={() => setSheet("defender")} />
        <ToggleRow onMore={() => setSheet("modifiers")} />
        <Picks onPick={setSheet} onCasualties={(kind) => setSheet(`${kind} casualties`)} />
      </Page>
      <GameSheets shown={sheet} show={setSheet} />
      {confirming && (
        <ConfirmDialog
          title="Start a new game?"
          message="This clears the picks, modifiers, casualties and added keywords. Your profiles stay."
          confirmLabel="Clear and start"
          onConfirm={() => dispatch(gameStarted())}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingTop: 0, paddingBottom: SPACE.sm },
});
