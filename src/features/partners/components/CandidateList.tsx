import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GymLocation } from '../../../api/api.generated';
import { usePartnerPagesInfiniteQuery } from '../../../api/pagedApi';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { LIMITS } from '../../../domain/limits.generated';
import { joinDetails } from '../../../i18n/bidi';
import { PagedList } from '../../remoteData';
import { LinkOverview } from './LinkOverview';
import { PartnerCard } from './PartnerCard';

export function CandidateList({ gymLocation }: { gymLocation: GymLocation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const km = LIMITS.partnerKm.max;
  const query = usePartnerPagesInfiniteQuery({ km });
  const radiusText = t('partners.distance', { km });

  return (
    <PagedList
      query={query}
      getId={(partner) => partner.userId}
      renderItem={(partner) => <PartnerCard partner={partner} />}
      header={
        <>
          <LinkOverview />
          <SectionHeader
            title={t('partners.nearby')}
            detail={joinDetails([gymLocation.cityName, radiusText])}
            onPressDetail={() => navigation.navigate('GymLocation')}
          />
        </>
      }
      empty={
        <Card>
          <EmptyState
            icon="map-search-outline"
            title={t('partners.empty.title')}
            message={t('partners.empty.message')}
            action={{
              label: t('partners.empty.action'),
              onPress: () => navigation.navigate('GymLocation'),
            }}
            isCompact
          />
        </Card>
      }
    />
  );
}
