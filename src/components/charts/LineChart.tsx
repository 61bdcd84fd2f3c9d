import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import { ChartAxes } from './ChartAxes';
import { ChartSurface } from './ChartSurface';
import { ChartTooltip } from './ChartTooltip';
import { createLineLayout, findNearestPoint, type LineSelection } from './geometry/lineLayout';
import { ReferenceLines } from './ReferenceLines';
import { SeriesLine } from './SeriesLine';
import { listTimeLabels } from './timeLabels';
import type { ChartPoint, ChartReadout, ChartSeries, Position, ReferenceLine } from './types';
import { useMeasuredWidth } from './useMeasuredWidth';

const NO_REFERENCE_LINES: ReferenceLine[] = [];

interface LineChartProps<Point extends ChartPoint> {
  /** At least one series must have a point. Keep the array's identity while its data is unchanged. */
  series: readonly ChartSeries<Point>[];
  unitLabel: string;
  describePoint: (point: Point) => ChartReadout;
  accessibilityLabel: string;
  referenceLines?: readonly ReferenceLine[];
  height?: number;
  /** Called when a tap or drag selects another point. */
  onSelectionChange?: () => void;
  testID?: string;
}

export function LineChart<Point extends ChartPoint>({
  series,
  unitLabel,
  describePoint,
  referenceLines = NO_REFERENCE_LINES,
  height = 200,
  onSelectionChange,
  ...surfaceProps
}: LineChartProps<Point>): ReactElement {
  const { formatDate } = useFormatters();
  const [width, recordWidth] = useMeasuredWidth();
  const [lastSelection, setSelection] = useState<LineSelection<Point> | null>(null);
  const selection = lastSelection && series.includes(lastSelection.series) ? lastSelection : null;
  const layout = useMemo(
    () => createLineLayout(series, referenceLines, { width, height }),
    [series, referenceLines, width, height],
  );
  const { getX, getY, firstDayNumber, lastDayNumber } = layout;
  const timeLabels = listTimeLabels(
    firstDayNumber,
    lastDayNumber,
    layout.plotWidth,
    formatDate,
  ).map(({ dayNumber, text }) => ({ x: getX(dayNumber), text }));

  function selectNearestPoint(position: Position): void {
    const nearest = findNearestPoint(series, layout, position);
    if (nearest?.point === selection?.point) return;
    setSelection(nearest);
    onSelectionChange?.();
  }

  function toggleSelection(position: Position): void {
    if (selection) setSelection(null);
    else selectNearestPoint(position);
  }

  return (
    <ChartSurface
      {...surfaceProps}
      height={height}
      onLayout={recordWidth}
      onTap={toggleSelection}
      onDrag={selectNearestPoint}
    >
      {width > 0 && (
        <>
          <ChartAxes frame={layout} unitLabel={unitLabel} timeLabels={timeLabels} />
          <ReferenceLines lines={referenceLines} series={series} layout={layout} />
          <Svg width={width} height={height} style={styles.drawing}>
            {series.map((oneSeries) => (
              <SeriesLine key={oneSeries.key} series={oneSeries} layout={layout} />
            ))}
            {selection && (
              <G transform={`translate(${getX(selection.point.dayNumber)} 0)`}>
                <Line y2={layout.baselineY} stroke={colors.borderStrong} />
                <Circle
                  cy={getY(selection.point.value)}
                  r={5}
                  fill={selection.series.color}
                  stroke={colors.text}
                  strokeWidth={2}
                />
              </G>
            )}
          </Svg>
        </>
      )}
      {selection && (
        <ChartTooltip
          readout={describePoint(selection.point)}
          color={selection.series.color}
          x={getX(selection.point.dayNumber)}
          chartWidth={width}
        />
      )}
    </ChartSurface>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
});
