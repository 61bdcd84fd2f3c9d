import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CrewDetail, CrewMemberStatus, LifterName } from '../../../api/api.generated';
import { Avatar } from '../../../components/common/Avatar';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import type { SheetAction } from '../../../components/common/overlays/ActionSheet';
import { joinDetails } from '../../../i18n/bidi';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/session/selectors';
import { useLifterName } from '../../feed';
import { LifterMenu } from '../../moderation';
import { useCrewActions } from '../hooks/useCrewActions';

export function MemberList({ crew }: { crew: CrewDetail }): ReactElement {
  const { t } = useTranslation();
  const getLifterName = useLifterName();
  const userId = useAppSelector(selectUserId);
  const { removeMember } = useCrewActions(crew);

  function describeMember(member: CrewMemberStatus): string {
    const weekText = t(
      member.hasTrainedThisWeek ? 'crews.members.trained' : 'crews.members.yetToTrain',
    );
    const statusText = member.isTrainingNow ? t('crews.members.trainingNow') : weekText;
    return member.userId === crew.ownerId
      ? joinDetails([t('crews.members.owner'), statusText])
      : statusText;
  }

  function renderMenu(member: LifterName): ReactElement {
    const removeAction: SheetAction = {
      label: t('crews.removeMember.action'),
      icon: 'account-minus-outline',
      onPress: () => removeMember(member),
    };
    return (
      <LifterMenu
        lifter={member}
        actions={userId === crew.ownerId ? [removeAction] : []}
        variant="ghost"
      />
    );
  }

  return (
    <ListSection title={t('crews.members.title')}>
      {crew.members.map((member) => (
        <ListRow
          key={member.userId}
          leading={<Avatar name={member.displayName} size={40} />}
          title={getLifterName(member)}
          subtitle={describeMember(member)}
          action={member.userId !== userId && renderMenu(member)}
        />
      ))}
      {crew.hiddenMemberIds.map((memberId) => (
        <ListRow
          key={memberId}
          icon="eye-off-outline"
          title={t('crews.members.hidden')}
          action={
            <IconButton
              icon="account-minus-outline"
              label={t('crews.removeMember.action')}
              variant="ghost"
              onPress={() =>
                removeMember({ userId: memberId, displayName: t('crews.members.hidden') })
              }
            />
          }
        />
      ))}
    </ListSection>
  );
}
