import { type ReactNode } from "react";
import { AtLeastTable } from "../../components/AtLeast";
import { Group, Section } from "../../components/Group";
import { Histogram } from "../../components/Histogram";
import { StatRow } from "../../components/Rows";
import type { StageMeans } from "../../engine";
import { formatMean } from "../../utils/format";
import { RerollPlans } from "./RerollPlans";
import { Summary } from "./Summary";
import { Weapons } from "./Weapons";
import type { Detail } from "./detail";

const STAGES: [keyof StageMeans, string][] = [
  ["attacks", "Attacks"],
  ["hits", "Hits"],
  ["wounds", "Wounds"],
  ["unsaved", "Failed saves"],
  ["damage", "Damage"],
];
const MOST_SHARES = 40;

function Distribution(props: { subject: string; chances: number[]; mean: number }): ReactNode {
  return (
    <Section title={props.subject}>
      <Group>
        <Histogram {...props} />
        {props.mean > 0 && <AtLeastTable chances={props.chances} />}
      </Group>
    </Section>
  );
}

export function Breakdown({ detail }: { detail: Detail }): ReactNode {
  const { situation, attackers, defender, outcome, before = [], shares = [] } = detail;
  const duel = attackers.length === 1 && { situation, attacker: attackers[0], defender };
  return (
    <>
      <Summary detail={detail} />
      <Distribution
        subject="Wounds dealt"
        chances={outcome.damageChances}
        mean={outcome.meanDamage}
      />
      <Distribution
        subject="Models slain"
        chances={outcome.slainChances}
        mean={outcome.meanSlain}
      />
      <Section
        title="Stage by stage"
        note="Means of every die, also those rolled after the unit is dead. Failed saves include Devastating Wounds."
      >
        <Group>
          {STAGES.map(([stage, label]) => (
            <StatRow key={stage} label={label} value={formatMean(outcome.stageMeans[stage], 2)} />
          ))}
          <StatRow label="Wasted on overkill" value={formatMean(outcome.wastedDamage, 2)} />
        </Group>
      </Section>
      {duel ? (
        <>
          <Weapons duel={duel} outcome={outcome} />
          <Section
            title="Command-point re-roll"
            note={
              before.length > 0
                ? "Worked out for this attacker alone, against a fresh unit."
                : undefined
            }
          >
            <RerollPlans attack={detail} onApply={detail.applyPlan} />
          </Section>
        </>
      ) : (
        <Section
          title="Wounds by attacker"
          note={shares.length > MOST_SHARES ? `The first ${MOST_SHARES}, in order.` : undefined}
        >
          <Group>
            {shares.slice(0, MOST_SHARES).map((wounds, at) => (
              <StatRow key={at} label={attackers[at].name} value={formatMean(wounds, 2)} />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}
