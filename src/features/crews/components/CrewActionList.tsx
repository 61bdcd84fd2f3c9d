import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CrewDetail } from '../../../api/api.generated';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/session/selectors';
import { useCrewActions } from '../hooks/useCrewActions';

interface CrewActionListProps {
  crew: CrewDetail;
  onRename: () => void;
}

export function CrewActionList({ crew, onRename }: CrewActionListProps): ReactElement {
  const { t } = useTranslation();
  const isOwner = useAppSelector(selectUserId) === crew.ownerId;
  const { replaceCode, leaveCrew, deleteCrew } = useCrewActions(crew);
  const hasOtherMembers = crew.members.length + crew.hiddenMemberIds.length > 1;

  return (
    <ListCard>
      {isOwner && <ListRow icon="pencil-outline" title={t('crews.rename')} onPress={onRename} />}
      {isOwner && (
        <ListRow icon="refresh" title={t('crews.replaceCode.action')} onPress={replaceCode} />
      )}
      {(!isOwner || hasOtherMembers) && (
        <ListRow
          icon="logout"
          title={t('crews.leave.action')}
          subtitle={isOwner ? t('crews.leave.ownerHint') : undefined}
          onPress={leaveCrew}
          hasChevron={false}
          isDestructive
        />
      )}
      {isOwner && (
        <ListRow
          icon="trash-can-outline"
          title={t('crews.delete.action')}
          onPress={deleteCrew}
          hasChevron={false}
          isDestructive
        />
      )}
    </ListCard>
  );
}
