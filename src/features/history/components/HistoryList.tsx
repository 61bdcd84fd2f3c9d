import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { spacing } from '../../../constants/theme';
import { listHistoryItems } from '../../../domain/historyMonths';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectWorkouts } from '../../../store/rows/selectors';
import { useStartWorkout } from '../../workout';
import { WorkoutCard } from './WorkoutCard';

export function HistoryList(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const workouts = useAppSelector(selectWorkouts);
  const items = useMemo(() => listHistoryItems(workouts), [workouts]);

  if (items.length === 0) return <EmptyHistory />;

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => ('id' in item ? item.id : item.firstDate)}
      getItemType={(item) => ('id' in item ? 'workout' : 'month')}
      renderItem={({ item }) =>
        'id' in item ? (
          <View style={styles.workout}>
            <WorkoutCard workout={item} />
          </View>
        ) : (
          <View style={styles.month}>
            <SectionHeader
              title={formatDate(item.firstDate, 'monthYear')}
              detail={t('common.workoutCount', { count: item.workoutCount })}
            />
          </View>
        )
      }
      // By default a new workout would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startEmpty } = useStartWorkout();
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <EmptyState
        icon="history"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        action={{ label: t('history.startEmpty'), onPress: startEmpty }}
      >
        <Button
          label={t('history.import')}
          variant="ghost"
          size="small"
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  month: { paddingTop: spacing.md, paddingBottom: spacing.md },
  workout: { paddingBottom: spacing.sm },
  empty: { flexGrow: 1 },
});
