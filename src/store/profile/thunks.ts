import { applyWeeklyTarget } from '../../domain/streak';
import type { Profile } from '../../domain/types';
import { selectToday } from '../clock/clockSlice';
import { selectProfile } from '../rows/selectors';
import { saveRow } from '../rows/thunks';
import { selectUserId } from '../session/selectors';
import type { AppThunk } from '../types';

export type ProfileAnswers = Omit<Profile, 'id' | 'weeklyTargets'>;

/** Saves the profile with the weekly target that `answers` imply. Resolves to whether it did. */
export function saveProfile(answers: ProfileAnswers): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const id = selectUserId(getState());
    if (id === null) return false;
    const weeklyTargets = selectProfile(getState())?.weeklyTargets ?? [];
    const profile = applyWeeklyTarget({ ...answers, id, weeklyTargets }, selectToday(getState()));
    return dispatch(saveRow('profile', profile));
  };
}

export function updateProfile(changes: Partial<ProfileAnswers>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const profile = selectProfile(getState());
    return profile !== null && dispatch(saveProfile({ ...profile, ...changes }));
  };
}
