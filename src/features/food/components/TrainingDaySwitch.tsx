import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/common/ListCard';
import { SwitchRow } from '../../../components/common/SwitchRow';
import type { FoodDay } from '../../../domain/food/foodDay';
import { useFormatters } from '../../../i18n/useFormatters';
import { setTrainingPlanned } from '../../../store/food/thunks';
import { useAppDispatch } from '../../../store/hooks';

interface TrainingDaySwitchProps {
  day: FoodDay;
  isToday: boolean;
}

/** Renders nothing once a workout decides the day. On a past day it can only cancel a plan. */
export function TrainingDaySwitch({ day, isToday }: TrainingDaySwitchProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  if (!day.targets || day.hasWorkout || !(isToday || day.isTrainingDay)) return null;

  return (
    <ListCard>
      <SwitchRow
        title={t(isToday ? 'food.trainingToday' : 'food.trainingDay')}
        subtitle={t('food.trainingSwitchHint', {
          kcal: formatNumber(day.targets.trainingDayKcal),
        })}
        isOn={day.isTrainingDay}
        onChange={(isOn) => void dispatch(setTrainingPlanned(day.date, isOn))}
      />
    </ListCard>
  );
}
