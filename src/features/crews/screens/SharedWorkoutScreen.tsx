import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSharedWorkoutQuery } from '../../../api/api.generated';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { StatStrip } from '../../../components/common/StatStrip';
import { MISSING_VALUE } from '../../../constants/text';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';
import { selectUserId } from '../../../store/session/selectors';
import { HeartButton, useLifterName } from '../../feed';
import { LifterMenu } from '../../moderation';
import { QueryContent } from '../../remoteData';
import { SharedExerciseCard } from '../components/SharedExerciseCard';

export function SharedWorkoutScreen({
  route,
  navigation,
}: ScreenProps<'SharedWorkout'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber, formatVolume } = useFormatters();
  const getLifterName = useLifterName();
  const units = useAppSelector(selectUnits);
  const userId = useAppSelector(selectUserId);
  const query = useGetSharedWorkoutQuery({ workoutId: route.params.workoutId });
  const author = query.currentData?.author;
  const menu = author && author.userId !== userId && (
    <LifterMenu lifter={author} onBlocked={navigation.goBack} />
  );

  return (
    <Screen
      header={
        <StackHeader title={query.currentData?.name || t('terms.untitledWorkout')} actions={menu} />
      }
    >
      <QueryContent query={query} skeletonHeights={[64, 76, 160, 160]} isInline>
        {(workout) => (
          <>
            <ListRow
              leading={<Avatar name={workout.author.displayName} size={48} />}
              title={getLifterName(workout.author)}
              subtitle={formatDate(workout.date, 'full')}
              action={<HeartButton workout={workout} />}
            />
            <StatStrip
              stats={[
                {
                  label: t('social.duration'),
                  value:
                    workout.durationMs > 0 ? formatDuration(workout.durationMs) : MISSING_VALUE,
                },
                { label: t('social.volume'), value: formatVolume(workout.volumeKg, units) },
                { label: t('social.sets'), value: formatNumber(workout.setCount) },
              ]}
            />
            {workout.exercises.map((exercise, index) => (
              <SharedExerciseCard key={index} exercise={exercise} />
            ))}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
