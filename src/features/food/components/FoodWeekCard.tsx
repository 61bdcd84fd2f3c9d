import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Bar, BarChart } from '../../../components/charts/BarChart';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { colors, withOpacity } from '../../../constants/theme';
import { getWeekStart } from '../../../domain/dates';
import { calculateMeanIntake, type FoodDay } from '../../../domain/food/foodDay';
import type { LocalDate } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { selectFoodWeek } from '../../../store/food/selectors';
import { useAppSelector } from '../../../store/hooks';

const OTHER_DAY_COLOR = withOpacity(colors.yellow, 0.45);

/** The calories of each day in the week of `date`. Renders nothing for a week without meals. */
export function FoodWeekCard({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { haptics } = useServices();
  const days = useAppSelector((state) => selectFoodWeek(state, date));
  const meanIntake = calculateMeanIntake(days);
  if (meanIntake === null) return null;

  function createBar(day: FoodDay): Bar {
    const kcal = formatNumber(day.kcal);
    return {
      key: day.date,
      value: day.kcal,
      target: day.targets?.kcal,
      color: day.date === date ? colors.yellow : OTHER_DAY_COLOR,
      label: formatDate(day.date, 'weekdayNarrow'),
      readout: {
        title: formatDate(day.date, 'weekday'),
        value: day.targets
          ? t('food.kcalProgress', { kcal, targetKcal: formatNumber(day.targets.kcal) })
          : t('food.kcalValue', { kcal }),
        detail: t('food.proteinValue', { grams: formatNumber(day.proteinG) }),
      },
    };
  }

  const title = t('food.week.title', { date: formatDate(getWeekStart(date), 'dayMonth') });
  return (
    <Card>
      <SectionHeader title={title} />
      <AppText variant="detail" color={colors.textSecondary}>
        {t('food.week.mean', {
          kcal: formatNumber(meanIntake.kcal, 0),
          grams: formatNumber(meanIntake.proteinG, 0),
        })}
      </AppText>
      <BarChart
        bars={days.map(createBar)}
        color={colors.yellow}
        unitLabel={t('food.kcalUnit')}
        accessibilityLabel={title}
        onSelectionChange={haptics.playSelection}
      />
      {days.some((day) => day.targets) && (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('food.week.targetLegend')}
        </AppText>
      )}
    </Card>
  );
}
