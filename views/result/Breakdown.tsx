import type { ReactNode } from "react";
import { groupLosses } from "../../analysis/result/breakdown";
import type { ApplyPlan, Detail } from "../../analysis/result/detail";
import type { FollowUps } from "../../analysis/result/followUps";
import type { Hazard } from "../../analysis/result/hazard";
import { rollsNoDice } from "../../analysis/result/resultWording";
import { Group, Section } from "../../components/Group";
import { StatRow } from "../../components/Rows";
import { targetLeft } from "../../models/attack";
import { Attackers } from "./Attackers";
import { Charts } from "./Charts";
import { HazardLine } from "./HazardLine";
import { Means } from "./Means";
import { NotCounted } from "./NotCounted";
import { RerollPlans } from "./RerollPlans";
import { Summary } from "./Summary";
import { Verdicts } from "./Verdicts";
import { Weapons } from "./Weapons";

// Every plan of every attacker is solved with all the others, so the work grows as the square.
const MOST_ADVISED = 8;

interface BreakdownProps {
  detail: Detail;
  followUps: FollowUps;
  /** Absent when no plan can be applied, as when the results are out of date. */
  onApply?: ApplyPlan;
  onSafe?: (hazard: Hazard) => void;
}

function GroupLosses({ detail }: { detail: Detail }): ReactNode {
  const rows = groupLosses(detail);
  if (rows.length === 0) return null;
  return (
    <Section title="Losses by group">
      <Group>
        {rows.map(([name, losses], at) => (
          <StatRow key={at} label={name} value={losses} />
        ))}
      </Group>
    </Section>
  );
}

function CommandPoints({ detail, onApply }: BreakdownProps): ReactNode {
  const { attackers, before = [] } = detail;
  const advised = attackers.length <= MOST_ADVISED;
  const note = !advised
    ? `Worked out for up to ${MOST_ADVISED} attackers together, and for each one in its own result.`
    : before.length > 0
      ? "Worked out for this attacker alone, against a fresh unit."
      : undefined;
  return (
    <Section title="Command-point re-roll" note={note}>
      {advised && <RerollPlans attack={detail} onApply={onApply} />}
    </Section>
  );
}

/** The answer, then the weapons that give it, then the charts. */
export function Breakdown(props: BreakdownProps): ReactNode {
  const { detail, followUps } = props;
  const { attackers, outcome } = detail;
  const { models } = targetLeft(detail);
  const happens = models > 0 && !rollsNoDice(outcome);
  return (
    <>
      <Summary detail={detail} />
      <Means outcome={outcome} />
      {detail.hazards?.map((hazard) => (
        <HazardLine
          key={hazard.attackerId}
          hazard={hazard}
          named={attackers.length > 1}
          onSafe={props.onSafe}
        />
      ))}
      {happens && <Verdicts detail={detail} followUps={followUps} />}
      {happens && <GroupLosses detail={detail} />}
      {attackers.length === 1 ? (
        <Weapons attack={detail} attacker={attackers[0]} figures={outcome} />
      ) : (
        <Attackers detail={detail} />
      )}
      {happens && <Charts outcome={outcome} models={models} />}
      {happens && <CommandPoints {...props} />}
      <NotCounted leftOut={detail.leftOut} />
    </>
  );
}
