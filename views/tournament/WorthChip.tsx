import { type ReactNode, useCallback } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Chip } from "../../components/Chip";
import { type Task, solveInSteps } from "../../engine";
import type { Duel } from "../../models/game";
import { situationChanged } from "../../state/game";
import { selectDuel, selectSituation } from "../../state/gameSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { useTask } from "../../state/useTask";
import { formatChange } from "../../utils/format";
import { PHASES, type Toggle } from "../../utils/toggles";

/** What one tap would do to the wounds dealt, in words. */
function* worthOf(toggle: Toggle, duel: Duel | null): Task<string | null> {
  if (!duel) return null;
  const { situation, attacker, defender } = duel;
  const on = toggle.isOn(situation);
  if (on && PHASES.includes(toggle)) return "counted";
  const now = yield* solveInSteps(situation, attacker, defender);
  const next = yield* solveInSteps(toggle.tap(situation), attacker, defender);
  const change = formatChange(next.meanDamage - now.meanDamage);
  if (!change) return on ? "no effect" : "no change";
  return `${now.exact && next.exact ? "" : "~"}${change} ${on ? "if off" : "wounds"}`;
}

export function WorthChip({
  toggle,
  style,
}: {
  toggle: Toggle;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const dispatch = useAppDispatch();
  const duel = useAppSelector(selectDuel);
  const situation = useAppSelector(selectSituation);
  const worth = useTask(useCallback(() => worthOf(toggle, duel), [toggle, duel]));
  return (
    <Chip
      label={toggle.label}
      detail={worth === undefined ? "…" : (worth ?? undefined)}
      on={toggle.isOn(situation)}
      onPress={() => dispatch(situationChanged(toggle.tap(situation)))}
      style={style}
    />
  );
}
