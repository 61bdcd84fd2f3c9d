import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { Figure } from '../../../components/common/Figure';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import type { Meal } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';

export function MealList({ meals }: { meals: readonly Meal[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();

  if (meals.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="silverware-fork-knife"
          title={t('food.noMeals.title')}
          message={t('food.noMeals.message')}
          isCompact
        />
      </Card>
    );
  }

  return (
    <ListCard testID="meal-list">
      {meals.map((meal) => (
        <ListRow
          key={meal.id}
          title={meal.name}
          subtitle={t('food.proteinValue', { grams: formatNumber(meal.proteinG) })}
          trailing={<Figure value={formatNumber(meal.kcal)} unit={t('food.kcalUnit')} />}
          onPress={() => navigation.navigate('MealForm', { mealId: meal.id })}
        />
      ))}
    </ListCard>
  );
}
