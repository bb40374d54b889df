import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip";
import { Text } from "../../components/Text";
import { SPACE, layout } from "../../components/theme";
import type { LeaderAnswers, LeaderQuestion } from "../../transfer/armies/leaders";

interface RosterLeadersProps {
  leaders: LeaderQuestion[];
  leads?: LeaderAnswers;
  onChange: (leads: LeaderAnswers) => void;
}

export function RosterLeaders({ leaders, leads = {}, onChange }: RosterLeadersProps): ReactNode {
  if (leaders.length === 0) return null;
  return (
    <>
      <Text tone="muted">Who leads whom? You can change it later.</Text>
      {leaders.map((leader) => (
        <View key={leader.id} style={styles.leader}>
          <Text bold>{leader.name}</Text>
          <View style={layout.wrap}>
            {leader.squads.map(({ id, name, detail }) => (
              <Chip
                key={id}
                label={name}
                detail={detail}
                spokenLabel={[`${leader.name} leads ${name}`, detail].filter(Boolean).join(", ")}
                on={leads[leader.id] === id}
                onPress={() =>
                  onChange({ ...leads, [leader.id]: leads[leader.id] === id ? undefined : id })
                }
              />
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ leader: { gap: SPACE.xs, paddingBottom: SPACE.xs } });
