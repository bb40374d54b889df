import type { ReactNode } from "react";
import { View } from "react-native";
import { FigureRow } from "../../components/Figure";
import { Group, Section } from "../../components/Group";
import { Icon } from "../../components/Icon";
import { StatRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import {
  type Figures,
  type Note,
  type StageMeans,
  type WeaponExplanation,
  explain,
} from "../../engine";
import type { Duel } from "../../models/game";
import { formatMean } from "../../utils/format";
import { describeNote } from "../../utils/ruleWording";
import { formatRoll, weaponLine } from "../../utils/statLines";

function NoteLine({ note }: { note: Note }): ReactNode {
  const tone = note.skipped ? "muted" : "text";
  const text = describeNote(note);
  return (
    <View
      accessible
      role="note"
      aria-label={`${note.skipped ? "Not applied" : "Applied"}. ${text}`}
      style={layout.row}
    >
      <Icon
        name={note.skipped ? "X" : "Check"}
        size={14}
        tone={note.skipped ? "muted" : "accentText"}
      />
      <Text tone={tone} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

interface WeaponPartProps {
  explanation: WeaponExplanation;
  stages: StageMeans;
}

function WeaponPart({ explanation, stages }: WeaponPartProps): ReactNode {
  const { weapon, copies, hitsOn, woundsOn, savesOn, invulnerable, chosenOver, notes } =
    explanation;
  const chain = [
    `${formatMean(stages.attacks)} attacks`,
    `${formatMean(stages.hits)} hits`,
    `${formatMean(stages.wounds)} wounds`,
    `${formatMean(stages.unsaved)} unsaved`,
  ];
  return (
    <View style={layout.padded}>
      <Text size="large" bold>{`${copies}× ${weapon.name}`}</Text>
      <Text size="caption" tone="muted">
        {weaponLine(weapon)}
      </Text>
      {chosenOver.length > 0 && (
        <Text
          size="caption"
          tone="muted"
        >{`Chosen over ${chosenOver.map(({ name }) => name).join(", ")}`}</Text>
      )}
      <FigureRow
        figures={[
          ["To hit", hitsOn === null ? "Auto" : formatRoll(hitsOn)],
          ["To wound", formatRoll(woundsOn)],
          ["Save", formatRoll(savesOn, invulnerable ? "++" : "+")],
          ["Damage", formatMean(stages.damage, 2)],
        ]}
      />
      <Text size="caption" tone="muted">
        {chain.map((link) => link.replace(" ", "\u00a0")).join(" → ")}
      </Text>
      {notes.map((note, index) => (
        <NoteLine key={index} note={note} />
      ))}
    </View>
  );
}

export function Weapons({ duel, outcome }: { duel: Duel; outcome: Figures }): ReactNode {
  const { weapons } = explain(duel.situation, duel.attacker, duel.defender);
  const note =
    weapons.length > 0
      ? "Rolls are what the die must show, modifiers included. Damage is the mean before overkill."
      : "No weapon attacks: all are switched off or belong to another phase.";
  return (
    <Section title="Weapon by weapon" note={note}>
      <Group>
        {weapons.map((explanation, index) => (
          <WeaponPart
            key={explanation.weapon.id}
            explanation={explanation}
            stages={outcome.weaponStages[index]}
          />
        ))}
        {outcome.mortalDamage.map(({ name, mean }, index) => (
          <StatRow key={index} label={name} value={`${formatMean(mean, 2)} mortal wounds`} />
        ))}
      </Group>
    </Section>
  );
}
