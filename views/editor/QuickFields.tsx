// A quick unit, as one line or stat by stat. Each follows what is typed in the other.
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useEffect, useState } from "react";
import { type FieldValues, FormProvider, useForm } from "react-hook-form";
import { View } from "react-native";
import type { z } from "zod";
import { MOST_LETTERS, type Unclear, readLine } from "../../analysis/quick/readLine";
import { writeLine } from "../../analysis/quick/writeLine";
import { Button } from "../../components/Button";
import { Chip, ChipStrip } from "../../components/Chip";
import { FieldError, TextField } from "../../components/TextField";
import { layout } from "../../components/theme";
import { quickProfile, schemaOfQuick } from "../../models/game";
import type { Draft } from "../../models/profile";
import { STANDARD_TARGETS } from "../../models/standardTargets";
import { type Stat, StatFields } from "./StatFields";
import { toSchemaInput } from "./formValues";
import { SAVE_STATS, weaponStats } from "./unitStats";

interface QuickFieldsProps {
  /** The last unit that made sense. */
  unit: Draft;
  /** With null while what is typed makes no unit. */
  onChange: (unit: Draft | null) => void;
  /** Further stats, in a row of their own. */
  more?: Stat[];
  /** Further chips, beside an attack's Melee. */
  children?: ReactNode;
}

const MODELS: Stat = { key: "models", label: "Models", short: "Count" };
const TOUGHNESS: Stat = { key: "toughness", label: "Toughness", short: "T" };
const SHORT: Record<string, string> = { invuln: "Inv", woundsPerModel: "W" };

function statsOf(unit: Draft): Stat[] {
  if ("weapons" in unit) {
    const stats = weaponStats(unit.weapons[0]);
    return [
      { ...MODELS, label: "Attacking models" },
      ...stats.map((stat) => ({ ...stat, key: `weapons.0.${stat.key}` })),
    ];
  }
  const saves = SAVE_STATS.map((stat) => ({
    ...stat,
    short: SHORT[stat.key] ?? stat.short,
    placeholder: "–",
  }));
  return [MODELS, TOUGHNESS, ...saves];
}

export function QuickFields({ unit, onChange, more, children }: QuickFieldsProps): ReactNode {
  const schema = schemaOfQuick({ record: unit }) as z.ZodType<Draft, FieldValues>;
  const form = useForm<FieldValues, unknown, Draft>({
    defaultValues: unit,
    mode: "onChange",
    resolver: (values, ...rest) => zodResolver(schema)(toSchemaInput(values), ...rest),
  });
  const [line, setLine] = useState<{ text: string } & Partial<Unclear>>({ text: writeLine(unit) });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, type }) => {
          if (type !== "change") return;
          const { data = null } = schema.safeParse(toSchemaInput(values));
          if (data) setLine({ text: writeLine(data) });
          onChange(data);
        },
      }),
    [form, schema, onChange],
  );
  // What made no sense went with the fields, when their sheet closed.
  const [opening] = useState(unit);
  useEffect(() => onChange(opening), [onChange, opening]);
  const show = (next: Draft, text = writeLine(next)): void => {
    setLine({ text });
    form.reset(next);
    onChange(next);
  };
  const typeLine = (text: string): void => {
    const read = readLine(text, unit);
    if (!("why" in read)) return show(read, text);
    setLine({ text, ...read });
    onChange(null);
  };
  const weapon = "weapons" in unit ? unit.weapons[0] : undefined;
  const isMelee = weapon?.kind === "melee";
  return (
    <FormProvider {...form}>
      <View style={layout.stack}>
        <TextField
          label={weapon ? "Attack" : "Target"}
          placeholder={weapon ? "20 shots 3+ S4 AP-1 D1 lethal hits" : "10x T4 3+ 5++ W2"}
          autoCapitalize="none"
          enterKeyHint="done"
          selectTextOnFocus
          maxLength={MOST_LETTERS}
          value={line.text}
          onChangeText={typeLine}
          invalid={!!line.why}
        />
        <FieldError message={line.why} />
        {line.choices && (
          <View style={layout.columns}>
            {line.choices.map(([label, text]) => (
              <Button key={label} grow label={label} onPress={() => typeLine(text)} />
            ))}
          </View>
        )}
        <StatFields stats={statsOf(unit)} />
        <ChipStrip>
          {weapon ? (
            <Chip
              label="Melee"
              on={isMelee}
              onPress={() =>
                show({
                  ...unit,
                  weapons: [{ ...weapon, kind: isMelee ? "ranged" : "melee" }],
                })
              }
            />
          ) : (
            STANDARD_TARGETS.map((preset) => {
              const text = writeLine(quickProfile(preset));
              return (
                <Chip
                  key={preset.id}
                  label={preset.record.name}
                  on={text === line.text}
                  onPress={() => typeLine(text)}
                />
              );
            })
          )}
          {children}
        </ChipStrip>
        {more && <StatFields stats={more} />}
      </View>
    </FormProvider>
  );
}
