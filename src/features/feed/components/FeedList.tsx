import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type FeedSource, useFeedPagesInfiniteQuery } from '../../../api/pagedApi';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { PagedList } from '../../remoteData';
import { FeedRow } from './FeedRow';

interface FeedListProps {
  source: FeedSource;
  /** Scrolls with the list, above its title. */
  header: ReactNode;
  emptyMessage: string;
}

export function FeedList({ source, header, emptyMessage }: FeedListProps): ReactElement {
  const { t } = useTranslation();
  const query = useFeedPagesInfiniteQuery(source);
  return (
    <PagedList
      query={query}
      getId={(workout) => workout.id}
      renderItem={(workout) => (
        <FeedRow workout={workout} isAuthorShown={source.collection === 'crews'} />
      )}
      header={
        <>
          {header}
          <SectionHeader title={t('social.workouts')} />
        </>
      }
      empty={
        <Card>
          <EmptyState
            icon="dumbbell"
            title={t('social.noWorkouts')}
            message={emptyMessage}
            isCompact
          />
        </Card>
      }
    />
  );
}
