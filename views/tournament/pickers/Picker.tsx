import type { ReactNode } from "react";
import { View } from "react-native";
import { describeRunning } from "../../../analysis/game/cardWording";
import type { Move } from "../../../analysis/game/moves";
import { focusFire, pick } from "../../../analysis/game/moves/picks";
import { ROLE_NAMES } from "../../../analysis/game/sides";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { layout } from "../../../components/theme";
import { MOST_ATTACKERS } from "../../../models/game";
import type { Kind } from "../../../models/profile";
import { selectTable } from "../../../state/game/selectors";
import { useAppSelector } from "../../../state/store";
import { useCard } from "../useCard";
import { UnitList } from "./UnitList";

interface PickerProps {
  kind: Kind;
  onDone: () => void;
  onQuickUnit: () => void;
}

/** A sheet's content: picks the attacker or the target. */
export function Picker({ kind, onDone, onQuickUnit }: PickerProps): ReactNode {
  return (
    <>
      <UnitList purpose={kind} moveFor={(id) => pick(kind, id)} onPicked={onDone} />
      <View style={[layout.gutter, layout.footer]}>
        <Button icon="Pencil" label={`Set up a quick ${ROLE_NAMES[kind]}`} onPress={onQuickUnit} />
      </View>
    </>
  );
}

/** A sheet's content: adds attackers to the same target, and takes them off again. */
export function FocusPicker({ onDone }: { onDone: () => void }): ReactNode {
  const { fight } = useAppSelector(selectTable);
  const outcome = useCard(fight?.attack);
  const ids = fight?.fighters.map(({ id }) => id) ?? [];
  const moveFor = (id: string): Move => {
    const others = ids.filter((other) => other !== id);
    return focusFire(ids.includes(id) && others.length > 0 ? others : [...others, id], id);
  };
  return (
    <>
      <View style={[layout.gutter, layout.footer]}>
        <Text size="title" bold tone="accentText">
          {outcome ? describeRunning(outcome.running) : "…"}
        </Text>
      </View>
      <UnitList purpose="focus fire" moveFor={moveFor} />
      <View style={[layout.gutter, layout.stack, layout.footer]}>
        {ids.length === MOST_ATTACKERS && (
          <Text tone="muted" centred>{`Focus fire takes up to ${MOST_ATTACKERS} attackers.`}</Text>
        )}
        <Button kind="primary" label="Done" onPress={onDone} />
      </View>
    </>
  );
}
