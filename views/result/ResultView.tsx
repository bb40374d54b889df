import { type ReactNode, useMemo } from "react";
import { Header } from "../../components/Header";
import { Warning } from "../../components/Message";
import { Page, Screen } from "../../components/Page";
import { Text } from "../../components/Text";
import type { Duel } from "../../models/game";
import { situationChanged } from "../../state/game";
import { selectDuel } from "../../state/gameSelectors";
import { startRun } from "../../state/run";
import { configChanged } from "../../state/simulation";
import { selectIsOutOfDate } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { useSolution } from "../../state/useSolution";
import type { Cell, ViewProps } from "../routes";
import { RunBar } from "../simulate/RunBar";
import { Breakdown } from "./Breakdown";
import type { RerollChoice } from "./RerollPlans";
import { detailOfCell, detailOfDuel } from "./detail";

function CellResult({ cell }: { cell: Cell }): ReactNode {
  const dispatch = useAppDispatch();
  const run = useAppSelector((state) => state.run.last);
  const detail = useMemo(() => run && detailOfCell(run, cell), [run, cell]);
  const rerun = (choice: RerollChoice): void => {
    dispatch(configChanged(choice));
    dispatch(startRun());
  };
  if (!detail) return <Warning text="This pair is no longer in the simulation." />;
  return <Breakdown detail={detail} onReroll={rerun} />;
}

function DuelResult({ duel }: { duel: Duel }): ReactNode {
  const dispatch = useAppDispatch();
  const solution = useSolution(duel);
  if (!solution) return <Text tone="muted">Working it out…</Text>;
  return (
    <Breakdown
      detail={detailOfDuel(duel, solution)}
      onReroll={(choice) => dispatch(situationChanged(choice))}
    />
  );
}

export function ResultView({ route, navigation }: ViewProps<"Result">): ReactNode {
  const { cell } = route.params;
  const duel = useAppSelector(selectDuel);
  const outOfDate = useAppSelector(selectIsOutOfDate);
  return (
    <Screen
      header={<Header title="Result" onBack={navigation.goBack} />}
      footer={cell && outOfDate && <RunBar />}
    >
      <Page>{cell ? <CellResult cell={cell} /> : duel && <DuelResult duel={duel} />}</Page>
    </Screen>
  );
}
