import { FormikProvider } from 'formik';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { Button } from '../../../components/common/Button';
import { FormTextField } from '../../../components/common/forms/FormTextField';
import { Notice } from '../../../components/common/Notice';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { spacing } from '../../../constants/theme';
import { moveItem } from '../../../domain/arrays';
import { createRoutineExercise } from '../../../domain/routines';
import { normalizeSupersets, restoreRemovedExercise } from '../../../domain/supersets';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectRoutines, selectWorkoutById } from '../../../store/rows/selectors';
import { ExercisePicker, useExerciseName } from '../../exercises';
import { useReorderGesture } from '../../workout';
import { RoutineExerciseCard } from '../components/RoutineExerciseCard';
import { RoutineExerciseMenu } from '../components/RoutineExerciseMenu';
import { useRoutineForm } from '../hooks/useRoutineForm';
import type { EditedExercise } from '../hooks/useRoutineForm';

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const getExerciseName = useExerciseName();
  const showToast = useToast();
  const routine = useAppSelector(selectRoutines).find(({ id }) => id === route.params?.routineId);
  const sourceWorkout = useAppSelector((state) =>
    selectWorkoutById(state, route.params?.sourceWorkoutId ?? ''),
  );
  const form = useRoutineForm(routine, sourceWorkout);
  const panGesture = useReorderGesture();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [menuKey, setMenuKey] = useState<string | null>(null);
  const { exercises } = form.values;

  function setExercises(nextExercises: EditedExercise[]): void {
    void form.setFieldValue('exercises', normalizeSupersets(nextExercises));
  }

  function addExercises(exerciseIds: string[]): void {
    setIsPickerVisible(false);
    const added = exerciseIds.map((id) => ({ ...createRoutineExercise(id), key: createId() }));
    setExercises([...exercises, ...added]);
  }

  function updateExercise(updated: EditedExercise): void {
    setExercises(exercises.map((exercise) => (exercise.key === updated.key ? updated : exercise)));
  }

  function removeExercise({ key, exerciseId }: EditedExercise): void {
    setExercises(exercises.filter((exercise) => exercise.key !== key));
    showToast({
      message: t('workout.exercise.removed', { name: getExerciseName(exerciseId) }),
      onUndo: () =>
        void form.setValues((values) => ({
          ...values,
          exercises: restoreRemovedExercise(values.exercises, exercises, key),
        })),
    });
  }

  return (
    <FormikProvider value={form}>
      <Screen
        isScrollable={false}
        header={<StackHeader title={t(routine ? 'routines.edit' : 'routines.create')} />}
        footer={
          <Button
            label={t('common.save')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <ReorderableList
          data={exercises}
          panGesture={panGesture}
          keyExtractor={(exercise) => exercise.key}
          onReorder={({ from, to }) => setExercises(moveItem(exercises, from, to))}
          renderItem={({ item }) => (
            <RoutineExerciseCard
              exercise={item}
              onChange={updateExercise}
              onOpenMenu={() => setMenuKey(item.key)}
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              <FormTextField
                name="name"
                label={t('common.name')}
                placeholder={t('routines.starter.routines.push')}
              />
            </View>
          }
          ListFooterComponent={
            <View style={styles.footer}>
              {form.submitCount > 0 && typeof form.errors.exercises === 'string' && (
                <Notice tone="error" message={form.errors.exercises} />
              )}
              <Button
                label={t('workout.addExercise')}
                icon="plus"
                variant="secondary"
                size="medium"
                onPress={() => setIsPickerVisible(true)}
              />
            </View>
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </Screen>
      <ExercisePicker
        isVisible={isPickerVisible}
        selection="multiple"
        onSelect={addExercises}
        onClose={() => setIsPickerVisible(false)}
      />
      <RoutineExerciseMenu
        exercises={exercises}
        exerciseKey={menuKey}
        onChange={setExercises}
        onUpdate={updateExercise}
        onRemove={removeExercise}
        onClose={() => setMenuKey(null)}
      />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.lg },
  footer: { gap: spacing.md },
});
