import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/common/Icon';
import { OptionCards } from '../../../components/common/OptionCards';
import { WEEKLY_RATE_KG_BY_GOAL } from '../../../domain/food/targets';
import { FOOD_GOALS, type FoodGoal } from '../../../domain/types';
import { convertFromKg } from '../../../domain/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';

const ICONS_BY_GOAL: Record<FoodGoal, IconName> = {
  lose: 'trending-down',
  maintain: 'trending-neutral',
  gain: 'trending-up',
};

interface GoalCardsProps {
  value: FoodGoal;
  onChange: (goal: FoodGoal) => void;
}

export function GoalCards(props: GoalCardsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatWithUnit } = useFormatters();
  const unit = useAppSelector(selectUnits);

  function describeRate(goal: FoodGoal): string | undefined {
    const rate = Math.abs(convertFromKg(WEEKLY_RATE_KG_BY_GOAL[goal], unit));
    if (rate === 0) return undefined;
    return t('food.targets.goalRate', { weight: formatWithUnit(formatNumber(rate, 2), unit) });
  }

  return (
    <OptionCards
      {...props}
      label={t('food.targets.goal')}
      options={FOOD_GOALS.map((goal) => ({
        value: goal,
        label: t(`food.targets.goalName.${goal}`),
        description: describeRate(goal),
        icon: ICONS_BY_GOAL[goal],
      }))}
    />
  );
}
