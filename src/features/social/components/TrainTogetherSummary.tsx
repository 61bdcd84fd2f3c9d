import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListCrewsQuery } from '../../../api/api.generated';
import { ListRow } from '../../../components/common/ListRow';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/sync/selectors';
import { QueryContent } from '../../remoteData';
import { TrainTogetherRows } from './TrainTogetherRows';

/** The content of Home's card in Train Together mode. */
export function TrainTogetherSummary(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const crewsQuery = useListCrewsQuery();

  // The full offline state would push Home's start button, which works offline, out of view.
  if (!isOnline) {
    return (
      <ListRow
        icon="cloud-off-outline"
        title={t('common.offline.title')}
        subtitle={t('common.offline.message')}
      />
    );
  }
  return (
    <QueryContent query={crewsQuery} skeletonHeights={[56, 56]} isInline>
      {(crews) => <TrainTogetherRows crews={crews} />}
    </QueryContent>
  );
}
