import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader } from '../../../components/common/LargeHeader';
import { Screen } from '../../../components/common/Screen';
import { getFirstName } from '../../../domain/names';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectToday } from '../../../store/clock/clockSlice';
import { selectHomeData } from '../../../store/home/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/rows/selectors';
import { SyncIndicator } from '../../sync';
import { FirstWorkoutCard } from '../components/FirstWorkoutCard';
import { FoodCard } from '../components/FoodCard';
import { ModeCard } from '../components/ModeCard';
import { Shortcuts } from '../components/Shortcuts';
import { StatTiles } from '../components/StatTiles';
import { StreakBadge } from '../components/StreakBadge';
import { WeekCard } from '../components/WeekCard';

export function HomeScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const profile = useAppSelector(selectProfile);
  const data = useAppSelector(selectHomeData);
  if (profile === null) return null;

  return (
    <Screen
      testID="home-screen"
      header={
        <LargeHeader
          overline={formatDate(today, 'weekdayDayMonth')}
          title={t('home.greeting', { name: getFirstName(profile.displayName) })}
          actions={
            <>
              <SyncIndicator />
              <StreakBadge weekCount={data.streakWeekCount} />
            </>
          }
        />
      }
    >
      {data.isFirstUse && <FirstWorkoutCard routine={data.suggestedRoutine} />}
      <ModeCard mode={profile.mode} data={data} />
      <WeekCard week={data.week} today={today} />
      <StatTiles dots={data.dots} weight={data.weight} />
      <FoodCard day={data.food} />
      <Shortcuts />
    </Screen>
  );
}
