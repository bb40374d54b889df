import { type ReactNode, useState } from "react";
import { TextField } from "../components/TextField";
import { Refusal, whole } from "../models/fields";
import type { Range } from "../models/limits";

interface WholeNumberFieldProps {
  label: string;
  value: number;
  range: Range;
  onChange: (value: number) => void;
}

/**
 * A setting with no Save button. A valid number takes effect as it is typed, and a refused one puts
 * back the value from before the typing, so that 60000 does not leave 6000 behind.
 */
export function WholeNumberField({
  label,
  value,
  range,
  onChange,
}: WholeNumberFieldProps): ReactNode {
  const untouched = { text: `${value}`, over: value, before: value };
  const [typed, setTyped] = useState(untouched);
  // A value that was changed elsewhere replaces what was typed.
  const entry = typed.over === value ? typed : untouched;
  const read = whole(range);
  const current = read(entry.text);

  const type = (text: string): void => {
    const number = read(text);
    const over = number instanceof Refusal ? entry.before : number;
    setTyped({ ...entry, text, over });
    if (over !== value) onChange(over);
  };

  return (
    <TextField
      label={label}
      value={entry.text}
      onChangeText={type}
      onBlur={() => setTyped({ ...entry, before: value })}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      error={current instanceof Refusal ? `${current.message}. Still using ${value}.` : undefined}
    />
  );
}
