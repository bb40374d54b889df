import SegmentedControl from "@react-native-segmented-control/segmented-control";
import type { ReactNode } from "react";
import { Platform, View, useWindowDimensions } from "react-native";
import { BAR_TEXT_SCALE } from "./Text";
import { STRAY_TAP_SHIELD } from "./strayTaps";
import { TOUCH_SIZE, useTheme } from "./theme";

type Options<T> = readonly (readonly [value: T, label: string])[];

interface SegmentedProps<T> {
  label: string;
  options: Options<T>;
  value: T;
  onChange: (value: T) => void;
}

export function optionsOf<T extends string>(names: Record<T, string>): Options<T> {
  return Object.entries(names) as [T, string][];
}

export function Segmented<T>({ label, options, value, onChange }: SegmentedProps<T>): ReactNode {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  // Segments can't grow. Outside iOS the library's text takes the system's scale, so that is undone.
  const fontSize =
    (14 * Math.min(fontScale, BAR_TEXT_SCALE)) / (Platform.OS === "ios" ? 1 : fontScale);
  const labels = options.map((option) => option[1]);
  const selected = options.findIndex((option) => option[0] === value);
  return (
    // In a browser the segments don't say which is selected, so the group does.
    <View {...STRAY_TAP_SHIELD} role="group" aria-label={`${label}: ${labels[selected]}`}>
      <SegmentedControl
        values={labels}
        // On Android the library reads a segment's test id out as its label. Its types lack the prop.
        {...{ testIDS: labels.map((option) => `${label}: ${option}`) }}
        selectedIndex={selected}
        onChange={(event) => onChange(options[event.nativeEvent.selectedSegmentIndex][0])}
        backgroundColor={theme.surface}
        tintColor={theme.raised}
        fontStyle={{ color: theme.text, fontSize }}
        sliderStyle={{ shadowOpacity: 0 }}
        tabStyle={{ height: TOUCH_SIZE }}
        style={{ height: TOUCH_SIZE }}
      />
    </View>
  );
}
