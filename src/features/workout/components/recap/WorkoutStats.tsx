import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatStrip } from '../../../../components/common/StatStrip';
import { MISSING_VALUE } from '../../../../constants/text';
import { calculateVolumeKg, countSets } from '../../../../domain/sets';
import type { WorkoutSession } from '../../../../domain/types';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectUnits } from '../../../../store/rows/selectors';

export function WorkoutStats({ workout }: { workout: WorkoutSession }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatVolume } = useFormatters();
  const unit = useAppSelector(selectUnits);
  const durationMs = workout.endedAtMs - workout.startedAtMs;
  return (
    <StatStrip
      stats={[
        {
          label: t('workout.summary.duration'),
          value: durationMs > 0 ? formatDuration(durationMs) : MISSING_VALUE,
        },
        {
          label: t('workout.summary.volume'),
          value: formatVolume(calculateVolumeKg(workout), unit),
        },
        { label: t('workout.summary.sets'), value: formatNumber(countSets(workout)) },
      ]}
    />
  );
}
