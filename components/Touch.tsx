import { type ReactNode, useId } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { admitPress } from "./secondTap";
import { TOUCH_SIZE } from "./theme";

interface TouchProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Names what a tap does, where doing it twice in quick succession makes sense. */
  repeats?: string;
}

/**
 * The base of every control: large enough for a thumb, fading when pressed or disabled, and deaf to
 * the second half of a double tap.
 */
export function Touch({ style, disabled, repeats, onPress, ...rest }: TouchProps): ReactNode {
  const id = useId();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => admitPress(event, repeats && id + repeats) && onPress?.(event)}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
