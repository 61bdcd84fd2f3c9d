import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { ChartLabel } from './ChartLabel';
import { getLineValue, type LineLayout } from './geometry/lineLayout';
import type { ChartSeries, Position, ReferenceLine } from './types';

const LABEL_HALF_WIDTH = 38;
const LABEL_HALF_HEIGHT = 9;
const LABEL_MAX_WIDTH = 110;

interface ReferenceLinesProps {
  lines: readonly ReferenceLine[];
  series: readonly ChartSeries[];
  layout: LineLayout;
}

/** Returns the start, end or middle of the plot, whichever has the fewest `positions` near `y`. */
function findClearestX(y: number, positions: readonly Position[], plotWidth: number): number {
  const nearbyPositions = positions.filter(
    (position) => Math.abs(position.y - y) < LABEL_HALF_HEIGHT,
  );
  const countOverlaps = (x: number): number =>
    nearbyPositions.filter((position) => Math.abs(position.x - x) < LABEL_HALF_WIDTH).length;
  return [LABEL_HALF_WIDTH, plotWidth - LABEL_HALF_WIDTH, plotWidth / 2].reduce((clearestX, x) =>
    countOverlaps(x) < countOverlaps(clearestX) ? x : clearestX,
  );
}

/** Dashed horizontal lines, each labeled where `series` leaves room. */
export const ReferenceLines = memo(function ReferenceLines({
  lines,
  series,
  layout,
}: ReferenceLinesProps): ReactElement | null {
  if (lines.length === 0) return null;
  const { width, height, plotWidth, getX, getY } = layout;
  const positions = series.flatMap(({ points }) =>
    points.map((point) => ({ x: getX(point.dayNumber), y: getY(getLineValue(point)) })),
  );
  return (
    <>
      <Svg width={width} height={height} style={styles.drawing}>
        {lines.map(({ value }) => (
          <Line
            key={value}
            x2={plotWidth}
            y1={getY(value)}
            y2={getY(value)}
            stroke={colors.borderStrong}
            strokeDasharray={[2, 4]}
          />
        ))}
      </Svg>
      {lines.map(({ value, label }) => {
        const y = getY(value) - LABEL_HALF_HEIGHT;
        return (
          <ChartLabel
            key={value}
            text={label}
            x={findClearestX(y, positions, plotWidth)}
            y={y}
            maxWidth={LABEL_MAX_WIDTH}
            chartWidth={width}
          />
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
});
