import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { calculateValueDomain } from './geometry/axes';
import { buildLinePath, downsampleLine } from './geometry/paths';
import { MIN_CHART_POINT_COUNT } from './ranges';

const STROKE_WIDTH = 2;

interface SparklineProps {
  /** Oldest first, drawn at equal intervals. */
  values: readonly number[];
  color: string;
  width?: number;
  height?: number;
}

/** A decorative trend line without axes. It draws nothing for fewer than two values. */
export function Sparkline({
  values,
  color,
  width = 56,
  height = 24,
}: SparklineProps): ReactElement | null {
  if (values.length < MIN_CHART_POINT_COUNT) return null;
  const getX = scaleLinear([0, values.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  const getY = scaleLinear(calculateValueDomain(values), [height - STROKE_WIDTH, STROKE_WIDTH]);
  const positions = values.map((value, index) => ({ x: getX(index), y: getY(value) }));
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Path
          d={buildLinePath(downsampleLine(positions))}
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}
