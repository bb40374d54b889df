import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, type TextInput, type TextInputProps, View } from "react-native";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { PlatformInput } from "./PlatformInput";
import { MAX_TEXT_SCALE, Text } from "./Text";
import { STRAY_TAP_SHIELD } from "./strayTaps";
import { RADIUS, SPACE, TOUCH_SIZE, layout, useTheme } from "./theme";

interface InputProps extends TextInputProps {
  label: string;
  /** For moving the focus. */
  ref?: Ref<TextInput>;
  /** Centred, in a column as narrow as a thumb. */
  compact?: boolean;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function Input({ label, compact, invalid, before, after, ...rest }: InputProps): ReactNode {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const borderColor = invalid ? theme.dangerText : focused ? theme.accentText : theme.surface;
  return (
    <View
      {...STRAY_TAP_SHIELD}
      style={[styles.box, { backgroundColor: theme.surface, borderColor }]}
    >
      {before && <View style={styles.before}>{before}</View>}
      <PlatformInput
        aria-label={label}
        aria-invalid={invalid}
        autoCorrect={false}
        autoComplete="off"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={theme.muted}
        style={[
          styles.input,
          compact && styles.compact,
          rest.multiline && styles.multiline,
          { color: theme.text },
        ]}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          rest.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          rest.onBlur?.(event);
        }}
      />
      {after}
    </View>
  );
}

export function FieldError({ message }: { message?: string }): ReactNode {
  return message ? (
    <Text role="alert" size="caption" tone="dangerText">
      {message}
    </Text>
  ) : null;
}

interface LabelledProps {
  label: string;
  error?: string;
  children: ReactNode;
}

export function Labelled({ label, error, children }: LabelledProps): ReactNode {
  return (
    <View style={styles.labelled}>
      <Text size="caption" tone="muted" bold>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

export function TextField({ error, ...rest }: InputProps & { error?: string }): ReactNode {
  return (
    <Labelled label={rest.label} error={error}>
      <Input invalid={!!error} {...rest} />
    </Labelled>
  );
}

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const clear = <IconButton icon="X" label="Clear" onPress={() => props.onChangeText("")} />;
  return (
    <View style={layout.fill}>
      <Input
        autoCapitalize="none"
        enterKeyHint="search"
        before={<Icon name="Search" size={16} tone="muted" />}
        after={props.value !== "" && clear}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: RADIUS.md },
  before: { paddingLeft: SPACE.md, marginRight: -SPACE.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.md,
    fontSize: 16,
    // The box shows the focus. A browser's own ring would cut through the icons beside the text.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  // It reaches over the border, so that six fit across the smallest phone at a thumb's width each.
  compact: { marginHorizontal: -1, paddingHorizontal: 0, textAlign: "center" },
  multiline: { minHeight: 2 * TOUCH_SIZE, paddingVertical: SPACE.md, textAlignVertical: "top" },
  labelled: { gap: SPACE.xs },
});
