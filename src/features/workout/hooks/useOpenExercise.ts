import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDraftKind } from './useDraft';

/** Returns a function that shows an exercise's sets, in the exercise screen if it is already open. */
export function useOpenExercise(): (exerciseKey: number) => void {
  const navigation = useNavigation();
  const draftKind = useDraftKind();
  return useCallback(
    (exerciseKey) => navigation.navigate('WorkoutExercise', { draftKind, exerciseKey }),
    [draftKind, navigation],
  );
}
