import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Group, Section } from "../../components/Group";
import { GroupedList } from "../../components/GroupedList";
import { StatRow } from "../../components/Rows";
import { Segmented, optionsOf } from "../../components/Segmented";
import { Text } from "../../components/Text";
import { SPACE, layout } from "../../components/theme";
import type { PickedImport } from "../../state/data";
import type { OnDuplicate } from "../../transfer/merge";
import type { Invalid } from "../../transfer/read";
import { formatCount } from "../../utils/format";

const CHOICES = optionsOf<OnDuplicate>({ skip: "Skip", replace: "Replace" });
const MOST_RENAMES_SHOWN = 10;

interface ImportPreviewProps {
  file: PickedImport;
  matches: { fresh: number; stored: number };
  onDuplicate: OnDuplicate;
  onChoose: (choice: OnDuplicate) => void;
}

function renderInvalid({ name, place, reason }: Invalid): ReactNode {
  return (
    <View accessible style={layout.padded}>
      <Text bold>
        {name} <Text tone="muted">({place})</Text>
      </Text>
      <Text tone="dangerText">{reason}</Text>
    </View>
  );
}

export function ImportPreview({
  file,
  matches,
  onDuplicate,
  onChoose,
}: ImportPreviewProps): ReactNode {
  const { renamed, invalid } = file;
  const unlisted = renamed.length - MOST_RENAMES_SHOWN;
  const header = (
    <View style={[layout.sections, styles.header]}>
      <Section title={file.fileName}>
        <Group>
          <StatRow label="New" value={formatCount(matches.fresh)} />
          <StatRow label="Duplicates" value={formatCount(matches.stored + file.repeats)} />
          <StatRow label="Invalid" value={formatCount(invalid.length)} />
        </Group>
      </Section>
      {matches.stored > 0 && (
        <Section
          title="Profiles you already have"
          note="A duplicate has the name and kind of one of yours."
        >
          <Segmented label="Duplicates" options={CHOICES} value={onDuplicate} onChange={onChoose} />
        </Section>
      )}
      {renamed.length > 0 && (
        <Section title="Same name, different stats">
          <Text tone="muted">
            {`Kept as ${renamed.slice(0, MOST_RENAMES_SHOWN).join(", ")}`}
            {unlisted > 0 && ` and ${formatCount(unlisted)} more`}
          </Text>
        </Section>
      )}
      {invalid.length > 0 && <Section title="These will be skipped" />}
    </View>
  );
  return <GroupedList items={invalid} renderRow={renderInvalid} header={header} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } });
