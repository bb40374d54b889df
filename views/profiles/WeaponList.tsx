import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Group, Section } from "../../components/Group";
import { Text } from "../../components/Text";
import { ACCENT, SPACE, layout } from "../../components/theme";
import { linesIn } from "../../models/army/carriers";
import { partsOf } from "../../models/army/parts";
import { nameKey } from "../../models/names";
import type { Attacker } from "../../models/profile";
import { WEAPON_KINDS, type Weapon } from "../../models/weapon";
import { useAppSelector } from "../../state/store";
import { describeAgainst } from "../../utils/abilityWording";
import { ruleTitles } from "../../utils/statLines";
import { StatStrip } from "./StatStrip";

/** Weapons that share a choice stand together, where the first of them is. */
function inSets(weapons: readonly Weapon[]): Weapon[][] {
  const sets = new Map<string, Weapon[]>();
  for (const weapon of weapons) {
    const key = weapon.choice === null ? weapon.id : nameKey(weapon.choice);
    sets.set(key, [...(sets.get(key) ?? []), weapon]);
  }
  return [...sets.values()];
}

function WeaponStats({ weapon, attacker }: { weapon: Weapon; attacker: Attacker }): ReactNode {
  const { models, weapons } = attacker;
  const { name, count, enabled, kind, skill, against } = weapon;
  const defender = useAppSelector(
    ({ library }) => partsOf(library).byId.get(attacker.id)?.defender,
  );
  const carrier = defender?.groups.length ? linesIn(defender)[weapon.line ?? -1] : undefined;
  const rules = [...ruleTitles(weapon.rules), ...(against ? [describeAgainst(against)] : [])];
  // The bracket can't reach the other kind's list.
  const rivals =
    inSets(weapons)
      .find((set) => set.includes(weapon))
      ?.filter((each) => each.kind !== kind) ?? [];
  const tone = enabled ? "text" : "muted";
  return (
    <View accessible testID="weapon" style={layout.padded}>
      <View style={layout.row}>
        <Text size="large" bold tone={tone} style={layout.fill}>
          {`${count ?? carrier?.models ?? models}× ${name}`}
        </Text>
        {!enabled && (
          <Text size="caption" bold tone="muted">
            Switched off
          </Text>
        )}
      </View>
      {carrier && <Text size="caption" tone="muted">{`Carried by ${carrier.name}`}</Text>}
      <StatStrip
        tone={tone}
        stats={[
          ["A", weapon.attacks],
          [kind === "melee" ? "WS" : "BS", skill === null ? "Auto" : `${skill}+`],
          ["S", weapon.strength],
          ["AP", -weapon.ap || 0],
          ["D", weapon.damage],
        ]}
      />
      {rules.length > 0 && <Text tone={enabled ? "accentText" : "muted"}>{rules.join(", ")}</Text>}
      {rivals.length > 0 && (
        <Text
          size="caption"
          bold
          tone="accentText"
        >{`Either this or ${rivals.map((each) => `${each.name} (${each.kind})`).join(" or ")}`}</Text>
      )}
    </View>
  );
}

export function WeaponList({ attacker }: { attacker: Attacker }): ReactNode {
  return WEAPON_KINDS.map((kind) => {
    const sets = inSets(attacker.weapons.filter((weapon) => weapon.kind === kind));
    if (sets.length === 0) return null;
    return (
      <Section key={kind} title={kind === "melee" ? "Melee weapons" : "Ranged weapons"}>
        <Group>
          {sets.map((set) => (
            <View key={set[0].id}>
              {set.map((weapon, at) => (
                <View key={weapon.id}>
                  {set.length > 1 && (
                    <Text
                      size="caption"
                      bold
                      tone="accentText"
                      style={[styles.either, at === 0 && styles.first]}
                    >
                      {at === 0 ? "Either" : "or"}
                    </Text>
                  )}
                  <WeaponStats weapon={weapon} attacker={attacker} />
                </View>
              ))}
              {set.length > 1 && <View style={styles.bracket} />}
            </View>
          ))}
        </Group>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  either: { paddingHorizontal: SPACE.md, marginBottom: -SPACE.sm },
  first: { paddingTop: SPACE.md },
  bracket: {
    position: "absolute",
    left: 0,
    top: SPACE.md,
    bottom: SPACE.md,
    width: 3,
    backgroundColor: ACCENT,
  },
});
