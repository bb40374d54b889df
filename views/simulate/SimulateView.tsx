import { type ReactNode, useState } from "react";
import { Page, Screen } from "../../components/Page";
import { selectLackingKind } from "../../state/simulationSelectors";
import { useAppSelector } from "../../state/store";
import { HomeHeader } from "../HomeHeader";
import { GetStarted } from "../profiles/GetStarted";
import { QuickCalculation } from "../quick/QuickCalculation";
import { type Picking, PicksSheet } from "./PicksSheet";
import { ResultsPage } from "./ResultsPage";
import { RunBar } from "./RunBar";
import { Setup } from "./Setup";
import { useRefresh } from "./useRefresh";

export function SimulateView(): ReactNode {
  const missing = useAppSelector(selectLackingKind);
  const [picking, setPicking] = useState<Picking | null>(null);
  useRefresh();
  return (
    <Screen
      inTab
      header={<HomeHeader title="Simulate">{!missing && <QuickCalculation inHeader />}</HomeHeader>}
      footer={!missing && <RunBar />}
    >
      {missing ? (
        <Page>
          <Setup onPick={setPicking} />
          <GetStarted kind={missing} />
        </Page>
      ) : (
        <ResultsPage onAdjust={(id) => setPicking({ kind: "attacker", id })}>
          <Setup onPick={setPicking} />
        </ResultsPage>
      )}
      <PicksSheet kind="attacker" picking={picking} onChange={setPicking} />
      <PicksSheet kind="defender" picking={picking} onChange={setPicking} />
    </Screen>
  );
}
