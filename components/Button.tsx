import { type ReactNode, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touch } from "./Touch";
import { RADIUS, SPACE, layout, useTheme } from "./theme";

interface ButtonProps {
  label: string;
  /** While a promise that it returns is pending, the button takes no second tap. */
  onPress: () => unknown;
  kind?: "plain" | "primary" | "danger";
  icon?: IconName;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, kind = "plain", icon, disabled, grow } = props;
  const theme = useTheme();
  const [busy, setBusy] = useState(false);
  // A second tap can land before the render that disables the button.
  const pending = useRef(false);
  const tone = ({ plain: "text", primary: "onFill", danger: "dangerText" } as const)[kind];
  const backgroundColor = kind === "primary" ? theme.accentFill : theme.surface;

  const press = (): void => {
    if (pending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setBusy((pending.current = true));
    void result.finally(() => setBusy((pending.current = false)));
  };

  return (
    <Touch
      onPress={press}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[layout.row, styles.button, grow && styles.grow, { backgroundColor }]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text size="large" bold centred tone={tone} style={layout.shrink}>
        {label}
      </Text>
    </Touch>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  kind?: "bare" | "plain" | "primary";
  disabled?: boolean;
  /** Every tap counts, however quick, as on a stepper. */
  repeats?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, kind = "bare", disabled, repeats } = props;
  const theme = useTheme();
  const backgroundColor = { bare: undefined, plain: theme.surface, primary: theme.accentFill }[
    kind
  ];
  return (
    <Touch
      aria-label={label}
      repeats={repeats ? label : undefined}
      onPress={onPress}
      disabled={disabled}
      style={[layout.centred, { borderRadius: RADIUS.md, backgroundColor }]}
    >
      <Icon name={icon} tone={kind === "primary" ? "onFill" : "text"} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    borderRadius: RADIUS.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  grow: { flexGrow: 1 },
});
