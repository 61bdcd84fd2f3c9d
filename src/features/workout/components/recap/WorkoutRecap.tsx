import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../constants/theme';
import { countSets } from '../../../../domain/sets';
import { selectAchievements } from '../../../../store/activeWorkout/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { selectWorkoutById } from '../../../../store/rows/selectors';
import { NoteCard } from '../NoteCard';
import { AchievementList } from './AchievementList';
import { RecapExerciseCard } from './RecapExerciseCard';
import { WorkoutStats } from './WorkoutStats';

/** A finished workout's statistics, badges, notes and sets. Place it in a scrolling Screen. */
export function WorkoutRecap({ workoutId }: { workoutId: string }): ReactElement | null {
  const workout = useAppSelector((state) => selectWorkoutById(state, workoutId));
  const achievements = useAppSelector((state) => selectAchievements(state, workoutId));
  if (!workout) return null;
  const records = achievements.flatMap((achievement) =>
    'records' in achievement ? achievement.records : [],
  );

  return (
    <View style={styles.recap}>
      <WorkoutStats workout={workout} />
      {achievements.length > 0 && <AchievementList achievements={achievements} />}
      {workout.notes ? <NoteCard notes={workout.notes} /> : null}
      {workout.exercises.map((exercise, index) => (
        <RecapExerciseCard
          key={index}
          exercise={exercise}
          firstSetOrder={countSets({ exercises: workout.exercises.slice(0, index) })}
          records={records}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  recap: { gap: spacing.md },
});
