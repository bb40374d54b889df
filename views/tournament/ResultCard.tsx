import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AtLeastBars } from "../../components/AtLeast";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { RADIUS, SPACE, layout, useTheme } from "../../components/theme";
import { type Solution, explain } from "../../engine";
import { type Duel, survivors } from "../../models/game";
import { useSolution } from "../../state/useSolution";
import { describeAdvice } from "../../utils/adviceWording";
import { formatCount, formatMean, formatWipe } from "../../utils/format";
import { ruleTitle } from "../../utils/ruleWording";
import { PHASE_NAMES, describeHold, describeSituation } from "../../utils/toggles";
import { useAdvice } from "../result/useAdvice";
import { useAppNavigation } from "../routes";

const PENDING = "…";

function Amount({
  mean,
  outOf,
  label,
}: {
  mean?: number;
  outOf: number;
  label: string;
}): ReactNode {
  return (
    <Text tone="muted">
      <Text size="title" bold>
        {mean === undefined ? PENDING : formatMean(mean)}
      </Text>
      {` of ${formatCount(outOf)} ${label}`}
    </Text>
  );
}

function Figures({ duel, solution }: { duel: Duel; solution?: Solution }): ReactNode {
  const left = survivors(duel.defender, Number(duel.situation.woundsLost?.[duel.defender.id] ?? 0));
  const byModels = left.models > 1;
  return (
    <>
      <View style={[layout.wrap, styles.headline]}>
        <View>
          <Text size="figure" bold tone="accentText" style={styles.wipe}>
            {solution ? formatWipe(solution) : PENDING}
          </Text>
          <Text tone="muted">{solution?.exact === false ? "to wipe, estimated" : "to wipe"}</Text>
        </View>
        <View style={styles.amounts}>
          <Amount mean={solution?.meanSlain} outOf={left.models} label="slain" />
          <Amount mean={solution?.meanDamage} outOf={left.wounds} label="wounds" />
        </View>
      </View>
      <View aria-hidden style={styles.grow}>
        {solution && (
          <AtLeastBars
            chances={byModels ? solution.slainChances : solution.damageChances}
            unit={byModels ? "slain" : "wounds"}
          />
        )}
      </View>
    </>
  );
}

/** Which weapons count, which Anti rules are set off, and everything that is switched on. */
function Basis({ duel: { situation, attacker, defender } }: { duel: Duel }): ReactNode {
  const { weapons } = explain(situation, attacker, defender);
  const counted = weapons.map(({ weapon, copies }) => `${copies}× ${weapon.name}`).join(", ");
  const anti = weapons.flatMap(({ notes }) =>
    notes.filter((note) => note.rule === "anti" && !note.skipped).map(ruleTitle),
  );
  const settings = [
    describeSituation({ ...situation, phase: "all" }),
    describeHold(
      situation,
      weapons.map(({ weapon }) => weapon),
    ),
  ];
  return (
    <View style={styles.basis}>
      <Text size="caption" numberOfLines={3}>
        <Text size="caption" bold>{`${PHASE_NAMES[situation.phase ?? "all"]}: `}</Text>
        {counted || "no weapon attacks"}
      </Text>
      {anti.length > 0 && (
        <Text
          size="caption"
          bold
          tone="accentText"
        >{`Sets off ${[...new Set(anti)].join(", ")}`}</Text>
      )}
      <Text size="caption" tone="muted">
        {settings.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

export function ResultCard({ duel, onAdvice }: { duel: Duel; onAdvice: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const theme = useTheme();
  const solution = useSolution(duel);
  const attack = useMemo(() => ({ ...duel, attackers: [duel.attacker] }), [duel]);
  const advice = useAdvice(attack, "defender");
  return (
    <View style={[styles.grow, styles.card, { backgroundColor: theme.surface }]}>
      <Touch
        testID="result-card"
        accessibilityHint="Opens the full result"
        onPress={() => navigation.navigate("Result", {})}
        style={[styles.grow, styles.body]}
      >
        <Figures duel={duel} solution={solution} />
        <Basis duel={duel} />
      </Touch>
      <Touch onPress={onAdvice} style={[layout.row, styles.advice, { borderColor: theme.line }]}>
        <Text style={layout.fill} numberOfLines={3}>
          {advice ? describeAdvice(advice) : "Weighing the re-roll…"}
        </Text>
        <Icon name="ChevronRight" tone="muted" />
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  card: { borderRadius: RADIUS.md },
  body: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.xs },
  headline: { alignItems: "center", justifyContent: "space-between" },
  wipe: { marginBottom: -SPACE.xs },
  amounts: { alignItems: "flex-end", gap: SPACE.xs, flexShrink: 1 },
  basis: { gap: 2 },
  advice: {
    marginHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
