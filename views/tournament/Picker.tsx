import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { GroupedList } from "../../components/GroupedList";
import { ListRow } from "../../components/Rows";
import { TagFilter } from "../../components/TagFilter";
import { Text } from "../../components/Text";
import { SearchField } from "../../components/TextField";
import { layout } from "../../components/theme";
import { QUICK_TARGET_ID } from "../../models/game";
import type { Kind, Profile } from "../../models/profile";
import { armyChosen, picked } from "../../state/game";
import { selectQuickTarget } from "../../state/gameSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { useSolution } from "../../state/useSolution";
import { formatMean, formatWipe } from "../../utils/format";
import { profileLine } from "../../utils/statLines";
import { NO_MATCH, useProfileSearch } from "../profiles/useProfileSearch";
import { type DuelWith, useDuelWith, useRanking } from "./candidates";

function Preview({ profile, duelWith }: { profile: Profile; duelWith: DuelWith }): ReactNode {
  const solution = useSolution(useMemo(() => duelWith(profile), [duelWith, profile]));
  return (
    <View style={styles.preview}>
      <Text bold>
        {solution ? `${solution.exact ? "" : "~"}${formatMean(solution.meanDamage)} wounds` : "…"}
      </Text>
      <Text size="caption" tone="muted">
        {solution ? `${formatMean(solution.meanSlain)} slain` : " "}
      </Text>
      <Text size="caption" tone="muted">
        {solution ? `${formatWipe(solution)} wipe` : " "}
      </Text>
    </View>
  );
}

interface PickerProps {
  kind: Kind;
  onDone: () => void;
  onQuickTarget?: () => void;
}

/** A sheet's content: picks one profile, showing what each would do in the current situation. */
export function Picker({ kind, onDone, onQuickTarget }: PickerProps): ReactNode {
  const dispatch = useAppDispatch();
  const tag = useAppSelector((state) => state.game.armyTag[kind]);
  const currentRecent = useAppSelector((state) => state.game.recent[kind]);
  const pickedId = useAppSelector((state) => state.game.picked[kind]);
  const quickTarget = useAppSelector(selectQuickTarget);
  // As on opening, so that the rows don't jump while the sheet closes.
  const [recentIds] = useState(currentRecent);
  const [sorted, setSorted] = useState(false);
  const { all, found, tags, query, field } = useProfileSearch(kind, tag);
  const duelWith = useDuelWith(kind);
  const ranked = useRanking(found, sorted ? duelWith : null);

  const items = useMemo(() => {
    if (sorted) return ranked ?? [];
    // Until the player searches, recent picks show whatever the army tag.
    const candidates = query.trim() ? found : [quickTarget, ...all];
    const recent = recentIds.flatMap((id) => candidates.find((profile) => profile.id === id) ?? []);
    return [...recent, ...found.filter((profile) => !recentIds.includes(profile.id))];
  }, [sorted, ranked, query, found, all, quickTarget, recentIds]);

  const pick = (id: string, then: () => void): void => {
    dispatch(picked({ kind, id }));
    then();
  };
  const renderRow = (profile: Profile): ReactNode => (
    <ListRow
      title={profile.name}
      subtitle={profileLine(profile)}
      leading={
        profile.id === pickedId
          ? "CircleCheck"
          : recentIds.includes(profile.id)
            ? "Clock"
            : undefined
      }
      onPress={() => pick(profile.id, onDone)}
    >
      {duelWith && <Preview profile={profile} duelWith={duelWith} />}
    </ListRow>
  );

  return (
    <>
      <View style={[layout.gutter, layout.stack]}>
        <View style={layout.columns}>
          <SearchField {...field} />
        </View>
        <TagFilter
          tags={tags}
          chosen={tag}
          query={query}
          onChange={(army) => dispatch(armyChosen({ kind, tag: army }))}
        >
          {duelWith && (
            <Chip label="Most wounds first" on={sorted} onPress={() => setSorted(!sorted)} />
          )}
        </TagFilter>
      </View>
      <GroupedList
        items={items}
        renderRow={renderRow}
        scrollKey={`${sorted} ${tag} ${query}`}
        emptyText={all.length === 0 ? `No ${kind}s yet.` : ranked ? NO_MATCH : "Sorting…"}
      />
      {onQuickTarget && (
        <View style={[layout.gutter, layout.footer]}>
          <Button
            icon="Pencil"
            label="Set up a quick target"
            onPress={() => pick(QUICK_TARGET_ID, onQuickTarget)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: "flex-end" } });
