// One line of the More sheet. Each works out its own worth, so that only those in view cost anything.
import { type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { type Line, stepOf, stepTo } from "../../../analysis/game/chips/lines";
import { ruleBehind, toggleOf } from "../../../analysis/game/chips/rules";
import {
  type GameChip,
  type ModifierChip,
  keyOf,
  labelled,
} from "../../../analysis/game/chips/toggles";
import { worthOf } from "../../../analysis/game/chips/worth";
import type { LiveTable } from "../../../analysis/game/table";
import { asStep } from "../../../analysis/modifierWording";
import { describeRule } from "../../../analysis/ruleSwitches";
import { StepperRow } from "../../../components/Stepper";
import { Text } from "../../../components/Text";
import { SPACE, TOUCH_SIZE, layout, themed } from "../../../components/theme";
import { play } from "../../../state/game";
import { useAppDispatch } from "../../../state/store";
import { useSteady } from "../../../state/useLater";
import { ToggleChip } from "./ToggleChip";

function useWorth(table: LiveTable, chip: GameChip): { value?: string; fresh: boolean } {
  return useSteady(useCallback(() => worthOf(table, chip), [table, chip]));
}

function SheetChip({ table, chip }: { table: LiveTable; chip: GameChip }): ReactNode {
  const toggle = toggleOf(table, chip);
  const rule = ruleBehind(table, chip);
  const { value, fresh } = useWorth(table, chip);
  return (
    <View aria-busy={!fresh} style={layout.fill}>
      {toggle && (
        <ToggleChip
          chip={chip}
          label={toggle.label}
          on={toggle.on}
          worth={value}
          note={rule && describeRule(rule)}
          style={styles.chip}
        />
      )}
    </View>
  );
}

/** While it is off, it gives the worth of its first step. */
function Run({ table, run }: { table: LiveTable; run: ModifierChip[] }): ReactNode {
  const dispatch = useAppDispatch();
  const colours = useColours();
  const step = stepOf(table, run);
  const chip = run[Math.max(step - 1, 0)];
  const { name: bare, value } = asStep(chip.modifier);
  const name = labelled(bare, chip.owner !== chip.modifier.owner && chip.owner);
  const { value: worth = "…", fresh } = useWorth(table, chip);
  return (
    <View aria-busy={!fresh} style={[styles.run, step > 0 ? colours.on : colours.off]}>
      <StepperRow
        label={name}
        value={step}
        range={{ min: 0, max: run.length }}
        format={(at) => (at > 0 ? asStep(run[at - 1].modifier).value : "Off")}
        onChange={(to) => dispatch(play(stepTo(table, run, to)))}
      >
        <View style={[layout.fill, styles.name]}>
          <Text>{name}</Text>
          <Text size="caption" tone="muted">
            {step > 0 ? worth : `${value}: ${worth}`}
          </Text>
        </View>
      </StepperRow>
    </View>
  );
}

interface SheetLineProps {
  table: LiveTable;
  line: Line;
  perLine: number;
}

export function SheetLine({ table, line, perLine }: SheetLineProps): ReactNode {
  return (
    <View style={[layout.stack, styles.line]}>
      {line.title !== "" && (
        <Text role="heading" aria-level={2} size="large" bold style={styles.title}>
          {line.title}
        </Text>
      )}
      {"run" in line ? (
        <Run key={keyOf(line.run[0])} table={table} run={line.run} />
      ) : (
        <View style={layout.columns}>
          {line.chips.map((chip) => (
            <SheetChip key={keyOf(chip)} table={table} chip={chip} />
          ))}
          {line.chips.length < perLine && "modifier" in line.chips[0] && (
            <View style={layout.fill} />
          )}
        </View>
      )}
    </View>
  );
}

const useColours = themed((theme) => ({
  on: { backgroundColor: theme.accentWash, borderColor: theme.accent },
  off: { backgroundColor: theme.surface, borderColor: theme.surface },
}));

const styles = StyleSheet.create({
  line: { paddingBottom: SPACE.sm },
  title: { paddingTop: SPACE.sm },
  chip: { flexGrow: 1 },
  run: { borderWidth: 1, borderRadius: TOUCH_SIZE / 2 },
  name: { paddingLeft: SPACE.md, paddingVertical: SPACE.xs },
});
