import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/Rows";
import { Segmented } from "../../components/Segmented";
import { TagFilter } from "../../components/TagFilter";
import { Text } from "../../components/Text";
import { SearchField } from "../../components/TextField";
import { layout } from "../../components/theme";
import type { Kind, Profile } from "../../models/profile";
import { profilesOf } from "../../state/selectors";
import { chosen, unchosen } from "../../state/simulation";
import { selectChosen } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { formatCount } from "../../utils/format";
import { formatPoints, profileLine } from "../../utils/statLines";
import { NO_MATCH, useProfileSearch } from "../profiles/useProfileSearch";
import { ChosenList } from "./ChosenList";
import { removePicks } from "./removePicks";

/** A sheet's content: picks several profiles and puts them in order. */
export function Chooser({ kind, onDone }: { kind: Kind; onDone: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const picks = useAppSelector((state) => profilesOf(selectChosen(state), kind));
  const [ordering, setOrdering] = useState(false);
  const [tag, setTag] = useState<string | null>(null);
  const { found, tags, query, field } = useProfileSearch(kind, tag);
  const picked = new Set(picks);
  const narrowed = !ordering && (tag !== null || query.trim() !== "");
  const missing = narrowed ? found.filter((profile) => !picked.has(profile)) : [];
  const removable = narrowed ? found : picks;
  const choice = (profiles: readonly Profile[]) => ({ kind, ids: profiles.map(({ id }) => id) });

  const renderRow = (profile: Profile): ReactNode => (
    <ListRow
      title={profile.name}
      subtitle={profileLine(profile)}
      checked={picked.has(profile)}
      onPress={() => dispatch((picked.has(profile) ? unchosen : chosen)(choice([profile])))}
    >
      <Text tone="muted">{formatPoints(profile.points)}</Text>
    </ListRow>
  );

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
        <ChosenList kind={kind} profiles={picks} />
      ) : (
        <GroupedList
          items={found}
          renderRow={renderRow}
          scrollKey={`${tag} ${query}`}
          emptyText={NO_MATCH}
        />
      )}
      <View style={[layout.gutter, layout.wrap, layout.footer]}>
        {missing.length > 0 ? (
          <Button
            grow
            label={`Add all ${formatCount(missing.length)}`}
            onPress={() => dispatch(chosen(choice(missing)))}
          />
        ) : (
          <Button
            grow
            label={
              narrowed && found.length > 0
                ? `Remove all ${formatCount(found.length)}`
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
