import type { ReactElement } from 'react';

import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import type { ScreenProps } from '../../../navigation/routes';
import { useExerciseName } from '../../exercises';
import { ExerciseHistory } from '../components/exercise/ExerciseHistory';

export function ExerciseDetailScreen({ route }: ScreenProps<'ExerciseDetail'>): ReactElement {
  const getExerciseName = useExerciseName();
  const { exerciseId } = route.params;
  return (
    <Screen header={<StackHeader title={getExerciseName(exerciseId)} />} isScrollable={false}>
      <ExerciseHistory exerciseId={exerciseId} />
    </Screen>
  );
}
