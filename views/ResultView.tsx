import type { ReactNode } from "react";
import { IconButton } from "../components/Button";
import { Header } from "../components/Header";
import { Warning } from "../components/Message";
import { Page, Screen } from "../components/Page";
import { Text } from "../components/Text";
import { selectIsCurrent } from "../state/run";
import { shareText } from "../state/share";
import { useAppDispatch, useAppSelector } from "../state/store";
import { useLatest } from "../state/useLatest";
import { type Cell, type ViewProps, useAppNavigation } from "./routes";
import { RunBar } from "./simulate/RunBar";
import { useCellDetail } from "./simulate/useCellDetail";
import { useGameDetail } from "./tournament/useGameDetail";
import { Breakdown } from "./result/Breakdown";
import type { Detail } from "../analysis/result/detail";
import { resultText } from "../analysis/result/resultText";
import { useFollowUps } from "./result/useFollowUps";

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

function Result({ detail, footer }: { detail: Detail; footer?: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const followUps = useFollowUps(detail);
  return (
    <Frame footer={footer} onShare={() => void dispatch(shareText(resultText(detail, followUps)))}>
      <Breakdown detail={detail} followUps={followUps} />
    </Frame>
  );
}

function CellResult({ cell }: { cell: Cell }): ReactNode {
  const detail = useCellDetail(cell);
  const waits = useAppSelector((state) => !selectIsCurrent(state) || state.run.progress !== null);
  const footer = waits && <RunBar />;
  if (detail) return <Result detail={detail} footer={footer} />;
  return (
    <Frame footer={footer}>
      <Warning text="This pair is no longer in the simulation." />
    </Frame>
  );
}

function GameResult(): ReactNode {
  const detail = useLatest(useGameDetail());
  if (detail) return <Result detail={detail} />;
  return (
    <Frame>
      <Text tone="muted">
        {detail === null ? "Pick an attacker and a target." : "Working it out…"}
      </Text>
    </Frame>
  );
}

export function ResultView({ route }: ViewProps<"Result">): ReactNode {
  const { cell } = route.params;
  return cell ? <CellResult cell={cell} /> : <GameResult />;
}
