import { useTranslation } from 'react-i18next';

import type { CrewMemberStatus, CrewSummary } from '../../../api/api.generated';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../../store/session/selectors';

interface CrewTexts {
  describeStreak(crew: CrewSummary): string;
  describeWeek(crew: CrewSummary): string;
  /** Names the other members who are in a workout. Null when there are none. */
  describeTrainingNow(members: readonly CrewMemberStatus[]): string | null;
}

export function useCrewTexts(): CrewTexts {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);

  return {
    describeStreak: ({ streakWeekCount: count }) =>
      count > 0 ? t('crews.streak', { count }) : t('crews.noStreak'),
    describeWeek: ({ members }) =>
      t('crews.trainedThisWeek', {
        trained: members.filter((member) => member.hasTrainedThisWeek).length,
        total: members.length,
      }),
    describeTrainingNow: (members) => {
      const training = members.filter((member) => member.isTrainingNow && member.userId !== userId);
      if (training.length === 0) return null;
      // A member of two crews is listed twice.
      const namesById = new Map(training.map((member) => [member.userId, member.displayName]));
      return t('crews.trainingNowNames', { names: [...namesById.values()].join(', ') });
    },
  };
}
