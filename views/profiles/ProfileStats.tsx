import type { ReactNode } from "react";
import { View } from "react-native";
import { Group, Section } from "../../components/Group";
import { StatRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { type Attacker, type Defender, type Profile, isAttacker } from "../../models/profile";
import type { Weapon } from "../../models/weapon";
import { MISSING } from "../../utils/format";
import { ruleTitle } from "../../utils/ruleWording";
import { DEFENCES, formatPoints, formatRoll, ruleTitles, weaponLine } from "../../utils/statLines";

const listed = (labels: string[]): string => labels.join(", ") || MISSING;

function defenderRows(defender: Defender): string[][] {
  const defences = DEFENCES.filter((rule) => defender[rule]).map((rule) => ruleTitle({ rule }));
  return [
    ["Wounds per model", `${defender.woundsPerModel}`],
    ["Save", formatRoll(defender.save)],
    ["Invulnerable save", formatRoll(defender.invuln, "++")],
    ["Feel No Pain", formatRoll(defender.fnp)],
    ["Rules", listed(defences)],
    ["Keywords", listed(defender.keywords)],
  ];
}

function WeaponStats({ weapon }: { weapon: Weapon }): ReactNode {
  const rules = ruleTitles(weapon.rules);
  const kind = weapon.kind === "melee" ? "Melee" : "Ranged";
  const count = weapon.count === null ? "one per model" : `${weapon.count} in the unit`;
  return (
    <View accessible style={layout.padded}>
      <Text size="large" bold>
        {weapon.name}
      </Text>
      <Text>{weaponLine(weapon)}</Text>
      {rules.length > 0 && <Text tone="accentText">{rules.join(", ")}</Text>}
      <Text size="caption" tone="muted">
        {`${kind} · ${count}${weapon.enabled ? "" : " · switched off"}`}
      </Text>
    </View>
  );
}

function Armament({ attacker }: { attacker: Attacker }): ReactNode {
  return (
    <>
      <Section title="Weapons">
        <Group>
          {attacker.weapons.map((weapon) => (
            <WeaponStats key={weapon.id} weapon={weapon} />
          ))}
        </Group>
      </Section>
      {attacker.notes !== "" && (
        <Section title="Notes">
          <Text selectable>{attacker.notes}</Text>
        </Section>
      )}
    </>
  );
}

export function ProfileStats({ profile }: { profile: Profile }): ReactNode {
  const rows = [
    ["Models", `${profile.models}`],
    ["Toughness", `${profile.toughness}`],
    ...(isAttacker(profile) ? [] : defenderRows(profile)),
    ["Points", formatPoints(profile.points) || MISSING],
    ["Tags", listed(profile.tags)],
  ];
  return (
    <>
      <Group>
        {rows.map(([label, value]) => (
          <StatRow key={label} label={label} value={value} />
        ))}
      </Group>
      {isAttacker(profile) && <Armament attacker={profile} />}
    </>
  );
}
