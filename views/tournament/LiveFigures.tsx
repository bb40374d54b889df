import type { ReactNode } from "react";
import { View } from "react-native";
import { FigureRow } from "../../components/Figure";
import { layout } from "../../components/theme";
import type { Duel } from "../../models/game";
import { selectDuel } from "../../state/gameSelectors";
import { useAppSelector } from "../../state/store";
import { useSolution } from "../../state/useSolution";
import { formatMean, formatWipe } from "../../utils/format";

function Figures({ duel }: { duel: Duel }): ReactNode {
  const solution = useSolution(duel);
  return (
    <View style={layout.gutter}>
      <FigureRow
        figures={[
          [
            solution?.exact === false ? "To wipe, estimated" : "To wipe",
            solution ? formatWipe(solution) : "…",
          ],
          ["Slain", solution ? formatMean(solution.meanSlain) : "…"],
          ["Wounds", solution ? formatMean(solution.meanDamage) : "…"],
        ]}
      />
    </View>
  );
}

/** The card's figures, for sheets that cover the card. */
export function LiveFigures(): ReactNode {
  const duel = useAppSelector(selectDuel);
  return duel && <Figures duel={duel} />;
}
