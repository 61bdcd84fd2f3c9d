import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListPhotosQuery } from '../../../api/api.generated';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { QueryContent } from '../../remoteData';
import { PhotoComparison } from '../components/PhotoComparison';

const SKELETON_HEIGHTS = [320, 72, 120];

export function PhotoComparisonScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListPhotosQuery();
  return (
    <Screen header={<StackHeader title={t('photos.compare.title')} />}>
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS} isInline>
        {(photos) => <PhotoComparison photos={photos} />}
      </QueryContent>
    </Screen>
  );
}
