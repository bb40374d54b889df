import { type ReactNode, useState } from "react";
import { Button } from "../components/Button";
import { ConfirmDialog } from "../components/ConfirmDialog";
import { Section } from "../components/Group";
import { Page, Screen } from "../components/Page";
import { RANGES } from "../models/limits";
import { deleteAllData, exportProfiles } from "../state/data";
import { settingsChanged } from "../state/events";
import { selectIsEmpty } from "../state/selectors";
import { useAppDispatch, useAppSelector } from "../state/store";
import { HomeHeader } from "./HomeHeader";
import { RulesetChoice } from "./RulesetChoice";
import { WholeNumberField } from "./WholeNumberField";
import { AddSamplesButton } from "./profiles/GetStarted";

export function SettingsView(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const isEmpty = useAppSelector(selectIsEmpty);
  const [confirming, setConfirming] = useState(false);
  return (
    <Screen inTab header={<HomeHeader title="Settings" />}>
      <Page>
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
        <RulesetChoice
          title="Default rule set"
          value={settings.ruleset}
          onChange={(ruleset) => dispatch(settingsChanged({ ruleset }))}
        />
        <Section
          title="Your data"
          note="The app has no account, collects nothing and never uses the network. Export to keep a backup."
        >
          <Button
            icon="Share"
            label="Export all profiles"
            disabled={isEmpty}
            onPress={() => dispatch(exportProfiles())}
          />
          <AddSamplesButton />
          <Button
            kind="danger"
            icon="Trash"
            label="Delete all data"
            onPress={() => setConfirming(true)}
          />
        </Section>
      </Page>
      {confirming && (
        <ConfirmDialog
          title="Delete all data?"
          message="Every profile, setting and the current game will be deleted. This can’t be undone."
          confirmLabel="Delete everything"
          onConfirm={() => dispatch(deleteAllData())}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
