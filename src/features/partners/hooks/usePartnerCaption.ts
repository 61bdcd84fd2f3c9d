import { useTranslation } from 'react-i18next';

import type { Distance, PartnerSummary } from '../../../api/api.generated';
import { joinDetails } from '../../../i18n/bidi';

/** Returns a function that describes a lifter in one line: `lead`, or their tier, then the distance. */
export function usePartnerCaption(): (partner: PartnerSummary, lead?: string) => string {
  const { t } = useTranslation();

  function formatDistance({ km, cityName }: Distance): string {
    return cityName
      ? t('partners.approximateDistance', { city: cityName, km })
      : t('partners.distance', { km });
  }

  return ({ tier, distance }, lead = tier ? t(`terms.tier.${tier}`) : t('partners.noTier')) =>
    distance ? joinDetails([lead, formatDistance(distance)]) : lead;
}
