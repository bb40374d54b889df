import { type ReactNode, useCallback, useMemo } from "react";
import { type ApplyPlan, type Detail, detailOf } from "../analysis/result/detail";
import { copiesOf, fightBackOf } from "../analysis/result/followUps";
import type { Hazard } from "../analysis/result/hazard";
import { resultText } from "../analysis/result/resultText";
import { detailOfCell } from "../analysis/simulate/cell";
import type { Cell } from "../analysis/simulate/run";
import { IconButton } from "../components/Button";
import { Header } from "../components/Header";
import { Warning } from "../components/Message";
import { Page, Screen } from "../components/Page";
import { Text } from "../components/Text";
import type { Attack } from "../models/attack";
import { followPlanInGame, playSafe } from "../state/game/taps";
import { selectIsCurrent } from "../state/run";
import { shareText } from "../state/share";
import { followPlanIn, playSafeIn } from "../state/simulationPicks";
import { useAppDispatch, useAppSelector } from "../state/store";
import { useLater } from "../state/useLater";
import { useLatest } from "../state/useLatest";
import { Breakdown } from "./result/Breakdown";
import { type ViewProps, useAppNavigation } from "./routes";
import { RunBar } from "./simulate/RunBar";
import { useCard, useGameDetail } from "./tournament/useCard";

// A plan that is applied adds lines further up, which must not move the plans under the finger.
const KEEP_PLACE = { minIndexForVisible: 0 };

interface FrameProps {
  onShare?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

function Frame({ onShare, footer, children }: FrameProps): ReactNode {
  const navigation = useAppNavigation();
  const header = (
    <Header title="Result" onBack={() => navigation.goBack()}>
      {onShare && <IconButton icon="Share" label="Share result" onPress={onShare} />}
    </Header>
  );
  return (
    <Screen header={header} footer={footer}>
      <Page maintainVisibleContentPosition={KEEP_PLACE}>{children}</Page>
    </Screen>
  );
}

interface ResultProps {
  detail: Detail;
  onApply?: ApplyPlan;
  onSafe?: (hazard: Hazard) => void;
  footer?: ReactNode;
}

function Result({ detail, footer, ...actions }: ResultProps): ReactNode {
  const dispatch = useAppDispatch();
  const followUps = {
    copies: useLater(useCallback(() => copiesOf(detail), [detail])),
    fightBack: useLater(useCallback(() => fightBackOf(detail), [detail])),
  };
  return (
    <Frame footer={footer} onShare={() => void dispatch(shareText(resultText(detail, followUps)))}>
      <Breakdown detail={detail} followUps={followUps} {...actions} />
    </Frame>
  );
}

function CellResult({ cell }: { cell: Cell }): ReactNode {
  const dispatch = useAppDispatch();
  const run = useAppSelector((state) => state.run.last);
  const detail = useMemo(() => run && detailOfCell(run, cell), [run, cell]);
  const current = useAppSelector(selectIsCurrent);
  const isSlow = useAppSelector((state) => state.run.progress !== null);
  const footer = (!current || isSlow) && <RunBar />;
  const apply: ApplyPlan = (change, { id }) => dispatch(followPlanIn(cell, id, change));
  const actions = { onApply: apply, onSafe: (hazard: Hazard) => dispatch(playSafeIn(hazard)) };
  if (detail) return <Result detail={detail} footer={footer} {...(current && actions)} />;
  return (
    <Frame footer={footer}>
      <Warning text="This pair is no longer in the simulation." />
    </Frame>
  );
}

function GameResult(): ReactNode {
  const dispatch = useAppDispatch();
  const detail = useLatest(useGameDetail());
  const apply: ApplyPlan = (change, { id }) => dispatch(followPlanInGame(id, change));
  if (detail)
    return (
      <Result detail={detail} onApply={apply} onSafe={(hazard) => dispatch(playSafe(hazard))} />
    );
  return (
    <Frame>
      <Text tone="muted">
        {detail === null ? "Pick an attacker and a target." : "Working it out…"}
      </Text>
    </Frame>
  );
}

function QuickResult({ attack }: { attack: Attack }): ReactNode {
  const card = useCard(attack);
  const detail = useMemo(() => card && detailOf(attack, card.running), [attack, card]);
  return detail ? (
    <Result detail={detail} />
  ) : (
    <Frame>
      <Text tone="muted">Working it out…</Text>
    </Frame>
  );
}

export function ResultView({ route }: ViewProps<"Result">): ReactNode {
  const { cell, attack } = route.params;
  if (attack) return <QuickResult attack={attack} />;
  return cell ? <CellResult cell={cell} /> : <GameResult />;
}
