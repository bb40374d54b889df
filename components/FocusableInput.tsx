import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";

/** A text input that a form can move the focus to. */
export function FocusableInput(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { ref, selectTextOnFocus, submitBehavior, onFocus, ...rest } = props;
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  // As in PlatformInput, Android's own selecting can swallow the first key.
  const byHand = selectTextOnFocus && Platform.OS === "android";
  // A browser knows only the older way to keep the focus.
  const submit =
    Platform.OS === "web" && submitBehavior ? { blurOnSubmit: false } : { submitBehavior };
  return (
    <TextInput
      {...rest}
      {...submit}
      ref={input}
      selectTextOnFocus={selectTextOnFocus && !byHand}
      onFocus={(event) => {
        if (byHand) input.current?.setSelection(0, rest.value?.length ?? 0);
        onFocus?.(event);
      }}
    />
  );
}
