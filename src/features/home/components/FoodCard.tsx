import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { colors } from '../../../constants/theme';
import type { FoodDay } from '../../../domain/food/foodDay';
import { useFormatters } from '../../../i18n/useFormatters';

export function FoodCard({ day }: { day: FoodDay }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const kcal = formatNumber(day.kcal);

  return (
    <Card onPress={() => navigation.navigate('Food')} testID="food-card">
      <SectionHeader
        title={t('home.foodToday')}
        detail={
          day.targets
            ? t('food.kcalProgress', { kcal, targetKcal: formatNumber(day.targets.kcal) })
            : t('food.kcalValue', { kcal })
        }
      />
      <ProgressBar fraction={day.targets ? day.kcal / day.targets.kcal : 0} color={colors.yellow} />
    </Card>
  );
}
