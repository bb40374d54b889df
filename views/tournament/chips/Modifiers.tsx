import { type ReactNode, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { type Line, linesOf } from "../../../analysis/game/chips/lines";
import { modifierSections } from "../../../analysis/game/chips/sections";
import type { Role } from "../../../analysis/game/chips/toggles";
import type { LiveTable } from "../../../analysis/game/table";
import { Chip } from "../../../components/Chip";
import { GroupedList } from "../../../components/GroupedList";
import { Page } from "../../../components/Page";
import { Segmented } from "../../../components/Segmented";
import { Text } from "../../../components/Text";
import { SearchField } from "../../../components/TextField";
import { SPACE, layout } from "../../../components/theme";
import { selectLiveTable } from "../../../state/game/selectors";
import { useAppSelector } from "../../../state/store";
import { RulesetChoice } from "../../RulesetChoice";
import { LiveFigures } from "../LiveFigures";
import { SheetLine } from "./SheetLine";

const RULES_LINE: Line = { title: "", chips: [] };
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

  const renderLine = (line: Line): ReactNode =>
    line === RULES_LINE ? (
      <View style={styles.rules}>
        <RulesetChoice />
      </View>
    ) : (
      <SheetLine table={table} line={line} perLine={perLine} />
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
          <Chip label="Whole army" on={wholeSide} onPress={() => setWholeSide(!wholeSide)} />
        </View>
        {wholeSide && (
          <Text size="caption" tone="accentText">
            What you switch now counts for every unit of that army, and stays after Next turn.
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

const styles = StyleSheet.create({ rules: { paddingTop: SPACE.sm } });
