import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { ChartLabel } from './ChartLabel';
import type { Position } from './types';
import { useMeasuredWidth } from './useMeasuredWidth';

const HEIGHT = 232;
const LABEL_WIDTH = 76;
const LABEL_OFFSET = { x: 32, y: 14 };
const MAX_RADIUS = HEIGHT / 2 - 24;
const RING_FRACTIONS = [1 / 3, 2 / 3, 1];

interface RadarChartProps {
  /** One per axis, clockwise from the top. */
  labels: readonly string[];
  /** Each has one value per label. The highest value of all series reaches the outer ring. */
  series: readonly { key: string; color: string; values: readonly number[] }[];
  accessibilityLabel: string;
}

function formatPolygon(positions: readonly Position[]): string {
  return positions.map(({ x, y }) => `${x},${y}`).join(' ');
}

export function RadarChart({ labels, series, accessibilityLabel }: RadarChartProps): ReactElement {
  const [width, recordWidth] = useMeasuredWidth();
  const radius = Math.min(MAX_RADIUS, width / 2 - LABEL_WIDTH * 0.7);
  const maxValue = Math.max(1, ...series.flatMap(({ values }) => values));
  const directions = labels.map((_, index) => {
    const angle = (2 * Math.PI * index) / labels.length;
    return { x: Math.sin(angle), y: -Math.cos(angle) };
  });

  function locateCorners(getFraction: (index: number) => number): Position[] {
    return directions.map(({ x, y }, index) => ({
      x: width / 2 + x * radius * getFraction(index),
      y: HEIGHT / 2 + y * radius * getFraction(index),
    }));
  }

  const outerCorners = locateCorners(() => 1);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={recordWidth}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={HEIGHT}>
            <G stroke={colors.control} fill="none">
              {RING_FRACTIONS.map((fraction) => (
                <Polygon key={fraction} points={formatPolygon(locateCorners(() => fraction))} />
              ))}
              {outerCorners.map(({ x, y }, index) => (
                <Line
                  key={index}
                  x1={width / 2}
                  y1={HEIGHT / 2}
                  x2={x}
                  y2={y}
                  stroke={colors.border}
                />
              ))}
            </G>
            {series.map(({ key, color, values }) => {
              const corners = locateCorners((index) => (values[index] ?? 0) / maxValue);
              return (
                <G key={key} fill={color}>
                  <Polygon
                    points={formatPolygon(corners)}
                    fillOpacity={0.2}
                    stroke={color}
                    strokeWidth={2}
                    strokeLinejoin="round"
                  />
                  {corners.map(({ x, y }, index) => (
                    <Circle key={index} cx={x} cy={y} r={values[index] ? 3 : 0} />
                  ))}
                </G>
              );
            })}
          </Svg>
          {labels.map((label, index) => (
            <ChartLabel
              key={label}
              text={label}
              x={outerCorners[index]!.x + directions[index]!.x * LABEL_OFFSET.x}
              y={outerCorners[index]!.y + directions[index]!.y * LABEL_OFFSET.y}
              maxWidth={LABEL_WIDTH}
              chartWidth={width}
            />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, alignItems: 'center' },
});
