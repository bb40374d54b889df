import { type ReactNode, useEffect } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "../../components/Button";
import { Group } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import { optionsOf } from "../../components/Segmented";
import { DragHandle } from "../../components/SortableList";
import { SPACE, layout } from "../../components/theme";
import type { Weapon } from "../../models/weapon";
import { weaponLine } from "../../utils/statLines";
import { RuleFields } from "./RuleFields";
import { FormChoice, FormFlag, FormText } from "./fields";
import { useUnfolded } from "./useUnfolded";

const KINDS = optionsOf<Weapon["kind"]>({ ranged: "Ranged", melee: "Melee" });
const AUTOMATIC = { editable: false, value: "Auto" };

interface WeaponCardProps {
  index: number;
  count: number;
  /** How the card was left, since a drag mounts it anew. */
  wasOpen?: boolean;
  onUnfolded: (open: boolean) => void;
  onMove: (to: number) => void;
  onRemove: (title: string) => void;
}

export function WeaponCard(props: WeaponCardProps): ReactNode {
  const { index, count, wasOpen, onUnfolded, onMove, onRemove } = props;
  const name = `weapons.${index}`;
  const weapon = useWatch({ name }) as Weapon | undefined;
  const [open, toggle] = useUnfolded([name], wasOpen ?? (count === 1 || weapon?.id === undefined));
  useEffect(() => onUnfolded(open), [open, onUnfolded]);
  if (!weapon) return null;
  const title = weapon.name.trim() || `Weapon ${index + 1}`;
  const { autoHits } = weapon.rules;

  return (
    <View role="group" aria-label={`Weapon ${index + 1}`} style={[layout.gutter, styles.card]}>
      <Group>
        <ListRow
          title={title}
          subtitle={
            open ? undefined : weaponLine({ ...weapon, skill: autoHits ? null : weapon.skill })
          }
          leading={open ? "ChevronDown" : "ChevronRight"}
          expanded={open}
          onPress={toggle}
          actions={
            // An open card can be taller than the screen, so it moves by its arrows.
            count > 1 && !open && <DragHandle label={`Drag ${title} to reorder`} />
          }
        />
      </Group>
      {open && (
        <>
          <FormText name={`${name}.name`} label="Weapon name" />
          <FormChoice name={`${name}.kind`} label="Kind" options={KINDS} />
          <View style={layout.wrap}>
            <FormText name={`${name}.count`} label="How many" keyboard="number" placeholder="All" />
            <FormText name={`${name}.attacks`} label="Attacks" keyboard="dice" />
            <FormText
              name={`${name}.skill`}
              label="Skill"
              keyboard="number"
              {...(autoHits && AUTOMATIC)}
            />
          </View>
          <View style={layout.wrap}>
            <FormText name={`${name}.strength`} label="Strength" keyboard="number" />
            <FormText
              name={`${name}.ap`}
              label="AP"
              keyboard="number"
              prefix={Number(weapon.ap) > 0 ? "-" : undefined}
            />
            <FormText name={`${name}.damage`} label="Damage" keyboard="dice" />
          </View>
          <RuleFields name={`${name}.rules`} />
          <View style={[layout.wrap, styles.actions]}>
            <FormFlag name={`${name}.enabled`} label="In use" />
            <IconButton
              kind="plain"
              icon="ArrowUp"
              label={`Move ${title} up`}
              disabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              kind="plain"
              icon="ArrowDown"
              label={`Move ${title} down`}
              disabled={index === count - 1}
              onPress={() => onMove(index + 1)}
            />
            <Button grow kind="danger" label="Remove" onPress={() => onRemove(title)} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, paddingBottom: SPACE.sm },
  actions: { paddingBottom: SPACE.lg },
});
