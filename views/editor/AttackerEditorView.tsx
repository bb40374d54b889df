import { type ReactNode, type Ref, useRef } from "react";
import { useFormState } from "react-hook-form";
import { type FlatList, StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Section } from "../../components/Group";
import { SortableList } from "../../components/SortableList";
import { FieldError } from "../../components/TextField";
import { SPACE, layout } from "../../components/theme";
import { carriersIn } from "../../models/army/carriers";
import { partsOf } from "../../models/army/parts";
import { LIMITS } from "../../models/limits";
import type { Attacker, Defender } from "../../models/profile";
import { selectAttackersById, selectProfile } from "../../state/selectors";
import { useAppSelector } from "../../state/store";
import type { ViewProps } from "../routes";
import { Abilities } from "./Abilities";
import { Editor } from "./Editor";
import { ErrorAnchor } from "./ErrorAnchor";
import { ArmyFold, DamagedFold, UnitFields } from "./UnitFields";
import { WeaponCard } from "./WeaponCard";
import { FormLabels, FormText } from "./fields";
import { attackerValues, newWeapon } from "./formValues";
import { useCards } from "./useCards";
import { useCountsFollowModels } from "./useCountsFollowModels";

type List = FlatList<{ id: string }>;

interface AttackerFieldsProps {
  list: Ref<List>;
  top: Ref<View>;
  ability?: number;
  stored?: Attacker;
  defender?: Defender;
}

function AttackerFields({ list, top, ability, stored, defender }: AttackerFieldsProps): ReactNode {
  useCountsFollowModels(stored, defender);
  const { items, cardAt, add, move } = useCards("weapons", (_, count) => count === 1);
  const { weapons: problem } = useFormState().errors;
  const error = (problem?.root?.message ?? problem?.message) as string | undefined;

  const header = (
    <View ref={top} collapsable={false} style={[layout.gutter, styles.block]}>
      <UnitFields next="weapons.0.name" />
      <ErrorAnchor error={error}>
        <Section title="Weapons" note="They attack in this order.">
          <FieldError message={error} />
        </Section>
      </ErrorAnchor>
    </View>
  );
  const footer = (
    <View style={[layout.gutter, styles.block]}>
      <Button
        icon="Plus"
        label="Add weapon"
        disabled={items.length >= LIMITS.weapons}
        onPress={() => add(newWeapon(items.length + 1))}
      />
      <FormLabels name="tags" label="Tags" placeholder="Elite, anti-tank…" />
      <FormText name="notes" label="Notes" multiline autoCorrect />
      <ArmyFold />
      <DamagedFold />
      <Abilities kind="attacker" wanted={ability} />
    </View>
  );
  return (
    <SortableList
      ref={list}
      items={items}
      onMove={move}
      header={header}
      footer={footer}
      renderRow={({ id }, index) => (
        <WeaponCard
          {...cardAt(index, id)}
          count={items.length}
          carriers={carriersIn(defender)}
          onMove={(to) => move(index, to)}
        />
      )}
    />
  );
}

export function AttackerEditorView({ route }: ViewProps<"AttackerEditor">): ReactNode {
  const { id, otherRoleOf, ability } = route.params;
  const stored = useAppSelector((state) => selectAttackersById(state).get(id ?? ""));
  const other = useAppSelector((state) => selectProfile(state, otherRoleOf ?? ""));
  const defender = useAppSelector(
    ({ library }) => partsOf(library).byId.get(id ?? otherRoleOf ?? "")?.defender,
  );
  const list = useRef<List>(null);
  const top = useRef<View>(null);
  return (
    <Editor
      kind="attacker"
      params={route.params}
      initialValues={() => attackerValues(stored, other)}
      contentTop={top}
      scrollTo={(offset) => list.current?.scrollToOffset({ offset })}
    >
      <AttackerFields list={list} top={top} ability={ability} stored={stored} defender={defender} />
    </Editor>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
