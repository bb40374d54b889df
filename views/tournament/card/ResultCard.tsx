import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { LiveTable } from "../../../analysis/game/table";
import { hazardOf } from "../../../analysis/result/hazard";
import { Touch } from "../../../components/Touch";
import { RADIUS, SPACE, layout, useTheme } from "../../../components/theme";
import { playSafe } from "../../../state/game/taps";
import { useAppDispatch } from "../../../state/store";
import { HazardLine } from "../../result/HazardLine";
import { useAppNavigation } from "../../routes";
import { useCard } from "../useCard";
import { useIsCramped } from "../useIsCramped";
import { Figures } from "./Figures";
import { FocusSteps } from "./FocusSteps";
import { AdviceLine, FightBackLine } from "./FollowUps";
import { SmallPrint } from "./SmallPrint";

interface ResultCardProps {
  table: LiveTable;
  onAdvice: () => void;
  onWeapons: () => void;
}

export function ResultCard({ table, onAdvice, onWeapons }: ResultCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const backgroundColor = useTheme().surface;
  const cramped = useIsCramped();
  const size = cramped ? "caption" : "body";
  const { fight } = table;
  const outcome = useCard(fight.attack);
  const played = outcome?.solution.played[fight.fighters.indexOf(fight.inHand)];
  const hazard = played && hazardOf(fight.inHand, played, fight.inHand.attacker);
  const advice = <AdviceLine table={table} size={size} onPress={onAdvice} />;
  return (
    <View style={[styles.card, { backgroundColor }]}>
      {/* Words that don't fit scroll in here, so that they never push the controls about. */}
      <View style={layout.fill}>
        <ScrollView
          testID="card-scroller"
          nestedScrollEnabled
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={StyleSheet.absoluteFill}
          contentContainerStyle={styles.content}
        >
          <View testID="result-card" style={styles.content}>
            <Touch
              accessibilityHint="Opens the full result"
              onPress={() => navigation.navigate("Result", {})}
              style={styles.body}
            >
              <Figures fight={fight} outcome={outcome} size={size} />
              {fight.fighters.some(({ phase }) => phase !== "shooting") && (
                <FightBackLine table={table} size={size} />
              )}
            </Touch>
            <SmallPrint
              table={table}
              solution={outcome?.solution}
              brief={cramped}
              onWeapons={onWeapons}
            />
          </View>
          {hazard && (
            <View style={styles.hazard}>
              <HazardLine
                hazard={hazard}
                named={fight.fighters.length > 1}
                size="caption"
                onSafe={() => dispatch(playSafe(hazard))}
              />
            </View>
          )}
          {fight.fighters.length > 1 && <FocusSteps table={table} outcome={outcome} />}
          {cramped && advice}
        </ScrollView>
      </View>
      {!cramped && advice}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: 120, borderRadius: RADIUS.md },
  hazard: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  content: { flexGrow: 1 },
  body: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.xs },
});
