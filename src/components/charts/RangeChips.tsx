import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, controlSizes, radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { CHART_RANGES, type ChartRange } from './ranges';

interface RangeChipsProps {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function RangeChips({ value, onChange }: RangeChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('charts.rangeLabel')} style={styles.row}>
      {CHART_RANGES.map((range) => (
        <Touchable
          key={range}
          role="radio"
          aria-checked={range === value}
          aria-label={t(`charts.rangeName.${range}`)}
          onPress={() => onChange(range)}
          style={styles.target}
        >
          <View style={[styles.chip, range === value && styles.selected]}>
            <AppText
              variant="captionStrong"
              color={range === value ? colors.text : colors.textSecondary}
              isCentered
            >
              {t(`charts.range.${range}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginVertical: -spacing.sm },
  target: { flex: 1, minHeight: controlSizes.small, justifyContent: 'center' },
  chip: { paddingVertical: 6, borderRadius: radii.pill },
  selected: { backgroundColor: colors.control },
});
