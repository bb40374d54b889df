import type { ReactNode } from "react";
import { View } from "react-native";
import { idleWeapons, mortalsMissed } from "../../analysis/result/breakdown";
import { describeMortals } from "../../analysis/result/resultWording";
import { describeNote } from "../../analysis/result/ruleWording";
import { FigureRow } from "../../components/Figure";
import { Group, Section } from "../../components/Group";
import { Icon } from "../../components/Icon";
import { StatRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { type Figures, type StageMeans, type WeaponExplanation, explain } from "../../engine";
import type { Attack, Attacking } from "../../models/attack";
import { formatMean } from "../../utils/format";
import { formatRoll, weaponLine } from "../../utils/statLines";

function Tick({ applied, text }: { applied: boolean; text: string }): ReactNode {
  return (
    <View
      accessible
      role="note"
      aria-label={`${applied ? "Applied" : "Not applied"}. ${text}`}
      style={layout.row}
    >
      <Icon name={applied ? "Check" : "X"} size={14} tone={applied ? "accentText" : "muted"} />
      <Text tone={applied ? "text" : "muted"} style={layout.fill}>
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
      {chosenOver.length > 0 && (
        <Tick applied text={`Chosen over ${chosenOver.map(({ name }) => name).join(", ")}`} />
      )}
      {notes.map((note, index) => (
        <Tick key={index} applied={!note.skipped} text={describeNote(note)} />
      ))}
    </View>
  );
}

interface WeaponsProps {
  attack: Attack;
  attacker: Attacking;
  /** Of this attacker. */
  figures: Figures;
}

/** Each weapon, then each source of mortal wounds, then what does not attack. */
export function WeaponRows({ attack, attacker, figures }: WeaponsProps): ReactNode {
  const explanation = explain(attack.situation, attacker, attack.defender);
  const idle = [
    ...mortalsMissed(attack.situation, attacker, figures),
    ...idleWeapons(attacker, explanation),
  ];
  const noted = idle.length + explanation.weapons.length > 0 ? idle : ["No weapon is switched on"];
  return (
    <Group>
      {explanation.weapons.map((each, at) => (
        <WeaponPart key={each.weapon.id} explanation={each} stages={figures.weaponStages[at]} />
      ))}
      {figures.mortalDamage.map((mortals, at) => (
        <StatRow key={at} label={mortals.name} value={describeMortals(mortals)} />
      ))}
      {noted.length > 0 && (
        <View style={layout.padded}>
          {noted.map((text, at) => (
            <Tick key={at} applied={false} text={text} />
          ))}
        </View>
      )}
    </Group>
  );
}

export function Weapons(props: WeaponsProps): ReactNode {
  const note =
    "Rolls are what the die must show, modifiers included. Damage is the mean before overkill.";
  return (
    <Section
      title="Weapon by weapon"
      note={props.figures.stageMeans.attacks > 0 ? note : undefined}
    >
      <WeaponRows {...props} />
    </Section>
  );
}
