import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Group } from "../../components/Group";
import { ListRow } from "../../components/Rows";
import { Segmented } from "../../components/Segmented";
import { Sheet, type SheetControl } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import type { Kind, Profile } from "../../models/profile";
import { configChanged } from "../../state/simulation";
import { selectChosen, selectConfig } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { counted, formatCount } from "../../utils/format";
import {
  FURTHER_TOGGLES,
  GLOBAL_TOGGLES,
  describeHold,
  describeRules,
  poolName,
} from "../../utils/toggles";
import { Chooser } from "./Chooser";
import { ConfigChip, Options } from "./Options";

const MOST_NAMES = 12;

function names(profiles: readonly Profile[]): string {
  return profiles
    .slice(0, MOST_NAMES)
    .map(({ name }) => name)
    .join(", ");
}

export function Setup(): ReactNode {
  const dispatch = useAppDispatch();
  const config = useAppSelector(selectConfig);
  const { attackers, defenders } = useAppSelector(selectChosen);
  const [sheet, setSheet] = useState<Kind | "options" | null>(null);
  const close = (): void => setSheet(null);
  const control = (name: typeof sheet): SheetControl => ({ open: sheet === name, onClose: close });
  const toggles = [...GLOBAL_TOGGLES, ...FURTHER_TOGGLES.filter((toggle) => toggle.isOn(config))];
  const heldFor = describeHold(
    config,
    attackers.flatMap((attacker) => attacker.weapons),
  );

  const side = (kind: Kind, profiles: readonly Profile[]): ReactNode => (
    <ListRow
      leading={kind === "attacker" ? "Swords" : "Shield"}
      title={profiles.length > 0 ? counted(profiles.length, kind) : `Choose ${kind}s`}
      subtitle={profiles.length > 0 ? names(profiles) : undefined}
      trailing="ChevronRight"
      onPress={() => setSheet(kind)}
    />
  );

  return (
    <View style={layout.sections}>
      <Group>
        {side("attacker", attackers)}
        {side("defender", defenders)}
      </Group>
      {attackers.length > 1 && (
        <Segmented
          label="Attack"
          options={[true, false].map((shared) => [shared, poolName(shared)] as const)}
          value={config.sharedPool !== false}
          onChange={(sharedPool) => dispatch(configChanged({ sharedPool }))}
        />
      )}
      <View style={layout.wrap}>
        {toggles.map((toggle) => (
          <ConfigChip key={toggle.label} toggle={toggle} />
        ))}
      </View>
      {heldFor && <Text tone="muted">{heldFor}</Text>}
      <Group>
        <ListRow
          leading="SlidersHorizontal"
          title="More options"
          subtitle={`${describeRules(config)} · ${formatCount(config.iterations)} iterations · seed ${config.seed}`}
          trailing="ChevronRight"
          onPress={() => setSheet("options")}
        />
      </Group>
      <Sheet title="Attackers" {...control("attacker")}>
        <Chooser kind="attacker" onDone={close} />
      </Sheet>
      <Sheet title="Defenders" {...control("defender")}>
        <Chooser kind="defender" onDone={close} />
      </Sheet>
      <Sheet title="Options" {...control("options")}>
        <Options />
      </Sheet>
    </View>
  );
}
