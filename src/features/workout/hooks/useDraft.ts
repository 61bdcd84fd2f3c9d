import { createContext, useCallback, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useToast } from '../../../components/common/overlays/ToastProvider';
import type { WorkoutDraft } from '../../../domain/draft/types';
import { LIMITS } from '../../../domain/limits.generated';
import { editDraft, type DraftEdit } from '../../../store/activeWorkout/draftThunks';
import { selectDraft, type DraftKind } from '../../../store/activeWorkout/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** Selects the draft that the components below it show. It does not reach into a Sheet. */
export const DraftKindContext = createContext<DraftKind>('activeWorkout');

export function useDraftKind(): DraftKind {
  return useContext(DraftKindContext);
}

/**
 * Returns a shallowly compared part of the draft. The result is undefined once the draft is closed,
 * which its screens see while they animate out.
 */
export function useDraftSelector<Result>(
  select: (draft: WorkoutDraft) => Result,
): Result | undefined {
  const kind = useDraftKind();
  return useAppSelector((state) => {
    const draft = selectDraft(state, kind);
    return draft ? select(draft) : undefined;
  }, shallowEqual);
}

/** Returns a function that applies an edit, and that reports whether the edit was accepted. */
export function useEditDraft(): (edit: DraftEdit) => boolean {
  const { t } = useTranslation();
  const kind = useDraftKind();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback(
    (edit) => {
      const isApplied = dispatch(editDraft(kind, edit));
      const { max } = LIMITS.workoutSetCount;
      if (!isApplied) showToast({ message: t('workout.setLimit', { max }), isError: true });
      return isApplied;
    },
    [dispatch, kind, showToast, t],
  );
}
