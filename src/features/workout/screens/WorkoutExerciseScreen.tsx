import type { ReactElement } from 'react';

import type { ScreenProps } from '../../../navigation/routes';
import { ExerciseLogger } from '../components/exercise/ExerciseLogger';
import { DraftKindContext } from '../hooks/useDraft';

export function WorkoutExerciseScreen({ route }: ScreenProps<'WorkoutExercise'>): ReactElement {
  const { draftKind, exerciseKey } = route.params;
  return (
    <DraftKindContext value={draftKind}>
      <ExerciseLogger key={exerciseKey} exerciseKey={exerciseKey} />
    </DraftKindContext>
  );
}
