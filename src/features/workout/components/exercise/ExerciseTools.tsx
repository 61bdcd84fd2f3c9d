import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../../components/common/Chip';
import { spacing } from '../../../../constants/theme';
import { findExercise } from '../../../../domain/draft/lookup';
import { getRestSeconds } from '../../../../domain/trainingSettings';
import { selectExercisesById } from '../../../../store/exercises/selectors';
import { useAppSelector } from '../../../../store/hooks';
import { selectTrainingSettings } from '../../../../store/trainingSettings/selectors';
import { useDraftKind, useDraftSelector } from '../../hooks/useDraft';
import { useRestLabel } from '../../hooks/useRestLabel';
import { ExerciseNoteSheet } from '../ExerciseNoteSheet';
import { NoteCard } from '../NoteCard';
import { PlateSheet } from '../plates/PlateSheet';
import { RestDurationSheet } from '../rest/RestDurationSheet';

interface ExerciseToolsProps {
  exerciseKey: number;
  exerciseId: string;
}

/** An exercise's rest time, plate calculator, history and note. */
export function ExerciseTools({ exerciseKey, exerciseId }: ExerciseToolsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getRestLabel = useRestLabel();
  const isLive = useDraftKind() === 'activeWorkout';
  const restSeconds = getRestSeconds(useAppSelector(selectTrainingSettings), exerciseId);
  const isBarbell = useAppSelector(selectExercisesById).get(exerciseId)?.equipment === 'barbell';
  const notes = useDraftSelector((draft) => findExercise(draft, exerciseKey)?.notes) ?? '';
  const [openSheet, setOpenSheet] = useState<'rest' | 'plates' | 'notes' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {isLive && (
          <Chip
            icon="timer-outline"
            label={getRestLabel(restSeconds)}
            onPress={() => setOpenSheet('rest')}
            accessibilityLabel={`${t('workout.rest.title')}, ${getRestLabel(restSeconds)}`}
            testID="rest-duration"
          />
        )}
        {isLive && isBarbell && (
          <Chip
            icon="weight"
            label={t('workout.plates.shortTitle')}
            onPress={() => setOpenSheet('plates')}
          />
        )}
        <Chip
          icon="history"
          label={t('workout.exercise.history')}
          onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
        />
      </ScrollView>
      {notes.trim() ? <NoteCard notes={notes} onPress={() => setOpenSheet('notes')} /> : null}
      {openSheet === 'rest' && <RestDurationSheet exerciseId={exerciseId} onClose={closeSheet} />}
      {openSheet === 'plates' && <PlateSheet exerciseKey={exerciseKey} onClose={closeSheet} />}
      {openSheet === 'notes' && (
        <ExerciseNoteSheet exerciseKey={exerciseKey} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
