import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, View } from "react-native";
import Svg, { G, Line, Rect, Text as SvgText } from "react-native-svg";
import { type Bin, toBins, usualRange } from "../utils/distribution";
import { formatChance, formatMean } from "../utils/format";
import { LiveText } from "./LiveText";
import { Text } from "./Text";
import { layout, useTheme } from "./theme";

const HEIGHT = 150;
const PLOT = { left: 38, right: 8, top: 18, bottom: HEIGHT - 20 };
const MOST_BARS = 32;
const WIDEST_BAR = 48;
const AXIS_TOPS = [0.02, 0.04, 0.06, 0.1, 0.16, 0.2, 0.3, 0.4, 0.5, 0.6, 0.8, 1];

interface HistogramProps {
  /** What is counted, such as "Models slain". */
  subject: string;
  chances: number[];
  mean: number;
}

function describeBin({ from, to, chance }: Bin): string {
  const amount = from === to ? `Exactly ${from}` : `${from} to ${to}`;
  return `${amount}: ${formatChance(chance)}`;
}

export function Histogram({ subject, chances, mean }: HistogramProps): ReactNode {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  const [tapped, setTapped] = useState<number | null>(null);
  const bins = toBins(chances, MOST_BARS);
  const peak = bins.reduce((best, bin) => (bin.chance > best.chance ? bin : best));
  const selected = bins[tapped ?? -1] ?? peak;
  const top = AXIS_TOPS.find((candidate) => candidate >= peak.chance) ?? 1;
  const slot = Math.max(0, width - PLOT.left - PLOT.right) / bins.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.8);
  const labelEvery = Math.ceil((10 + 8 * `${bins[bins.length - 1].from}`.length) / (slot || 1));
  const heightOf = (chance: number): number => ((PLOT.bottom - PLOT.top) * chance) / top;
  const meanX = PLOT.left + (slot * (mean - bins[0].from + 0.5)) / (bins[0].to - bins[0].from + 1);
  const font = {
    fontSize: 12,
    fill: theme.muted,
    fontFamily: Platform.select({
      web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
    }),
  };

  const select = ({ nativeEvent }: GestureResponderEvent): void => {
    const index = Math.floor((nativeEvent.locationX - PLOT.left) / slot);
    setTapped(Math.max(0, Math.min(bins.length - 1, index)));
  };

  return (
    <View style={layout.padded}>
      <View style={layout.row}>
        <LiveText bold style={layout.fill}>
          {describeBin(selected)}
        </LiveText>
        <Text size="caption" tone="muted">
          Tap a bar
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${subject}: usually ${usualRange(chances)}, mean ${formatMean(mean)}. Most likely, ${describeBin(peak).toLowerCase()}.`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={select}
      >
        <View style={styles.plot}>
          <Svg width={width} height={HEIGHT}>
            {[0, top / 2, top].map((chance) => {
              const y = PLOT.bottom - heightOf(chance);
              return (
                <G key={chance}>
                  <Line
                    x1={PLOT.left}
                    x2={width}
                    y1={y}
                    y2={y}
                    stroke={theme.line}
                    strokeDasharray="4"
                  />
                  <SvgText {...font} x={PLOT.left - 4} y={y + 4} textAnchor="end">
                    {`${Math.round(chance * 100)}%`}
                  </SvgText>
                </G>
              );
            })}
            {bins.map((bin, index) => {
              const x = PLOT.left + slot * (index + 0.5);
              const height = bin.chance && Math.max(1, heightOf(bin.chance));
              return (
                <G key={bin.from}>
                  <Rect
                    x={x - barWidth / 2}
                    y={PLOT.bottom - height}
                    width={barWidth}
                    height={height}
                    rx={2}
                    fill={bin === selected ? theme.accentText : theme.accent}
                  />
                  {index % labelEvery === 0 && (
                    <SvgText {...font} x={x} y={HEIGHT - 4} textAnchor="middle">
                      {`${bin.from}`}
                    </SvgText>
                  )}
                </G>
              );
            })}
            <Line
              x1={meanX}
              x2={meanX}
              y1={14}
              y2={PLOT.bottom}
              stroke={theme.text}
              strokeWidth={1.5}
            />
            <SvgText
              {...font}
              fill={theme.text}
              x={Math.max(PLOT.left + 28, Math.min(width - 36, meanX))}
              y={10}
              textAnchor="middle"
            >
              {`mean ${formatMean(mean)}`}
            </SvgText>
          </Svg>
        </View>
      </View>
    </View>
  );
}

// Touches must land on the outer view, for locationX to be measured from its edge.
const styles = StyleSheet.create({ plot: { height: HEIGHT, pointerEvents: "none" } });
