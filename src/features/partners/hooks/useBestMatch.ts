import { type PartnerSummary, useGetPartnerSettingsQuery } from '../../../api/api.generated';
import { usePartnerPagesInfiniteQuery } from '../../../api/pagedApi';
import { LIMITS } from '../../../domain/limits.generated';

/** Returns the most compatible lifter nearby, if the user can browse and anyone has a score. */
export function useBestMatch(): PartnerSummary | undefined {
  const { data: settings } = useGetPartnerSettingsQuery();
  const canBrowse = Boolean(settings?.isDiscoverable && settings.gymLocation);
  const { currentData } = usePartnerPagesInfiniteQuery(
    { km: LIMITS.partnerKm.max },
    { skip: !canBrowse },
  );
  return currentData?.pages[0]?.items.find((candidate) => candidate.compatibility !== null);
}
