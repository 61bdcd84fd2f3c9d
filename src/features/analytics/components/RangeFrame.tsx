import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartPlaceholder } from '../../../components/charts/ChartPlaceholder';
import { RangeChips } from '../../../components/charts/RangeChips';
import type { RangedSeries } from '../hooks/useRangedSeries';

interface RangeFrameProps {
  ranged: RangedSeries<unknown>;
  /** The chart's height, which an empty range keeps so that the chips do not move. */
  height: number;
  /** Shown alone while no range has enough data. */
  placeholder: ReactElement;
  children: ReactNode;
}

/** A chart above its range chips, or the placeholder that says why there is none. */
export function RangeFrame({
  ranged,
  height,
  placeholder,
  children,
}: RangeFrameProps): ReactElement {
  const { t } = useTranslation();
  if (!ranged.hasEnoughData) return placeholder;
  return (
    <>
      {ranged.isDrawable ? (
        children
      ) : (
        <View style={[styles.emptyRange, { minHeight: height }]}>
          <ChartPlaceholder message={t('charts.emptyRange')} />
        </View>
      )}
      <RangeChips value={ranged.range} onChange={ranged.setRange} />
    </>
  );
}

const styles = StyleSheet.create({
  emptyRange: { justifyContent: 'center' },
});
