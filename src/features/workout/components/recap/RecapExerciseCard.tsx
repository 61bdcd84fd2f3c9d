import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { colors } from '../../../../constants/theme';
import { getSetNumber } from '../../../../domain/draft/setValues';
import type { WorkoutRecord } from '../../../../domain/records/workoutRecords';
import { calculateE1rmKg } from '../../../../domain/sets';
import type { WorkoutExercise } from '../../../../domain/types';
import { isolateText } from '../../../../i18n/bidi';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectUnits } from '../../../../store/rows/selectors';
import { useExerciseName } from '../../../exercises';
import { RecapSetRow } from './RecapSetRow';

interface RecapExerciseCardProps {
  exercise: WorkoutExercise;
  /** The `setOrder` of the exercise's first set within its workout. */
  firstSetOrder: number;
  records: readonly WorkoutRecord[];
}

export function RecapExerciseCard({
  exercise,
  firstSetOrder,
  records,
}: RecapExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const getExerciseName = useExerciseName();
  const unit = useAppSelector(selectUnits);
  const { sets, notes } = exercise;
  const e1rmsKg = sets.flatMap((set) => (set.isWarmup ? [] : (calculateE1rmKg(set) ?? [])));
  const hasRpeColumn = sets.some((set) => set.rpe !== null);

  function describeExercise(): string {
    if (sets.some((set) => set.assistanceKg > 0)) return t('workout.summary.assisted');
    if (e1rmsKg.length === 0) return t('common.setCount', { count: sets.length });
    return t('workout.summary.e1rm', { weight: formatWeight(Math.max(...e1rmsKg), unit) });
  }

  return (
    <Card>
      <View>
        {exercise.supersetGroup !== null && (
          <AppText variant="captionStrong" color={colors.blue}>
            {t('workout.superset')}
          </AppText>
        )}
        <SectionHeader title={getExerciseName(exercise.exerciseId)} detail={describeExercise()} />
        {notes ? (
          <AppText variant="detail" color={colors.textSecondary}>
            {isolateText(notes)}
          </AppText>
        ) : null}
      </View>
      <View style={styles.sets}>
        {sets.map((set, index) => (
          <RecapSetRow
            key={index}
            set={set}
            number={getSetNumber(sets, index)}
            recordKinds={records
              .filter(({ setOrder }) => setOrder === firstSetOrder + index)
              .map(({ kind }) => kind)}
            hasRpeColumn={hasRpeColumn}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sets: { gap: 10 },
});
