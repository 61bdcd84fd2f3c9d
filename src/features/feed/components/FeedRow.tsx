import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedWorkout } from '../../../api/api.generated';
import { Avatar } from '../../../components/common/Avatar';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/useFormatters';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';
import { useLifterName } from '../hooks/useLifterName';
import { HeartButton } from './HeartButton';

interface FeedRowProps {
  workout: FeedWorkout;
  /** False in a feed with one author, whose rows lead with the workout's name instead. */
  isAuthorShown: boolean;
}

export function FeedRow({ workout, isAuthorShown }: FeedRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay, formatVolume } = useFormatters();
  const getLifterName = useLifterName();
  const units = useAppSelector(selectUnits);
  const today = useAppSelector(selectToday);

  const workoutName = workout.name || t('terms.untitledWorkout');
  const details = [formatVolume(workout.volumeKg, units), formatRelativeDay(workout.date, today)];

  return (
    <ListCard>
      <ListRow
        leading={isAuthorShown && <Avatar name={workout.author.displayName} />}
        title={isAuthorShown ? getLifterName(workout.author) : workoutName}
        subtitle={joinDetails(isAuthorShown ? [workoutName, ...details] : details)}
        onPress={() => navigation.navigate('SharedWorkout', { workoutId: workout.id })}
        action={<HeartButton workout={workout} />}
        testID="feed-row"
      />
    </ListCard>
  );
}
