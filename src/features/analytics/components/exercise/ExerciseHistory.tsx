import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../../components/common/EmptyState';
import { ListCard } from '../../../../components/common/ListCard';
import { SegmentChips } from '../../../../components/common/SegmentChips';
import { spacing } from '../../../../constants/theme';
import type { WorkoutRecord } from '../../../../domain/records/workoutRecords';
import type { ExerciseSession, RepBest } from '../../../../domain/stats/exerciseHistory';
import { useAppSelector } from '../../../../store/hooks';
import { selectExerciseStats, type ExerciseStats } from '../../../../store/stats/exerciseSelectors';
import { Caption } from '../Caption';
import { RecordRow } from '../RecordRow';
import { ExerciseBests } from './ExerciseBests';
import { ExerciseChartCard } from './ExerciseChartCard';
import { RepBestRow } from './RepBestRow';
import { SessionCard } from './SessionCard';

const LIST_NAMES = ['sessions', 'records', 'repBests'] as const;
type ListName = (typeof LIST_NAMES)[number];
type ListItem = ExerciseSession | WorkoutRecord | RepBest;

function listItems(stats: ExerciseStats, listName: ListName): ListItem[] {
  return listName === 'repBests' ? stats.repBests : [...stats[listName]].reverse();
}

/** An exercise's chart and bests, above its past sets, record history or best reps. */
export function ExerciseHistory({ exerciseId }: { exerciseId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stats = useAppSelector((state) => selectExerciseStats(state, exerciseId));
  const [listName, setListName] = useState<ListName>('sessions');
  const items = useMemo(() => listItems(stats, listName), [stats, listName]);

  function openWorkout(workoutId: string): void {
    navigation.navigate('WorkoutDetail', { workoutId });
  }

  function renderItem(item: ListItem): ReactElement {
    if ('workout' in item) {
      return (
        <SessionCard
          session={item}
          records={stats.records}
          onPress={() => openWorkout(item.workout.id)}
        />
      );
    }
    return (
      <ListCard>
        {'kind' in item ? (
          <RecordRow
            record={item}
            title={t(`analytics.exercise.recordKind.${item.kind}`)}
            onPress={() => openWorkout(item.workoutId)}
          />
        ) : (
          <RepBestRow best={item} />
        )}
      </ListCard>
    );
  }

  if (stats.sessions.length === 0) {
    return (
      <EmptyState
        icon="chart-line"
        title={t('analytics.exercise.emptyTitle')}
        message={t('analytics.exercise.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      getItemType={() => listName}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <View style={styles.summary}>
            <ExerciseChartCard stats={stats} />
            <ExerciseBests stats={stats} />
          </View>
          <SegmentChips
            options={LIST_NAMES.map((value) => ({
              value,
              label: t(`analytics.exercise.list.${value}`),
            }))}
            value={listName}
            onChange={setListName}
          />
        </>
      }
      ListEmptyComponent={
        <View style={styles.summary}>
          <Caption
            text={t(
              listName === 'records'
                ? 'analytics.exercise.noRecords'
                : 'analytics.exercise.noWorkingSets',
            )}
            isCentered
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  summary: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
