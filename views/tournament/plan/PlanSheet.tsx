import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { planOf } from "../../../analysis/plan/plan";
import { marksIn } from "../../../analysis/plan/roster";
import { describePlan } from "../../../analysis/plan/wording";
import { LiveText } from "../../../components/LiveText";
import { Segmented, optionsOf } from "../../../components/Segmented";
import { layout } from "../../../components/theme";
import { selectTable } from "../../../state/game/selectors";
import { useAppSelector } from "../../../state/store";
import { useSteady } from "../../../state/useLater";
import { AttackerMarks, TargetMarks } from "./Marks";
import { PlanLines } from "./PlanLines";

type Tab = "plan" | "targets" | "attackers";

/** A sheet's content: who attacks what this phase, and what the player knows about the table. */
export function PlanSheet({ onDone }: { onDone: () => void }): ReactNode {
  const table = useAppSelector(selectTable);
  const [tab, setTab] = useState<Tab>(marksIn(table.game).inSight.length > 0 ? "plan" : "targets");
  const { value: plan, fresh } = useSteady(useCallback(() => planOf(table), [table]));
  return (
    <>
      <View style={[layout.gutter, layout.stack]}>
        <View aria-busy={!fresh} style={styles.sentence}>
          <LiveText bold tone={table.game.attacking} testID="plan-sentence">
            {plan ? describePlan(table, plan) : "Working it out…"}
          </LiveText>
        </View>
        <Segmented<Tab> label="Show" options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === "plan" && <PlanLines table={table} plan={plan} fresh={fresh} onDone={onDone} />}
      {tab === "targets" && <TargetMarks table={table} onPlan={() => setTab("plan")} />}
      {tab === "attackers" && <AttackerMarks table={table} />}
    </>
  );
}

const TABS = optionsOf<Tab>({ plan: "Plan", targets: "Targets", attackers: "Attackers" });

// Two lines' room, so that the rows stay put as the sentence changes.
const styles = StyleSheet.create({ sentence: { minHeight: 40, justifyContent: "center" } });
