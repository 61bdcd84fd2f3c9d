import { useTranslation } from 'react-i18next';

import {
  type LifterName,
  type PartnerLinkRequest,
  useDeletePartnerLinkMutation,
  useUpdatePartnerLinkMutation,
} from '../../../api/api.generated';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { useServices } from '../../../services/ServicesContext';
import { useRequestFeedback } from '../../remoteData';

type LinkAction = PartnerLinkRequest['action'];

interface PartnerLinkActions {
  /** The action whose request is in flight. */
  pendingAction: LinkAction | null;
  runAction(action: LinkAction): Promise<void>;
  withdrawRequest(): Promise<void>;
  /** Asks first. Resolves to whether the link was removed. */
  removePartner(): Promise<boolean>;
}

export function usePartnerLink({ userId, displayName: name }: LifterName): PartnerLinkActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const reportOutcome = useRequestFeedback();
  const [updateLink, { isLoading, originalArgs }] = useUpdatePartnerLinkMutation();
  const [deleteLink] = useDeletePartnerLinkMutation();

  async function runAction(action: LinkAction): Promise<void> {
    const request = updateLink({ partnerLinkRequest: { userId, action } });
    await reportOutcome(request);
    // A request is accepted at once when it crosses the other lifter's.
    if ((await request).data?.linkState === 'accepted') {
      haptics.playSuccess();
      showToast({ message: t('partners.link.accepted', { name }) });
    }
  }

  async function withdrawRequest(): Promise<void> {
    await reportOutcome(deleteLink({ partnerId: userId }));
  }

  async function removePartner(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('partners.remove.title', { name }),
      message: t('partners.remove.message'),
      confirmLabel: t('common.remove'),
      icon: 'account-minus-outline',
      isDestructive: true,
    });
    return isConfirmed && reportOutcome(deleteLink({ partnerId: userId }));
  }

  const pendingAction = isLoading && originalArgs ? originalArgs.partnerLinkRequest.action : null;
  return { pendingAction, runAction, withdrawRequest, removePartner };
}
