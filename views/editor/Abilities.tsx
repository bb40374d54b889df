import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Section } from "../../components/Group";
import { layout } from "../../components/theme";
import { LIMITS } from "../../models/limits";
import type { Kind } from "../../models/profile";
import { AbilityCard } from "./AbilityCard";
import { newAbility } from "./formValues";
import { useCards } from "./useCards";

/** `wanted` is the index of the ability whose effects the editor opens on. */
export function Abilities({ kind, wanted }: { kind: Kind; wanted?: number }): ReactNode {
  const { items, cardAt, add } = useCards("abilities", (index) => index === wanted);
  const [wantedId] = useState(items[wanted ?? -1]?.id);
  return (
    <View style={layout.stack}>
      {items.length > 0 && <Section title="Abilities" />}
      {items.map(({ id }, index) => (
        <AbilityCard key={id} {...cardAt(index, id)} kind={kind} wanted={id === wantedId} />
      ))}
      <Button
        icon="Plus"
        label="Add ability"
        disabled={items.length >= LIMITS.abilities}
        onPress={() => add(newAbility(kind, items.length + 1))}
      />
    </View>
  );
}
