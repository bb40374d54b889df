import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { describeRolls } from "../../analysis/simulate/gridText";
import { abilitiesForAll } from "../../analysis/simulate/switches";
import { Group } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import { Sheet } from "../../components/Sheet";
import { layout } from "../../components/theme";
import { MAIN_MODIFIERS, MODIFIERS } from "../../models/modifiers";
import type { Kind } from "../../models/profile";
import { RULESETS } from "../../models/rulesets";
import { configChanged, modifierTapped } from "../../state/simulation";
import { selectHasMelee, selectInputs, selectPicks } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { counted } from "../../utils/format";
import { AbilityChip } from "./AbilityChip";
import { ArmyChips } from "./ArmyChips";
import { ModifierChips } from "./ModifierChips";
import { Options } from "./Options";
import { PhaseChoice } from "./PhaseChoice";
import type { Picking } from "./PicksSheet";
import { useOwnSettings } from "./useOwnSettings";

const MOST_NAMES = 12;

interface SetupProps {
  onPick: (picking: Picking) => void;
}

function Side({ kind, onPick }: SetupProps & { kind: Kind }): ReactNode {
  const picks = useAppSelector((state) => selectPicks(state, kind));
  const ownSettings = useOwnSettings();
  const names = picks.slice(0, MOST_NAMES).map(({ name }) => name);
  const adjusted = picks.filter(ownSettings).map((pick) => `${pick.name}: ${ownSettings(pick)}`);
  return (
    <View style={layout.stack}>
      <Group>
        <ListRow
          leading={kind === "attacker" ? "Swords" : "Shield"}
          title={picks.length > 0 ? counted(picks.length, kind) : `Choose ${kind}s`}
          subtitle={names.join(", ") || undefined}
          note={adjusted.join(" · ") || undefined}
          trailing="ChevronRight"
          onPress={() => onPick({ kind })}
        />
      </Group>
      <ArmyChips kind={kind} />
    </View>
  );
}

export function Setup({ onPick }: SetupProps): ReactNode {
  const dispatch = useAppDispatch();
  const { config, modifiers, abilities, phase, attackers, defenders } =
    useAppSelector(selectInputs);
  const hasMelee = useAppSelector(selectHasMelee);
  const [optionsOpen, setOptionsOpen] = useState(false);
  const shown = MODIFIERS.filter(
    (each) => MAIN_MODIFIERS.includes(each) || modifiers.includes(each.id),
  );

  return (
    <View style={layout.sections}>
      <Side kind="attacker" onPick={onPick} />
      <Side kind="defender" onPick={onPick} />
      {(hasMelee || phase !== "all") && (
        <PhaseChoice
          value={phase}
          onChange={(value) => dispatch(configChanged({ phase: value }))}
        />
      )}
      <ModifierChips
        modifiers={shown}
        on={modifiers}
        onTap={(modifier) => dispatch(modifierTapped(modifier))}
      >
        {abilitiesForAll([...attackers, ...defenders], abilities).map((ability) => (
          <AbilityChip key={ability.key} ability={ability} />
        ))}
      </ModifierChips>
      <Group>
        <ListRow
          leading="SlidersHorizontal"
          title="More options"
          subtitle={`${RULESETS[config.ruleset].name} rules · ${describeRolls(config)}`}
          trailing="ChevronRight"
          onPress={() => setOptionsOpen(true)}
        />
      </Group>
      <Sheet title="Options" open={optionsOpen} onClose={() => setOptionsOpen(false)}>
        <Options />
      </Sheet>
    </View>
  );
}
