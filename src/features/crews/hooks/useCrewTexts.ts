import { useTranslation } from 'react-i18next';

import type { CrewSummary } from '../../../api/api.generated';

interface CrewTexts {
  describeStreak(crew: CrewSummary): string;
  describeWeek(crew: CrewSummary): string;
}

export function useCrewTexts(): CrewTexts {
  const { t } = useTranslation();

  return {
    describeStreak: ({ streakWeekCount: count }) =>
      count > 0 ? t('crews.streak', { count }) : t('crews.noStreak'),
    describeWeek: ({ members }) =>
      t('crews.trainedThisWeek', {
        trained: members.filter((member) => member.hasTrainedThisWeek).length,
        total: members.length,
      }),
  };
}
