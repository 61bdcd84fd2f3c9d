import { moveItem } from '../../domain/arrays';
import { getNextPosition, renumberRoutines } from '../../domain/routines';
import type { Routine } from '../../domain/types';
import { selectRoutines } from '../rows/selectors';
import { saveRows } from '../rows/thunks';
import type { AppThunk } from '../types';

export type RoutineContent = Pick<Routine, 'name' | 'exercises'>;

/** Adds routines at the end of the user's list. */
export function addRoutines(contents: RoutineContent[]): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { createId }) => {
    const firstPosition = getNextPosition(selectRoutines(getState()));
    const routines = contents.map(({ name, exercises }, index) => ({
      id: createId(),
      name,
      position: firstPosition + index,
      exercises,
    }));
    return dispatch(saveRows('routine', routines));
  };
}

export function moveRoutine(fromIndex: number, toIndex: number): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const orderedRoutines = moveItem(selectRoutines(getState()), fromIndex, toIndex);
    return dispatch(saveRows('routine', renumberRoutines(orderedRoutines)));
  };
}
