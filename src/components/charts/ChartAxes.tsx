import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import { ChartLabel } from './ChartLabel';
import { VALUE_AXIS_WIDTH, type ChartFrame } from './geometry/frame';

/** Half the width of a typical date label, which keeps the first one inside the chart. */
const MIN_TIME_LABEL_X = 16;
const TIME_LABEL_OFFSET = 18;
const UNIT_LABEL_Y = 7;
const VALUE_LABEL_WIDTH = 56;

interface ChartAxesProps {
  frame: ChartFrame;
  unitLabel: string;
  timeLabels: readonly { x: number; text: string }[];
}

/** The grid, the value labels with their unit, and the dates. */
export function ChartAxes({ frame, unitLabel, timeLabels }: ChartAxesProps): ReactElement {
  const { formatNumber } = useFormatters();
  const { width, height, plotWidth, baselineY, valueTicks, getY } = frame;
  const valueLabelProps = {
    x: plotWidth + VALUE_AXIS_WIDTH / 2 + 3,
    chartWidth: width,
    maxWidth: VALUE_LABEL_WIDTH,
  };
  return (
    <>
      <Svg width={width} height={height} style={styles.grid}>
        {valueTicks.map((tick) => (
          <Line key={tick} x2={plotWidth} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
        ))}
      </Svg>
      <ChartLabel {...valueLabelProps} y={UNIT_LABEL_Y} text={unitLabel} />
      {valueTicks.map((tick) => (
        <ChartLabel {...valueLabelProps} key={tick} y={getY(tick)} text={formatNumber(tick)} />
      ))}
      {timeLabels.map(({ x, text }) => (
        <ChartLabel
          key={x}
          text={text}
          x={Math.max(MIN_TIME_LABEL_X, x)}
          y={baselineY + TIME_LABEL_OFFSET}
          chartWidth={width}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute' },
});
