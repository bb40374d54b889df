import { type ReactNode, type Ref, useRef, useState } from "react";
import { useFieldArray, useFormContext, useFormState } from "react-hook-form";
import { type FlatList, StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Section } from "../../components/Group";
import { SortableList } from "../../components/SortableList";
import { FieldError } from "../../components/TextField";
import { SPACE, layout } from "../../components/theme";
import { LIMITS } from "../../models/limits";
import { rulesSchema } from "../../models/weapon";
import { selectAttackersById } from "../../state/selectors";
import { useAppSelector } from "../../state/store";
import type { ViewProps } from "../routes";
import { Editor } from "./Editor";
import { ErrorAnchor } from "./ErrorAnchor";
import { WeaponCard } from "./WeaponCard";
import { FormLabels, FormText, UnitFields } from "./fields";
import { useFormUndo } from "./useFormUndo";

type List = FlatList<{ id: string }>;

function newWeapon(number: number): object {
  const stats = { attacks: "1", skill: 3, strength: 4, ap: 0, damage: "1" };
  const use = { kind: "ranged", count: null, enabled: true };
  return { name: `Weapon ${number}`, ...use, ...stats, rules: rulesSchema.parse({}) };
}

function AttackerFields({ list, top }: { list: Ref<List>; top: Ref<View> }): ReactNode {
  const { fields, append, insert, move, remove } = useFieldArray({ name: "weapons" });
  const { getValues } = useFormContext();
  const offerUndo = useFormUndo();
  const [unfolded] = useState(() => new Map<string, boolean>());
  const { weapons: problem } = useFormState().errors;
  const error = (problem?.root?.message ?? problem?.message) as string | undefined;

  const removeWeapon = (index: number, title: string): void => {
    const weapon: unknown = getValues(`weapons.${index}`);
    remove(index);
    offerUndo(`Removed ${title}`, () => insert(index, weapon, { shouldFocus: false }));
  };

  const header = (
    <View ref={top} collapsable={false} style={[layout.gutter, styles.block]}>
      <UnitFields />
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
        disabled={fields.length >= LIMITS.weapons}
        onPress={() => append(newWeapon(fields.length + 1), { shouldFocus: false })}
      />
      <FormLabels name="tags" label="Tags" placeholder="Army, role…" />
      <FormText name="notes" label="Notes" multiline autoCorrect />
    </View>
  );
  return (
    <SortableList
      ref={list}
      items={fields}
      onMove={move}
      header={header}
      footer={footer}
      renderRow={({ id }, index) => (
        <WeaponCard
          index={index}
          count={fields.length}
          wasOpen={unfolded.get(id)}
          onUnfolded={(open) => void unfolded.set(id, open)}
          onMove={(to) => move(index, to)}
          onRemove={(title) => removeWeapon(index, title)}
        />
      )}
    />
  );
}

export function AttackerEditorView({ route }: ViewProps<"AttackerEditor">): ReactNode {
  const { id } = route.params;
  const attacker = useAppSelector((state) => selectAttackersById(state).get(id ?? ""));
  const list = useRef<List>(null);
  const top = useRef<View>(null);
  const initialValues = attacker
    ? { ...attacker, tags: [...attacker.tags, ""] }
    : {
        name: "",
        models: 1,
        toughness: 4,
        points: null,
        tags: [""],
        notes: "",
        weapons: [newWeapon(1)],
      };
  return (
    <Editor
      kind="attacker"
      id={id}
      initialValues={initialValues}
      contentTop={top}
      scrollTo={(offset) => list.current?.scrollToOffset({ offset })}
    >
      <AttackerFields list={list} top={top} />
    </Editor>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
