import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Group } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { SPACE, layout, useTheme } from "../../components/theme";
import { fieldedAttacker, survivors, woundsLostBy } from "../../models/game";
import type { Kind, Profile } from "../../models/profile";
import { selectPickedAttacker, selectPickedDefender } from "../../state/gameSelectors";
import { useAppSelector } from "../../state/store";
import { defenderLine } from "../../utils/statLines";

interface PicksProps {
  onPick: (kind: Kind) => void;
  onCasualties: (kind: Kind) => void;
}

interface PickRowProps extends PicksProps {
  kind: Kind;
  profile?: Profile;
  subtitle?: string;
  /** What is left of the unit, such as "7/10" and "models". */
  strength?: [figure: string, unit: string];
}

function PickRow({
  kind,
  profile,
  subtitle,
  strength,
  onPick,
  onCasualties,
}: PickRowProps): ReactNode {
  const borderColor = useTheme().line;
  const role = kind === "attacker" ? "Attacker" : "Target";
  return (
    <ListRow
      leading={kind === "attacker" ? "Swords" : "Shield"}
      title={profile?.name ?? (kind === "attacker" ? "Pick an attacker" : "Pick a target")}
      titleLines={2}
      subtitle={subtitle}
      spokenLabel={profile && `${role}: ${profile.name}`}
      trailing={profile ? undefined : "ChevronRight"}
      onPress={() => onPick(kind)}
      actions={
        strength && (
          <Touch
            aria-label={`${role} casualties: ${strength.join(" ")} left`}
            onPress={() => onCasualties(kind)}
            style={[layout.centred, styles.strength, { borderColor }]}
          >
            <Text size="large" bold tone="accentText">
              {strength[0]}
            </Text>
            <Text size="caption" tone="muted">
              {strength[1]}
            </Text>
          </Touch>
        )
      }
    />
  );
}

export function Picks(handlers: PicksProps): ReactNode {
  const units = useAppSelector((state) => state.game.units);
  const targets = useAppSelector((state) => state.game.targets);
  const attacker = useAppSelector(selectPickedAttacker);
  const defender = useAppSelector(selectPickedDefender);
  const attackers = attacker && fieldedAttacker(attacker, units[attacker.id]).models;
  const left = defender && survivors(defender, woundsLostBy(defender, { targets }));
  return (
    <Group>
      <PickRow
        {...handlers}
        kind="attacker"
        profile={attacker}
        strength={attacker && [`${attackers}/${attacker.models}`, "models"]}
      />
      <PickRow
        {...handlers}
        kind="defender"
        profile={defender}
        subtitle={defender && defenderLine(defender)}
        strength={
          left &&
          (defender.models > 1
            ? [`${left.models}/${defender.models}`, "models"]
            : [`${left.wounds}/${defender.woundsPerModel}`, "wounds"])
        }
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  strength: {
    minWidth: 68,
    paddingHorizontal: SPACE.sm,
    borderLeftWidth: StyleSheet.hairlineWidth,
  },
});
