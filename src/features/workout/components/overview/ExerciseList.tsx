import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { EmptyState } from '../../../../components/common/EmptyState';
import { spacing } from '../../../../constants/theme';
import { moveExercise } from '../../../../domain/draft/exerciseEdits';
import { useDraftSelector, useEditDraft } from '../../hooks/useDraft';
import { useReorderGesture } from '../../hooks/useReorderHandle';
import { AddExercisePicker } from '../AddExercisePicker';
import { AddRow } from '../AddRow';
import { ExerciseListRow } from './ExerciseListRow';
import { WorkoutNotes } from './WorkoutNotes';

function renderRow({ item }: { item: number }): ReactElement {
  return <ExerciseListRow exerciseKey={item} />;
}

/** The scrolling content of a workout's overview. `children` go above the exercises. */
export function ExerciseList({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const editDraft = useEditDraft();
  const panGesture = useReorderGesture();
  const exerciseKeys = useDraftSelector((draft) => draft.exercises.map(({ key }) => key)) ?? [];
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const addAction = { label: t('workout.addExercise'), onPress: () => setIsPickerVisible(true) };

  return (
    <>
      <ReorderableList
        data={exerciseKeys}
        keyExtractor={String}
        renderItem={renderRow}
        panGesture={panGesture}
        onReorder={({ from, to }) => editDraft((draft) => moveExercise(draft, from, to))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListEmptyComponent={
          <EmptyState
            icon="dumbbell"
            title={t('workout.empty.title')}
            message={t('workout.empty.message')}
            action={addAction}
          />
        }
        ListFooterComponent={
          exerciseKeys.length > 0 ? (
            <View style={styles.footer}>
              <AddRow {...addAction} />
              <WorkoutNotes />
            </View>
          ) : null
        }
      />
      {isPickerVisible && <AddExercisePicker onClose={() => setIsPickerVisible(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.xxs },
});
