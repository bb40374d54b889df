import type { ReactNode } from "react";
import { WHOSE } from "../../../analysis/game/sides";
import { Text } from "../../../components/Text";
import type { Side } from "../../../models/game";

/** "Your" or "Their" in the side's colour, to lead a line of text. */
export function SideWord({ side }: { side: Side | null }): ReactNode {
  return side && <Text bold tone={side}>{`${WHOSE[side]} `}</Text>;
}
