import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { UnitPick } from "../../analysis/simulate/picks";
import { IconButton } from "../../components/Button";
import { GroupedList } from "../../components/GroupedList";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { ROW_HEIGHT, layout } from "../../components/theme";
import { movePick, removePicks } from "../../state/simulationPicks";
import { useAppDispatch } from "../../state/store";
import { useOwnSettings } from "./useOwnSettings";

interface ChosenListProps {
  picks: readonly UnitPick[];
  onAdjust: (pickId: string) => void;
}

export function ChosenList({ picks, onAdjust }: ChosenListProps): ReactNode {
  const dispatch = useAppDispatch();
  const ownSettings = useOwnSettings();
  const renderRow = (pick: UnitPick, from: number): ReactNode => {
    const { id, kind, name } = pick;
    return (
      <View style={styles.row}>
        <Touch onPress={() => onAdjust(id)} style={[layout.fill, layout.padded]}>
          <Text bold>{`${from + 1}. ${name}`}</Text>
          <Text size="caption" tone="accentText">
            {ownSettings(pick) || "Adjust or copy"}
          </Text>
        </Touch>
        <IconButton
          icon="ArrowUp"
          label={`Move ${name} up`}
          disabled={from === 0}
          onPress={() => dispatch(movePick(kind, from, from - 1))}
        />
        <IconButton
          icon="ArrowDown"
          label={`Move ${name} down`}
          disabled={from === picks.length - 1}
          onPress={() => dispatch(movePick(kind, from, from + 1))}
        />
        <IconButton
          icon="X"
          label={`Remove ${name}`}
          onPress={() => dispatch(removePicks(kind, [pick]))}
        />
      </View>
    );
  };
  return <GroupedList items={picks} renderRow={renderRow} emptyText="None chosen yet." />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: ROW_HEIGHT },
});
