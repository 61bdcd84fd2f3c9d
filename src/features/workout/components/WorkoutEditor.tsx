import { StackActions, useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../../components/common/Button';
import { useUnsavedGuard } from '../../../components/common/forms/useUnsavedGuard';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { needsReview, type FinishOptions } from '../../../domain/draft/finish';
import {
  DURATION_MINUTES_RANGE,
  getDurationMinutes,
  setDurationMinutes,
} from '../../../domain/draft/schedule';
import type { WorkoutDraft } from '../../../domain/draft/types';
import { parseInteger } from '../../../domain/numberInput';
import { useFieldRules } from '../../../i18n/useFieldRules';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectDraft } from '../../../store/activeWorkout/selectors';
import { saveEditedWorkout } from '../../../store/activeWorkout/workoutThunks';
import { useAppStore } from '../../../store/hooks';
import { selectWorkoutBase } from '../../../store/rows/selectors';
import { deleteRow } from '../../../store/rows/thunks';
import { useDraftSelector, useEditDraft } from '../hooks/useDraft';
import { FinishSheet } from './finish/FinishSheet';
import { ExerciseList } from './overview/ExerciseList';
import { ScheduleFields } from './overview/ScheduleFields';
import { WorkoutNameInput } from './overview/WorkoutNameInput';

interface WorkoutEditorProps {
  initialDraft: WorkoutDraft;
  /** Whether the workout has not been saved before. */
  isNew: boolean;
}

export function WorkoutEditor({ initialDraft, isNew }: WorkoutEditorProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatters();
  const navigation = useNavigation();
  const store = useAppStore();
  const rules = useFieldRules();
  const confirm = useConfirm();
  const showToast = useToast();
  const editDraft = useEditDraft();
  const [base] = useState(() => selectWorkoutBase(store.getState(), initialDraft.id));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isDraftChanged = useDraftSelector((draft) => draft !== initialDraft) ?? false;

  const formik = useFormik({
    initialValues: { durationMinutes: formatInput(getDurationMinutes(initialDraft)) },
    validationSchema: object({ durationMinutes: rules.integer(DURATION_MINUTES_RANGE) }),
    onSubmit: ({ durationMinutes }) => submitDraft(parseInteger(durationMinutes) ?? 0),
  });
  const leave = useUnsavedGuard(isDraftChanged || formik.dirty);

  async function submitDraft(minuteCount: number): Promise<void> {
    editDraft((draft) => setDurationMinutes(draft, minuteCount));
    const draft = selectDraft(store.getState(), 'editedWorkout');
    if (!draft) return;
    if (needsReview(draft)) setIsSheetVisible(true);
    else
      await saveWorkout({ endedAtMs: draft.endedAtMs ?? draft.startedAtMs, keepsTypedSets: false });
  }

  async function saveWorkout(options: FinishOptions): Promise<void> {
    if (!(await store.dispatch(saveEditedWorkout(options, base)))) return;
    setIsSheetVisible(false);
    if (isNew) {
      const params = { workoutId: initialDraft.id };
      leave(() => navigation.dispatch(StackActions.replace('WorkoutSummary', params)));
    } else {
      leave();
      showToast({ message: t('workout.editor.saved') });
    }
  }

  async function discardWorkout(): Promise<void> {
    setIsSheetVisible(false);
    if (isNew) return leave();
    const isConfirmed = await confirm({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await store.dispatch(deleteRow('workout', initialDraft.id)))) {
      leave(() => navigation.dispatch(StackActions.popToTop()));
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          isDismissible
          title={t(isNew ? 'workout.editor.pastTitle' : 'workout.editor.editTitle')}
          actions={
            <Button
              label={t('common.save')}
              size="small"
              isLoading={formik.isSubmitting}
              onPress={formik.submitForm}
            />
          }
        />
      }
    >
      <FormikProvider value={formik}>
        <ExerciseList>
          <WorkoutNameInput />
          <ScheduleFields />
        </ExerciseList>
      </FormikProvider>
      {isSheetVisible && (
        <FinishSheet
          onSave={saveWorkout}
          onDiscard={discardWorkout}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
