import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IN_ORDER, MOST_LISTED, assumedApart } from "../../analysis/result/breakdown";
import type { Detail } from "../../analysis/result/detail";
import { describeMortals } from "../../analysis/result/resultWording";
import { Group, Section } from "../../components/Group";
import { ListRow, StatRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { SPACE } from "../../components/theme";
import { solveInSteps } from "../../engine";
import type { Attack, Attacking } from "../../models/attack";
import { useLater } from "../../state/useLater";
import { formatMean } from "../../utils/format";
import { WeaponRows } from "./Weapons";

function Alone({ attack, attacker }: { attack: Attack; attacker: Attacking }): ReactNode {
  const { situation, defender } = attack;
  const solve = useCallback(
    () => solveInSteps(situation, attacker, defender),
    [situation, attacker, defender],
  );
  const solved = useLater(solve);
  return (
    <>
      <Text size="caption" tone="muted" style={styles.alone}>
        {solved
          ? `Alone against the whole unit, it deals ${formatMean(solved.meanDamage, 2)} wounds.`
          : "Working it out…"}
      </Text>
      {solved && <WeaponRows attack={attack} attacker={attacker} figures={solved} />}
    </>
  );
}

function AttackerRow({ detail, place }: { detail: Detail; place: number }): ReactNode {
  const [open, setOpen] = useState(false);
  const attacker = detail.attackers[place];
  return (
    <View>
      <ListRow
        title={`${place + 1}. ${attacker.name}`}
        subtitle={assumedApart(detail, attacker).join(" · ") || undefined}
        subtitleLines={6}
        trailing={open ? "ChevronUp" : "ChevronDown"}
        expanded={open}
        onPress={() => setOpen(!open)}
      >
        {detail.shares && <Text>{formatMean(detail.shares[place], 2)}</Text>}
      </ListRow>
      {open && <Alone attack={detail} attacker={attacker} />}
    </View>
  );
}

/** Each of several attackers' share. A row opens on its weapons. */
export function Attackers({ detail }: { detail: Detail }): ReactNode {
  const { attackers, outcome } = detail;
  const cut = attackers.length > MOST_LISTED ? ` These are the first ${MOST_LISTED}.` : "";
  return (
    <>
      <Section title="Wounds by attacker">
        <Text tone="muted">{IN_ORDER + cut}</Text>
        <Group>
          {attackers.slice(0, MOST_LISTED).map((_, place) => (
            <AttackerRow key={place} detail={detail} place={place} />
          ))}
        </Group>
      </Section>
      {outcome.mortalDamage.length > 0 && (
        <Section title="Mortal wounds" note="Part of the shares above. Means before overkill.">
          <Group>
            {outcome.mortalDamage.slice(0, MOST_LISTED).map((mortals, at) => (
              <StatRow key={at} label={mortals.name} value={describeMortals(mortals)} />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ alone: { paddingHorizontal: SPACE.md } });
