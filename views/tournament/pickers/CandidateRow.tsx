import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  type Question,
  fieldCandidate,
  fightWith,
  kindFor,
  teamFor,
} from "../../../analysis/game/candidates";
import { describeCasualties } from "../../../analysis/game/cardWording";
import { hasAttacked } from "../../../analysis/game/firing";
import { describeLeft } from "../../../analysis/game/pickWording";
import type { Fight } from "../../../analysis/game/table";
import { type Yardstick, figuresOf } from "../../../analysis/game/yardstick";
import { PHASE_NAMES } from "../../../analysis/modifierWording";
import { ListRow } from "../../../components/Rows";
import { Text } from "../../../components/Text";
import { whatIsLeft } from "../../../models/army";
import type { Fielded } from "../../../models/game";
import type { Profile } from "../../../models/profile";
import { useCard } from "../useCard";

interface PreviewProps {
  fight: Fight;
  yardstick: Yardstick;
  /** What the attack would be brought to, rather than one unit's own. */
  running: boolean;
}

function Preview({ fight, yardstick, running }: PreviewProps): ReactNode {
  const solution = useCard(fight.attack)?.solution;
  const [first, second] = solution ? figuresOf(solution, yardstick) : ["…", " "];
  return (
    <View style={styles.preview}>
      <Text bold>{running ? `→ ${first}` : first}</Text>
      <Text size="caption" tone="muted">
        {second}
      </Text>
    </View>
  );
}

interface CandidateRowProps extends Question {
  profile: Profile;
  yardstick: Yardstick;
  isRecent: boolean;
  namesArmy: boolean;
  onPress: (unit: Fielded) => void;
}

/** A unit, what is left of it, and what picking it would do. */
export function CandidateRow(props: CandidateRowProps): ReactNode {
  const { table, purpose, charging, profile, yardstick, isRecent, namesArmy, onPress } = props;
  const unit = fieldCandidate(table, kindFor(purpose), profile.id);
  if (!unit) return null;
  const question = { table, purpose, charging };
  const fight = fightWith(question, unit);
  const fighter = fight?.fighters.find(({ id }) => purpose === "defender" || id === unit.id);
  const adding = purpose === "focus fire";
  const picked =
    purpose === "defender" ? [table.target] : adding ? teamFor(question, unit) : [table.attacker];
  const isPicked = picked.some((each) => each?.id === unit.id);
  const about = [
    namesArmy && profile.army,
    purpose !== "defender" && (fighter?.hasAttacked ?? hasAttacked(table, unit))
      ? "Has attacked"
      : fighter && fighter.phase !== table.game.phase && PHASE_NAMES[fighter.phase],
    describeLeft(unit, kindFor(purpose)),
  ];
  return (
    <ListRow
      title={profile.name}
      subtitle={about.filter(Boolean).join(" · ")}
      note={describeCasualties(whatIsLeft(unit.unit, unit.overlay)) ?? undefined}
      checked={adding ? isPicked : undefined}
      leading={isPicked ? "CircleCheck" : isRecent ? "Clock" : undefined}
      onPress={() => onPress(unit)}
    >
      {fight && !(adding && isPicked) && (
        <Preview fight={fight} yardstick={yardstick} running={adding} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: "flex-end" } });
