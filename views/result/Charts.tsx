import type { ReactNode } from "react";
import type { Outcome } from "../../analysis/result/resultWording";
import { AtLeastTable } from "../../components/AtLeast";
import { Group, Section } from "../../components/Group";
import { Histogram } from "../../components/Histogram";
import { StatRow } from "../../components/Rows";
import type { StageMeans } from "../../engine";
import { formatMean } from "../../utils/format";

const STAGES: [keyof StageMeans, string][] = [
  ["attacks", "Attacks"],
  ["hits", "Hits"],
  ["wounds", "Wounds"],
  ["unsaved", "Failed saves"],
  ["damage", "Damage"],
];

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

/** With one model left, a chart of models slain would only repeat the wipe chance. */
export function Charts({ outcome, models }: { outcome: Outcome; models: number }): ReactNode {
  const { damageChances, slainChances, meanDamage, meanSlain, stageMeans } = outcome;
  return (
    <>
      <Distribution subject="Wounds dealt" chances={damageChances} mean={meanDamage} />
      {models > 1 && (
        <Distribution subject="Models slain" chances={slainChances} mean={meanSlain} />
      )}
      <Section
        title="Stage by stage"
        note="Means of every die, also those rolled after the unit is dead. Failed saves include Devastating Wounds."
      >
        <Group>
          {STAGES.map(([stage, label]) => (
            <StatRow key={stage} label={label} value={formatMean(stageMeans[stage], 2)} />
          ))}
          <StatRow label="Wasted on overkill" value={formatMean(outcome.wastedDamage, 2)} />
        </Group>
      </Section>
    </>
  );
}
