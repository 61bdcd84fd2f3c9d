import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import type { ChartReadout } from './types';
import { useMeasuredWidth } from './useMeasuredWidth';

interface ChartTooltipProps {
  readout: ChartReadout;
  color: string;
  x: number;
  /** The width of the parent, which must center its children horizontally. */
  chartWidth: number;
}

/** Sits above the plot, where the dragging finger cannot cover it. */
export function ChartTooltip({ readout, color, x, chartWidth }: ChartTooltipProps): ReactElement {
  const [width, recordWidth] = useMeasuredWidth();
  const maxOffset = (chartWidth - width) / 2;
  const translateX = Math.max(-maxOffset, Math.min(maxOffset, x - chartWidth / 2));
  return (
    <View
      testID="chart-tooltip"
      onLayout={recordWidth}
      style={[styles.tooltip, { opacity: width === 0 ? 0 : 1, transform: [{ translateX }] }]}
    >
      <View style={styles.headline}>
        <AppText variant="detailStrong" color={color} isTabular>
          {readout.value}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {readout.title}
        </AppText>
      </View>
      {readout.detail ? (
        <AppText variant="caption" isCentered>
          {readout.detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    bottom: '100%',
    maxWidth: '100%',
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.field,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
