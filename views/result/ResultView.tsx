import type { ReactNode } from "react";
import { Header } from "../../components/Header";
import { Warning } from "../../components/Message";
import { Page, Screen } from "../../components/Page";
import { Text } from "../../components/Text";
import { selectIsOutOfDate } from "../../state/simulationSelectors";
import { useAppSelector } from "../../state/store";
import type { Cell, ViewProps } from "../routes";
import { RunBar } from "../simulate/RunBar";
import { useCellDetail } from "../simulate/useCellDetail";
import { useGameDetail } from "../tournament/useGameDetail";
import { Breakdown } from "./Breakdown";

function CellResult({ cell }: { cell: Cell }): ReactNode {
  const detail = useCellDetail(cell);
  if (!detail) return <Warning text="This pair is no longer in the simulation." />;
  return <Breakdown detail={detail} />;
}

function GameResult(): ReactNode {
  const detail = useGameDetail();
  if (detail === undefined) return <Text tone="muted">Working it out…</Text>;
  return detail && <Breakdown detail={detail} />;
}

export function ResultView({ route, navigation }: ViewProps<"Result">): ReactNode {
  const { cell } = route.params;
  const outOfDate = useAppSelector(selectIsOutOfDate);
  return (
    <Screen
      header={<Header title="Result" onBack={navigation.goBack} />}
      footer={cell && outOfDate && <RunBar />}
    >
      <Page>{cell ? <CellResult cell={cell} /> : <GameResult />}</Page>
    </Screen>
  );
}
