import type { ReactNode } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Chip, ChipStrip } from "../../components/Chip";
import { SPACE } from "../../components/theme";
import { hasBothKinds } from "../../models/game";
import { selectDuel, selectSituation } from "../../state/gameSelectors";
import { useAppSelector } from "../../state/store";
import {
  COVER,
  FURTHER_TOGGLES,
  GRENADE,
  HALF_RANGE,
  LETHAL_HITS,
  PHASES,
  PLUS_TO_HIT,
  PLUS_TO_WOUND,
  SAVE_REROLL,
  TANK_SHOCK,
} from "../../utils/toggles";
import { WorthChip } from "./WorthChip";

const ALWAYS = [HALF_RANGE, COVER, SAVE_REROLL, PLUS_TO_HIT, GRENADE, TANK_SHOCK];
// One more line of chips fits; the card names all that are on.
const MOST_EXTRAS = 3;

export function ToggleRow({ onMore }: { onMore: () => void }): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const situation = useAppSelector(selectSituation);
  const hasPhases = useAppSelector((state) => {
    const duel = selectDuel(state);
    return duel !== null && hasBothKinds(duel.attacker);
  });
  const usual = [...(hasPhases ? PHASES.slice(0, 2) : [LETHAL_HITS, PLUS_TO_WOUND]), ...ALWAYS];
  const extras = FURTHER_TOGGLES.filter(
    (toggle) => toggle.isOn(situation) && !usual.includes(toggle),
  );
  const inOneLine = height / fontScale < 720 || width / fontScale < 360;
  const style = !inOneLine && styles.third;
  const chips = (toggles: typeof usual): ReactNode =>
    toggles.map((toggle) => <WorthChip key={toggle.label} toggle={toggle} style={style} />);
  const more = (
    <Chip
      icon="SlidersHorizontal"
      label="More"
      spokenLabel="More modifiers"
      detail={extras.length > 0 ? `${extras.length} on` : undefined}
      onPress={onMore}
      style={style}
    />
  );

  if (inOneLine) {
    return (
      <ChipStrip>
        {more}
        {chips([...extras, ...usual])}
      </ChipStrip>
    );
  }
  // Extras go on top, so that nothing under the thumb moves when one comes or goes.
  return (
    <View style={styles.lines}>
      {extras.length > 0 && <View style={styles.grid}>{chips(extras.slice(0, MOST_EXTRAS))}</View>}
      <View style={styles.grid}>
        {chips(usual)}
        {more}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.xs },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  third: { flexBasis: "30%", flexGrow: 1, paddingLeft: 10, paddingRight: SPACE.xs },
});
