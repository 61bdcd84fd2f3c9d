import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { Screen } from '../../../components/common/Screen';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { StackHeader } from '../../../components/common/StackHeader';
import type { LocalDate } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ScreenProps } from '../../../navigation/routes';
import { selectToday } from '../../../store/clock/clockSlice';
import { selectFoodDay, selectIsAdjustmentDue } from '../../../store/food/selectors';
import { useAppSelector } from '../../../store/hooks';
import { AdjustmentOffer } from '../components/AdjustmentOffer';
import { DayPickerButton } from '../components/DayPickerButton';
import { FoodWeekCard } from '../components/FoodWeekCard';
import { IntakeCard } from '../components/IntakeCard';
import { MealList } from '../components/MealList';
import { NeedsWeightCard } from '../components/NeedsWeightCard';
import { RecentMeals } from '../components/RecentMeals';
import { TargetLinks } from '../components/TargetLinks';
import { TrainingDaySwitch } from '../components/TrainingDaySwitch';

export function FoodScreen({ navigation }: ScreenProps<'Food'>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const today = useAppSelector(selectToday);
  // Null follows `today` across midnight.
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const date = pastDate ?? today;
  const isToday = date === today;
  const day = useAppSelector((state) => selectFoodDay(state, date));
  const isAdjustmentDue = useAppSelector(selectIsAdjustmentDue);

  function showDate(nextDate: LocalDate): void {
    setPastDate(nextDate < today ? nextDate : null);
  }

  return (
    <Screen
      header={
        <StackHeader
          title={formatRelativeDay(date, today)}
          actions={<DayPickerButton date={date} today={today} onChange={showDate} />}
        />
      }
      footer={
        <Button
          label={t('food.addMeal')}
          onPress={() => navigation.navigate('MealForm', { date })}
        />
      }
    >
      <IntakeCard day={day} isToday={isToday} onChangeDate={showDate} />
      {!day.targets && <NeedsWeightCard />}
      <TrainingDaySwitch day={day} isToday={isToday} />
      {isToday && isAdjustmentDue && <AdjustmentOffer />}
      <RecentMeals date={date} />
      <SectionHeader title={t('food.meals')} />
      <MealList meals={day.meals} />
      <FoodWeekCard date={date} />
      {day.targets && <TargetLinks targets={day.targets} />}
    </Screen>
  );
}
