import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { IconButton } from '../../../components/common/IconButton';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { ActionSheet } from '../../../components/common/overlays/ActionSheet';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ScreenProps } from '../../../navigation/routes';
import { selectIsEditorOpen } from '../../../store/activeWorkout/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectWorkoutById } from '../../../store/rows/selectors';
import { deleteRow } from '../../../store/rows/thunks';
import { selectIsRowRejected } from '../../../store/sync/selectors';
import { ReceivedHearts } from '../../feed';
import { useStartWorkout, WorkoutRecap } from '../../workout';

export function WorkoutDetailScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutDetail'>): ReactElement {
  const { workoutId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { formatDate } = useFormatters();
  const { repeatWorkout } = useStartWorkout();
  const workout = useAppSelector((state) => selectWorkoutById(state, workoutId));
  const isRejected = useAppSelector((state) => selectIsRowRejected(state, workoutId));
  const isEditorOpen = useAppSelector(selectIsEditorOpen);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  async function deleteWorkout(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the "not found" state out of the closing animation.
    navigation.goBack();
    await dispatch(deleteRow('workout', workoutId));
  }

  if (!workout) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          icon="history"
          title={t('workout.editor.missingTitle')}
          message={t('workout.editor.missingMessage')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const name = workout.name || t('terms.untitledWorkout');
  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        isDisabled={isEditorOpen}
        onPress={() => navigation.navigate('EditWorkout', { workoutId })}
      />
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setIsMenuVisible(true)}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader actions={actions} />}
      footer={<Button label={t('history.repeat')} onPress={() => repeatWorkout(workout)} />}
    >
      <View>
        <AppText variant="title" role="heading">
          {name}
        </AppText>
        <View style={styles.subtitle}>
          <AppText variant="detail" color={colors.textSecondary}>
            {formatDate(workout.date, 'full')}
          </AppText>
          <ReceivedHearts workoutId={workoutId} />
        </View>
      </View>
      {isRejected && (
        <ListCard>
          <ListRow
            icon="alert-circle-outline"
            iconColor={colors.orange}
            title={t('sync.notSynced')}
            subtitle={t('sync.status.rejected.message')}
            onPress={() => navigation.navigate('SyncStatus')}
          />
        </ListCard>
      )}
      <WorkoutRecap workoutId={workoutId} />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={name}
        actions={[
          {
            label: t('workout.summary.saveAsRoutine'),
            icon: 'clipboard-plus-outline',
            onPress: () => navigation.navigate('RoutineEditor', { sourceWorkoutId: workoutId }),
          },
          {
            label: t('common.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: deleteWorkout,
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    // The badge's height, so that its late arrival moves nothing.
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
