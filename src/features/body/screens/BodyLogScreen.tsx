import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { spacing } from '../../../constants/theme';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectBodyEntries, selectUnits } from '../../../store/rows/selectors';
import { BodyEntryRow } from '../components/BodyEntryRow';

export function BodyLogScreen({ navigation }: ScreenProps<'BodyLog'>): ReactElement {
  const { t } = useTranslation();
  const unit = useAppSelector(selectUnits);
  const entries = useAppSelector(selectBodyEntries);
  const newestEntries = useMemo(() => [...entries].reverse(), [entries]);
  const header = <StackHeader title={t('body.title')} />;
  const addAction = {
    label: t('body.addEntry'),
    onPress: () => navigation.navigate('BodyEntryForm'),
  };

  if (entries.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="scale-bathroom"
          title={t('body.emptyTitle')}
          message={t('body.emptyMessage')}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<Button {...addAction} />} isScrollable={false}>
      <FlashList
        data={newestEntries}
        keyExtractor={(entry) => entry.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <View style={styles.item}>
            <BodyEntryRow
              entry={item}
              previousEntry={newestEntries[index + 1]}
              unit={unit}
              onPress={() => navigation.navigate('BodyEntryForm', { entryId: item.id })}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
