import type { ReactNode } from "react";
import { View } from "react-native";
import type { Table } from "../../analysis/game/table";
import { FigureRow } from "../../components/Figure";
import { layout } from "../../components/theme";
import { MISSING, formatMean, formatWipe } from "../../utils/format";
import { useCard } from "./useCard";

/** The card's figures, for sheets that cover the card. */
export function LiveFigures({ table: { fight } }: { table: Table }): ReactNode {
  const solution = useCard(fight?.attack)?.solution;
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
