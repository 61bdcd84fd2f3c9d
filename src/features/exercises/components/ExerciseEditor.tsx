import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { FormChoiceField } from '../../../components/common/forms/FormChoiceField';
import { FormTextField } from '../../../components/common/forms/FormTextField';
import { useConfirmDiscard } from '../../../components/common/forms/useUnsavedGuard';
import { ListCard } from '../../../components/common/ListCard';
import { FullScreenOverlay } from '../../../components/common/overlays/FullScreenOverlay';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useAndroidBack } from '../../../components/common/useAndroidBack';
import { spacing } from '../../../constants/theme';
import {
  EQUIPMENT_TYPES,
  type Exercise,
  MUSCLE_GROUPS,
  TRACKED_LIFTS,
} from '../../../domain/types';
import { NO_TRACKED_LIFT, useExerciseForm } from '../hooks/useExerciseForm';

interface ExerciseEditorProps {
  /** The custom exercise to edit or, without an id, the initial fields of a new one. */
  initial: Partial<Exercise>;
  onSaved: (exercise: Exercise) => void;
  onClose: () => void;
}

export function ExerciseEditor(props: ExerciseEditorProps): ReactElement {
  const { t } = useTranslation();
  const title = t(props.initial.id ? 'exercises.form.editTitle' : 'exercises.form.newTitle');
  return (
    <FullScreenOverlay isVisible onClose={props.onClose} label={title}>
      <ExerciseForm {...props} title={title} />
    </FullScreenOverlay>
  );
}

function ExerciseForm({
  initial,
  title,
  onSaved,
  onClose,
}: ExerciseEditorProps & { title: string }): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const form = useExerciseForm(initial, onSaved);

  async function closeEditor(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onClose();
  }
  useAndroidBack(form.dirty, closeEditor);

  return (
    <FormikProvider value={form}>
      <Screen
        header={<StackHeader title={title} isDismissible onBack={closeEditor} />}
        footer={
          <Button
            label={t('common.save')}
            onPress={form.submitForm}
            isLoading={form.isSubmitting}
          />
        }
        contentStyle={styles.content}
      >
        <FormTextField name="name" label={t('common.name')} autoCapitalize="words" />
        <FormChoiceField
          name="muscleGroup"
          label={t('exercises.form.muscleGroup')}
          options={MUSCLE_GROUPS.map((value) => ({
            value,
            label: t(`terms.muscleGroup.${value}`),
          }))}
        />
        <FormChoiceField
          name="equipment"
          label={t('exercises.form.equipment')}
          options={EQUIPMENT_TYPES.map((value) => ({
            value,
            label: t(`exercises.equipment.${value}`),
          }))}
        />
        {!form.values.isAssisted && (
          <FormChoiceField<string>
            name="trackedLift"
            label={t('exercises.form.trackedLift')}
            hint={t('exercises.form.trackedLiftHint')}
            options={[
              { value: NO_TRACKED_LIFT, label: t('exercises.form.noTrackedLift') },
              ...TRACKED_LIFTS.map((value) => ({ value, label: t(`terms.trackedLift.${value}`) })),
            ]}
          />
        )}
        <ListCard>
          <SwitchRow
            title={t('exercises.form.assisted')}
            subtitle={t('exercises.form.assistedHint')}
            isOn={form.values.isAssisted}
            isDisabled={initial.id !== undefined}
            onChange={(isOn) => void form.setFieldValue('isAssisted', isOn)}
          />
        </ListCard>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
