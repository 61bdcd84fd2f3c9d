import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListBlocksQuery, useUnblockUserMutation } from '../../../api/api.generated';
import { Avatar } from '../../../components/common/Avatar';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { useRequestFeedback } from '../../remoteData';

/** The block list. Nothing while it is empty. */
export function BlockedLifters(): ReactElement | null {
  const { t } = useTranslation();
  const reportOutcome = useRequestFeedback();
  const { data: lifters = [] } = useListBlocksQuery();
  const [unblockUser, { isLoading }] = useUnblockUserMutation();

  if (lifters.length === 0) return null;
  return (
    <ListSection title={t('social.block.listTitle')}>
      {lifters.map(({ userId, displayName }) => (
        <ListRow
          key={userId}
          leading={<Avatar name={displayName} size={40} />}
          title={displayName}
          action={
            <Button
              label={t('social.block.undo')}
              variant="secondary"
              size="small"
              isDisabled={isLoading}
              onPress={() => reportOutcome(unblockUser({ blockedId: userId }))}
            />
          }
        />
      ))}
    </ListSection>
  );
}
