import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { swap } from "../../analysis/game/moves/picks";
import { wordsFor } from "../../analysis/game/pickWording";
import { ROLE_NAMES } from "../../analysis/game/sides";
import { canSwap } from "../../analysis/game/table";
import { IconButton } from "../../components/Button";
import { Group } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { SPACE, layout, useTheme } from "../../components/theme";
import type { Kind } from "../../models/profile";
import { play } from "../../state/game";
import { selectTable } from "../../state/game/selectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { SideWord } from "./pickers/SideWord";

interface PicksProps {
  onPick: (kind: Kind) => void;
  onCasualties: (kind: Kind) => void;
}

interface PickRowProps extends PicksProps {
  kind: Kind;
  /** One more control, before the casualties. */
  children: ReactNode;
}

function PickRow({ kind, onPick, onCasualties, children }: PickRowProps): ReactNode {
  const borderColor = useTheme().line;
  const { name, side, subtitle, figure, what } = useAppSelector(
    (state) => wordsFor(selectTable(state), kind),
    shallowEqual,
  );
  const role = kind === "attacker" ? "Attacker" : "Target";
  return (
    <ListRow
      leading={name ? undefined : kind === "attacker" ? "Swords" : "Shield"}
      title={name ?? `Pick ${kind === "attacker" ? "an" : "a"} ${ROLE_NAMES[kind]}`}
      titleLines={2}
      subtitle={
        subtitle && (
          <>
            <SideWord side={side} />
            {subtitle}
          </>
        )
      }
      subtitleLines={1}
      spokenLabel={name ? `${role}: ${name}` : undefined}
      trailing={name || children ? undefined : "ChevronRight"}
      onPress={() => onPick(kind)}
      actions={
        <>
          {children}
          {name && (
            <Touch
              aria-label={`${role} casualties: ${figure}, ${what}`}
              onPress={() => onCasualties(kind)}
              style={[layout.centred, styles.strength, { borderColor }]}
            >
              <Text size="large" bold tone="accentText">
                {figure}
              </Text>
              <Text size="caption" tone="muted">
                {what}
              </Text>
            </Touch>
          )}
        </>
      }
    />
  );
}

export function Picks({
  onFocusFire,
  ...rest
}: PicksProps & { onFocusFire: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const hasCard = useAppSelector((state) => selectTable(state).fight !== null);
  const swaps = useAppSelector((state) => canSwap(selectTable(state)));
  return (
    <Group>
      <PickRow {...rest} kind="attacker">
        {hasCard && <IconButton icon="Plus" label="Add attackers" onPress={onFocusFire} />}
      </PickRow>
      <PickRow {...rest} kind="defender">
        {swaps && (
          <IconButton icon="ArrowUpDown" label="Swap" onPress={() => dispatch(play(swap))} />
        )}
      </PickRow>
    </Group>
  );
}

const styles = StyleSheet.create({
  strength: {
    minWidth: 64,
    paddingHorizontal: SPACE.sm,
    borderLeftWidth: StyleSheet.hairlineWidth,
  },
});
