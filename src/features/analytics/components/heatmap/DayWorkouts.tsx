import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { IconButton } from '../../../../components/common/IconButton';
import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import { spacing } from '../../../../constants/theme';
import { sliceWindow } from '../../../../domain/stats/windows';
import type { LocalDate } from '../../../../domain/types';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useAppSelector } from '../../../../store/hooks';
import { selectWorkouts } from '../../../../store/rows/selectors';
import { WorkoutCard } from '../../../history';

interface DayWorkoutsProps {
  date: LocalDate;
  /** Ascending. */
  trainingDates: readonly LocalDate[];
  onSelect: (date: LocalDate) => void;
}

/** The selected day. Its arrows reach the days whose cells are too small to tap precisely. */
export function DayWorkouts({ date, trainingDates, onSelect }: DayWorkoutsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isRightToLeft } = useLanguage();
  const workouts = sliceWindow(useAppSelector(selectWorkouts), date, 1);
  const previousDate = trainingDates.filter((trainingDate) => trainingDate < date).at(-1);
  const nextDate = trainingDates.find((trainingDate) => trainingDate > date);
  return (
    <>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading" aria-live="polite" style={styles.date}>
          {formatDate(date, 'weekdayDayMonth')}
        </AppText>
        <View style={[styles.buttons, isRightToLeft && styles.leftToRight]}>
          <IconButton
            icon="chevron-left"
            label={t('analytics.heatmap.previousDay')}
            isDisabled={previousDate === undefined}
            onPress={() => onSelect(previousDate ?? date)}
          />
          <IconButton
            icon="chevron-right"
            label={t('analytics.heatmap.nextDay')}
            isDisabled={nextDate === undefined}
            onPress={() => onSelect(nextDate ?? date)}
          />
        </View>
      </View>
      {workouts.map((workout) => (
        <WorkoutCard key={workout.id} workout={workout} />
      ))}
      {workouts.length === 0 && (
        <ListCard>
          <ListRow icon="sleep" title={t('analytics.heatmap.restDay')} />
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  // The heatmap runs left to right in every language, so its arrows undo the layout's mirroring.
  leftToRight: { transform: [{ scaleX: -1 }] },
  date: { flex: 1 },
});
