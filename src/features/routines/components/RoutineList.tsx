import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { spacing } from '../../../constants/theme';
import { moveItem } from '../../../domain/arrays';
import type { Routine } from '../../../domain/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { moveRoutine } from '../../../store/routines/thunks';
import { selectRoutines } from '../../../store/rows/selectors';
import { useReorderGesture, useStartWorkout } from '../../workout';
import { RoutineCard } from './RoutineCard';
import { RoutineMenu } from './RoutineMenu';

export function RoutineList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const panGesture = useReorderGesture();
  const { startEmpty } = useStartWorkout();
  const routines = useAppSelector(selectRoutines);
  const [menuRoutineId, setMenuRoutineId] = useState<string | null>(null);
  // The list needs the new order as soon as a card is dropped, before storage has confirmed it.
  const [droppedOrder, setDroppedOrder] = useState<Routine[] | null>(null);
  const menuRoutine = routines.find(({ id }) => id === menuRoutineId);

  async function dropRoutine(fromIndex: number, toIndex: number): Promise<void> {
    setDroppedOrder(moveItem(routines, fromIndex, toIndex));
    await dispatch(moveRoutine(fromIndex, toIndex));
    setDroppedOrder(null);
  }

  return (
    <>
      <ReorderableList
        data={droppedOrder ?? routines}
        panGesture={panGesture}
        keyExtractor={(routine) => routine.id}
        onReorder={({ from, to }) => void dropRoutine(from, to)}
        renderItem={({ item }) => (
          <RoutineCard routine={item} onOpenMenu={() => setMenuRoutineId(item.id)} />
        )}
        ListHeaderComponent={
          <ListCard>
            <ListRow icon="play" title={t('history.startEmpty')} onPress={startEmpty} />
          </ListCard>
        }
        ListHeaderComponentStyle={styles.section}
        ListEmptyComponent={
          <Card style={styles.section}>
            <EmptyState
              isCompact
              icon="clipboard-list-outline"
              title={t('routines.emptyTitle')}
              message={t('routines.emptyMessage')}
            />
          </Card>
        }
        ListFooterComponent={
          <ListCard>
            <ListRow
              icon="plus"
              title={t('routines.create')}
              onPress={() => navigation.navigate('RoutineEditor')}
            />
            <ListRow
              icon="book-open-variant-outline"
              title={t('routines.starter.title')}
              subtitle={t('routines.starter.subtitle')}
              onPress={() => navigation.navigate('StarterPrograms')}
            />
            <ListRow
              icon="dumbbell"
              title={t('exercises.title')}
              onPress={() => navigation.navigate('ExerciseLibrary')}
            />
          </ListCard>
        }
        contentContainerStyle={styles.content}
      />
      {menuRoutine && <RoutineMenu routine={menuRoutine} onClose={() => setMenuRoutineId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  section: { marginBottom: spacing.md },
});
