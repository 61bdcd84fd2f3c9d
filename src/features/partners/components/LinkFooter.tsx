import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerProfile } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { colors } from '../../../constants/theme';
import { usePartnerLink } from '../hooks/usePartnerLink';
import { AnswerButtons } from './AnswerButtons';

/** The main action of a profile that is not yet an accepted partner's. */
export function LinkFooter({ partner }: { partner: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const { pendingAction, runAction, withdrawRequest } = usePartnerLink(partner);

  switch (partner.linkState) {
    case 'incoming':
      return <AnswerButtons sender={partner} size="large" />;
    case 'declined':
      return <Notice message={t('partners.errors.request_declined')} />;
    case 'sent':
      return (
        <>
          <AppText variant="caption" color={colors.textSecondary} isCentered role="status">
            {t('partners.link.waiting')}
          </AppText>
          <Button
            label={t('partners.link.withdraw')}
            variant="secondary"
            onPress={withdrawRequest}
          />
        </>
      );
    default:
      return (
        <Button
          label={t('partners.link.request')}
          isLoading={pendingAction === 'request'}
          onPress={() => runAction('request')}
        />
      );
  }
}
