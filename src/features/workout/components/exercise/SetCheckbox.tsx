import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { CheckMark } from '../../../../components/common/CheckMark';
import { Touchable } from '../../../../components/common/Touchable';
import { colors, controlSizes } from '../../../../constants/theme';
import { useFormatters } from '../../../../i18n/useFormatters';

interface SetCheckboxProps {
  label: string;
  number: number;
  isWarmup: boolean;
  isChecked: boolean;
  onPress: () => void;
}

/** Shows the set's number, or the warm-up initial, until it is ticked. */
export function SetCheckbox({
  label,
  number,
  isWarmup,
  isChecked,
  onPress,
}: SetCheckboxProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onPress()}
    >
      <CheckMark isChecked={isChecked} size={controlSizes.medium} />
      {!isChecked && (
        <View style={[StyleSheet.absoluteFill, styles.number]}>
          <AppText variant="bodyStrong" color={isWarmup ? colors.orange : colors.textSecondary}>
            {isWarmup ? t('workout.set.warmupInitial') : formatNumber(number)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  number: { alignItems: 'center', justifyContent: 'center' },
});
