import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Table } from "../../../analysis/game/table";
import { putOnCard, setReach } from "../../../analysis/plan/moves";
import type { TurnPlan } from "../../../analysis/plan/plan";
import { marksIn, struckOut } from "../../../analysis/plan/roster";
import { describeLine, describeLosses } from "../../../analysis/plan/wording";
import { Group, Section } from "../../../components/Group";
import { Page } from "../../../components/Page";
import { ListRow } from "../../../components/Rows";
import { Text } from "../../../components/Text";
import { Touch } from "../../../components/Touch";
import { SPACE, layout } from "../../../components/theme";
import type { Fielded } from "../../../models/game";
import { play } from "../../../state/game";
import { useAppDispatch } from "../../../state/store";

interface PlanLinesProps {
  table: Table;
  plan?: TurnPlan;
  /** False while the lines are still those of the table before. */
  fresh: boolean;
  onDone: () => void;
}

/** The attacks by target, in the order to play. A tap puts one on the card. */
export function PlanLines({ table, plan, fresh, onDone }: PlanLinesProps): ReactNode {
  const dispatch = useAppDispatch();
  if (!plan) return null;
  const { starred } = marksIn(table.game);
  const struck = struckOut(table);
  const choose = (target: Fielded, attackerId: string): void => {
    if (!fresh) return;
    dispatch(play(putOnCard(plan.shots, target, attackerId)));
    onDone();
  };
  return (
    <Page testID="plan" contentContainerStyle={styles.content}>
      {plan.targets.map((planned) => {
        const { target, fighters } = planned;
        return (
          <View key={target.id} style={styles.target}>
            <Text role="heading" aria-level={2} size="large" bold>
              {`${starred.includes(target.id) ? "★ " : ""}${target.unit.name}`}
            </Text>
            <Text tone="muted">{describeLosses(planned)}</Text>
            <Group>
              {fighters.map(({ id, unit }, place) => {
                const [weapons, figure] = describeLine(planned, place);
                return (
                  <ListRow
                    key={id}
                    title={unit.name}
                    subtitle={[figure, weapons].filter(Boolean).join(" · ")}
                    subtitleLines={3}
                    spokenLabel={`${unit.name} at ${target.unit.name}: ${figure}`}
                    onPress={() => choose(target, id)}
                    actions={
                      <Touch
                        aria-label={`${unit.name} can’t reach ${target.unit.name}`}
                        onPress={() => dispatch(play(setReach(id, target.id, false)))}
                        style={[layout.centred, styles.strike]}
                      >
                        <Text size="caption" bold centred tone="accentText">
                          {"Can’t\nreach"}
                        </Text>
                      </Touch>
                    }
                  />
                );
              })}
            </Group>
          </View>
        );
      })}
      {plan.idle.length > 0 && (
        <Text tone="muted">{`No target for: ${plan.idle.map(({ unit }) => unit.name).join(", ")}`}</Text>
      )}
      {struck.length > 0 && (
        <Section title="Can’t reach">
          <Group>
            {struck.map(({ attacker, target }) => (
              <ListRow
                key={`${attacker.id} ${target.id}`}
                title={attacker.unit.name}
                subtitle={target.unit.name}
                spokenLabel={`${attacker.unit.name} can reach ${target.unit.name} after all`}
                trailing="RotateCcw"
                onPress={() => dispatch(play(setReach(attacker.id, target.id, true)))}
              />
            ))}
          </Group>
        </Section>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.md },
  target: { gap: SPACE.xs },
  strike: { paddingHorizontal: SPACE.md },
});
