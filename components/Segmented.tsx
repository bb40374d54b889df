import SegmentedControl from "@react-native-segmented-control/segmented-control";
import type { ReactNode } from "react";
import { View, useWindowDimensions } from "react-native";
import { TOUCH_SIZE, useTheme } from "./theme";

export type Options<T> = readonly (readonly [value: T, label: string])[];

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
  const height = TOUCH_SIZE * Math.max(1, useWindowDimensions().fontScale);
  const labels = options.map((option) => option[1]);
  const selected = options.findIndex((option) => option[0] === value);
  return (
    // In a browser the segments don't say which is selected, so the group does.
    <View role="group" aria-label={`${label}: ${labels[selected]}`}>
      <SegmentedControl
        values={labels}
        // On Android the library reads a segment's test id out as its label. Its types lack the prop.
        {...{ testIDS: labels.map((option) => `${label}: ${option}`) }}
        selectedIndex={selected}
        onChange={(event) => onChange(options[event.nativeEvent.selectedSegmentIndex][0])}
        backgroundColor={theme.surface}
        tintColor={theme.raised}
        fontStyle={{ color: theme.text, fontSize: 14 }}
        sliderStyle={{ shadowOpacity: 0 }}
        tabStyle={{ height }}
        style={{ height }}
      />
    </View>
  );
}
