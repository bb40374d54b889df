import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "../../components/Button";
import { type Options, optionsOf } from "../../components/Segmented";
import { layout } from "../../components/theme";
import { LIMITS } from "../../models/limits";
import type { Reroll, SustainedHits } from "../../models/ruleValues";
import { FormChoice, FormFlag, FormText } from "./fields";
import { useUnfolded } from "./useUnfolded";

const MODIFIERS: Options<number> = [
  [-1, "-1"],
  [0, "0"],
  [1, "+1"],
];
const SUSTAINED: Options<SustainedHits> = [
  [0, "None"],
  [1, "1"],
  [2, "2"],
  [3, "3"],
  ["D3", "D3"],
];
const REROLLS = optionsOf<Reroll>({
  none: "None",
  ones: "1s",
  failed: "Failed",
  nonCritical: "Non-crit",
});
const FLAGS = {
  lethalHits: "Lethal Hits",
  devastatingWounds: "Devastating Wounds",
  twinLinked: "Twin-Linked",
  blast: "Blast",
  autoHits: "Auto Hits",
  ignoresCover: "Ignores Cover",
  heavy: "Heavy",
  lance: "Lance",
};
const FOLDED_TEXT = ["rapidFire", "melta", "criticalHitOn", "blastAttacks"];

function AntiFields({ name }: { name: string }): ReactNode {
  const { fields, append, remove } = useFieldArray({ name });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={layout.columns}>
          <View style={styles.keyword}>
            <FormText
              name={`${name}.${index}.keyword`}
              label="Anti keyword"
              autoCapitalize="characters"
              placeholder="VEHICLE"
            />
          </View>
          <FormText name={`${name}.${index}.threshold`} label="Critical on" keyboard="number" />
          <View style={styles.remove}>
            <IconButton
              icon="X"
              label={`Remove Anti rule ${index + 1}`}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      <Button
        icon="Plus"
        label="Add Anti rule"
        disabled={fields.length >= LIMITS.labels}
        onPress={() => append({ keyword: "", threshold: 4 }, { shouldFocus: false })}
      />
    </>
  );
}

/** `name` is the path of one weapon's rules. */
export function RuleFields({ name }: { name: string }): ReactNode {
  const [open, toggle] = useUnfolded(
    FOLDED_TEXT.map((key) => `${name}.${key}`),
    false,
  );
  return (
    <>
      <View style={layout.wrap}>
        {Object.entries(FLAGS).map(([key, label]) => (
          <FormFlag key={key} name={`${name}.${key}`} label={label} />
        ))}
      </View>
      <FormChoice name={`${name}.sustainedHits`} label="Sustained Hits" options={SUSTAINED} />
      <AntiFields name={`${name}.anti`} />
      <Button
        icon={open ? "ChevronUp" : "ChevronDown"}
        label={open ? "Fewer rules" : "More rules"}
        onPress={toggle}
      />
      {open && (
        <>
          <FormChoice name={`${name}.hitMod`} label="Hit modifier" options={MODIFIERS} />
          <FormChoice name={`${name}.woundMod`} label="Wound modifier" options={MODIFIERS} />
          <FormChoice name={`${name}.rerollHits`} label="Re-roll hits" options={REROLLS} />
          <FormChoice name={`${name}.rerollWounds`} label="Re-roll wounds" options={REROLLS} />
          <View style={layout.wrap}>
            <FormText
              name={`${name}.rapidFire`}
              label="Rapid Fire"
              keyboard="dice"
              placeholder="None"
            />
            <FormText name={`${name}.melta`} label="Melta" keyboard="number" />
          </View>
          <View style={layout.wrap}>
            <FormText name={`${name}.criticalHitOn`} label="Critical hit on" keyboard="number" />
            <FormText name={`${name}.blastAttacks`} label="Blast attacks per 5" keyboard="number" />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  keyword: { flexGrow: 3, flexBasis: 110 },
  remove: { paddingTop: 20 },
});
