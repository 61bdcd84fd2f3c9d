import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { colors, controlSizes, spacing } from '../../../../constants/theme';
import { findUnresolvedField } from '../../../../domain/draft/setValues';
import type { DraftSet } from '../../../../domain/draft/types';
import { getWeightInUnit } from '../../../../domain/draft/weights';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectUnits } from '../../../../store/rows/selectors';
import { useSetFieldValidator } from '../../hooks/useSetFieldValidator';

/** The line under a set: its error, or else its warm-up mark and last time's values. */
export function SetCaption({ set }: { set: DraftSet }): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatWithUnit } = useFormatters();
  const unit = useAppSelector(selectUnits);
  const findError = useSetFieldValidator();

  const field = findUnresolvedField(set);
  const invalidText = field && set.invalidText[field];
  if (field && (invalidText !== undefined || set.isCompleted)) {
    return (
      <View style={styles.caption}>
        <AppText role="alert" aria-live="polite" variant="caption" color={colors.redLight}>
          {findError(field, invalidText ?? '')}
        </AppText>
      </View>
    );
  }

  const { previous } = set;
  return (
    <View style={styles.caption}>
      {set.isWarmup && (
        <AppText variant="captionStrong" color={colors.orange}>
          {t('workout.set.warmup')}
        </AppText>
      )}
      {previous?.weight && (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('workout.set.previous', {
            weight: formatWithUnit(formatInput(getWeightInUnit(previous.weight, unit)), unit),
            reps: formatInput(previous.reps),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
    paddingStart: controlSizes.medium + spacing.sm + spacing.md,
  },
});
