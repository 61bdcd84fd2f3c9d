import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InsufficientFoodData } from '../../../api/api.generated';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { colors } from '../../../constants/theme';

export function MissingFoodData({ outcome }: { outcome: InsufficientFoodData }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon="calendar-clock-outline"
        title={t('food.adjustment.needsDataTitle')}
        message={t('food.adjustment.intro')}
        isCompact
      />
      <ListCard>
        {outcome.missingDayCount > 0 && (
          <ListRow
            icon="silverware-fork-knife"
            iconColor={colors.yellow}
            title={t('food.adjustment.missingDays', { count: outcome.missingDayCount })}
            subtitle={t('food.adjustment.missingDaysHint')}
          />
        )}
        {outcome.isWeeklyRateMissing && (
          <ListRow
            icon="scale-bathroom"
            iconColor={colors.blue}
            title={t('food.adjustment.missingWeights')}
            subtitle={t('food.adjustment.missingWeightsHint')}
            onPress={() => navigation.navigate('BodyEntryForm')}
          />
        )}
      </ListCard>
    </>
  );
}
