import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Group, Section } from "../../components/Group";
import { GroupedList } from "../../components/GroupedList";
import { Warning } from "../../components/Message";
import { Page } from "../../components/Page";
import { StatRow } from "../../components/Rows";
import { Segmented, optionsOf } from "../../components/Segmented";
import { Text } from "../../components/Text";
import { SPACE, layout } from "../../components/theme";
import { type Profile, kindOf } from "../../models/profile";
import type { PickedImport } from "../../state/data";
import type { FiledRule } from "../../transfer/armyRules";
import type { Matches, OnDuplicate } from "../../transfer/merge";
import type { Invalid } from "../../transfer/read";
import { counted, formatCount } from "../../utils/format";
import { InvalidRow } from "./InvalidRow";
import { NameList } from "./NameList";

const CHOICES = optionsOf<OnDuplicate>({ skip: "Skip", replace: "Replace" });

interface ImportPreviewProps {
  file: PickedImport;
  matches: Matches;
  onDuplicate: OnDuplicate;
  onChoose: (choice: OnDuplicate) => void;
  /** The previews of its rosters. */
  children: ReactNode;
}

export function holdsProfiles({ attackers, defenders, armyRules }: PickedImport): boolean {
  return attackers.length + defenders.length + armyRules.length > 0;
}

function renderStored(item: Profile | FiledRule): ReactNode {
  const details = ["bearer" in item ? "army rule" : kindOf(item), item.army]
    .filter(Boolean)
    .join(", ");
  return (
    <>
      {item.name} <Text tone="muted">({details})</Text>
    </>
  );
}

function renderInvalid(invalid: Invalid): ReactNode {
  return <InvalidRow {...invalid} />;
}

export function ImportPreview({
  file,
  matches,
  onDuplicate,
  onChoose,
  children,
}: ImportPreviewProps): ReactNode {
  const { renamed, invalid, skipped } = file;
  const passedOver = skipped.length > 0 ? [...invalid, ...skipped] : invalid;
  const duplicates = [...matches.stored, ...matches.rules];
  const hasRosters = file.rosters.length > 0;
  const hasAny = hasRosters || holdsProfiles(file);
  if (hasRosters && !holdsProfiles(file) && passedOver.length === 0) return <Page>{children}</Page>;
  const header = (
    <View style={[layout.sections, styles.header]}>
      {children}
      {(!hasRosters || holdsProfiles(file)) && (
        <Section title={hasRosters ? "Other profiles" : file.fileName}>
          <Group>
            <StatRow label="New" value={formatCount(matches.fresh)} />
            <StatRow label="Duplicates" value={formatCount(duplicates.length + file.repeats)} />
            <StatRow label="Invalid" value={formatCount(invalid.length)} />
          </Group>
          {file.armyRules.length > 0 && (
            <Text tone="muted">This includes {counted(file.armyRules.length, "army rule")}.</Text>
          )}
        </Section>
      )}
      {!hasAny && (
        <Warning
          text={
            invalid.length > 0
              ? "Nothing here can be imported. Correct the file, and choose it again."
              : "This file holds no profiles."
          }
        />
      )}
      {duplicates.length > 0 && (
        <Section
          title={matches.rules.length > 0 ? "What you already have" : "Profiles you already have"}
        >
          <Segmented label="Duplicates" options={CHOICES} value={onDuplicate} onChange={onChoose} />
          <NameList
            lead={onDuplicate === "skip" ? "Replace would overwrite:" : "Replace will overwrite:"}
            items={duplicates}
            renderName={renderStored}
          />
        </Section>
      )}
      {renamed.length > 0 && (
        <Section title="Same name, different stats">
          <NameList lead="Kept as:" items={renamed} renderName={String} />
        </Section>
      )}
      {passedOver.length > 0 && (
        <Section title={hasAny ? "These will be skipped" : "What to correct"} />
      )}
    </View>
  );
  return <GroupedList items={passedOver} renderRow={renderInvalid} header={header} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } });
