import type { ReactNode } from "react";
import { View } from "react-native";
import { describeRule } from "../../analysis/ruleSwitches";
import type { UnitPick } from "../../analysis/simulate/picks";
import { type Switch, switchesOf, withSwitchTapped } from "../../analysis/simulate/switches";
import { Button } from "../../components/Button";
import { Group, Section } from "../../components/Group";
import { Page } from "../../components/Page";
import { ListRow } from "../../components/Rows";
import { Text } from "../../components/Text";
import { layout } from "../../components/theme";
import { MODIFIERS, modifiersFor } from "../../models/modifiers";
import { type Tuning, UNTUNED, sideOf, withTap } from "../../models/setup";
import { tuned } from "../../state/simulation";
import { copyPick, removePicks, resetPick } from "../../state/simulationPicks";
import { selectTuning } from "../../state/simulationSelectors";
import { useAppDispatch, useAppSelector } from "../../state/store";
import { ruleTitles, weaponLine } from "../../utils/statLines";
import { AllocationChips } from "../result/AllocationChips";
import { ModifierSections } from "./ModifierChips";
import { PhaseChoice } from "./PhaseChoice";
import { WhatIfSettings } from "./WhatIfSettings";

function describe(each: Switch): string {
  if ("rule" in each) return describeRule(each.rule);
  const { weapon } = each;
  const rules = [`${weapon.count}× ${weapon.kind}`, ...ruleTitles(weapon.rules)];
  return `${weaponLine(weapon)}\n${[...rules, ...(weapon.choice ? ["either/or"] : [])].join(" · ")}`;
}

function plansOn({ key }: Switch, { rerollWeaponId, cpAttackReroll }: Tuning): string | undefined {
  const plans = [
    key === rerollWeaponId && "it meets the save re-roll",
    key === cpAttackReroll?.weaponId && `it re-rolls one ${cpAttackReroll.roll} roll`,
  ].filter(Boolean);
  return plans.length > 0 ? `When it attacks, ${plans.join(" and ")}` : undefined;
}

interface SwitchesProps {
  title: string;
  switches: Switch[];
  tuning: Tuning;
  onChange: (tuning: Tuning) => void;
}

function Switches({ title, switches, tuning, onChange }: SwitchesProps): ReactNode {
  if (switches.length === 0) return null;
  return (
    <Section title={title}>
      <Group>
        {switches.map((each) => (
          <ListRow
            key={each.key}
            title={each.name}
            subtitle={describe(each)}
            subtitleLines={4}
            note={plansOn(each, tuning)}
            checked={each.on}
            onPress={() => onChange(withSwitchTapped(tuning, each, switches))}
          />
        ))}
      </Group>
    </Section>
  );
}

interface UnitSettingsProps {
  pick: UnitPick;
  onCopied: (copyId: string) => void;
  onDone: () => void;
}

/** A sheet's content: the phase, weapons, abilities and modifiers of one chosen unit. */
export function UnitSettings({ pick, onCopied, onDone }: UnitSettingsProps): ReactNode {
  const { id, kind } = pick;
  const dispatch = useAppDispatch();
  const forAll = useAppSelector((state) => state.simulation);
  const { modifiers, phase } = forAll;
  const tuning = useAppSelector((state) => selectTuning(state, id));
  const change = (next: Tuning): void => void dispatch(tuned({ id, tuning: next }));
  const switches = switchesOf(pick, forAll, tuning);
  const weapons = switches.filter((each) => "weapon" in each);
  const abilities = switches.filter((each) => "rule" in each);
  const hasPhases =
    kind === "attacker" &&
    (weapons.some(({ weapon }) => weapon.kind === "melee") ||
      phase === "melee" ||
      tuning.phase !== null);
  const remove = (): void => {
    dispatch(removePicks(kind, [pick]));
    onDone();
  };

  return (
    <>
      <Page>
        <Text tone="muted">
          {pick.copy > 0
            ? "Change this copy to compare it with the original. It is no part of your list."
            : "Changes here are for this unit in the simulation. Its profile stays as it is."}
        </Text>
        <View style={layout.wrap}>
          <Button grow label="Add a copy" onPress={() => onCopied(dispatch(copyPick(pick)))} />
          <Button
            grow
            label="Reset"
            disabled={tuning === UNTUNED}
            onPress={() => dispatch(resetPick(pick))}
          />
          <Button grow label="Remove" onPress={remove} />
        </View>
        {pick.copy > 0 && <WhatIfSettings pick={pick} tuning={tuning} onChange={change} />}
        {hasPhases && (
          <PhaseChoice
            value={tuning.phase ?? phase}
            onChange={(own) => change({ ...tuning, phase: own === phase ? null : own })}
          />
        )}
        {kind === "defender" && (
          <AllocationChips
            target={{ unit: pick.unit, overlay: { allocation: tuning.allocation } }}
            onChange={(allocation) => change({ ...tuning, allocation })}
          />
        )}
        <Switches title="Abilities" switches={abilities} tuning={tuning} onChange={change} />
        <Switches title="Weapons" switches={weapons} tuning={tuning} onChange={change} />
        <ModifierSections
          modifiers={MODIFIERS.filter((each) => sideOf(each) === kind)}
          on={modifiersFor(modifiers, tuning)}
          onTap={(modifier) => change(withTap(modifiers, tuning, modifier))}
        />
      </Page>
      <View style={[layout.gutter, layout.footer]}>
        <Button kind="primary" label="Done" onPress={onDone} />
      </View>
    </>
  );
}
