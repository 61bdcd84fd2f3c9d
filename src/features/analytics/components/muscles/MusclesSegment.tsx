import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadarChart } from '../../../../components/charts/RadarChart';
import { MIN_CHART_POINT_COUNT } from '../../../../components/charts/ranges';
import { Card } from '../../../../components/common/Card';
import { ListCard } from '../../../../components/common/ListCard';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { colors } from '../../../../constants/theme';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectUnits } from '../../../../store/rows/selectors';
import { selectMuscleScores } from '../../../../store/stats/trainingSelectors';
import { WorkoutsPlaceholder } from '../WorkoutsPlaceholder';
import { MuscleRow } from './MuscleRow';

export function MusclesSegment(): ReactElement {
  const { t } = useTranslation();
  const { formatWeight } = useFormatters();
  const unit = useAppSelector(selectUnits);
  const scores = useAppSelector(selectMuscleScores);
  const scoresWithData = scores.filter((score) => score.setCount > 0);
  const summary = scoresWithData
    .map(
      (score) =>
        `${t(`terms.muscleGroup.${score.muscleGroup}`)} ${formatWeight(score.avgWorkingKg, unit)}`,
    )
    .join(', ');
  return (
    <>
      <Card>
        <SectionHeader
          title={t('analytics.muscles.title')}
          detail={t('analytics.muscles.window')}
        />
        {scoresWithData.length < MIN_CHART_POINT_COUNT ? (
          <WorkoutsPlaceholder message={t('analytics.muscles.missing')} />
        ) : (
          <RadarChart
            labels={scores.map((score) => t(`terms.muscleGroup.${score.muscleGroup}`))}
            series={[
              {
                key: 'user',
                color: colors.violet,
                values: scores.map((score) => score.avgWorkingKg),
              },
            ]}
            accessibilityLabel={summary}
          />
        )}
      </Card>
      <ListCard>
        {scores.map((score) => (
          <MuscleRow key={score.muscleGroup} score={score} />
        ))}
      </ListCard>
    </>
  );
}
