import type { ReactNode } from "react";
import { Page, Screen } from "../../components/Page";
import { selectMissingKind } from "../../state/selectors";
import { useAppSelector } from "../../state/store";
import { HomeHeader } from "../HomeHeader";
import { GetStarted } from "../profiles/GetStarted";
import { ResultsPage } from "./ResultsPage";
import { RunBar } from "./RunBar";
import { Setup } from "./Setup";

export function SimulateView(): ReactNode {
  const missing = useAppSelector(selectMissingKind);
  return (
    <Screen inTab header={<HomeHeader title="Simulate" />} footer={!missing && <RunBar />}>
      {missing ? (
        <Page>
          <Setup />
          <GetStarted kind={missing} />
        </Page>
      ) : (
        <ResultsPage>
          <Setup />
        </ResultsPage>
      )}
    </Screen>
  );
}
