import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerProfile } from '../../../api/api.generated';
import type { SheetAction } from '../../../components/common/overlays/ActionSheet';
import { LifterMenu } from '../../moderation';
import { usePartnerLink } from '../hooks/usePartnerLink';

export function PartnerMenu({ partner }: { partner: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { removePartner } = usePartnerLink(partner);
  const removeAction: SheetAction = {
    label: t('partners.remove.action'),
    icon: 'account-minus-outline',
    onPress: async () => (await removePartner()) && navigation.goBack(),
  };
  return (
    <LifterMenu
      lifter={partner}
      actions={partner.linkState === 'accepted' ? [removeAction] : []}
      onBlocked={navigation.goBack}
    />
  );
}
