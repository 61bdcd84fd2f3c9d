import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSharedWorkoutQuery } from '../../../api/api.generated';
import { Badge } from '../../../components/common/Badge';
import { colors } from '../../../constants/theme';

/** The hearts on one of the user's own workouts. Nothing without hearts or without an answer. */
export function ReceivedHearts({ workoutId }: { workoutId: string }): ReactElement | null {
  const { t } = useTranslation();
  const count = useGetSharedWorkoutQuery({ workoutId }).currentData?.heartCount ?? 0;
  if (count === 0) return null;
  return <Badge icon="heart" color={colors.redLight} label={t('social.heart.count', { count })} />;
}
