import { type ReactNode, type Ref, useRef } from "react";
import { useFieldArray, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";
import { Button } from "../../components/Button";
import { Section } from "../../components/Group";
import { KEYBOARD_AWARE } from "../../components/Page";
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

type List = FlatList<{ id: string }>;

function newWeapon(number: number): object {
  const stats = { attacks: "1", skill: 3, strength: 4, ap: 0, damage: "1" };
  const use = { kind: "ranged", count: null, enabled: true };
  return { name: `Weapon ${number}`, ...use, ...stats, rules: rulesSchema.parse({}) };
}

function AttackerFields({ list, top }: { list: Ref<List>; top: Ref<View> }): ReactNode {
  const { fields, append, move, remove } = useFieldArray({ name: "weapons" });
  const { weapons: problem } = useFormState().errors;
  const error = (problem?.root?.message ?? problem?.message) as string | undefined;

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
    <DraggableFlatList
      {...KEYBOARD_AWARE}
      ref={list}
      data={fields}
      keyExtractor={({ id }) => id}
      // Every weapon stays mounted, so that Save can scroll to any error.
      initialNumToRender={LIMITS.weapons}
      removeClippedSubviews={false}
      // Past the platforms' scroll thresholds, so that scrolling wins unless a handle is held.
      activationDistance={20}
      onDragEnd={({ from, to }) => from !== to && move(from, to)}
      containerStyle={layout.fill}
      style={layout.fill}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item, drag }) => {
        const index = fields.findIndex(({ id }) => id === item.id);
        return (
          <WeaponCard
            index={index}
            count={fields.length}
            onDrag={drag}
            onMove={(to) => move(index, to)}
            onRemove={() => remove(index)}
          />
        );
      }}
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
