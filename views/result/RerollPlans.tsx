import { type ReactNode, useCallback } from "react";
import { View } from "react-native";
import { Group } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { type RerollAdvice, type Solution, adviseReroll } from "../../engine";
import type { Duel } from "../../models/game";
import type { Situation } from "../../models/simulation";
import { useTask } from "../../state/useTask";
import { describeAdvice, planName } from "../../utils/adviceWording";
import { formatMean, formatWipe } from "../../utils/format";

export type RerollChoice = Required<Pick<Situation, "cpSaveReroll" | "rerollWeaponId">>;

export function useAdvice({ situation, attacker, defender }: Duel): RerollAdvice | undefined {
  return useTask(
    useCallback(() => adviseReroll(situation, attacker, defender), [situation, attacker, defender]),
  );
}

function figures(outcome: Solution): string {
  return `${formatMean(outcome.meanDamage, 2)} wounds · ${formatMean(outcome.meanSlain, 2)} slain · ${formatWipe(outcome)} wipe`;
}

interface RerollPlansProps {
  duel: Duel;
  onChoose: (choice: RerollChoice) => void;
}

/** The ways to spend the command point, side by side. One tap applies any of them. */
export function RerollPlans({ duel, onChoose }: RerollPlansProps): ReactNode {
  const advice = useAdvice(duel);
  if (!advice) return <Text tone="muted">Working it out…</Text>;
  const { without, plans, best, decisive, measure, exact } = advice;
  const { cpSaveReroll, rerollWeaponId } = duel.situation;
  const inUse = cpSaveReroll
    ? (plans.find((plan) => plan.weapon?.id === rerollWeaponId) ?? plans[0])
    : null;

  return (
    <View style={layout.stack}>
      <Text size="large">{describeAdvice(advice)}</Text>
      {best && (
        <>
          <Group>
            <ListRow
              title="No re-roll"
              subtitle={figures(without)}
              checked={!inUse}
              onPress={() => onChoose({ cpSaveReroll: false, rerollWeaponId: null })}
            />
            {plans.map((plan) => (
              <ListRow
                key={plan.weapon?.id ?? "first"}
                title={planName(plan, advice)}
                subtitle={figures(plan.outcome)}
                checked={plan === inUse}
                onPress={() =>
                  onChoose({ cpSaveReroll: true, rerollWeaponId: plan.weapon?.id ?? null })
                }
              >
                {plan === best && decisive && (
                  <Text bold tone="accentText">
                    Best
                  </Text>
                )}
              </ListRow>
            ))}
          </Group>
          <Text size="caption" tone="muted">
            {`Tap a line to use it.${plans.length > 1 ? ` The best is judged by ${measure === "wipe" ? "the wipe chance" : "wounds"}.` : ""}${exact ? "" : " These are estimates."}`}
          </Text>
        </>
      )}
    </View>
  );
}
