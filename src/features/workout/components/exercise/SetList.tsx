import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  NestedReorderableList,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { findExercise } from '../../../../domain/draft/lookup';
import { addSet, moveSet } from '../../../../domain/draft/setEdits';
import { useDraftSelector, useEditDraft } from '../../hooks/useDraft';
import { useReorderGesture } from '../../hooks/useReorderHandle';
import { AddRow } from '../AddRow';
import { SetRow } from './SetRow';

interface SetListProps {
  exerciseKey: number;
  exerciseId: string;
}

export function SetList({ exerciseKey, exerciseId }: SetListProps): ReactElement {
  const { t } = useTranslation();
  const editDraft = useEditDraft();
  const panGesture = useReorderGesture();
  const setKeys =
    useDraftSelector((draft) => findExercise(draft, exerciseKey)?.sets.map(({ key }) => key)) ?? [];

  function reorderSets({ from, to }: ReorderableListReorderEvent): void {
    const setKey = setKeys[from];
    if (setKey !== undefined) editDraft((draft) => moveSet(draft, setKey, to));
  }

  return (
    <View>
      <NestedReorderableList
        data={setKeys}
        keyExtractor={String}
        renderItem={({ item }) => <SetRow setKey={item} exerciseId={exerciseId} />}
        panGesture={panGesture}
        onReorder={reorderSets}
        scrollEnabled={false}
        keyboardShouldPersistTaps="handled"
      />
      <AddRow
        label={t('workout.set.add')}
        onPress={() => editDraft((draft) => addSet(draft, exerciseKey))}
      />
    </View>
  );
}
