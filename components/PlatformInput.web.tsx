// The sheet's own input calls functions that react-native-web lacks.
import type { ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";

export function PlatformInput({ submitBehavior, ...rest }: TextInputProps): ReactNode {
  // A browser knows only the older way to keep the focus.
  return <TextInput {...rest} blurOnSubmit={submitBehavior ? false : undefined} />;
}
