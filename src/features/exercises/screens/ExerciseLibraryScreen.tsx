import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import type { Exercise } from '../../../domain/types';
import type { ScreenProps } from '../../../navigation/routes';
import { selectUnmergedExercises } from '../../../store/exercises/selectors';
import { useAppSelector } from '../../../store/hooks';
import { CustomExerciseMenu } from '../components/CustomExerciseMenu';
import { ExerciseBrowser } from '../components/ExerciseBrowser';
import { ExerciseRow } from '../components/ExerciseRow';

export function ExerciseLibraryScreen({
  navigation,
}: ScreenProps<'ExerciseLibrary'>): ReactElement {
  const { t } = useTranslation();
  const exercises = useAppSelector(selectUnmergedExercises);
  const [menuExercise, setMenuExercise] = useState<Exercise | null>(null);

  function renderExercise(exercise: Exercise): ReactElement {
    return (
      <ExerciseRow
        exercise={exercise}
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
        action={
          exercise.isCustom && (
            <IconButton
              icon="dots-vertical"
              variant="ghost"
              label={t('exercises.actionsFor', { name: exercise.name })}
              onPress={() => setMenuExercise(exercise)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<StackHeader title={t('exercises.title')} />}>
      <ExerciseBrowser exercises={exercises} renderExercise={renderExercise} />
      <CustomExerciseMenu exercise={menuExercise} onClose={() => setMenuExercise(null)} />
    </Screen>
  );
}
