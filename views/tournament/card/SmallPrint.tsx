import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/Text";
import { type WeaponExplanation, explain } from "../../../engine";
import { isDamaged } from "../../../models/army";
import type { LiveTable } from "../../../analysis/game/table";
import { weaponLabel } from "../../../analysis/result/adviceWording";
import { describeIdle } from "../../../analysis/game/cardWording";
import { ruleTitle } from "../../../analysis/result/ruleWording";
import { PHASE_NAMES, RULESET_NAMES } from "../../../analysis/modifierWording";
import { abilitiesFor, modifierToggle, modifiersThatAreOn } from "../../../analysis/game/chips/toggles";
import { whyForbidden } from "../../../analysis/game/chips/worth";

/** Everything that is switched on. A command point is named only while its weapon attacks. */
function settingsOf(table: LiveTable, explained: WeaponExplanation[]): string[] {
  const weapons = explained.map(({ weapon }) => weapon);
  const nameOf = (weaponId?: string | null): string | undefined => {
    const weapon = weapons.find(({ id }) => id === weaponId);
    return weapon && weaponLabel(weapon, weapons);
  };
  const { rerollWeaponId, cpAttackReroll } = table.fight.inHand.attacker.situation ?? {};
  const [held, rerolled] = [nameOf(rerollWeaponId), nameOf(cpAttackReroll?.weaponId)];
  const modifiers = modifiersThatAreOn(table).map((chip) => {
    const { label } = modifierToggle(table, chip);
    if (chip.modifier.flag === "cpSaveReroll" && held) return `${label} held for ${held}`;
    const why = whyForbidden(table, chip.modifier);
    return why ? `${label}: ${why}` : label;
  });
  const reroll = rerolled ? [`Re-roll on a ${cpAttackReroll?.roll} roll of ${rerolled}`] : [];
  const { unit, overlay } = table.fight.inHand;
  const damaged = unit.parts.some((part) => isDamaged(part, overlay)) ? ["Damaged: -1 to hit"] : [];
  return [`${RULESET_NAMES[table.ruleset]} rules`, ...damaged, ...modifiers, ...reroll];
}

/** For the attacker in hand: its weapons, the Anti rules set off, and what is on and off. */
export function Basis({ table, brief }: { table: LiveTable; brief: boolean }): ReactNode {
  const { attack, fighters, inHand, target } = table.fight;
  const { weapons } = explain(attack.situation, inHand.attacker, attack.defender);
  const counted = weapons.map(({ weapon, copies }) => `${copies}× ${weapon.name}`).join(", ");
  const anti = weapons.flatMap(({ notes }) =>
    notes.filter((note) => note.rule === "anti" && !note.skipped).map(ruleTitle),
  );
  const idle = describeIdle([...abilitiesFor(table, "attacker"), ...abilitiesFor(table, "target")]);
  return (
    <View style={styles.basis}>
      {!(brief && fighters.length > 1) && (
        <Text size="caption" numberOfLines={brief ? 1 : 2}>
          <Text size="caption" bold>{`${PHASE_NAMES[inHand.phase]}: `}</Text>
          {counted || "no weapon attacks"}
        </Text>
      )}
      {anti.length > 0 && (
        <Text size="caption" bold tone="accentText">
          {`Sets off ${[...new Set(anti)].join(", ")}`}
        </Text>
      )}
      {!table.game.twoSided && inHand.id === target.id && (
        <Text size="caption" bold>
          One unit on both sides. New game offers a mirror match.
        </Text>
      )}
      <Text size="caption" tone="muted">
        {[...settingsOf(table, weapons), idle].filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ basis: { gap: 2 } });
