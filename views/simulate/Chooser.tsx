import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { groupByArmy, isHeading } from "../../analysis/armyLists";
import { Button, IconButton } from "../../components/Button";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/Rows";
import { Segmented } from "../../components/Segmented";
import { TagFilter } from "../../components/TagFilter";
import { Text } from "../../components/Text";
import { SearchField } from "../../components/TextField";
import { layout } from "../../components/theme";
import { unitsOf } from "../../models/army";
import { type Kind, type Profile, profilesOf } from "../../models/profile";
import { removePicks, untick } from "../../state/simulationPicks";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { formatCount } from "../../utils/format";
import { findProfiles } from "../../utils/search";
import { formatPoints, profileLine } from "../../utils/statLines";
import { ArmyRow } from "../profiles/ArmyRow";
import { useArmies } from "../profiles/useArmies";
import { NO_MATCH, useProfileSearch } from "../profiles/useProfileSearch";
import { ChosenList } from "./ChosenList";
import { usePicked } from "./usePicked";

interface ChooserProps {
  kind: Kind;
  onAdjust: (pickId: string) => void;
  onDone: () => void;
  /** Shown in its place, while the search is kept for the way back. */
  children?: ReactNode;
}

/** A sheet's content: picks several units and puts them in order. */
export function Chooser({ kind, onAdjust, onDone, children }: ChooserProps): ReactNode {
  const dispatch = useAppDispatch();
  const units = useAppSelector((state) => profilesOf(unitsOf(state.library), kind));
  const { picks, picksAmong, missingAmong, add } = usePicked(kind);
  const [ordering, setOrdering] = useState(false);
  const [tag, setTag] = useState<string | null>(null);
  const { tags, query, field } = useProfileSearch(kind, tag);
  const { armies, folds } = useArmies(query, tag);
  if (children) return children;
  const found = findProfiles(units, query, tag);
  const narrowed = !ordering && (tag !== null || query.trim() !== "");
  const missing = narrowed ? missingAmong(found) : [];
  const removable = narrowed ? picksAmong(found) : picks;

  const renderRow = (unit: Profile): ReactNode => {
    const own = picksAmong([unit]);
    const checked = own.length > 0;
    return (
      <ListRow
        title={unit.name}
        subtitle={profileLine(unit)}
        note={own.length > 1 ? `Chosen ${own.length} times` : undefined}
        checked={checked}
        onPress={() => (checked ? dispatch(untick(kind, own)) : add([unit]))}
        actions={
          checked && (
            <IconButton
              icon="SlidersHorizontal"
              label={`Adjust ${unit.name}`}
              onPress={() => onAdjust(own[0].id)}
            />
          )
        }
      >
        {!checked && <Text tone="muted">{formatPoints(unit.points)}</Text>}
      </ListRow>
    );
  };

  return (
    <>
      <View style={[layout.gutter, layout.stack]}>
        <Segmented
          label="Show"
          options={[
            [false, "Choose"],
            [true, `Order (${formatCount(picks.length)})`],
          ]}
          value={ordering}
          onChange={setOrdering}
        />
        {!ordering && (
          <>
            <View style={layout.columns}>
              <SearchField {...field} />
            </View>
            <TagFilter tags={tags} chosen={tag} onChange={setTag} query={query} />
          </>
        )}
      </View>
      {ordering ? (
        <ChosenList picks={picks} onAdjust={onAdjust} />
      ) : (
        <GroupedList
          items={groupByArmy(found, armies, folds)}
          isHeading={isHeading}
          renderRow={(entry) => (isHeading(entry) ? <ArmyRow {...entry} /> : renderRow(entry))}
          scrollKey={`${tag} ${query}`}
          emptyText={NO_MATCH}
        />
      )}
      <View style={[layout.gutter, layout.wrap, layout.footer]}>
        {missing.length > 0 ? (
          <Button
            grow
            label={`Add all ${formatCount(missing.length)}`}
            onPress={() => add(missing)}
          />
        ) : (
          <Button
            grow
            label={
              narrowed && removable.length > 0
                ? `Remove all ${formatCount(removable.length)}`
                : "Remove all"
            }
            disabled={removable.length === 0}
            onPress={() => dispatch(removePicks(kind, removable))}
          />
        )}
        <Button grow kind="primary" label="Done" onPress={onDone} />
      </View>
    </>
  );
}
