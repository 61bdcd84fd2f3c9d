import { scaleLinear } from 'd3-scale';

/** The room for the value labels after the plot, the unit above it and the dates below it. */
export const VALUE_AXIS_WIDTH = 40;
const PLOT_TOP = 26;
const TIME_AXIS_HEIGHT = 28;

export interface Size {
  width: number;
  height: number;
}

/** The plot area and value axis that line and bar charts share. */
export interface ChartFrame extends Size {
  plotWidth: number;
  topY: number;
  baselineY: number;
  valueTicks: number[];
  getY(value: number): number;
}

export function createChartFrame(size: Size, valueTicks: number[]): ChartFrame {
  const baselineY = size.height - TIME_AXIS_HEIGHT;
  const domain = [valueTicks[0]!, valueTicks[valueTicks.length - 1]!];
  return {
    ...size,
    plotWidth: Math.max(0, size.width - VALUE_AXIS_WIDTH),
    topY: PLOT_TOP,
    baselineY,
    valueTicks,
    getY: scaleLinear(domain, [baselineY, PLOT_TOP]).clamp(true),
  };
}
