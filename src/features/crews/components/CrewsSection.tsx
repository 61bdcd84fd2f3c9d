import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useListCrewsQuery } from '../../../api/api.generated';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { spacing } from '../../../constants/theme';
import { QueryContent, useSocialRefreshControl } from '../../remoteData';
import type { AddCrewStep } from './AddCrewSheet';
import { CrewCard } from './CrewCard';

export function CrewsSection({
  onAddCrew,
}: {
  onAddCrew: (step: AddCrewStep) => void;
}): ReactElement {
  const { t } = useTranslation();
  const query = useListCrewsQuery();
  const refreshControl = useSocialRefreshControl();

  return (
    <QueryContent query={query} skeletonHeights={[140, 140]}>
      {(crews) => (
        <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
          {crews.map((crew) => (
            <CrewCard key={crew.id} crew={crew} />
          ))}
          {crews.length === 0 && (
            <EmptyState
              icon="account-group-outline"
              title={t('crews.empty.title')}
              message={t('crews.empty.message')}
              action={{ label: t('crews.create.title'), onPress: () => onAddCrew('create') }}
            >
              <Button
                label={t('crews.join.title')}
                variant="ghost"
                size="medium"
                onPress={() => onAddCrew('join')}
              />
            </EmptyState>
          )}
        </ScrollView>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
