// Inputs bound to the surrounding form by name. The schema reads the typed text on Save.
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, type TextInputProps, View, useWindowDimensions } from "react-native";
import { IconButton } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { type Options, Segmented } from "../../components/Segmented";
import { Text } from "../../components/Text";
import { Labelled, TextField } from "../../components/TextField";
import { layout } from "../../components/theme";
import { ErrorAnchor } from "./ErrorAnchor";

interface FieldProps {
  name: string;
  label: string;
}

const KEYBOARDS = {
  text: { autoCapitalize: "sentences" },
  number: { inputMode: "numeric", selectTextOnFocus: true, enterKeyHint: "done" },
  dice: { autoCapitalize: "characters", selectTextOnFocus: true },
} as const satisfies Record<string, TextInputProps>;

interface FormTextProps extends FieldProps, TextInputProps {
  keyboard?: keyof typeof KEYBOARDS;
  /** Shown before the value, as the minus of AP. */
  prefix?: string;
}

export function FormText({ name, keyboard = "text", prefix, ...rest }: FormTextProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const { fontScale } = useWindowDimensions();
  const error = fieldState.error?.message;
  const inRow = keyboard !== "text" && [styles.stat, { flexBasis: 76 * fontScale }];
  return (
    <ErrorAnchor error={error} style={inRow}>
      <TextField
        {...KEYBOARDS[keyboard]}
        value={`${field.value ?? ""}`}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={error}
        before={prefix && <Text size="large">{prefix}</Text>}
        {...rest}
      />
    </ErrorAnchor>
  );
}

export function FormFlag({ name, label }: FieldProps): ReactNode {
  const { field } = useController({ name });
  return (
    <Chip label={label} on={field.value === true} onPress={() => field.onChange(!field.value)} />
  );
}

export function FormChoice<T>({
  name,
  label,
  options,
}: FieldProps & { options: Options<T> }): ReactNode {
  const { field } = useController({ name });
  return (
    <Labelled label={label}>
      <Segmented
        label={label}
        options={options}
        value={field.value as T}
        onChange={field.onChange}
      />
    </Labelled>
  );
}

/** The value's last item is the text being typed, so Save keeps it without a tap on Add. */
export function FormLabels({ name, label, ...rest }: FieldProps & TextInputProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const items = field.value as string[];
  const added = items.slice(0, -1);
  const typed = items[items.length - 1];
  const error = fieldState.error?.message;

  const type = (text: string): void => {
    const parts = text.split(",");
    const finished = parts.slice(0, -1).map((part) => part.trim());
    field.onChange([...new Set([...added, ...finished.filter(Boolean)]), parts[parts.length - 1]]);
  };
  const add = (): void => type(`${typed},`);

  return (
    <ErrorAnchor error={error} style={layout.stack}>
      <TextField
        label={label}
        value={typed}
        onChangeText={type}
        onSubmitEditing={add}
        submitBehavior="submit"
        error={error}
        after={
          typed.trim() !== "" && <IconButton icon="Plus" label={`Add to ${label}`} onPress={add} />
        }
        {...rest}
      />
      {added.length > 0 && (
        <View style={layout.wrap}>
          {added.map((item) => (
            <Chip
              key={item}
              icon="X"
              label={item}
              spokenLabel={`Remove ${item}`}
              onPress={() => field.onChange([...added.filter((other) => other !== item), typed])}
            />
          ))}
        </View>
      )}
    </ErrorAnchor>
  );
}

export function UnitFields(): ReactNode {
  return (
    <>
      <FormText name="name" label="Name" />
      <View style={layout.wrap}>
        <FormText name="models" label="Models" keyboard="number" />
        <FormText name="toughness" label="Toughness" keyboard="number" />
        <FormText name="points" label="Points" keyboard="number" placeholder="None" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexShrink: 1 } });
