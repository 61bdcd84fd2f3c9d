import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { EmptyState } from '../../../components/common/EmptyState';
import { SearchField } from '../../../components/common/forms/SearchField';
import { IconButton } from '../../../components/common/IconButton';
import { SegmentChips } from '../../../components/common/SegmentChips';
import { useKeyboardHeight } from '../../../components/common/useKeyboardHeight';
import { colors, spacing } from '../../../constants/theme';
import { buildExerciseSections, type ExerciseSection } from '../../../domain/exercises/sections';
import { type Exercise, MUSCLE_GROUPS, type MuscleGroup } from '../../../domain/types';
import { useLanguage } from '../../../i18n/useLanguage';
import { selectRecentExerciseIds } from '../../../store/exercises/selectors';
import { useAppSelector } from '../../../store/hooks';
import { useExerciseName } from '../hooks/useExerciseName';
import { ExerciseEditor } from './ExerciseEditor';

type ListItem =
  | { type: 'heading'; key: string; kind: Exclude<ExerciseSection['kind'], 'results'> }
  | { type: 'exercise'; key: string; exercise: Exercise };

function toListItems({ kind, exercises }: ExerciseSection): ListItem[] {
  const rows = exercises.map((exercise): ListItem => ({
    type: 'exercise',
    key: `${kind}:${exercise.id}`,
    exercise,
  }));
  return kind === 'results' ? rows : [{ type: 'heading', key: kind, kind }, ...rows];
}

interface ExerciseBrowserProps {
  exercises: readonly Exercise[];
  renderExercise: (exercise: Exercise) => ReactElement;
  onCreated?: (exercise: Exercise) => void;
}

/** The search field, muscle filter and list that the picker and the library share. */
export function ExerciseBrowser({
  exercises,
  renderExercise,
  onCreated,
}: ExerciseBrowserProps): ReactElement {
  const { t } = useTranslation();
  const languageCode = useLanguage().code;
  const getDisplayName = useExerciseName();
  const keyboardHeight = useKeyboardHeight();
  const recentIds = useAppSelector(selectRecentExerciseIds);
  const [query, setQuery] = useState('');
  const [muscleGroup, setMuscleGroup] = useState<MuscleGroup | 'all'>('all');
  const [isCreating, setIsCreating] = useState(false);

  const items = useMemo(() => {
    const options = { query, muscleGroup, recentIds, getDisplayName, languageCode };
    return buildExerciseSections(exercises, options).flatMap(toListItems);
  }, [exercises, query, muscleGroup, recentIds, getDisplayName, languageCode]);

  function showCreatedExercise(exercise: Exercise): void {
    setIsCreating(false);
    setQuery(exercise.name);
    setMuscleGroup('all');
    onCreated?.(exercise);
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'exercise') return renderExercise(item.exercise);
    return (
      <AppText
        variant="captionStrong"
        color={colors.textSecondary}
        role="heading"
        style={styles.heading}
      >
        {t(`exercises.section.${item.kind}`)}
      </AppText>
    );
  }

  const createAction = { label: t('exercises.form.newTitle'), onPress: () => setIsCreating(true) };
  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          label={t('exercises.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <IconButton icon="plus" {...createAction} />
      </View>
      <SegmentChips<MuscleGroup | 'all'>
        options={[
          { value: 'all', label: t('exercises.allMuscles') },
          ...MUSCLE_GROUPS.map((value) => ({ value, label: t(`terms.muscleGroup.${value}`) })),
        ]}
        value={muscleGroup}
        onChange={setMuscleGroup}
      />
      <FlashList
        // A new key scrolls the list back to its best match.
        key={`${muscleGroup}:${query}`}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: spacing.lg + keyboardHeight }]}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('exercises.noMatch.title')}
            message={t('exercises.noMatch.message')}
            action={createAction}
            isCompact
          />
        }
      />
      {isCreating && (
        <ExerciseEditor
          initial={{
            name: query.trim(),
            muscleGroup: muscleGroup === 'all' ? undefined : muscleGroup,
          }}
          onSaved={showCreatedExercise}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  search: { flex: 1 },
  list: { paddingHorizontal: spacing.lg },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
