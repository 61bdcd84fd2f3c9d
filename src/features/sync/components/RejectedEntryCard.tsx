import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { colors } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectIsEditorOpen } from '../../../store/activeWorkout/selectors';
import { findCachedRow } from '../../../store/cache/partitions';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RejectedEntry } from '../../../store/queue/types';
import { isWorkout } from '../../../store/rows/entities';
import type { Entity } from '../../../store/rows/entities';
import { discardRejectedEntry, resubmitRejectedEntry } from '../../../store/sync/rejections';
import { useRejectionReason } from '../hooks/useRejectionReason';
import { WorkoutVersion } from './WorkoutVersion';

export function RejectedEntryCard({ entry }: { entry: RejectedEntry }): ReactElement {
  const { entity, rowId, row } = entry.operation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { formatDate } = useFormatters();
  const reason = useRejectionReason(entry.rejection);
  const otherRow = useAppSelector(
    (state) => findCachedRow(state.cache.partitions, entry.operation)?.row ?? null,
  );
  const isEditorOpen = useAppSelector(selectIsEditorOpen);
  const isConflict = ['workout_conflict', 'row_deleted'].includes(entry.rejection.code);

  const editorOpeners: Partial<Record<Entity, () => void>> = {
    workout: () => navigation.navigate('EditWorkout', { workoutId: rowId }),
    routine: () => navigation.navigate('RoutineEditor', { routineId: rowId }),
    bodyEntry: () => navigation.navigate('BodyEntryForm', { entryId: rowId }),
    meal: () => navigation.navigate('MealForm', { mealId: rowId }),
    exercise: () => navigation.navigate('ExerciseLibrary'),
    profile: () => navigation.navigate('Settings'),
  };
  const openEditor = isConflict || isEditorOpen ? undefined : editorOpeners[entity];
  const details = [row && 'name' in row && row.name, row && 'date' in row && formatDate(row.date)];

  async function discardEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(discardRejectedEntry(entry));
  }

  return (
    <Card testID="rejected-entry">
      <View>
        <AppText variant="bodyStrong" role="heading">
          {t(`sync.entities.${entity}`)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {joinDetails(details)}
        </AppText>
      </View>
      <Notice tone="warning" message={reason} />
      {isConflict && isWorkout(row) && isWorkout(otherRow) && (
        <>
          <WorkoutVersion label={t('sync.thisVersion')} workout={row} />
          <WorkoutVersion label={t('sync.otherVersion')} workout={otherRow} />
        </>
      )}
      {openEditor && (
        <Button label={t('common.edit')} variant="secondary" size="medium" onPress={openEditor} />
      )}
      <Button
        label={t(isConflict ? 'sync.keepThis' : 'common.retry')}
        variant="secondary"
        size="medium"
        onPress={() => void dispatch(resubmitRejectedEntry(entry))}
      />
      <Button
        label={t(isConflict && otherRow ? 'sync.keepOther' : 'common.discard')}
        variant="secondary"
        size="medium"
        onPress={() => void discardEntry()}
      />
    </Card>
  );
}
