import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { attachVerb } from "../../../analysis/attaching";
import { partnersOf, seeksSquad } from "../../../analysis/game/forces";
import { attachLeader } from "../../../analysis/game/moves/units";
import { pickedAs } from "../../../analysis/game/table";
import { GroupedList } from "../../../components/GroupedList";
import { ListRow } from "../../../components/Rows";
import { Text } from "../../../components/Text";
import { layout } from "../../../components/theme";
import { type Part, rolesOf } from "../../../models/army";
import { unitsIn } from "../../../models/game";
import type { Kind } from "../../../models/profile";
import { play } from "../../../state/game";
import { selectTable } from "../../../state/game/selectors";
import { useAppDispatch, useAppSelector } from "../../../state/store";
import { profileLine } from "../../../utils/statLines";

/** A sheet's content: joins the picked unit with another, or parts them, for this game only. */
export function Leaders({ kind, onDone }: { kind: Kind; onDone: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  // As on opening, so that the rows don't jump while the sheet closes.
  const [table] = useState(useAppSelector(selectTable));
  const fielded = pickedAs(table, kind);
  if (!fielded) return null;
  const { side, unit } = fielded;
  const [own] = unit.parts;
  const units = unitsIn(table.game, table.library, side);

  const choose = (part: Part): void => {
    const [leader, host] = seeksSquad(fielded) ? [own, part] : [part, own];
    dispatch(play(attachLeader(side, leader, unit.parts.includes(part) ? null : host)));
    onDone();
  };
  const renderRow = (part: Part): ReactNode => {
    const host = units.hostOf(part.id);
    return (
      <ListRow
        title={part.name}
        subtitle={profileLine(part.defender ?? rolesOf(part)[0])}
        note={host && `${attachVerb(part)} ${host.name}`}
        checked={unit.parts.includes(part)}
        onPress={() => choose(part)}
      />
    );
  };
  return (
    <>
      <View style={layout.gutter}>
        <Text tone="muted">
          {seeksSquad(fielded) ? `Whom does ${own.name} lead?` : `Who leads ${own.name}?`}
        </Text>
      </View>
      <GroupedList
        items={partnersOf(table, fielded)}
        renderRow={renderRow}
        emptyText="Its army has no other unit."
      />
    </>
  );
}
