import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { colors, withOpacity } from '../../constants/theme';
import { DAYS_PER_WEEK } from '../../domain/dates';
import { HEATMAP_WEEK_COUNT, type HeatmapDay } from '../../domain/stats/heatmap';
import type { LocalDate } from '../../domain/types';
import { useFormatters } from '../../i18n/useFormatters';
import { ChartLabel } from './ChartLabel';
import { ChartSurface } from './ChartSurface';
import type { Position } from './types';
import { useMeasuredWidth } from './useMeasuredWidth';

/** Indexed by a day's level. */
export const HEATMAP_COLORS = [
  colors.border,
  ...[0.28, 0.5, 0.74, 1].map((opacity) => withOpacity(colors.green, opacity)),
];

const GRID_X = 16;
const GRID_Y = 20;
const CELL_GAP = 2;
const CELL_RADIUS = 2.5;
const LABELED_WEEKDAY_INDEXES = [0, 2, 4, 6];
/** Keeps the last month's label inside the chart. */
const MONTH_LABEL_END_MARGIN = 12;

interface HeatmapGridProps {
  /** Consecutive days from a Monday. */
  days: readonly HeatmapDay[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  accessibilityLabel: string;
}

/** A column for each week and a row for each weekday. */
export function HeatmapGrid({
  days,
  selectedDate,
  onSelect,
  accessibilityLabel,
}: HeatmapGridProps): ReactElement {
  const { formatDate } = useFormatters();
  const [width, recordWidth] = useMeasuredWidth();
  const pitch = Math.max(0, width - GRID_X) / HEATMAP_WEEK_COUNT;
  const height = GRID_Y + DAYS_PER_WEEK * pitch;
  const cells = days.map((day, index) => ({
    ...day,
    x: GRID_X + Math.floor(index / DAYS_PER_WEEK) * pitch,
    y: GRID_Y + (index % DAYS_PER_WEEK) * pitch,
  }));

  function selectCell({ x, y }: Position): void {
    const weekIndex = Math.max(0, Math.floor((x - GRID_X) / pitch));
    const weekdayIndex = Math.max(0, Math.min(DAYS_PER_WEEK - 1, Math.floor((y - GRID_Y) / pitch)));
    const day = days[weekIndex * DAYS_PER_WEEK + weekdayIndex];
    if (day && day.date !== selectedDate) onSelect(day.date);
  }

  return (
    <ChartSurface
      height={height}
      accessibilityLabel={accessibilityLabel}
      onLayout={recordWidth}
      onTap={selectCell}
      onDrag={selectCell}
      testID="heatmap"
    >
      {width > 0 && (
        <>
          <Svg width={width} height={height}>
            {cells.map(({ date, level, x, y }) => (
              <Rect
                key={date}
                x={x + CELL_GAP / 2}
                y={y + CELL_GAP / 2}
                width={pitch - CELL_GAP}
                height={pitch - CELL_GAP}
                rx={CELL_RADIUS}
                fill={HEATMAP_COLORS[level]}
                stroke={date === selectedDate ? colors.text : 'none'}
                strokeWidth={CELL_GAP}
              />
            ))}
          </Svg>
          {cells
            .filter(({ date }) => date.endsWith('-01'))
            .map(({ date, x }) => (
              <ChartLabel
                key={date}
                text={formatDate(date, 'month')}
                x={Math.min(x + pitch, width - MONTH_LABEL_END_MARGIN)}
                y={GRID_Y / 2 - 1}
                chartWidth={width}
              />
            ))}
          {LABELED_WEEKDAY_INDEXES.map((index) => (
            <ChartLabel
              key={index}
              text={formatDate(cells[index]!.date, 'weekdayNarrow')}
              x={GRID_X / 3}
              y={cells[index]!.y + pitch / 2}
              chartWidth={width}
            />
          ))}
        </>
      )}
    </ChartSurface>
  );
}
