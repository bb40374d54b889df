// Inputs bound to the surrounding form by name. The schema reads the typed text on Save.
import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { type TextInputProps, View } from "react-native";
import { IconButton } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { Labelled, TextField } from "../../components/TextField";
import { layout } from "../../components/theme";
import { ErrorAnchor } from "./ErrorAnchor";
import { KeywordNote } from "./KeywordNote";

interface FieldProps {
  name: string;
  label: string;
}

/** A form’s text fields: each holds its stored value until something is typed. */
export type Typed = Record<string, string | number | null>;

export const KEYBOARDS = {
  text: { autoCapitalize: "sentences" },
  number: { inputMode: "numeric", selectTextOnFocus: true },
  dice: { autoCapitalize: "characters", selectTextOnFocus: true },
} as const satisfies Record<string, TextInputProps>;

/** Makes the return key move to the field named `next`. iOS adds one above its number pad. */
export function nextKey(next: string | undefined, focus: (name: string) => void): TextInputProps {
  if (!next) return { enterKeyHint: "done" };
  return { enterKeyHint: "next", submitBehavior: "submit", onSubmitEditing: () => focus(next) };
}

interface FormTextProps extends FieldProps, TextInputProps {
  keyboard?: keyof typeof KEYBOARDS;
  next?: string;
}

export function FormText({ name, keyboard = "text", next, ...rest }: FormTextProps): ReactNode {
  const { field, fieldState } = useController<Typed>({ name });
  const { ref, value, onChange } = field;
  const { setFocus } = useFormContext();
  const error = fieldState.error?.message;
  return (
    <ErrorAnchor error={error}>
      <TextField
        {...KEYBOARDS[keyboard]}
        {...(!rest.multiline && nextKey(next, setFocus))}
        ref={ref}
        value={`${value ?? ""}`}
        onChangeText={onChange}
        error={error}
        {...rest}
      />
    </ErrorAnchor>
  );
}

export function FormAgainst({
  name,
  label = "Only against",
}: {
  name: string;
  label?: string;
}): ReactNode {
  const test = useWatch({ name }) as string | null | undefined;
  const placeholder = "MONSTER or VEHICLE";
  return (
    <>
      <FormText name={name} label={label} autoCapitalize="characters" placeholder={placeholder} />
      <KeywordNote tests={test ? [test] : []} />
    </>
  );
}

export function FormFlag({ name, label }: FieldProps): ReactNode {
  const { field } = useController({ name });
  return (
    <Chip label={label} on={field.value === true} onPress={() => field.onChange(!field.value)} />
  );
}

/** At most one of the options; with none, the value is null. */
export function FormOption({
  name,
  label,
  options,
}: FieldProps & { options: Record<string, string> }): ReactNode {
  const { field } = useController({ name });
  return (
    <Labelled label={label}>
      <View style={layout.wrap}>
        {Object.entries(options).map(([value, title]) => {
          const on = field.value === value;
          return (
            <Chip
              key={value}
              label={title}
              on={on}
              onPress={() => field.onChange(on ? null : value)}
            />
          );
        })}
      </View>
    </Labelled>
  );
}

/** The value's last item is the text being typed, so Save keeps it without a tap on Add. */
export function FormLabels({ name, label, ...rest }: FieldProps & TextInputProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const items = (field.value ?? [""]) as string[];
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
