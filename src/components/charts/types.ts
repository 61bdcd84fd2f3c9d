export interface ChartPoint {
  /** The date, as toDayNumber returns it. */
  dayNumber: number;
  value: number;
  /** Where the line passes, if it is smoothed. `value` is then drawn as a faint dot. */
  lineValue?: number;
  /** Draws a ring around `value`. */
  isMarked?: boolean;
}

export interface ChartSeries<Point extends ChartPoint = ChartPoint> {
  key: string;
  color: string;
  /** Oldest first. */
  points: readonly Point[];
  /** The end of a dashed line from the last point. */
  forecast?: ChartPoint;
  hasArea?: boolean;
  /** Draws each `value` as a column from 0 instead of a dot. */
  hasStems?: boolean;
}

export interface ReferenceLine {
  value: number;
  label: string;
}

/** What the tooltip shows for a selected point or bar. */
export interface ChartReadout {
  title: string;
  value: string;
  detail?: string;
}

export interface Position {
  x: number;
  y: number;
}
