import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  type CrewDetail,
  type LifterName,
  useDeleteCrewMutation,
  useRemoveCrewMemberMutation,
  useReplaceInviteCodeMutation,
} from '../../../api/api.generated';
import type { IconName } from '../../../components/common/Icon';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/session/selectors';
import { useRequestFeedback } from '../../remoteData';

/** Each action asks first. */
interface CrewActions {
  replaceCode(): Promise<void>;
  removeMember(member: LifterName): Promise<void>;
  leaveCrew(): Promise<void>;
  deleteCrew(): Promise<void>;
}

export function useCrewActions(crew: CrewDetail): CrewActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const reportOutcome = useRequestFeedback();
  const userId = useAppSelector(selectUserId);
  const [requestNewCode] = useReplaceInviteCodeMutation();
  const [requestRemoval] = useRemoveCrewMemberMutation();
  const [requestDeletion] = useDeleteCrewMutation();
  const crewId = crew.id;

  function confirmAction(
    action: 'replaceCode' | 'removeMember' | 'leave' | 'delete',
    icon: IconName,
    name = crew.name,
  ): Promise<boolean> {
    return confirm({
      title: t(`crews.${action}.title`, { name }),
      message: t(`crews.${action}.message`),
      confirmLabel: t(`crews.${action}.action`),
      icon,
      isDestructive: action !== 'replaceCode',
    });
  }

  function returnToTabs(): void {
    navigation.navigate('Tabs', undefined, { pop: true });
  }

  return {
    replaceCode: async () => {
      if (await confirmAction('replaceCode', 'refresh'))
        await reportOutcome(requestNewCode({ crewId }));
    },
    removeMember: async ({ userId: memberId, displayName }) => {
      if (!(await confirmAction('removeMember', 'account-minus-outline', displayName))) return;
      await reportOutcome(requestRemoval({ crewId, memberId }));
    },
    leaveCrew: async () => {
      if (userId === null || !(await confirmAction('leave', 'logout'))) return;
      if (await reportOutcome(requestRemoval({ crewId, memberId: userId }))) returnToTabs();
    },
    deleteCrew: async () => {
      if (!(await confirmAction('delete', 'trash-can-outline'))) return;
      if (await reportOutcome(requestDeletion({ crewId }))) returnToTabs();
    },
  };
}
