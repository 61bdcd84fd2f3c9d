import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatStrip } from '../../../../components/common/StatStrip';
import { colors } from '../../../../constants/theme';
import { listCurrentRecords } from '../../../../domain/records/workoutRecords';
import { useFormatters } from '../../../../i18n/useFormatters';
import type { ExerciseStats } from '../../../../store/stats/exerciseSelectors';
import { useStatFormatters } from '../../hooks/useStatFormatters';

export function ExerciseBests({ stats }: { stats: ExerciseStats }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatSetWeight } = useFormatters();
  const { unit, unitLabel, formatFigure } = useStatFormatters();
  const [record] = listCurrentRecords(stats.records);
  const heaviestSet = stats.repBests[0]?.set;
  const maxReps = Math.max(0, ...stats.repBests.map(({ set }) => set.reps));

  const recordStat = record
    ? {
        label: t('analytics.exercise.recordKind.personal'),
        value: `${formatFigure(record.e1rmKg)} ${unitLabel}`,
        color: colors.violet,
      }
    : {
        label: t('analytics.exercise.recordKind.rep'),
        value: formatNumber(maxReps),
        color: colors.green,
      };
  const heaviestStats = heaviestSet?.weightKg
    ? [{ label: t('analytics.exercise.heaviest'), value: formatSetWeight(heaviestSet, unit) }]
    : [];
  const workoutsStat = {
    label: t('analytics.stats.workouts'),
    value: formatNumber(stats.sessions.length),
  };
  return <StatStrip stats={[recordStat, ...heaviestStats, workoutsStat]} />;
}
