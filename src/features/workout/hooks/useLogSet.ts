import { locateSet } from '../../../domain/draft/lookup';
import { findUnresolvedField } from '../../../domain/draft/setValues';
import { logSet } from '../../../store/activeWorkout/draftThunks';
import { selectDraft } from '../../../store/activeWorkout/selectors';
import { useAppStore } from '../../../store/hooks';
import { useDraftKind } from './useDraft';
import { useFocusControls } from './useFieldFocus';

/** Returns a function that ticks a set, or focuses the field that the set still needs. */
export function useLogSet(): (setKey: number) => void {
  const kind = useDraftKind();
  const store = useAppStore();
  const { focusField, dismissKeyboard } = useFocusControls();

  return (setKey) => {
    const draft = selectDraft(store.getState(), kind);
    const set = draft && locateSet(draft, setKey)?.set;
    if (!set) return;
    const field = findUnresolvedField(set);
    if (field) {
      focusField({ setKey, field });
      return;
    }
    dismissKeyboard();
    if (!set.isCompleted) store.dispatch(logSet(kind, setKey));
  };
}
