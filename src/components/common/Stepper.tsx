import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { roundToDecimals } from '../../domain/units';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_DECIMAL_COUNT = 2;

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function changeBy(difference: number): void {
    onChange(Math.min(max, Math.max(min, roundToDecimals(value + difference, MAX_DECIMAL_COUNT))));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <AppText variant="bodyStrong" aria-live="polite" isCentered isTabular style={styles.value}>
        {formatValue ? formatValue(value) : formatNumber(value, MAX_DECIMAL_COUNT)}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  value: { minWidth: 36 },
});
