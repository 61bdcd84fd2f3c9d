import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AchievementBadge } from '../../../../components/achievements/AchievementBadge';
import { ListCard } from '../../../../components/common/ListCard';
import { ListRow } from '../../../../components/common/ListRow';
import type { Achievement } from '../../../../domain/achievements';
import { useAchievementDetails } from '../../hooks/useAchievementDetails';
import { RecordTable } from './RecordTable';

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
        <View key={achievement.kind}>
          <ListRow
            leading={<AchievementBadge kind={achievement.kind} size={BADGE_SIZE} />}
            title={t(`achievements.title.${achievement.kind}`)}
            subtitle={
              'records' in achievement
                ? t('common.exerciseCount', { count: achievement.records.length })
                : getDetails(achievement)[0]
            }
          />
          {'records' in achievement && <RecordTable records={achievement.records} />}
        </View>
      ))}
    </ListCard>
  );
}
