import type { ReactNode } from "react";
import { View } from "react-native";
import { teamFor } from "../../../analysis/game/candidates";
import { describeRunning } from "../../../analysis/game/cardWording";
import { pick } from "../../../analysis/game/moves/picks";
import { toggleInTeam } from "../../../analysis/game/moves/team";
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
      <UnitList purpose={kind} moveFor={({ id }) => pick(kind, id)} onPicked={onDone} />
      <View style={[layout.gutter, layout.footer]}>
        <Button icon="Pencil" label={`Set up a quick ${ROLE_NAMES[kind]}`} onPress={onQuickUnit} />
      </View>
    </>
  );
}

/** A sheet's content: adds attackers to the same target, and takes them off again. */
export function FocusPicker({ onDone }: { onDone: () => void }): ReactNode {
  const table = useAppSelector(selectTable);
  const outcome = useCard(table.fight?.attack);
  return (
    <>
      <View style={[layout.gutter, layout.footer]}>
        <Text size="title" bold tone="accentText">
          {outcome ? describeRunning(outcome.running) : "…"}
        </Text>
      </View>
      <UnitList
        purpose="focus fire"
        moveFor={(unit, charging) => {
          const team = teamFor({ table, purpose: "focus fire", charging }, unit);
          return toggleInTeam({ ...table, team }, unit, charging);
        }}
      />
      <View style={[layout.gutter, layout.stack, layout.footer]}>
        {table.team.length >= MOST_ATTACKERS && (
          <Text tone="muted" centred>{`Focus fire takes up to ${MOST_ATTACKERS} attackers.`}</Text>
        )}
        <Button kind="primary" label="Done" onPress={onDone} />
      </View>
    </>
  );
}
