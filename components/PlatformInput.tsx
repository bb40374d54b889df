import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { Platform, TextInput, type TextInputProps } from "react-native";

/** The phone's text input. A sheet makes room for the keyboard only for an input of its own. */
export function PlatformInput(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { ref, selectTextOnFocus, onFocus, ...rest } = props;
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  const Native = useBottomSheetInternal(true) ? (BottomSheetTextInput as never) : TextInput;
  // Android's own option selects on the next layout, which can follow the first key and swallow it.
  const selectsByHand = selectTextOnFocus && Platform.OS === "android";
  return (
    <Native
      {...rest}
      ref={input}
      selectTextOnFocus={selectTextOnFocus && !selectsByHand}
      onFocus={(event) => {
        if (selectsByHand) input.current?.setSelection(0, rest.value?.length ?? 0);
        onFocus?.(event);
      }}
    />
  );
}
