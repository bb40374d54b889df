import type { ReactNode } from "react";
import { View } from "react-native";
import { FigureRow } from "../../components/Figure";
import { layout } from "../../components/theme";
import type { Table } from "../../analysis/game/table";
import { MISSING, formatMean, formatWipe } from "../../utils/format";
import { useOutcome } from "../../analysis/game/outcome";

/** The card's figures, for sheets that cover the card. */
export function LiveFigures({ table: { fight } }: { table: Table }): ReactNode {
  const solution = useOutcome(fight?.attack)?.solution;
  const pending = fight ? "…" : MISSING;
  return (
    <View style={layout.gutter}>
      <FigureRow
        figures={[
          [
            solution?.exact === false ? "To wipe, estimated" : "To wipe",
            solution ? formatWipe(solution) : pending,
          ],
          ["Slain", solution ? formatMean(solution.meanSlain) : pending],
          ["Wounds", solution ? formatMean(solution.meanDamage) : pending],
        ]}
      />
    </View>
  );
}
