import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/Button";
import { GroupedList } from "../../components/GroupedList";
import { Text } from "../../components/Text";
import { ROW_HEIGHT, layout } from "../../components/theme";
import type { Kind, Profile } from "../../models/profile";
import { moved } from "../../state/simulation";
import { useAppDispatch } from "../../state/store";
import { removePicks } from "./removePicks";

export function ChosenList({
  kind,
  profiles,
}: {
  kind: Kind;
  profiles: readonly Profile[];
}): ReactNode {
  const dispatch = useAppDispatch();
  const renderRow = ({ name }: Profile, from: number): ReactNode => (
    <View style={styles.row}>
      <Text bold style={[layout.fill, layout.padded]}>{`${from + 1}. ${name}`}</Text>
      <IconButton
        icon="ArrowUp"
        label={`Move ${name} up`}
        disabled={from === 0}
        onPress={() => dispatch(moved({ kind, from, to: from - 1 }))}
      />
      <IconButton
        icon="ArrowDown"
        label={`Move ${name} down`}
        disabled={from === profiles.length - 1}
        onPress={() => dispatch(moved({ kind, from, to: from + 1 }))}
      />
      <IconButton
        icon="X"
        label={`Remove ${name}`}
        onPress={() => dispatch(removePicks(kind, [profiles[from]]))}
      />
    </View>
  );
  return <GroupedList items={profiles} renderRow={renderRow} emptyText="None chosen yet." />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: ROW_HEIGHT },
});
