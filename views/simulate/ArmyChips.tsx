import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { armiesWith } from "../../analysis/armyLists";
import { Chip, ChipStrip } from "../../components/Chip";
import type { Kind } from "../../models/profile";
import { removePicks } from "../../state/simulationPicks";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { usePicked } from "./usePicked";

// Any further army can be found by its name in the chooser.
const MOST_CHIPS = 60;

/** One tap chooses a whole army, with its leaders attached, and another takes it out. */
export function ArmyChips({ kind }: { kind: Kind }): ReactNode {
  const dispatch = useAppDispatch();
  const library = useAppSelector((state) => state.library);
  const { picksAmong, missingAmong, add } = usePicked(kind);
  const armies = armiesWith(library, kind).slice(0, MOST_CHIPS);
  if (armies.length === 0) return null;
  return (
    <ChipStrip>
      {armies.map(({ name, units }) => {
        const missing = missingAmong(units);
        const on = missing.length === 0;
        return (
          <Chip
            key={name}
            label={name}
            spokenLabel={`${name} as ${kind}s`}
            on={on}
            style={styles.chip}
            onPress={() => (on ? dispatch(removePicks(kind, picksAmong(units))) : add(missing))}
          />
        );
      })}
    </ChipStrip>
  );
}

// A long name wraps, so that the next army still shows.
const styles = StyleSheet.create({ chip: { maxWidth: 220 } });
