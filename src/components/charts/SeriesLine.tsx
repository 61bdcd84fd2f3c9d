import { memo, useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { getLineValue, type LineLayout } from './geometry/lineLayout';
import {
  buildAreaPath,
  buildDotsPath,
  buildLinePath,
  downsampleDots,
  downsampleLine,
  splitAtGaps,
} from './geometry/paths';
import type { ChartPoint, ChartSeries, Position } from './types';

const LINE_WIDTH = 2.5;
const DOT_DIAMETER = 3.5;
const MARK_DIAMETER = 8;
const END_MARKER_RADIUS = 4.5;
const FAINT_OPACITY = 0.35;
const FORECAST_DASHES = [3, 6];

interface SeriesLineProps {
  series: ChartSeries;
  layout: LineLayout;
}

/** One series: its area, raw points, line, marks, forecast and end marker. */
export const SeriesLine = memo(function SeriesLine({
  series: { points, color, forecast, hasArea },
  layout: { getX, getY, baselineY, topY },
}: SeriesLineProps): ReactElement | null {
  const gradientId = useId();
  const lastPoint = points[points.length - 1];
  if (lastPoint === undefined) return null;

  function locateValue(point: ChartPoint): Position {
    return { x: getX(point.dayNumber), y: getY(point.value) };
  }

  function locateLine(point: ChartPoint): Position {
    return { x: getX(point.dayNumber), y: getY(getLineValue(point)) };
  }

  const segments = splitAtGaps(points).map((segment) => downsampleLine(segment.map(locateLine)));
  const gapsPath = segments
    .slice(1)
    .map((segment, index) => buildLinePath([segments[index]!.at(-1)!, segment[0]!]))
    .join('');
  const dotsPath = buildDotsPath(downsampleDots(points.map(locateValue)));
  const markedPoints = points.filter((point) => point.isMarked);
  const marksPath = buildDotsPath(downsampleDots(markedPoints.map(locateValue)));
  const end = locateLine(lastPoint);
  const forecastEnd = forecast && locateValue(forecast);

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
      {lastPoint.lineValue !== undefined && (
        <Path d={dotsPath} strokeWidth={DOT_DIAMETER} strokeOpacity={FAINT_OPACITY} />
      )}
      <Path d={gapsPath} strokeWidth={1} strokeOpacity={FAINT_OPACITY} />
      <Path d={segments.map(buildLinePath).join('')} strokeWidth={LINE_WIDTH} />
      <Path d={marksPath} strokeWidth={MARK_DIAMETER} />
      <Path d={marksPath} strokeWidth={MARK_DIAMETER - 3} stroke={colors.card} />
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
