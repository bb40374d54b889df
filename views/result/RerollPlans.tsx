import type { ReactNode } from "react";
import { View } from "react-native";
import { Group } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import type { RerollPlan, Solution } from "../../engine";
import { type Attack, situationFor } from "../../models/attack";
import { describeAdvice, planName } from "../../utils/adviceWording";
import { formatMean, formatWipe } from "../../utils/format";
import type { ApplyPlan } from "./detail";
import { type Advice, type Side, useAdvice } from "./useAdvice";

function figures(outcome: Solution): string {
  return `${formatMean(outcome.meanDamage, 2)} wounds · ${formatMean(outcome.meanSlain, 2)} slain · ${formatWipe(outcome)} wipe`;
}

function planInUse({ situation }: Attack, { attacker, side, plans }: Advice): RerollPlan | null {
  const { cpSaveReroll, rerollWeaponId, cpAttackReroll } = situationFor(situation, attacker);
  if (side === "attacker") {
    const { roll, weaponId } = cpAttackReroll ?? {};
    return plans.find((plan) => plan.roll === roll && plan.weapon?.id === weaponId) ?? null;
  }
  if (!cpSaveReroll) return null;
  return plans.find((plan) => plan.weapon?.id === rerollWeaponId) ?? plans[0];
}

interface RerollPlansProps {
  attack: Attack;
  /** Without it the plans can only be read. */
  onApply?: ApplyPlan;
}

function SidePlans({ attack, onApply, side }: RerollPlansProps & { side: Side }): ReactNode {
  const advice = useAdvice(attack, side);
  if (!advice) return <Text tone="muted">Working it out…</Text>;
  const { without, plans, best, decisive, attacker } = advice;
  const inUse = planInUse(attack, advice);
  return (
    <View style={layout.stack}>
      <Text size="large">{describeAdvice(advice, `The ${side}’s re-roll`)}</Text>
      {best && (
        <Group>
          <ListRow
            title="No re-roll"
            subtitle={figures(without)}
            checked={!inUse}
            onPress={() => onApply?.(advice.off, attacker)}
          />
          {plans.map((plan) => (
            <ListRow
              key={`${plan.weapon?.id} ${plan.roll}`}
              title={planName(plan, advice)}
              subtitle={figures(plan.outcome)}
              checked={plan === inUse}
              onPress={() => onApply?.(plan.change, attacker)}
            >
              {plan === best && decisive && (
                <Text bold tone="accentText">
                  Best
                </Text>
              )}
            </ListRow>
          ))}
        </Group>
      )}
    </View>
  );
}

/** The ways for each side to spend its command point. One tap applies any of them. */
export function RerollPlans(props: RerollPlansProps): ReactNode {
  return (
    <View style={layout.stack}>
      <SidePlans {...props} side="defender" />
      <SidePlans {...props} side="attacker" />
    </View>
  );
}
