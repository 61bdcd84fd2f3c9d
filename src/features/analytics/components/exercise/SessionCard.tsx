import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { colors, spacing } from '../../../../constants/theme';
import type { WorkoutRecord } from '../../../../domain/records/workoutRecords';
import { calculateE1rmKg } from '../../../../domain/sets';
import type { ExerciseSession } from '../../../../domain/stats/exerciseHistory';
import type { SetEntry } from '../../../../domain/types';
import { joinDetails } from '../../../../i18n/bidi';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useStatFormatters } from '../../hooks/useStatFormatters';
import { Caption } from '../Caption';
import { RECORD_APPEARANCES } from '../RecordRow';

interface SessionCardProps {
  session: ExerciseSession;
  /** The exercise's records. Those of this workout are marked. */
  records: readonly WorkoutRecord[];
  onPress: () => void;
}

export function SessionCard({
  session: { workout, sets },
  records,
  onPress,
}: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { unitLabel, formatFigure, formatSet, formatDay } = useStatFormatters();
  const workoutRecords = records.filter((record) => record.workoutId === workout.id);

  function describeSet(set: SetEntry): string {
    if (set.isWarmup) return t('analytics.set.warmup');
    const e1rmKg = calculateE1rmKg(set);
    return joinDetails([
      set.rpe !== null && t('analytics.set.rpe', { rpe: formatNumber(set.rpe) }),
      e1rmKg !== null &&
        t('analytics.set.e1rm', { weight: `${formatFigure(e1rmKg)} ${unitLabel}` }),
    ]);
  }

  return (
    <Card onPress={onPress} style={styles.card}>
      <SectionHeader title={formatDay(workout.date)} detail={workout.name} />
      {sets.map((set, index) => (
        <View key={index} style={styles.set}>
          <View style={styles.result}>
            <AppText
              variant="detail"
              color={set.isWarmup ? colors.textSecondary : colors.text}
              isTabular
            >
              {formatSet(set)}
            </AppText>
            {workoutRecords
              .filter((record) => record.set === set)
              .map(({ kind }) => (
                <View key={kind} role="img" aria-label={t(`analytics.exercise.recordKind.${kind}`)}>
                  <Icon
                    name={RECORD_APPEARANCES[kind].icon}
                    color={RECORD_APPEARANCES[kind].iconColor}
                    size={16}
                  />
                </View>
              ))}
          </View>
          <Caption text={describeSet(set)} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  set: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  result: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
