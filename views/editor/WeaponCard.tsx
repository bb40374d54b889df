import type { ReactNode } from "react";
import { get, useController, useFormContext, useFormState, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { DragHandle } from "../../components/SortableList";
import { SPACE, layout } from "../../components/theme";
import { type Weapon, weaponSchema } from "../../models/weapon";
import { ruleTitles, weaponLine } from "../../utils/statLines";
import { CarriedBy } from "./CarriedBy";
import { EitherOr } from "./EitherOr";
import { Fold, NEEDS_CORRECTING } from "./Fold";
import { StatFields } from "./StatFields";
import { FormAgainst, FormFlag, FormText } from "./fields";
import { sharedChoice } from "./formValues";
import { FormRules } from "./rules/FormRules";
import { weaponStats } from "./unitStats";
import type { Card } from "./useCards";
import { useOpenOnError, useUnfolded } from "./useUnfolded";

/** What a folded card adds to its name, and its lines below: the weapon as it would be saved. */
function folded(typed: Weapon, carriers: string[]): { marks: string; summary: string } {
  const { data: weapon } = weaponSchema.safeParse(typed);
  if (!weapon) return { marks: "", summary: NEEDS_CORRECTING };
  const { count, line, kind, enabled, choice, against, rules } = weapon;
  const marks = [count && `×${count}`, kind === "melee" && "melee", !enabled && "off"];
  const carrier = carriers[line ?? -1];
  const rest = [
    choice && "Either/or",
    against && `Against ${against}`,
    ...ruleTitles(rules),
    carrier && `Carried by ${carrier}`,
  ];
  return {
    marks: marks.map((mark) => (mark ? ` · ${mark}` : "")).join(""),
    summary: `${weaponLine(weapon)}\n${rest.filter(Boolean).join(", ")}`.trim(),
  };
}

function MeleeChip({ name }: { name: string }): ReactNode {
  const { field } = useController({ name });
  const on = field.value === "melee";
  return <Chip label="Melee" on={on} onPress={() => field.onChange(on ? "ranged" : "melee")} />;
}

interface WeaponCardProps extends Card {
  count: number;
  carriers: string[];
  onMove: (to: number) => void;
}

export function WeaponCard(props: WeaponCardProps): ReactNode {
  const { name, index, count, carriers, open, onOpen, focus, onMove, onRemove } = props;
  const weapon = useWatch({ name }) as Weapon | undefined;
  const { getValues } = useFormContext();
  const more = useUnfolded();
  useOpenOnError(!!get(useFormState().errors, `${name}.against`), more);
  if (!weapon) return null;
  const title = weapon.name.trim() || `Weapon ${index + 1}`;
  const choices = (getValues("weapons") as Weapon[]).map(({ choice }) => choice);
  const { marks, summary } = folded(
    { ...weapon, choice: sharedChoice(weapon.choice, choices) },
    carriers,
  );
  const arrow = (icon: "ArrowUp" | "ArrowDown", way: string, to: number): ReactNode => (
    <IconButton
      kind="plain"
      icon={icon}
      label={`Move ${title} ${way}`}
      disabled={to < 0 || to === count}
      onPress={() => onMove(to)}
    />
  );

  return (
    <View role="group" aria-label={`Weapon ${index + 1}`} style={[layout.gutter, styles.card]}>
      <Fold
        {...{ name, open, onOpen, summary }}
        title={open && weapon.enabled ? title : title + marks}
        actions={count > 1 && !open && <DragHandle label={`Drag ${title} to reorder`} />}
      >
        <View style={layout.columns}>
          <View style={styles.name}>
            <FormText
              name={`${name}.name`}
              label="Weapon name"
              next={`${name}.count`}
              selectTextOnFocus
              {...focus}
            />
          </View>
          <View style={layout.fill}>
            <FormText
              name={`${name}.count`}
              label="How many"
              keyboard="number"
              placeholder="All"
              next={`${name}.attacks`}
            />
          </View>
        </View>
        <StatFields at={`${name}.`} stats={weaponStats(weapon)} />
        <FormRules name={`${name}.rules`} site="weapon">
          <MeleeChip name={`${name}.kind`} />
        </FormRules>
        <CarriedBy name={`${name}.line`} carriers={carriers} />
        <View style={layout.wrap}>
          <Button
            grow
            label={more.open ? "Less" : "More"}
            onPress={() => more.onOpen(!more.open)}
          />
          {count > 1 && arrow("ArrowUp", "up", index - 1)}
          {count > 1 && arrow("ArrowDown", "down", index + 1)}
          <Button grow kind="danger" label="Remove" onPress={() => onRemove(title)} />
        </View>
        {more.open && (
          <>
            <View style={layout.wrap}>
              <FormFlag name={`${name}.enabled`} label="In use" />
            </View>
            <EitherOr index={index} />
            <FormAgainst name={`${name}.against`} />
          </>
        )}
        <View style={styles.card} />
      </Fold>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.sm },
  name: { flex: 3 },
});
