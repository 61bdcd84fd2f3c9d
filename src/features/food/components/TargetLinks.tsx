import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { colors } from '../../../constants/theme';
import type { FoodTargets } from '../../../domain/food/targets';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectFoodSettings } from '../../../store/food/selectors';
import { useAppSelector } from '../../../store/hooks';

export function TargetLinks({ targets }: { targets: FoodTargets }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const { goal } = useAppSelector(selectFoodSettings);

  return (
    <ListCard>
      <ListRow
        icon="target"
        iconColor={colors.yellow}
        title={t('food.targets.title')}
        subtitle={t('food.targets.summary', {
          goal: t(`food.targets.goalName.${goal}`),
          restKcal: formatNumber(targets.restDayKcal),
          trainingKcal: formatNumber(targets.trainingDayKcal),
        })}
        onPress={() => navigation.navigate('FoodTargets')}
      />
      <ListRow
        icon="auto-fix"
        iconColor={colors.violet}
        title={t('food.adjustment.title')}
        subtitle={t('food.adjustment.description')}
        onPress={() => navigation.navigate('FoodAdjustment')}
      />
    </ListCard>
  );
}
