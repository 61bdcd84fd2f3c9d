import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { PartnerSummary } from '../../../api/api.generated';
import { Avatar } from '../../../components/common/Avatar';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { usePartnerCaption } from '../hooks/usePartnerCaption';
import { CompatibilityRing } from './CompatibilityRing';

export function PartnerCard({ partner }: { partner: PartnerSummary }): ReactElement {
  const navigation = useNavigation();
  const getCaption = usePartnerCaption();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={partner.displayName} />}
        title={partner.displayName}
        subtitle={getCaption(partner)}
        trailing={<CompatibilityRing compatibility={partner.compatibility} />}
        onPress={() => navigation.navigate('PartnerProfile', { userId: partner.userId })}
        testID="partner-card"
      />
    </ListCard>
  );
}
