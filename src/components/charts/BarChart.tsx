import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import { ChartAxes } from './ChartAxes';
import { ChartSurface } from './ChartSurface';
import { ChartTooltip } from './ChartTooltip';
import { calculateValueTicks } from './geometry/axes';
import { createChartFrame } from './geometry/frame';
import { listTimeLabels } from './timeLabels';
import type { ChartReadout, Position } from './types';
import { useMeasuredWidth } from './useMeasuredWidth';

const MAX_BAR_WIDTH = 24;
const BAR_WIDTH_FRACTION = 0.68;
/** A bar of 0 stays visible as a stub. */
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 4;
const UNSELECTED_OPACITY = 0.45;

export interface Bar {
  key: string;
  value: number;
  /** Drawn as a dashed line across the bar's column. */
  target?: number;
  color?: string;
  /** Shown under the bar. */
  label?: string;
  readout: ChartReadout;
}

interface BarChartProps {
  /** Oldest first, and at least one. */
  bars: readonly Bar[];
  color: string;
  accessibilityLabel: string;
  unitLabel?: string;
  /** The day numbers of the first and last bar. They label the axis in place of the bars' labels. */
  dayRange?: [number, number];
  height?: number;
  /** Called when a tap or drag selects another bar. */
  onSelectionChange?: () => void;
  testID?: string;
}

export function BarChart({
  bars,
  color,
  unitLabel = '',
  dayRange,
  height = 170,
  onSelectionChange,
  ...surfaceProps
}: BarChartProps): ReactElement {
  const { formatDate } = useFormatters();
  const [width, recordWidth] = useMeasuredWidth();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const selectedIndex = bars.findIndex((bar) => bar.key === selectedKey);
  const selectedBar = bars[selectedIndex];

  const values = bars.flatMap(({ value, target = 0 }) => [value, target]);
  const frame = createChartFrame({ width, height }, calculateValueTicks([0, ...values]));
  const columnWidth = frame.plotWidth / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_FRACTION);
  const getCenterX = (index: number): number => (index + 0.5) * columnWidth;
  const targetPath = bars
    .map(({ target }, index) => {
      if (target === undefined) return '';
      const command = bars[index - 1]?.target === target ? 'L' : 'M';
      return `${command}${index * columnWidth},${frame.getY(target)}h${columnWidth}`;
    })
    .join('');

  function listAxisLabels(): { x: number; text: string }[] {
    if (!dayRange)
      return bars.map(({ label = '' }, index) => ({ x: getCenterX(index), text: label }));
    const getX = scaleLinear(dayRange, [getCenterX(0), getCenterX(bars.length - 1)]);
    return listTimeLabels(...dayRange, frame.plotWidth, formatDate).map(({ dayNumber, text }) => ({
      x: getX(dayNumber),
      text,
    }));
  }

  function selectBar({ x }: Position): void {
    const bar = bars[Math.max(0, Math.min(bars.length - 1, Math.floor(x / columnWidth)))];
    if (bar === undefined || bar === selectedBar) return;
    setSelectedKey(bar.key);
    onSelectionChange?.();
  }

  return (
    <ChartSurface
      {...surfaceProps}
      height={height}
      onLayout={recordWidth}
      onTap={(position) => (selectedBar ? setSelectedKey(null) : selectBar(position))}
      onDrag={selectBar}
    >
      {width > 0 && (
        <>
          <ChartAxes frame={frame} unitLabel={unitLabel} timeLabels={listAxisLabels()} />
          <Svg width={width} height={height} style={styles.drawing}>
            {bars.map((bar, index) => {
              const barHeight = Math.max(MIN_BAR_HEIGHT, frame.baselineY - frame.getY(bar.value));
              return (
                <Rect
                  key={bar.key}
                  x={getCenterX(index) - barWidth / 2}
                  y={frame.baselineY - barHeight}
                  width={barWidth}
                  height={barHeight}
                  rx={Math.min(MAX_BAR_RADIUS, barWidth / 2)}
                  fill={bar.color ?? color}
                  opacity={selectedBar && selectedBar !== bar ? UNSELECTED_OPACITY : 1}
                />
              );
            })}
            <Path d={targetPath} stroke={colors.text} strokeDasharray={[4, 4]} fill="none" />
          </Svg>
        </>
      )}
      {selectedBar && (
        <ChartTooltip
          readout={selectedBar.readout}
          color={color}
          x={getCenterX(selectedIndex)}
          chartWidth={width}
        />
      )}
    </ChartSurface>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
});
