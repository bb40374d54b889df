import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { toggleOf } from "../../../analysis/game/chips/rules";
import { MAIN_CHIPS, keyOf, modifiersThatAreOn } from "../../../analysis/game/chips/toggles";
import type { LiveTable } from "../../../analysis/game/table";
import { labelOf } from "../../../analysis/modifierWording";
import { Chip, ChipStrip } from "../../../components/Chip";
import { SPACE, layout } from "../../../components/theme";
import { selectLiveTable } from "../../../state/game/selectors";
import { selectRuleset } from "../../../state/selectors";
import { selectHasMelee } from "../../../state/simulationSelectors";
import { useAppSelector } from "../../../state/store";
import { useIsCramped } from "../useIsCramped";
import { PhaseSwitch } from "./PhaseSwitch";
import { ToggleChip } from "./ToggleChip";
import { useRow } from "./useRow";

/** Three lines of three, less More. The phase switch takes two. */
const PLACES = 8;

interface FrameProps {
  onMore: () => void;
  /** How many modifiers are on that have no chip here. */
  hidden?: number;
  busy?: boolean;
  /** A single line returns to its start when this changes. */
  scrollKey?: string;
  children: ReactNode;
}

function Frame({ onMore, hidden = 0, busy, scrollKey, children }: FrameProps): ReactNode {
  const cramped = useIsCramped();
  return (
    <View testID="toggle-row" aria-busy={busy} style={cramped ? layout.columns : styles.grid}>
      {cramped ? (
        <View style={layout.fill}>
          <ChipStrip key={scrollKey}>{children}</ChipStrip>
        </View>
      ) : (
        children
      )}
      <Chip
        icon="SlidersHorizontal"
        label="More"
        spokenLabel="More modifiers"
        detail={hidden > 0 ? `${hidden} on` : undefined}
        onPress={onMore}
        style={!cramped && styles.third}
      />
    </View>
  );
}

function LiveRow({ table, onMore }: { table: LiveTable; onMore: () => void }): ReactNode {
  const cramped = useIsCramped();
  const withPhase = useAppSelector(selectHasMelee) && !cramped;
  const places = withPhase ? PLACES - 2 : PLACES;
  const row = useRow(table, places);
  const chips = row.chips.slice(0, places);
  const shown = chips.map(keyOf);
  const hidden = modifiersThatAreOn(table).filter((chip) => !shown.includes(keyOf(chip)));
  const chipStyle = [cramped ? styles.inStrip : styles.third, row.choosing && styles.deaf];
  return (
    <Frame onMore={onMore} hidden={hidden.length} busy={row.busy} scrollKey={shown.join()}>
      {withPhase && (
        <View style={styles.phase}>
          <PhaseSwitch />
        </View>
      )}
      {chips.map((chip, at) => {
        const toggle = toggleOf(table, chip);
        return (
          toggle && (
            <ToggleChip
              key={shown[at]}
              chip={chip}
              label={toggle.label}
              on={toggle.on}
              worth={row.worths[shown[at]]}
              fitted={!cramped}
              style={chipStyle}
            />
          )
        );
      })}
    </Frame>
  );
}

interface ToggleRowProps {
  onMore: () => void;
  /** A modifier needs a pair to belong to. */
  onNeedPair: () => void;
}

export function ToggleRow({ onMore, onNeedPair }: ToggleRowProps): ReactNode {
  const table = useAppSelector(selectLiveTable);
  const ruleset = useAppSelector(selectRuleset);
  const cramped = useIsCramped();
  if (table) return <LiveRow table={table} onMore={onMore} />;
  return (
    <Frame onMore={onMore}>
      {MAIN_CHIPS.map(({ modifier }) => (
        <Chip
          key={modifier.id}
          label={labelOf(modifier, ruleset)}
          on={false}
          fitted={!cramped}
          onPress={onNeedPair}
          style={!cramped && styles.third}
        />
      ))}
    </Frame>
  );
}

// Fixed sizes, so that no chip moves as the figures change.
const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.xs },
  third: {
    width: "32.4%",
    minHeight: 48,
    paddingLeft: 10,
    paddingRight: SPACE.xs,
    paddingVertical: 0,
  },
  phase: { width: "66%" },
  deaf: { pointerEvents: "none" },
  inStrip: { minWidth: 120 },
});
