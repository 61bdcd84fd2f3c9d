import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { curveMonotoneX, line } from 'd3-shape';

import { colors, spacing } from '../../../constants/theme';

/** Each value is a fraction of the artwork's height. */
const TRENDS = [
  { color: colors.orange, values: [0.1, 0.12, 0.11, 0.17, 0.19, 0.18, 0.25, 0.27, 0.33] },
  { color: colors.blue, values: [0.2, 0.25, 0.3, 0.29, 0.38, 0.42, 0.44, 0.54, 0.6] },
  { color: colors.violet, values: [0.32, 0.35, 0.47, 0.5, 0.49, 0.64, 0.71, 0.73, 0.9] },
];
const END_MARGIN = 40;
const buildLinePath = line().curve(curveMonotoneX);

/** Three rising lines that take up the screen's spare height. */
export function TrendArtwork(): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const endX = width - END_MARGIN;

  return (
    <View
      aria-hidden
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={styles.artwork}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          {TRENDS.map(({ color }, index) => (
            <LinearGradient key={color} id={`trend${index}`} x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={color} stopOpacity={0.1} />
              <Stop offset="0.7" stopColor={color} stopOpacity={1} />
            </LinearGradient>
          ))}
        </Defs>
        {TRENDS.map(({ color, values }, index) => {
          const points = values.map((value, pointIndex): [number, number] => [
            (pointIndex / (values.length - 1)) * endX,
            (1 - value) * height,
          ]);
          const endY = points.at(-1)?.[1];
          return (
            <G key={color}>
              <Path
                d={buildLinePath(points) ?? ''}
                fill="none"
                stroke={`url(#trend${index})`}
                strokeWidth={3.5}
              />
              <Circle cx={endX} cy={endY} r={11} fill={color} opacity={0.2} />
              <Circle cx={endX} cy={endY} r={5.5} fill={color} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: 110, marginHorizontal: -spacing.lg },
});
