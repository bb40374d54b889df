// What the player tells the plan: the targets in sight, what must die, and who takes part.
import type { ReactNode } from "react";
import { View } from "react-native";
import { describeCasualties } from "../../../analysis/game/cardWording";
import { describeLeft } from "../../../analysis/game/pickWording";
import type { Table } from "../../../analysis/game/table";
import { mark, seeAll } from "../../../analysis/plan/moves";
import { marksIn, readyAttackers, unitsFor } from "../../../analysis/plan/roster";
import { Button } from "../../../components/Button";
import { GroupedList } from "../../../components/GroupedList";
import { ListRow } from "../../../components/Rows";
import { Text } from "../../../components/Text";
import { Touch } from "../../../components/Touch";
import { layout } from "../../../components/theme";
import { whatIsLeft } from "../../../models/army";
import type { Fielded } from "../../../models/game";
import { play } from "../../../state/game";
import { useAppDispatch } from "../../../state/store";

export function TargetMarks({ table, onPlan }: { table: Table; onPlan: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { inSight, starred } = marksIn(table.game);
  const targets = unitsFor(table, "defender");
  const seeEverything = (): void => {
    dispatch(play(seeAll(targets)));
    onPlan();
  };
  const renderRow = (target: Fielded): ReactNode => {
    const { id, unit, overlay } = target;
    return (
      <ListRow
        title={unit.name}
        subtitle={describeLeft(target, "defender")}
        note={describeCasualties(whatIsLeft(unit, overlay)) ?? undefined}
        checked={inSight.includes(id)}
        onPress={() => dispatch(play(mark("inSight", id, !inSight.includes(id))))}
        actions={
          <Touch
            role="switch"
            aria-checked={starred.includes(id)}
            aria-label={`${unit.name} must die`}
            repeats={id}
            onPress={() => dispatch(play(mark("starred", id, !starred.includes(id))))}
            style={layout.centred}
          >
            <Text size="title" tone={starred.includes(id) ? "accentText" : "muted"}>
              {starred.includes(id) ? "★" : "☆"}
            </Text>
          </Touch>
        }
      />
    );
  };
  return (
    <>
      <GroupedList
        items={targets}
        renderRow={renderRow}
        header={
          <Text tone="muted" style={layout.footer}>
            Star what must die.
          </Text>
        }
        emptyText="No target yet. Pick one for the card, or set up a quick target."
      />
      <View style={[layout.gutter, layout.columns, layout.footer]}>
        <Button grow label="All" disabled={targets.length === 0} onPress={seeEverything} />
        <Button
          grow
          kind="primary"
          label="Show plan"
          disabled={inSight.length === 0}
          onPress={onPlan}
        />
      </View>
    </>
  );
}

export function AttackerMarks({ table }: { table: Table }): ReactNode {
  const dispatch = useAppDispatch();
  const { leftOut } = marksIn(table.game);
  return (
    <GroupedList
      items={readyAttackers(table)}
      renderRow={(attacker) => (
        <ListRow
          title={attacker.unit.name}
          subtitle={describeLeft(attacker, "attacker")}
          checked={!leftOut.includes(attacker.id)}
          onPress={() =>
            dispatch(play(mark("leftOut", attacker.id, !leftOut.includes(attacker.id))))
          }
        />
      )}
      header={
        <Text tone="muted" style={layout.footer}>
          Clear the tick of any that takes no part.
        </Text>
      }
      emptyText="No unit is left to attack in this phase."
    />
  );
}
