import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { armiesWith } from "../../analysis/armyLists";
import { Chip, ChipStrip } from "../../components/Chip";
import type { Kind } from "../../models/profile";
import { STANDARD_TARGETS } from "../../models/standardTargets";
import { removePicks } from "../../state/simulationPicks";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { usePicked } from "./usePicked";

// Any further army can be found by its name in the chooser.
const MOST_CHIPS = 60;
const STANDARD = { name: "Standard targets", spoken: "Standard targets", units: STANDARD_TARGETS };

/** One tap chooses a whole army, with its leaders attached, and another takes it out. */
export function ArmyChips({ kind }: { kind: Kind }): ReactNode {
  const dispatch = useAppDispatch();
  const library = useAppSelector((state) => state.library);
  const { picksAmong, missingAmong, add } = usePicked(kind);
  const armies = armiesWith(library, kind)
    .slice(0, MOST_CHIPS)
    .map((army) => ({ ...army, spoken: `${army.name} as ${kind}s` }));
  const chips = kind === "defender" ? [...armies, STANDARD] : armies;
  if (chips.length === 0) return null;
  return (
    <ChipStrip>
      {chips.map(({ name, units, spoken }) => {
        const missing = missingAmong<{ id: string }>(units);
        const on = missing.length === 0;
        return (
          <Chip
            key={spoken}
            label={name}
            spokenLabel={spoken}
            on={on}
            style={styles.chip}
            onPress={() =>
              on ? dispatch(removePicks(kind, picksAmong(units))) : add(missing, true)
            }
          />
        );
      })}
    </ChipStrip>
  );
}

// A long name wraps, so that the next army still shows.
const styles = StyleSheet.create({ chip: { maxWidth: 220 } });
