import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '../../constants/theme';
import type { LineLayout } from './geometry/lineLayout';
import { buildDotsPath, buildStemsPath, downsampleDots } from './geometry/paths';
import type { ChartPoint, ChartSeries, Position } from './types';

/** Points shrink and fade as they get closer together. The first matching row applies. */
const APPEARANCES = [
  { minSpacing: 28, dotSize: 6.5, stemSize: 8, markSize: 10, opacity: 0.6 },
  { minSpacing: 3, dotSize: 3.5, stemSize: 3, markSize: 8, opacity: 0.35 },
  { minSpacing: 0, dotSize: 2.5, stemSize: 2.5, markSize: 4, opacity: 0.25 },
];
const MARK_RING_FRACTION = 0.6;

interface SeriesPointsProps {
  series: ChartSeries;
  layout: LineLayout;
}

/** The unsmoothed values and marks of a series. They inherit the stroke color from their group. */
export function SeriesPoints({ series, layout }: SeriesPointsProps): ReactElement {
  const { points, hasStems } = series;
  const spacing = layout.plotWidth / points.length;
  const { dotSize, stemSize, markSize, opacity } = APPEARANCES.find(
    ({ minSpacing }) => spacing >= minSpacing,
  )!;

  function locateValue({ dayNumber, value }: ChartPoint): Position {
    return { x: layout.getX(dayNumber), y: layout.getY(value) };
  }

  const positions = points.map(locateValue);
  const marksPath = buildDotsPath(
    downsampleDots(points.filter((point) => point.isMarked).map(locateValue)),
  );
  return (
    <>
      {hasStems ? (
        <Path
          d={buildStemsPath(positions, layout.baselineY)}
          strokeWidth={stemSize}
          strokeOpacity={opacity}
          strokeLinecap="butt"
        />
      ) : (
        <Path
          d={buildDotsPath(downsampleDots(positions))}
          strokeWidth={dotSize}
          strokeOpacity={opacity}
        />
      )}
      <Path d={marksPath} strokeWidth={markSize} />
      <Path d={marksPath} strokeWidth={markSize * MARK_RING_FRACTION} stroke={colors.card} />
    </>
  );
}
