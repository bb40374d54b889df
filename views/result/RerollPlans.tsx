import { type ReactNode, useState, useCallback } from "react";
import { View } from "react-native";
import { describeAdvice, planName } from "../../analysis/result/adviceWording";
import type { ApplyPlan } from "../../analysis/result/detail";
import {
  planInUse,
  ranked,
  type Advice,
  changeInUse,
  adviseOnEach,
  bestOf,
} from "../../analysis/result/rerolls";
import { Chip } from "../../components/Chip";
import { Group } from "../../components/Group";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { layout } from "../../components/theme";
import type { Attack } from "../../models/attack";
import type { Kind } from "../../models/profile";
import type { Situation } from "../../models/simulation";
import { useLater } from "../../state/useLater";
import { useLatest } from "../../state/useLatest";
import { PlanRow } from "./PlanRow";

const FIRST_SHOWN = 3;

interface RerollPlansProps {
  attack: Attack;
  /** Without it the plans can only be read. */
  onApply?: ApplyPlan;
  /** What each side's re-roll is called. */
  names?: Record<Kind, string>;
}

function Plans(props: RerollPlansProps & { all: Advice[]; place: number }): ReactNode {
  const { attack, onApply, all, place } = props;
  const advice = all[place];
  const plans = ranked(advice);
  const inUse = planInUse(attack.situation, attack.attackers[place], advice);
  // A plan in use is never hidden, and a row never goes from under the finger.
  const [unfolded, setUnfolded] = useState(false);
  if (!unfolded && inUse && plans.indexOf(inUse) >= FIRST_SHOWN) setUnfolded(true);
  const folded = !unfolded && plans.length > FIRST_SHOWN + 1;
  const ticked = changeInUse(attack, all, place);
  const apply = (change: Situation): void => {
    if (change !== ticked) onApply?.(change, attack.attackers[place]);
  };

  return (
    <Group>
      <PlanRow
        title="No re-roll"
        outcome={advice.without}
        inUse={ticked === advice.off}
        onPress={onApply && (() => apply(advice.off))}
      />
      {(folded ? plans.slice(0, FIRST_SHOWN) : plans).map((plan) => (
        <PlanRow
          key={`${plan.weapon?.id} ${plan.roll}`}
          title={planName(plan, advice)}
          outcome={plan.outcome}
          inUse={plan === inUse}
          best={plan === advice.best && advice.decisive}
          onPress={onApply && (() => apply(plan.change))}
        />
      ))}
      {folded && (
        <Touch onPress={() => setUnfolded(true)} style={layout.centred}>
          <Text tone="accentText">{`Show ${plans.length - FIRST_SHOWN} more`}</Text>
        </Touch>
      )}
    </Group>
  );
}

function useAdviceOnEach(
  { situation, attackers, defender }: Attack,
  side: Kind,
): Advice[] | undefined {
  return useLater(
    useCallback(
      () => adviseOnEach({ situation, attackers, defender }, side),
      [situation, attackers, defender, side],
    ),
  );
}

function SidePlans(props: RerollPlansProps & { side: Kind }): ReactNode {
  const { attack, onApply, names, side } = props;
  const fresh = useAdviceOnEach(attack, side);
  const all = useLatest(fresh);
  const [chosen, setChosen] = useState<number | null>(null);
  if (all?.length !== attack.attackers.length) return <Text tone="muted">Working it out…</Text>;
  const top = all.indexOf(bestOf(all));
  const place = chosen !== null && chosen < all.length ? chosen : top;
  const advice = all[place];
  const subject = names?.[side] ?? `The ${side}’s re-roll`;

  return (
    <View role="group" aria-label={subject} aria-busy={!fresh} style={layout.stack}>
      <Text>{describeAdvice(advice, subject)}</Text>
      {all.length > 1 && (
        <View style={layout.wrap}>
          {all.map(({ attacker }, at) => (
            <Chip
              key={at}
              label={`${at + 1}. ${attacker.name}`}
              on={at === place}
              onPress={() => setChosen(at)}
            />
          ))}
        </View>
      )}
      {advice.best && (
        <Plans key={place} attack={attack} onApply={onApply} all={all} place={place} />
      )}
    </View>
  );
}

/** The ways for each side to spend its command point. One tap applies any of them. */
export function RerollPlans(props: RerollPlansProps): ReactNode {
  return (
    <View style={layout.sections}>
      <SidePlans {...props} side="defender" />
      <SidePlans {...props} side="attacker" />
      {!props.onApply && (
        <Text size="caption" tone="muted">
          A plan can be applied once the results are up to date.
        </Text>
      )}
    </View>
  );
}
