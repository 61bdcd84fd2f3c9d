import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/common/Chip';
import { useDraftSelector, useEditDraft } from '../../hooks/useDraft';
import { NoteCard } from '../NoteCard';
import { NoteSheet } from '../NoteSheet';

export function WorkoutNotes(): ReactElement {
  const { t } = useTranslation();
  const editDraft = useEditDraft();
  const notes = useDraftSelector((draft) => draft.notes) ?? '';
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      {notes.trim() ? (
        <NoteCard notes={notes} onPress={() => setIsEditing(true)} />
      ) : (
        <View style={styles.chipRow}>
          <Chip
            icon="note-text-outline"
            label={t('workout.addNote')}
            onPress={() => setIsEditing(true)}
          />
        </View>
      )}
      {isEditing && (
        <NoteSheet
          title={t('terms.untitledWorkout')}
          notes={notes}
          onChange={(text) => editDraft((draft) => ({ ...draft, notes: text }))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chipRow: { flexDirection: 'row' },
});
