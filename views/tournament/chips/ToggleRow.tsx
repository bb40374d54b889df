import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { onElsewhere } from "../../../analysis/game/chips/row";
import { toggleOf } from "../../../analysis/game/chips/rules";
import { MAIN_CHIPS, keyOf } from "../../../analysis/game/chips/toggles";
import type { LiveTable } from "../../../analysis/game/table";
import { labelOf } from "../../../analysis/modifierWording";
import { Chip, ChipStrip } from "../../../components/Chip";
import { BAR_TEXT_SCALE } from "../../../components/Text";
import { SPACE, layout } from "../../../components/theme";
import { selectLiveTable } from "../../../state/game/selectors";
import { selectRuleset } from "../../../state/selectors";
import { useAppSelector } from "../../../state/store";
import { ToggleChip } from "./ToggleChip";
import { useRow } from "./useRow";

/** Two lines of three with More last, two lines of two beside More, or for large text one that scrolls. */
type Shape = "wide" | "narrow" | "strip";

const PLACES: Record<Shape, number> = { wide: 5, narrow: 4, strip: 5 };

function useShape(): Shape {
  const { width, fontScale } = useWindowDimensions();
  if (fontScale > BAR_TEXT_SCALE) return "strip";
  return width / fontScale < 360 ? "narrow" : "wide";
}

interface FrameProps {
  onMore: () => void;
  /** How many are on that have no chip here. */
  hidden?: number;
  busy?: boolean;
  children: ReactNode;
}

function Frame({ onMore, hidden = 0, busy, children }: FrameProps): ReactNode {
  const shape = useShape();
  return (
    <View
      testID="toggle-row"
      aria-busy={busy}
      style={shape === "wide" ? styles.grid : styles.beside}
    >
      {shape === "wide" ? (
        children
      ) : (
        <View style={[layout.fill, shape === "narrow" && styles.grid]}>
          {shape === "strip" ? <ChipStrip>{children}</ChipStrip> : children}
        </View>
      )}
      <Chip
        icon="SlidersHorizontal"
        label="More"
        spokenLabel="More modifiers"
        detail={hidden > 0 ? `${hidden} on` : undefined}
        small={shape === "narrow"}
        onPress={onMore}
        style={shape === "wide" ? styles.wide : shape === "narrow" && styles.upright}
      />
    </View>
  );
}

function LiveRow({ table, onMore }: { table: LiveTable; onMore: () => void }): ReactNode {
  const shape = useShape();
  const { chips, worths, busy } = useRow(table, PLACES[shape]);
  return (
    <Frame onMore={onMore} hidden={onElsewhere(table, chips).length} busy={busy}>
      {chips.map((chip) => {
        const toggle = toggleOf(table, chip);
        return (
          toggle && (
            <ToggleChip
              key={keyOf(chip)}
              chip={chip}
              label={toggle.label}
              on={toggle.on}
              worth={worths[keyOf(chip)]}
              fitted={shape !== "strip"}
              style={styles[shape]}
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
  const shape = useShape();
  if (table) return <LiveRow table={table} onMore={onMore} />;
  return (
    <Frame onMore={onMore}>
      {MAIN_CHIPS.map(({ modifier }) => (
        <Chip
          key={modifier.id}
          label={labelOf(modifier, ruleset)}
          on={false}
          fitted={shape !== "strip"}
          onPress={onNeedPair}
          style={styles[shape]}
        />
      ))}
    </Frame>
  );
}

// Fixed sizes, so that no chip moves as the figures change.
const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  beside: { flexDirection: "row", gap: SPACE.xs },
  wide: { width: "32.4%", paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: 0 },
  narrow: { width: "49%", paddingLeft: SPACE.md, paddingRight: SPACE.xs, paddingVertical: 0 },
  strip: { minWidth: 120 },
  upright: { flexDirection: "column", justifyContent: "center" },
});
