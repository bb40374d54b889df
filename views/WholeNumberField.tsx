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

/** A setting with no Save button: each valid number takes effect as it is typed. */
export function WholeNumberField({
  label,
  value,
  range,
  onChange,
}: WholeNumberFieldProps): ReactNode {
  const [typed, setTyped] = useState({ text: `${value}`, over: value });
  // A value that was changed elsewhere replaces what was typed.
  const text = typed.over === value ? typed.text : `${value}`;
  const read = whole(range);
  const current = read(text);

  const type = (next: string): void => {
    const number = read(next);
    setTyped({ text: next, over: number instanceof Refusal ? value : number });
    if (!(number instanceof Refusal)) onChange(number);
  };

  return (
    <TextField
      label={label}
      value={text}
      onChangeText={type}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      error={current instanceof Refusal ? `${current.message}. Still using ${value}.` : undefined}
    />
  );
}
