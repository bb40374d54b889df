import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { UnitPick } from "../../analysis/simulate/picks";
import { leadersFor, leadersOf, modelsOf, modelsRange } from "../../analysis/simulate/whatIf";
import { Chip } from "../../components/Chip";
import { Group, Section } from "../../components/Group";
import { StepperRow } from "../../components/Stepper";
import { Labelled, TextField } from "../../components/TextField";
import { layout } from "../../components/theme";
import { unitsOf } from "../../models/army";
import { RANGES } from "../../models/limits";
import type { Tuning } from "../../models/setup";
import { useAppSelector } from "../../state/store";

interface WhatIfProps {
  pick: UnitPick;
  tuning: Tuning;
  onChange: (tuning: Tuning) => void;
}

/** While it is empty, the points follow the models and the leader. */
function PointsField({ pick, tuning, onChange }: WhatIfProps): ReactNode {
  const [refused, setRefused] = useState<string | null>(null);
  const { min, max } = RANGES.points;
  const type = (text: string): void => {
    const isValid = /^\d*$/.test(text) && Number(text) <= max;
    setRefused(isValid ? null : text);
    if (isValid) onChange({ ...tuning, points: text === "" ? undefined : Number(text) });
  };
  return (
    <TextField
      label={pick.unit.parts.length > 1 ? "Points, with its leader" : "Points"}
      inputMode="numeric"
      value={refused ?? String(tuning.points ?? "")}
      placeholder={String(pick.unit.points ?? "")}
      error={refused === null ? undefined : `Enter a whole number from ${min} to ${max}`}
      onChangeText={type}
      onBlur={() => setRefused(null)}
    />
  );
}

function LeaderChips({ pick, tuning, onChange }: WhatIfProps): ReactNode {
  const units = useAppSelector((state) => unitsOf(state.library));
  const offered = leadersFor(units, pick.original);
  if (offered.length === 0) return null;
  const [now, usual] = [pick.unit, pick.original].map((unit) =>
    leadersOf(unit).map(({ id }) => id),
  );
  const choose = (id: string | null): void => {
    // Of two leaders, a second tap on the one that is left brings both back.
    const isUsual =
      usual.length > 1 ? id !== null && id === tuning.leaderId : id === (usual[0] ?? null);
    onChange({ ...tuning, leaderId: isUsual ? undefined : id });
  };
  return (
    <Labelled label="Leader">
      <View style={layout.wrap}>
        <Chip label="No leader" on={now.length === 0} onPress={() => choose(null)} />
        {offered.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            spokenLabel={`${name} leading`}
            on={now.includes(id)}
            onPress={() => choose(id)}
          />
        ))}
      </View>
    </Labelled>
  );
}

/** A copy's size, cost and leader. */
export function WhatIfSettings(props: WhatIfProps): ReactNode {
  const { pick, tuning, onChange } = props;
  const { unit, original, kind } = pick;
  return (
    <Section title="What if">
      <View style={layout.stack}>
        <Group>
          <StepperRow
            label="Models"
            value={modelsOf(unit, kind)}
            range={modelsRange(original)}
            onChange={(models) =>
              onChange({
                ...tuning,
                models: models === modelsOf(original, kind) ? undefined : models,
              })
            }
          />
        </Group>
        <PointsField {...props} />
        <LeaderChips {...props} />
      </View>
    </Section>
  );
}
