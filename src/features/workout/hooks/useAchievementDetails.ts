import { useTranslation } from 'react-i18next';

import type { Achievement } from '../../../domain/achievements';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';
import { useExerciseName } from '../../exercises';

/** Returns a function that describes an achievement: one line, or one for each of its records. */
export function useAchievementDetails(): (achievement: Achievement) => string[] {
  const { t } = useTranslation();
  const { formatFixed, formatNumber, formatSetWeight, formatVolume, formatWeight } =
    useFormatters();
  const getExerciseName = useExerciseName();
  const unit = useAppSelector(selectUnits);

  return (achievement) => {
    switch (achievement.kind) {
      case 'personalRecord':
        return achievement.records.map(({ exerciseId, e1rmKg }) =>
          t('achievements.personalRecordDetail', {
            name: getExerciseName(exerciseId),
            weight: formatWeight(e1rmKg ?? 0, unit),
          }),
        );
      case 'repRecord':
        return achievement.records.map(({ exerciseId, set }) =>
          t('achievements.repRecordDetail', {
            name: getExerciseName(exerciseId),
            weight: formatSetWeight(set, unit),
            reps: formatNumber(set.reps),
          }),
        );
      case 'dotsTier': {
        const tier = t(`terms.tier.${achievement.tier}`);
        return [t('achievements.dotsTierDetail', { tier, score: formatFixed(achievement.score) })];
      }
      case 'volumeBest':
        return [
          t('achievements.volumeBestDetail', { volume: formatVolume(achievement.volumeKg, unit) }),
        ];
      case 'streak':
        return [t('achievements.streakDetail', { count: achievement.weekCount })];
    }
  };
}
