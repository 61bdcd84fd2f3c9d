import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '../../../components/charts/ProgressRing';
import { AppText } from '../../../components/common/AppText';
import { colors, spacing } from '../../../constants/theme';
import { findLimitingFactor, getTrainingPlan, MAX_READINESS } from '../../../domain/readiness';
import type { RecoveryCheckin } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { COLORS_BY_PLAN } from '../planColors';

const RING_SIZE = 84;

/** The plan of a check-in and the reason for it, beside the readiness ring. */
export function ReadinessSummary({ checkin }: { checkin: RecoveryCheckin }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { readiness, sleepHours } = checkin;
  const plan = getTrainingPlan(readiness);
  const reason = findLimitingFactor(checkin) ?? 'rested';

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="heading" testID="today-plan">
          {t(`recovery.planTitle.${plan}`)}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary}>
          {t(`recovery.reason.${reason}`, { hours: formatNumber(sleepHours) })}
        </AppText>
      </View>
      <ProgressRing
        fraction={readiness / MAX_READINESS}
        color={COLORS_BY_PLAN[plan]}
        size={RING_SIZE}
        accessibilityLabel={t('recovery.readinessValue', { readiness })}
      >
        <AppText variant="heading" allowFontScaling={false} testID="readiness">
          {formatNumber(readiness)}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});
