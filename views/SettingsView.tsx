import type { ReactNode } from "react";
import { Section } from "../components/Group";
import { Page, Screen } from "../components/Page";
import { RANGES } from "../models/limits";
import { hasLoadedProfiles } from "../state/data";
import { settingsChanged } from "../state/events";
import { useAppDispatch, useAppSelector } from "../state/store";
import { HomeHeader } from "./HomeHeader";
import { RulesetChoice } from "./RulesetChoice";
import { WholeNumberField } from "./WholeNumberField";
import { DeleteAllButton, ExportButton } from "./data/DataButtons";
import { SetAsideSection } from "./data/SetAsideSection";
import { AddSamplesButton } from "./profiles/GetStarted";

export function SettingsView(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const hasProfiles = useAppSelector(hasLoadedProfiles);
  return (
    <Screen inTab header={<HomeHeader title="Settings" />}>
      <Page>
        <SetAsideSection />
        <Section
          title="Simulation"
          note="From 1,000 to 50,000. More iterations give steadier figures."
        >
          <WholeNumberField
            label="Default iterations"
            value={settings.defaultIterations}
            range={RANGES.iterations}
            onChange={(defaultIterations) => dispatch(settingsChanged({ defaultIterations }))}
          />
        </Section>
        <RulesetChoice />
        <Section
          title="Your data"
          note="The app has no account, collects nothing and never uses the network. Export to keep a backup."
        >
          <ExportButton label="Export all profiles" disabled={!hasProfiles} />
          <AddSamplesButton />
          <DeleteAllButton />
        </Section>
      </Page>
    </Screen>
  );
}
