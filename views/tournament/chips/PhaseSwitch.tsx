import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { phaseCaptions } from "../../../analysis/game/chips/phases";
import { setPhase } from "../../../analysis/game/moves/turns";
import { PHASE_NAMES } from "../../../analysis/modifierWording";
import { BAR_TEXT_SCALE, MaxTextScale, Text } from "../../../components/Text";
import { Touch } from "../../../components/Touch";
import { RADIUS, layout, themed } from "../../../components/theme";
import { play } from "../../../state/game";
import { selectLiveTable } from "../../../state/game/selectors";
import { useAppDispatch, useAppSelector } from "../../../state/store";
import { useAfterChips } from "./useAfterChips";

/** Each half shows what the card would. The system's segments have no room for a second line. */
export function PhaseSwitch(): ReactNode {
  const dispatch = useAppDispatch();
  const colours = useColours();
  const chosen = useAppSelector((state) => state.game.phase);
  const table = useAppSelector(selectLiveTable);
  const { value, fresh } = useAfterChips(phaseCaptions, table);
  return (
    <View
      role="radiogroup"
      aria-label="Phase"
      aria-busy={!fresh}
      style={[styles.track, colours.track]}
    >
      <MaxTextScale value={BAR_TEXT_SCALE}>
        {(["shooting", "melee"] as const).map((phase) => {
          const figure = table && (value?.[phase] ?? "…");
          const isChosen = phase === chosen;
          return (
            <Touch
              key={phase}
              role="radio"
              aria-checked={isChosen}
              aria-label={[PHASE_NAMES[phase], figure].filter(Boolean).join(", ")}
              onPress={() => isChosen || dispatch(play(setPhase(phase)))}
              style={[layout.centred, styles.half, isChosen && colours.chosen]}
            >
              <Text bold={isChosen}>{PHASE_NAMES[phase]}</Text>
              {figure && (
                <Text size="caption" tone="muted">
                  {figure}
                </Text>
              )}
            </Touch>
          );
        })}
      </MaxTextScale>
    </View>
  );
}

const useColours = themed((theme) => ({
  track: { backgroundColor: theme.surface },
  chosen: { backgroundColor: theme.accentWash, borderColor: theme.accent },
}));

const styles = StyleSheet.create({
  track: { flexDirection: "row", width: "56%", borderRadius: RADIUS.md },
  half: { flex: 1, borderRadius: RADIUS.md, borderWidth: 1, borderColor: "transparent" },
});
