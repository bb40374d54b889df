import { type ReactNode, useEffect, useState } from "react";
import { useFormContext } from "react-hook-form";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { layout } from "../../../components/theme";
import { LIMITS } from "../../../models/limits";
import { FormText } from "../fields";
import { typable } from "../formValues";
import { useCards } from "../useCards";
import { RulePartCard } from "./RulePartCard";
import { readOwnRule } from "./readOwnRule";
import { NEW_PART, type RuleValues, savesAlike, typableParts } from "./ruleValues";

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** The rule's text and its effects. Effects and units follow the text until they are changed by hand. */
export function RuleEffects(): ReactNode {
  const { watch, getValues, setValue } = useFormContext<RuleValues>();
  const { items, cardAt, add, replace } = useCards("parts", () => false);
  const [read, setRead] = useState(() => readOwnRule(getValues("name"), getValues("text")));
  const [hasTyped, setHasTyped] = useState(false);
  const [isBehind, setIsBehind] = useState(false);

  useEffect(() => {
    const { unsubscribe } = watch((_, { name: changed }) => {
      if (changed !== "text" && changed !== "name") return;
      const { name, text, parts, units } = getValues();
      const next = readOwnRule(name, text);
      if (changed === "text") setHasTyped(true);
      setRead(next);
      if (!isSame(next.units, read.units) && isSame(units, typable(read.units))) {
        setValue("units", typable(next.units));
      }
      if (isSame(next.parts, read.parts)) return;
      const isEmpty = parts.every(({ effects }) => Object.keys(effects).length === 0);
      const follows =
        (isEmpty && next.parts.length > 0) || savesAlike(parts, typableParts(read.parts));
      if (follows) replace(typableParts(next.parts));
      if (changed === "text") setIsBehind(!follows && next.parts.length > 0);
    });
    return unsubscribe;
  }, [read, watch, getValues, setValue, replace]);

  const catchUp = (): void => {
    replace(typableParts(read.parts));
    setIsBehind(false);
  };
  // One rule is one switch.
  const addPart = (): void => {
    const { enabled, switch: owner } = getValues("parts")[0] ?? NEW_PART;
    add({ ...NEW_PART, enabled, switch: owner });
  };
  const showsNote = hasTyped && read.note !== "" && (read.parts.length > 0 || items.length === 0);
  return (
    <View style={layout.stack}>
      <FormText
        name="text"
        label="What it does"
        placeholder="Type or paste: +1 to wound, Lethal Hits"
        multiline
      />
      {showsNote && (
        <Text size="caption" tone="accentText">
          {read.note}
        </Text>
      )}
      {isBehind && <Button label="Take the effects from the text" onPress={catchUp} />}
      {items.map(({ id }, index) => (
        <RulePartCard key={id} {...cardAt(index, id)} />
      ))}
      <Button
        icon="Plus"
        label={items.length > 0 ? "Add other effects" : "Add effects by hand"}
        disabled={items.length >= LIMITS.abilities}
        onPress={addPart}
      />
    </View>
  );
}
