// A defender's further stat lines, for models that differ from the rest.
import type { ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Section } from "../../components/Group";
import { layout } from "../../components/theme";
import { LIMITS } from "../../models/limits";
import { type Group, groupSchema } from "../../models/profile";
import { counted } from "../../utils/format";
import { defenderLine } from "../../utils/statLines";
import { Fold, NEEDS_CORRECTING } from "./Fold";
import { StatFields } from "./StatFields";
import { FormFlag, FormText } from "./fields";
import { BODY_STATS, SAVE_STATS } from "./unitStats";
import { type Card, useCards } from "./useCards";

function StatLineCard({ name, index, open, onOpen, focus, onRemove }: Card): ReactNode {
  const typed = useWatch({ name }) as Group | undefined;
  if (!typed) return null;
  const title = typed.name.trim() || `Stat line ${index + 2}`;
  const { data: line } = groupSchema.safeParse(typed);
  const summary = line
    ? `${counted(line.models, "model")} · ${defenderLine(line)}`
    : NEEDS_CORRECTING;
  return (
    <View role="group" aria-label={`Stat line ${index + 2}`}>
      <Fold {...{ name, title, summary, open, onOpen }}>
        <FormText
          name={`${name}.name`}
          label="Model name"
          next={`${name}.models`}
          selectTextOnFocus
          {...focus}
        />
        <StatFields at={`${name}.`} stats={BODY_STATS} next={`${name}.save`} />
        <StatFields at={`${name}.`} stats={SAVE_STATS} />
        <View style={layout.wrap}>
          <FormFlag name={`${name}.character`} label="Character" />
          <Button grow kind="danger" label="Remove stat line" onPress={() => onRemove(title)} />
        </View>
      </Fold>
    </View>
  );
}

export function StatLines(): ReactNode {
  const { items, cardAt, add } = useCards("groups", () => false);
  const { getValues } = useFormContext<Group>();
  const addLine = (): void => {
    const { toughness, save, invuln, woundsPerModel, fnp } = getValues();
    const own = {
      name: `Stat line ${items.length + 2}`,
      models: 1,
      points: null,
      character: false,
    };
    add({ ...own, toughness, save, invuln, woundsPerModel, fnp });
  };
  return (
    <View style={layout.stack}>
      {items.length > 0 && (
        <Section
          title="Further stat lines"
          note="Their models come on top of those above. Their points are part of the unit’s."
        />
      )}
      {items.map(({ id }, index) => (
        <StatLineCard key={id} {...cardAt(index, id)} />
      ))}
      <Button
        icon="Plus"
        label="Add stat line"
        disabled={items.length >= LIMITS.groups}
        onPress={addLine}
      />
    </View>
  );
}
