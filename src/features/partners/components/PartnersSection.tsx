import type { ReactElement } from 'react';

import { useGetPartnerSettingsQuery } from '../../../api/api.generated';
import { QueryContent } from '../../remoteData';
import { CandidateList } from './CandidateList';
import { DiscoverySetup } from './DiscoverySetup';

export function PartnersSection(): ReactElement {
  const settingsQuery = useGetPartnerSettingsQuery();
  return (
    <QueryContent query={settingsQuery} skeletonHeights={[124, 76, 76, 76]}>
      {({ isDiscoverable, gymLocation }) =>
        isDiscoverable && gymLocation ? (
          <CandidateList gymLocation={gymLocation} />
        ) : (
          <DiscoverySetup hasGymLocation={gymLocation !== null} />
        )
      }
    </QueryContent>
  );
}
