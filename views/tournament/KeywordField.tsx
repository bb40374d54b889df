import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";
import { targetOf } from "../../analysis/attack";
import { Chip, ChipStrip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { Input } from "../../components/TextField";
import { layout } from "../../components/theme";
import { nameKey } from "../../models/names";
import { selectTable } from "../../state/game/selectors";
import { giveTarget } from "../../state/game/taps";
import { selectKeywords } from "../../state/selectors";
import { type RootState, useAppDispatch, useAppSelector } from "../../state/store";
import { keywordsReadBy, suggestKeywords } from "../../utils/keywords";

const NONE: readonly string[] = [];

/** Those that this attack's own rules read come first. */
function suggestionsFor(state: RootState, query: string): readonly string[] {
  if (query.trim() === "") return NONE;
  const attack = selectTable(state).fight?.attack;
  const read = attack ? keywordsReadBy([...attack.attackers, attack.defender]) : [];
  return suggestKeywords([read, ...selectKeywords(state)], query);
}

function ownedKeys(state: RootState): string[] {
  const { target } = selectTable(state);
  return (target && targetOf(target))?.defender.keywords.map(nameKey) ?? [];
}

interface KeywordFieldProps {
  onNeedTarget: () => void;
  /** Shares the line, until suggestions need the room. */
  beside?: ReactNode;
}

/** Suggestions and added keywords sit beside the field, where the keyboard can't cover them. */
export function KeywordField({ onNeedTarget, beside }: KeywordFieldProps): ReactNode {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState("");
  const searching = query.trim() !== "";
  const hasTarget = useAppSelector((state) => selectTable(state).target !== undefined);
  const added = useAppSelector(
    (state) => selectTable(state).target?.overlay.keywords ?? NONE,
    shallowEqual,
  );
  const suggestions = useAppSelector((state) => suggestionsFor(state, query), shallowEqual);
  const owned = useAppSelector((state) => (searching ? ownedKeys(state) : NONE), shallowEqual);

  const setAdded = (keywords: string[]): void => dispatch(giveTarget(keywords));
  const add = (keyword?: string): void => {
    if (!keyword) return;
    if (!hasTarget) return onNeedTarget();
    if (!owned.includes(nameKey(keyword))) setAdded([...added, keyword]);
    setQuery("");
    Keyboard.dismiss();
  };

  return (
    <View style={[layout.row, styles.line]}>
      {!searching && beside}
      <View style={searching || (added.length > 0 && !beside) ? styles.narrow : layout.fill}>
        <Input
          label="Target keyword"
          placeholder={beside || added.length > 0 ? "Keyword" : "Add a target keyword"}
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
        <View style={beside && !searching ? styles.below : styles.chips}>
          <ChipStrip>
            {searching
              ? suggestions.map((keyword) => {
                  const has = owned.includes(nameKey(keyword));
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

const styles = StyleSheet.create({
  line: { flexWrap: "wrap" },
  narrow: { width: "36%" },
  below: { width: "100%" },
  chips: { flex: 1, minWidth: "50%" },
});
