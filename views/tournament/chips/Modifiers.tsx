import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { toggleOf } from "../../../analysis/game/chips/rules";
import { type ChipSection, modifierSections } from "../../../analysis/game/chips/sections";
import { type GameChip, type Role, keyOf } from "../../../analysis/game/chips/toggles";
import { worthOf } from "../../../analysis/game/chips/worth";
import type { LiveTable } from "../../../analysis/game/table";
import { Chip } from "../../../components/Chip";
import { Section } from "../../../components/Group";
import { GroupedList } from "../../../components/GroupedList";
import { Page } from "../../../components/Page";
import { Segmented } from "../../../components/Segmented";
import { Text } from "../../../components/Text";
import { SearchField } from "../../../components/TextField";
import { SPACE, layout } from "../../../components/theme";
import { selectLiveTable } from "../../../state/game/selectors";
import { useAppSelector } from "../../../state/store";
import { useSteady } from "../../../state/useLater";
import { RulesetChoice } from "../../RulesetChoice";
import { LiveFigures } from "../LiveFigures";
import { PhaseSwitch } from "./PhaseSwitch";
import { ToggleChip } from "./ToggleChip";

/** Works out its own worth, so that only the chips in view cost anything. */
function SheetChip({ table, chip }: { table: LiveTable; chip: GameChip }): ReactNode {
  const toggle = toggleOf(table, chip);
  const { value, fresh } = useSteady(useCallback(() => worthOf(table, chip), [table, chip]));
  return (
    <View aria-busy={!fresh} style={layout.fill}>
      {toggle && (
        <ToggleChip
          chip={chip}
          label={toggle.label}
          on={toggle.on}
          worth={value}
          style={styles.chip}
        />
      )}
    </View>
  );
}

/** A section cut into lines of chips, of which the first has the title. */
function linesOf({ title, chips }: ChipSection, perLine: number): ChipSection[] {
  return Array.from({ length: Math.ceil(chips.length / perLine) }, (_, line) => ({
    title: line === 0 ? title : "",
    chips: chips.slice(line * perLine, (line + 1) * perLine),
  }));
}

const RULES_LINE: ChipSection = { title: "", chips: [] };
const standsAlone = (): boolean => true;

function LiveModifiers({ table }: { table: LiveTable }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const [role, setRole] = useState<Role>("attacker");
  const [wholeSide, setWholeSide] = useState(false);
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const perLine = width / fontScale < 300 ? 1 : 2;
  const lines = modifierSections(table, role, wholeSide, query).flatMap((section) =>
    linesOf(section, perLine),
  );

  const renderLine = (line: ChipSection): ReactNode =>
    line === RULES_LINE ? (
      <View style={[layout.sections, styles.title]}>
        <Section title="Phase">
          <PhaseSwitch />
        </Section>
        <RulesetChoice />
      </View>
    ) : (
      <View style={[layout.stack, styles.line]}>
        {line.title !== "" && (
          <Text role="heading" aria-level={2} size="large" bold style={styles.title}>
            {line.title}
          </Text>
        )}
        <View style={layout.columns}>
          {line.chips.map((chip) => (
            <SheetChip key={keyOf(chip)} table={table} chip={chip} />
          ))}
          {line.chips.length < perLine && <View style={layout.fill} />}
        </View>
      </View>
    );

  return (
    <>
      <LiveFigures table={table} />
      <View style={[layout.gutter, layout.stack]}>
        <Segmented<Role>
          label="Modifiers of"
          options={[
            ["attacker", "Attacker"],
            ["target", "Target"],
          ]}
          value={role}
          onChange={setRole}
        />
        <View style={layout.row}>
          <SearchField
            label="Search modifiers"
            placeholder="Search"
            value={typed}
            onChangeText={setTyped}
          />
          <Chip label="Whole side" on={wholeSide} onPress={() => setWholeSide(!wholeSide)} />
        </View>
        {wholeSide && (
          <Text size="caption" tone="accentText">
            These are for every unit of that side, and stay through Next turn.
          </Text>
        )}
      </View>
      <GroupedList
        items={query ? lines : [...lines, RULES_LINE]}
        isHeading={standsAlone}
        renderRow={renderLine}
        scrollKey={`${role} ${query}`}
        emptyText="No modifier matches."
      />
    </>
  );
}

/** A sheet's content: every modifier and ability, with what it is worth. */
export function Modifiers(): ReactNode {
  const table = useAppSelector(selectLiveTable);
  if (table) return <LiveModifiers table={table} />;
  return (
    <Page>
      <Text tone="muted">Pick an attacker and a target to set their modifiers.</Text>
      <RulesetChoice />
    </Page>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: SPACE.sm },
  title: { paddingTop: SPACE.sm },
  chip: { flexGrow: 1 },
});
