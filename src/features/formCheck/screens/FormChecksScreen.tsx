import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListFormChecksQuery } from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { spacing } from '../../../constants/theme';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/sync/selectors';
import { QueryContent } from '../../remoteData';
import { FormCheckRow } from '../components/FormCheckRow';

const SKELETON_HEIGHTS = [108, 108, 108];

export function FormChecksScreen({ navigation }: ScreenProps<'FormChecks'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const query = useListFormChecksQuery(undefined, { refetchOnMountOrArgChange: true });
  const latest = query.currentData?.[0];
  const newAction = {
    label: t('formCheck.new'),
    onPress: () => navigation.navigate('NewFormCheck', latest && { exerciseId: latest.exerciseId }),
  };

  return (
    <Screen
      header={<StackHeader title={t('formCheck.title')} />}
      footer={isOnline && latest && <Button {...newAction} icon="video-outline" />}
      isScrollable={false}
    >
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(formChecks) =>
          formChecks.length === 0 ? (
            <EmptyState
              icon="video-outline"
              title={t('formCheck.emptyTitle')}
              message={t('formCheck.emptyMessage')}
              action={newAction}
            />
          ) : (
            <FlashList
              data={formChecks}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <FormCheckRow formCheck={item} />}
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
