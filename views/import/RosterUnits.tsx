import type { ReactNode } from "react";
import { View } from "react-native";
import { attachVerb } from "../../analysis/attaching";
import { Group } from "../../components/Group";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { nameKey } from "../../models/names";
import { modelCount } from "../../models/profile";
import { type Roles, byUnit, leadsOf } from "../../transfer/armies/units";
import type { ArmyUpdate } from "../../transfer/armies/update";
import { counted } from "../../utils/format";
import { formatPoints } from "../../utils/statLines";

function describe(unit: Roles): string {
  const { attacker, defender, roles } = unit;
  const leads = leadsOf(unit);
  return [
    counted(modelCount(defender ?? roles[0]), "model"),
    counted(attacker?.weapons.length ?? 0, "weapon"),
    leads && `${attachVerb(unit)} ${leads}`,
  ]
    .filter(Boolean)
    .join(" · ");
}

interface UnitRowProps {
  unit: Roles;
  /** What an update does to it. */
  change?: string;
  remarks: string[];
}

function UnitRow({ unit, change, remarks }: UnitRowProps): ReactNode {
  const { points } = unit.roles[0];
  return (
    <View accessible style={layout.padded}>
      <View style={layout.columns}>
        <Text bold style={layout.fill}>
          {unit.name}
        </Text>
        <Text tone="muted">{formatPoints(points)}</Text>
      </View>
      <Text tone="muted">{describe(unit)}</Text>
      {change && <Text tone="accentText">{change}</Text>}
      {remarks.map((text) => (
        <Text key={text} size="caption">
          {text}
        </Text>
      ))}
    </View>
  );
}

interface RosterUnitsProps {
  update: ArmyUpdate;
  updates: boolean;
}

/** The army as it will be. What an update touches comes first, then what was guessed. */
export function RosterUnits({ update, updates }: RosterUnitsProps): ReactNode {
  const units = byUnit(update);
  const changes = new Map([
    ...(updates ? update.added : []).map((name) => [name, "New"] as const),
    ...update.changed.map(({ name, what }) => [name, `Changed: ${what.join(", ")}`] as const),
  ]);
  const { remarks } = update;
  const noted = new Map<string, Set<string>>();
  for (const { unit, text } of remarks) {
    noted.set(nameKey(unit), new Set(noted.get(nameKey(unit))).add(text));
  }
  const rank = ({ name }: Roles): number =>
    changes.has(name) ? 0 : noted.has(nameKey(name)) ? 1 : 2;
  return (
    <Group>
      {[...units.values()]
        .sort((a, b) => rank(a) - rank(b))
        .map((unit) => (
          <UnitRow
            key={unit.name}
            unit={unit}
            change={changes.get(unit.name)}
            remarks={[...(noted.get(nameKey(unit.name)) ?? [])]}
          />
        ))}
      {remarks
        .filter(({ unit }) => !units.has(nameKey(unit)))
        .map(({ unit, text }, index) => (
          <View key={index} accessible style={layout.padded}>
            <Text bold>{unit}</Text>
            <Text size="caption">{text}</Text>
          </View>
        ))}
    </Group>
  );
}
