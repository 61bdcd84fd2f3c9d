import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { colors, controlSizes, spacing } from '../../../constants/theme';
import { countRoutineSets } from '../../../domain/routines';
import type { Routine } from '../../../domain/types';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import {
  selectLastDatesByRoutineId,
  selectSuggestedRoutine,
} from '../../../store/routines/selectors';
import { useExerciseName } from '../../exercises';
import { useReorderHandle, useStartWorkout } from '../../workout';

interface RoutineCardProps {
  routine: Routine;
  onOpenMenu: () => void;
}

export function RoutineCard({ routine, onOpenMenu }: RoutineCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormatters();
  const getExerciseName = useExerciseName();
  const reorderHandle = useReorderHandle();
  const { startRoutine } = useStartWorkout();
  const today = useAppSelector(selectToday);
  const lastDate = useAppSelector(selectLastDatesByRoutineId).get(routine.id);
  const isNext = useAppSelector(selectSuggestedRoutine)?.id === routine.id;

  return (
    <Card style={styles.card} testID="routine-card">
      <View style={styles.header}>
        <Touchable
          {...reorderHandle}
          onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
          style={styles.summary}
        >
          <View style={styles.title}>
            <AppText variant="subheading" numberOfLines={2} style={styles.shrink}>
              {routine.name}
            </AppText>
            {isNext && <Badge label={t('routines.upNext')} color={colors.violet} />}
          </View>
          <AppText variant="detail" color={colors.textSecondary} numberOfLines={2}>
            {joinDetails(routine.exercises.map(({ exerciseId }) => getExerciseName(exerciseId)))}
          </AppText>
        </Touchable>
        <IconButton
          icon="dots-vertical"
          label={t('workout.exercise.options', { name: routine.name })}
          variant="ghost"
          onPress={onOpenMenu}
        />
      </View>
      <View style={styles.footer}>
        <View style={styles.shrink}>
          <AppText variant="captionStrong">
            {t('common.setCount', { count: countRoutineSets(routine.exercises) })}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {lastDate
              ? t('routines.lastTrained', { day: formatRelativeDay(lastDate, today) })
              : t('routines.neverTrained')}
          </AppText>
        </View>
        <Button
          label={t('routines.start')}
          accessibilityLabel={t('workout.startExercise', { name: routine.name })}
          variant={isNext ? 'primary' : 'secondary'}
          size="small"
          onPress={() => startRoutine(routine)}
          style={styles.startButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingTop: spacing.sm, paddingEnd: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  summary: { flex: 1, minHeight: controlSizes.small, gap: spacing.xs, paddingTop: spacing.sm },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingEnd: spacing.md,
  },
  shrink: { flexShrink: 1 },
  startButton: { paddingHorizontal: spacing.xl },
});
