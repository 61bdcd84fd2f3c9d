import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BADGE_ARTWORK } from '../../../components/achievements/badgeArtwork';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { colors, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ScreenProps } from '../../../navigation/routes';
import { selectAchievements } from '../../../store/activeWorkout/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectWorkoutById } from '../../../store/rows/selectors';
import { MissingWorkoutScreen } from '../components/MissingWorkoutScreen';
import { AchievementReveal } from '../components/recap/AchievementReveal';
import { WorkoutRecap } from '../components/recap/WorkoutRecap';

const REVEAL_DURATION_MS = 2500;

export function WorkoutSummaryScreen({
  route,
  navigation,
}: ScreenProps<'WorkoutSummary'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { workoutId } = route.params;
  const workout = useAppSelector((state) => selectWorkoutById(state, workoutId));
  const achievements = useAppSelector((state) => selectAchievements(state, workoutId));
  const [revealIndex, setRevealIndex] = useState(0);
  const revealedAchievement = achievements[revealIndex];
  const isRevealing = revealedAchievement !== undefined;

  useEffect(() => {
    if (!isRevealing) return;
    const timeout = setTimeout(() => setRevealIndex(revealIndex + 1), REVEAL_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isRevealing, revealIndex]);

  if (!workout) return <MissingWorkoutScreen />;
  if (isRevealing) {
    return (
      <AchievementReveal
        achievement={revealedAchievement}
        onSkip={() => setRevealIndex(Infinity)}
      />
    );
  }

  return (
    <Screen
      accentColor={achievements[0] ? BADGE_ARTWORK[achievements[0].kind].color : colors.blue}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <View style={styles.header}>
        <AppText variant="detail" color={colors.textSecondary} isCentered>
          {formatDate(workout.date, 'weekdayDayMonth')}
        </AppText>
        <AppText variant="title" role="heading" isCentered>
          {t('workout.summary.title')}
        </AppText>
        {workout.name ? <AppText isCentered>{workout.name}</AppText> : null}
      </View>
      <WorkoutRecap workoutId={workoutId} />
      {workout.routineId === null && (
        <Button
          label={t('workout.summary.saveAsRoutine')}
          icon="playlist-plus"
          variant="secondary"
          onPress={() => navigation.replace('RoutineEditor', { sourceWorkoutId: workoutId })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xxl, paddingBottom: spacing.md },
});
