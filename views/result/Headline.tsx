import type { ReactNode } from "react";
import { View } from "react-native";
import type { Card } from "../../analysis/game/card";
import { headline, otherFigures } from "../../analysis/game/cardWording";
import { Text } from "../../components/Text";

interface HeadlineProps {
  card?: Card;
  /** Of the means under the big figure. */
  size: "caption" | "body";
  pending?: string;
}

export function Headline({ card, size, pending = "…" }: HeadlineProps): ReactNode {
  const [before, figure, after] = card
    ? headline(card.scale, card.solution, card.left)
    : ["", pending, ""];
  return (
    <View>
      <Text size="title" bold testID="big-figure">
        {before}
        <Text size="figure" bold tone="accentText">
          {figure}
        </Text>
        {after}
      </Text>
      <Text size={size} tone="muted">
        {card ? otherFigures(card.scale, card.solution, card.left) : " "}
      </Text>
    </View>
  );
}
