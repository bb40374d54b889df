import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Chip, ChipStrip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { Input } from "../../components/TextField";
import { layout } from "../../components/theme";
import { nameKey } from "../../models/names";
import { targetChanged } from "../../state/game";
import { selectPickedDefender } from "../../state/gameSelectors";
import { selectKeywords } from "../../state/selectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { suggestKeywords } from "../../utils/keywords";

/** Suggestions and added keywords sit beside the field, where the keyboard can't cover them. */
export function KeywordField({ onNeedTarget }: { onNeedTarget: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const known = useAppSelector(selectKeywords);
  const target = useAppSelector(selectPickedDefender);
  const added = useAppSelector((state) => target && state.game.targets[target.id]?.keywords) ?? [];
  const [query, setQuery] = useState("");
  const searching = query.trim() !== "";
  const suggestions = suggestKeywords(known, query);
  const owned = new Set([...(target?.keywords ?? []), ...added].map(nameKey));

  const setAdded = (keywords: string[]): void => {
    if (target) dispatch(targetChanged({ id: target.id, keywords }));
  };
  const add = (keyword?: string): void => {
    if (!keyword) return;
    if (!target) return onNeedTarget();
    if (!owned.has(nameKey(keyword))) setAdded([...added, keyword]);
    setQuery("");
    Keyboard.dismiss();
  };

  return (
    <View style={layout.row}>
      <View style={searching || added.length > 0 ? styles.narrow : layout.fill}>
        <Input
          label="Target keyword"
          placeholder={added.length > 0 ? "Keyword" : "Add a target keyword"}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => add(suggestions[0])}
          autoCapitalize="characters"
          enterKeyHint="done"
        />
      </View>
      {searching && suggestions.length === 0 && (
        <Text tone="muted" style={layout.fill}>
          No such keyword
        </Text>
      )}
      {(searching ? suggestions : added).length > 0 && (
        <View style={layout.fill}>
          <ChipStrip>
            {searching
              ? suggestions.map((keyword) => {
                  const has = owned.has(nameKey(keyword));
                  return (
                    <Chip
                      key={keyword}
                      icon={has ? "Check" : "Plus"}
                      label={keyword}
                      detail={has ? "has it already" : undefined}
                      spokenLabel={has ? undefined : `Add ${keyword}`}
                      onPress={() => add(keyword)}
                    />
                  );
                })
              : added.map((keyword) => (
                  <Chip
                    key={keyword}
                    icon="X"
                    label={keyword}
                    spokenLabel={`Remove ${keyword}`}
                    onPress={() => setAdded(added.filter((other) => other !== keyword))}
                  />
                ))}
          </ChipStrip>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ narrow: { width: "36%" } });
