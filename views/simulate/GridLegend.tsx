import type { ReactNode } from "react";
import { Section } from "../../components/Group";
import { Segmented } from "../../components/Segmented";
import { Text } from "../../components/Text";
import type { Run } from "../../state/run";
import { METRICS, type Metric } from "../../utils/metrics";
import { describeSituation } from "../../utils/toggles";

const SHADINGS = METRICS.map((metric) => [metric, metric.name] as const);

interface GridLegendProps {
  run: Run;
  metric: Metric;
  onChange: (metric: Metric) => void;
}

export function GridLegend({ run, metric, onChange }: GridLegendProps): ReactNode {
  const several = run.attackers.length > 1;
  const pool =
    run.config.sharedPool === false
      ? "Each alone: every attacker meets a fresh unit. Combined is all of them in order."
      : "Together, in order: later attackers meet what is left, so they look worse.";
  const star = several ? " ★ marks each target’s best attacker." : "";
  return (
    <Section title="Results" note={`Shaded by the chosen figure.${star} Tap a cell for details.`}>
      <Text tone="muted" testID="grid-legend">
        {describeSituation(run.config)}
      </Text>
      {several && <Text>{pool}</Text>}
      <Segmented label="Shade by" options={SHADINGS} value={metric} onChange={onChange} />
    </Section>
  );
}
