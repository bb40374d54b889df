// Stats in one row, as a datasheet prints them. Next moves along it, and errors go under it.
import type { ReactNode } from "react";
import { get, useController, useFormContext, useFormState } from "react-hook-form";
import { type TextInputProps, StyleSheet, View, useWindowDimensions } from "react-native";
import { MAX_TEXT_SCALE, Text } from "../../components/Text";
import { FieldError, Input } from "../../components/TextField";
import { SPACE, TOUCH_SIZE } from "../../components/theme";
import { ErrorAnchor, firstMessage } from "./ErrorAnchor";
import { type Typed, KEYBOARDS, nextKey } from "./fields";

export interface Stat extends Pick<TextInputProps, "placeholder" | "editable" | "value"> {
  key: string;
  label: string;
  /** The column's heading, where `label` is too long for one. */
  short?: string;
  keyboard?: keyof typeof KEYBOARDS;
  /** How a number reads once it is typed, such as "3+". */
  print?: (value: number) => string;
}

const MIN_WIDTH = TOUCH_SIZE;
const LETTER_WIDTH = 8;

export const asRoll = (roll: number): string => `${roll}+`;

interface CellProps {
  name: string;
  next?: string;
  stat: Stat;
  width: number;
}

function Cell({ name, next, stat, width }: CellProps): ReactNode {
  const { key, label, short = label, keyboard = "number", print, ...rest } = stat;
  const { field, fieldState } = useController<Typed>({ name });
  const { ref, value, onChange } = field;
  const { setFocus } = useFormContext();
  return (
    <View style={[styles.cell, { flexBasis: width }]}>
      <Text aria-hidden size="caption" tone="muted" bold centred>
        {short}
      </Text>
      <Input
        {...KEYBOARDS[keyboard]}
        {...nextKey(next, setFocus)}
        compact
        ref={ref}
        label={label}
        invalid={fieldState.invalid}
        value={print && typeof value === "number" ? print(value) : `${value ?? ""}`}
        onChangeText={onChange}
        onBlur={() => print && /^\d$/.test(`${value}`) && onChange(Number(value))}
        {...rest}
      />
    </View>
  );
}

interface StatFieldsProps {
  /** The path of the stats' owner, with its dot. */
  at?: string;
  stats: Stat[];
  /** The field that Next reaches from the last stat. */
  next?: string;
}

export function StatFields({ at = "", stats, next }: StatFieldsProps): ReactNode {
  const { errors } = useFormState();
  const { fontScale } = useWindowDimensions();
  // The row wraps before a heading would break.
  const letters = Math.max(...stats.map(({ label, short = label }) => short.length));
  const width = Math.max(MIN_WIDTH, letters * LETTER_WIDTH) * Math.min(fontScale, MAX_TEXT_SCALE);
  const messages = stats.flatMap(({ key, label }) => {
    const message = firstMessage(get(errors, at + key));
    return message ? `${label}: ${message}` : [];
  });
  const after = (index: number): string | undefined => {
    const following = stats.slice(index + 1).find(({ editable }) => editable !== false);
    return following ? at + following.key : next;
  };
  return (
    <ErrorAnchor error={messages[0]} style={styles.stack}>
      <View style={styles.row}>
        {stats.map((stat, index) => (
          <Cell key={stat.key} name={at + stat.key} next={after(index)} stat={stat} width={width} />
        ))}
      </View>
      {messages.map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.xs },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: SPACE.xs },
  cell: { flexGrow: 1, gap: SPACE.xs },
});
