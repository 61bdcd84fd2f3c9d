import { memo, useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { getLineValue, type LineLayout } from './geometry/lineLayout';
import { buildAreaPath, buildLinePath, downsampleLine, splitAtGaps } from './geometry/paths';
import { SeriesPoints } from './SeriesPoints';
import type { ChartPoint, ChartSeries, Position } from './types';

const LINE_WIDTH = 2.5;
const END_MARKER_RADIUS = 4.5;
const GAP_OPACITY = 0.35;
const FORECAST_DASHES = [3, 6];

interface SeriesLineProps {
  series: ChartSeries;
  layout: LineLayout;
}

/** One series: its area, raw points, line, marks, forecast and end marker. */
export const SeriesLine = memo(function SeriesLine({
  series,
  layout,
}: SeriesLineProps): ReactElement | null {
  const { points, color, forecast, hasArea } = series;
  const { getX, getY, baselineY, topY } = layout;
  const gradientId = useId();
  const lastPoint = points[points.length - 1];
  if (lastPoint === undefined) return null;

  function locateLine(point: ChartPoint): Position {
    return { x: getX(point.dayNumber), y: getY(getLineValue(point)) };
  }

  const segments = splitAtGaps(points).map((segment) => downsampleLine(segment.map(locateLine)));
  const gapsPath = segments
    .slice(1)
    .map((segment, index) => buildLinePath([segments[index]!.at(-1)!, segment[0]!]))
    .join('');
  const end = locateLine(lastPoint);
  const forecastEnd = forecast && locateLine(forecast);

  return (
    <G stroke={color} strokeLinecap="round" strokeLinejoin="round" fill="none">
      {hasArea && (
        <>
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              x2={0}
              y1={topY}
              y2={baselineY}
            >
              <Stop offset={0} stopColor={color} stopOpacity={0.3} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={segments.map((segment) => buildAreaPath(segment, baselineY)).join('')}
            fill={`url(#${gradientId})`}
            stroke="none"
          />
        </>
      )}
      <SeriesPoints series={series} layout={layout} />
      <Path d={gapsPath} strokeWidth={1} strokeOpacity={GAP_OPACITY} />
      <Path d={segments.map(buildLinePath).join('')} strokeWidth={LINE_WIDTH} />
      {forecastEnd && (
        <G testID="chart-forecast" strokeWidth={2}>
          <Path d={buildLinePath([end, forecastEnd])} strokeDasharray={FORECAST_DASHES} />
          <Circle cx={forecastEnd.x} cy={forecastEnd.y} r={4} fill={colors.card} />
        </G>
      )}
      <Circle
        cx={end.x}
        cy={end.y}
        r={END_MARKER_RADIUS}
        fill={color}
        stroke={colors.card}
        strokeWidth={2}
      />
    </G>
  );
});
