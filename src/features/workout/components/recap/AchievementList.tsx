import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AchievementBadge } from '../../../../components/achievements/AchievementBadge';
import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import type { Achievement } from '../../../../domain/achievements';
import { useAchievementDetails } from '../../hooks/useAchievementDetails';

const BADGE_SIZE = 52;

export function AchievementList({
  achievements,
}: {
  achievements: readonly Achievement[];
}): ReactElement {
  const { t } = useTranslation();
  const getDetails = useAchievementDetails();
  return (
    <ListCard testID="achievements">
      {achievements.map((achievement) => (
        <ListRow
          key={achievement.kind}
          leading={<AchievementBadge kind={achievement.kind} size={BADGE_SIZE} />}
          title={t(`achievements.title.${achievement.kind}`)}
          subtitle={getDetails(achievement).join('\n')}
        />
      ))}
    </ListCard>
  );
}
