import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { HeroCard } from '../../../components/common/HeroCard';
import { colors, spacing } from '../../../constants/theme';
import { countWorkoutsByPeriod } from '../../../domain/import/summarize';
import type { LocalDate } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';

const BAR_COUNT = 24;
const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

interface ImportSummaryProps {
  overline: string;
  /** Oldest first, and not empty. */
  workouts: readonly { date: LocalDate }[];
  setCount: number;
}

/** The size of an import, and how its workouts are spread over time. */
export function ImportSummary({ overline, workouts, setCount }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { firstDate, lastDate, counts } = useMemo(
    () => countWorkoutsByPeriod(workouts, BAR_COUNT),
    [workouts],
  );
  const maxCount = Math.max(...counts);

  return (
    <HeroCard>
      <AppText variant="captionStrong" color={colors.violet} numberOfLines={1}>
        {overline}
      </AppText>
      <View>
        <AppText variant="title" role="heading">
          {t('common.workoutCount', { count: workouts.length })}
        </AppText>
        <AppText color={colors.textSecondary}>{t('common.setCount', { count: setCount })}</AppText>
      </View>
      <View aria-hidden style={styles.bars}>
        {counts.map((count, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              count === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT) },
            ]}
          />
        ))}
      </View>
      <View style={styles.dates}>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatDate(firstDate)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatDate(lastDate)}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, marginTop: spacing.sm },
  bar: { flex: 1, borderRadius: 3, backgroundColor: colors.violet },
  emptyBar: { backgroundColor: colors.control },
  dates: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
