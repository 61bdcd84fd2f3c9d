import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { colors, spacing } from '../../../../constants/theme';
import type { WorkoutRecord } from '../../../../domain/records/workoutRecords';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useSetText } from '../../../../i18n/useSetText';
import { useAppSelector } from '../../../../store/hooks';
import { selectUnits } from '../../../../store/rows/selectors';
import { useExerciseName } from '../../../exercises';

/** One row for each record: its exercise, then its e1RM or its set. */
export function RecordTable({ records }: { records: readonly WorkoutRecord[] }): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const getExerciseName = useExerciseName();
  const unit = useAppSelector(selectUnits);
  const getSetText = useSetText(unit);

  return (
    <View style={styles.table}>
      {records.map(({ kind, exerciseId, e1rmKg, set }) => (
        <View key={exerciseId} accessible style={styles.row}>
          <AppText variant="detail" color={colors.textSecondary} style={styles.name}>
            {getExerciseName(exerciseId)}
          </AppText>
          <AppText variant="detailStrong" isTabular style={styles.value}>
            {kind === 'personal'
              ? t('workout.summary.e1rm', { weight: formatWeight(e1rmKg ?? 0, unit) })
              : getSetText(set)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  value: { maxWidth: '50%' },
});
